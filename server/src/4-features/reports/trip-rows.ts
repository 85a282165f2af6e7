import { formatClock } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { toRupees } from "@bus-console/domain/money";
import { and, eq, sql } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import { memberName } from "../../1-records/queries/members";
import { departsIn, figuresView } from "../../1-records/queries/trip-sums";
import { byDeparture } from "../../1-records/queries/trips";
import { members } from "../../1-records/tables/members";
import { routePlans } from "../../1-records/tables/routes";
import { tracks } from "../../1-records/tables/tracking";
import { trips } from "../../1-records/tables/trips";
import { type ReportRequest, type Rows, withProgress } from "./rows";
import { tripSpan } from "./trip-groups";

export const tripRows = async (request: ReportRequest): Promise<Rows> => {
	// The page is chosen before the joins, or the planner may join every trip of the dates and sort them afterwards.
	const onPage = request.db
		.select({ id: trips.id })
		.from(trips)
		.where(and(ownedBy(trips, request), departsIn(request), byDeparture.where(request)))
		.orderBy(...byDeparture.order)
		.limit(request.limit + 1);
	const rows = await request.db
		.select({
			id: trips.id,
			departAt: trips.departAt,
			date: trips.travelDate,
			state: trips.state,
			seats: trips.seats,
			seatsSold: trips.seatsSold,
			revenue: trips.revenue,
			baseFare: trips.baseFare,
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
			distanceKm: routePlans.distanceKm,
			regNo: trips.regNo,
			bus: trips.busName,
			driver: memberName,
			departureDelayMin: tracks.departureDelayMin,
			arrivalDelayMin: tracks.arrivalDelayMin,
			topSpeedKmh: tracks.topSpeedKmh,
			halts: tracks.halts,
			haltMin: tracks.haltMin,
		})
		.from(trips)
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.leftJoin(tracks, eq(tracks.tripId, trips.id))
		.leftJoin(members, eq(members.id, trips.driverMemberId))
		.where(sql`${trips.id} = any(array${onPage})`)
		.orderBy(...byDeparture.order);
	const page = byDeparture.page(rows, request, (trip) => ({
		...trip,
		...figuresView({ ...trip, trips: 1 }),
		time: formatClock(trip.departAt),
		route: routeLabel(trip),
		baseFare: toRupees(trip.baseFare),
	}));
	return withProgress(page, await tripSpan(request));
};

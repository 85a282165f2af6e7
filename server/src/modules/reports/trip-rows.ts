import { formatClock } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { toRupees } from "@bus-console/domain/money";
import { and, eq, sql } from "drizzle-orm";

import { ownedBy } from "../../platform/access/tenancy";
import { keyset } from "../../platform/database/keyset";
import { buses } from "../buses/tables";
import { departsIn, figuresView } from "../insights/trip-sums";
import { members } from "../members/tables";
import { memberName } from "../members/view";
import { routePlans, routes } from "../routes/tables";
import { type TripRow, trips } from "../trips/tables";
import { type ReportRequest, type Rows, withProgress } from "./rows";
import { tripSpan } from "./trip-groups";

const byDeparture = keyset<Pick<TripRow, "departAt" | "id">>({
	by: [trips.departAt, trips.id],
	keyOf: (trip) => [trip.departAt, trip.id],
	updatedAt: trips.updatedAt,
});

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
			origin: routes.origin,
			destination: routes.destination,
			distanceKm: routePlans.distanceKm,
			regNo: buses.regNo,
			bus: buses.name,
			driver: memberName,
		})
		.from(trips)
		.innerJoin(routes, eq(routes.id, trips.routeId))
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.innerJoin(buses, eq(buses.id, trips.busId))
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

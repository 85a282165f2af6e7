import { weekdayOf } from "@bus-console/domain/calendar";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import type { Pace } from "@bus-console/domain/contract/pace";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { paceOf } from "@bus-console/domain/pace/pace";
import { ATTENTION_AHEAD, CONCERNS, concernsOf } from "@bus-console/domain/trips/attention";
import { and, between, eq } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { eachSlice } from "../../platform/slices";
import { isScheduledTrip } from "../../1-records/queries/trips";
import { routePlans } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { loadHistories } from "../pace/finished-trips";

const LISTED = 3;
const ROUTES_PER_SLICE = 20;

export const readAttention = route(dashboardEndpoints.attention, async ({ db, actor, now }) => {
	const { id, routeId, departAt, travelDate, isFestival, driverMemberId, seats, seatsSold } = trips;
	const { origin, destination, nickname } = routePlans;
	const soon = await db
		.select({
			id,
			routeId,
			departAt,
			travelDate,
			isFestival,
			driverMemberId,
			seats,
			seatsSold,
			origin,
			destination,
			nickname,
		})
		.from(trips)
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.where(and(ownedBy(trips, actor), isScheduledTrip, between(departAt, now, now + ATTENTION_AHEAD)))
		.orderBy(departAt, id);

	const paces = new Map<string, Pace>();
	await eachSlice([...new Set(soon.map((trip) => trip.routeId))], ROUTES_PER_SLICE, async (routeIds) => {
		const histories = await loadHistories(db, routeIds, now);
		for (const trip of soon) {
			const history = histories.get(trip.routeId);
			if (history) paces.set(trip.id, paceOf({ ...trip, weekday: weekdayOf(trip.travelDate) }, history, now));
		}
	});

	const items = CONCERNS.map((concern) => {
		const concerned = soon.filter((trip) =>
			concernsOf({ ...trip, isBehind: paces.get(trip.id)?.mark === "behind" }, now).includes(concern),
		);
		const listed = concerned.slice(0, LISTED).map((trip) => ({
			id: trip.id,
			label: tripLabel(trip),
			seats: trip.seats,
			seatsSold: trip.seatsSold,
			usualSeatsByNow: paces.get(trip.id)?.usualSeatsByNow ?? null,
		}));
		return { concern, tripCount: concerned.length, trips: listed };
	});
	return { items: items.filter(({ tripCount }) => tripCount > 0) };
});

import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { boardingEndpoints, type BoardingEntry } from "@bus-console/domain/contract/boarding";
import { toRupees } from "@bus-console/domain/money";
import { DRIVER_SEES_PASSENGERS_HOURS, mayDriverSeePassengers } from "@bus-console/domain/passengers/ticket";
import { allowsPickup } from "@bus-console/domain/routes/stops";
import { and, eq, inArray, sql } from "drizzle-orm";

import { forbidden } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { readPlan } from "../../1-records/queries/routes";
import { readTrip } from "../../1-records/queries/trips";
import { bookings } from "../../1-records/tables/bookings";
import { boardings, isBookingsPassenger, passengers } from "../../1-records/tables/passengers";

const read = route(boardingEndpoints.read, async ({ db, actor, params, now }) => {
	const trip = await readTrip(db, params.id);
	const isDriver = actor.role === "driver";
	if (isDriver && !mayDriverSeePassengers(trip, now))
		throw forbidden(
			`A driver sees the passengers from ${DRIVER_SEES_PASSENGERS_HOURS} hours before departure until the trip ends.`,
		);
	const { stops } = await readPlan(db, trip.planId);
	const rows = await db
		.select({ booking: bookings, name: passengers.name, phone: passengers.phone, boarded: boardings.boarded })
		.from(bookings)
		.leftJoin(passengers, isBookingsPassenger)
		.leftJoin(boardings, eq(boardings.bookingId, bookings.id))
		.where(and(eq(bookings.tripId, trip.id), eq(bookings.status, "confirmed")))
		.orderBy(bookings.bookedAt, bookings.id);

	const entryOf = ({ booking, name, phone, boarded }: (typeof rows)[number]): BoardingEntry => {
		const paysOnBoarding = booking.payment === "on_boarding";
		return {
			bookingId: booking.id,
			ticketNo: booking.ticketNo,
			passengerName: name,
			passengerPhone: phone,
			seatNumbers: booking.seatNumbers,
			seats: booking.seats,
			toStopName: stops.find(({ id }) => id === booking.toStopId)?.name ?? booking.toStopName,
			boarded: boarded ?? false,
			paysOnBoarding,
			...(!isDriver && { toPay: paysOnBoarding ? toRupees(booking.farePaid) : 0 }),
		};
	};
	return {
		stops: stops.filter(allowsPickup).map((stop) => ({
			stopId: stop.id,
			name: stop.name,
			at: toIso(trip.departAt + stop.offsetMin * MINUTE),
			bookings: rows.filter(({ booking }) => booking.fromStopId === stop.id).map(entryOf),
		})),
	};
});

/** Taken after the trip's end too, since a phone may have held its ticks through a dead zone. */
const tick = route(boardingEndpoints.tick, async ({ db, actor, params, body, now }) => {
	const latest = new Map(
		body.ticks
			.map(({ at, ...one }) => ({ ...one, tickedAt: Math.min(now, at ? Date.parse(at) : now) }))
			.sort((a, b) => a.tickedAt - b.tickedAt)
			.map((one) => [one.ticketNo, one]),
	);
	const ticked = await db
		.select({ id: bookings.id, ticketNo: bookings.ticketNo })
		.from(bookings)
		.where(and(eq(bookings.tripId, params.id), inArray(bookings.ticketNo, [...latest.keys()])))
		.orderBy(bookings.id);
	if (ticked.length === 0) return;
	await db
		.insert(boardings)
		.values(
			ticked.map(({ id, ticketNo }) => ({
				...latest.get(ticketNo)!,
				bookingId: id,
				operatorId: actor.operatorId,
			})),
		)
		.onConflictDoUpdate({
			target: boardings.bookingId,
			set: { boarded: sql`excluded.boarded`, tickedAt: sql`excluded.ticked_at` },
			setWhere: sql`excluded.ticked_at >= ${boardings.tickedAt}`,
		});
});

export const boardingRoutes: Route[] = [read, tick];

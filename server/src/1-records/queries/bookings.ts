import { toIso, toIsoOrNull } from "@bus-console/domain/calendar";
import type { Booking } from "@bus-console/domain/contract/bookings";
import type { PriceStep, PriceStepView } from "@bus-console/domain/contract/pricing";
import { trackingUrlOf } from "@bus-console/domain/links/visibility";
import { toRupees } from "@bus-console/domain/money";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { found } from "../../platform/errors";
import { bookings } from "../tables/bookings";
import { members } from "../tables/members";
import { isBookingsPassenger, passengers } from "../tables/passengers";
import { routePlans } from "../tables/routes";
import { trips } from "../tables/trips";
import { memberName } from "./members";

/** A ticket shows its stop's name as the trip has it now. The name at the sale is for a stop that is gone. */
const stopName = (end: "from" | "to"): SQL<string> => sql`coalesce(
	jsonb_path_query_first(${routePlans.stops}, '$[*] ? (@.id == $id).name', jsonb_build_object('id', ${bookings[`${end}StopId`]})) #>> '{}',
	${bookings[`${end}StopName`]})`;

export const selectBookings = (db: Db) =>
	db
		.select({
			booking: { ...getTableColumns(bookings), fromStopName: stopName("from"), toStopName: stopName("to") },
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
			departAt: trips.departAt,
			memberName,
			passengerName: passengers.name,
			passengerPhone: passengers.phone,
		})
		.from(bookings)
		.innerJoin(trips, eq(trips.id, bookings.tripId))
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.leftJoin(passengers, isBookingsPassenger)
		.leftJoin(members, eq(members.id, bookings.soldByMemberId));
export type NamedBooking = Awaited<ReturnType<typeof selectBookings>>[number];

export const stepsView = (steps: PriceStep[]): PriceStepView[] =>
	steps.map((step) => ({ ...step, fare: toRupees(step.fare) }));

export const bookingView = (
	{
		booking,
		origin,
		destination,
		nickname,
		departAt,
		memberName,
		passengerName,
		passengerPhone,
	}: NamedBooking,
	address: string,
): Booking => ({
	...recordView(booking),
	ticketNo: booking.ticketNo,
	trackingUrl: trackingUrlOf(address, booking.trackingToken),
	passengerName,
	passengerPhone,
	seatNumbers: booking.seatNumbers,
	payment: booking.payment,
	tripId: booking.tripId,
	origin,
	destination,
	nickname,
	departAt: toIso(departAt),
	externalRef: booking.externalRef,
	seats: booking.seats,
	segment: booking.segment,
	channel: booking.channel,
	soldBy: booking.marketplaceName ?? memberName,
	soldByMemberId: booking.soldByMemberId,
	status: booking.status,
	fromStopId: booking.fromStopId,
	fromStopName: booking.fromStopName,
	toStopId: booking.toStopId,
	toStopName: booking.toStopName,
	farePaid: toRupees(booking.farePaid),
	quotedTotal: toRupees(booking.quotedTotal),
	offerId: booking.offerId,
	discount: toRupees(booking.discount),
	steps: stepsView(booking.steps),
	bookedAt: toIso(booking.bookedAt),
	cancelledAt: toIsoOrNull(booking.cancelledAt),
});

export const readBooking = async (db: Db, id: string): Promise<NamedBooking> =>
	found(await selectBookings(db).where(eq(bookings.id, id)));

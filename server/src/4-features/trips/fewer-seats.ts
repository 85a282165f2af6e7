import { countOf } from "@bus-console/domain/words";

import { conflict } from "../../platform/errors";
import type { BusRow } from "../../1-records/tables/buses";
import type { TripRow } from "../../1-records/tables/trips";

/** Asks for a confirmation if `bus` cannot seat what is sold on one of `resized`. */
export const refuseFewerSeats = (resized: Pick<TripRow, "seatsSold">[], bus: Pick<BusRow, "seats">): void => {
	const oversold = resized.filter((trip) => trip.seatsSold > bus.seats);
	if (oversold.length === 0) return;
	throw conflict(
		"fewer_seats_than_sold",
		`The bus has ${countOf(bus.seats, "seat")}, and more are sold on ${countOf(oversold.length, "trip")}. Those bookings stay, and sales close.`,
	);
};

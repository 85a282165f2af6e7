import { formatClockFrom, formatInstant, type Instant } from "../calendar";
import type { Boarding, BoardingEntry } from "../contract/boarding";
import { type Trip, tripLabel } from "../contract/trips";
import { formatRupees } from "../money";
import { formatPhone } from "../passengers/phone";
import { formatTicketNo } from "../passengers/ticket";
import { countOf } from "../words";
import { type Block, printedPage } from "./page";

const COLUMNS = [
	{ label: "On", width: "10mm" },
	{ label: "Ticket", width: "25mm" },
	{ label: "Passenger" },
	{ label: "Phone", width: "30mm" },
	{ label: "Seats", width: "22mm" },
	{ label: "Drop", width: "28mm" },
	{ label: "To pay", width: "22mm", isNumeric: true },
];

/** A driver's list has no amounts, and must still show who has not paid. */
const dueOf = ({ paysOnBoarding, toPay }: BoardingEntry): string => {
	if (!paysOnBoarding) return "";
	return toPay === undefined ? "Unpaid" : formatRupees(toPay);
};

const rowOf = (entry: BoardingEntry): string[] => [
	entry.boarded ? "[x]" : "[  ]",
	formatTicketNo(entry.ticketNo),
	entry.passengerName ?? "",
	formatPhone(entry.passengerPhone ?? ""),
	entry.seatNumbers.length === entry.seats
		? entry.seatNumbers.join(", ")
		: [countOf(entry.seats, "seat"), ...entry.seatNumbers].join(", "),
	entry.toStopName,
	dueOf(entry),
];

export const seatsOf = (entries: readonly BoardingEntry[]): number =>
	entries.reduce((sum, { seats }) => sum + seats, 0);

export const boardingListPage = (
	companyName: string,
	trip: Trip,
	{ stops }: Boarding,
	now: Instant,
): string =>
	printedPage(tripLabel(trip), [
		{
			text: [
				companyName,
				trip.regNo,
				trip.driverName,
				countOf(seatsOf(stops.flatMap(({ bookings }) => bookings)), "passenger"),
				`printed ${formatInstant(now)}`,
			]
				.filter(Boolean)
				.join(" · "),
		},
		...stops
			.filter(({ bookings }) => bookings.length > 0)
			.flatMap(({ name, at, bookings }): Block[] => [
				{
					heading: `${formatClockFrom(trip.departAt, at)} ${name}: ${countOf(seatsOf(bookings), "passenger")}`,
				},
				{ columns: COLUMNS, rows: bookings.map(rowOf) },
			]),
	]);

import { DAY, dayOf, formatInstant, HOUR, type Instant, MINUTE } from "../calendar";
import type { Booking, Payment } from "../contract/bookings";
import type { Stop } from "../contract/routes";
import { routeLabel } from "../contract/routes";
import type { Trip, TripState } from "../contract/trips";
import { formatRupees } from "../money";
import { isOpen } from "../trips/lifecycle";
import { countOf } from "../words";
import { dialled, formatPhone } from "./phone";

/** Eight digits, which can be read over the phone in any language. */
export const TICKET_NUMBERS = { first: 10_000_000, count: 90_000_000 };

/** "4821 7350" */
export const formatTicketNo = (ticketNo: string): string => `${ticketNo.slice(0, 4)} ${ticketNo.slice(4)}`;

export const ticketNoOf = (typed: string): string | undefined => /^#?(\d{8})$/.exec(dialled(typed))?.[1];

export const PAYMENT_LABELS: Record<Payment, string> = {
	cash: "Cash",
	upi: "UPI",
	card: "Card",
	on_boarding: "On boarding",
};

export const PASSENGERS_KEPT = 90 * DAY;
export const DRIVER_SEES_PASSENGERS_HOURS = 12;

export const mayDriverSeePassengers = (
	trip: { state: TripState; departAt: Instant },
	now: Instant,
): boolean =>
	trip.state === "in_progress" ||
	(isOpen(trip.state) && now >= trip.departAt - DRIVER_SEES_PASSENGERS_HOURS * HOUR);

/** Under half the total, or over one and a half times it, is more likely a slip than a deal. */
export const isFarFromTotal = (paid: number, total: number): boolean => Math.abs(paid - total) >= total / 2;

/** Only on the day of sale, so that past days' collections stay as they were. */
export const mayChangePayment = (bookedAt: Instant, now: Instant): boolean => dayOf(bookedAt) === dayOf(now);

export const timeAtStop = (departAt: string, { offsetMin }: Pick<Stop, "offsetMin">): Instant =>
	Date.parse(departAt) + offsetMin * MINUTE;

/** Where and when the passenger gets on and off. Without the trip's stops, only where. */
export const ticketEnds = (
	booking: Pick<Booking, "departAt" | "fromStopId" | "fromStopName" | "toStopId" | "toStopName">,
	stops: readonly Stop[] = [],
): [label: string, value: string][] => {
	const atStop = (id: string, name: string): string => {
		const stop = stops.find((one) => one.id === id);
		const place = stop?.landmark ? `${name} (${stop.landmark})` : name;
		return stop ? `${place}, ${formatInstant(timeAtStop(booking.departAt, stop))}` : place;
	};
	return [
		["Boarding", atStop(booking.fromStopId, booking.fromStopName)],
		["Drop", atStop(booking.toStopId, booking.toStopName)],
	];
};

/** A ticket as its passenger reads it, in a message or on paper. */
export const ticketLines = (
	booking: Booking,
	trip: Pick<Trip, "regNo" | "busName"> & { stops: Stop[] },
	officePhone?: string | null,
): [label: string, value: string][] => {
	const labels = booking.seatNumbers.join(", ");
	const lines: [string, string | null][] = [
		["Ticket", formatTicketNo(booking.ticketNo) + (booking.status === "cancelled" ? " (cancelled)" : "")],
		["Passenger", booking.passengerName],
		["Route", routeLabel(booking)],
		...ticketEnds(booking, trip.stops),
		["Bus", `${trip.regNo} (${trip.busName})`],
		["Seats", labels ? `${booking.seats} (${labels})` : String(booking.seats)],
		[booking.payment === "on_boarding" ? "To pay on boarding" : "Paid", formatRupees(booking.farePaid)],
		["Office", formatPhone(officePhone ?? "")],
		["Follow the bus", booking.trackingUrl],
	];
	return lines.flatMap(([label, value]) => (value ? [[label, value]] : []));
};

/** "2 seats: L4, L5" */
export const seatsInWords = ({ seats, seatNumbers }: Pick<Booking, "seats" | "seatNumbers">): string =>
	[countOf(seats, "seat"), seatNumbers.join(", ")].filter(Boolean).join(": ");

import type { Instant } from "../calendar";
import type { OfferReplay } from "../contract/offers";
import type { Segment } from "../contract/pricing";
import { type Paise, toRupees } from "../money";
import { type Load, occupancyPct } from "../occupancy";
import { discountedFare } from "./price";
import { stepSwitch } from "./switches";
import { covers, placeInWindow, suits, type Terms, type TripFacts } from "./terms";

export interface PastBooking {
	bookedAt: Instant;
	cancelledAt: Instant | null;
	seats: number;
	segment: Segment;
	/** One seat when it was sold: the whole way, this ticket before offers, and after any other offer. */
	wholeWay: Paise;
	fare: Paise;
	fareToBeat: Paise;
}

export interface PastTrip extends Pick<
	TripFacts,
	"routeId" | "travelDate" | "isFestival" | "departAt" | "seats" | "state"
> {
	/** All of them, oldest first, since earlier ones set the occupancy that later ones met. */
	bookings: PastBooking[];
}

export interface ReplayTally {
	seatsSold: number;
	seatsDiscounted: number;
	given: Paise;
	/** What the discounted seats would still have earned. */
	earned: Paise;
	/** The finished trips that it would have been on for. */
	reached: Load & { trips: number };
}

export const NOTHING_REPLAYED: ReplayTally = {
	seatsSold: 0,
	seatsDiscounted: 0,
	given: 0,
	earned: 0,
	reached: { trips: 0, seats: 0, seatsSold: 0 },
};

/** Adds one trip's bookings made from `since` on. A draft's season usually lies ahead, so its dates are set aside. */
export const replayTrip = (
	before: ReplayTally,
	terms: Terms,
	trip: PastTrip,
	since: Instant,
): ReplayTally => {
	const tally = { ...before };
	const isCovered = covers(
		{ ...terms, validFrom: trip.travelDate, validTo: trip.travelDate, blackoutDates: [] },
		trip,
	);
	const events = [
		...trip.bookings.map((booking) => ({ at: booking.bookedAt, booking, change: booking.seats })),
		...trip.bookings.flatMap((booking) =>
			booking.cancelledAt === null ? [] : [{ at: booking.cancelledAt, booking, change: -booking.seats }],
		),
	].sort((a, b) => a.at - b.at);

	const load = { seats: trip.seats, seatsSold: 0 };
	let isOn: boolean | undefined;
	let wasOn = isCovered && terms.type !== "last_minute";
	for (const { at, booking, change } of events) {
		const isInside = isCovered && placeInWindow(terms, trip.departAt, at) === "inside";
		if (isInside) isOn = stepSwitch(terms, load, isOn);
		wasOn ||= isInside && isOn === true;
		load.seatsSold += change;
		if (booking.cancelledAt !== null || at < since) continue;

		tally.seatsSold += booking.seats;
		const fare = discountedFare(terms.discount, booking.fare, booking.wholeWay);
		if (isInside && isOn && suits(terms, booking.segment) && fare < booking.fareToBeat) {
			tally.seatsDiscounted += booking.seats;
			tally.given += (booking.fareToBeat - fare) * booking.seats;
			tally.earned += fare * booking.seats;
		}
	}
	// A bus that sold nothing more was never stepped above, though its window opened.
	if (
		trip.state === "completed" &&
		trip.departAt >= since &&
		(wasOn || (isCovered && stepSwitch(terms, load, isOn)))
	) {
		const { trips, seats, seatsSold } = tally.reached;
		tally.reached = { trips: trips + 1, seats: seats + load.seats, seatsSold: seatsSold + load.seatsSold };
	}
	return tally;
};

/** Breaking even takes enough extra seats, at the average discounted fare, to earn back what was given. */
export const seatsToBreakEven = ({
	seatsDiscounted,
	given,
	earned,
}: Pick<ReplayTally, "seatsDiscounted" | "given" | "earned">): number =>
	given === 0 ? 0 : Math.ceil((given * seatsDiscounted) / earned);

export const replayResult = (tally: ReplayTally): OfferReplay => ({
	seatsSold: tally.seatsSold,
	seatsDiscounted: tally.seatsDiscounted,
	discountGiven: toRupees(tally.given),
	extraSeatsToBreakEven: seatsToBreakEven(tally),
	tripsReached: tally.reached.trips,
	finishedOccPct: tally.reached.trips > 0 ? occupancyPct(tally.reached) : null,
});

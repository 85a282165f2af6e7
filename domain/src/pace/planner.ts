import { type Instant, toIso, weekdayOf } from "../calendar";
import type { PlannedTrip } from "../contract/pace";
import { fareOnSale } from "../fares/demand";
import { toRupees } from "../money";
import { bestOffer, discountedFare } from "../offers/price";
import { isInForce, type OfferedTrip } from "../offers/switches";
import type { NamedTerms } from "../offers/terms";
import type { PastTrip } from "./history";
import { paceOf } from "./pace";

const MOST_SEGMENT_OFFERS = 3;

/** One cell of the planner. */
export const plannedTrip = (
	trip: OfferedTrip & { id: string },
	offers: readonly NamedTerms[],
	history: readonly PastTrip[],
	now: Instant,
): PlannedTrip => {
	const { id, departAt, travelDate, isFestival, seats, seatsSold } = trip;
	const wholeWay = fareOnSale(trip);
	const { offer, fare = wholeWay } = bestOffer(offers, trip, { segment: "all", fare: wholeWay }, now) ?? {};
	const segmentOffers = offers.filter(
		(other) =>
			other.segment !== "all" &&
			discountedFare(other.discount, wholeWay) < fare &&
			isInForce(other, trip, now),
	);
	return {
		id,
		departAt: toIso(departAt),
		travelDate,
		isFestival,
		seats,
		seatsSold,
		fare: toRupees(fare),
		fareBeforeOffer: toRupees(wholeWay),
		offerName: offer?.name ?? null,
		segmentOffers: segmentOffers.slice(0, MOST_SEGMENT_OFFERS).map(({ name }) => name),
		...paceOf({ departAt, weekday: weekdayOf(travelDate), isFestival, seats, seatsSold }, history, now),
	};
};

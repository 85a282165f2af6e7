import type { Instant } from "../calendar";
import type { Segment } from "../contract/pricing";
import { fareOnSale } from "../fares/demand";
import { ONE_RUPEE, type Paise, percentOf, scale } from "../money";
import { isInForce, type OfferedTrip } from "./switches";
import { type Discount, type NamedTerms, suits } from "./terms";

export const LOWEST_FARE: Paise = ONE_RUPEE;

/** One seat after a discount. On a part-route `fare`, flat amounts and caps shrink by `fare ÷ wholeWay`. */
export const discountedFare = (discount: Discount, fare: Paise, wholeWay: Paise = fare): Paise => {
	const less = (amount: Paise): Paise => fare - (fare === wholeWay ? amount : scale(amount, fare, wholeWay));
	if (discount.kind === "flat") return Math.max(LOWEST_FARE, less(discount.amount));
	return Math.max(
		LOWEST_FARE,
		percentOf(fare, 100 - discount.percent),
		discount.cap === null ? 0 : less(discount.cap),
	);
};

export interface AppliedOffer {
	offer: NamedTerms;
	fare: Paise;
	/** The fare if it did not run. */
	nextBestFare: Paise;
}

/** The offer that gives the lowest fare. `offers` come oldest first, and the older wins a tie. */
export const bestOffer = (
	offers: readonly NamedTerms[],
	trip: OfferedTrip,
	ticket: { segment: Segment; fare: Paise },
	now: Instant,
): AppliedOffer | undefined => {
	const wholeWay = fareOnSale(trip);
	let best: AppliedOffer | undefined;
	for (const offer of offers) {
		if (!suits(offer, ticket.segment) || !isInForce(offer, trip, now)) continue;
		const fare = discountedFare(offer.discount, ticket.fare, wholeWay);
		const toBeat = best?.fare ?? ticket.fare;
		if (fare < toBeat) best = { offer, fare, nextBestFare: toBeat };
		else if (best) best.nextBestFare = Math.min(best.nextBestFare, fare);
	}
	return best;
};

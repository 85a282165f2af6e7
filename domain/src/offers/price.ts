import type { Instant } from "../calendar";
import type { Segment } from "../contract/pricing";
import { ONE_RUPEE, type Paise, percentOf, scale } from "../money";
import { isInForce, type OfferedTrip } from "./switches";
import { type Discount, type NamedTerms, suits } from "./terms";

export const LOWEST_FARE: Paise = ONE_RUPEE;

/** One seat after a discount. On a part-route `fare`, flat amounts and caps shrink by `fare ÷ baseFare`. */
export const discountedFare = (discount: Discount, fare: Paise, baseFare: Paise = fare): Paise => {
	const less = (amount: Paise): Paise => fare - (fare === baseFare ? amount : scale(amount, fare, baseFare));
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
}

/** The offer that gives the lowest fare. `offers` come oldest first, and the older wins a tie. */
export const bestOffer = (
	offers: readonly NamedTerms[],
	trip: OfferedTrip,
	ticket: { segment: Segment; fare: Paise },
	now: Instant,
): AppliedOffer | undefined => {
	let best: AppliedOffer | undefined;
	for (const offer of offers) {
		if (!suits(offer, ticket.segment) || !isInForce(offer, trip, now)) continue;
		const fare = discountedFare(offer.discount, ticket.fare, trip.baseFare);
		if (fare < (best?.fare ?? ticket.fare)) best = { offer, fare };
	}
	return best;
};

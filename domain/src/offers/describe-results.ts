import type { Comparison, OfferResults } from "../contract/offer-advice";
import { formatCount } from "../money";
import { countOf } from "../words";
import { FEWEST_COMPARED } from "./comparison";

/** "12 fewer to 30 more seats" */
export const describeExtraSeats = ({ extraLow, extraHigh }: NonNullable<Comparison["seats"]>): string => {
	const [low, high] = [formatCount(Math.abs(extraLow)), formatCount(Math.abs(extraHigh))];
	if (extraLow >= 0) return `${low} to ${high} more seats`;
	return extraHigh <= 0 ? `${high} to ${low} fewer seats` : `${low} fewer to ${high} more seats`;
};

const describeShortage = ({ tripsWithOffer, tripsCompared }: Comparison): string => {
	if (tripsWithOffer === 0) return "No trip that had this offer has finished on these days.";
	return tripsWithOffer < FEWEST_COMPARED
		? `The data cannot tell yet: ${countOf(tripsWithOffer, "finished trip")} had this offer, and it takes ${FEWEST_COMPARED}.`
		: `The data cannot tell: of the ${countOf(tripsWithOffer, "trip")} that had this offer, ${tripsCompared === 0 ? "none" : `only ${tripsCompared}`} can be set beside like trips that did not.`;
};

/** What the comparison shows, and what that means for the cost. It never says that the offer caused it. */
export const describeResults = ({ comparison, extraSeatsToBreakEven: needed }: OfferResults): string => {
	const { seats, verdict, tripsCompared, tripsWithOffer } = comparison;
	if (!seats) return describeShortage(comparison);
	const range = describeExtraSeats(seats);
	const finding =
		verdict === "cannot_tell"
			? `The data cannot tell whether trips with this offer sold more than like trips without it: anything from ${range} fits.`
			: `Trips with this offer sold ${range} than like trips without it.`;
	if (needed === 0) return finding;
	const cost = `the ${countOf(needed, "extra seat")} needed to break even`;
	if (seats.extraLow >= needed) return `${finding} That covers ${cost}.`;
	// The cost is that of every trip, and the range only of those compared.
	return seats.extraHigh * tripsWithOffer < needed * tripsCompared
		? `${finding} Even the best of that is short of ${cost}.`
		: `${finding} That may or may not cover ${cost}.`;
};

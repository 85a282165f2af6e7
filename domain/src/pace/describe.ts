import type { Pace, PaceMark, PlannedTrip, TripPace } from "../contract/pace";
import { countOf } from "../words";
import { FEWEST_COMPARABLE } from "./history";

export const PACE_LABELS: Record<PaceMark, string> = { behind: "Behind", usual: "As usual", ahead: "Ahead" };

const COMPARED_WITH: Record<TripPace["comparedWith"], string> = {
	same_weekday: "of this route on the same weekday",
	any_weekday: "of this route",
	festival_days: "of this route on festival days",
};

/** "Usually 14 sold by now; likely to finish at 29 to 35" */
export const describePace = ({ usualSeatsByNow, lowSeats, highSeats }: Pace): string =>
	usualSeatsByNow === null
		? "Too little history for a forecast"
		: `Usually ${usualSeatsByNow} sold by now; likely to finish at ${lowSeats === highSeats ? lowSeats : `${lowSeats} to ${highSeats}`}`;

export const describeBasis = ({ basedOnTrips, comparedWith, forecastSeats }: TripPace): string =>
	forecastSeats === null
		? `It takes ${FEWEST_COMPARABLE} finished trips ${COMPARED_WITH[comparedWith]}, and there ${basedOnTrips === 1 ? "is" : "are"} ${basedOnTrips || "none"} so far.`
		: `From ${countOf(basedOnTrips, "recent trip")} ${COMPARED_WITH[comparedWith]}. About one trip in five finishes outside the range.`;

/** "Early bird, Senior citizens (some passengers)" */
export const describeOffersOn = ({ offerName, segmentOffers }: PlannedTrip): string =>
	[offerName, ...segmentOffers.map((name) => `${name} (some passengers)`)].filter(Boolean).join(", ");

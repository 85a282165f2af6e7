import type { Day } from "../calendar";
import type { BusClass } from "../contract/buses";
import type { PriceStep } from "../contract/pricing";
import { formatPaise, type Paise } from "../money";
import { classesOf } from "./outlook";
import { pairFareOnTrip } from "./pairs";
import { baseFareOf, baseFareSteps, type Tariff } from "./tariff";

export interface FaredTrip {
	bus: BusClass;
	travelDate: Day;
	baseFare: Paise;
	fareSetByHand: boolean;
}

/** The steps that end in the trip's own `baseFare`. */
const tripSteps = (tariff: Tariff, { bus, travelDate, baseFare, fareSetByHand }: FaredTrip): PriceStep[] => {
	if (fareSetByHand)
		return [
			{ kind: "standard", label: "Standard fare", fare: tariff.standard },
			{ kind: "hand_set", label: "Set by hand on this trip", fare: baseFare },
		];
	// A bus swapped in after Start leaves the fare with the class that the trip started in.
	const pricedAs = [bus, ...classesOf(tariff)].find(
		(candidate) => baseFareOf(tariff, candidate, travelDate) === baseFare,
	);
	return pricedAs === undefined
		? [{ kind: "standard", label: "Fare that this trip was sold at", fare: baseFare }]
		: baseFareSteps(tariff, pricedAs, travelDate);
};

/** One seat before offers, and why. `pairFare` is stated against the tariff's standard fare. */
export const priceSeat = (
	tariff: Tariff,
	trip: FaredTrip,
	pairFare: Paise | null,
): { fare: Paise; steps: PriceStep[] } => {
	const steps = tripSteps(tariff, trip);
	if (pairFare === null) return { fare: trip.baseFare, steps };
	const fare = pairFareOnTrip(pairFare, tariff.standard, trip.baseFare);
	const proportion = ` (${formatPaise(pairFare)} of the standard ${formatPaise(tariff.standard)}, in proportion)`;
	const label = `Fare between these stops${fare === pairFare ? "" : proportion}`;
	return { fare, steps: [...steps, { kind: "pair", label, fare }] };
};

import type { Day } from "../calendar";
import type { BusClass } from "../contract/buses";
import type { PriceStep } from "../contract/pricing";
import { formatPaise, type Paise } from "../money";
import { demandLines, type SteppedTrip, stepReached, withStep } from "./demand";
import { classesOf } from "./outlook";
import { pairFareOnTrip, rescalePair } from "./pairs";
import { baseFareOf, baseFareSteps, type Tariff } from "./tariff";

export interface FaredTrip extends SteppedTrip {
	bus: BusClass;
	travelDate: Day;
}

/** A ride's own fare or its cities', with the standard fare at the time that it was entered. */
export interface PartFare {
	source: "pair" | "city";
	fare: Paise;
	statedAgainst: Paise;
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

const beforeDemand = (standard: Paise, { baseFare }: SteppedTrip, part: PartFare | null): Paise =>
	part ? pairFareOnTrip(rescalePair(part.fare, part.statedAgainst, standard), standard, baseFare) : baseFare;

/** One seat before offers. Without a `part` fare, it is the whole way's. */
export const seatFare = (standard: Paise, trip: SteppedTrip, part: PartFare | null): Paise =>
	withStep(beforeDemand(standard, trip, part), stepReached(trip));

/** `seatFare`, and why. */
export const priceSeat = (
	tariff: Tariff,
	trip: FaredTrip,
	part: PartFare | null,
): { fare: Paise; steps: PriceStep[] } => {
	const { standard } = tariff;
	const steps = tripSteps(tariff, trip);
	const fare = beforeDemand(standard, trip, part);
	if (part) {
		const stated = rescalePair(part.fare, part.statedAgainst, standard);
		const proportion = ` (${formatPaise(stated)} of the standard ${formatPaise(standard)}, in proportion)`;
		const label = `Fare between these ${part.source === "pair" ? "stops" : "cities"}${fare === stated ? "" : proportion}`;
		steps.push({ kind: part.source, label, fare });
	}
	return { fare: seatFare(standard, trip, part), steps: [...steps, ...demandLines(trip, fare)] };
};

import type { PriceStep } from "../contract/pricing";
import { ONE_RUPEE, type Paise, percentOf } from "../money";
import type { Load } from "../occupancy";

export const MAX_DEMAND_STEPS = 5;

/** "From 70% sold, add 10%" */
export interface DemandStep {
	fromOccPct: number;
	addPercent: number;
}

/** What decides a trip's step. Its `demandSteps` are its route's, or those that it left with, lowest first. */
export interface SteppedTrip extends Load {
	baseFare: Paise;
	fareSetByHand: boolean;
	demandSteps: readonly DemandStep[];
}

/** The fewest seats sold that reach the step. */
export const seatsAtStep = ({ fromOccPct }: Pick<DemandStep, "fromOccPct">, seats: number): number =>
	Math.ceil((fromOccPct * seats) / 100);

/** The highest step that the seats already sold have reached. A fare set by hand takes none. */
export const stepReached = (trip: Omit<SteppedTrip, "baseFare">): DemandStep | undefined =>
	trip.fareSetByHand
		? undefined
		: trip.demandSteps.filter((step) => trip.seatsSold >= seatsAtStep(step, trip.seats)).at(-1);

/** To the rupee, though a fare with paise is never rounded down below itself. */
export const withStep = (fare: Paise, step: DemandStep | undefined): Paise =>
	step ? Math.max(fare, percentOf(fare, 100 + step.addPercent, ONE_RUPEE)) : fare;

/** One seat for the whole way as it sells now, before offers. */
export const fareOnSale = (trip: SteppedTrip): Paise => withStep(trip.baseFare, stepReached(trip));

/** "+10% from 70% sold" */
export const describeStep = ({ fromOccPct, addPercent }: DemandStep): string =>
	`+${addPercent}% from ${fromOccPct}% sold`;

export const describeSteps = (steps: readonly DemandStep[]): string =>
	steps.length > 0 ? steps.map(describeStep).join(", ") : "none";

/** The line of "Why this fare?" that takes a ride's `fare` to its step, if the trip has reached one. */
export const demandLines = (trip: Omit<SteppedTrip, "baseFare">, fare: Paise): PriceStep[] => {
	const step = stepReached(trip);
	return step
		? [{ kind: "demand", label: `Demand step (${describeStep(step)})`, fare: withStep(fare, step) }]
		: [];
};

export const NEARLY_FULL_PCT = 90;

export const isNearlyFull = ({ seats, seatsSold }: Load): boolean =>
	seatsSold >= seatsAtStep({ fromOccPct: NEARLY_FULL_PCT }, seats);

/** Whether selling `seats` more makes the bus nearly full, or full, when it was not. */
export const becomesNearlyFull = (load: Load, seats: number): boolean =>
	!isNearlyFull(load) && isNearlyFull({ ...load, seatsSold: load.seatsSold + seats });

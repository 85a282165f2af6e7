import { type Trip, tripEndpoints, type TripState } from "@bus-console/domain/contract/trips";

import { attempt, flash } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { useMutation } from "@/store/use-mutation";

/** A Start or End of a trip that someone has just closed is not refused, so only its reply tells what happened. */
export const flashOutcome = ({ state }: Trip, wanted: TripState, doneMessage: string): void =>
	state === wanted ? flash(doneMessage) : flash(`This trip is already ${state}.`, "danger");

/** The office's End, which asks first. */
export const useEndTrip = ({ id, state }: Trip): (() => Promise<void>) => {
	const end = useMutation(tripEndpoints.end);
	return async () => {
		const message = `${state === "scheduled" ? "It was never started, so it is marked untracked. " : ""}Sales close, and the driver's phone stops sharing its position.`;
		if (await confirm({ title: "End this trip?", message, confirmLabel: "End trip" }))
			await attempt(async () => flashOutcome(await end({ id, body: {} }), "completed", "Trip ended"));
	};
};

import { type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { useMutation } from "@/store/use-mutation";

/** The office's End, which asks first. */
export const useEndTrip = ({ id, state }: Trip): (() => Promise<void>) => {
	const end = useMutation(tripEndpoints.end);
	return async () => {
		const message = `${state === "scheduled" ? "It was never started, so it is marked untracked. " : ""}Sales close, and the driver's phone stops sharing its position.`;
		if (await confirm({ title: "End this trip?", message, confirmLabel: "End trip" }))
			await attempt(() => end({ id, body: {} }), "Trip ended");
	};
};

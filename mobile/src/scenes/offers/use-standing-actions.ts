import { offerEndpoints } from "@bus-console/domain/contract/offers";

import type { Action } from "@/components/button.component";
import { attempt } from "@/components/flash.component";
import { showActions } from "@/components/sheet/prompts.component";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";

interface Pairing {
	offerId: string;
	tripId: string;
	isPaused: boolean;
}

/** What a press on one offer of one trip does. Those who cannot pause it go straight to `open`. */
export const useStandingActions = (): ((title: string, pairing: Pairing, open: Action) => void) => {
	const canPause = useCan(offerEndpoints.pauseForTrip);
	const pauseForTrip = useMutation(offerEndpoints.pauseForTrip);
	return (title, { offerId, tripId, isPaused }, open) => {
		if (!canPause) return void open.onPress();
		showActions(title, [
			open,
			{
				label: isPaused ? "Resume for this trip" : "Pause for this trip",
				detail: "The offer's other trips stay as they are",
				icon: isPaused ? "play-circle-outline" : "pause-circle-outline",
				edits: true,
				onPress: () =>
					attempt(
						() => pauseForTrip({ id: offerId, body: { tripId, paused: !isPaused } }),
						isPaused ? "Offer resumed for that trip" : "Offer paused for that trip",
					),
			},
		]);
	};
};

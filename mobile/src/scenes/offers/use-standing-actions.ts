import { offerEndpoints, type StandingView } from "@bus-console/domain/contract/offers";

import type { Action } from "@/components/button.component";
import { attempt } from "@/components/flash.component";
import { showActions } from "@/components/sheet/prompts.component";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";

interface Pairing {
	offerId: string;
	tripId: string;
	standing: StandingView;
}

/** What a press on one offer of one trip does. Those who cannot pause it go straight to `open`. */
export const useStandingActions = (): ((title: string, pairing: Pairing, open: Action) => void) => {
	const canPause = useCan(offerEndpoints.pauseForTrip);
	const pauseForTrip = useMutation(offerEndpoints.pauseForTrip);
	return (title, { offerId, tripId, standing: { isPausedForTrip, isOnIfResumed } }, open) => {
		if (!canPause) return void open.onPress();
		const send = (paused: boolean, done: string) => (): Promise<boolean> =>
			attempt(() => pauseForTrip({ id: offerId, body: { tripId, paused } }), done);
		const ofThisTrip = { detail: "The offer's other trips stay as they are", edits: true };
		showActions(title, [
			open,
			(isPausedForTrip || isOnIfResumed) && {
				...ofThisTrip,
				label: isPausedForTrip ? "Resume for this trip" : "Switch on again for this trip",
				icon: "play-circle-outline",
				onPress: send(
					false,
					isOnIfResumed
						? "The offer is on for that trip"
						: "No longer paused for that trip, but it is not on now",
				),
			},
			!isPausedForTrip && {
				...ofThisTrip,
				label: "Pause for this trip",
				icon: "pause-circle-outline",
				onPress: send(true, "Offer paused for that trip"),
			},
		]);
	};
};

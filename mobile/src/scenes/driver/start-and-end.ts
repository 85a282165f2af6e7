import type { Instant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import { isUsable, type LocationAccess } from "@bus-console/domain/sharing/status";
import { startQuestions } from "@bus-console/domain/trips/start-questions";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { whyLocation } from "@/layouts/driver/location-explainer.component";
import { locationSource } from "@/services/sharing/location-source.service";
import { askForLocation, startOrEnd } from "@/services/sharing/sharing.service";

/** The system's own question comes only after ours, since a refusal there is hard to take back. */
const explainAndAsk = async (): Promise<boolean> =>
	(await confirm({
		...whyLocation(locationSource.isBrowser),
		confirmLabel: "Continue",
		cancelLabel: "Not now",
	})) && isUsable(await askForLocation());

export const startTrip = (
	trip: TripDetail,
	trips: TripDetail[],
	{ access, now }: { access: LocationAccess | undefined; now: Instant },
): Promise<boolean> =>
	attempt(async () => {
		for (const question of startQuestions(trip, trips, now)) if (!(await confirm(question))) return;
		if (isUsable(access) || access === "switched_off" || (await explainAndAsk()))
			await startOrEnd("start", trip.id);
	});

export const endTrip = async (trip: TripDetail): Promise<void> => {
	const isSure = await confirm({
		title: `End ${routeLabel(trip)}?`,
		message: "Location sharing stops. Only the office can reopen the trip.",
		confirmLabel: "Yes, end trip",
		cancelLabel: "Keep driving",
		tone: "danger",
	});
	if (isSure) await attempt(() => startOrEnd("end", trip.id));
};

import type { Instant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import { isUsable, type LocationAccess } from "@bus-console/domain/sharing/status";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { whyLocation } from "@/layouts/driver/location-explainer.component";
import { confirmStart } from "@/scenes/shared/confirm-start";
import { t } from "@/services/language.service";
import { locationSource } from "@/services/sharing/location-source.service";
import { askForLocation, startOrEnd } from "@/services/sharing/sharing.service";

/** The system's own question comes only after ours, since a refusal there is hard to take back. */
const explainAndAsk = async (): Promise<boolean> =>
	(await confirm({
		...whyLocation(locationSource.isBrowser),
		confirmLabel: t("location.continue"),
		cancelLabel: t("location.notNow"),
	})) && isUsable(await askForLocation());

export const startTrip = (
	trip: TripDetail,
	trips: TripDetail[],
	{ access, now }: { access: LocationAccess | undefined; now: Instant },
): Promise<boolean> =>
	attempt(async () => {
		if (!(await confirmStart(trip, trips, now))) return;
		if (isUsable(access) || access === "switched_off" || (await explainAndAsk()))
			await startOrEnd("start", trip.id);
	});

export const endTrip = async (trip: TripDetail): Promise<void> => {
	const isSure = await confirm({
		title: t("trip.endTitle", { route: routeLabel(trip) }),
		message: t("trip.endMessage"),
		confirmLabel: t("trip.endConfirm"),
		cancelLabel: t("trip.keepDriving"),
		tone: "danger",
	});
	if (isSure) await attempt(() => startOrEnd("end", trip.id));
};

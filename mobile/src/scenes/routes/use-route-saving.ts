import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { type RouteDetail, routeEndpoints, routeInput } from "@bus-console/domain/contract/routes";
import type { RoadLine } from "@bus-console/domain/geo";
import { describeStop, type RouteFormOutput } from "@bus-console/domain/routes/draft-checks";
import { describeImpact } from "@bus-console/domain/routes/impact";
import { placeWarnings } from "@bus-console/domain/routes/place-warnings";
import { countOf } from "@bus-console/domain/words";

import { cityText } from "@/components/form/city-field.component";
import { confirm } from "@/components/sheet/prompts.component";
import type { FareReview } from "@/scenes/fares/use-fare-review";
import { NOT_SAVED } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";
import { useMutation } from "@/store/use-mutation";

const WARNINGS_SHOWN = 5;

type Save = (
	values: RouteFormOutput,
	roadLine: RoadLine | null,
	version: { updatedAt?: string },
) => Promise<RouteDetail>;

const goOnIfConfirmed = async (title: string, paragraphs: string[], confirmLabel: string): Promise<void> => {
	const question = { title, message: paragraphs.join("\n\n"), confirmLabel, cancelLabel: "Keep editing" };
	if (!(await confirm(question))) throw NOT_SAVED;
};

/** Asks about stops that look misplaced, except those that were already saved that way. */
const confirmPlaces = async ({ stops }: RouteFormOutput, saved: RouteDetail | undefined): Promise<void> => {
	const accepted = new Set(
		placeWarnings(saved?.stops ?? []).map(({ index, message }) => `${saved?.stops[index]?.id} ${message}`),
	);
	const warnings = placeWarnings(stops).filter(
		({ index, message }) => !accepted.has(`${stops[index]?.id} ${message}`),
	);
	if (warnings.length === 0) return;
	const lines = warnings.slice(0, WARNINGS_SHOWN).map((warning) => describeStop(stops, warning));
	await goOnIfConfirmed(
		`${countOf(warnings.length, "stop looks", "stops look")} misplaced`,
		lines,
		"Save anyway",
	);
};

/** Saves a new or changed route, first saying what looks wrong and what the change touches. */
export const useRouteSaving = (saved: RouteDetail | undefined, review: FareReview): Save => {
	const [create, update] = [useMutation(routeEndpoints.create), useMutation(routeEndpoints.update)];
	return async (values, roadLine, version) => {
		await confirmPlaces(values, saved);
		const input = routeInput.parse({ ...values, roadLine });
		if (!saved) return create({ body: input });

		// A city that was left alone keeps its name and state apart, even if the list of towns lacks it.
		const { origin, originState, destination, destinationState } = saved;
		const body = {
			...input,
			...(input.origin === cityText(origin, originState) && { origin, originState }),
			...(input.destination === cityText(destination, destinationState) && { destination, destinationState }),
			...version,
		};
		const impact = await callApi(routeEndpoints.preview, { id: saved.id, body });
		if (input.fare < saved.fare) {
			const question = { title: "Lower the standard fare?", confirmLabel: "Lower the fare" };
			await review.beforeSaving(
				fareEndpoints.previewUpdate,
				{ id: saved.id, body: { fare: input.fare } },
				question,
			);
		}
		if (impact.trips > 0)
			await goOnIfConfirmed("Change the scheduled trips?", describeImpact(impact), "Save changes");
		return update({ id: saved.id, body });
	};
};

import { fareEndpoints } from "@bus-console/domain/contract/fares";
import {
	type RouteChanges,
	type RouteDetail,
	routeFields,
	routeEndpoints,
	routeInput,
} from "@bus-console/domain/contract/routes";
import {
	type CityFareEdit,
	cityFaresToSave,
	cityRideKey,
	cityRideLabel,
	cityRidesOf,
	type CityStop,
} from "@bus-console/domain/fares/cities";
import type { RoadLine } from "@bus-console/domain/geo";
import { describeStop, type RouteFormOutput } from "@bus-console/domain/routes/draft-checks";
import { placeWarnings } from "@bus-console/domain/routes/place-warnings";
import { countOf } from "@bus-console/domain/words";

import { confirm } from "@/components/sheet/prompts.component";
import type { FareReview } from "@/scenes/fares/use-fare-review";
import { NOT_SAVED } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";
import { useMutation } from "@/store/use-mutation";

import type { ImpactQuestion } from "./use-impact-question";

const WARNINGS_SHOWN = 5;

type Save = (
	values: RouteFormOutput,
	roadLine: RoadLine | null,
	version: { updatedAt?: string },
	changes: Partial<RouteFormOutput>,
) => Promise<RouteDetail>;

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
	const isMistimed = warnings.some(({ kind }) => kind === "too_slow");
	const isSure = await confirm({
		title: `${countOf(warnings.length, "stop looks", "stops look")} ${isMistimed ? "wrong" : "misplaced"}`,
		message: lines.join("\n\n"),
		confirmLabel: "Save anyway",
		cancelLabel: "Keep editing",
	});
	if (!isSure) throw NOT_SAVED;
};

/** Saving looks the stops up once more, which can change the cities that a new route's fares were typed for. */
export const confirmCityFares = async (
	fares: readonly CityFareEdit[],
	typedFor: readonly CityStop[],
	stops: readonly CityStop[],
): Promise<boolean> => {
	const seen = new Set(cityRidesOf(typedFor).map(cityRideKey));
	const unseen = cityRidesOf(stops).filter((ride) => !seen.has(cityRideKey(ride)));
	if (unseen.length === 0 || cityFaresToSave(typedFor, fares).length === 0) return true;
	return confirm({
		title: "Some stops are in another city now",
		message: `These rides have no fare yet, so they would cost the whole way: ${unseen.map(cityRideLabel).join(", ")}.`,
		confirmLabel: "Save anyway",
		cancelLabel: "Enter their fares",
	});
};

/** Saves a new or changed route, first saying what looks wrong and what the change touches. */
export const useRouteSaving = (
	saved: RouteDetail | undefined,
	review: FareReview,
	question: ImpactQuestion,
): Save => {
	const [create, update] = [useMutation(routeEndpoints.create), useMutation(routeEndpoints.update)];
	return async (values, roadLine, version, changes) => {
		await confirmPlaces(values, saved);
		if (!saved) {
			const cityFares = cityFaresToSave(values.stops, values.cityFares);
			return create({
				body: { ...routeInput.parse({ ...values, roadLine, cityFares: undefined }), cityFares },
			});
		}

		const { id } = saved;
		const isNewRoad = roadLine !== null && roadLine !== saved.roadLine;
		const body: RouteChanges = {
			...routeFields.partial().parse(changes),
			...(isNewRoad && { roadLine }),
			...version,
		};
		const staying = await callApi(routeEndpoints.preview, { id, body });
		const moving = staying.move
			? await callApi(routeEndpoints.preview, { id, body: { ...body, moveTrips: true } })
			: undefined;
		if (values.fare < saved.fare) {
			const lowering = { title: "Lower the standard fare?", confirmLabel: "Lower the fare" };
			await review.beforeSaving(fareEndpoints.previewUpdate, { id, body: { fare: values.fare } }, lowering);
		}
		const needsAsking = staying.trips > 0 || moving || staying.fareChanges.length > 0;
		const answer = needsAsking ? await question.ask({ staying, moving }) : {};
		if (!answer) throw NOT_SAVED;
		return update({ id, body: { ...body, ...answer } });
	};
};

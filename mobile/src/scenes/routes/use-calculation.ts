import type { RouteDetail } from "@bus-console/domain/contract/routes";
import { type Estimate, stopEndpoints } from "@bus-console/domain/contract/stops";
import type { RoadLine } from "@bus-console/domain/geo";
import {
	type DraftStop,
	hasSameFigures,
	isPlaced,
	withEstimate,
	withOnlyEstimate,
} from "@bus-console/domain/routes/draft";
import { wayOf } from "@bus-console/domain/routes/stops";
import { countOf } from "@bus-console/domain/words";
import { useMemo, useState } from "react";

import type { Calculation } from "@/layouts/routes/route-form-cards.component";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";

import type { DraftChanges } from "./use-draft";

/** Everything here is tied to the places of the stops, and lapses when one of them moves. */
export const useCalculation = (
	stops: readonly DraftStop[],
	{ read, change }: DraftChanges,
	saved: RouteDetail | undefined,
): Calculation & { roadLine: RoadLine | null } => {
	const way = useMemo(() => wayOf(stops), [stops]);
	const [opened] = useState(() => saved && { way: wayOf(saved.stops), roadLine: saved.roadLine });
	const [last, setLast] = useState<{ way: string; estimate: Estimate }>();
	const [failure, setFailure] = useState<{ way: string; message: string }>();
	const estimate = last?.way === way ? last.estimate : undefined;
	const isAsOpened = opened?.way === way;

	const calculate = async (): Promise<void> => {
		const places = stops.filter(isPlaced).map(({ lat, lng }) => ({ lat, lng }));
		const unplaced = stops.length - places.length;
		const fail = (message: string): void => setFailure({ way, message });
		if (stops.length < 2) return fail("Add at least two stops first.");
		if (unplaced > 0) return fail(`${countOf(unplaced, "stop needs", "stops need")} a place first.`);
		try {
			const answer = await callApi(stopEndpoints.estimate, { body: { stops: places } });
			if (wayOf(read().stops) !== way) return;
			change((draft) => withEstimate(draft, answer, last?.estimate));
			setLast({ way, estimate: answer });
			setFailure(undefined);
		} catch (error) {
			fail(`${asFailure(error).message} Enter the distance and times by hand, or try again.`);
		}
	};

	return {
		estimate,
		roadLine: estimate?.roadLine ?? (isAsOpened ? opened.roadLine : null),
		isOutdated: Boolean(last ?? opened) && !estimate && !isAsOpened,
		keptHandEdits: estimate !== undefined && !hasSameFigures(read(), withOnlyEstimate(read(), estimate)),
		problem: failure?.way === way ? failure.message : undefined,
		calculate,
		overwriteHandEdits: () =>
			estimate &&
			change((draft) => withOnlyEstimate(draft, estimate), "Your distance and times were replaced"),
	};
};

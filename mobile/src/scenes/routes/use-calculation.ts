import type { RouteDetail } from "@bus-console/domain/contract/routes";
import { type Estimate, stopEndpoints } from "@bus-console/domain/contract/stops";
import type { RoadLine } from "@bus-console/domain/geo";
import { type DraftStop, isPlaced } from "@bus-console/domain/routes/draft";
import { lacksFigures, withEstimate, withSavedProposals } from "@bus-console/domain/routes/draft-figures";
import { wayOf } from "@bus-console/domain/routes/stops";
import { useMemo, useState } from "react";

import type { Calculation } from "@/layouts/routes/route-form-cards.component";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";

import type { DraftChanges } from "./use-draft";
import type { Locating } from "./use-locating";

interface RouteCalculation extends Calculation {
	roadLine: RoadLine | null;
	/** Before a save: places the stops, fills missing figures and renews estimated ones. True if it filled any. */
	complete(): Promise<boolean>;
}

const estimateFor = (stops: readonly DraftStop[]): Promise<Estimate> =>
	callApi(stopEndpoints.estimate, {
		body: { stops: stops.filter(isPlaced).map(({ lat, lng }) => ({ lat, lng })) },
	});

/** Everything here is tied to the places of the stops, and lapses when one of them moves. */
export const useCalculation = (
	stops: readonly DraftStop[],
	{ read, change, amend }: DraftChanges,
	{ locate }: Locating,
	saved: RouteDetail | undefined,
): RouteCalculation => {
	const way = useMemo(() => wayOf(stops), [stops]);
	const savedWay = useMemo(() => saved && wayOf(saved.stops), [saved]);
	const [last, setLast] = useState<{ way: string; estimate: Estimate }>();
	const [failure, setFailure] = useState<{ way: string; message: string }>();
	const estimate = last?.way === way ? last.estimate : undefined;

	const run = async (isForSave: boolean): Promise<boolean> => {
		const fail = (message: string): false => {
			setFailure({ way: wayOf(read().stops), message });
			return false;
		};
		setFailure(undefined);
		try {
			const unknownEnd = await locate();
			const draft = read();
			const [wayNow, isLacking] = [wayOf(draft.stops), lacksFigures(draft)];
			const estimatedWay = last?.way ?? savedWay;
			if (isForSave && !isLacking && (estimatedWay ?? wayNow) === wayNow) return false;
			if (draft.stops.length < 2)
				return !isForSave && fail("Choose the cities, or add at least two stops, first.");
			if (unknownEnd)
				return fail(
					`${unknownEnd} is not on our map, so nothing can be estimated. Give that stop a place, or type the distance and times.`,
				);

			// What the saved stops would be estimated at tells an estimate from a typed figure.
			const [answer, ofSaved] = await Promise.all([
				estimateFor(draft.stops),
				saved && !last && wayNow !== savedWay ? estimateFor(saved.stops).catch(() => undefined) : undefined,
			]);
			if (wayOf(read().stops) !== wayNow) return false;
			(isForSave ? amend : change)((now) =>
				withEstimate(
					saved && ofSaved && !isForSave ? withSavedProposals(now, saved.stops, ofSaved) : now,
					answer,
					last?.estimate ?? ofSaved,
				),
			);
			setLast({ way: wayNow, estimate: answer });
			return isLacking;
		} catch (error) {
			const advice = read().stops.every(isPlaced)
				? " Enter the distance and times by hand, or try again."
				: "";
			return fail(`${asFailure(error).message}${advice}`);
		}
	};

	return {
		estimate,
		roadLine: estimate?.roadLine ?? (savedWay === way ? (saved?.roadLine ?? null) : null),
		isOutdated: Boolean(last ?? saved) && !estimate && savedWay !== way,
		problem: failure?.way === way ? failure.message : undefined,
		calculate: async () => void (await run(false)),
		complete: () => run(true),
		takeDistance: () =>
			estimate &&
			change((draft) => ({ ...draft, distanceKm: estimate.distanceKm }), "Your distance was replaced"),
	};
};

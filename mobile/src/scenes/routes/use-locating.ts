import type { TownMatch } from "@bus-console/domain/contract/cities";
import type { RouteDetail } from "@bus-console/domain/contract/routes";
import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { type Draft, type DraftStop, type RouteEnd, withCityStop } from "@bus-console/domain/routes/draft";
import {
	needsLocating,
	ROUTE_ENDS,
	unlocated,
	withLocated,
	withTypedCities,
} from "@bus-console/domain/routes/draft-places";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";

import { cityText } from "@/components/form/city-field.component";
import { callApi } from "@/services/api-client.service";

import type { DraftChanges } from "./use-draft";

export interface Locating {
	/** Gives a typed city its first or last stop, at once. */
	takeTypedCities(): void;
	/** Looks the open stops up again, as when a city has been chosen. */
	refresh(): void;
	/** Places every stop, roughly if need be. Answers with the name of an end of the route that nothing is known about. */
	locate(): Promise<string | undefined>;
}

const questionOf = ({ origin, destination, stops }: Draft) => ({
	origin,
	destination,
	stops: unlocated(stops),
});

/** Keeps each stop's place and city worked out from its name, so that no stop waits for a pin. */
export const useLocating = (
	stops: readonly DraftStop[],
	{ read, amend }: DraftChanges,
	saved: RouteDetail | undefined,
): Locating => {
	const answered = useRef<{ question: string; unknownEnd: string | undefined }>(undefined);
	const isAsSaved = (draft: Draft, end: RouteEnd): boolean =>
		saved !== undefined && draft[end] === cityText(saved[end], saved[`${end}State`]);

	const withTown = (draft: Draft, end: RouteEnd, town: TownMatch | null): Draft =>
		town && !isAsSaved(draft, end)
			? {
					...draft,
					[end]: cityText(town.name, town.state),
					stops: draft.stops.some(({ standsFor }) => standsFor === end)
						? withCityStop(draft.stops, end, { ...town, id: "" })
						: draft.stops,
				}
			: draft;

	/** `takesCities` rewrites From and To as the towns that they mean, which must wait until the user has left them. */
	const ask = async (takesCities: boolean): Promise<string | undefined> => {
		const body = questionOf(read());
		const question = JSON.stringify(body);
		const answer = await callApi(stopEndpoints.locate, { body });
		if (JSON.stringify(questionOf(read())) !== question) return takesCities ? ask(true) : undefined;
		amend((draft) =>
			(takesCities ? ROUTE_ENDS : []).reduce((now, end) => withTown(now, end, answer[end]), {
				...draft,
				stops: withLocated(draft.stops, answer.stops),
			}),
		);
		const now = read().stops;
		const unknownEnd = [0, -1]
			.map((at) => (now.at(at)?.isGuess && answer.stops.at(at)?.isUnknown ? now.at(at)?.name : undefined))
			.find(Boolean);
		answered.current = { question: JSON.stringify(unlocated(now)), unknownEnd };
		return unknownEnd;
	};

	const question = useMemo(
		() => (needsLocating(stops) ? JSON.stringify(unlocated(stops)) : undefined),
		[stops],
	);
	// A failure here needs no message: saving asks again, and says so if that fails too.
	const refresh = (): void => {
		if (needsLocating(read().stops)) ask(false).catch(() => {});
	};
	const onStopsChanged = useEffectEvent(refresh);
	useEffect(() => {
		if (question && question !== answered.current?.question) onStopsChanged();
	}, [question]);

	const takeTypedCities = (): void => amend((draft) => withTypedCities(draft, randomUUID));
	return {
		takeTypedCities,
		refresh,
		locate: async () => {
			takeTypedCities();
			const draft = read();
			const isSettled = !needsLocating(draft.stops) && ROUTE_ENDS.every((end) => isAsSaved(draft, end));
			return isSettled ? undefined : ask(true);
		},
	};
};

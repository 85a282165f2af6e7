import { type Place, stopEndpoints } from "@bus-console/domain/contract/stops";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import { placesNamedIn, rankPlaces, wordsToSearch } from "@bus-console/domain/routes/way";
import { useEffect, useState } from "react";

import { useSettled } from "@/components/form/search-box.component";
import { callApi } from "@/services/api-client.service";

const SHOWN = 4;

const search = async (q: string): Promise<Place[]> =>
	(await callApi(stopEndpoints.places, { query: { q } })).items;

interface PlaceSearch {
	places: Place[];
	/** Set only once the answer is for this very text. */
	best: Place | undefined;
	/** The places are only a part of the text, as Gooty is of "Gooty Toll Plaza". */
	isPartial: boolean;
}

/** The company's stops and the towns that match, those on the way of `stops` first. */
export const usePlaceSearch = (typed: string, stops: readonly DraftStop[]): PlaceSearch => {
	const wanted = typed.trim().slice(0, 100);
	const q = useSettled(wanted, 120);
	const [found, setFound] = useState({ q: "", items: [] as Place[], isPartial: false });
	useEffect(() => {
		if (q.length < 2) return undefined;
		let isCurrent = true;
		const find = async (): Promise<void> => {
			const whole = await search(q);
			const isPartial = whole.length === 0 && isCurrent;
			const items = isPartial ? (await Promise.all(wordsToSearch(q).map(search))).flat() : whole;
			if (isCurrent) setFound({ q, items, isPartial });
		};
		// Without suggestions a stop can still be placed by pin or coordinates, so a failure needs no message.
		find().catch(() => {});
		return () => void (isCurrent = false);
	}, [q]);
	const { items, isPartial } = found;
	const places =
		wanted.length < 2 ? [] : (isPartial ? placesNamedIn : rankPlaces)(items, found.q, stops).slice(0, SHOWN);
	return { places, best: found.q === wanted ? places[0] : undefined, isPartial };
};

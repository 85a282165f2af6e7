import { type Place, stopEndpoints } from "@bus-console/domain/contract/stops";
import type { LatLng } from "@bus-console/domain/geo";
import { useEffect, useState } from "react";

import { useSettled } from "@/components/form/search-box.component";
import { callApi } from "@/services/api-client.service";

const SHOWN = 4;

interface PlaceSearch {
	places: Place[];
	/** What Enter takes. Set only once the answer is for this very text, and never a doubtful match. */
	best: Place | undefined;
}

/** The places that match, those nearest `way` first. */
export const usePlaceSearch = (typed: string, way: readonly LatLng[]): PlaceSearch => {
	const wanted = typed.trim().slice(0, 100);
	const q = useSettled(wanted, 120);
	const near = way.map(({ lat, lng }) => `${lat.toFixed(4)},${lng.toFixed(4)}`).join(";") || undefined;
	const [found, setFound] = useState({ q: "", items: [] as Place[] });
	useEffect(() => {
		if (q.length < 2) return undefined;
		let isCurrent = true;
		// Without suggestions a stop can still be saved, so a failure needs no message.
		callApi(stopEndpoints.places, { query: { q, near } }).then(
			({ items }) => isCurrent && setFound({ q, items }),
			() => {},
		);
		return () => void (isCurrent = false);
	}, [q, near]);
	const places = wanted.length < 2 ? [] : found.items.slice(0, SHOWN);
	return { places, best: found.q === wanted && !places[0]?.isDoubtful ? places[0] : undefined };
};

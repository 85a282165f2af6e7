import { type Place, stopEndpoints } from "@bus-console/domain/contract/stops";
import { type ReactElement, useEffect, useState } from "react";

import { useSettled } from "@/components/form/search-box.component";
import { ListRow } from "@/components/list-row.component";
import { callApi } from "@/services/api-client.service";

const SHOWN = 4;

/** The company's stops and the towns that match. `best` is set only once the answer is for this very text. */
export const usePlaceSearch = (typed: string): { places: Place[]; best: Place | undefined } => {
	const wanted = typed.trim().slice(0, 100);
	const q = useSettled(wanted, 120);
	const [found, setFound] = useState({ q: "", places: [] as Place[] });
	useEffect(() => {
		if (q.length < 2) return undefined;
		let isCurrent = true;
		// Without suggestions a stop can still be placed by pin or coordinates, so a failure needs no message.
		callApi(stopEndpoints.places, { query: { q } }).then(
			({ items }) => isCurrent && setFound({ q, places: items.slice(0, SHOWN) }),
			() => {},
		);
		return () => void (isCurrent = false);
	}, [q]);
	const places = wanted.length < 2 ? [] : found.places;
	return { places, best: found.q === wanted ? places[0] : undefined };
};

export const describePlace = ({ source, detail }: Place): string =>
	source === "stop" ? `Your stop on ${detail}` : `Town in ${detail}`;

export const PlaceSuggestions = ({
	places,
	onPlacePress,
}: {
	places: readonly Place[];
	onPlacePress(place: Place): void;
}): ReactElement => (
	<>
		{places.map((place) => (
			<ListRow
				key={`${place.name} ${place.lat} ${place.lng}`}
				icon={place.source === "stop" ? "bus-outline" : "business-outline"}
				label={place.name}
				detail={describePlace(place)}
				accessory={null}
				onPress={() => onPlacePress(place)}
			/>
		))}
	</>
);

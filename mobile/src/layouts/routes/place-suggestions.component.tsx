import type { Place } from "@bus-console/domain/contract/stops";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import { isOnTheWay } from "@bus-console/domain/routes/way";
import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row.component";

const SOURCE_WORDS: Record<Place["source"], string> = {
	stop: "Your stop on",
	city_stop: "Bus stop in",
	town: "Town in",
	plus_code: "Plus code in",
};

export const describePlace = ({ source, detail }: Place): string => `${SOURCE_WORDS[source]} ${detail}`;

export const PlaceSuggestions = ({
	places,
	stops,
	onPlacePress,
}: {
	places: readonly Place[];
	stops: readonly DraftStop[];
	onPlacePress(place: Place): void;
}): ReactElement => (
	<>
		{places.map((place) => (
			<ListRow
				key={`${place.name} ${place.lat} ${place.lng}`}
				icon={place.source === "town" ? "business-outline" : "bus-outline"}
				label={place.name}
				detail={`${describePlace(place)}${isOnTheWay(stops, place) ? "" : " · off this route's way"}`}
				accessory={null}
				onPress={() => onPlacePress(place)}
			/>
		))}
	</>
);

import type { Place } from "@bus-console/domain/contract/stops";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import { isOnTheWay } from "@bus-console/domain/routes/way";
import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row.component";

export const describePlace = ({ source, detail }: Place): string =>
	source === "stop" ? `Your stop on ${detail}` : `Town in ${detail}`;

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
				icon={place.source === "stop" ? "bus-outline" : "business-outline"}
				label={place.name}
				detail={`${describePlace(place)}${isOnTheWay(stops, place) ? "" : " · off this route's way"}`}
				accessory={null}
				onPress={() => onPlacePress(place)}
			/>
		))}
	</>
);

import type { Place } from "@bus-console/domain/contract/stops";
import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row.component";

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

import { cityRidesOf } from "@bus-console/domain/fares/cities";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { Card } from "@/components/card.component";
import { Text } from "@/components/text.component";
import { CityFareGrid } from "@/layouts/fares/city-fare-grid.component";

import type { RouteControl } from "./route-form-cards.component";

/** For a new route whose stops lie in more than two cities. */
export const CityFaresCard = ({
	control,
	stops,
}: {
	control: RouteControl;
	stops: readonly DraftStop[];
}): ReactElement | null => {
	const { field } = useController({ control, name: "cityFares" });
	const standardFare = useWatch({ control, name: "fare" });
	if (cityRidesOf(stops).length === 0) return null;
	return (
		<Card title="Fares between cities">
			<Text variant="caption" tone="hint">
				A ride left empty costs the standard fare.
			</Text>
			<CityFareGrid
				stops={stops}
				standardFare={standardFare || null}
				fares={field.value}
				onChange={field.onChange}
			/>
		</Card>
	);
};

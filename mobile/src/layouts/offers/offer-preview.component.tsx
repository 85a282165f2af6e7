import type { OfferPreview } from "@bus-console/domain/contract/offers";
import { formatCount } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { Figures } from "./figures.component";
import { OfferTripRow } from "./offer-trip.component";

/** Its warnings are shown by the Save button, where they cannot be scrolled out of view. */
export const PreviewResult = ({
	preview,
	isDraft,
}: {
	preview: OfferPreview;
	isDraft: boolean;
}): ReactElement => {
	const { tripsReached, tripsOn, tripsCompared, tripsBeaten, trips } = preview;
	const among = tripsCompared < tripsReached ? `, of the next ${formatCount(tripsCompared)}` : "";
	return (
		<Stack gap={16}>
			{tripsReached === 0 && <Text tone="hint">It reaches no coming trip.</Text>}
			{tripsReached > 0 && (
				<Figures
					figures={{
						"Trips reached": formatCount(tripsReached),
						[`${isDraft ? "Would get" : "Get"} it now${among}`]: formatCount(tripsOn),
						[`Get another offer instead${among}`]: formatCount(tripsBeaten),
					}}
				/>
			)}
			{trips.map((trip) => (
				<OfferTripRow key={trip.id} trip={trip} />
			))}
			{tripsReached > trips.length && (
				<Text variant="caption" tone="hint">
					{`And ${countOf(tripsReached - trips.length, "more trip")}.`}
				</Text>
			)}
		</Stack>
	);
};

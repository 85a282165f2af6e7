import { offerEndpoints } from "@bus-console/domain/contract/offers";
import type { Trip } from "@bus-console/domain/contract/trips";
import { SEGMENT_LABELS } from "@bus-console/domain/offers/describe";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { Stack } from "@/components/stack.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { Standing } from "@/layouts/offers/standing.component";
import { useQuery } from "@/store/use-query";

import { useStandingActions } from "./use-standing-actions";

const SHOWN_AT_FIRST = 4;

/** The offers that cover a trip, those in force first. Draws nothing once its sales are closed. */
export const TripOffersCard = ({ trip }: { trip: Pick<Trip, "id" | "state"> }): ReactElement | null => {
	const navigation = useNavigation();
	const [isExpanded, setIsExpanded] = useState(false);
	const query = useQuery(offerEndpoints.ofTrip, isOpen(trip.state) ? { id: trip.id } : null, {
		pollMs: 15_000,
	});
	const offerActions = useStandingActions();
	if (!isOpen(trip.state)) return null;

	return (
		<Card title="Offers">
			<Loaded query={query}>
				{({ items }) => (
					<>
						{items.length === 0 && <Text tone="hint">No offer covers this trip.</Text>}
						{items.slice(0, isExpanded ? undefined : SHOWN_AT_FIRST).map((offer) => (
							<Stack key={offer.id} gap={0}>
								<ListRow
									label={offer.name}
									detail={
										offer.segment === "all" ? undefined : `${SEGMENT_LABELS[offer.segment]} passengers only`
									}
									onPress={() =>
										offerActions(
											offer.name,
											{ offerId: offer.id, tripId: trip.id, standing: offer },
											{
												label: "Open the offer",
												icon: "pricetag-outline",
												onPress: () => navigation.navigate("OfferDetail", { id: offer.id }),
											},
										)
									}
								/>
								<Standing standing={offer} />
							</Stack>
						))}
						{!isExpanded && items.length > SHOWN_AT_FIRST && (
							<Button
								label={`Show all ${items.length}`}
								appearance="ghost"
								size="small"
								onPress={() => setIsExpanded(true)}
							/>
						)}
					</>
				)}
			</Loaded>
		</Card>
	);
};

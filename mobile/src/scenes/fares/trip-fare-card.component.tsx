import { fareEndpoints } from "@bus-console/domain/contract/fares";
import type { Trip } from "@bus-console/domain/contract/trips";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { Loaded } from "@/components/states.component";
import { PriceSteps } from "@/layouts/bookings/price-steps.component";
import { useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { HandFareSheet } from "./hand-fare-sheet.component";

/** A trip's whole-way fare with its reasons, and for an admin the way to set it by hand. */
export const TripFareCard = ({ trip }: { trip: Trip }): ReactElement => {
	const navigation = useNavigation();
	const query = useQuery(fareEndpoints.explainTrip, { id: trip.id });
	const [isEditing, setIsEditing] = useState(false);
	const canSet = useCan(fareEndpoints.update) && trip.state === "scheduled";

	return (
		<Card
			title="Fare"
			accessory={
				canSet && (
					<Button
						label={trip.fareSetByHand ? "Change" : "Set by hand"}
						accessibilityLabel={trip.fareSetByHand ? "Change this trip's fare" : undefined}
						appearance="outline"
						size="small"
						edits
						disabled={!query.data}
						onPress={() => setIsEditing(true)}
					/>
				)
			}
		>
			<Loaded query={query}>
				{({ steps, routeFare }) => (
					<>
						<PriceSteps steps={steps} />
						{isEditing && (
							<HandFareSheet trip={trip} routeFare={routeFare} onClose={() => setIsEditing(false)} />
						)}
					</>
				)}
			</Loaded>
			<ListRow
				icon="cash-outline"
				label="This route's fares"
				onPress={() => navigation.navigate("RouteFares", { routeId: trip.routeId })}
			/>
		</Card>
	);
};

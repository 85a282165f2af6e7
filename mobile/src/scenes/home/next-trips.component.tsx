import { MINUTE } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { canShow } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { TripCard } from "@/layouts/trips/trip-card.component";
import { useQuery } from "@/store/use-query";

const NEXT_FEW = { query: { scope: "upcoming", state: "scheduled", limit: 3 } } as const;

/** The next departures. A failure is left to the tiles above to report. */
export const NextTrips = (): ReactElement | null => {
	const navigation = useNavigation();
	const { data, failure } = useQuery(tripEndpoints.list, NEXT_FEW, { pollMs: MINUTE });
	if (!canShow(data, failure) || data.items.length === 0) return null;
	return (
		<>
			<Text accessibilityRole="header" variant="strong">
				Leaving next
			</Text>
			{data.items.map((trip) => (
				<TripCard
					key={trip.id}
					trip={trip}
					onPress={() => navigation.navigate("TripDetail", { id: trip.id })}
				/>
			))}
		</>
	);
};

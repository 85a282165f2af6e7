import type { Trip } from "@bus-console/domain/contract/trips";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { MapView } from "@/components/map/map.component";
import { RADIUS } from "@/components/theme";
import { TripProgressView } from "@/layouts/live/trip-progress.component";

import { ShareLinkButton } from "./share-link-button.component";
import { useTripTracking } from "./use-trip-tracking";

/** The map and stop times of a trip in any state, for its detail screen. */
export const TripTrackingCard = ({ trip }: { trip: Trip }): ReactElement => {
	const navigation = useNavigation();
	const { map, ...tracking } = useTripTracking(trip);
	return (
		<Card
			title="Tracking"
			accessory={
				<Button
					label="Full map"
					icon="expand-outline"
					appearance="ghost"
					size="small"
					onPress={() => navigation.navigate("LiveTrip", { id: trip.id })}
				/>
			}
		>
			<MapView {...map} style={styles.map} />
			<ShareLinkButton trip={trip} />
			{/* Until then, the stop times would only repeat the timetable above. */}
			{tracking.progress.data?.motion !== "not_started" && <TripProgressView {...tracking} />}
		</Card>
	);
};

const styles = StyleSheet.create({ map: { height: 280, borderRadius: RADIUS } });

import { formatInstant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { type TripDetail, tripEndpoints } from "@bus-console/domain/contract/trips";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { MapWithList } from "@/components/map/map-with-list.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import { busToFollow } from "@/layouts/live/trip-drawing";
import { TripProgressView } from "@/layouts/live/trip-progress.component";
import { CallDriverButton } from "@/layouts/trips/call-driver-button.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useQuery } from "@/store/use-query";

import { ShareLinkButton } from "./share-link-button.component";
import { useTripTracking } from "./use-trip-tracking";

const TripOnMap = ({ trip }: { trip: TripDetail }): ReactElement => {
	const { map, ...tracking } = useTripTracking(trip);
	const details = (
		<Card>
			<Text variant="caption" tone="hint">
				{`${formatInstant(trip.departAt)} · ${trip.driverName ?? "No driver"}\n${trip.busName} · ${trip.regNo}`}
			</Text>
			<ShareLinkButton trip={trip} />
			<CallDriverButton trip={trip} />
			<TripProgressView {...tracking} />
		</Card>
	);
	const follow = tracking.progress.data && busToFollow(tracking.progress.data);
	return (
		<MapWithList
			map={{ ...map, follow }}
			list={{ data: [], renderItem: null, ListHeaderComponent: details }}
		/>
	);
};

export const LiveTripScene = ({ navigation, route: { params } }: SceneProps<"LiveTrip">): ReactElement => (
	<LoadedScreen title="Trip" query={useQuery(tripEndpoints.read, { id: params.id })}>
		{(trip) => (
			<Screen
				title={routeLabel(trip)}
				body="fill"
				actions={[
					{
						label: "Trip details",
						icon: "reader-outline",
						onPress: () => navigation.navigate("TripDetail", { id: trip.id }),
					},
				]}
			>
				<TripOnMap key={trip.id} trip={trip} />
			</Screen>
		)}
	</LoadedScreen>
);

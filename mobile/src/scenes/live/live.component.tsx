import { formatInstant } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { isLocated, liveList, type LiveTrip } from "@bus-console/domain/tracking/live-list";
import { foldName } from "@bus-console/domain/words";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { FilterChips } from "@/components/form/choice-field.component";
import { SearchBox, useSettled } from "@/components/form/search-box.component";
import type { MapMarker } from "@/components/map/map.component";
import { MapWithList } from "@/components/map/map-with-list.component";
import { Screen } from "@/components/screen.component";
import { Row, Stack } from "@/components/stack.component";
import { canShow, EmptyState, type EmptyStateProps, Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { LiveTripCard } from "@/layouts/live/live-trip-card.component";
import { NotUpdating } from "@/layouts/live/not-updating.component";
import { toneOfTrip } from "@/layouts/live/trip-status.component";
import { openModule } from "@/scenes/shared/modules";
import type { SceneProps } from "@/scenes/shared/screens";
import { useQuery } from "@/store/use-query";

import { LIVE_POLL_MS } from "./use-trip-tracking";

const needsAttention = (trip: LiveTrip): boolean => trip.problems.length > 0;

const mentions = (trip: LiveTrip, stopNames: string[], folded: string): boolean =>
	[trip.regNo, trip.busName, `${trip.origin} ${trip.destination}`, trip.driverName ?? "", ...stopNames].some(
		(name) => foldName(name).includes(folded),
	);

const markersOf = (trips: LiveTrip[]): MapMarker[] =>
	trips.filter(isLocated).map((trip) => ({
		id: trip.tripId,
		kind: "bus",
		lat: trip.lat,
		lng: trip.lng,
		label: trip.regNo,
		tone: toneOfTrip(trip),
	}));

export const LiveScene = ({ navigation }: SceneProps<"Live">): ReactElement => {
	const latest = useQuery(trackingEndpoints.latest, {}, { pollMs: LIVE_POLL_MS });
	const [onlyProblems, setOnlyProblems] = useState(false);
	const [search, setSearch] = useState<string | null>(null);
	const wanted = useSettled(foldName(search ?? ""));
	const data = canShow(latest.data, latest.failure) ? latest.data : undefined;

	const trips = useMemo(() => (data ? liveList(data) : []), [data]);
	const shown = useMemo(
		() =>
			trips.filter(
				(trip) =>
					(!onlyProblems || needsAttention(trip)) &&
					(!wanted || mentions(trip, data?.stopNames[trip.routeId] ?? [], wanted)),
			),
		[data, trips, onlyProblems, wanted],
	);
	const markers = useMemo(() => markersOf(shown), [shown]);
	const onTripPress = (id: string): void => navigation.navigate("LiveTrip", { id });

	const emptyState = (): EmptyStateProps => {
		if (trips.length === 0)
			return {
				icon: "navigate-outline",
				title: "No bus is on the road",
				message: "A bus appears here when its driver presses Start trip, or when it is overdue.",
				action: { label: "See trips", onPress: () => navigation.dispatch(openModule("Trips")) },
			};
		return wanted
			? { icon: "search-outline", title: "No trips match" }
			: { icon: "checkmark-circle-outline", title: "No bus needs attention" };
	};

	const header = (
		<Stack gap={4}>
			<NotUpdating query={latest} />
			<Loaded query={latest}>
				{({ now }) =>
					trips.length > 0 && (
						<Row spread>
							<FilterChips
								label="Show"
								options={[
									{ value: false, label: `All (${trips.length})` },
									{ value: true, label: `Need attention (${trips.filter(needsAttention).length})` },
								]}
								value={onlyProblems}
								onChange={setOnlyProblems}
							/>
							<Text variant="caption" tone="hint" style={styles.clock}>
								{`As of ${formatInstant(now, "HH:mm:ss")}`}
							</Text>
						</Row>
					)
				}
			</Loaded>
		</Stack>
	);

	return (
		<Screen
			title="Live"
			body="fill"
			actions={[
				search === null
					? trips.length > 1 && { label: "Search", icon: "search-outline", onPress: () => setSearch("") }
					: { label: "Close search", icon: "close", onPress: () => setSearch(null) },
			]}
		>
			{search !== null && (
				<View style={styles.search}>
					<SearchBox
						autoFocus
						label="Search by bus, city, stop or driver"
						value={search}
						onChange={setSearch}
					/>
				</View>
			)}
			<MapWithList
				map={{ markers, fitKey: `${onlyProblems} ${wanted}`, onMarkerPress: onTripPress }}
				list={{
					data: shown,
					keyExtractor: (trip) => trip.tripId,
					renderItem: ({ item }) =>
						data ? (
							<LiveTripCard trip={item} now={data.now} onPress={() => onTripPress(item.tripId)} />
						) : null,
					ListHeaderComponent: header,
					ListEmptyComponent: data && <EmptyState {...emptyState()} />,
				}}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	search: { padding: 8 },
	clock: { flexShrink: 1, textAlign: "right" },
});

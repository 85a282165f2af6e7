import { formatClock } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatAge } from "@bus-console/domain/live/wording";
import { isLocated, type LiveTrip } from "@bus-console/domain/tracking/live-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card.component";
import { Icon } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { textColor, useColors } from "@/components/theme";

import { toneOfTrip, TripOutlook, TripTags } from "./trip-status.component";

interface LiveTripCardProps {
	trip: LiveTrip;
	now: string;
	onPress(): void;
}

export const LiveTripCard = ({ trip, now, onPress }: LiveTripCardProps): ReactElement => {
	const borderColor = useColors()(textColor(toneOfTrip(trip)));
	return (
		<Card onPress={onPress} style={[styles.card, trip.problems.length > 0 && { borderColor }]}>
			<Row>
				<Stack grow gap={0}>
					<Text variant="strong">{routeLabel(trip)}</Text>
					<Text variant="caption" tone="hint">
						{[formatClock(trip.departAt), trip.regNo, trip.driverName ?? "No driver"].join(" · ")}
					</Text>
				</Stack>
				<Icon name="chevron-forward" tone="hint" size={18} />
			</Row>
			<TripTags status={trip} now={now} />
			{trip.motion === "not_started" ? (
				<Text variant="label">{`Was due to leave ${formatAge(trip.departAt, now)}`}</Text>
			) : trip.motion === "arrived" ? (
				<Text variant="label">Nobody has ended the trip yet. Open it to end it.</Text>
			) : (
				<TripOutlook
					status={trip}
					departAt={trip.departAt}
					recordedAt={isLocated(trip) ? trip.recordedAt : undefined}
					now={now}
				/>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({ card: { marginTop: 8, padding: 12 } });

import { formatClock } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatRupees } from "@bus-console/domain/money";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { describeOffersOn, describePace } from "@bus-console/domain/pace/describe";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Meter } from "@/components/meter.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { PaceTag } from "./pace-tag.component";
import type { PlannerRowProps } from "./planner-grid.component";

/** One route's trips on one day. */
export const PlannerDayCards = ({ row, onTripPress }: PlannerRowProps): ReactElement => (
	<Stack>
		{row.trips.map((trip) => (
			<Card
				key={trip.id}
				title={routeLabel(row)}
				accessory={<Text variant="strong">{formatRupees(trip.fare)}</Text>}
				onPress={() => onTripPress(trip)}
			>
				<Row spread>
					<Text>{`${formatClock(trip.departAt)} · ${trip.seatsSold} of ${trip.seats} sold`}</Text>
					{trip.fare < trip.fareBeforeOffer && (
						<Text variant="caption" tone="hint" style={styles.struck}>
							{formatRupees(trip.fareBeforeOffer)}
						</Text>
					)}
				</Row>
				<Meter percent={occupancyPct(trip)} />
				<Text variant="caption" tone="hint">
					{describePace(trip)}
				</Text>
				<Row wrap gap={6}>
					<PaceTag mark={trip.mark} />
					{trip.isFestival && <Tag label="Festival day" icon="sparkles" />}
					{describeOffersOn(trip) !== "" && (
						<Tag label={describeOffersOn(trip)} tone="primary" icon="pricetag-outline" />
					)}
				</Row>
			</Card>
		))}
	</Stack>
);

const styles = StyleSheet.create({ struck: { textDecorationLine: "line-through" } });

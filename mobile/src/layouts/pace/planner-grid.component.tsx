import { type Day, formatClock, formatDay, formatInstant } from "@bus-console/domain/calendar";
import type { PlannedTrip, PlannerRow } from "@bus-console/domain/contract/pace";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatRupees } from "@bus-console/domain/money";
import { describeOffersOn, PACE_LABELS } from "@bus-console/domain/pace/describe";
import { groupBy } from "@bus-console/domain/pace/statistics";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { createStyles, tintColor, type Tone, TOUCH_SIZE, useColors, useStyles } from "@/components/theme";
import { Touchable } from "@/components/touchable.component";

import { PACE_LOOKS } from "./pace-tag.component";

type Look = { tone: Tone; icon?: IconName };

const OFFER: Look = { tone: "primary", icon: "pricetag" };
const SEGMENT_OFFER: Look = { tone: "basic", icon: "pricetag-outline" };
const FESTIVAL: Look = { tone: "danger", icon: "sparkles" };

const LEGEND: Record<string, Look> = {
	Behind: PACE_LOOKS.behind,
	Ahead: PACE_LOOKS.ahead,
	"Offer in the fare": OFFER,
	"Offer for some passengers": SEGMENT_OFFER,
	"Festival day": FESTIVAL,
};

const Mark = ({ icon, tone }: Look): ReactElement | null =>
	icon ? <Icon name={icon} tone={tone} size={14} /> : null;

/** The legend, and the days over their columns. */
export const PlannerHeading = ({ days }: { days: Day[] }): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<Stack gap={8}>
			<Row wrap style={styles.legend}>
				<Text variant="caption" tone="hint">
					Fare on sale, and seats sold
				</Text>
				{Object.entries(LEGEND).map(([label, look]) => (
					<Row key={label} gap={4}>
						<Mark {...look} />
						<Text variant="caption" tone="hint">
							{label}
						</Text>
					</Row>
				))}
			</Row>
			<View style={styles.days}>
				{days.map((day) => (
					<View key={day} style={[styles.column, styles.centred]}>
						<Text variant="label">{formatDay(day, "EEE")}</Text>
						<Text variant="caption" tone="hint">
							{formatDay(day, "d MMM")}
						</Text>
					</View>
				))}
			</View>
		</Stack>
	);
};

interface CellProps {
	row: PlannerRow;
	trip: PlannedTrip;
	showsTime: boolean;
	onPress(): void;
}

const Cell = ({ row, trip, showsTime, onPress }: CellProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const color = useColors();
	const pace = PACE_LOOKS[trip.mark ?? "usual"];
	const spoken = [
		`${routeLabel(row)}, ${formatInstant(trip.departAt)}: ${formatRupees(trip.fare)}`,
		`${trip.seatsSold} of ${trip.seats} sold`,
		trip.mark && PACE_LABELS[trip.mark],
		trip.isFestival && "Festival day",
		describeOffersOn(trip),
	];
	return (
		<Touchable
			accessibilityLabel={spoken.filter(Boolean).join(", ")}
			onPress={onPress}
			hoverStyle={styles.hovered}
			style={[styles.cell, styles.centred, pace.icon && { backgroundColor: color(tintColor(pace.tone)) }]}
		>
			{showsTime && (
				<Text variant="caption" tone="hint">
					{formatClock(trip.departAt)}
				</Text>
			)}
			<Text variant="label">{formatRupees(Math.round(trip.fare))}</Text>
			<Text variant="caption" tone="hint">{`${trip.seatsSold}/${trip.seats}`}</Text>
			<Row gap={2} style={styles.marks}>
				<Mark {...pace} />
				{trip.offerName ? <Mark {...OFFER} /> : trip.segmentOffers.length > 0 && <Mark {...SEGMENT_OFFER} />}
				{trip.isFestival && <Mark {...FESTIVAL} />}
			</Row>
		</Touchable>
	);
};

export interface PlannerRowProps {
	row: PlannerRow;
	onTripPress(trip: PlannedTrip): void;
}

/** One route across the days. */
export const PlannerGridRow = ({
	row,
	days,
	onTripPress,
}: PlannerRowProps & { days: Day[] }): ReactElement => {
	const styles = useStyles(themedStyles);
	const byTime = groupBy(row.trips, ({ departAt }) => formatClock(departAt));
	// The commonest departures come first in every day, so that an extra bus does not push them out of line.
	const services = [...byTime].sort(
		([timeA, a], [timeB, b]) => b.length - a.length || timeA.localeCompare(timeB),
	);
	const [usualTime] = services[0] ?? [];
	const inLines = services.flatMap(([, trips]) => trips);
	return (
		<Stack gap={4}>
			<Row>
				<Text variant="strong">{routeLabel(row)}</Text>
				<Text tone="hint">{usualTime}</Text>
			</Row>
			<View style={styles.days}>
				{days.map((day) => (
					<View key={day} style={[styles.column, styles.slot]}>
						{inLines
							.filter(({ travelDate }) => travelDate === day)
							.map((trip) => (
								<Cell
									key={trip.id}
									{...{ row, trip }}
									showsTime={formatClock(trip.departAt) !== usualTime}
									onPress={() => onTripPress(trip)}
								/>
							))}
					</View>
				))}
			</View>
		</Stack>
	);
};

const themedStyles = createStyles({
	legend: { columnGap: 16, rowGap: 0 },
	days: { flexDirection: "row", gap: 3 },
	column: { flex: 1, minWidth: 0, gap: 0 },
	slot: { gap: 3, borderRadius: 6, backgroundColor: "tint-basic" },
	centred: { alignItems: "center" },
	cell: {
		minHeight: TOUCH_SIZE,
		paddingVertical: 4,
		borderRadius: 6,
		borderWidth: 1,
		borderColor: "border-basic-color-3",
		backgroundColor: "background-basic-color-1",
	},
	hovered: { borderColor: "border-control" },
	marks: { height: 16 },
});

import { describeThresholds } from "@bus-console/domain/offers/describe";
import type { Terms } from "@bus-console/domain/offers/terms";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { useColors } from "@/components/theme";

interface OccupancyBarProps extends Pick<Terms, "type" | "startOccPct"> {
	stopOccPct: number;
	/** The size of bus in which to restate the thresholds. */
	seats: number;
}

interface Zone {
	from: number;
	to: number;
	token: string;
	label: string;
}

const zonesOf = ({ type, startOccPct: start, stopOccPct: stop }: OccupancyBarProps): Zone[] => {
	const off = { from: stop, to: 100, token: "border-control", label: `Off from ${stop}%` };
	if (start === null)
		return [{ from: 0, to: stop, token: "text-success-color", label: `On below ${stop}%` }, off];
	const verb = type === "last_minute" ? "Turns on" : "Comes back";
	return [
		{ from: 0, to: start, token: "text-success-color", label: `${verb} at ${start}% or less` },
		{ from: start, to: stop, token: "color-warning-500", label: "Stays as it was in between" },
		off,
	];
};

/** The thresholds drawn on a bus that fills from left to right, and restated in seats. */
export const OccupancyBar = (props: OccupancyBarProps): ReactElement => {
	const color = useColors();
	const zones = zonesOf(props);
	return (
		<Stack gap={8}>
			<Stack aria-hidden gap={2}>
				<View style={styles.bar}>
					{zones.map(({ from, to, token }) => (
						<View key={token} style={[styles.zone, { flexGrow: to - from, backgroundColor: color(token) }]} />
					))}
				</View>
				<Row spread>
					<Text variant="caption" tone="hint">
						Empty
					</Text>
					<Text variant="caption" tone="hint">
						Full
					</Text>
				</Row>
			</Stack>
			<Row wrap style={styles.legend}>
				{zones.map(({ token, label }) => (
					<Row key={token} gap={6}>
						<View style={[styles.swatch, { backgroundColor: color(token) }]} />
						<Text variant="label">{label}</Text>
					</Row>
				))}
			</Row>
			<Text variant="caption" tone="hint">
				{`${describeThresholds(props, props.seats)} The booking that crosses the stop keeps its whole discount.`}
			</Text>
		</Stack>
	);
};

const styles = StyleSheet.create({
	bar: { flexDirection: "row", gap: 3, height: 18 },
	zone: { flexBasis: 3, borderRadius: 4 },
	legend: { columnGap: 16, rowGap: 2 },
	swatch: { width: 10, height: 10, borderRadius: 3 },
});

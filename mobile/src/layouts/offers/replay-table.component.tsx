import { type OfferReplay, type OfferTrial, REPLAY_DAYS } from "@bus-console/domain/contract/offers";
import { formatCount, formatRupees } from "@bus-console/domain/money";
import { describeDiscount, describeHours, SEGMENT_LABELS } from "@bus-console/domain/offers/describe";
import { type Terms, termsOf } from "@bus-console/domain/offers/terms";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/button.component";
import { Text } from "@/components/text.component";
import { createStyles, useStyles } from "@/components/theme";

export interface Replayed {
	trial: OfferTrial;
	replay: OfferReplay;
}

const percent = (value: number | null): string => (value === null ? "–" : `${Math.round(value)}%`);

/** These are shown when they differ between the replays. */
const TERMS: Record<string, (terms: Terms) => string> = {
	Discount: ({ discount }) => describeDiscount(discount),
	Window: ({ windowHours }) => (windowHours === null ? "–" : describeHours(windowHours)),
	Start: ({ startOccPct }) => percent(startOccPct),
	Stop: ({ stopOccPct }) => percent(stopOccPct),
	Routes: ({ routeIds }) => (routeIds.length === 0 ? "All" : formatCount(routeIds.length)),
	Passengers: ({ segment }) => SEGMENT_LABELS[segment],
	Weekdays: ({ weekdays }) => (weekdays.length === 0 ? "All" : formatCount(weekdays.length)),
	"Festival days": ({ skipFestivalDays }) => (skipFestivalDays ? "Skipped" : "Included"),
};

const FIGURES: Record<string, (replay: OfferReplay) => string> = {
	"Seats discounted": ({ seatsDiscounted }) => formatCount(seatsDiscounted),
	"Given away": ({ discountGiven }) => formatRupees(Math.round(discountGiven)),
	"Extra seats to break even": ({ extraSeatsToBreakEven }) => formatCount(extraSeatsToBreakEven),
	"Finished trips reached": ({ tripsReached }) => formatCount(tripsReached),
	"How full they finished anyway": ({ finishedOccPct }) => percent(finishedOccPct),
};

interface ReplayTableProps {
	/** Oldest first. */
	replays: Replayed[];
	/** The one that the form holds now, if any. */
	current: Replayed | undefined;
	onUsePress(trial: OfferTrial): void;
}

export const ReplayTable = ({ replays, current, onUsePress }: ReplayTableProps): ReactElement => {
	const styles = useStyles(themedStyles);
	const { seatsSold } = replays.at(-1)!.replay;
	if (seatsSold === 0)
		return <Text tone="hint">{`You have no bookings in the last ${REPLAY_DAYS} days to replay.`}</Text>;

	const terms = Object.entries(TERMS)
		.map(([label, show]) => ({
			label,
			isFigure: false,
			cells: replays.map(({ trial }) => show(termsOf(trial))),
		}))
		.filter(({ label, cells }) => label === "Discount" || new Set(cells).size > 1);
	const figures = Object.entries(FIGURES).map(([label, show]) => ({
		label,
		isFigure: true,
		cells: replays.map(({ replay }) => show(replay)),
	}));
	const cellStyle = (index: number) => [styles.cell, replays[index] === current && styles.current];
	return (
		<>
			<View role="table" accessibilityLabel="Replays">
				{[...terms, ...figures].map(({ label, isFigure, cells }) => (
					<View key={label} role="row" style={styles.row}>
						<View role="rowheader" style={styles.name}>
							<Text variant="caption" tone="hint">
								{label}
							</Text>
						</View>
						{cells.map((cell, index) => (
							<View key={index} role="cell" accessibilityLabel={`${label}: ${cell}`} style={cellStyle(index)}>
								<Text variant={isFigure ? "label" : "caption"} style={styles.value}>
									{cell}
								</Text>
							</View>
						))}
					</View>
				))}
				<View role="row" style={styles.lastRow}>
					<View role="cell" style={styles.name} />
					{replays.map((each, index) => (
						<View key={index} role="cell" style={[cellStyle(index), styles.action]}>
							{each === current ? (
								<Text variant="caption" tone="primary" style={styles.value}>
									As above
								</Text>
							) : (
								<Button
									label="Use"
									accessibilityLabel={`Use the terms of replay ${index + 1}`}
									appearance="ghost"
									size="small"
									onPress={() => onUsePress(each.trial)}
								/>
							)}
						</View>
					))}
				</View>
			</View>
			<Text variant="caption" tone="hint">
				{`Replayed in order over the ${countOf(seatsSold, "seat")} you sold in the last ${REPLAY_DAYS} days, as if the season had covered them, and beyond what other offers gave. It does not predict that more people would book. Change the terms and replay again to compare.`}
			</Text>
		</>
	);
};

const themedStyles = createStyles({
	row: { flexDirection: "row", borderBottomWidth: 1, borderColor: "border-basic-color-3" },
	lastRow: { flexDirection: "row" },
	name: { flex: 1.4, minWidth: 0, justifyContent: "center", paddingVertical: 5 },
	cell: { flex: 1, minWidth: 0, justifyContent: "center", paddingVertical: 5 },
	action: { minHeight: 44, paddingVertical: 0 },
	current: { backgroundColor: "tint-primary" },
	value: { textAlign: "center" },
});

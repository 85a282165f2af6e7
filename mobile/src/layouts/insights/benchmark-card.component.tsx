import type { Benchmark, Figures, Market } from "@bus-console/domain/contract/insights";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { BENCHMARK_DAYS } from "@bus-console/domain/insights/market";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Notice } from "@/components/notice.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

type Reading = number | null | undefined;

interface Measure {
	label: string;
	own(figures: Figures): Reading;
	market(market: Market | null): Reading;
	format(value: number): string;
	formatChange(change: number): string;
}

const MEASURES: Measure[] = [
	{
		label: "Occupancy",
		own: ({ trips, occupancyPct }) => (trips > 0 ? occupancyPct : null),
		market: (market) => market?.medianOccPct,
		format: (value) => `${value}%`,
		formatChange: (change) => countOf(change, "point"),
	},
	{
		label: "Average fare",
		own: (figures) => figures.averageFare,
		market: (market) => market?.medianFare,
		format: (value) => formatRupees(Math.round(value)),
		formatChange: formatRupees,
	},
];

interface SideProps {
	name: string;
	measure: Measure;
	now: Reading;
	before: Reading;
	/** The difference of two rounded figures is not the size of the change, so the earlier one is given instead. */
	isRounded?: boolean;
}

const trendOf = ({ measure, now, before, isRounded }: SideProps): string | undefined => {
	if (now == null || before == null) return undefined;
	if (isRounded) return now === before ? "Much as before" : `Was about ${measure.format(before)}`;
	const change = Math.round(now - before);
	return change === 0
		? "No change"
		: `${change > 0 ? "Up" : "Down"} ${measure.formatChange(Math.abs(change))}`;
};

const Side = (props: SideProps): ReactElement => {
	const { name, measure, now, isRounded } = props;
	const trend = trendOf(props);
	return (
		<Stack grow gap={0}>
			<Text variant="caption" tone="hint">
				{name}
			</Text>
			<Text variant="title">{now == null ? "–" : `${isRounded ? "About " : ""}${measure.format(now)}`}</Text>
			{trend ? (
				<Text variant="caption" tone="hint">
					{trend}
				</Text>
			) : null}
		</Stack>
	);
};

export const BenchmarkCard = ({ benchmark }: { benchmark: Benchmark }): ReactElement => {
	const { own, ownBefore, market, marketBefore } = benchmark;
	const ownSides = MEASURES.map((measure) => (
		<Side
			key={measure.label}
			name={`Your ${measure.label.toLowerCase()}`}
			measure={measure}
			now={measure.own(own)}
			before={measure.own(ownBefore)}
		/>
	));
	return (
		<Card
			title={routeLabel(benchmark)}
			accessory={market && <Tag label={countOf(market.operatorCount, "operator")} />}
		>
			{own.trips > 0 ? (
				<Row style={styles.sides}>{ownSides}</Row>
			) : (
				<Text tone="hint">You completed no trips here in the last {BENCHMARK_DAYS} days.</Text>
			)}
			{market ? (
				<Row style={styles.sides}>
					{MEASURES.map((measure) => (
						<Side
							key={measure.label}
							name="Market median"
							isRounded
							measure={measure}
							now={measure.market(market)}
							before={measure.market(marketBefore)}
						/>
					))}
				</Row>
			) : (
				<Notice tone="basic" message="Not enough market data" />
			)}
		</Card>
	);
};

const styles = StyleSheet.create({ sides: { alignItems: "flex-start" } });

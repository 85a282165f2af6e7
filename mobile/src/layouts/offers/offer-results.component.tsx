import type { Comparison, OfferResults } from "@bus-console/domain/contract/offer-advice";
import { formatCount, formatRupees } from "@bus-console/domain/money";
import { describeResults } from "@bus-console/domain/offers/describe-results";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Fact } from "@/components/list-row.component";
import { Meter } from "@/components/meter.component";
import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";

import { Figures } from "./figures.component";

const VERDICT_TONES: Record<Comparison["verdict"], Tone> = {
	sold_more: "primary",
	sold_fewer: "warning",
	cannot_tell: "basic",
	too_few_trips: "basic",
};

const ComparisonCard = ({ comparison }: { comparison: Comparison }): ReactElement | null => {
	const { seats, tripsCompared, tripsWithOffer, tripsWithout } = comparison;
	if (!seats) return null;
	const bars = [
		{ label: "Trips with the offer", count: seats.sold, tone: "primary" },
		{ label: "Like trips without it", count: seats.soldWithout, tone: "basic" },
	] as const;
	const among = tripsCompared < tripsWithOffer ? `${formatCount(tripsCompared)} of the ` : "";
	return (
		<Card title="Seats sold from the moment it came on">
			{bars.map(({ label, count, tone }) => (
				<Stack key={label} gap={4}>
					<Fact label={label} value={formatCount(count)} />
					<Meter percent={(100 * count) / Math.max(1, seats.sold, seats.soldWithout)} tone={tone} />
				</Stack>
			))}
			<Text variant="caption" tone="hint">
				{`Each of ${among || "the "}${countOf(tripsWithOffer, "trip")} that had it is set beside trips of its route that were about as full at the same point (${formatCount(tripsWithout)} in all), and counted until departure. This is a comparison, not a measure of its effect: anything else that changed on those days counts too.`}
			</Text>
		</Card>
	);
};

export const OfferResultCards = ({ results }: { results: OfferResults }): ReactElement => (
	<>
		<Notice tone={VERDICT_TONES[results.comparison.verdict]} message={describeResults(results)} />
		<Card title="What it cost on finished trips">
			<Figures
				figures={{
					"Seats discounted": formatCount(results.seatsDiscounted),
					"Discount given": formatRupees(Math.round(results.discountGiven)),
					"Extra seats to break even": formatCount(results.extraSeatsToBreakEven),
				}}
			/>
			{results.discountBeyondOthers < results.discountGiven && (
				<Text variant="caption" tone="hint">
					{`Other offers would have given part of that, so only ${formatRupees(Math.round(results.discountBeyondOthers))} has to be earned back.`}
				</Text>
			)}
		</Card>
		<ComparisonCard comparison={results.comparison} />
	</>
);

import { WEEKDAY_NAMES } from "@bus-console/domain/calendar";
import type { BestRoute } from "@bus-console/domain/contract/insights";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import type { IconName } from "@/components/icon.component";
import { ListRow } from "@/components/list-row.component";
import { Meter } from "@/components/meter.component";
import { Text } from "@/components/text.component";

const hintIcon = (changePct: number): IconName => {
	if (changePct === 0) return "checkmark-circle-outline";
	return changePct > 0 ? "trending-up" : "trending-down";
};

interface BestRouteCardProps {
	pair: BestRoute;
	rank: number;
	onHintPress(): void;
}

export const BestRouteCard = ({ pair, rank, onHintPress }: BestRouteCardProps): ReactElement => (
	<Card title={`${rank}. ${routeLabel(pair)}`} accessory={<Tag label={WEEKDAY_NAMES[pair.weekday] ?? ""} />}>
		<Meter percent={pair.occupancyPct} />
		<Text variant="caption" tone="hint">
			{`${pair.occupancyPct}% full · ${formatRupees(Math.round(pair.revenuePerSeat ?? 0))} per seat · ${countOf(pair.trips, "trip")}`}
		</Text>
		<ListRow icon={hintIcon(pair.hint.changePct)} label={pair.hint.text} onPress={onHintPress} />
	</Card>
);

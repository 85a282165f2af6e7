import { formatInstant } from "@bus-console/domain/calendar";
import type { FareEvent } from "@bus-console/domain/contract/fare-schemas";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";

const KIND_LABELS: Record<FareEvent["kind"], string> = {
	standard: "Standard fare",
	class: "Class fare",
	city: "Between cities",
	pair: "Between stops",
	demand: "Demand steps",
	rule: "Rule",
	bulk: "Bulk change",
	hand_set: "One trip",
};

export const FareEventCard = ({ event, onPress }: { event: FareEvent; onPress?(): void }): ReactElement => (
	<Card title={event.route} onPress={onPress}>
		<Text>{event.summary}</Text>
		<Row wrap>
			<Tag label={KIND_LABELS[event.kind]} />
			{!event.tripId && event.tripCount > 0 && <Tag label={countOf(event.tripCount, "trip")} />}
		</Row>
		{event.moveCount > 0 && <Text tone="primary">{`See all ${countOf(event.moveCount, "ride")}`}</Text>}
		<Text variant="caption" tone="hint">
			{`${event.by ?? "A former member"} · ${formatInstant(event.createdAt, "d MMM yyyy, HH:mm")}`}
		</Text>
	</Card>
);

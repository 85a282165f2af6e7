import type { TripDetail } from "@bus-console/domain/contract/trips";
import { clockAtStop } from "@bus-console/domain/routes/typed-time";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TimelineRow } from "@/components/timeline-row.component";

/** The stops with their times, and how many seats get on and off at each. */
export const BoardingCard = ({
	trip: { stops, departAt },
	onListPress,
}: {
	trip: TripDetail;
	onListPress(): void;
}): ReactElement => (
	<Card
		title="Who boards where"
		accessory={
			<Button label="Boarding list" icon="people-outline" appearance="ghost" onPress={onListPress} />
		}
	>
		<Stack gap={0}>
			{stops.map((stop, index) => (
				<TimelineRow key={stop.id} isFirst={index === 0} isLast={index === stops.length - 1}>
					<Row>
						<Stack grow>
							<Text>{stop.name}</Text>
						</Stack>
						<Text variant="label">{clockAtStop(departAt, stop)}</Text>
					</Row>
					{stop.landmark ? (
						<Text variant="caption" tone="hint">
							{stop.landmark}
						</Text>
					) : null}
					{stop.seatsBoarding + stop.seatsLeaving > 0 && (
						<Row wrap gap={6}>
							{stop.seatsBoarding > 0 && (
								<Tag tone="success" icon="enter-outline" label={`${stop.seatsBoarding} boarding`} />
							)}
							{stop.seatsLeaving > 0 && (
								<Tag icon="exit-outline" label={`${stop.seatsLeaving} getting off`} />
							)}
						</Row>
					)}
				</TimelineRow>
			))}
		</Stack>
	</Card>
);

import { formatClockFrom, MINUTE } from "@bus-console/domain/calendar";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TimelineRow } from "@/components/timeline-row.component";

type DutyStop = TripDetail["stops"][number];

export const dueAt = ({ departAt }: TripDetail, { offsetMin }: DutyStop): string =>
	formatClockFrom(departAt, Date.parse(departAt) + offsetMin * MINUTE);

const seatsOf = ({ seatsBoarding, seatsLeaving }: DutyStop): string[] => [
	...(seatsBoarding > 0 ? [`${seatsBoarding} boarding`] : []),
	...(seatsLeaving > 0 ? [`${seatsLeaving} getting off`] : []),
];

export const StopList = ({ trip, nextIndex }: { trip: TripDetail; nextIndex: number }): ReactElement => (
	<View>
		{trip.stops.map((stop, index) => {
			const isPassed = index < nextIndex;
			const tone = isPassed ? "hint" : "basic";
			const detail = isPassed ? "Passed" : seatsOf(stop).join(" · ");
			return (
				<TimelineRow
					key={stop.id}
					isFirst={index === 0}
					isLast={index === trip.stops.length - 1}
					state={isPassed ? "passed" : index === nextIndex ? "next" : undefined}
				>
					<Row>
						<Stack grow>
							<Text variant={index === nextIndex ? "strong" : "body"} tone={tone}>
								{stop.name}
							</Text>
						</Stack>
						<Text tone={tone}>{dueAt(trip, stop)}</Text>
					</Row>
					{detail ? (
						<Text variant="caption" tone="hint">
							{detail}
						</Text>
					) : null}
				</TimelineRow>
			);
		})}
	</View>
);

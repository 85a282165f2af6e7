import { formatClockFrom, MINUTE } from "@bus-console/domain/calendar";
import type { StopProgress } from "@bus-console/domain/contract/tracking";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TimelineRow } from "@/components/timeline-row.component";
import { t } from "@/services/language.service";

type DutyStop = TripDetail["stops"][number];

const dueAt = ({ departAt }: TripDetail, { offsetMin }: DutyStop): string =>
	formatClockFrom(departAt, Date.parse(departAt) + offsetMin * MINUTE);

const seatsOf = ({ seatsBoarding, seatsLeaving }: DutyStop): string[] => [
	...(seatsBoarding > 0 ? [t("stop.boarding", { seats: seatsBoarding })] : []),
	...(seatsLeaving > 0 ? [t("stop.leaving", { seats: seatsLeaving })] : []),
];

export const StopList = ({
	trip,
	progress,
}: {
	trip: TripDetail;
	progress: StopProgress[];
}): ReactElement => (
	<View>
		{trip.stops.map((stop, index) => {
			const state = progress[index]?.state ?? "ahead";
			const behind = (state === "passed" || state === "skipped") && t(`stop.${state}`);
			const tone = behind ? "hint" : "basic";
			const detail = [behind, ...(state === "passed" ? [] : seatsOf(stop))].filter(Boolean).join(" · ");
			return (
				<TimelineRow
					key={stop.id}
					isFirst={index === 0}
					isLast={index === trip.stops.length - 1}
					state={behind ? "passed" : state === "next" ? "next" : undefined}
				>
					<Row>
						<Stack grow>
							<Text variant={state === "next" ? "strong" : "body"} tone={tone}>
								{stop.name}
							</Text>
						</Stack>
						<Text tone={tone}>{dueAt(trip, stop)}</Text>
					</Row>
					{detail ? (
						<Text variant="caption" tone={state === "skipped" ? "danger" : "hint"}>
							{detail}
						</Text>
					) : null}
				</TimelineRow>
			);
		})}
	</View>
);

import { formatClock } from "@bus-console/domain/calendar";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import type { DriverProgress } from "@bus-console/domain/sharing/driver-progress";
import { LATE_AFTER_MIN } from "@bus-console/domain/tracking/status";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Columns, Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { t } from "@/services/language.service";
import { delayWords } from "@/services/wording.service";

const Figure = ({ value, label }: { value: string | number; label: string }): ReactElement => (
	<Stack gap={0} accessible accessibilityLabel={`${label}: ${value}`} role="group">
		<Text variant="figure" tone="primary">
			{String(value)}
		</Text>
		<Text variant="label" tone="hint">
			{label}
		</Text>
	</Stack>
);

/** Large enough to read at a glance from the wheel. */
export const NextStopCard = ({
	trip,
	progress,
}: {
	trip: TripDetail;
	progress: DriverProgress;
}): ReactElement | null => {
	const { stops, motion, delayMin } = progress;
	const index = stops.findIndex(({ state }) => state === "next");
	const stop = trip.stops[index];
	if (!stop) return null;
	return (
		<Card>
			<Stack gap={2}>
				<Row spread wrap>
					<Text variant="label" tone="hint">
						{t("stop.next", { number: index + 1, total: trip.stops.length })}
					</Text>
					{(motion === "moving" || motion === "stopped") && (
						<Text variant="title" tone={delayMin > LATE_AFTER_MIN ? "warning" : "basic"}>
							{delayWords(delayMin)}
						</Text>
					)}
				</Row>
				<Text accessibilityRole="header" variant="figure">
					{stop.name}
				</Text>
				{stop.landmark ? <Text tone="hint">{stop.landmark}</Text> : null}
			</Stack>
			<Columns minWidth={78} gap={8}>
				<Figure value={stop.seatsBoarding} label={t("stop.seatsBoarding")} />
				<Figure value={stop.seatsLeaving} label={t("stop.gettingOff")} />
				<Figure value={formatClock(stops[index]!.scheduledAt)} label={t("stop.timetable")} />
			</Columns>
		</Card>
	);
};

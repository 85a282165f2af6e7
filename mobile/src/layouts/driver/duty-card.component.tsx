import { formatClock, formatClockFrom, formatInstant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { type Trip, TRIP_STATE_LABELS, type TripState } from "@bus-console/domain/contract/trips";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement, ReactNode } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";

const TONES: Record<TripState, Tone> = {
	scheduled: "primary",
	in_progress: "success",
	completed: "basic",
	cancelled: "danger",
};

/** A trip as its driver needs it: where, when, on which bus and with how many. */
export const DutyCard = ({ trip, children }: { trip: Trip; children?: ReactNode }): ReactElement => {
	const { departAt, arriveAt, startedAt, endedAt, state } = trip;
	const real = [startedAt && `Started ${formatClock(startedAt)}`, endedAt && `Ended ${formatClock(endedAt)}`];
	return (
		<Card>
			<Stack gap={4}>
				<Row spread>
					<Stack grow>
						<Text variant="title">{routeLabel(trip)}</Text>
					</Stack>
					<Tag label={TRIP_STATE_LABELS[state]} tone={TONES[state]} />
				</Row>
				<Text variant="strong">
					{formatInstant(departAt)} to {formatClockFrom(departAt, arriveAt)}
				</Text>
				<Text tone="hint">
					{trip.regNo} · {trip.busName}
				</Text>
				<Text tone="hint">
					{[`${countOf(trip.seatsSold, "seat")} sold`, ...real].filter(Boolean).join(" · ")}
				</Text>
			</Stack>
			{children}
		</Card>
	);
};

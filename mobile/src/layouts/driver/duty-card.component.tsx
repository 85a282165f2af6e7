import { formatClock, formatClockFrom, formatInstant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Trip } from "@bus-console/domain/contract/trips";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement, ReactNode } from "react";

import { Card } from "@/components/card.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TripStateTag } from "@/layouts/trips/trip-card.component";

/** A trip as its driver needs it: where, when, on which bus and with how many. */
export const DutyCard = ({ trip, children }: { trip: Trip; children?: ReactNode }): ReactElement => {
	const { departAt, arriveAt, startedAt, endedAt, state } = trip;
	const real = [
		startedAt && `Started ${formatClock(startedAt)}`,
		endedAt && `Ended ${trip.endedAutomatically ? "by itself " : ""}${formatClock(endedAt)}`,
	];
	return (
		<Card>
			<Stack gap={4}>
				<Row spread wrap gap={4}>
					<Text variant="title">{routeLabel(trip)}</Text>
					<TripStateTag state={state} />
				</Row>
				<Text variant="strong">
					{formatInstant(departAt)} to {formatClockFrom(departAt, arriveAt)}
				</Text>
				<Text tone="hint">
					{trip.regNo} · {trip.busName}
				</Text>
				<Text tone="hint">
					{[
						state === "cancelled" ? "Cancelled by the office" : `${countOf(trip.seatsSold, "seat")} sold`,
						...real,
					]
						.filter(Boolean)
						.join(" · ")}
				</Text>
			</Stack>
			{children}
		</Card>
	);
};

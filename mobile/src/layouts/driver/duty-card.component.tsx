import { formatClock, formatClockFrom } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Trip } from "@bus-console/domain/contract/trips";
import type { ReactElement, ReactNode } from "react";

import { Card } from "@/components/card.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TripStateTag } from "@/layouts/trips/trip-card.component";
import { t } from "@/services/language.service";
import { instantWords, seatWords } from "@/services/wording.service";

/** A trip as its driver needs it: where, when, on which bus and with how many. */
export const DutyCard = ({ trip, children }: { trip: Trip; children?: ReactNode }): ReactElement => {
	const { departAt, arriveAt, startedAt, endedAt, state } = trip;
	const real = [
		startedAt && t("trip.startedAt", { time: formatClock(startedAt) }),
		endedAt &&
			t(trip.endedAutomatically ? "trip.endedByItselfAt" : "trip.endedAt", { time: formatClock(endedAt) }),
	];
	return (
		<Card>
			<Stack gap={4}>
				<Row spread wrap gap={4}>
					<Text variant="title">{routeLabel(trip)}</Text>
					<TripStateTag state={state} label={t(`trip.state.${state}`)} />
				</Row>
				<Text variant="strong">
					{t("time.span", { from: instantWords(departAt), to: formatClockFrom(departAt, arriveAt) })}
				</Text>
				<Text tone="hint">
					{trip.regNo} · {trip.busName}
				</Text>
				<Text tone="hint">
					{[
						state === "cancelled"
							? t("trip.cancelledByOffice")
							: t("trip.sold", { seats: seatWords(trip.seatsSold) }),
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

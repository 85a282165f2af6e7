import { formatClock, formatClockFrom, formatInstant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { type Trip, TRIP_STATE_LABELS, type TripState } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement, ReactNode } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Meter } from "@/components/meter.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";

const STATE_TONES: Record<TripState, Tone> = {
	scheduled: "primary",
	in_progress: "success",
	completed: "basic",
	cancelled: "danger",
};

export const TripStateTag = ({
	state,
	label = TRIP_STATE_LABELS[state],
}: {
	state: TripState;
	label?: string;
}): ReactElement => <Tag label={label} tone={STATE_TONES[state]} />;

/** "21:30 – 07:40 +1" */
export const tripHours = ({ departAt, arriveAt }: Pick<Trip, "departAt" | "arriveAt">): string =>
	`${formatClock(departAt)} – ${formatClockFrom(departAt, arriveAt)}`;

interface TripCardProps {
	trip: Trip;
	/** For a list that names the day above its trips. */
	hideDay?: boolean;
	onPress?(): void;
	/** More rows, or buttons if the card itself is not pressable. */
	children?: ReactNode;
}

export const TripCard = ({ trip, hideDay, onPress, children }: TripCardProps): ReactElement => (
	<Card title={routeLabel(trip)} accessory={<TripStateTag state={trip.state} />} onPress={onPress}>
		<Stack gap={2}>
			<Row spread>
				<Stack grow>
					<Text>
						{hideDay ? "" : `${formatInstant(trip.departAt, "EEE d MMM")}, `}
						{tripHours(trip)}
					</Text>
				</Stack>
				{trip.fareOnSale !== undefined && <Text>{formatRupees(trip.fareOnSale)}</Text>}
			</Row>
			<Text variant="caption" tone="hint">
				{`${trip.busName} · ${trip.regNo} · `}
				<Text variant="caption" tone={trip.needsDriver ? "warning" : "hint"}>
					{(!trip.needsDriver && trip.driverName) || "No driver"}
				</Text>
			</Text>
		</Stack>
		{trip.state !== "cancelled" && (
			<Row gap={12}>
				<Stack grow>
					<Meter percent={trip.occupancyPct} />
				</Stack>
				<Text variant="label">{`${trip.seatsSold} of ${trip.seats} sold · ${trip.occupancyPct}%`}</Text>
			</Row>
		)}
		{children}
	</Card>
);

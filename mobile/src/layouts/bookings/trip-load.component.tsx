import { formatInstant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Trip } from "@bus-console/domain/contract/trips";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Meter } from "@/components/meter.component";
import { Text } from "@/components/text.component";

export const TripLoad = ({ trip }: { trip: Trip }): ReactElement => {
	const left = seatsLeft(trip);
	return (
		<Card
			title={routeLabel(trip)}
			accessory={
				<Tag
					label={left === 0 ? "Full" : `${countOf(left, "seat")} left`}
					tone={left === 0 ? "danger" : "primary"}
				/>
			}
		>
			<Meter percent={trip.occupancyPct} />
			<Text variant="caption" tone="hint">
				{`${formatInstant(trip.departAt)} · ${trip.seatsSold} of ${trip.seats} sold (${trip.occupancyPct}%)`}
			</Text>
		</Card>
	);
};

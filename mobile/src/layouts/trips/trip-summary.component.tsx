import { formatInstant } from "@bus-console/domain/calendar";
import { busClassLabel } from "@bus-console/domain/contract/buses";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Trip, TripDetail } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Fact } from "@/components/list-row.component";
import { Meter } from "@/components/meter.component";
import { Notice } from "@/components/notice.component";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { CallDriverButton } from "./call-driver-button.component";
import { tripHours, TripStateTag } from "./trip-card.component";

export const TripSummary = ({ trip }: { trip: TripDetail }): ReactElement => (
	<Card title={routeLabel(trip)} accessory={<TripStateTag state={trip.state} />}>
		<Text>{`${formatInstant(trip.departAt, "EEE d MMM yyyy")}, ${tripHours(trip)}`}</Text>
		<Row wrap gap={6}>
			<Tag label={trip.regNo} />
			<Tag label={busClassLabel({ type: trip.busType, ac: trip.ac })} />
			{trip.seriesId ? <Tag icon="repeat" label="Repeats" /> : null}
			{trip.needsDriver && <Tag tone="warning" label="No driver" />}
			{trip.untracked && <Tag tone="warning" label="Untracked: never started" />}
		</Row>
		<Fact label="Bus" value={trip.busName} />
		<Fact label="Driver" value={trip.driverName ?? "None"} />
		<CallDriverButton trip={trip} />
		{trip.needsDriver && trip.driverName && (
			<Notice
				tone="warning"
				message={`${trip.driverName} can no longer drive this trip, so their phone sends no positions. Edit the trip to choose another driver.`}
			/>
		)}
		{trip.startedAt ? <Fact label="Started" value={formatInstant(trip.startedAt)} /> : null}
		{trip.endedAt ? (
			<Fact
				label={trip.endedAutomatically ? "Ended by itself" : "Ended"}
				value={formatInstant(trip.endedAt)}
			/>
		) : null}
	</Card>
);

export const OccupancyCard = ({ trip }: { trip: Trip }): ReactElement => (
	<Card title="Occupancy" accessory={<Text variant="figure">{`${trip.occupancyPct}%`}</Text>}>
		<Meter percent={trip.occupancyPct} />
		<Row wrap spread>
			<Text>{`${trip.seatsSold} of ${countOf(trip.seats, "seat")} sold`}</Text>
			{isOpen(trip.state) && (
				<Text tone="hint">{seatsLeft(trip) === 0 ? "Full" : `${seatsLeft(trip)} left`}</Text>
			)}
		</Row>
		{isOpen(trip.state) && trip.seatsSold > trip.seats && (
			<Notice
				tone="danger"
				message={`This bus is ${countOf(trip.seatsSold - trip.seats, "seat")} short, so sales are closed. Use a larger bus or cancel bookings.`}
			/>
		)}
		{trip.revenue !== undefined && <Fact label="Revenue" value={formatRupees(trip.revenue)} />}
	</Card>
);

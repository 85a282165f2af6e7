import { type Instant, SECOND } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import { formatMissedStop } from "@bus-console/domain/live/wording";
import { driverProgress } from "@bus-console/domain/sharing/driver-progress";
import type { Shift } from "@bus-console/domain/sharing/shift";
import { AUTO_START_AFTER } from "@bus-console/domain/trips/lifecycle";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Notice } from "@/components/notice.component";
import { Text } from "@/components/text.component";
import { DutyCard } from "@/layouts/driver/duty-card.component";
import { NextStopCard } from "@/layouts/driver/next-stop-card.component";
import { StopList } from "@/layouts/driver/stop-list.component";
import { useQuery } from "@/store/use-query";

import { endTrip } from "./start-and-end";

const POLL_MS = 30 * SECOND;

interface RunningTripProps {
	shift: Shift;
	trip: TripDetail;
	isDelivering: boolean;
	now: Instant;
}

export const RunningTrip = ({ shift, trip, isDelivering, now }: RunningTripProps): ReactElement => {
	// A browser may have refused the wake lock, and then has none to give back.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const request = isDelivering ? { id: trip.id } : null;
	const { data } = useQuery(trackingEndpoints.progress, request, { pollMs: POLL_MS, isFleeting: true });
	const progress = driverProgress(shift, trip, data, now);
	// With no signal the phone has not heard of the automatic start, and the main button is still Start.
	const hasStartedUnheard = trip.state === "scheduled" && now >= Date.parse(trip.departAt) + AUTO_START_AFTER;
	return (
		<>
			{progress.missedStops.map((stop) => (
				<Notice
					key={stop.problem + stop.name}
					tone="danger"
					message={`${formatMissedStop(stop)} booked. Call the office.`}
				/>
			))}
			{progress.motion === "arrived" && (
				<Card>
					<Text accessibilityRole="header" variant="figure">
						You have arrived
					</Text>
					<Text>{`Press End trip once everyone is off at ${trip.stops.at(-1)?.name}.`}</Text>
				</Card>
			)}
			<NextStopCard trip={trip} progress={progress} />
			<DutyCard trip={trip}>
				<StopList trip={trip} progress={progress.stops} />
				{hasStartedUnheard && (
					<Button
						label="End trip"
						icon="stop"
						tone="danger"
						appearance="outline"
						onPress={() => endTrip(trip)}
					/>
				)}
			</DutyCard>
		</>
	);
};

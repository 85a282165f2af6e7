import { type Instant, SECOND } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import type { TripDetail } from "@bus-console/domain/contract/trips";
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
import { PassengersButton } from "@/scenes/bookings/passengers-button.component";
import { t } from "@/services/language.service";
import { seatWords } from "@/services/wording.service";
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
					message={t(`stop.${stop.problem}`, { stop: stop.name, seats: seatWords(stop.seats) })}
				/>
			))}
			{progress.motion === "arrived" && (
				<Card>
					<Text accessibilityRole="header" variant="figure">
						{t("trip.arrived")}
					</Text>
					<Text>{t("trip.arrivedMessage", { stop: trip.stops.at(-1)?.name })}</Text>
				</Card>
			)}
			<NextStopCard trip={trip} progress={progress} />
			<PassengersButton trip={trip} now={now} />
			<DutyCard trip={trip}>
				<StopList trip={trip} progress={progress.stops} />
				{hasStartedUnheard && (
					<Button
						label={t("trip.end")}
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

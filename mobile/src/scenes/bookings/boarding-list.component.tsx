import { formatClockFrom } from "@bus-console/domain/calendar";
import { boardingEndpoints } from "@bus-console/domain/contract/boarding";
import { tripEndpoints, tripLabel } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { boardingListPage, seatsOf } from "@bus-console/domain/printing/boarding-list";
import { countOf } from "@bus-console/domain/words";
import { openURL } from "expo-linking";
import { type ReactElement, useContext } from "react";

import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { Fact } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { OfflineContext } from "@/components/offline.context";
import { Screen } from "@/components/screen.component";
import { EmptyState, Loaded } from "@/components/states.component";
import { BoardingStopCard } from "@/layouts/bookings/boarding-stop-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { printPage } from "@/services/print.service";
import { useAccount } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { useTicks } from "./use-ticks";

export const BoardingListScene = ({ route }: SceneProps<"BoardingList">): ReactElement => {
	const id = route.params.tripId;
	const { company } = useAccount();
	const trip = useQuery(tripEndpoints.read, { id }).data;
	const list = useQuery(boardingEndpoints.read, { id });
	const { unsent, tick } = useTicks(id);
	const unsentCount = Object.keys(unsent).length;
	const isOffline = useContext(OfflineContext);

	const stops = (list.data?.stops ?? [])
		.filter(({ bookings }) => bookings.length > 0)
		.map((stop) => ({
			...stop,
			bookings: stop.bookings.map((entry) => ({
				...entry,
				boarded: unsent[entry.ticketNo]?.boarded ?? entry.boarded,
			})),
		}));
	const entries = stops.flatMap(({ bookings }) => bookings);
	const owed = entries.reduce((sum, { toPay = 0, boarded }) => sum + (boarded ? 0 : toPay), 0);

	return (
		<Screen
			title="Boarding list"
			offlineMessage="ticks are kept and sent later"
			actions={[
				trip &&
					entries.length > 0 && {
						label: "Print",
						icon: "print-outline",
						onPress: () =>
							attempt(() => printPage(boardingListPage(company?.name ?? "", trip, { stops }, Date.now()))),
					},
			]}
		>
			<Loaded query={list}>
				{() =>
					entries.length === 0 ? (
						<EmptyState
							icon="people-outline"
							title="No passengers yet"
							message="Each booking appears here under its pickup."
						/>
					) : (
						<>
							<Card title={trip && tripLabel(trip)}>
								<Fact
									label="Boarded"
									value={`${seatsOf(entries.filter(({ boarded }) => boarded))} of ${seatsOf(entries)}`}
								/>
								{owed > 0 && <Fact label="Still to be paid on boarding" value={formatRupees(owed)} />}
							</Card>
							{stops.map(({ stopId, name, at, bookings }) => (
								<BoardingStopCard
									key={stopId}
									title={`${formatClockFrom(trip?.departAt ?? at, at)} ${name}`}
									entries={bookings}
									onTickPress={({ ticketNo, boarded }) => void tick(ticketNo, !boarded)}
									onCallPress={(phone) => attempt(() => openURL(`tel:${phone}`))}
								/>
							))}
							{isOffline && unsentCount > 0 && (
								<Notice message={`${countOf(unsentCount, "tick is", "ticks are")} waiting to be sent.`} />
							)}
						</>
					)
				}
			</Loaded>
		</Screen>
	);
};

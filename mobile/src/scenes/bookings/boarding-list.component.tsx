import { formatClockFrom } from "@bus-console/domain/calendar";
import { boardingEndpoints } from "@bus-console/domain/contract/boarding";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { boardingListPage, seatsOf } from "@bus-console/domain/printing/boarding-list";
import { type ReactElement, useContext } from "react";

import { Card } from "@/components/card.component";
import { dial } from "@/components/dial";
import { attempt } from "@/components/flash.component";
import { Fact } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { OfflineContext } from "@/components/offline.context";
import { Screen } from "@/components/screen.component";
import { EmptyState, Loaded } from "@/components/states.component";
import { BoardingStopCard } from "@/layouts/bookings/boarding-stop-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { t } from "@/services/language.service";
import { printPage } from "@/services/print.service";
import { tripWords } from "@/services/wording.service";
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
			title={t("boarding.title")}
			offlineMessage={t("boarding.offline")}
			actions={[
				trip &&
					entries.length > 0 && {
						label: t("boarding.print"),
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
							title={t("boarding.none")}
							message={t("boarding.noneMessage")}
						/>
					) : (
						<>
							<Card title={trip && tripWords(trip)}>
								<Fact
									label={t("boarding.boarded")}
									value={t("boarding.ofTotal", {
										aboard: seatsOf(entries.filter(({ boarded }) => boarded)),
										booked: seatsOf(entries),
									})}
								/>
								{owed > 0 && <Fact label="Still to be paid on boarding" value={formatRupees(owed)} />}
							</Card>
							{stops.map(({ stopId, name, at, bookings }) => (
								<BoardingStopCard
									key={stopId}
									title={`${formatClockFrom(trip?.departAt ?? at, at)} ${name}`}
									entries={bookings}
									onTickPress={({ ticketNo, boarded }) => void tick(ticketNo, !boarded)}
									onCallPress={dial}
								/>
							))}
							{isOffline && unsentCount > 0 && (
								<Notice message={t("boarding.unsent", { count: unsentCount })} />
							)}
						</>
					)
				}
			</Loaded>
		</Screen>
	);
};

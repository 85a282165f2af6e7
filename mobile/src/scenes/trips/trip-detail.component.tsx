import { DAY, dayOf, formatClock, SECOND } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { type TripDetail, tripEndpoints } from "@bus-console/domain/contract/trips";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { isMissedTrip, isOpen } from "@bus-console/domain/trips/lifecycle";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useContext } from "react";

import { Button } from "@/components/button.component";
import { Notice } from "@/components/notice.component";
import { SALES_STOPPED, SalesStoppedContext } from "@/components/sales-stopped.context";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { showActions } from "@/components/sheet/prompts.component";
import { Columns, Row, SideBySide } from "@/components/stack.component";
import { BoardingCard } from "@/layouts/trips/boarding-card.component";
import { OccupancyCard, TripSummary } from "@/layouts/trips/trip-summary.component";
import { TripFareCard } from "@/scenes/fares/trip-fare-card.component";
import { TripTrackingCard } from "@/scenes/live/trip-tracking-card.component";
import { TripOffersCard } from "@/scenes/offers/trip-offers-card.component";
import { TripPaceCard } from "@/scenes/pace/trip-pace-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { TripBookings } from "./trip-bookings.component";
import { TripChangesCard } from "./trip-changes-card.component";
import { useTripActions } from "./use-trip-actions";
import { WorkshopNotice } from "./workshop-notice.component";

const POLL_MS = 15 * SECOND;

const TripScreen = ({ trip }: { trip: TripDetail }): ReactElement => {
	const navigation = useNavigation();
	const { start, end, undoStart, reopen, cancel, reachSheet } = useTripActions(trip);
	const maySell = useCan(bookingEndpoints.sell) && isOpen(trip.state);
	const areSalesStopped = useContext(SalesStoppedContext);
	// Until the bus moves, selling matters more than the map.
	const hasStarted = trip.startedAt !== null;
	const isCancelled = trip.state === "cancelled";
	const nextStep = start || end || reopen;
	const route = useQuery(routeEndpoints.read, { id: trip.routeId }, { isFleeting: true }).data;
	const returnRouteId = route?.returnRouteId;
	const scheduleOn = (routeId: string, earliest: number, time?: string) => (): void =>
		navigation.navigate("TripEditor", {
			routeId,
			time,
			busId: trip.busId,
			driverId: trip.driverMemberId ?? undefined,
			date: dayOf(Math.max(earliest, Date.now())),
		});

	const openBoardingList = (): void => navigation.navigate("BoardingList", { tripId: trip.id });

	const onMorePress = (): void =>
		showActions("Trip", [
			!isCancelled && { label: "Boarding list", icon: "people-outline", onPress: openBoardingList },
			{
				label: "Open route",
				icon: "git-branch-outline",
				onPress: () => navigation.navigate("RouteDetail", { id: trip.routeId }),
			},
			returnRouteId
				? {
						label: "Schedule the return",
						detail: "With the same bus and driver",
						icon: "swap-vertical-outline",
						edits: true,
						onPress: scheduleOn(returnRouteId, Date.parse(trip.arriveAt)),
					}
				: undefined,
			!route?.archived && {
				label: "Schedule it again",
				detail: "On another day, or as a repeat",
				icon: "copy-outline",
				edits: true,
				onPress: scheduleOn(trip.routeId, Date.parse(trip.departAt) + DAY, formatClock(trip.departAt)),
			},
			end !== nextStep && end,
			undoStart,
			cancel,
		]);

	return (
		<Screen
			title="Trip"
			body="table"
			actions={[
				isOpen(trip.state) && {
					label: "Edit trip",
					icon: "create-outline",
					edits: true,
					onPress: () => navigation.navigate("TripEditor", { id: trip.id }),
				},
				{ label: "More actions", icon: "ellipsis-horizontal", onPress: onMorePress },
			]}
			footer={
				nextStep && (
					<Columns>
						<Button {...nextStep} appearance={maySell || reopen ? "outline" : "filled"} />
						{maySell && (
							<Button
								label={areSalesStopped ? SALES_STOPPED.label : "Sell seats"}
								edits
								disabled={areSalesStopped || seatsLeft(trip) === 0}
								onPress={() => navigation.navigate("CounterSale", { tripId: trip.id })}
							/>
						)}
					</Columns>
				)
			}
		>
			{isMissedTrip(trip, Date.now()) && (
				<Notice
					tone="warning"
					message="Nobody started this trip, and it closed by itself. If the bus did not run, move or cancel it."
				>
					<Row wrap>
						<Button
							label="Reschedule"
							appearance="outline"
							edits
							onPress={() => navigation.navigate("TripEditor", { id: trip.id })}
						/>
						{cancel && <Button {...cancel} icon={undefined} appearance="outline" />}
					</Row>
				</Notice>
			)}
			<WorkshopNotice trip={trip} />
			<SideBySide>
				<>
					<TripSummary trip={trip} />
					<OccupancyCard trip={trip} />
					{hasStarted && <TripTrackingCard trip={trip} />}
					<TripPaceCard trip={trip} />
					<TripOffersCard trip={trip} />
					<TripFareCard trip={trip} />
				</>
				<>
					{!isCancelled && <BoardingCard trip={trip} onListPress={openBoardingList} />}
					<TripBookings tripId={trip.id} isCancelled={isCancelled} pollMs={POLL_MS} />
					{!hasStarted && !isCancelled && <TripTrackingCard trip={trip} />}
					<TripChangesCard tripId={trip.id} />
				</>
			</SideBySide>
			{reachSheet}
		</Screen>
	);
};

export const TripDetailScene = ({ route: { params } }: SceneProps<"TripDetail">): ReactElement => (
	<LoadedScreen title="Trip" query={useQuery(tripEndpoints.read, { id: params.id }, { pollMs: POLL_MS })}>
		{(trip) => <TripScreen trip={trip} />}
	</LoadedScreen>
);

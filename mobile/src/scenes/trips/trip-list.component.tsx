import { type Day, dayOf, daysBetween, formatDay, MINUTE } from "@bus-console/domain/calendar";
import { day, id } from "@bus-console/domain/contract/fields";
import { type Trip, TRIP_STATES, tripEndpoints, type TripFilter } from "@bus-console/domain/contract/trips";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { type ReactElement, type ReactNode, useCallback, useMemo } from "react";

import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TripTags } from "@/layouts/live/trip-status.component";
import { TripCard } from "@/layouts/trips/trip-card.component";
import { tripColumns } from "@/layouts/trips/trip-columns";
import { type TripChoice, TripFilters } from "@/layouts/trips/trip-filters.component";
import { useLiveTrips } from "@/scenes/live/use-live-trips";
import type { SceneProps } from "@/scenes/shared/screens";
import { useBusOptions, useDriverOptions, useRouteOptions } from "@/scenes/shared/use-options";
import { usePagedQuery } from "@/store/use-paged-query";

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

const dayHeading = (travelDay: Day, today: Day): string =>
	[NEAR_DAYS[daysBetween(today, travelDay)], formatDay(travelDay)].filter(Boolean).join(" · ");

const travelDayOf = (trip: Trip | undefined): Day | undefined => trip && dayOf(Date.parse(trip.departAt));

const NO_DRIVER = { value: "none", label: "No driver" };

/** Without a day, the list looks ahead, except for trips that are over, where the latest matter most. */
const filterFor = (choice: TripChoice): Partial<TripFilter> => {
	if (choice.driverMemberId === NO_DRIVER.value)
		return { ...filterFor({ ...choice, driverMemberId: undefined }), needsDriver: true };
	if (choice.date || choice.from) return choice;
	if (!choice.state) return { ...choice, scope: "ahead" };
	return isOpen(choice.state) ? choice : { ...choice, order: "latest" };
};

export const TripListScene = ({ navigation, route: { params } }: SceneProps<"Trips">): ReactElement => {
	const today = dayOf(Date.now());
	const driverId = id.safeParse(params?.driverMemberId).data;
	const choice: TripChoice = {
		date: day.safeParse(params?.date).data,
		from: params?.date ? undefined : day.safeParse(params?.from).data,
		state: TRIP_STATES.find((state) => state === params?.state),
		routeId: id.safeParse(params?.routeId).data,
		busId: id.safeParse(params?.busId).data,
		driverMemberId: params?.driverMemberId === NO_DRIVER.value ? NO_DRIVER.value : driverId,
	};
	const { date, routeId, busId } = choice;
	const trips = usePagedQuery(tripEndpoints.list, { query: filterFor(choice) }, { pollMs: MINUTE });
	const options = {
		routeId: useRouteOptions(),
		busId: useBusOptions(),
		driverMemberId: [...(useDriverOptions() ?? []), NO_DRIVER],
	};
	const liveTrips = useLiveTrips(trips.data);
	const add = {
		label: "Schedule trip",
		icon: "add",
		edits: true,
		onPress: () =>
			navigation.navigate("TripEditor", {
				routeId,
				busId,
				driverId,
				date: date && date >= today ? date : undefined,
			}),
	} as const;

	const open = (trip: Trip): void => navigation.navigate("TripDetail", { id: trip.id });
	const newsOf = useCallback(
		(trip: Trip): ReactNode => {
			const live = liveTrips.get(trip.id);
			return live && <TripTags {...live} onlyProblems />;
		},
		[liveTrips],
	);
	const columns = useMemo(() => tripColumns(newsOf), [newsOf]);

	const renderTrip = (trip: Trip, index: number): ReactElement => {
		const travelDay = travelDayOf(trip);
		return (
			<Stack gap={8}>
				{travelDay && travelDay !== travelDayOf(trips.data?.[index - 1]) && (
					<Text accessibilityRole="header" variant="label" tone="hint">
						{dayHeading(travelDay, today)}
					</Text>
				)}
				<TripCard trip={trip} hideDay onPress={() => open(trip)}>
					{newsOf(trip)}
				</TripCard>
			</Stack>
		);
	};

	return (
		<Screen title="Trips" body="fill" actions={[add]}>
			<PagedList
				query={trips}
				header={
					<TripFilters choice={choice} today={today} options={options} onChange={navigation.setParams} />
				}
				desk={{ columns, onPress: open }}
				renderItem={renderTrip}
				empty={
					Object.values(choice).some(Boolean)
						? {
								icon: "search-outline",
								title: "No trips match",
								action: {
									label: "Show upcoming trips",
									onPress: () =>
										navigation.setParams(
											Object.fromEntries(Object.keys(choice).map((name) => [name, undefined])),
										),
								},
							}
						: {
								icon: "calendar-outline",
								title: "No trips ahead",
								message: "A trip puts a bus on a route at a time, and opens its seats for sale.",
								action: { ...add, label: "Schedule a trip" },
							}
				}
			/>
		</Screen>
	);
};

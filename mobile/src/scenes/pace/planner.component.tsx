import { addDays, type Day, dayOf, eachDay, formatDay } from "@bus-console/domain/calendar";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import {
	paceEndpoints,
	PLANNER_DAYS,
	type PlannedTrip,
	type PlannerRow,
} from "@bus-console/domain/contract/pace";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { describeOffersOn, describePace } from "@bus-console/domain/pace/describe";
import { type ReactElement, useState } from "react";

import { FilterChips } from "@/components/form/choice-field.component";
import { SearchBox, useSettled } from "@/components/form/search-box.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { showActions } from "@/components/sheet/prompts.component";
import { useIsWide } from "@/components/theme";
import { PlannerDayCards } from "@/layouts/pace/planner-day-card.component";
import { PlannerGridRow, PlannerHeading } from "@/layouts/pace/planner-grid.component";
import { DayFareEditor, type FareDayChoice } from "@/scenes/fares/day-fare-editor.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { usePagedQuery } from "@/store/use-paged-query";

export const PlannerScene = ({ navigation }: SceneProps<"Planner">): ReactElement => {
	const isWide = useIsWide();
	const isAdmin = useCan(offerEndpoints.create);
	const today = dayOf(Date.now());
	const days = eachDay(today, addDays(today, PLANNER_DAYS - 1));
	const [chosenDay, setChosenDay] = useState<Day>();
	const day = chosenDay && chosenDay > today ? chosenDay : today;
	const [repriced, setRepriced] = useState<FareDayChoice>();
	const [search, setSearch] = useState("");
	const q = useSettled(search.trim()) || undefined;
	const rows = usePagedQuery(
		paceEndpoints.planner,
		{ query: isWide ? { from: today, q } : { from: day, days: 1, q } },
		{ pollMs: 30_000 },
	);

	const onTripPress = (row: PlannerRow, trip: PlannedTrip): void => {
		const place = { routeId: row.id, day: trip.travelDate };
		const offers = describeOffersOn(trip);
		showActions(tripLabel({ ...row, ...trip }), [
			{
				label: "Open the trip",
				detail: `${trip.seatsSold} of ${trip.seats} sold. ${describePace(trip)}`,
				icon: "bus-outline",
				onPress: () => navigation.navigate("TripDetail", { id: trip.id }),
			},
			{
				label: isAdmin ? "Change this day's fare" : "See the route's fares",
				detail: `${formatRupees(trip.fareBeforeOffer)} before offers`,
				icon: "cash-outline",
				edits: isAdmin,
				onPress: () =>
					isAdmin
						? setRepriced({ ...place, tripId: trip.id })
						: navigation.navigate("RouteFares", { routeId: row.id }),
			},
			isAdmin && {
				label: "New offer for this route and day",
				detail: offers ? `On now: ${offers}` : "No offer is on now",
				icon: "pricetag-outline",
				edits: true,
				onPress: () => navigation.navigate("OfferEditor", place),
			},
		]);
	};

	return (
		<Screen title="Planner" body="fill">
			<PagedList
				query={rows}
				isGrid={isWide}
				header={
					<>
						<SearchBox label="Search by city" value={search} onChange={setSearch} />
						{isWide ? (
							<PlannerHeading days={days} />
						) : (
							<FilterChips
								label="Day"
								options={days.map((value) => ({
									value,
									label: value === today ? "Today" : formatDay(value, "EEE d"),
								}))}
								value={day}
								onChange={setChosenDay}
							/>
						)}
					</>
				}
				renderItem={(row) =>
					isWide ? (
						<PlannerGridRow row={row} days={days} onTripPress={(trip) => onTripPress(row, trip)} />
					) : (
						<PlannerDayCards row={row} onTripPress={(trip) => onTripPress(row, trip)} />
					)
				}
				empty={
					q
						? { icon: "search-outline", title: "No route with trips on sale matches" }
						: {
								icon: "calendar-outline",
								title: isWide
									? `No trips on sale in the next ${PLANNER_DAYS} days`
									: "No trips on sale on this day",
								message:
									"Each trip that you schedule appears here with its fare, seats sold, pace and offers.",
								action: {
									label: "Schedule a trip",
									edits: true,
									onPress: () => navigation.navigate("TripEditor", { date: day }),
								},
							}
				}
			/>
			{repriced && <DayFareEditor {...repriced} onClose={() => setRepriced(undefined)} />}
		</Screen>
	);
};

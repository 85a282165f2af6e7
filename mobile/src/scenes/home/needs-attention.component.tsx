import { MINUTE } from "@bus-console/domain/calendar";
import { type Attention, dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { liveList } from "@bus-console/domain/tracking/live-list";
import type { Concern } from "@bus-console/domain/trips/attention";
import { countOf } from "@bus-console/domain/words";
import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactElement } from "react";

import { Card } from "@/components/card.component";
import type { IconName } from "@/components/icon.component";
import { ListRow } from "@/components/list-row.component";
import { TripTags } from "@/layouts/live/trip-status.component";
import { type ModuleName, openModule } from "@/scenes/shared/modules";
import { useQuery } from "@/store/use-query";

const BUSES_SHOWN = 3;

interface ConcernLook {
	icon: IconName;
	detail(trip: Attention["trips"][number]): string;
	/** Ends "2 more trips …", which opens `rest`. */
	more: string;
	rest: ModuleName;
}

const LOOKS: Record<Concern, ConcernLook> = {
	no_driver: { icon: "person-outline", detail: () => "No driver", more: "with no driver", rest: "Trips" },
	behind_pace: {
		icon: "trending-down-outline",
		detail: ({ seatsSold, usualSeatsByNow }) =>
			`Behind pace: ${seatsSold} sold, usually ${usualSeatsByNow} by now`,
		more: "behind pace",
		rest: "Planner",
	},
	nearly_full: {
		icon: "trending-up-outline",
		detail: ({ seats, seatsSold }) => `Nearly full: ${seatsSold} of ${seats} sold`,
		more: "nearly full",
		rest: "Planner",
	},
};

/** Shows nothing when all is well. A failure is left to the tiles above to report. */
export const NeedsAttention = (): ReactElement | null => {
	const navigation = useNavigation();
	const concerns = useQuery(dashboardEndpoints.attention, {}, { pollMs: 5 * MINUTE }).data?.items ?? [];
	const live = useQuery(trackingEndpoints.latest, {}, { pollMs: MINUTE }).data;
	const troubled = live ? liveList(live).filter(({ problems }) => problems.length > 0) : [];
	if (concerns.length + troubled.length === 0) return null;

	const openTrip = (id: string) => (): void => navigation.navigate("TripDetail", { id });
	const moreRow = (count: number, what: string, module: ModuleName): ReactElement | false =>
		count > 0 && (
			<ListRow
				label={`${countOf(count, "more trip")} ${what}`}
				tone="primary"
				onPress={() => navigation.dispatch(openModule(module))}
			/>
		);
	return (
		<Card title="Needs attention">
			{live &&
				troubled.slice(0, BUSES_SHOWN).map((trip) => (
					<ListRow
						key={trip.tripId}
						icon="alert-circle-outline"
						label={`${trip.regNo} · ${tripLabel(trip)}`}
						onPress={openTrip(trip.tripId)}
					>
						<TripTags status={trip} now={live.now} onlyProblems />
					</ListRow>
				))}
			{moreRow(troubled.length - BUSES_SHOWN, "with a problem", "Live")}
			{concerns.map(({ concern, trips, tripCount }) => (
				<Fragment key={concern}>
					{trips.map((trip) => (
						<ListRow
							key={trip.id}
							icon={LOOKS[concern].icon}
							label={trip.label}
							detail={LOOKS[concern].detail(trip)}
							onPress={openTrip(trip.id)}
						/>
					))}
					{moreRow(tripCount - trips.length, LOOKS[concern].more, LOOKS[concern].rest)}
				</Fragment>
			))}
		</Card>
	);
};

import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { Screen } from "@/components/screen.component";
import { SideBySide } from "@/components/stack.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { DashboardTiles, type TileName } from "@/layouts/home/dashboard-tiles.component";
import { useUnreadNoticeCount } from "@/scenes/notices/use-unread-notice-count";
import { CompanyNotices } from "@/scenes/shared/company-notices.component";
import { type ModuleName, openModule } from "@/scenes/shared/modules";
import type { SceneProps } from "@/scenes/shared/screens";
import { useAccount, useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { NeedsAttention } from "./needs-attention.component";
import { NextTrips } from "./next-trips.component";

const TILE_MODULES: Record<TileName, ModuleName> = {
	revenueToday: "Bookings",
	seatsSoldToday: "Bookings",
	avgOccupancyPct: "Trips",
	activeTrips: "Live",
	unreadReviews: "Reviews",
	runningOffers: "Offers",
};

const STEPS = {
	bus: {
		title: "Step 1 of 3: a bus",
		message: "Its number, a name and its seats are enough to begin.",
		label: "Add your first bus",
		opens: "BusEditor",
		needs: busEndpoints.create,
	},
	route: {
		title: "Step 2 of 3: a route",
		message: "Say where it stops and what a seat costs.",
		label: "Add your first route",
		opens: "RouteEditor",
		needs: routeEndpoints.create,
	},
	trip: {
		title: "Step 3 of 3: a trip",
		message: "Put the bus on the route, and seats go on sale.",
		label: "Schedule your first trip",
		opens: "TripEditor",
		needs: tripEndpoints.create,
	},
} as const;

const NextStep = ({ step }: { step: keyof typeof STEPS }): ReactElement => {
	const navigation = useNavigation();
	const { title, message, label, opens, needs } = STEPS[step];
	const canDoIt = useCan(needs);
	return (
		<Card title={title}>
			<Text tone="hint">{canDoIt ? message : "An admin needs to add this."}</Text>
			{canDoIt && <Button label={label} icon="add" edits onPress={() => navigation.navigate(opens)} />}
		</Card>
	);
};

export const DashboardScene = ({ navigation }: SceneProps<"Dashboard">): ReactElement => {
	const dashboard = useQuery(dashboardEndpoints.read, {}, { pollMs: 30_000 });
	const maySell = useCan(bookingEndpoints.sell) && dashboard.data?.nextStep === null;
	const open = (name: ModuleName): void => navigation.dispatch(openModule(name));
	return (
		<Screen
			title={useAccount().company?.name ?? "Dashboard"}
			body="table"
			actions={[
				maySell && {
					label: "Sell seats",
					icon: "ticket-outline",
					edits: true,
					onPress: () => navigation.navigate("FindRide"),
				},
				{
					label: "Notices",
					icon: "notifications-outline",
					badge: useUnreadNoticeCount(),
					onPress: () => open("Notices"),
				},
			]}
		>
			<CompanyNotices />
			<Loaded query={dashboard}>
				{(figures) => (
					<>
						{figures.nextStep && <NextStep step={figures.nextStep} />}
						<DashboardTiles figures={figures} onTilePress={(name) => open(TILE_MODULES[name])} />
					</>
				)}
			</Loaded>
			<SideBySide>
				<>
					<NeedsAttention />
					<Card>
						<ListRow
							icon="git-branch-outline"
							label="Routes"
							detail="Stops, fares and festival prices"
							onPress={() => open("Routes")}
						/>
						<ListRow
							icon="bus-outline"
							label="Buses"
							detail="Your fleet, amenities and photos"
							onPress={() => open("Buses")}
						/>
						{useCan(memberEndpoints.invite) && (
							<ListRow
								icon="people-outline"
								label="Members"
								detail="Invite drivers and staff"
								onPress={() => navigation.navigate("Members")}
							/>
						)}
					</Card>
				</>
				<NextTrips />
			</SideBySide>
		</Screen>
	);
};

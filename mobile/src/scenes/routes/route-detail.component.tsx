import { type RouteDetail, routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { formatRupees } from "@bus-console/domain/money";
import { EXAMPLE_DEPARTURE } from "@bus-console/domain/routes/typed-time";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/card.component";
import { cityText } from "@/components/form/city-field.component";
import { TimeBox } from "@/components/form/date-field.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { showActions } from "@/components/sheet/prompts.component";
import { Text } from "@/components/text.component";
import { RouteTags } from "@/layouts/routes/route-card.component";
import { CardsWithMap, RouteMap } from "@/layouts/routes/route-map.component";
import { StopTimeline } from "@/layouts/routes/stop-timeline.component";
import { LearnedRoadCard } from "@/scenes/live/learned-road-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { useRouteActions } from "./use-route-actions";

type Navigation = SceneProps<"RouteDetail">["navigation"];

const RouteOverview = ({
	route,
	navigation,
}: {
	route: RouteDetail;
	navigation: Navigation;
}): ReactElement => {
	const { id: routeId, archived, returnRouteId } = route;
	const canEdit = useCan(routeEndpoints.update);
	const actions = useRouteActions(route, navigation);
	const learned = useQuery(trackingEndpoints.learnedRoad, { id: routeId }, { isFleeting: true }).data;
	const [chosenDeparture, setDeparture] = useState<string | null>();
	const departure =
		chosenDeparture === undefined ? (route.usualDeparture ?? EXAMPLE_DEPARTURE) : chosenDeparture;
	const wayBack = routeLabel({ origin: route.destination, destination: route.origin });
	const makeReturn = {
		label: "Make return route",
		icon: "swap-vertical-outline",
		edits: true,
		onPress: actions.makeReturn,
	} as const;

	const onMorePress = (): void =>
		showActions(routeLabel(route), [
			{
				label: "Export stops",
				icon: "share-outline",
				detail: "A CSV file for spreadsheets",
				onPress: actions.exportStops,
			},
			canEdit && { label: "Duplicate", icon: "copy-outline", edits: true, onPress: actions.duplicate },
			canEdit && returnRouteId !== null && { ...makeReturn, label: "Make another return route" },
			canEdit &&
				!archived && {
					label: "Archive",
					icon: "archive-outline",
					detail: "Hides it until you restore it",
					edits: true,
					onPress: actions.archive,
				},
			canEdit && {
				label: "Delete route",
				icon: "trash-outline",
				tone: "danger",
				edits: true,
				onPress: actions.remove,
			},
		]);

	return (
		<Screen
			title={routeLabel(route)}
			body="fill"
			actions={[
				canEdit && {
					label: "Edit route",
					icon: "create-outline",
					edits: true,
					onPress: () => navigation.navigate("RouteEditor", { id: routeId }),
				},
				{ label: "More actions", icon: "ellipsis-horizontal", onPress: onMorePress },
			]}
		>
			<CardsWithMap
				map={
					<RouteMap
						stops={route.stops}
						roadLine={route.roadLine ?? learned?.roadLine ?? null}
						otherRoads={learned?.otherRoads}
					/>
				}
			>
				{(map) => (
					<>
						{archived && (
							<Notice
								message="This route is archived, and takes no new trips."
								action={canEdit ? { label: "Restore", edits: true, onPress: actions.restore } : undefined}
							/>
						)}
						<Card>
							<Text variant="caption" tone="hint">
								{`${cityText(route.origin, route.originState)} to ${cityText(route.destination, route.destinationState)}`}
							</Text>
							<RouteTags route={route} />
							<ListRow
								icon="pricetags-outline"
								label="Fares"
								detail={`${formatRupees(route.fare)} standard. By city, class, day and demand.`}
								onPress={() => navigation.navigate("RouteFares", { routeId })}
							/>
							{canEdit && !archived && (
								<ListRow
									icon="trending-up-outline"
									label="Bulk fare change"
									detail="Raise or lower many trips at once"
									edits
									onPress={() => navigation.navigate("BulkFareChange", { routeId })}
								/>
							)}
							{!archived && (
								<ListRow
									icon="calendar-outline"
									label="Schedule a trip"
									edits
									onPress={() => navigation.navigate("TripEditor", { routeId })}
								/>
							)}
							{returnRouteId ? (
								<ListRow
									icon="swap-vertical-outline"
									label="Return route"
									detail={wayBack}
									onPress={() => navigation.replace("RouteDetail", { id: returnRouteId })}
								/>
							) : (
								canEdit &&
								!archived && <ListRow {...makeReturn} detail={`${wayBack}, with the stops mirrored`} />
							)}
						</Card>
						<Card title="Stops">
							{map}
							<TimeBox label="Times for a departure at" value={departure} onChange={setDeparture} />
							<StopTimeline stops={route.stops} departure={departure} />
						</Card>
						{learned && <LearnedRoadCard route={route} learned={learned} />}
					</>
				)}
			</CardsWithMap>
		</Screen>
	);
};

export const RouteDetailScene = ({
	route: { params },
	navigation,
}: SceneProps<"RouteDetail">): ReactElement => (
	<LoadedScreen title="Route" query={useQuery(routeEndpoints.read, { id: params.id })}>
		{(route) => <RouteOverview key={route.id} route={route} navigation={navigation} />}
	</LoadedScreen>
);

import type { FareEvent } from "@bus-console/domain/contract/fare-schemas";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { type ReactElement, useState } from "react";

import { FilterChips } from "@/components/form/choice-field.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Loaded } from "@/components/states.component";
import { FareEventCard } from "@/layouts/fares/fare-event-card.component";
import { FareMoves, namedMove } from "@/layouts/fares/fare-move.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { usePagedQuery } from "@/store/use-paged-query";
import { useQuery } from "@/store/use-query";

const SCOPES = [
	{ value: true, label: "This route" },
	{ value: false, label: "All routes" },
];

const MovesSheet = ({ event, onClose }: { event: FareEvent; onClose(): void }): ReactElement => (
	<Sheet title={event.route} onClose={onClose}>
		<Loaded query={useQuery(fareEndpoints.eventMoves, { id: event.id }, { isFleeting: true })}>
			{({ moves }) => <FareMoves title={event.summary} moves={moves.map(namedMove)} shownAtFirst={100} />}
		</Loaded>
	</Sheet>
);

export const FareHistoryScene = ({ navigation, route }: SceneProps<"FareHistory">): ReactElement => {
	const routeId = route.params?.routeId;
	const [isOneRoute, setIsOneRoute] = useState(true);
	const events = usePagedQuery(fareEndpoints.history, {
		query: { routeId: isOneRoute ? routeId : undefined },
	});
	const [opened, setOpened] = useState<FareEvent>();
	const onEventPress = (event: FareEvent): void => {
		if (event.moveCount > 0) setOpened(event);
		else if (event.tripId) navigation.navigate("TripDetail", { id: event.tripId });
		else navigation.popTo("RouteFares", { routeId: event.routeId });
	};

	return (
		<Screen title="Fare history" body="fill">
			<PagedList
				query={events}
				header={
					routeId ? (
						<FilterChips label="Show" options={SCOPES} value={isOneRoute} onChange={setIsOneRoute} />
					) : null
				}
				renderItem={(event) => <FareEventCard event={event} onPress={() => onEventPress(event)} />}
				empty={{
					icon: "time-outline",
					title: "No fare has changed yet",
					message: "Each change is listed here, with who made it.",
				}}
			/>
			{opened && <MovesSheet event={opened} onClose={() => setOpened(undefined)} />}
		</Screen>
	);
};

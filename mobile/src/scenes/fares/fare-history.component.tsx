import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { type ReactElement, useState } from "react";

import { FilterChips } from "@/components/form/choice-field.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { FareEventCard } from "@/layouts/fares/fare-event-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { usePagedQuery } from "@/store/use-paged-query";

const SCOPES = [
	{ value: true, label: "This route" },
	{ value: false, label: "All routes" },
];

export const FareHistoryScene = ({ navigation, route }: SceneProps<"FareHistory">): ReactElement => {
	const routeId = route.params?.routeId;
	const [isOneRoute, setIsOneRoute] = useState(true);
	const events = usePagedQuery(fareEndpoints.history, {
		query: { routeId: isOneRoute ? routeId : undefined },
	});

	return (
		<Screen title="Fare history" body="fill">
			<PagedList
				query={events}
				header={
					routeId ? (
						<FilterChips label="Show" options={SCOPES} value={isOneRoute} onChange={setIsOneRoute} />
					) : null
				}
				renderItem={(event) => (
					<FareEventCard
						event={event}
						onPress={() =>
							event.tripId
								? navigation.navigate("TripDetail", { id: event.tripId })
								: navigation.popTo("RouteFares", { routeId: event.routeId })
						}
					/>
				)}
				empty={{
					icon: "time-outline",
					title: "No fare has changed yet",
					message: "Each change is listed here, with who made it.",
				}}
			/>
		</Screen>
	);
};

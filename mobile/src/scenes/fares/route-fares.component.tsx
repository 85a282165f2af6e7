import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import type { ReactElement } from "react";

import { Screen } from "@/components/screen.component";
import { Loaded } from "@/components/states.component";
import {
	BulkChangesCard,
	DemandStepsCard,
	PartRidesCard,
	RulesCard,
	StandardFaresCard,
} from "@/layouts/fares/fare-cards.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { FareCalendarCard } from "./fare-calendar-card.component";
import { useBulkUndo } from "./use-bulk-undo";
import { useFareReview } from "./use-fare-review";

export const RouteFaresScene = ({
	navigation,
	route: { params },
}: SceneProps<"RouteFares">): ReactElement => {
	const { routeId } = params;
	const route = useQuery(routeEndpoints.read, { id: routeId }).data;
	const query = useQuery(fareEndpoints.read, { id: routeId });
	const review = useFareReview();
	const onUndoPress = useBulkUndo(review);
	const canEdit = useCan(fareEndpoints.update);
	const ifAllowed = <Handler,>(handler: Handler): Handler | undefined => (canEdit ? handler : undefined);

	return (
		<Screen
			title="Fares"
			actions={[
				{
					label: "History",
					icon: "time-outline",
					onPress: () => navigation.navigate("FareHistory", { routeId }),
				},
			]}
		>
			<Loaded query={query}>
				{(fares) => (
					<>
						<StandardFaresCard
							title={route ? routeLabel(route) : "The whole way"}
							fares={fares}
							onEditPress={ifAllowed(() => navigation.navigate("StandardFares", { routeId }))}
						/>
						<PartRidesCard
							fares={fares}
							onCitiesPress={() => navigation.navigate("CityFares", { routeId })}
							onPairsPress={() => navigation.navigate("PairFares", { routeId })}
						/>
						<RulesCard
							rules={fares.rules}
							onAddPress={ifAllowed(() => navigation.navigate("FareRuleEditor", { routeId }))}
							onRulePress={ifAllowed(({ id }) =>
								navigation.navigate("FareRuleEditor", { routeId, ruleId: id }),
							)}
						/>
						<DemandStepsCard
							steps={fares.demandSteps}
							onEditPress={ifAllowed(() => navigation.navigate("DemandSteps", { routeId }))}
						/>
						<FareCalendarCard fares={fares} />
						<BulkChangesCard
							changes={fares.bulkChanges}
							onAddPress={ifAllowed(() => navigation.navigate("BulkFareChange", { routeId }))}
							onUndoPress={onUndoPress}
							onAllPress={() => navigation.navigate("BulkFareChanges")}
						/>
					</>
				)}
			</Loaded>
			{review.sheet}
		</Screen>
	);
};

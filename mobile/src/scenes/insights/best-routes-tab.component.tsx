import { insightEndpoints, type Ranking } from "@bus-console/domain/contract/insights";
import { BEST_ROUTE_DAYS, MIN_BEST_ROUTE_TRIPS } from "@bus-console/domain/insights/best-routes";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";

import { FilterChips, optionsOf } from "@/components/form/choice-field.component";
import { PagedList } from "@/components/paged-list.component";
import { Text } from "@/components/text.component";
import { BestRouteCard } from "@/layouts/insights/best-route-card.component";
import { SELDOM } from "@/store/use-kept-current";
import { usePagedQuery } from "@/store/use-paged-query";

const RANKINGS = optionsOf<Ranking>({ occupancy: "By occupancy", revenue_per_seat: "By revenue per seat" });

export const BestRoutesTab = ({ tabs }: { tabs: ReactNode }): ReactElement => {
	const navigation = useNavigation();
	const [by, setBy] = useState<Ranking>("occupancy");
	return (
		<PagedList
			query={usePagedQuery(insightEndpoints.bestRoutes, { query: { by } }, SELDOM)}
			header={
				<>
					{tabs}
					<FilterChips label="Rank" options={RANKINGS} value={by} onChange={setBy} />
					<Text variant="caption" tone="hint">
						{`Completed trips of the last ${BEST_ROUTE_DAYS} days, by travel date. A hint opens the route's fares.`}
					</Text>
				</>
			}
			renderItem={(pair, index) => (
				<BestRouteCard
					pair={pair}
					rank={index + 1}
					onHintPress={() => navigation.navigate("RouteFares", { routeId: pair.routeId })}
				/>
			)}
			empty={{
				icon: "trophy-outline",
				title: "Nothing to rank yet",
				message: `A route is ranked once it has ${MIN_BEST_ROUTE_TRIPS} completed trips on the same weekday.`,
			}}
		/>
	);
};

import { type Route, routeEndpoints } from "@bus-console/domain/contract/routes";
import { type ReactElement, useState } from "react";

import { FilterChips } from "@/components/form/choice-field.component";
import { SearchBox, useSettled } from "@/components/form/search-box.component";
import { ListFilters } from "@/components/list-filters.component";
import { PagedList } from "@/components/paged-list.component";
import { type BarAction, Screen } from "@/components/screen.component";
import type { EmptyStateProps } from "@/components/states.component";
import { RouteCard } from "@/layouts/routes/route-card.component";
import { ROUTE_COLUMNS } from "@/layouts/routes/route-columns";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { usePagedQuery } from "@/store/use-paged-query";

const SHELVES = [
	{ value: false, label: "In use" },
	{ value: true, label: "Archived" },
];

export const RouteListScene = ({ navigation }: SceneProps<"Routes">): ReactElement => {
	const [search, setSearch] = useState("");
	const [archived, setArchived] = useState(false);
	const q = useSettled(search.trim()) || undefined;
	const routes = usePagedQuery(routeEndpoints.list, { query: { q, archived } });
	const add: BarAction = useCan(routeEndpoints.create) && {
		label: "Add route",
		icon: "add",
		edits: true,
		onPress: () => navigation.navigate("RouteEditor"),
	};
	const whenNone: EmptyStateProps = archived
		? { icon: "archive-outline", title: "No archived routes" }
		: {
				icon: "git-branch-outline",
				title: "No routes yet",
				message: "A route is two cities, the stops between them and a fare.",
				action: add && { ...add, label: "Add your first route" },
			};
	const open = ({ id }: Route): void => navigation.navigate("RouteDetail", { id });

	return (
		<Screen title="Routes" body="fill" actions={[add]}>
			<PagedList
				query={routes}
				header={
					<ListFilters>
						<SearchBox label="Search by city or stop" value={search} onChange={setSearch} />
						<FilterChips label="Show" options={SHELVES} value={archived} onChange={setArchived} />
					</ListFilters>
				}
				desk={{ columns: ROUTE_COLUMNS, onPress: open }}
				renderItem={(route) => <RouteCard route={route} onPress={() => open(route)} />}
				empty={
					q
						? {
								icon: "search-outline",
								title: "No routes match",
								message: "Try one city, or the name of a stop.",
							}
						: whenNone
				}
			/>
		</Screen>
	);
};

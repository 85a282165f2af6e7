import { type Bus, busEndpoints } from "@bus-console/domain/contract/buses";
import { type ReactElement, useState } from "react";

import { FilterChips } from "@/components/form/choice-field.component";
import { SearchBox, useSettled } from "@/components/form/search-box.component";
import { ListFilters } from "@/components/list-filters.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { BusCard } from "@/layouts/buses/bus-card.component";
import { BUS_COLUMNS } from "@/layouts/buses/bus-columns";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { usePagedQuery } from "@/store/use-paged-query";

const STATES = [
	{ value: true, label: "In service" },
	{ value: false, label: "Archived" },
];

export const BusListScene = ({ navigation }: SceneProps<"Buses">): ReactElement => {
	const [search, setSearch] = useState("");
	const [active, setActive] = useState(true);
	const q = useSettled(search.trim()) || undefined;
	const buses = usePagedQuery(busEndpoints.list, { query: { q, active } });
	const add =
		useCan(busEndpoints.create) &&
		({
			label: "Add bus",
			icon: "add",
			edits: true,
			onPress: () => navigation.navigate("BusEditor"),
		} as const);
	const open = ({ id }: Bus): void => navigation.navigate("BusEditor", { id });

	return (
		<Screen title="Buses" body="fill" actions={[add]}>
			<PagedList
				query={buses}
				header={
					<ListFilters>
						<SearchBox label="Search by name or number" value={search} onChange={setSearch} />
						<FilterChips label="Show" options={STATES} value={active} onChange={setActive} />
					</ListFilters>
				}
				desk={{ columns: BUS_COLUMNS, onPress: open }}
				renderItem={(bus) => <BusCard bus={bus} onPress={() => open(bus)} />}
				empty={
					q || !active
						? { icon: "search-outline", title: "No buses match" }
						: {
								icon: "bus-outline",
								title: "No buses yet",
								message: "A bus gives a trip its seats and class.",
								action: add && { ...add, label: "Add your first bus" },
							}
				}
			/>
		</Screen>
	);
};

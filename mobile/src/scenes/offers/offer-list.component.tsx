import { offerEndpoints, type OfferStatus, type OfferType } from "@bus-console/domain/contract/offers";
import { OFFER_STATUS_LABELS, OFFER_TYPE_LABELS } from "@bus-console/domain/offers/describe";
import { type ReactElement, useState } from "react";

import { FilterChips, optionsOf } from "@/components/form/choice-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Columns } from "@/components/stack.component";
import { OfferCard } from "@/layouts/offers/offer-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useCan } from "@/store/use-account";
import { usePagedQuery } from "@/store/use-paged-query";

const anyOf = (label: string): { value: undefined; label: string } => ({ value: undefined, label });

const STATUSES = [anyOf("All"), ...optionsOf({ ...OFFER_STATUS_LABELS, archived: "Archived" })];
const TYPES = [anyOf("Any type"), ...optionsOf(OFFER_TYPE_LABELS)];

export const OfferListScene = ({ navigation }: SceneProps<"Offers">): ReactElement => {
	const [status, setStatus] = useState<OfferStatus | "archived">();
	const [type, setType] = useState<OfferType>();
	const [routeId, setRouteId] = useState<string>();
	const routeOptions = useRouteOptions();
	const offers = usePagedQuery(
		offerEndpoints.list,
		{ query: { type, routeId, ...(status === "archived" ? { archived: true } : { status }) } },
		{ pollMs: 15_000 },
	);
	const add =
		useCan(offerEndpoints.create) &&
		({
			label: "Add offer",
			icon: "add",
			edits: true,
			onPress: () => navigation.navigate("OfferEditor"),
		} as const);

	return (
		<Screen
			title="Offers"
			body="fill"
			actions={[
				{ label: "Planner", icon: "trending-up-outline", onPress: () => navigation.navigate("Planner") },
				add,
			]}
		>
			<PagedList
				query={offers}
				header={
					<>
						<FilterChips label="Status" options={STATUSES} value={status} onChange={setStatus} />
						<Columns minWidth={130}>
							<SelectBox label="Type" hideLabel options={TYPES} value={type} onChange={setType} />
							<SelectBox
								label="Route"
								hideLabel
								options={[anyOf("Any route"), ...(routeOptions ?? [])]}
								value={routeId}
								onChange={setRouteId}
							/>
						</Columns>
					</>
				}
				renderItem={(offer) => (
					<OfferCard offer={offer} onPress={() => navigation.navigate("OfferDetail", { id: offer.id })} />
				)}
				empty={
					status || type || routeId
						? { icon: "search-outline", title: "No offers match" }
						: {
								icon: "pricetags-outline",
								title: "No offers yet",
								message: "An offer can switch itself on for a bus that is empty, and off again as it fills.",
								action: add && { ...add, label: "Add your first offer" },
							}
				}
			/>
		</Screen>
	);
};

import { type Campaign, campaignEndpoints, type TargetCheck } from "@bus-console/domain/contract/campaigns";

import { confirm } from "@/components/sheet/prompts.component";
import { NOT_SAVED } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";

type Cities = Pick<Campaign, "origin" | "destination">;

export const noRouteMessage = ({ origin, destination }: Cities): string =>
	`None of your routes carries passengers from ${origin} to ${destination}. The banner shows only on that search, where you have no seats to sell.`;

const check = (query: Cities): Promise<TargetCheck> => callApi(campaignEndpoints.checkTarget, { query });

/** Inside `save`: offers the town that may be meant, and asks if no route joins the cities. Gives those to save. */
export const settleCities = async ({ origin, destination }: Cities): Promise<Cities> => {
	const cities = { origin, destination };
	const found = await check(cities);
	if (found.hasRoute) return cities;
	for (const end of ["origin", "destination"] as const) {
		const town = found[`${end}Suggestion`];
		const question = {
			title: `Did you mean ${town}?`,
			message: `“${cities[end]}” is not a town that we know, so passengers are unlikely to search for it.`,
			confirmLabel: `Use ${town}`,
			cancelLabel: `Keep “${cities[end]}”`,
		};
		if (town && (await confirm(question))) cities[end] = town;
	}
	const question = {
		title: "No route of yours matches",
		message: noRouteMessage(cities),
		confirmLabel: "Save anyway",
		cancelLabel: "Keep editing",
	};
	if ((await check(cities)).hasRoute || (await confirm(question))) return cities;
	throw NOT_SAVED;
};

import { type Route, routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import { stopRows } from "@bus-console/domain/routes/table/export";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { shareFile } from "@/services/share-file.service";
import { useMutation } from "@/store/use-mutation";

type ActionName = "makeReturn" | "duplicate" | "exportStops" | "archive" | "restore" | "remove";

/** What can be done to a route as a whole. Each flashes how it went. */
export const useRouteActions = (
	route: Route,
	navigation: SceneProps<"RouteDetail">["navigation"],
): Record<ActionName, () => Promise<unknown>> => {
	const { id } = route;
	const makeReturn = useMutation(routeEndpoints.makeReturn);
	const duplicate = useMutation(routeEndpoints.duplicate);
	const update = useMutation(routeEndpoints.update);
	const remove = useMutation(routeEndpoints.remove);
	return {
		makeReturn: () =>
			attempt(
				async () => navigation.push("RouteDetail", { id: (await makeReturn({ id })).id }),
				"Return route added",
			),
		duplicate: () =>
			attempt(async () => {
				const copy = await duplicate({ id });
				navigation.replace("RouteDetail", { id: copy.id });
			}, "Route duplicated. This is the copy."),
		exportStops: () =>
			attempt(async () => {
				const { toCsv } = await import("@bus-console/domain/csv");
				const text = toCsv(stopRows(route.stops));
				await shareFile({
					name: `${route.origin}-${route.destination}-stops.csv`,
					text,
					mimeType: "text/csv",
				});
			}),
		archive: () => attempt(() => update({ id, body: { archived: true } }), "Route archived"),
		restore: () => attempt(() => update({ id, body: { archived: false } }), "Route restored"),
		remove: async () => {
			const isSure = await confirm({
				title: `Delete ${routeLabel(route)}?`,
				message:
					"Its stops and fares go with it. A route that trips or offers refer to is archived instead, so your reports keep it.",
				confirmLabel: "Delete",
				tone: "danger",
			});
			if (isSure && (await attempt(() => remove({ id }), "Route deleted"))) navigation.popTo("Routes");
		},
	};
};

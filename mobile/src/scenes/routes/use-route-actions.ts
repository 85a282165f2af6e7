import { removalEndpoints } from "@bus-console/domain/contract/removals";
import { type Route, routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import { stopRows } from "@bus-console/domain/routes/table/export";

import { attempt } from "@/components/flash.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useRemoval } from "@/scenes/shared/use-removal";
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
	const remove = useRemoval({
		noun: "Route",
		preview: removalEndpoints.route,
		remove: routeEndpoints.remove,
		ifDeleted: "No trip or offer refers to it, so it goes for good, with its stops and fares.",
		ifKept:
			"Trips or offers refer to it, so it is archived and your reports keep it. You can restore it from Archived.",
		onRemoved: () => navigation.popTo("Routes"),
	});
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
				const text = toCsv(stopRows(route));
				await shareFile({
					name: `${route.origin}-${route.destination}-stops.csv`,
					text,
					mimeType: "text/csv",
				});
			}),
		archive: () => attempt(() => update({ id, body: { archived: true } }), "Route archived"),
		restore: () => attempt(() => update({ id, body: { archived: false } }), "Route restored"),
		remove: () => remove(id, routeLabel(route)),
	};
};

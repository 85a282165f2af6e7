import { formatDuration } from "@bus-console/domain/calendar";
import { type Route, routeLabel } from "@bus-console/domain/contract/routes";
import { formatCount, formatRupees } from "@bus-console/domain/money";

import type { DeskColumn } from "@/components/desk-rows.component";

export const ROUTE_COLUMNS: DeskColumn<Route>[] = [
	{ label: "Route", share: 4, cell: routeLabel },
	{
		label: "First and last stop",
		share: 4,
		cell: ({ stops }) => `${stops[0]?.name} to ${stops.at(-1)?.name}`,
	},
	{ label: "Stops", share: 0.8, isNumeric: true, cell: ({ stops }) => String(stops.length) },
	{
		label: "Distance",
		share: 1.3,
		isNumeric: true,
		cell: ({ distanceKm }) => `${formatCount(distanceKm)} km`,
	},
	{ label: "Takes", share: 1.6, isNumeric: true, cell: ({ durationMin }) => formatDuration(durationMin) },
	{ label: "Fare", share: 1.2, isNumeric: true, cell: ({ fare }) => formatRupees(fare) },
];

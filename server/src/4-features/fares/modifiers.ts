import { type Day, dayOf } from "@bus-console/domain/calendar";
import { describeAdjustment } from "@bus-console/domain/fares/adjustment";
import { describeDays } from "@bus-console/domain/fares/days";
import type { Modifier } from "@bus-console/domain/fares/tariff";

import { referencedRows } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { routes } from "../../1-records/tables/routes";
import type { Context, NamedRoute } from "./change";

export const describeModifier = (modifier: Modifier): string =>
	`“${modifier.name}” (${describeAdjustment(modifier)}; ${describeDays(modifier)})`;

export const chosenRoutes = ({ db, actor }: Context, ids: string[]): Promise<NamedRoute[]> =>
	referencedRows(db, actor, {
		table: routes,
		ids,
		field: "routeIds",
		message: "Choose from your own routes",
	});

export const refuseIfOver = ({ now }: Context, to: Day | null): void => {
	if (to !== null && to < dayOf(now)) throw invalid({ to: "These days have passed" });
};

export const countAhead = ({ now }: Context, modifiers: Modifier[]): number =>
	modifiers.filter(({ to }) => to === null || to >= dayOf(now)).length;

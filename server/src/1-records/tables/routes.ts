import type { Stop } from "@bus-console/domain/contract/routes";
import type { RoadLine } from "@bus-console/domain/geo";
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { newId, paise } from "../../platform/database/columns";
import { operatorId, tenantColumns } from "./operators";

/** One version of a route. It never changes, so a trip keeps the cities, name and stops that it ran with. */
export const routePlans = pgTable(
	"route_plans",
	{
		id: uuid().primaryKey().$defaultFn(newId),
		operatorId: operatorId(),
		routeId: uuid().notNull(),
		origin: text().notNull(),
		destination: text().notNull(),
		nickname: text().notNull(),
		routeKey: text().notNull(),
		distanceKm: doublePrecision().notNull(),
		durationMin: integer().notNull(),
		stops: jsonb().$type<Stop[]>().notNull(),
		roadLine: jsonb().$type<RoadLine>(),
	},
	(table) => [index().on(table.routeId), index().on(table.operatorId)],
);
export type PlanRow = typeof routePlans.$inferSelect;

export const routes = pgTable(
	"routes",
	{
		...tenantColumns(),
		origin: text().notNull(),
		originState: text(),
		destination: text().notNull(),
		destinationState: text(),
		nickname: text().notNull().default(""),
		usualDeparture: text(),
		/** `cityPairKey` of the two cities. */
		routeKey: text().notNull(),
		planId: uuid()
			.notNull()
			.references(() => routePlans.id),
		fare: paise().notNull(),
		archived: boolean().notNull().default(false),
	},
	(table) => [index().on(table.operatorId, table.origin, table.destination, table.id)],
);
export type RouteRow = typeof routes.$inferSelect;

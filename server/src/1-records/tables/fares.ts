import { FARE_EVENT_KINDS } from "@bus-console/domain/contract/fare-schemas";
import { RULE_ADJUSTMENTS } from "@bus-console/domain/fares/adjustment";
import type { DemandStep } from "@bus-console/domain/fares/demand";
import type { RideMove } from "@bus-console/domain/fares/rides";
import type { ClassFare, Tariff } from "@bus-console/domain/fares/tariff";
import type { Paise } from "@bus-console/domain/money";
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant, newId, paise } from "../../platform/database/columns";
import { members } from "./members";
import { operatorId, tenantColumns } from "./operators";
import { routes } from "./routes";
import { trips } from "./trips";

const routeId = () =>
	uuid()
		.notNull()
		.references(() => routes.id, { onDelete: "cascade" });

/** A route's fares beside its standard one. A route has no row until they are first changed. */
export const routeFares = pgTable("route_fares", {
	routeId: routeId().primaryKey(),
	operatorId: operatorId(),
	classFares: jsonb().$type<ClassFare[]>().notNull().default([]),
	demandSteps: jsonb().$type<DemandStep[]>().notNull().default([]),
	/** The present version of its pair fares and city fares. */
	pairSetId: uuid(),
	pairCount: integer().notNull().default(0),
	updatedAt: instant().notNull(),
	editedAt: instant().notNull(),
});

/** One pickup's fares in one version of a route's pairs. A row never changes, and a quote reads just one. */
export const pairFares = pgTable(
	"pair_fares",
	{
		setId: uuid().notNull(),
		fromStopId: uuid().notNull(),
		operatorId: operatorId(),
		routeId: routeId(),
		/** The standard fare when these were saved. Rescaling on reading loses nothing when it goes down and back up. */
		statedAgainst: paise().notNull(),
		drops: jsonb().$type<Record<string, Paise>>().notNull(),
	},
	(table) => [primaryKey({ columns: [table.setId, table.fromStopId] }), index().on(table.routeId)],
);

/** One fare between cities, in the same versions as the pairs. */
export const cityFares = pgTable(
	"city_fares",
	{
		setId: uuid().notNull(),
		/** `cityRideKey` of the two cities. */
		rideKey: text().notNull(),
		operatorId: operatorId(),
		routeId: routeId(),
		from: text("from_city").notNull(),
		to: text("to_city").notNull(),
		statedAgainst: paise().notNull(),
		fare: paise().notNull(),
	},
	(table) => [primaryKey({ columns: [table.setId, table.rideKey] }), index().on(table.routeId)],
);

const modifierColumns = () => ({
	...tenantColumns(),
	name: text().notNull(),
	weekdays: integer().array().notNull(),
	adjustment: text({ enum: RULE_ADJUSTMENTS }).notNull(),
	hundredths: integer().notNull(),
});

export const fareRules = pgTable(
	"fare_rules",
	{ ...modifierColumns(), routeId: routeId(), from: date("first_day"), to: date("last_day") },
	(table) => [index().on(table.routeId, table.to)],
);
export type FareRuleRow = typeof fareRules.$inferSelect;

export const bulkFareChanges = pgTable(
	"bulk_fare_changes",
	{
		...modifierColumns(),
		routeIds: uuid().array().notNull(),
		from: date("first_day").notNull(),
		to: date("last_day").notNull(),
	},
	(table) => [index().on(table.operatorId, table.to), index().on(table.operatorId, table.id)],
);
export type BulkChangeRow = typeof bulkFareChanges.$inferSelect;

/** The fares that a trip started with, written only when its route's fares then change. */
export const keptFares = pgTable(
	"kept_fares",
	{
		tripId: uuid()
			.primaryKey()
			.references(() => trips.id, { onDelete: "cascade" }),
		operatorId: operatorId(),
		pairSetId: uuid(),
		/** Null while only the pairs have changed. */
		tariff: jsonb().$type<Tariff>(),
	},
	(table) => [index().on(table.pairSetId)],
);

/** Routes whose scheduled trips have yet to take a saved fare change. Each row is one transaction's work. */
export const repricings = pgTable(
	"repricings",
	{ id: uuid().primaryKey().$defaultFn(newId), operatorId: operatorId(), routeIds: uuid().array().notNull() },
	(table) => [index().on(table.operatorId)],
);

export const fareEvents = pgTable(
	"fare_events",
	{
		...tenantColumns(),
		routeId: routeId(),
		tripId: uuid(),
		memberId: uuid().references(() => members.id, { onDelete: "set null" }),
		kind: text({ enum: FARE_EVENT_KINDS }).notNull(),
		summary: text().notNull(),
		/** Empty when the summary names them all. */
		moves: jsonb().$type<RideMove[]>().notNull().default([]),
		tripCount: integer().notNull(),
	},
	(table) => [index().on(table.operatorId, table.id), index().on(table.routeId, table.id)],
);

import { BUS_TYPES } from "@bus-console/domain/contract/buses";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { tenantColumns } from "./operators";

export const buses = pgTable(
	"buses",
	{
		...tenantColumns(),
		regNo: text().notNull(),
		name: text().notNull(),
		type: text({ enum: BUS_TYPES }).notNull(),
		ac: boolean().notNull(),
		seats: integer().notNull(),
		amenities: text().array().notNull().default([]),
		description: text().notNull().default(""),
		photoIds: uuid().array().notNull().default([]),
		trackerId: text(),
		active: boolean().notNull().default(true),
		inWorkshop: boolean().notNull().default(false),
	},
	(table) => [
		uniqueIndex().on(table.operatorId, table.regNo),
		uniqueIndex("buses_by_tracker").on(table.operatorId, sql`lower(${table.trackerId})`),
		index().on(table.operatorId, table.name, table.id),
	],
);
export type BusRow = typeof buses.$inferSelect;

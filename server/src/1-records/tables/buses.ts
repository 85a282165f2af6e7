import { BUS_TYPES } from "@bus-console/domain/contract/buses";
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
		active: boolean().notNull().default(true),
	},
	(table) => [
		uniqueIndex().on(table.operatorId, table.regNo),
		index().on(table.operatorId, table.name, table.id),
	],
);
export type BusRow = typeof buses.$inferSelect;

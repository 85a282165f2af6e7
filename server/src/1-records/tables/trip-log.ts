import { TRIP_LOG_KINDS } from "@bus-console/domain/contract/trip-log";
import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, newId } from "../../platform/database/columns";
import { members } from "./members";
import { operatorId } from "./operators";
import { type TripRow, trips } from "./trips";

export type TripBus = Pick<TripRow, "busId" | "busName" | "regNo" | "busType" | "ac">;

/** The fields of a trip that one entry is about. */
export type LoggedFields = Partial<TripBus & Pick<TripRow, "driverMemberId" | "departAt">>;

/** A trip's changes of bus, driver and time. */
export const tripLog = pgTable(
	"trip_log",
	{
		id: uuid().primaryKey().$defaultFn(newId),
		operatorId: operatorId(),
		tripId: uuid()
			.notNull()
			.references(() => trips.id, { onDelete: "cascade" }),
		at: instant().notNull(),
		memberId: uuid().references(() => members.id, { onDelete: "set null" }),
		kind: text({ enum: TRIP_LOG_KINDS }).notNull(),
		before: jsonb().$type<LoggedFields>().notNull(),
		after: jsonb().$type<LoggedFields>().notNull(),
		/** Made on the road, by a trip whose Start still stands. */
		isHandover: boolean().notNull(),
		/** For a bus's handover: the bus that gave the trip up, and how much of the route it had run. */
		relievedBusId: uuid(),
		relievedBusKm: doublePrecision(),
	},
	(table) => [
		index().on(table.tripId, table.id),
		index()
			.on(table.relievedBusId)
			.where(sql`relieved_bus_id is not null`),
	],
);
export type TripLogRow = typeof tripLog.$inferSelect;

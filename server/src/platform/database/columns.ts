import { type Instant, toIso } from "@bus-console/domain/calendar";
import { bigint, customType, uuid } from "drizzle-orm/pg-core";
import { v7 } from "uuid";

/** Ordered by time, which keeps indexes compact and breaks ties in order of creation. */
export const newId = (): string => v7();

export const instant = customType<{ data: Instant; driverData: string }>({
	dataType: () => "timestamp with time zone",
	toDriver: toIso,
	fromDriver: (value) => Date.parse(value),
});

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
	dataType: () => "bytea",
	fromDriver: (value) => Buffer.from(value),
});

export const paise = () => bigint({ mode: "number" });

/** `updatedAt` moves with any change; `editedAt` only when a person edits. */
export const recordColumns = () => ({
	id: uuid().primaryKey().$defaultFn(newId),
	createdAt: instant().notNull(),
	updatedAt: instant().notNull(),
	editedAt: instant().notNull(),
});

import { randomInt } from "node:crypto";

import { type Instant, toIso } from "@bus-console/domain/calendar";
import { CLOCK_SLACK } from "@bus-console/domain/clock-runs";
import { sql } from "drizzle-orm";
import { bigint, customType, smallint, uuid } from "drizzle-orm/pg-core";
import { v7 } from "uuid";

const lastId = { msecs: 0, seq: 0 };

/** Ordered by time, which keeps indexes compact and breaks ties in order of creation. */
export const newId = (): string => {
	const now = Date.now();
	// Left to itself, `v7` would stay at the latest time that a wrong clock ever showed.
	if (now > lastId.msecs || now < lastId.msecs - CLOCK_SLACK)
		Object.assign(lastId, { msecs: now, seq: randomInt(2 ** 30) });
	else lastId.seq++;
	return v7(lastId);
};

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

/** A total is the sum of its lanes. Connections are spread over them, so that sales seldom wait for each other's commit. */
export const lane = () => smallint().notNull().default(0);
export const OWN_LANE = sql`pg_backend_pid() % 32`;

/** `updatedAt` moves with any change; `editedAt` only when a person edits. */
export const recordColumns = () => ({
	id: uuid().primaryKey().$defaultFn(newId),
	createdAt: instant().notNull(),
	updatedAt: instant().notNull(),
	editedAt: instant().notNull(),
});

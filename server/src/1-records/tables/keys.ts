import { isNull, type SQL } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";
import { tenantColumns } from "./operators";

/** On counter sales, and on what any marketplace sent to release 0.2.0 or before. */
export const NO_MARKETPLACE = "";

/** `marketplaceOf` the key that sent the row. */
export const marketplaceColumn = () => text().notNull().default(NO_MARKETPLACE);

const keyColumns = () => ({
	...tenantColumns(),
	name: text().notNull(),
	keyHash: text().notNull().unique(),
	/** The key's last characters, so that an admin can tell which key someone holds. */
	endsWith: text().notNull().default(""),
	revokedAt: instant(),
	/** Null in a key from release 0.2.0 or before. */
	madeByMemberId: uuid(),
	lastUsedAt: instant(),
});

export const channelKeys = pgTable(
	"channel_keys",
	{
		...keyColumns(),
		/** Its marketplace had a key when rows were still stored with `NO_MARKETPLACE`. */
		reachesUnownedRows: boolean().notNull().default(false),
	},
	(table) => [index().on(table.operatorId, table.createdAt, table.id)],
);

export const trackerKeys = pgTable("tracker_keys", keyColumns(), (table) => [
	index().on(table.operatorId, table.createdAt, table.id),
]);

export const KEY_TABLES = [channelKeys, trackerKeys];
export type KeyTable = (typeof KEY_TABLES)[number];

export const isLiveKey = (table: KeyTable): SQL => isNull(table.revokedAt);

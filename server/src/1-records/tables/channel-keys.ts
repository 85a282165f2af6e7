import { isNull } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";
import { tenantColumns } from "./operators";

/** On counter sales, and on what any marketplace sent to release 0.2.0 or before. */
export const NO_MARKETPLACE = "";

/** `marketplaceOf` the key that sent the row. */
export const marketplaceColumn = () => text().notNull().default(NO_MARKETPLACE);

export const channelKeys = pgTable(
	"channel_keys",
	{
		...tenantColumns(),
		name: text().notNull(),
		keyHash: text().notNull().unique(),
		/** The key's last characters, so that an admin can tell which key a marketplace holds. */
		endsWith: text().notNull().default(""),
		revokedAt: instant(),
		/** Null in a key from release 0.2.0 or before. */
		madeByMemberId: uuid(),
		lastUsedAt: instant(),
		/** Its marketplace had a key when rows were still stored with `NO_MARKETPLACE`. */
		reachesUnownedRows: boolean().notNull().default(false),
	},
	(table) => [index().on(table.operatorId, table.createdAt, table.id)],
);
export type ChannelKeyRow = typeof channelKeys.$inferSelect;

export const isLiveKey = isNull(channelKeys.revokedAt);

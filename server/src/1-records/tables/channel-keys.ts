import { index, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";
import { tenantColumns } from "./operators";

export const channelKeys = pgTable(
	"channel_keys",
	{
		...tenantColumns(),
		name: text().notNull(),
		keyHash: text().notNull().unique(),
		/** The key's last characters, so that an admin can tell which key a marketplace holds. */
		endsWith: text().notNull().default(""),
		revokedAt: instant(),
	},
	(table) => [index().on(table.operatorId, table.createdAt, table.id)],
);
export type ChannelKeyRow = typeof channelKeys.$inferSelect;

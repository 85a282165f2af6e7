import { index, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";
import { tenantColumns } from "../operators/tables";

export const channelKeys = pgTable(
	"channel_keys",
	{ ...tenantColumns(), name: text().notNull(), keyHash: text().notNull().unique(), revokedAt: instant() },
	(table) => [index().on(table.operatorId)],
);

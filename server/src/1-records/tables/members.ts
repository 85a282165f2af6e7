import { ROLES } from "@bus-console/domain/contract/endpoint";
import { MEMBER_STATUSES } from "@bus-console/domain/contract/members";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";
import { tenantColumns } from "./operators";
import { users } from "./sign-ins";

export const members = pgTable(
	"members",
	{
		...tenantColumns(),
		userId: uuid().references(() => users.id, { onDelete: "set null" }),
		/** Null only for a driver who joins by code, and who then has a name. */
		email: text(),
		name: text().notNull().default(""),
		phone: text().notNull().default(""),
		role: text({ enum: ROLES }).notNull(),
		status: text({ enum: MEMBER_STATUSES }).notNull(),
		invitationExpiresAt: instant(),
		joinCodeHash: text(),
		joinCodeExpiresAt: instant(),
		/** Counts only for staff. */
		canSell: boolean().notNull().default(false),
		justJoined: boolean().notNull().default(false),
	},
	(table) => [
		uniqueIndex().on(table.operatorId, table.email),
		uniqueIndex("members_one_company")
			.on(table.userId)
			.where(sql`status = 'active'`),
		index().on(table.email),
		uniqueIndex().on(table.joinCodeHash),
	],
);
export type MemberRow = typeof members.$inferSelect;

import { NOTICE_KINDS, type NoticeChoices } from "@bus-console/domain/contract/notices";
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant, newId } from "../../platform/database/columns";
import { members } from "./members";
import { operatorId } from "./operators";

export const notices = pgTable(
	"notices",
	{
		id: uuid().primaryKey().$defaultFn(newId),
		operatorId: operatorId(),
		createdAt: instant().notNull(),
		kind: text({ enum: NOTICE_KINDS }).notNull(),
		/** Names the event, so that it is raised once. */
		key: text().notNull(),
		message: text().notNull(),
		// No foreign keys: a notice must neither lock its subject nor stop it from being deleted.
		tripId: uuid(),
		offerId: uuid(),
		reviewId: uuid(),
		campaignId: uuid(),
		readByMemberIds: uuid().array().notNull().default([]),
	},
	(table) => [
		uniqueIndex().on(table.operatorId, table.key),
		index().on(table.operatorId, table.id),
		index().on(table.createdAt),
	],
);
export type NoticeRow = typeof notices.$inferSelect;

/** A member has a row once they change a choice or mark everything as read. */
export const noticeReaders = pgTable("notice_readers", {
	memberId: uuid()
		.primaryKey()
		.references(() => members.id, { onDelete: "cascade" }),
	operatorId: operatorId(),
	/** A kind that is left out is on. */
	choices: jsonb().$type<NoticeChoices>().notNull().default({}),
	/** Ids are ordered by time, so this one marks every notice up to it as read. */
	readUpToId: uuid(),
});

import { NOTICE_KINDS, type NoticeChoices } from "@bus-console/domain/contract/notices";
import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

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
		/** An urgent alert that has not yet been put in its emails. */
		awaitsEmails: boolean().notNull().default(false),
	},
	(table) => [
		uniqueIndex().on(table.operatorId, table.key),
		index().on(table.operatorId, table.id),
		index().on(table.createdAt),
		index("notices_awaiting_emails")
			.on(table.id)
			.where(sql`awaits_emails`),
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
	wantsEmails: boolean().notNull().default(false),
});

/** The emails of urgent alerts that the mail server has not yet taken. */
export const noticeEmails = pgTable("notice_emails", {
	id: uuid().primaryKey().$defaultFn(newId),
	operatorId: operatorId(),
	memberId: uuid()
		.notNull()
		.references(() => members.id, { onDelete: "cascade" }),
	createdAt: instant().notNull(),
	tryAt: instant().notNull(),
	subject: text().notNull(),
	text: text().notNull(),
});

import { DAY, toIso } from "@bus-console/domain/calendar";
import { noticeEmailEndpoints } from "@bus-console/domain/contract/notice-emails";
import {
	MAX_UNREAD_COUNT,
	type Notice,
	NOTICE_DAYS_KEPT,
	noticeEndpoints,
} from "@bus-console/domain/contract/notices";
import { and, arrayContains, eq, getTableColumns, lt, not, sql } from "drizzle-orm";

import { keyset } from "../../platform/database/keyset";
import { prune } from "../../platform/database/prune";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { noticeReaders, type NoticeRow, notices } from "../../1-records/tables/notices";
import { emailAlerts } from "./emails";
import { readerOf } from "./reader";

const newestFirst = keyset<NoticeRow>({
	by: [notices.id],
	keyOf: (row) => [row.id],
	updatedAt: notices.createdAt,
	descending: true,
});

const noticeView = (row: NoticeRow & { isUnread: boolean }): Notice => {
	const { operatorId, key, readByMemberIds, awaitsEmails, isUnread, ...shown } = row;
	return { ...shown, createdAt: toIso(row.createdAt), updatedAt: toIso(row.createdAt), read: !isUnread };
};

const list = route(noticeEndpoints.list, async ({ db, actor, query, now }) => {
	const { isWanted, isUnread } = await readerOf(db, actor);
	const rows = await db
		.select({ ...getTableColumns(notices), isUnread: sql<boolean>`${isUnread}` })
		.from(notices)
		.where(and(isWanted, query.unread ? isUnread : undefined, newestFirst.where(query)))
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return { ...newestFirst.page(rows, query, noticeView), asOf: toIso(now) };
});

const unreadCount = route(noticeEndpoints.unreadCount, async ({ db, actor }) => {
	const { isWanted, isUnread } = await readerOf(db, actor);
	const rows = await db
		.select({ id: notices.id })
		.from(notices)
		.where(and(isWanted, isUnread))
		.limit(MAX_UNREAD_COUNT);
	return { count: rows.length };
});

const markRead = route(noticeEndpoints.markRead, async ({ db, actor, params }) => {
	await db
		.update(notices)
		.set({ readByMemberIds: sql`array_append(${notices.readByMemberIds}, ${actor.memberId}::uuid)` })
		.where(and(eq(notices.id, params.id), not(arrayContains(notices.readByMemberIds, [actor.memberId]))));
});

const markReadUpTo = route(noticeEndpoints.markReadUpTo, async ({ db, actor, params }) => {
	await db
		.insert(noticeReaders)
		.values({ memberId: actor.memberId, operatorId: actor.operatorId, readUpToId: params.id })
		.onConflictDoUpdate({
			target: noticeReaders.memberId,
			set: { readUpToId: sql`greatest(${noticeReaders.readUpToId}, excluded.read_up_to_id)` },
		});
});

const choices = route(noticeEndpoints.choices, async ({ db, actor }) => (await readerOf(db, actor)).choices);

const choose = route(noticeEndpoints.choose, async ({ db, actor, body }) => {
	await db
		.insert(noticeReaders)
		.values({ memberId: actor.memberId, operatorId: actor.operatorId, choices: body })
		.onConflictDoUpdate({
			target: noticeReaders.memberId,
			set: { choices: sql`${noticeReaders.choices} || excluded.choices` },
		});
	return (await readerOf(db, actor)).choices;
});

const emailChoice = route(noticeEmailEndpoints.read, async ({ db, actor }) => {
	const [reader] = await db.select().from(noticeReaders).where(eq(noticeReaders.memberId, actor.memberId));
	return { isOn: reader?.wantsEmails ?? false };
});

const chooseEmails = route(noticeEmailEndpoints.choose, async ({ db, actor, body }) => {
	const wantsEmails = body.isOn;
	await db
		.insert(noticeReaders)
		.values({ memberId: actor.memberId, operatorId: actor.operatorId, wantsEmails })
		.onConflictDoUpdate({ target: noticeReaders.memberId, set: { wantsEmails } });
	return body;
});

const pruneNotices: Job = {
	name: "prune-notices",
	cron: "40 3 * * *",
	run: async (services) =>
		prune(
			services.database.db,
			notices,
			lt(notices.createdAt, (await trustedTime(services)) - NOTICE_DAYS_KEPT * DAY),
		),
};

export const noticesModule: Module = {
	routes: [list, unreadCount, markRead, markReadUpTo, choices, choose, emailChoice, chooseEmails],
	jobs: [pruneNotices, emailAlerts],
};

import { type NoticeChoices, noticeKindsFor } from "@bus-console/domain/contract/notices";
import { and, arrayContains, eq, gt, gte, inArray, not, type SQL, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { members } from "../../1-records/tables/members";
import { noticeReaders, notices } from "../../1-records/tables/notices";

/** The notices as one member sees them. */
export interface Reader {
	choices: NoticeChoices;
	isWanted: SQL;
	isUnread: SQL;
}

export const readerOf = async (db: Db, actor: MemberActor): Promise<Reader> => {
	const { invitedAt, chosen, readUpToId } = only(
		await db
			.select({
				invitedAt: members.createdAt,
				chosen: noticeReaders.choices,
				readUpToId: noticeReaders.readUpToId,
			})
			.from(members)
			.leftJoin(noticeReaders, eq(noticeReaders.memberId, members.id))
			.where(eq(members.id, actor.memberId)),
	);
	const allowed = noticeKindsFor(actor.role);
	const wanted = allowed.filter((kind) => chosen?.[kind] !== false);
	return {
		choices: Object.fromEntries(allowed.map((kind) => [kind, wanted.includes(kind)])),
		isWanted: sql`${and(ownedBy(notices, actor), inArray(notices.kind, wanted))}`,
		isUnread: sql`${and(
			// A newcomer does not begin with a month of unread notices.
			gte(notices.createdAt, invitedAt),
			readUpToId ? gt(notices.id, readUpToId) : undefined,
			not(arrayContains(notices.readByMemberIds, [actor.memberId])),
		)}`,
	};
};

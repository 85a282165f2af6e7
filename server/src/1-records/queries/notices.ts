import type { Instant } from "@bus-console/domain/calendar";
import { URGENT_KINDS } from "@bus-console/domain/contract/notice-emails";
import type { NoticeKind } from "@bus-console/domain/contract/notices";

import type { Db } from "../../platform/database/database";
import { notices } from "../tables/notices";

export interface NewNotice {
	operatorId: string;
	kind: NoticeKind;
	/** Names the event within its operator, such as `late:<tripId>`. */
	key: string;
	/** A whole sentence that names the bus, trip or offer. */
	message: string;
	tripId?: string | null;
	offerId?: string | null;
	reviewId?: string | null;
	campaignId?: string | null;
}

// Keeps a statement well under PostgreSQL's limit on parameters.
const ROWS_PER_INSERT = 1000;

/** Raises each notice unless one with its key has been raised. */
export const raiseNotices = async (db: Db, raised: readonly NewNotice[], now: Instant): Promise<void> => {
	for (let from = 0; from < raised.length; from += ROWS_PER_INSERT) {
		await db
			.insert(notices)
			.values(
				raised
					.slice(from, from + ROWS_PER_INSERT)
					.map((notice) => ({ ...notice, createdAt: now, awaitsEmails: URGENT_KINDS.includes(notice.kind) })),
			)
			.onConflictDoNothing({ target: [notices.operatorId, notices.key] });
	}
};

import { dayOf, type Instant, monthOf } from "@bus-console/domain/calendar";
import type { NoticeKind } from "@bus-console/domain/contract/notices";
import { and, eq, gt, gte, inArray, isNotNull, not, sql } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import { type Db, readIds } from "../../platform/database/database";
import { prune } from "../../platform/database/prune";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn } from "../../platform/slices";
import { invoices } from "../../1-records/tables/invoices";
import { marketOperators } from "../../1-records/tables/market";
import { noticeReaders, notices } from "../../1-records/tables/notices";
import { mayStillChange, offers, offerSwitches } from "../../1-records/tables/offers";
import { operators } from "../../1-records/tables/operators";
import { tripAlerts } from "../../1-records/tables/tracking";
import { reopenCompany } from "../deletion/close";

/** These come of time passing. The rest tell of something that happened, whatever the clock said. */
const CLOCK_NOTICES: NoticeKind[] = [
	"not_started",
	"late",
	"signal_lost",
	"long_halt",
	"next_trip_at_risk",
	"offer_switched",
];

/** Invoices for months that have not ended are issued again when they do. A paid or final one stays, with those before it. */
const withdrawEarlyInvoices = async (db: Db, now: Instant): Promise<void> => {
	const isSettled = sql`exists (select from invoices later
		where later.operator_id = invoices.operator_id and later.period >= invoices.period
			and (later.paid_at is not null or later.is_final))`;
	await db.delete(invoices).where(and(gte(invoices.period, monthOf(dayOf(now))), not(isSettled)));
};

/** Notices are ordered and marked as read by their ids, which hold the time, so those that stay get new ones. */
const withdrawEarlyNotices = async (db: Db, now: Instant): Promise<void> => {
	const isEarly = gt(notices.createdAt, now);
	await db.update(noticeReaders).set({
		readUpToId: sql`(select id from ${notices} where notices.operator_id = notice_readers.operator_id
			and id <= notice_readers.read_up_to_id and not ${isEarly} order by id desc limit 1)`,
	});
	await prune(db, notices, sql`${isEarly} and ${inArray(notices.kind, CLOCK_NOTICES)}`);
	await eachInTurn((await readIds(db, notices.id, isEarly)).sort(), (id) =>
		db.update(notices).set({ id: newId() }).where(eq(notices.id, id)),
	);
};

/** Takes back what the jobs did ahead of time, outside the trips themselves. */
export const undoJobs = async ({ database, clock }: Services): Promise<void> => {
	const { db } = database;
	const closed = await db
		.select({ operatorId: operators.id })
		.from(operators)
		.where(isNotNull(operators.closedAt));
	await eachInTurn(closed, (tenant) => database.transaction((tx) => reopenCompany(tx, tenant, clock())));
	await withdrawEarlyInvoices(db, clock());
	await withdrawEarlyNotices(db, clock());
	await prune(
		db,
		offerSwitches,
		sql`${gt(offerSwitches.at, clock())} and ${eq(offerSwitches.cause, "clock")}`,
	);
	await db.delete(tripAlerts).where(gt(tripAlerts.since, clock()));
	await db.update(tripAlerts).set({ until: null }).where(gt(tripAlerts.until, clock()));
	// The offers' job passes over those that it has seen expire, and works out the rest afresh.
	await db
		.update(offers)
		.set({ statusInFeed: null })
		.where(and(not(mayStillChange), gte(offers.validTo, dayOf(clock()))));
	await db.delete(marketOperators).where(gt(marketOperators.since, clock()));
};

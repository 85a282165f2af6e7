import { DAY, dayOf, type Instant, MINUTE, toIso } from "@bus-console/domain/calendar";
import { INVITATION_DAYS } from "@bus-console/domain/contract/members";
import { gt, sql } from "drizzle-orm";

import { tablesInOrder } from "../../platform/database/catalogue";
import type { Db } from "../../platform/database/database";
import { dailySales } from "../../1-records/tables/bookings";
import { SESSION_LIFE } from "../auth/sessions";

/** Columns that should not be in the future. A bare name means that column in any table. */
const NEVER_AHEAD = new Set([
	"created_at",
	"updated_at",
	"edited_at",
	"started_at",
	"ended_at",
	"end_received_at",
	"discarded_up_to",
	"booked_at",
	"cancelled_at",
	"ticked_at",
	"last_used_at",
	"revoked_at",
	"paid_at",
	"computed_at",
	"deletion_requested_at",
	"notice_emails.try_at",
	"offer_switches.at",
	"trip_log.at",
]);

/** Columns that are set this far ahead. */
const LIFETIMES: Record<string, number> = {
	"sessions.expires_at": SESSION_LIFE,
	"members.invitation_expires_at": INVITATION_DAYS * DAY,
};

/** A stamp that another process has just written may be a little ahead of this one's clock. */
const SKEW = MINUTE;

const leadOf = (table: string, column: string): number | undefined =>
	NEVER_AHEAD.has(column) || NEVER_AHEAD.has(`${table}.${column}`) ? 0 : LIFETIMES[`${table}.${column}`];

/** A cancellation takes a booking off the total of its `bookedAt`'s day, so the two must move together. */
const moveSalesToToday = async (db: Db, now: Instant): Promise<void> => {
	await db.execute(sql`
		with moved as (delete from ${dailySales} where ${gt(dailySales.day, dayOf(now))} returning *)
		insert into daily_sales (operator_id, day, seats, revenue)
		select operator_id, ${dayOf(now)}::date, sum(seats), sum(revenue) from moved group by 1
		on conflict (operator_id, day, lane) do update
			set seats = daily_sales.seats + excluded.seats, revenue = daily_sales.revenue + excluded.revenue`);
};

/** What people did under a wrong clock stays done. Its true time is unknown, so it is dated now. */
export const bringStampsBack = async (db: Db, now: Instant): Promise<void> => {
	for (const { name: table, columns } of await tablesInOrder(db)) {
		const stamps = columns.flatMap(({ name }) => {
			const lead = leadOf(table, name);
			return lead === undefined ? [] : { column: sql.identifier(name), latest: now + lead };
		});
		if (stamps.length === 0) continue;
		const values = stamps.map(
			({ column, latest }) =>
				sql`${column} = case when ${column} > ${toIso(latest)} then ${toIso(latest)} else ${column} end`,
		);
		const isAhead = stamps.map(({ column, latest }) => sql`${column} > ${toIso(latest + SKEW)}`);
		await db.execute(
			sql`update ${sql.identifier(table)} set ${sql.join(values, sql`, `)} where ${sql.join(isAhead, sql` or `)}`,
		);
	}
	await moveSalesToToday(db, now);
};

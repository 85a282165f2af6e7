import { formatInstant, toIso } from "@bus-console/domain/calendar";
import { tripLogEndpoints } from "@bus-console/domain/contract/trip-log";
import { and, eq, sql, type SQL } from "drizzle-orm";

import { keyset } from "../../platform/database/keyset";
import { route } from "../../platform/http/route";
import { memberName } from "../../1-records/queries/members";
import { members } from "../../1-records/tables/members";
import { type LoggedFields, tripLog, type TripLogRow } from "../../1-records/tables/trip-log";

const newestFirst = keyset<{ entry: TripLogRow }>({
	by: [tripLog.id],
	keyOf: ({ entry }) => [entry.id],
	updatedAt: tripLog.at,
	descending: true,
});

/** Names are looked up on reading, so an erased person is erased here too. */
const nameOf = (memberId: SQL): SQL<string | null> =>
	sql`(select ${memberName} from ${members} where ${members.id} = (${memberId})::uuid)`;

const inWords = (kind: TripLogRow["kind"], fields: LoggedFields, driver: string | null): string => {
	if (kind === "bus") return `${fields.regNo} (${fields.busName})`;
	return kind === "driver" ? (driver ?? "No driver") : formatInstant(fields.departAt ?? 0);
};

export const listTripLog = route(tripLogEndpoints.list, async ({ db, params, query }) => {
	const rows = await db
		.select({
			entry: tripLog,
			by: nameOf(sql`trip_log.member_id`),
			driverBefore: nameOf(sql`trip_log.before ->> 'driverMemberId'`),
			driverAfter: nameOf(sql`trip_log.after ->> 'driverMemberId'`),
		})
		.from(tripLog)
		.where(and(eq(tripLog.tripId, params.id), newestFirst.where(query)))
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, ({ entry, by, driverBefore, driverAfter }) => ({
		id: entry.id,
		at: toIso(entry.at),
		updatedAt: toIso(entry.at),
		by,
		kind: entry.kind,
		before: inWords(entry.kind, entry.before, driverBefore),
		after: inWords(entry.kind, entry.after, driverAfter),
		isHandover: entry.isHandover,
		relievedBusKm: entry.relievedBusKm,
	}));
});

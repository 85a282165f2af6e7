import { hash } from "node:crypto";

import type { FeedPage, FeedQuery } from "@bus-console/domain/contract/channel";
import { id } from "@bus-console/domain/contract/fields";
import { and, getTableName, gte, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

import { type Db, rowsOf, uuidArray } from "../../platform/database/database";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { type ApiError, conflict } from "../../platform/errors";
import type { Marketplace } from "../../1-records/queries/marketplaces";
import {
	asChangeId,
	type FeedTable,
	isVisibleIn,
	canResumeFrom,
	missingFrom,
	type FeedHead,
	readFeedHead,
	type Snapshot,
	snapshotShape,
	transactionId,
} from "./snapshots";

/**
 * A feed is read in rounds. A round sends the rows whose last change is in the snapshot `upTo` and not in the
 * snapshot `since`, and the next round starts from `upTo`. So a change is sent once it has committed, in whatever
 * order transactions commit. The first round has no `since`, and sends what there is.
 */
const positionShape = z.object({
	since: snapshotShape.optional(),
	upTo: snapshotShape.optional(),
	/** The place in the order, and the id, of the last row sent in an unfinished round. */
	after: z.tuple([transactionId, id]).optional(),
});
type Position = z.infer<typeof positionShape>;
type Round = Position & { upTo: Snapshot };
type Key = [place: number, id: string];

export interface Feed<Item> {
	table: FeedTable;
	/** Each marketplace is sent only its own rows, so one's cursor is no use to another. */
	isPerMarketplace?: boolean;
	/** Filters on what never changes in a record. They hold in every round. */
	always?: SQL;
	/** Filters on what can change. They hold only in the first round, or a record could leave the list without the reader hearing. */
	atFirst?: SQL;
	/** An instant that orders the first round, so that an index serves `atFirst`. A row that moves comes in the next. */
	firstOrder?: PgColumn;
	/** The ids, oldest first, of other records that `always` depends on. One that drops out resets the cursor. */
	readScope?(): Promise<string[]>;
	/** For heavy records: how many of these one page may hold, which is at least one. */
	mostPerPage?(ids: string[]): Promise<number>;
	load(which: SQL): Promise<Item[]>;
}

interface Reader {
	db: Db;
	actor: Marketplace;
	query: FeedQuery;
}

/** How a round is sorted, and how a row's `place` in it goes into a cursor and comes back. */
interface Order {
	column: PgColumn;
	toNumber: SQL;
	fromNumber(place: number): SQL;
}

const byChange = (table: FeedTable): Order => ({
	column: table.changeId,
	toNumber: sql`place`,
	fromNumber: asChangeId,
});

const byTime = (column: PgColumn): Order => ({
	column,
	toNumber: sql`(extract(epoch from place) * 1000000)::bigint`,
	fromNumber: (place) => sql`timestamptz 'epoch' + ${place}::float8 * interval '1 microsecond'`,
});

const readKeys = async (
	{ db, actor, query }: Reader,
	{ table, always, atFirst, firstOrder }: Feed<unknown>,
	{ since, upTo, after }: Round,
	count: number,
): Promise<Key[]> => {
	// The first round has no upper end, so it also finds restored rows that carry another database's change ids.
	const ranges = since
		? missingFrom(table, since).map((range) => and(range, isVisibleIn(table, upTo)))
		: [and(atFirst, query.updatedSince ? gte(table.updatedAt, Date.parse(query.updatedSince)) : undefined)];
	const { column, toNumber, fromNumber } = !since && firstOrder ? byTime(firstOrder) : byChange(table);
	const isAfter = after && sql`(${column}, ${table.id}) > (${fromNumber(after[0])}, ${after[1]})`;
	const scans = ranges.map(
		(range) => sql`(select ${column} as place, id from ${table}
			where ${and(ownedBy(table, actor), always, range, isAfter)} order by place, id limit ${count})`,
	);
	const rows = await rowsOf<{ key: string; id: string }>(
		db,
		sql`select ${toNumber}::text as key, id from (${sql.join(scans, sql` union all `)}) found
			order by place, id limit ${count}`,
	);
	return rows.map((row) => [Number(row.key), row.id]);
};

/** Of a fixed size, however many ids. Ids grow with time, so records made after `last` do not alter it. */
const markOf = (scope: string[], last = scope.at(-1) ?? ""): { last: string; digest: string } => ({
	last,
	digest: hash("sha256", scope.filter((scopeId) => scopeId <= last).join(), "base64url"),
});

const syncReset = (reason: string): ApiError =>
	conflict("sync_reset", `${reason} Discard what you hold of this list and read it again without a cursor.`);

const positionOf = (
	{ query: { cursor, syncCursor }, actor }: Reader,
	{ list, owner }: { list: string; owner: string | undefined },
	head: FeedHead,
	scope: string[] = [],
): Position => {
	const sent = cursor || syncCursor;
	if (!sent) return {};
	const shape = positionShape.extend({
		list: z.literal(list),
		lineage: z.string(),
		owner: z.string().optional(),
		mark: z.object({ last: z.string(), digest: z.string() }).optional(),
	});
	const position = decodeCursor(sent, shape, cursor ? "cursor" : "syncCursor");
	if (![position.since, position.upTo].every((snapshot) => canResumeFrom(head, position.lineage, snapshot)))
		throw syncReset("The database was restored after this cursor was made.");
	// A cursor from release 0.2.0 names no owner.
	if (position.owner !== owner && !(position.owner === undefined && actor.reachesUnownedRows))
		throw syncReset("This cursor was made with another marketplace's key.");
	if (position.mark && markOf(scope, position.mark.last).digest !== position.mark.digest)
		throw syncReset("The routes that match these filters have changed.");
	return position;
};

export const readFeed = async <Item extends { id: string }>(
	reader: Reader,
	feed: Feed<Item>,
): Promise<FeedPage<Item>> => {
	const { db, actor, query } = reader;
	const list = `${getTableName(feed.table)} ${actor.operatorId}`;
	const owner = feed.isPerMarketplace ? hash("sha256", actor.marketplace, "base64url") : undefined;
	const head = await readFeedHead(db, feed.table, actor);
	const scope = await feed.readScope?.();
	const ids: string[] = [];

	const advance = async ({ since, upTo = head.snapshot, after }: Position): Promise<Position> => {
		const room = query.limit - ids.length;
		const keys = await readKeys(reader, feed, { since, upTo, after }, room + 1);
		const fresh = keys.slice(0, room).map(([, rowId]) => rowId);
		const most =
			fresh.length > 0 && feed.mostPerPage ? await feed.mostPerPage([...ids, ...fresh]) : query.limit;
		const taken = fresh.slice(0, Math.max(0, most - ids.length));
		ids.push(...taken);
		if (keys.length > taken.length) return { since, upTo, after: keys[taken.length - 1] };
		// A round that began in an earlier call has fallen behind, and the last page must mean "up to date".
		return since && upTo !== head.snapshot ? advance({ since: upTo }) : { since: upTo };
	};
	const position = await advance(positionOf(reader, { list, owner }, head, scope));

	const loaded = ids.length > 0 ? await feed.load(sql`${feed.table.id} = any(${uuidArray(ids)})`) : [];
	const syncCursor = encodeCursor({
		list,
		owner,
		lineage: head.lineage,
		mark: scope && markOf(scope),
		...position,
	});
	return {
		items: loaded.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
		nextCursor: position.upTo ? syncCursor : null,
		syncCursor,
	};
};

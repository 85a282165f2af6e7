import { formatInstant, type Instant } from "@bus-console/domain/calendar";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { RideMoveView } from "@bus-console/domain/contract/ride-fare-schemas";
import type { RideMove } from "@bus-console/domain/fares/rides";
import { formatPaise, type Paise, toRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import type { Db } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { insertMany } from "../../platform/database/many-rows";
import { created, recordView } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { memberName } from "../../1-records/queries/members";
import { fareEvents } from "../../1-records/tables/fares";
import { members } from "../../1-records/tables/members";
import { routes } from "../../1-records/tables/routes";
import type { TripRow } from "../../1-records/tables/trips";

type FareEventRow = typeof fareEvents.$inferSelect;
export type Happening = Pick<FareEventRow, "kind" | "summary"> & { moves?: RideMove[] };
export type Author = Pick<MemberActor, "operatorId" | "memberId">;

const NAMED_IN_SUMMARY = 5;

/** A few rides are named in the summary, and more are kept beside it. Without any, nothing has happened. */
export const movesHappening = (
	kind: "city" | "pair",
	moves: RideMove[],
	lead = "",
): Happening | undefined => {
	if (moves.length === 0) return undefined;
	if (moves.length > NAMED_IN_SUMMARY)
		return { kind, summary: `${lead}${countOf(moves.length, "fare")} changed`, moves };
	const named = moves.map(
		({ from, to, before, after }) =>
			`${from} to ${to} ${formatPaise(before)} → ${after === null ? "removed" : formatPaise(after)}`,
	);
	return { kind, summary: lead + named.join("; ") };
};

export const moveView = ({ from, to, before, after }: RideMove): RideMoveView => ({
	from,
	to,
	before: toRupees(before),
	after: after === null ? null : toRupees(after),
});

export const recordFareEvents = async (
	db: Db,
	{ operatorId, memberId }: Author,
	events: (Happening & { routeId: string; tripId?: string; tripCount: number })[],
	now: Instant,
): Promise<void> => {
	await insertMany(
		db,
		fareEvents,
		events.map((event) => ({ ...event, operatorId, memberId, ...created(now) })),
	);
};

/** For a fare set by hand on a trip, or handed back to its route when `isByHand` is false. */
export const recordTripFare = (
	db: Db,
	actor: Author,
	trip: Pick<TripRow, "id" | "routeId" | "departAt">,
	{ before, after, isByHand }: { before: Paise | null; after: Paise; isByHand: boolean },
	now: Instant,
): Promise<void> => {
	const move = [before, after].flatMap((fare) => (fare === null ? [] : formatPaise(fare))).join(" → ");
	const summary = `Trip of ${formatInstant(trip.departAt)} ${isByHand ? "set by hand" : "back on the route's fare"}: ${move}`;
	const event = { routeId: trip.routeId, tripId: trip.id, kind: "hand_set", summary, tripCount: 1 } as const;
	return recordFareEvents(db, actor, [event], now);
};

const { moves: allMoves, ...listedColumns } = getTableColumns(fareEvents);

const newestFirst = keyset<{ event: { id: string } }>({
	by: [fareEvents.id],
	keyOf: ({ event }) => [event.id],
	updatedAt: fareEvents.updatedAt,
	descending: true,
});

const list = route(fareEndpoints.history, async ({ db, actor, query }) => {
	const rows = await db
		.select({
			event: { ...listedColumns, moveCount: sql<number>`jsonb_array_length(${allMoves})` },
			origin: routes.origin,
			destination: routes.destination,
			nickname: routes.nickname,
			by: memberName,
		})
		.from(fareEvents)
		.innerJoin(routes, eq(routes.id, fareEvents.routeId))
		.leftJoin(members, eq(members.id, fareEvents.memberId))
		.where(
			and(
				ownedBy(fareEvents, actor),
				query.routeId ? eq(fareEvents.routeId, query.routeId) : undefined,
				newestFirst.where(query),
			),
		)
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, ({ event, by, ...cities }) => {
		const { routeId, tripId, kind, summary, moveCount, tripCount } = event;
		return {
			...recordView(event),
			routeId,
			route: routeLabel(cities),
			tripId,
			kind,
			summary,
			moveCount,
			by,
			tripCount,
		};
	});
});

const readMoves = route(fareEndpoints.eventMoves, async ({ db, params }) => {
	const { moves } = found(await db.select().from(fareEvents).where(eq(fareEvents.id, params.id)));
	return { moves: moves.map(moveView) };
});

export const historyRoutes: Route[] = [list, readMoves];

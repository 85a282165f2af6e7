import { formatInstant, type Instant } from "@bus-console/domain/calendar";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatPaise, type Paise } from "@bus-console/domain/money";
import { and, eq } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import type { Db } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created, recordView } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { memberName } from "../../1-records/queries/members";
import { fareEvents } from "../../1-records/tables/fares";
import { members } from "../../1-records/tables/members";
import { routes } from "../../1-records/tables/routes";
import type { TripRow } from "../../1-records/tables/trips";

type FareEventRow = typeof fareEvents.$inferSelect;
export type Happening = Pick<FareEventRow, "kind" | "summary">;
export type Author = Pick<MemberActor, "operatorId" | "memberId">;

export const recordFareEvents = async (
	db: Db,
	{ operatorId, memberId }: Author,
	events: (Happening & { routeId: string; tripId?: string; tripCount: number })[],
	now: Instant,
): Promise<void> => {
	if (events.length === 0) return;
	await db
		.insert(fareEvents)
		.values(events.map((event) => ({ ...event, operatorId, memberId, ...created(now) })));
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

const newestFirst = keyset<{ event: FareEventRow }>({
	by: [fareEvents.id],
	keyOf: ({ event }) => [event.id],
	updatedAt: fareEvents.updatedAt,
	descending: true,
});

export const listHistory = route(fareEndpoints.history, async ({ db, actor, query }) => {
	const rows = await db
		.select({
			event: fareEvents,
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
		const { routeId, tripId, kind, summary, tripCount } = event;
		return { ...recordView(event), routeId, route: routeLabel(cities), tripId, kind, summary, by, tripCount };
	});
});

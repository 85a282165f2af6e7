import { type Instant, toIso } from "@bus-console/domain/calendar";
import type { LinkedTrip } from "@bus-console/domain/contract/tracking-links";
import { type SharedProgress, visibleThrough } from "@bus-console/domain/links/visibility";
import { NOTHING_LEARNED } from "@bus-console/domain/tracking/learning";
import { and, eq, isNull, sql } from "drizzle-orm";

import { batched } from "../../platform/batch";
import { type Db, oncePer } from "../../platform/database/database";
import { hasIdAmong } from "../../1-records/queries/trips";
import { bookings } from "../../1-records/tables/bookings";
import { operators } from "../../1-records/tables/operators";
import { trackingLinks } from "../../1-records/tables/tracking-links";
import { progressView } from "../tracking/views";
import { type WatchedTrip, watchTrips } from "../tracking/watch";

const company = { companyName: operators.name, companyPhone: operators.phone };

const selectLinks = (db: Db) =>
	db
		.select({
			token: bookings.trackingToken,
			tripId: bookings.tripId,
			fromStopId: sql<string | null>`${bookings.fromStopId}`,
			toStopId: sql<string | null>`${bookings.toStopId}`,
			ticketCancelledAt: bookings.cancelledAt,
			...company,
		})
		.from(bookings)
		.innerJoin(operators, and(eq(operators.id, bookings.operatorId), isNull(operators.closedAt)))
		.where(sql`${bookings.trackingToken} = any(${sql.placeholder("tokens")})`)
		.unionAll(
			db
				.select({
					token: trackingLinks.token,
					tripId: trackingLinks.tripId,
					fromStopId: sql<string | null>`null`,
					toStopId: trackingLinks.stopId,
					ticketCancelledAt: sql<Instant | null>`null`,
					...company,
				})
				.from(trackingLinks)
				.innerJoin(operators, and(eq(operators.id, trackingLinks.operatorId), isNull(operators.closedAt)))
				.where(sql`${trackingLinks.token} = any(${sql.placeholder("tokens")})`),
		);

const sharedProgressOf = (watched: WatchedTrip): SharedProgress => {
	const { state, position, place, stops } = progressView(watched, NOTHING_LEARNED);
	const { departAt, arriveAt, endedAt } = watched.trip;
	const planned = watched.tracked.course.stops;
	const withLandmarks = stops.map((stop, index) => ({ ...stop, landmark: planned[index]!.landmark ?? "" }));
	return { state, position, place, stops: withLandmarks, departAt, arriveAt, endedAt };
};

export interface OpenedLink {
	tripId: string;
	view: LinkedTrip;
}

/** Reads that arrive together share their queries, so any number of them hold one connection. `db` must be the pool. */
export const linkReader = oncePer((db: Db) => {
	const byTokens = selectLinks(db).prepare("tracking_links");
	return batched(async (reads: { token: string; now: Instant }[]) => {
		const { now } = reads.at(-1)!;
		const links = await byTokens.execute({ tokens: reads.map(({ token }) => token) });
		const tripIds = [...new Set(links.map(({ tripId }) => tripId))];
		const opened = new Map<string, OpenedLink>();
		for (const watched of tripIds.length > 0 ? await watchTrips(db, hasIdAmong(tripIds), now) : []) {
			const { trip, origin, destination, regNo } = watched;
			const progress = sharedProgressOf(watched);
			const facts = {
				state: trip.state,
				origin,
				destination,
				regNo,
				departAt: toIso(trip.departAt),
				now: toIso(now),
			};
			for (const link of links.filter(({ tripId }) => tripId === trip.id)) {
				const { token, tripId, companyName, companyPhone } = link;
				const visible = visibleThrough(link, progress, now);
				if (visible) opened.set(token, { tripId, view: { ...facts, ...visible, companyName, companyPhone } });
			}
		}
		return reads.map(({ token }) => opened.get(token));
	});
});

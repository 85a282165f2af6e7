import { toIso } from "@bus-console/domain/calendar";
import { offerEndpoints, STANDING_STATES } from "@bus-console/domain/contract/offers";
import type { PageQuery } from "@bus-console/domain/contract/paging";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { standingOf } from "@bus-console/domain/offers/standing";
import { isInForce } from "@bus-console/domain/offers/switches";
import { covers } from "@bus-console/domain/offers/terms";
import { and, eq } from "drizzle-orm";

import { referencedRows } from "../../platform/access/tenancy";
import { only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { found, invalid } from "../../platform/http/errors";
import { route } from "../../platform/http/route";
import { routes } from "../routes/tables";
import { lockTrip, hasIdAmong, touchTrips } from "../trips/queries";
import { trips } from "../trips/tables";
import { loadOfferBook } from "./book";
import {
	isInSeasonOf,
	isOpenFrom,
	offerTripViews,
	readOfferedTrips,
	type TripWithOffers,
} from "./offered-trips";
import { readOffer } from "./queries";
import { recordFlips } from "./switches";
import { offerSwitches, tripOffers } from "./tables";

const TRIPS_PER_READ = 200;

const byDeparture = keyset<TripWithOffers>({
	by: [trips.departAt, trips.id],
	keyOf: (trip) => [trip.departAt, trip.id],
	updatedAt: trips.updatedAt,
});

const latestFirst = keyset<{ entry: { at: number; id: string } }>({
	by: [offerSwitches.at, offerSwitches.id],
	keyOf: ({ entry }) => [entry.at, entry.id],
	updatedAt: offerSwitches.at,
	descending: true,
});

const tripsOfOffer = route(offerEndpoints.trips, async ({ db, actor, params, query, now }) => {
	const offer = await readOffer(db, params.id);
	const covered: TripWithOffers[] = [];
	// `covers` is not SQL, so the season is read a page at a time until enough trips pass it.
	let cursor: string | null | undefined = query.cursor;
	while (cursor !== null && covered.length <= query.limit) {
		const slice: PageQuery = { ...query, cursor, limit: TRIPS_PER_READ };
		const which = and(isOpenFrom(actor, now), isInSeasonOf(offer), byDeparture.where(slice));
		const read = byDeparture.page(
			await readOfferedTrips(db, which).limit(slice.limit + 1),
			slice,
			(trip) => trip,
		);
		covered.push(...read.items.filter((trip) => covers(offer, trip)));
		cursor = read.nextCursor;
	}
	const page = byDeparture.page(covered, query, (trip) => trip);
	return {
		...page,
		items: await offerTripViews(db, offer, await loadOfferBook(db, actor, now), page.items, now),
	};
});

const offersOfTrip = route(offerEndpoints.ofTrip, async ({ db, actor, params, now }) => {
	const trip = found(await readOfferedTrips(db, hasIdAmong([params.id])));
	const book = await loadOfferBook(db, actor, now);
	const items = book
		.filter((offer) => offer.setting === "active" && covers(offer, trip))
		.map((offer) => ({
			id: offer.id,
			name: offer.name,
			segment: offer.segment,
			...standingOf(offer, book, trip, now),
		}))
		.filter(({ state }) => state !== "closed")
		.sort(
			(a, b) =>
				STANDING_STATES.indexOf(a.state) - STANDING_STATES.indexOf(b.state) || a.offerFare - b.offerFare,
		);
	return { items };
});

const history = route(offerEndpoints.switches, async ({ db, params, query }) => {
	const rows = await db
		.select({
			entry: offerSwitches,
			origin: routes.origin,
			destination: routes.destination,
			departAt: trips.departAt,
		})
		.from(offerSwitches)
		.innerJoin(trips, eq(trips.id, offerSwitches.tripId))
		.innerJoin(routes, eq(routes.id, trips.routeId))
		.where(and(eq(offerSwitches.offerId, params.id), latestFirst.where(query)))
		.orderBy(...latestFirst.order)
		.limit(query.limit + 1);
	return latestFirst.page(
		rows,
		query,
		({ entry: { operatorId, offerId, at, ...entry }, departAt, ...names }) => ({
			...entry,
			...names,
			departAt: toIso(departAt),
			occupancyPct: occupancyPct(entry),
			at: toIso(at),
			updatedAt: toIso(at),
		}),
	);
});

const pauseForTrip = route(
	offerEndpoints.pauseForTrip,
	async ({ db, actor, params, body: { tripId, paused }, now }) => {
		await referencedRows(db, actor, {
			table: trips,
			ids: [tripId],
			field: "tripId",
			message: "Choose one of your trips",
		});
		await lockTrip(db, tripId);
		const offer = await readOffer(db, params.id);
		const before = only(await readOfferedTrips(db, hasIdAmong([tripId])));
		if (before.pausedOfferIds.includes(offer.id) === paused) return;
		if (paused && !covers(offer, before)) throw invalid({ tripId: "This offer does not cover that trip" });

		const pausedOfferIds = paused
			? [...before.pausedOfferIds, offer.id]
			: before.pausedOfferIds.filter((id) => id !== offer.id);
		await db
			.insert(tripOffers)
			.values({ tripId, operatorId: actor.operatorId, pausedOfferIds })
			.onConflictDoUpdate({ target: tripOffers.tripId, set: { pausedOfferIds } });
		const trip = { ...before, pausedOfferIds };
		await touchTrips(db, [trip], now);
		const isOn = isInForce(offer, trip, now);
		if (isOn !== isInForce(offer, before, now))
			await recordFlips(db, actor, [{ offer, trip, isOn }], "by_hand", now);
	},
);

export const boardRoutes = [tripsOfOffer, offersOfTrip, history, pauseForTrip];

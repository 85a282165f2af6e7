import { toIso } from "@bus-console/domain/calendar";
import { offerEndpoints, STANDING_STATES } from "@bus-console/domain/contract/offers";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { standingOf } from "@bus-console/domain/offers/standing";
import { covers } from "@bus-console/domain/offers/terms";
import { and, eq } from "drizzle-orm";

import { keyset } from "../../platform/database/keyset";
import { referencedRows } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { route } from "../../platform/http/route";
import { byDeparture, readTrip } from "../../1-records/queries/trips";
import { offerSwitches } from "../../1-records/tables/offers";
import { routePlans } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { findOfferedTrips, isOpenFrom, mayBeCovered } from "../../2-pricing/offered-trips";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { readOffer } from "./queries";
import { offerTripViews } from "./trip-views";

const latestFirst = keyset<{ entry: { at: number; id: string } }>({
	by: [offerSwitches.at, offerSwitches.id],
	keyOf: ({ entry }) => [entry.at, entry.id],
	updatedAt: offerSwitches.at,
	descending: true,
});

const tripsOfOffer = route(offerEndpoints.trips, async ({ db, actor, params, query, now }) => {
	const offer = await readOffer(db, params.id);
	const which = and(isOpenFrom(actor, now), mayBeCovered(offer), byDeparture.where(query));
	const covered = await findOfferedTrips(db, which, (trip) => covers(offer, trip), query.limit + 1);
	const page = byDeparture.page(covered, query, (trip) => trip);
	return {
		...page,
		items: await offerTripViews(db, offer, await loadCurrentOffers(db, actor, now), page.items, now),
	};
});

const offersOfTrip = route(offerEndpoints.ofTrip, async ({ db, actor, params, now }) => {
	const trip = await readTrip(db, params.id);
	const current = await loadCurrentOffers(db, actor, now);
	const items = current
		.filter((offer) => offer.setting === "active" && covers(offer, trip))
		.map((offer) => ({
			id: offer.id,
			name: offer.name,
			segment: offer.segment,
			...standingOf(offer, current, trip, now),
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
			origin: routePlans.origin,
			destination: routePlans.destination,
			departAt: trips.departAt,
		})
		.from(offerSwitches)
		.innerJoin(trips, eq(trips.id, offerSwitches.tripId))
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.where(and(eq(offerSwitches.offerId, params.id), latestFirst.where(query)))
		.orderBy(...latestFirst.order)
		.limit(query.limit + 1);
	return latestFirst.page(
		rows,
		query,
		({ entry: { operatorId, offerId, action, at, ...entry }, departAt, ...names }) => ({
			...entry,
			tripId: entry.tripId!,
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
		const offer = await readOffer(db, params.id);
		await changeTrip(db, tripId, { now, cause: "by_hand" }, (trip) => {
			if (trip.pausedOfferIds.includes(offer.id) === paused) return undefined;
			if (paused && !covers(offer, trip)) throw invalid({ tripId: "This offer does not cover that trip" });
			const others = trip.pausedOfferIds.filter((id) => id !== offer.id);
			return { set: { pausedOfferIds: paused ? [...others, offer.id] : others } };
		});
	},
);

export const boardRoutes = [tripsOfOffer, offersOfTrip, history, pauseForTrip];

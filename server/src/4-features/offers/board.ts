import { offerEndpoints, STANDING_STATES } from "@bus-console/domain/contract/offers";
import { standingOf } from "@bus-console/domain/offers/standing";
import { isInForce, resumedOn } from "@bus-console/domain/offers/switches";
import { covers } from "@bus-console/domain/offers/terms";
import { and, gte } from "drizzle-orm";

import { ownedBy, referencedRows } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { route } from "../../platform/http/route";
import { readTrip } from "../../1-records/queries/trips";
import { trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { isCovered, readOfferedPage } from "../../2-pricing/offered-trips";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { readOffer } from "./queries";
import { offerTripViews } from "./trip-views";

const tripsOfOffer = route(offerEndpoints.trips, async ({ db, actor, params, query, now }) => {
	const offer = await readOffer(db, params.id);
	const page = await readOfferedPage(
		db,
		and(ownedBy(trips, actor), gte(trips.departAt, now), isCovered(offer)),
		query,
	);
	return {
		...page,
		items: await offerTripViews(db, offer, await loadCurrentOffers(db, actor, now), page.items, now),
	};
});

const offersOfTrip = route(offerEndpoints.ofTrip, async ({ db, actor, params, now }) => {
	const trip = await readTrip(db, params.id);
	const current = await loadCurrentOffers(db, actor, now);
	const items = current
		.filter((offer) => covers(offer, trip))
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
			const isPaused = trip.pausedOfferIds.includes(offer.id);
			if (paused && !isPaused && !covers(offer, trip))
				throw invalid({ tripId: "This offer does not cover that trip" });
			const wouldComeOn = !isInForce(offer, trip, now) && isInForce(offer, resumedOn(trip, offer), now);
			const hasEffect = paused ? !isPaused : isPaused || wouldComeOn;
			return hasEffect ? { byHand: { offer, action: paused ? "paused" : "resumed" } } : undefined;
		});
	},
);

export const boardRoutes = [tripsOfOffer, offersOfTrip, pauseForTrip];

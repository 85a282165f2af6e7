import { type Instant, toIso } from "@bus-console/domain/calendar";
import type { OfferTrip } from "@bus-console/domain/contract/offers";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { standingOf } from "@bus-console/domain/offers/standing";
import type { NamedTerms } from "@bus-console/domain/offers/terms";

import type { Db } from "../../platform/database/database";
import { readRouteNames } from "../../1-records/queries/routes";
import type { CurrentOffers } from "../../2-pricing/current-offers";
import type { TripWithOffers } from "../../2-pricing/offered-trips";

/** How an offer stands on each of these trips. */
export const offerTripViews = async (
	db: Db,
	offer: NamedTerms,
	current: CurrentOffers,
	shown: TripWithOffers[],
	now: Instant,
): Promise<OfferTrip[]> => {
	const names = await readRouteNames(
		db,
		shown.map((trip) => trip.routeId),
	);
	return shown.map((trip) => ({
		id: trip.id,
		tripId: trip.id,
		...names.get(trip.routeId)!,
		departAt: toIso(trip.departAt),
		seats: trip.seats,
		seatsSold: trip.seatsSold,
		occupancyPct: occupancyPct(trip),
		...standingOf(offer, current, trip, now),
	}));
};

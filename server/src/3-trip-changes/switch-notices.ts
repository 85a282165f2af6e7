import type { Instant } from "@bus-console/domain/calendar";
import type { HandAction, SwitchCause } from "@bus-console/domain/contract/offers";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { countOf } from "@bus-console/domain/words";

import { newId } from "../platform/database/columns";
import type { Db } from "../platform/database/database";
import { type NewNotice, raiseNotices } from "../1-records/queries/notices";
import { readRouteNames } from "../1-records/queries/routes";
import type { OfferRow } from "../1-records/tables/offers";
import type { TripWithOffers } from "../2-pricing/offered-trips";

export interface Flip {
	offer: OfferRow;
	trip: TripWithOffers;
	isOn: boolean;
	cause: SwitchCause;
	action?: HandAction;
}

/** Whoever did these is looking at the result already. */
const QUIET_CAUSES: SwitchCause[] = ["offer_saved", "trip_created", "by_hand"];

/** One notice for each offer and direction, however many trips switched together. */
export const raiseFlipNotices = async (db: Db, flips: Flip[], now: Instant): Promise<void> => {
	const groups = new Map<string, { first: Flip; count: number }>();
	for (const flip of flips.filter(({ cause }) => !QUIET_CAUSES.includes(cause))) {
		const key = `${flip.offer.id} ${flip.isOn}`;
		const { first = flip, count = 0 } = groups.get(key) ?? {};
		groups.set(key, { first, count: count + 1 });
	}

	const names = await readRouteNames(
		db,
		[...groups.values()].map(({ first }) => first.trip.routeId),
	);
	const raised = [...groups.values()].map(({ first: { offer, trip, isOn }, count }): NewNotice => {
		const where =
			count === 1
				? `${tripLabel({ ...trip, ...names.get(trip.routeId)! })}, at ${occupancyPct(trip)}% sold`
				: countOf(count, "trip");
		return {
			operatorId: offer.operatorId,
			kind: "offer_switched",
			key: `offer_switched:${newId()}`,
			message: `${offer.name} switched ${isOn ? "on" : "off"} for ${where}.`,
			offerId: offer.id,
			tripId: count === 1 ? trip.id : null,
		};
	});
	await raiseNotices(db, raised, now);
};

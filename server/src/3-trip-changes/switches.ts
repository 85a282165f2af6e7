import type { Instant } from "@bus-console/domain/calendar";
import type { HandAction, SwitchCause } from "@bus-console/domain/contract/offers";
import {
	areSameSwitches,
	flipsBetween,
	isInForce,
	resumedOn,
	stepSwitches,
} from "@bus-console/domain/offers/switches";
import { placeInWindow, switchesItself } from "@bus-console/domain/offers/terms";
import { sql } from "drizzle-orm";

import { type Db, uuidArray } from "../platform/database/database";
import { insertMany } from "../platform/database/many-rows";
import { touched } from "../platform/database/records";
import { type OfferRow, offers, offerSwitches } from "../1-records/tables/offers";
import type { TripRow } from "../1-records/tables/trips";
import type { CurrentOffers } from "../2-pricing/current-offers";
import { type Flip, raiseFlipNotices } from "./switch-notices";
import type { Rewrite } from "./write-trips";

/** One transaction steps about this many switches at most, since each may add a row to the history. */
const SWITCHES_AT_ONCE = 1000;

export const tripsSteppedAtOnce = (current: CurrentOffers): number => {
	const automatic = current.filter(switchesItself);
	const onRoute = new Map<string, number>();
	for (const id of automatic.flatMap(({ routeIds }) => routeIds)) onRoute.set(id, (onRoute.get(id) ?? 0) + 1);
	const onEveryRoute = automatic.filter(({ routeIds }) => routeIds.length === 0).length;
	return Math.ceil(SWITCHES_AT_ONCE / (onEveryRoute + Math.max(0, ...onRoute.values())));
};

export interface HandChange {
	/** An admin pauses or resumes an offer for this trip. */
	byHand?: { offer: OfferRow; action: HandAction };
}

/** Why a switch was behind: the trip was already in the window when it or the offer was saved, or has entered it since. */
const causeOfCatchingUp = (offer: OfferRow, trip: TripRow): SwitchCause => {
	if (placeInWindow(offer, trip.departAt, Math.max(offer.editedAt, trip.createdAt)) !== "inside")
		return "clock";
	return trip.createdAt > offer.editedAt ? "trip_created" : "offer_saved";
};

/** An empty bus that has never been stepped comes out the same whenever it is, so the job can do it. */
const canWait = ({ after }: Rewrite): boolean =>
	after.seatsSold === 0 && Object.keys(after.switches).length === 0;

/** A switch goes on moving during a pause, but gives no discount, so the history leaves it out. */
const isFelt = ({ offer, trip }: Flip): boolean =>
	offer.setting === "active" && !trip.pausedOfferIds.includes(offer.id);

/** Gives each `after` its switches. A trip is first stepped as it was, since a window or a save may have left it behind. */
export const stepOffersOn = (
	rewrites: (Rewrite & HandChange)[],
	current: CurrentOffers,
	{ now, cause = "clock" }: { now: Instant; cause?: SwitchCause },
): Flip[] => {
	const automatic = current.filter(switchesItself);
	const due =
		rewrites.length > 1 && rewrites.length > tripsSteppedAtOnce(automatic)
			? rewrites.filter((rewrite) => !canWait(rewrite))
			: rewrites;
	return due.flatMap(({ trip, after, byHand }): Flip[] => {
		const caughtUp = cause === "trip_created" ? trip.switches : stepSwitches(automatic, trip, now);
		let next = { ...after, switches: caughtUp };
		if (byHand?.action === "resumed") next = resumedOn(next, byHand.offer);
		if (byHand)
			after.pausedOfferIds =
				byHand.action === "paused" ? [...next.pausedOfferIds, byHand.offer.id] : next.pausedOfferIds;
		const switches = stepSwitches(automatic, next, now);
		if (!areSameSwitches(trip.switches, switches)) after.switches = switches;

		const earlier = flipsBetween(automatic, trip.switches, caughtUp)
			.map((flip) => ({ ...flip, trip, cause: causeOfCatchingUp(flip.offer, trip) }))
			.filter(isFelt);
		if (byHand)
			return [...earlier, { ...byHand, isOn: isInForce(byHand.offer, after, now), trip: after, cause }];
		const own = flipsBetween(automatic, caughtUp, switches).map((flip) => ({ ...flip, trip: after, cause }));
		return [...earlier, ...own.filter(isFelt)];
	});
};

export const writeSwitchHistory = (db: Db, flips: Flip[], now: Instant): Promise<void> =>
	insertMany(
		db,
		offerSwitches,
		flips.map(({ offer, trip, isOn, cause, action }) => ({
			operatorId: offer.operatorId,
			offerId: offer.id,
			tripId: trip.id,
			isOn,
			cause,
			action,
			seats: trip.seats,
			seatsSold: trip.seatsSold,
			at: now,
		})),
	);

/** Adds to the history, raises notices, and shows the offers to the channel as changed, since their status may have. */
export const recordFlips = async (db: Db, flips: Flip[], now: Instant): Promise<void> => {
	if (flips.length === 0) return;
	const offerIds = [...new Set(flips.map(({ offer }) => offer.id))];
	await db
		.update(offers)
		.set({ statusInFeed: null, ...touched(offers, now) })
		.where(
			sql`${offers.id} in (select id from offers where id = any(${uuidArray(offerIds)}) order by id for no key update)`,
		);
	await writeSwitchHistory(db, flips, now);
	await raiseFlipNotices(db, flips, now);
};

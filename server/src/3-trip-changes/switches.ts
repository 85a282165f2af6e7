import type { Instant } from "@bus-console/domain/calendar";
import type { SwitchCause } from "@bus-console/domain/contract/offers";
import { areSameSwitches, flipsBetween, isInForce, stepSwitches } from "@bus-console/domain/offers/switches";
import { placeInWindow, switchesItself } from "@bus-console/domain/offers/terms";
import { sql } from "drizzle-orm";

import { type Db, uuidArray } from "../platform/database/database";
import { touched } from "../platform/database/records";
import { eachSlice } from "../platform/slices";
import { type OfferRow, offers, offerSwitches } from "../1-records/tables/offers";
import type { TripRow } from "../1-records/tables/trips";
import type { CurrentOffers } from "../2-pricing/current-offers";
import { type Flip, raiseFlipNotices } from "./switch-notices";
import type { Rewrite } from "./write-trips";

/** Keeps a statement well under the limit on parameters. */
const ROWS_PER_INSERT = 1000;

/** Why a switch was behind: the offer was saved with the trip already in its window, or the window has opened since. */
const causeOfCatchingUp = (offer: OfferRow, trip: TripRow): SwitchCause =>
	placeInWindow(offer, trip.departAt, offer.editedAt) === "inside" ? "offer_saved" : "clock";

/** Gives each `after` its switches. A trip is first stepped as it was, since a window or a save may have left it behind. */
export const stepOffersOn = (
	rewrites: Rewrite[],
	current: CurrentOffers,
	{ now, cause = "clock" }: { now: Instant; cause?: SwitchCause },
): Flip[] => {
	const automatic = current.filter(switchesItself);
	return rewrites.flatMap(({ trip, after }): Flip[] => {
		const caughtUp = cause === "trip_created" ? trip.switches : stepSwitches(automatic, trip, now);
		const switches = stepSwitches(automatic, { ...after, switches: caughtUp }, now);
		if (!areSameSwitches(trip.switches, switches)) after.switches = switches;
		const pauses =
			trip.pausedOfferIds === after.pausedOfferIds
				? []
				: current.filter((offer) => isInForce(offer, trip, now) !== isInForce(offer, after, now));
		return [
			...flipsBetween(automatic, trip.switches, caughtUp).map((flip) => ({
				...flip,
				trip,
				cause: causeOfCatchingUp(flip.offer, trip),
			})),
			...flipsBetween(automatic, caughtUp, switches).map((flip) => ({ ...flip, trip: after, cause })),
			...pauses.map((offer) => ({ offer, isOn: isInForce(offer, after, now), trip: after, cause })),
		];
	});
};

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
	await eachSlice(flips, ROWS_PER_INSERT, (chunk) =>
		db.insert(offerSwitches).values(
			chunk.map(({ offer, trip, isOn, cause }) => ({
				operatorId: trip.operatorId,
				offerId: offer.id,
				tripId: trip.id,
				isOn,
				cause,
				seats: trip.seats,
				seatsSold: trip.seatsSold,
				at: now,
			})),
		),
	);
	await raiseFlipNotices(db, flips, now);
};

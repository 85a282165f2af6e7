import type { Instant } from "@bus-console/domain/calendar";
import type { SwitchCause } from "@bus-console/domain/contract/offers";
import { areSameSwitches, beginsOn, stepSwitches, type Switches } from "@bus-console/domain/offers/switches";
import { switchesItself } from "@bus-console/domain/offers/terms";
import { sql } from "drizzle-orm";

import type { Tenant } from "../../platform/access/tenancy";
import { type Db, uuidArray } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import type { Services } from "../../platform/services";
import { eachSlice } from "../../platform/slices";
import { hasIdAmong, holdTrips, touchTrips } from "../trips/queries";
import { loadOfferBook, type OfferBook } from "./book";
import { announceFlips, type Flip } from "./notices";
import { readOfferedTrips, type TripWithOffers } from "./offered-trips";
import { offers, offerSwitches, tripOffers } from "./tables";

/** Keeps a statement well under the limit on parameters. */
const ROWS_PER_INSERT = 1000;
const TRIPS_PER_SLICE = 100;

/** Adds to the history, raises notices, and shows the offers to the channel as changed, since their status may have. */
export const recordFlips = async (
	db: Db,
	{ operatorId }: Tenant,
	flips: Flip[],
	cause: SwitchCause,
	now: Instant,
): Promise<void> => {
	if (flips.length === 0) return;
	const offerIds = [...new Set(flips.map(({ offer }) => offer.id))];
	await db
		.update(offers)
		.set({ announcedStatus: null, ...touched(offers, now) })
		.where(
			sql`${offers.id} in (select id from offers where id = any(${uuidArray(offerIds)}) order by id for no key update)`,
		);
	await eachSlice(flips, ROWS_PER_INSERT, (chunk) =>
		db.insert(offerSwitches).values(
			chunk.map(({ offer, trip, isOn }) => ({
				operatorId,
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
	await announceFlips(db, flips, cause, now);
};

/** Stores the switches that `step` gives each locked trip. Writes nothing where they are as they were. */
export const storeSwitches = async (
	db: Db,
	tenant: Tenant,
	{
		book,
		offered,
		cause,
		now,
	}: { book: OfferBook; offered: TripWithOffers[]; cause: SwitchCause; now: Instant },
	step = (trip: TripWithOffers): Switches => stepSwitches(book, trip, now),
): Promise<TripWithOffers[]> => {
	const flips: Flip[] = [];
	const changed: TripWithOffers[] = [];
	const stepped = offered.map((before) => {
		const trip = { ...before, switches: step(before) };
		if (areSameSwitches(before.switches, trip.switches)) return before;
		changed.push(trip);
		for (const offer of book) {
			const isOn = trip.switches[offer.id];
			if (isOn !== undefined && isOn !== (before.switches[offer.id] ?? beginsOn(offer)))
				flips.push({ offer, trip, isOn });
		}
		return trip;
	});

	await eachSlice(changed, ROWS_PER_INSERT, (chunk) =>
		db
			.insert(tripOffers)
			.values(chunk.map(({ id, switches }) => ({ tripId: id, operatorId: tenant.operatorId, switches })))
			.onConflictDoUpdate({ target: tripOffers.tripId, set: { switches: sql`excluded.switches` } }),
	);
	await touchTrips(db, changed, now);
	await recordFlips(db, tenant, flips, cause, now);
	return stepped;
};

/** The trips that `storeSwitches` did not write, and so did not touch. */
export const leftAsTheyWere = (offered: TripWithOffers[], stepped: TripWithOffers[]): TripWithOffers[] =>
	offered.filter((trip, index) => trip === stepped[index]);

/**
 * Steps the switches of these trips as they now are in the database. They must be locked.
 * Before a change of bus, call it with "clock" too: a window may have opened since the job last ran.
 */
export const stepOfferSwitches = async (
	db: Db,
	tenant: Tenant,
	tripIds: readonly string[],
	cause: SwitchCause,
	now: Instant,
): Promise<void> => {
	if (tripIds.length === 0) return;
	const book = await loadOfferBook(db, tenant, now);
	if (book.some(switchesItself))
		await storeSwitches(db, tenant, {
			book,
			offered: await readOfferedTrips(db, hasIdAmong(tripIds)),
			cause,
			now,
		});
};

/** Steps the trips by the clock and shows every one to the channel as changed, a few to a transaction. */
export const stepAndTouchInSlices = (
	{ database, clock }: Services,
	tenant: Tenant,
	tripIds: readonly string[],
): Promise<void> =>
	eachSlice(tripIds, TRIPS_PER_SLICE, (ids) =>
		database.transaction(async (db) => {
			await holdTrips(db, ids);
			const now = clock();
			const book = await loadOfferBook(db, tenant, now);
			const offered = await readOfferedTrips(db, hasIdAmong(ids));
			const stepped = await storeSwitches(db, tenant, { book, offered, cause: "clock", now });
			await touchTrips(db, leftAsTheyWere(offered, stepped), now);
		}),
	);

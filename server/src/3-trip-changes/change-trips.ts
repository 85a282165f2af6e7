import { dayOf, type Instant } from "@bus-console/domain/calendar";
import type { SwitchCause } from "@bus-console/domain/contract/offers";
import type { Switches } from "@bus-console/domain/offers/switches";
import { inArray, type SQL } from "drizzle-orm";

import type { Db } from "../platform/database/database";
import { created } from "../platform/database/records";
import { isAmong } from "../1-records/queries/trips";
import type { BookingRow } from "../1-records/tables/bookings";
import { keptFares } from "../1-records/tables/fares";
import { tripLog } from "../1-records/tables/trip-log";
import { type TripRow, trips } from "../1-records/tables/trips";
import { type CurrentOffers, loadCurrentOffers } from "../2-pricing/current-offers";
import { earliestDay, loadTariffs, pricingOf } from "../2-pricing/tariffs";
import { addToSalesTotals, type BookingChange, takingsByTrip, writeBookings } from "./bookings";
import { raiseFullNotices } from "./full-notices";
import { type LockedTrip, lockTrip, lockTrips, type TripKey } from "./locked-trips";
import { type HandChange, recordFlips, stepOffersOn } from "./switches";
import { writeLog } from "./write-log";
import { type Rewrite, writeTrips } from "./write-trips";

/** The fields that the operation works out for itself. */
type Derived = "travelDate" | "seatsSold" | "revenue" | "switches" | "updatedAt" | "editedAt" | "changeId";
type Fixed = "id" | "operatorId" | "routeId" | "seriesId" | "createdAt";
export type TripFields = Partial<Omit<TripRow, Derived | Fixed>>;

/** What to do to one trip. With nothing but `trip`, its offers are stepped and the channel is shown it again. */
export interface TripChange extends BookingChange, HandChange {
	set?: TripFields;
	/** Its route's fares have changed. A new bus, day or state needs no telling. */
	reprice?: boolean;
	/** With a new bus on the road: how much of the route is behind the trip. */
	doneKm?: number;
	/** Switches that the trip had lost. They are stepped from here, and getting them back is no event. */
	switchesFrom?: Switches;
	/** The offers that priced the sale, read under the trip's lock. */
	offers?: CurrentOffers;
}

export interface ChangeContext {
	now: Instant;
	/** What an offer's history says, if the change switches it. */
	cause?: SwitchCause;
	/** The member whom the trip's log names. */
	by?: string;
	/** A person edited the trip itself, which makes a form opened earlier stale. */
	isEdit?: boolean;
}

export interface ChangedTrips {
	changed: Rewrite[];
	sold: BookingRow[];
}

const PRICED_BY = ["busType", "ac", "travelDate", "fareSetByHand", "state"] as const;

const reprice = async (db: Db, rewrites: (Rewrite & TripChange)[]): Promise<void> => {
	const due = rewrites
		.filter(({ trip, after, reprice }) => reprice || PRICED_BY.some((field) => trip[field] !== after[field]))
		.map(({ after }) => after)
		.filter(({ state }) => state === "scheduled");
	if (!due[0]) return;
	const routeIds = [...new Set(due.map(({ routeId }) => routeId))];
	const tariffs = await loadTariffs(db, due[0], routeIds, earliestDay(due, due[0].travelDate));
	for (const trip of due) Object.assign(trip, pricingOf(tariffs, trip));
};

/** A trip that is scheduled again follows its route's fares, and no longer has handovers. */
const forgetStarts = async (db: Db, rewrites: Rewrite[]): Promise<void> => {
	const ids = rewrites.flatMap(({ trip, after }) =>
		after.state === "scheduled" && trip.state !== "scheduled" ? trip.id : [],
	);
	if (ids.length === 0) return;
	await db.delete(keptFares).where(inArray(keptFares.tripId, ids));
	await db
		.update(tripLog)
		.set({ isHandover: false, relievedBusId: null, relievedBusKm: null })
		.where(inArray(tripLog.tripId, ids));
};

const applyChanges = async (db: Db, changes: TripChange[], context: ChangeContext): Promise<ChangedTrips> => {
	const { now } = context;
	if (!changes[0]) return { changed: [], sold: [] };

	const moves = await writeBookings(db, changes, now);
	const takings = takingsByTrip(moves);
	const changed = changes.map((change) => {
		const next = { ...change.trip, ...change.set };
		const { seats = 0, revenue = 0 } = takings.get(next.id) ?? {};
		const derived = {
			travelDate: dayOf(next.departAt),
			switches: change.switchesFrom ?? next.switches,
			seatsSold: next.seatsSold + seats,
			revenue: next.revenue + revenue,
		};
		return { ...change, after: { ...next, ...derived } };
	});
	await reprice(db, changed);
	const toStep = changed.map((change) =>
		change.switchesFrom ? { ...change, trip: { ...change.trip, ...change.after } } : change,
	);
	const offers = changes[0].offers ?? (await loadCurrentOffers(db, changes[0].trip, now));
	const flips = stepOffersOn(toStep, offers, context);

	await writeTrips(db, changed, context);
	await forgetStarts(db, changed);
	await writeLog(db, changed, context);
	await recordFlips(db, flips, now);
	await raiseFullNotices(db, changed, now);
	// Last, because another sale of this operator may be waiting for the same lane of the day's total.
	await addToSalesTotals(db, moves);
	return { changed, sold: moves.flatMap(({ booking, sign }) => (sign > 0 ? booking : [])) };
};

/**
 * The only way to change trips. It locks those of one operator that `which` finds, and asks `decide` what to do to
 * them. It then books and cancels, reprices, steps the offers, writes the trips and their logs, and updates the totals.
 */
export const changeTrips = async (
	db: Db,
	which: SQL | undefined,
	context: ChangeContext,
	decide: (locked: LockedTrip[]) => TripChange[] | Promise<TripChange[]>,
): Promise<ChangedTrips> => applyChanges(db, await decide(await lockTrips(db, which)), context);

/** `changeTrips` for one trip, which must exist. `decide` may answer that there is nothing to do. */
export const changeTrip = async (
	db: Db,
	key: TripKey,
	context: ChangeContext,
	decide: (
		trip: LockedTrip,
	) => Omit<TripChange, "trip"> | undefined | Promise<Omit<TripChange, "trip"> | undefined>,
): Promise<ChangedTrips> => {
	const trip = await lockTrip(db, key);
	const change = await decide(trip);
	return applyChanges(db, change ? [{ trip, ...change }] : [], context);
};

/** For `decide`: the same change to every trip. */
export const toEach =
	(change: Omit<TripChange, "trip"> = {}) =>
	(locked: LockedTrip[]): TripChange[] =>
		locked.map((trip) => ({ trip, ...change }));

export type NewTrip = Omit<typeof trips.$inferInsert, Derived | "id" | "createdAt"> & { id: string };

/** Stores new trips, and gives them their fares and switches. */
export const addTrips = async (db: Db, rows: NewTrip[], now: Instant): Promise<TripRow[]> => {
	await db
		.insert(trips)
		.values(rows.map((row) => ({ ...row, travelDate: dayOf(row.departAt), ...created(now) })));
	const { changed } = await changeTrips(
		db,
		isAmong(rows),
		{ now, cause: "trip_created" },
		toEach({ reprice: true }),
	);
	return changed.map(({ after }) => after);
};

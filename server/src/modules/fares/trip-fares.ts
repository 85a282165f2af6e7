import type { Day, Instant } from "@bus-console/domain/calendar";
import type { BusClass } from "@bus-console/domain/contract/buses";
import { baseFareOf } from "@bus-console/domain/fares/tariff";
import type { Paise } from "@bus-console/domain/money";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import { type Db, uuidArray } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { buses } from "../buses/tables";
import { isOpenTrip, type TripRow, trips } from "../trips/tables";
import { keptFares } from "./tables";
import { loadTariffs, tariffOf, type Tariffs } from "./tariffs";

export interface FareBook {
	/** The fare of a trip that has none set by hand. */
	baseFare(trip: { routeId: string; bus: BusClass; travelDate: Day }): Paise;
}

export const fareBookOf = (tariffs: Tariffs): FareBook => ({
	baseFare: ({ routeId, bus, travelDate }) => baseFareOf(tariffOf(tariffs, routeId), bus, travelDate),
});

/** Pass `since`, the earliest travel date to be priced, to leave out the rules that ended before it. */
export const loadFareBook = async (
	db: Db,
	tenant: Tenant,
	routeIds: string[],
	since?: Day,
): Promise<FareBook> => fareBookOf(await loadTariffs(db, tenant, routeIds, since));

export type OpenTrip = Pick<
	TripRow,
	"id" | "routeId" | "state" | "departAt" | "travelDate" | "baseFare" | "fareSetByHand" | "seatsSold"
> & { bus: BusClass };

/** Scheduled and running trips, in id order. Locking them makes a sale see either the old fares or the new. */
export const selectOpenTrips = (
	db: Db,
	tenant: Tenant,
	which: SQL,
	{ lock }: { lock: boolean },
): Promise<OpenTrip[]> => {
	const { id, routeId, state, departAt, travelDate, baseFare, fareSetByHand, seatsSold } = trips;
	const bus = { type: buses.type, ac: buses.ac };
	const query = db
		.select({ id, routeId, state, departAt, travelDate, baseFare, fareSetByHand, seatsSold, bus })
		.from(trips)
		.innerJoin(buses, eq(buses.id, trips.busId))
		.where(and(ownedBy(trips, tenant), which, isOpenTrip))
		.orderBy(trips.id);
	return lock ? query.for("no key update", { of: trips }) : query;
};

export const isScheduled = (trip: OpenTrip): boolean => trip.state === "scheduled";

export const earliestDay = (days: Day[], latest: Day): Day =>
	days.reduce((earliest, day) => (day < earliest ? day : earliest), latest);

export interface Repricing {
	trip: OpenTrip;
	fare: Paise;
}

/** The trips whose fare `book` would change. */
export const repricingsOf = (open: OpenTrip[], book: FareBook): Repricing[] =>
	open
		.filter((trip) => isScheduled(trip) && !trip.fareSetByHand)
		.map((trip) => ({ trip, fare: book.baseFare(trip) }))
		.filter(({ trip, fare }) => fare !== trip.baseFare);

/** One statement, however many trips. They must be locked. */
export const writeRepricings = async (db: Db, repricings: Repricing[], now: Instant): Promise<void> => {
	if (repricings.length === 0) return;
	const ids = uuidArray(repricings.map(({ trip }) => trip.id));
	const fares = sql`${sql.param(repricings.map(({ fare }) => fare))}::int[]`;
	await db
		.update(trips)
		.set({ baseFare: sql`repriced.fare`, ...touched(trips, now) })
		.from(sql`unnest(${ids}, ${fares}) as repriced (trip_id, fare)`)
		.where(sql`${trips.id} = repriced.trip_id`);
};

/** A trip whose Start was undone follows its route's fares again. */
export const forgetKeptFares = async (db: Db, scheduled: OpenTrip[]): Promise<void> => {
	await db
		.delete(keptFares)
		.where(sql`${keptFares.tripId} = any(${uuidArray(scheduled.map(({ id }) => id))})`);
};

/** Works out the fare afresh for the scheduled trips among `which` that have none set by hand. The operator must be locked. */
export const repriceTrips = async (db: Db, tenant: Tenant, which: SQL, now: Instant): Promise<void> => {
	const scheduled = (await selectOpenTrips(db, tenant, which, { lock: true })).filter(isScheduled);
	if (!scheduled[0]) return;
	const routeIds = [...new Set(scheduled.map(({ routeId }) => routeId))];
	const since = earliestDay(
		scheduled.map(({ travelDate }) => travelDate),
		scheduled[0].travelDate,
	);
	await forgetKeptFares(db, scheduled);
	await writeRepricings(db, repricingsOf(scheduled, await loadFareBook(db, tenant, routeIds, since)), now);
};

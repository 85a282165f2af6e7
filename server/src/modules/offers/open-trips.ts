import { isDeepStrictEqual } from "node:util";

import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, or, type SQL, sql } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import { boundedCache } from "../../platform/bounded-cache";
import { type Db, readIds } from "../../platform/database/database";
import {
	asChangeId,
	leadsTo,
	missingFrom,
	type Present,
	readPresent,
} from "../../platform/database/snapshots";
import { eachSlice } from "../../platform/slices";
import { hasIdAmong } from "../trips/queries";
import { isOpenTripOfFleet, trips } from "../trips/tables";
import { readOfferedTrips, type TripWithOffers } from "./offered-trips";

const TRIPS_PER_READ = 500;

type OpenTrips = readonly TripWithOffers[];

/** Holds at least every change in its snapshot. It is never altered, so requests can share it. */
interface Copy extends Pick<Present, "snapshot" | "lineage"> {
	open: OpenTrips;
}

/** Counted in trips. About 40 MB. */
const copies = boundedCache<Copy>(200_000, ({ open }) => 1 + open.length);

const byDeparture = (a: TripWithOffers, b: TripWithOffers): number =>
	a.departAt - b.departAt || (a.id < b.id ? -1 : 1);

/** Thousands of trips have a few values between them. Holding each once saves memory, and makes counting quicker. */
const sharingValues = (): ((trip: TripWithOffers) => TripWithOffers) => {
	const known = new Map<string, unknown>();
	const shared = <Value>(value: Value): Value => {
		const key = JSON.stringify(value);
		if (!known.has(key)) known.set(key, value);
		return known.get(key) as Value;
	};
	return (trip) => ({
		...trip,
		routeId: shared(trip.routeId),
		travelDate: shared(trip.travelDate),
		state: shared(trip.state),
		switches: shared(trip.switches),
		pausedOfferIds: shared(trip.pausedOfferIds),
	});
};

/** The ids come first and in one statement, so a trip that moves meanwhile is neither missed nor read twice. */
const withFresh = async (db: Db, known: OpenTrips, ids: string[]): Promise<OpenTrips> => {
	if (ids.length === 0) return known;
	const changed = new Set(ids);
	const open = known.filter(({ id }) => !changed.has(id));
	const compact = sharingValues();
	await eachSlice(ids, TRIPS_PER_READ, async (slice) => {
		open.push(
			...(await readOfferedTrips(db, hasIdAmong(slice))).filter(({ state }) => isOpen(state)).map(compact),
		);
	});
	return open.sort(byDeparture);
};

/** Rows restored from another database can carry change ids that this one has yet to reach. */
const isFromThisPast = sql`${trips.changeId} < (select pg_snapshot_xmax(pg_current_snapshot()))`;

const changedSince = ({ snapshot }: Copy, { ownChange }: Present): SQL | undefined =>
	or(
		...missingFrom(trips, snapshot).map((range) => and(range, isFromThisPast)),
		ownChange === null ? undefined : eq(trips.changeId, asChangeId(ownChange)),
	);

/**
 * An operator's scheduled and running trips, in order of departure. The process keeps them, and each call reads only
 * those that any process has changed since, so it is never stale and costs little however large the fleet.
 */
export const readOpenTrips = async (db: Db, tenant: Tenant): Promise<OpenTrips> => {
	const kept = copies.get(tenant.operatorId);
	const present = await readPresent(db, trips, tenant);
	const copy = kept && leadsTo(present, kept.lineage, kept.snapshot) ? kept : undefined;
	const isWriting = present.ownChange !== null;
	if (copy && !isWriting && isDeepStrictEqual(copy.snapshot, present.snapshot)) return copy.open;

	const toRead = and(ownedBy(trips, tenant), copy ? changedSince(copy, present) : isOpenTripOfFleet);
	const open = await withFresh(db, copy?.open ?? [], await readIds(db, trips.id, toRead));
	// What this transaction has written may yet be rolled back.
	if (!isWriting) copies.set(tenant.operatorId, { ...present, open });
	return open;
};

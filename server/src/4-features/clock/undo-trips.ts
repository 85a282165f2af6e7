import type { Instant } from "@bus-console/domain/calendar";
import { type Switches, switchKey } from "@bus-console/domain/offers/switches";
import { isOpen, lifecycleAsOf } from "@bus-console/domain/trips/lifecycle";
import { and, desc, eq, gt, inArray, lte, ne, or, sql } from "drizzle-orm";

import { type Db, readIds } from "../../platform/database/database";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn, eachSlice } from "../../platform/slices";
import { buses } from "../../1-records/tables/buses";
import { members } from "../../1-records/tables/members";
import { offers, offerSwitches } from "../../1-records/tables/offers";
import { operators } from "../../1-records/tables/operators";
import { routes } from "../../1-records/tables/routes";
import { isOpenTrip, trips } from "../../1-records/tables/trips";
import { changeTrips, type TripChange } from "../../3-trip-changes/change-trips";
import { latestEdits } from "../trips/run";

const TRIPS_PER_SLICE = 100;

/** A trip forgets a switch once the offer or its window seems to be over. The offers' history still has it. */
const readLoggedSwitches = async (db: Db, ids: string[], now: Instant): Promise<Map<string, Switches>> => {
	const { tripId, offerId, isOn, at } = offerSwitches;
	const rows = await db
		.selectDistinctOn([tripId, offerId], {
			tripId: sql<string>`${tripId}`,
			isOn,
			id: offers.id,
			resets: offers.resets,
		})
		.from(offerSwitches)
		.innerJoin(offers, eq(offers.id, offerId))
		.where(and(inArray(tripId, ids), lte(at, now), ne(offerSwitches.cause, "by_hand")))
		.orderBy(tripId, offerId, desc(at), desc(offerSwitches.id));
	const byTrip = new Map<string, Switches>();
	for (const row of rows) byTrip.set(row.tripId, { ...byTrip.get(row.tripId), [switchKey(row)]: row.isOn });
	return byTrip;
};

/** The trips whose route, bus or driver was edited under the wrong clock, when they seemed too late to follow. */
const findLeftBehind = async (db: Db, ids: string[], now: Instant): Promise<Set<string>> => {
	const rows = await db
		.select({ id: trips.id })
		.from(trips)
		.innerJoin(routes, eq(routes.id, trips.routeId))
		.innerJoin(buses, eq(buses.id, trips.busId))
		.leftJoin(members, eq(members.id, trips.driverMemberId))
		.where(
			and(inArray(trips.id, ids), or(...[routes, buses, members].map(({ editedAt }) => gt(editedAt, now)))),
		);
	return new Set(rows.map(({ id }) => id));
};

const undoSlice = async (db: Db, tenant: Tenant, ids: string[], now: Instant): Promise<void> => {
	await lockOperator(db, tenant);
	await changeTrips(db, inArray(trips.id, ids), { now }, async (locked) => {
		const [logged, leftBehind] = [await readLoggedSwitches(db, ids, now), await findLeftBehind(db, ids, now)];
		const changes: TripChange[] = [];
		for (const trip of locked) {
			const run = lifecycleAsOf(trip, now);
			if (!isOpen(run.state ?? trip.state)) continue;
			const edits = run.state === "scheduled" && leftBehind.has(trip.id) ? await latestEdits(db, trip) : {};
			changes.push({
				trip,
				set: { ...run, ...edits },
				switchesFrom: { ...logged.get(trip.id), ...trip.switches },
			});
		}
		return changes;
	});
};

/** Takes back the starts and ends that were not yet due, and shows every open trip to the channel again. */
export const undoTripChanges = async ({ database, clock }: Services): Promise<void> => {
	const { db } = database;
	await eachInTurn(await db.select({ operatorId: operators.id }).from(operators), async (tenant) => {
		const ids = await readIds(
			db,
			trips.id,
			and(ownedBy(trips, tenant), or(isOpenTrip, gt(trips.endedAt, clock()))),
		);
		await eachSlice(ids, TRIPS_PER_SLICE, (slice) =>
			database.transaction((tx) => undoSlice(tx, tenant, slice, clock())),
		);
	});
};

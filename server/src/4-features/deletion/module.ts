import { type Instant, toIso, toIsoOrNull } from "@bus-console/domain/calendar";
import { type Deletion, deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { lateTripsCancelTime, purgeTime } from "@bus-console/domain/deletion";
import { and, eq, gt } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import type { Db } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { lockOperator, ownedBy } from "../../platform/database/tenancy";
import { conflict } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { readOperator } from "../../1-records/queries/operators";
import { operators } from "../../1-records/tables/operators";
import { routePlans } from "../../1-records/tables/routes";
import { isOpenTripOfFleet, trips } from "../../1-records/tables/trips";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { erasePerson } from "./erase-person";
import { carryOutDeletions } from "./purge";

const LISTED_TRIPS = 200;

const readDeletion = async (db: Db, actor: MemberActor, now: Instant): Promise<Deletion> => {
	const { deletionRequestedAt } = await readOperator(db, actor);
	const purgeAt = purgeTime(deletionRequestedAt ?? now);
	const isSold = and(ownedBy(trips, actor), isOpenTripOfFleet, gt(trips.seatsSold, 0));
	const sold = await db
		.select({
			id: trips.id,
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
			departAt: trips.departAt,
			seatsSold: trips.seatsSold,
		})
		.from(trips)
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.where(isSold)
		.orderBy(trips.departAt)
		.limit(LISTED_TRIPS);
	return {
		requestedAt: toIsoOrNull(deletionRequestedAt),
		cancelsAt: toIso(lateTripsCancelTime(deletionRequestedAt ?? now)),
		purgeAt: toIso(purgeAt),
		soldTripCount: await db.$count(trips, isSold),
		soldTrips: sold.map((trip) => ({
			...trip,
			departAt: toIso(trip.departAt),
			willBeCancelled: trip.departAt >= purgeAt,
		})),
	};
};

/** The open trips are touched too, so that a marketplace following changes sees them go off sale or come back. */
const setRequestedAt = async (
	db: Db,
	actor: MemberActor,
	deletionRequestedAt: Instant | null,
	now: Instant,
): Promise<void> => {
	await changeTrips(db, and(ownedBy(trips, actor), isOpenTripOfFleet), { now }, toEach());
	await db
		.update(operators)
		.set({ deletionRequestedAt, ...touched(operators, now) })
		.where(eq(operators.id, actor.operatorId));
};

const read = route(deletionEndpoints.read, ({ db, actor, now }) => readDeletion(db, actor, now));

const request = route(deletionEndpoints.request, async ({ db, actor, now }) => {
	await lockOperator(db, actor);
	if ((await readOperator(db, actor)).deletionRequestedAt === null) await setRequestedAt(db, actor, now, now);
	return readDeletion(db, actor, now);
});

const withdraw = route(deletionEndpoints.withdraw, async ({ db, actor, now, services }) => {
	await lockOperator(db, actor);
	const { deletionRequestedAt } = await readOperator(db, actor);
	if (deletionRequestedAt === null) return;
	// The time after the wait for the lock, which the purge may have held.
	if (services.clock() >= purgeTime(deletionRequestedAt))
		throw conflict("too_late", "The time to withdraw has passed, and the data is being deleted.");
	await setRequestedAt(db, actor, null, now);
});

const eraseAccount = route(deletionEndpoints.eraseAccount, ({ db, actor, now }) =>
	erasePerson(db, actor, now),
);

export const deletionModule: Module = {
	routes: [read, request, withdraw, eraseAccount],
	jobs: [carryOutDeletions],
};

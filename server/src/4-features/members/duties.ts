import { toIsoOrNull } from "@bus-console/domain/calendar";
import { type Duties, MAX_LISTED_DUTIES } from "@bus-console/domain/contract/members";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { and, desc, eq, ne, type SQL } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { buses } from "../../1-records/tables/buses";
import { channelKeys, isLiveKey, type KeyTable, trackerKeys } from "../../1-records/tables/keys";
import { type MemberRow, members } from "../../1-records/tables/members";
import { routePlans, routes } from "../../1-records/tables/routes";
import { isOpenTrip, isRunningTrip, trips } from "../../1-records/tables/trips";

const countOthers = (db: Db, member: MemberRow, which: SQL | undefined): Promise<number> =>
	db.$count(members, and(ownedBy(members, member), ne(members.id, member.id), which));

export const isLastAdmin = async (db: Db, member: MemberRow): Promise<boolean> =>
	member.role === "admin" &&
	member.status === "active" &&
	(await countOthers(db, member, and(eq(members.role, "admin"), eq(members.status, "active")))) === 0;

/** As when someone makes a company while they wait for their invitation. */
export const isAloneInEmptyCompany = async (db: Db, member: MemberRow): Promise<boolean> =>
	(await countOthers(db, member, ne(members.status, "removed"))) === 0 &&
	(await db.$count(buses, ownedBy(buses, member))) === 0 &&
	(await db.$count(routes, ownedBy(routes, member))) === 0;

export const isLiveKeyOf = (keys: KeyTable, member: MemberRow): SQL | undefined =>
	and(ownedBy(keys, member), eq(keys.madeByMemberId, member.id), isLiveKey(keys));

export const readTripsOf = async (
	db: Db,
	member: MemberRow,
): Promise<Pick<Duties, "tripCount" | "trips">> => {
	const isTheirs = and(eq(trips.driverMemberId, member.id), isOpenTrip);
	const { origin, destination, nickname } = routePlans;
	const first = await db
		.select({ id: trips.id, state: trips.state, departAt: trips.departAt, origin, destination, nickname })
		.from(trips)
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.where(isTheirs)
		.orderBy(desc(isRunningTrip), trips.departAt)
		.limit(MAX_LISTED_DUTIES);
	return {
		tripCount: await db.$count(trips, isTheirs),
		trips: first.map((trip) => ({
			id: trip.id,
			label: tripLabel(trip),
			isRunning: trip.state === "in_progress",
		})),
	};
};

export const readDuties = async (db: Db, member: MemberRow): Promise<Duties> => {
	const keysIn = async (table: KeyTable, kind: "channel" | "tracker"): Promise<Duties["keys"]> => {
		const keys = await db.select().from(table).where(isLiveKeyOf(table, member)).orderBy(table.id);
		return keys.map(({ id, name, lastUsedAt }) => ({ id, kind, name, lastUsedAt: toIsoOrNull(lastUsedAt) }));
	};
	return {
		...(await readTripsOf(db, member)),
		keys: [...(await keysIn(channelKeys, "channel")), ...(await keysIn(trackerKeys, "tracker"))],
		isLastAdmin: await isLastAdmin(db, member),
		isAlone: await isAloneInEmptyCompany(db, member),
	};
};

import type { Role } from "@bus-console/domain/contract/endpoint";
import type { Trip } from "@bus-console/domain/contract/trips";
import { fareOnSale, type SteppedTrip } from "@bus-console/domain/fares/demand";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { members } from "../tables/members";
import { routePlans } from "../tables/routes";
import { isOpenTrip, trips } from "../tables/trips";
import { mayDrive, memberName } from "./members";

/** A trip as the database sends it: ready for the wire, but for its money and occupancy. */
type StoredTrip = Omit<Trip, "occupancyPct" | "fareOnSale"> & SteppedTrip & { revenue: Paise };

const iso = (column: SQLWrapper): SQL =>
	sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const FIELDS: Record<keyof StoredTrip, SQLWrapper> = {
	id: trips.id,
	createdAt: iso(trips.createdAt),
	updatedAt: iso(trips.updatedAt),
	operatorId: trips.operatorId,
	routeId: trips.routeId,
	origin: routePlans.origin,
	destination: routePlans.destination,
	nickname: routePlans.nickname,
	busId: trips.busId,
	busName: trips.busName,
	regNo: trips.regNo,
	busType: trips.busType,
	ac: trips.ac,
	driverMemberId: trips.driverMemberId,
	driverName: memberName,
	needsDriver: sql`${isOpenTrip} and (${mayDrive}) is not true`,
	seriesId: trips.seriesId,
	departAt: iso(trips.departAt),
	arriveAt: iso(trips.arriveAt),
	state: trips.state,
	startedAt: iso(trips.startedAt),
	endedAt: iso(trips.endedAt),
	endedAutomatically: trips.endedAutomatically,
	untracked: trips.untracked,
	seats: trips.seats,
	seatsSold: trips.seatsSold,
	baseFare: trips.baseFare,
	fareSetByHand: trips.fareSetByHand,
	demandSteps: trips.demandSteps,
	revenue: trips.revenue,
};
const COLUMNS = sql.join(
	Object.entries(FIELDS).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
	sql`, `,
);

/**
 * Trips by departure, each as one JSON value: parsing that is several times cheaper than mapping its columns.
 * The limit applies before the joins, so they see one page of trips.
 */
export const selectTrips = (
	db: Db,
	which: SQL | undefined,
	{ isLatestFirst = false, limit = sql`all` as SQLWrapper } = {},
) => {
	const order = isLatestFirst ? sql`trips.depart_at desc, trips.id desc` : sql`trips.depart_at, trips.id`;
	return db.select({ trip: sql<StoredTrip>`to_json(named)` }).from(sql`(
		select ${COLUMNS}
		from (select * from trips where ${which} order by ${order} limit ${limit}) trips
		join ${routePlans} on ${routePlans.id} = ${trips.planId}
		left join ${members} on ${members.id} = ${trips.driverMemberId}
		order by ${order}) named`);
};

/** Finishes a row of `selectTrips` in place. */
export const tripView = ({ trip }: { trip: StoredTrip }, role: Role): Trip => {
	const isDriver = role === "driver";
	return Object.assign(trip, {
		occupancyPct: occupancyPct(trip),
		baseFare: isDriver ? undefined : toRupees(trip.baseFare),
		fareOnSale: isDriver ? undefined : toRupees(isOpen(trip.state) ? fareOnSale(trip) : trip.baseFare),
		demandSteps: undefined,
		fareSetByHand: isDriver ? undefined : trip.fareSetByHand,
		revenue: isDriver ? undefined : toRupees(trip.revenue),
	});
};

import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, desc, eq, isNotNull } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import { departsIn, isNotCancelled } from "../../1-records/queries/trip-sums";
import { busOnTrip } from "../../1-records/queries/trips";
import { buses } from "../../1-records/tables/buses";
import { type TripBus, tripLog } from "../../1-records/tables/trip-log";
import { trips } from "../../1-records/tables/trips";
import { busClassOf } from "../../2-pricing/tariffs";
import { drivingFigures } from "./driving-figures";
import type { Group, ReportRequest } from "./rows";
import { IDLE, sumFigures, type Sums, sumsRow } from "./trip-figures";

type NamedBus = Omit<TripBus, "busId">;

const classOf = (bus: NamedBus): string => busClassLabel(busClassOf(bus));
const namesOf = (bus: NamedBus): ReportRow => ({
	regNo: bus.regNo,
	bus: bus.busName,
	busClass: classOf(bus),
});

/** The kilometres that a handover gives to the bus that ran them, and takes from the bus that finished the trip. */
interface Share {
	bus: TripBus;
	km: number;
}

const readShares = async (request: ReportRequest): Promise<Share[]> => {
	const { busId, busName, regNo, busType, ac } = trips;
	const rows = await request.db
		.select({
			relieved: tripLog.before,
			km: tripLog.relievedBusKm,
			finisher: { busId, busName, regNo, busType, ac },
		})
		.from(tripLog)
		.innerJoin(trips, eq(trips.id, tripLog.tripId))
		.where(
			and(isNotNull(tripLog.relievedBusId), ownedBy(tripLog, request), departsIn(request), isNotCancelled),
		);
	return rows.flatMap(({ relieved, finisher, km }) => [
		{ bus: relieved as TripBus, km: km ?? 0 },
		{ bus: finisher, km: -(km ?? 0) },
	]);
};

const figuresOf = (sums: Sums | undefined, shares: Share[]): ReportRow =>
	sumsRow(
		sums ?? IDLE,
		shares.reduce((sum, { km }) => sum + km, 0),
	);

/** A bus is named as on its last trip within the dates, so a later edit leaves the report as it was. */
const readBusRow = async (
	request: ReportRequest,
	busId: string,
	shares: Share[],
): Promise<ReportRow | undefined> => {
	const { db } = request;
	const scope = eq(trips.busId, busId);
	const [lastTrip] = await db
		.select()
		.from(trips)
		.where(and(scope, departsIn(request)))
		.orderBy(desc(trips.departAt))
		.limit(1);
	const own = shares.filter(({ bus }) => bus.busId === busId);
	const bus = lastTrip ?? own[0]?.bus;
	return (
		bus && {
			...namesOf(bus),
			...figuresOf((await sumFigures(db, { scope, dates: request }))[0], own),
			...(await drivingFigures(request, { scope, dates: request })),
		}
	);
};

const groupsOfBuses = async (
	request: ReportRequest,
	{ withIdle }: { withIdle: boolean },
): Promise<Group[]> => {
	const shares = await readShares(request);
	const fleet = await request.db.select().from(buses).where(ownedBy(buses, request)).orderBy(buses.regNo);
	return fleet.map((bus) => ({
		key: bus.id,
		read: async () =>
			(await readBusRow(request, bus.id, shares)) ??
			(withIdle && bus.active ? { ...namesOf(busOnTrip(bus)), ...sumsRow(IDLE) } : undefined),
	}));
};

export const busGroups = (request: ReportRequest): Promise<Group[]> =>
	groupsOfBuses(request, { withIdle: false });

/** A bus in service is listed even with no trips, since standing idle is part of its performance. */
export const vehicleGroups = (request: ReportRequest): Promise<Group[]> =>
	groupsOfBuses(request, { withIdle: true });

export const classGroups = async (request: ReportRequest): Promise<Group[]> => {
	const shares = await readShares(request);
	const sums = await sumFigures(request.db, {
		scope: ownedBy(trips, request),
		dates: request,
		by: [trips.busType, trips.ac],
	});
	const byClass = new Map(
		sums.map((sum) => [
			busClassLabel({ type: sum.keys[0] as TripBus["busType"], ac: sum.keys[1] === "true" }),
			sum,
		]),
	);
	return [...new Set([...byClass.keys(), ...shares.map(({ bus }) => classOf(bus))])]
		.sort()
		.map((busClass) => ({
			key: busClass,
			read: async () => ({
				busClass,
				...figuresOf(
					byClass.get(busClass),
					shares.filter(({ bus }) => classOf(bus) === busClass),
				),
			}),
		}));
};

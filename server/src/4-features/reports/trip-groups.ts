import { busClassLabel } from "@bus-console/domain/contract/buses";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { DayRange, PeriodUnit } from "@bus-console/domain/insights/periods";
import { scale, toRupees } from "@bus-console/domain/money";
import type { GroupingOf } from "@bus-console/domain/reports/catalogue";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { memberName } from "../../1-records/queries/members";
import {
	departsIn,
	figuresView,
	isCompleted,
	isNotCancelled,
	sumTrips,
	travelSpan,
} from "../../1-records/queries/trip-sums";
import { buses, type BusRow } from "../../1-records/tables/buses";
import { members } from "../../1-records/tables/members";
import { routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { type Group, named, periodGroups, type ReportRequest } from "./rows";

/** Fewer than usual, since each trip looks up its distance. */
const SLICE_TRIPS = 2000;

const unlessCancelled = (value: SQL): SQL => sql`case when ${isNotCancelled} then ${value} end`;

const MEASURES = {
	trips: unlessCancelled(sql`1`),
	seats: unlessCancelled(sql`seats`),
	seatsSold: unlessCancelled(sql`seats_sold`),
	revenue: unlessCancelled(sql`revenue`),
	metres: unlessCancelled(sql`(select round(distance_km * 1000) from route_plans where id = trips.plan_id)`),
	completedTrips: sql`(${isCompleted})::int`,
	cancelledTrips: sql`(not ${isNotCancelled})::int`,
};
type Sums = Record<keyof typeof MEASURES, number>;

const IDLE: Sums = {
	trips: 0,
	seats: 0,
	seatsSold: 0,
	revenue: 0,
	metres: 0,
	completedTrips: 0,
	cancelledTrips: 0,
};

const sumsRow = (sums: Sums): ReportRow => ({
	...figuresView(sums),
	completedTrips: sums.completedTrips,
	cancelledTrips: sums.cancelledTrips,
	distanceKm: sums.metres / 1000,
	revenuePerKm: sums.metres === 0 ? null : toRupees(scale(sums.revenue, 1000, sums.metres)),
});

const readSums = async (
	db: Db,
	scope: SQL | undefined,
	dates: DayRange,
	counted?: SQL,
): Promise<ReportRow | undefined> => {
	const [sums] = await sumTrips(db, { scope, dates, counted, measures: MEASURES, sliceTrips: SLICE_TRIPS });
	return sums && sumsRow(sums);
};

const groupOf = (request: ReportRequest, key: string, names: ReportRow, scope: SQL | undefined): Group => ({
	key,
	read: () => named(names, readSums(request.db, scope, request)),
});

/** For the few groups that have no index of their own. */
const groupAmongAll = (request: ReportRequest, key: string, names: ReportRow, counted: SQL): Group => ({
	key,
	read: () => named(names, readSums(request.db, ownedBy(trips, request), request, counted)),
});

const busNames = (bus: BusRow): ReportRow => ({
	regNo: bus.regNo,
	bus: bus.name,
	busClass: busClassLabel(bus),
});

const listBuses = (request: ReportRequest): Promise<BusRow[]> =>
	request.db.select().from(buses).where(ownedBy(buses, request)).orderBy(buses.regNo);

const busGroup = (request: ReportRequest, bus: BusRow): Group =>
	groupOf(request, bus.id, busNames(bus), eq(trips.busId, bus.id));

/** A bus in service is listed even with no trips, since standing idle is part of its performance. */
export const vehicleGroups = async (request: ReportRequest): Promise<Group[]> =>
	(await listBuses(request)).map((bus) => {
		const { key, read } = busGroup(request, bus);
		const idle = { ...busNames(bus), ...sumsRow(IDLE) };
		return { key, read: async () => (await read()) ?? (bus.active ? idle : undefined) };
	});

export const tripSpan = (request: ReportRequest): Promise<DayRange | undefined> =>
	travelSpan(request.db, and(ownedBy(trips, request), departsIn(request)));

const byPeriod =
	(unit: PeriodUnit) =>
	async (request: ReportRequest): Promise<Group[]> =>
		periodGroups(await tripSpan(request), unit, (dates) =>
			readSums(request.db, ownedBy(trips, request), dates),
		);

const byClass = async (request: ReportRequest): Promise<Group[]> => {
	const fleet = await listBuses(request);
	return [...new Set(fleet.map(busClassLabel))].sort().map((busClass) => {
		const ids = fleet.filter((bus) => busClassLabel(bus) === busClass).map((bus) => bus.id);
		return groupAmongAll(request, busClass, { busClass }, sql`${trips.busId} = any(${uuidArray(ids)})`);
	});
};

const byRoute = async (request: ReportRequest): Promise<Group[]> => {
	const rows = await request.db
		.select()
		.from(routes)
		.where(ownedBy(routes, request))
		.orderBy(routes.origin, routes.destination, routes.id);
	return rows.map((row) => groupOf(request, row.id, { route: routeLabel(row) }, eq(trips.routeId, row.id)));
};

/** Every member is tried, since a driver may have left or taken another role. */
const byDriver = async (request: ReportRequest): Promise<Group[]> => {
	const people = await request.db
		.select({ id: members.id, driver: memberName })
		.from(members)
		.where(ownedBy(members, request))
		.orderBy(memberName, members.id);
	return [
		...people.map(({ id, driver }) => groupOf(request, id, { driver }, eq(trips.driverMemberId, id))),
		groupAmongAll(request, "none", { driver: "No driver" }, isNull(trips.driverMemberId)),
	];
};

export type TripGrouping = GroupingOf<"trip_details" | "vehicle_performance">;

export const TRIP_GROUPS: Record<TripGrouping, (request: ReportRequest) => Promise<Group[]>> = {
	day: byPeriod("day"),
	week: byPeriod("week"),
	month: byPeriod("month"),
	route: byRoute,
	bus: async (request) => (await listBuses(request)).map((bus) => busGroup(request, bus)),
	busClass: byClass,
	driver: byDriver,
};

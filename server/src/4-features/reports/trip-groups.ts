import { routeLabel } from "@bus-console/domain/contract/routes";
import type { DayRange, PeriodUnit } from "@bus-console/domain/insights/periods";
import type { GroupingOf } from "@bus-console/domain/reports/catalogue";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import { memberName } from "../../1-records/queries/members";
import { readRouteVersions } from "../../1-records/queries/route-versions";
import { departsIn, travelSpan } from "../../1-records/queries/trip-sums";
import { members } from "../../1-records/tables/members";
import { routePlans } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { busGroups, classGroups } from "./bus-groups";
import { drivingFigures } from "./driving-figures";
import { type Group, named, periodGroups, type ReportRequest } from "./rows";
import { sumFigures, sumsRow } from "./trip-figures";

const readSums = async (
	request: ReportRequest,
	scope: SQL | undefined,
	dates: DayRange,
	counted?: SQL,
): Promise<ReportRow | undefined> => {
	const [sums] = await sumFigures(request.db, { scope, dates, counted });
	return sums && { ...sumsRow(sums), ...(await drivingFigures(request, { scope, dates, counted })) };
};

const groupOf = (request: ReportRequest, key: string, names: ReportRow, scope: SQL | undefined): Group => ({
	key,
	read: () => named(names, readSums(request, scope, request)),
});

/** For the few groups that have no index of their own. */
const groupAmongAll = (request: ReportRequest, key: string, names: ReportRow, counted: SQL): Group => ({
	key,
	read: () => named(names, readSums(request, ownedBy(trips, request), request, counted)),
});

export const tripSpan = (request: ReportRequest): Promise<DayRange | undefined> =>
	travelSpan(request.db, and(ownedBy(trips, request), departsIn(request)));

const byPeriod =
	(unit: PeriodUnit) =>
	async (request: ReportRequest): Promise<Group[]> =>
		periodGroups(await tripSpan(request), unit, (dates) => readSums(request, ownedBy(trips, request), dates));

const byRoute = async (request: ReportRequest): Promise<Group[]> =>
	(await readRouteVersions(request.db, ownedBy(routePlans, request), { byNickname: true })).map(
		(version) => ({
			key: version.key,
			read: () =>
				named(
					{ route: routeLabel(version) },
					readSums(
						request,
						eq(trips.routeId, version.routeId),
						request,
						inArray(trips.planId, version.planIds),
					),
				),
		}),
	);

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
	bus: busGroups,
	busClass: classGroups,
	driver: byDriver,
};

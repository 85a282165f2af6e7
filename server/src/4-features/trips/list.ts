import {
	addDays,
	DAY,
	dayOf,
	HOUR,
	type Instant,
	MINUTE,
	startOfDay,
	toIso,
} from "@bus-console/domain/calendar";
import { id } from "@bus-console/domain/contract/fields";
import { type Page, pageQuery } from "@bus-console/domain/contract/paging";
import { MAX_DURATION_MIN } from "@bus-console/domain/contract/routes";
import type { Trip, TripFilter, TripState } from "@bus-console/domain/contract/trips";
import { and, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, oncePer } from "../../platform/database/database";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { mayDrive } from "../../1-records/queries/members";
import { selectTrips, tripView } from "../../1-records/queries/trip-view";
import { isOpenTrip, isOpenTripOfFleet, trips } from "../../1-records/tables/trips";

const USUAL_SIZE = pageQuery.parse({}).limit;
const DRIVER_LOOKS_AHEAD = 12 * HOUR;
/** A trip that was ended or cancelled stays this long, so that its driver learns of it. */
const DRIVER_LOOKS_BACK = 12 * HOUR;
const LONGEST_TRIP = MAX_DURATION_MIN * MINUTE + DAY;

/** What decides a list's SQL. Every other part of a request is a parameter, so each shape is prepared once. */
interface Shape {
	scope: TripFilter["scope"];
	state: TripState | undefined;
	isLatestFirst: boolean;
	/** PostgreSQL keeps a statement's plan only if it can see the limit, so the usual one is written out. */
	isUsualSize: boolean;
	filters: (keyof typeof FILTERS)[];
}

const param = sql.placeholder;

const FILTERS = {
	routeId: sql`${trips.routeId} = ${param("routeId")}`,
	busId: sql`${trips.busId} = ${param("busId")}`,
	driverId: sql`${trips.driverMemberId} = ${param("driverId")}`,
	needsDriver: sql`${isOpenTripOfFleet} and not exists (select from members where id = ${trips.driverMemberId} and ${mayDrive})`,
	from: sql`${trips.departAt} >= ${param("from")}`,
	before: sql`${trips.departAt} < ${param("before")}`,
	updatedSince: sql`${trips.updatedAt} >= ${param("updatedSince")}`,
	laterThan: sql`(${trips.departAt}, ${trips.id}) > (${param("laterThan")}, ${param("cursorId")})`,
	earlierThan: sql`(${trips.departAt}, ${trips.id}) < (${param("earlierThan")}, ${param("cursorId")})`,
};
const FILTER_NAMES = Object.keys(FILTERS) as Shape["filters"];

const hasState = (state: TripState): SQL => sql`${trips.state} = ${state}`.inlineParams();

const firstDeparture = (which: SQL): SQL => sql`(select min(depart_at) from trips where ${which})`;
const ourFirst = (state: TripState): SQL =>
	firstDeparture(sql`operator_id = ${param("operatorId")} and ${hasState(state)}`);

// Each scope starts its index scan at the oldest unfinished trip, so it never walks through history.
const SCOPES = {
	ahead: sql`${trips.departAt} >= least(${param("now")}, ${ourFirst("scheduled")}, ${ourFirst("in_progress")})
		and (${isOpenTrip} or ${hasState("cancelled")} and ${trips.departAt} >= ${param("now")})`,
	upcoming: sql`${trips.departAt} >= least(${param("today")}, ${ourFirst("scheduled")}, ${ourFirst("in_progress")})
		and (${trips.departAt} >= ${param("today")} or ${isOpenTrip})`,
	driver: sql`${trips.departAt} >= least(${param("longAgo")}, ${firstDeparture(sql`${FILTERS.driverId} and ${isOpenTrip}`)})
		and (${trips.departAt} >= ${param("today")} and ${trips.departAt} < ${param("tomorrow")}
			or ${hasState("in_progress")}
			or ${hasState("scheduled")} and ${trips.departAt} <= ${param("soon")}
			or ${hasState("cancelled")} and ${trips.departAt} <= ${param("soon")} and ${trips.arriveAt} >= ${param("lately")}
			or ${hasState("completed")} and ${trips.endedAt} >= ${param("lately")})`,
};

const prepare = (db: Db, { scope, state, isLatestFirst, isUsualSize, filters }: Shape, name: string) =>
	selectTrips(
		db,
		and(
			sql`${trips.operatorId} = ${param("operatorId")}`,
			state && hasState(state),
			scope && SCOPES[scope],
			...filters.map((filter) => FILTERS[filter]),
		),
		{ isLatestFirst, limit: isUsualSize ? sql.raw(String(USUAL_SIZE + 1)) : param("limit") },
	).prepare(name);

const statementsOf = oncePer((_db: Db) => new Map<string, ReturnType<typeof prepare>>());

const statementFor = (db: Db, shape: Shape): ReturnType<typeof prepare> => {
	const statements = statementsOf(db);
	const filterDigits = shape.filters.map((filter) => FILTER_NAMES.indexOf(filter)).join("");
	const name = `trips_${shape.scope}_${shape.state}_${shape.isLatestFirst}_${shape.isUsualSize}_${filterDigits}`;
	// Which index suits `updatedSince` depends on its value, and an unnamed statement is planned for each.
	const statement =
		statements.get(name) ?? prepare(db, shape, shape.filters.includes("updatedSince") ? "" : name);
	statements.set(name, statement);
	return statement;
};

const cursorShape = z.tuple([z.iso.datetime(), id]);

const scopeValues = (now: Instant): object => {
	const today = startOfDay(dayOf(now));
	return {
		now: toIso(now),
		today: toIso(today),
		tomorrow: toIso(today + DAY),
		soon: toIso(now + DRIVER_LOOKS_AHEAD),
		lately: toIso(now - DRIVER_LOOKS_BACK),
		longAgo: toIso(now - DRIVER_LOOKS_BACK - LONGEST_TRIP),
	};
};

export const listTrips = async (
	db: Db,
	actor: MemberActor,
	query: TripFilter,
	now: Instant,
): Promise<Page<Trip>> => {
	const { scope, state, limit } = query;
	const isLatestFirst = query.order === "latest";
	const [from, to] = [query.date ?? query.from, query.date ?? query.to];
	const [cursorAt, cursorId] = query.cursor ? decodeCursor(query.cursor, cursorShape) : [];
	const filtered: Record<Shape["filters"][number], string | undefined> = {
		routeId: query.routeId,
		busId: query.busId,
		driverId: actor.role === "driver" || scope === "driver" ? actor.memberId : query.driverMemberId,
		needsDriver: query.needsDriver ? "true" : undefined,
		from: from && toIso(startOfDay(from)),
		before: to && toIso(startOfDay(addDays(to, 1))),
		updatedSince: query.updatedSince,
		laterThan: isLatestFirst ? undefined : cursorAt,
		earlierThan: isLatestFirst ? cursorAt : undefined,
	};
	const filters = FILTER_NAMES.filter((name) => filtered[name] !== undefined);
	const shape = { scope, state, isLatestFirst, isUsualSize: limit === USUAL_SIZE, filters };
	const rows = await statementFor(db, shape).execute({
		...filtered,
		...(scope && scopeValues(now)),
		operatorId: actor.operatorId,
		cursorId,
		limit: limit + 1,
	});

	const items = rows.slice(0, limit).map((row) => tripView(row, actor.role));
	const last = rows.length > limit ? items.at(-1) : undefined;
	return { items, nextCursor: last ? encodeCursor([last.departAt, last.id]) : null };
};

import { formatInstant, MINUTE, toIso } from "@bus-console/domain/calendar";
import { holdEndpoints } from "@bus-console/domain/contract/holds";
import { MAX_DURATION_MIN, routeLabel } from "@bus-console/domain/contract/routes";
import { type Clash, tripLabel } from "@bus-console/domain/contract/trips";
import {
	type Duty,
	findOverlaps,
	overlapInTime,
	type Resource,
	RESOURCES,
} from "@bus-console/domain/trips/overlaps";
import { and, eq, gt, lt, or, type SQL, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { ApiError } from "../../platform/errors";
import { route } from "../../platform/http/route";
import { routePlans } from "../../1-records/tables/routes";
import { isOpenTrip, trips } from "../../1-records/tables/trips";

type NamedDuty = Duty & { origin: string; destination: string };

const FIELDS = { bus: "busId", driver: "driverMemberId" } as const;

const openDuties = (db: Db, which: SQL | undefined): Promise<NamedDuty[]> =>
	db
		.select({
			id: trips.id,
			busId: trips.busId,
			driverMemberId: trips.driverMemberId,
			departAt: trips.departAt,
			arriveAt: trips.arriveAt,
			origin: routePlans.origin,
			destination: routePlans.destination,
			nickname: routePlans.nickname,
		})
		.from(trips)
		.innerJoin(routePlans, eq(routePlans.id, trips.planId))
		.where(and(isOpenTrip, which));

const mayOverlap = (from: number, to: number): SQL | undefined =>
	and(gt(trips.departAt, from - MAX_DURATION_MIN * MINUTE), lt(trips.departAt, to));

/** The open trips that share a bus or driver with `duties` and are close enough in time to overlap. */
const neighboursOf = async (db: Db, duties: Duty[]): Promise<NamedDuty[]> => {
	if (duties.length === 0) return [];
	const from = duties.reduce((first, duty) => Math.min(first, duty.departAt), Infinity);
	const to = duties.reduce((last, duty) => Math.max(last, duty.arriveAt), 0);
	const holds = (field: (typeof FIELDS)[Resource]): SQL =>
		sql`${trips[field]} = any(${uuidArray([...new Set(duties.flatMap((duty) => duty[field] ?? []))])})`;
	return openDuties(db, and(or(holds("busId"), holds("driverMemberId")), mayOverlap(from, to)));
};

export const listHolds = route(holdEndpoints.list, async ({ db, actor, query }) => {
	const departAt = Date.parse(query.departAt);
	const span = { departAt, arriveAt: departAt + query.durationMin * MINUTE };
	const near = await openDuties(db, and(ownedBy(trips, actor), mayOverlap(span.departAt, span.arriveAt)));
	return {
		items: near
			.filter((duty) => overlapInTime(duty, span))
			.sort((a, b) => a.arriveAt - b.arriveAt)
			.map((duty) => ({
				tripId: duty.id,
				busId: duty.busId,
				driverMemberId: duty.driverMemberId,
				route: routeLabel(duty),
				arriveAt: toIso(duty.arriveAt),
			})),
	};
});

/** Refuses `duties` if one would overlap another trip on one of `resources`. The operator must be locked. */
export const refuseOverlaps = async (
	db: Db,
	duties: Duty[],
	resources: readonly Resource[] = RESOURCES,
): Promise<void> => {
	const neighbours = await neighboursOf(db, duties);
	const overlap = findOverlaps(duties, neighbours).find(({ resource }) => resources.includes(resource));
	if (!overlap) return;

	const { resource, duty, other } = overlap;
	const saved = neighbours.find((neighbour) => neighbour === other);
	const message = saved
		? `This ${resource} is already on ${tripLabel(saved)}, until ${formatInstant(saved.arriveAt)}.`
		: `This ${resource} would leave ${formatInstant(duty.departAt)}, before its trip of ${formatInstant(other.departAt)} has arrived.`;
	throw new ApiError(422, {
		code: "overlap",
		message,
		fields: { [FIELDS[resource]]: message },
		otherTripId: saved?.id,
	});
};

/** The overlaps that a route's scheduled trips do not have now, and would have if they took `durationMin`. `shifts` moves some, by id. */
export const clashesWithDuration = async (
	db: Db,
	routeId: string,
	durationMin: number,
	shifts: ReadonlyMap<string, number> = new Map(),
): Promise<Clash[]> => {
	const scheduled = await openDuties(db, and(eq(trips.routeId, routeId), eq(trips.state, "scheduled")));
	const stretched = scheduled.map((duty) => {
		const departAt = duty.departAt + (shifts.get(duty.id) ?? 0) * MINUTE;
		return { ...duty, departAt, arriveAt: departAt + durationMin * MINUTE };
	});
	const byId = new Map(scheduled.map((duty) => [duty.id, duty]));
	const asSaved = (duty: Duty): Duty => byId.get(duty.id) ?? duty;
	return findOverlaps(stretched, await neighboursOf(db, stretched))
		.filter(({ duty, other }) => !overlapInTime(asSaved(duty), asSaved(other)))
		.map(({ resource, duty, other }) => {
			const [first, next] = duty.departAt <= other.departAt ? [duty, other] : [other, duty];
			return {
				resource,
				tripId: first.id,
				otherTripId: next.id,
				message: `${tripLabel(first)} arrives after its ${resource} is due to leave on ${tripLabel(next)}.`,
			};
		});
};

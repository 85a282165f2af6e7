import { type Bus, busEndpoints } from "@bus-console/domain/contract/buses";
import { type Removal, removalEndpoints } from "@bus-console/domain/contract/removals";
import { compactCode } from "@bus-console/domain/identifiers";
import { and, eq, ilike, or, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { containing, type Db, only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created, edited, recordView, refuseStaleEdit } from "../../platform/database/records";
import { lockOperator, ownedBy } from "../../platform/database/tenancy";
import { found, invalid } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { requireOwnPhotos } from "../../1-records/queries/photos";
import { busOnTrip, hasTrips, isScheduledTrip, refuseIfTripsAhead } from "../../1-records/queries/trips";
import { buses, type BusRow } from "../../1-records/tables/buses";
import { tripLog } from "../../1-records/tables/trip-log";
import { trips } from "../../1-records/tables/trips";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { refuseFewerSeats } from "../trips/fewer-seats";

const byName = keyset<BusRow>({
	by: [buses.name, buses.id],
	keyOf: (row) => [row.name, row.id],
	updatedAt: buses.updatedAt,
});

const busView = ({ editedAt, ...row }: BusRow): Bus => ({ ...row, ...recordView(row) });

const readBus = async (db: Db, id: string): Promise<BusRow> =>
	found(await db.select().from(buses).where(eq(buses.id, id)));

const refuseDuplicate = async (db: Db, actor: MemberActor, regNo: string): Promise<void> => {
	const [other] = await db
		.select()
		.from(buses)
		.where(and(ownedBy(buses, actor), eq(buses.regNo, regNo)));
	if (!other) return;
	throw invalid({
		regNo: other.active
			? `${regNo} is already in your fleet, as ${other.name}`
			: `${regNo} is archived, as ${other.name}. Restore it from Archived.`,
	});
};

/** The field to store. A box is on one bus, and an archived bus gives its own up. */
const claimTracker = async (
	db: Db,
	actor: MemberActor,
	{ id, trackerId }: { id?: string; trackerId?: string | null },
): Promise<Partial<Pick<BusRow, "trackerId">>> => {
	if (!trackerId) return trackerId === undefined ? {} : { trackerId: null };
	const hasIt = and(ownedBy(buses, actor), sql`lower(${buses.trackerId}) = lower(${trackerId})`);
	const [holder] = await db.select().from(buses).where(hasIt);
	if (holder && holder.id !== id) {
		if (holder.active)
			throw invalid({
				trackerId: `This box is on ${holder.name}, ${holder.regNo}. Take it off that bus first`,
			});
		await db.update(buses).set({ trackerId: null }).where(hasIt);
	}
	return { trackerId };
};

const list = route(busEndpoints.list, async ({ db, actor, query }) => {
	const matches = query.q
		? or(
				ilike(buses.name, containing(query.q)),
				ilike(buses.regNo, containing(compactCode(query.q) || query.q)),
			)
		: undefined;
	const rows = await db
		.select()
		.from(buses)
		.where(and(ownedBy(buses, actor), eq(buses.active, query.active), matches, byName.where(query)))
		.orderBy(...byName.order)
		.limit(query.limit + 1);
	return byName.page(rows, query, busView);
});

const create = route(busEndpoints.create, async ({ db, actor, body, now }) => {
	await lockOperator(db, actor);
	await refuseDuplicate(db, actor, body.regNo);
	await requireOwnPhotos(db, actor, body.photoIds ?? [], "photoIds");
	const tracker = await claimTracker(db, actor, body);
	return busView(
		only(
			await db
				.insert(buses)
				.values({ ...body, ...tracker, operatorId: actor.operatorId, ...created(now) })
				.returning(),
		),
	);
});

const read = route(busEndpoints.read, async ({ db, params }) => busView(await readBus(db, params.id)));

const update = route(busEndpoints.update, async ({ db, actor, params, body, now }) => {
	const { updatedAt, confirmFewerSeats = false, ...changes } = body;
	await lockOperator(db, actor);
	const before = await readBus(db, params.id);
	refuseStaleEdit(before, updatedAt);
	if (changes.regNo && changes.regNo !== before.regNo) await refuseDuplicate(db, actor, changes.regNo);
	if (changes.active === false) await refuseIfTripsAhead(db, eq(trips.busId, before.id), "bus");
	await requireOwnPhotos(db, actor, changes.photoIds ?? [], "photoIds");
	// Before the bus: a new number locks its row against the foreign key check of a sale that holds a trip.
	const isScheduled = and(eq(trips.busId, before.id), isScheduledTrip);
	const set = busOnTrip({ ...before, ...changes });
	await changeTrips(db, isScheduled, { now, cause: "bus_change" }, (scheduled) => {
		if (!confirmFewerSeats)
			refuseFewerSeats(
				scheduled.filter(({ seats }) => seats !== set.seats),
				set,
			);
		return toEach({ set })(scheduled);
	});
	const tracker = await claimTracker(db, actor, { id: before.id, ...changes });
	const bus = only(
		await db
			.update(buses)
			.set({ ...changes, ...tracker, ...edited(buses, now) })
			.where(eq(buses.id, before.id))
			.returning(),
	);
	return busView(bus);
});

const removalOf = async (db: Db, id: string): Promise<Removal> => {
	const usesBus = eq(trips.busId, id);
	await refuseIfTripsAhead(db, usesBus, "bus");
	// A bus that was relieved on the road is no longer on that trip, but reports give it the distance that it ran.
	const hasPast =
		(await hasTrips(db, usesBus)) || (await db.$count(tripLog, eq(tripLog.relievedBusId, id))) > 0;
	return { outcome: hasPast ? "archived" : "deleted" };
};

const removal = route(removalEndpoints.bus, ({ db, params }) => removalOf(db, params.id));

const remove = route(busEndpoints.remove, async ({ db, actor, params, now }) => {
	const isBus = eq(buses.id, params.id);
	await lockOperator(db, actor);
	if ((await removalOf(db, params.id)).outcome === "archived")
		await db
			.update(buses)
			.set({ active: false, ...edited(buses, now) })
			.where(isBus);
	else await db.delete(buses).where(isBus);
});

export const busesModule: Module = { routes: [list, create, read, update, removal, remove] };

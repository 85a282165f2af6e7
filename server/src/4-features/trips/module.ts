import type { Instant } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { endByHand, type LifecycleChange, startByHand } from "@bus-console/domain/trips/lifecycle";
import { believedTime } from "@bus-console/domain/trips/believed-time";

import { lockOperator } from "../../platform/database/tenancy";
import type { Module } from "../../platform/http/module";
import { type Route, route } from "../../platform/http/route";
import { selectTrips, tripView } from "../../1-records/queries/trip-view";
import { isAmong, readTripDetail } from "../../1-records/queries/trips";
import type { TripRow } from "../../1-records/tables/trips";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { listHolds } from "./clashes";
import { scheduleTrips } from "./create";
import { listTrips } from "./list";
import { listTripLog } from "./log";
import { cancelTrips, reopen, undoStart } from "./run";
import { countFollowing, isReachedFrom } from "./series";
import { editTrips } from "./update";

const list = route(tripEndpoints.list, ({ db, actor, query, now }) => listTrips(db, actor, query, now));

const create = route(tripEndpoints.create, async ({ db, actor, body, now }) => {
	const made = await scheduleTrips(db, actor, body, now);
	const rows = await selectTrips(db, isAmong(made));
	return { items: rows.map((row) => tripView(row, actor.role)) };
});

const read = route(tripEndpoints.read, ({ db, actor, params }) => readTripDetail(db, params.id, actor.role));

const following = route(tripEndpoints.following, ({ db, params }) => countFollowing(db, params.id));

const update = route(tripEndpoints.update, async ({ db, actor, params, body, now }) => {
	await editTrips(db, actor, params.id, body, now);
	return readTripDetail(db, params.id, actor.role);
});

const startOrEnd = (
	endpoint: typeof tripEndpoints.start | typeof tripEndpoints.end,
	rule: (trip: TripRow, pressedAt: Instant, now: Instant) => LifecycleChange,
	sets: "startedAt" | "endedAt",
): Route =>
	route(endpoint, async ({ db, actor, params, body, now }) => {
		await changeTrip(db, params.id, { now }, (trip) => {
			const sentAt = body.at ? Date.parse(body.at) : now;
			const set = rule(
				trip,
				believedTime(sentAt, { departAt: trip.departAt, recorded: trip[sets] }, now),
				now,
			);
			const who = set.startedAt ? { startedByOffice: actor.role !== "driver" } : {};
			return Object.keys(set).length > 0 ? { set: { ...set, ...who } } : undefined;
		});
		return readTripDetail(db, params.id, actor.role);
	});

const takeBack = (
	endpoint: typeof tripEndpoints.undoStart | typeof tripEndpoints.reopen,
	work: typeof reopen,
): Route =>
	route(endpoint, async ({ db, actor, params, now }) => {
		await work(db, actor, params.id, now);
		return readTripDetail(db, params.id, actor.role);
	});

const cancel = route(tripEndpoints.cancel, async ({ db, actor, params, body, now }) => {
	await lockOperator(db, actor);
	await cancelTrips(db, await isReachedFrom(db, params.id, body.applyTo), now);
	return readTripDetail(db, params.id, actor.role);
});

export const tripsModule: Module = {
	routes: [
		list,
		create,
		read,
		following,
		listTripLog,
		listHolds,
		update,
		startOrEnd(tripEndpoints.start, startByHand, "startedAt"),
		startOrEnd(tripEndpoints.end, endByHand, "endedAt"),
		takeBack(tripEndpoints.undoStart, undoStart),
		takeBack(tripEndpoints.reopen, reopen),
		cancel,
	],
};

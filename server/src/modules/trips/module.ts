import type { Instant } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { endByHand, type RunChange, startByHand } from "@bus-console/domain/trips/lifecycle";
import { pressTime } from "@bus-console/domain/trips/press-time";

import { lockOperator } from "../../platform/access/tenancy";
import { conflict } from "../../platform/http/errors";
import { type Route, route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { scheduleTrips } from "./create";
import { listTrips } from "./list";
import { lockTrip, readTripDetail, isAmong } from "./queries";
import { cancelTrips, reopen, saveRunChange, undoStart } from "./run";
import { countFollowing, lockReach } from "./series";
import type { TripRow } from "./tables";
import { changeTrips } from "./update";
import { selectTrips, tripView } from "./view";

const list = route(tripEndpoints.list, ({ db, actor, query, now }) => listTrips(db, actor, query, now));

const create = route(tripEndpoints.create, async ({ db, actor, body, now }) => {
	const made = await scheduleTrips(db, actor, body, now);
	const rows = await selectTrips(db, isAmong(made));
	return { items: rows.map((row) => tripView(row, actor.role)) };
});

const read = route(tripEndpoints.read, ({ db, actor, params }) => readTripDetail(db, params.id, actor.role));

const following = route(tripEndpoints.following, ({ db, params }) => countFollowing(db, params.id));

const update = route(tripEndpoints.update, async ({ db, actor, params, body, now }) => {
	await changeTrips(db, actor, params.id, body, now);
	return readTripDetail(db, params.id, actor.role);
});

const press = (
	endpoint: typeof tripEndpoints.start | typeof tripEndpoints.end,
	rule: (trip: TripRow, pressedAt: Instant, now: Instant) => RunChange,
	sets: "startedAt" | "endedAt",
): Route =>
	route(endpoint, async ({ db, actor, params, body, now }) => {
		const trip = await lockTrip(db, params.id);
		const sentAt = body.at ? Date.parse(body.at) : now;
		const at = pressTime(sentAt, { departAt: trip.departAt, recorded: trip[sets] }, now);
		await saveRunChange(db, trip, rule(trip, at, now), now);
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
	const { trip, reached } = await lockReach(db, params.id, body.applyTo);
	if (trip.state === "completed") throw conflict("trip_closed", "A completed trip cannot be cancelled.");
	await cancelTrips(db, reached, now);
	return readTripDetail(db, trip.id, actor.role);
});

export const tripsModule: Module = {
	routes: [
		list,
		create,
		read,
		following,
		update,
		press(tripEndpoints.start, startByHand, "startedAt"),
		press(tripEndpoints.end, endByHand, "endedAt"),
		takeBack(tripEndpoints.undoStart, undoStart),
		takeBack(tripEndpoints.reopen, reopen),
		cancel,
	],
};

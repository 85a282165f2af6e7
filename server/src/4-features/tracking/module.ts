import { toIso } from "@bus-console/domain/calendar";
import { MAX_DRAWN_POINTS, type StopReason, trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { drivingLogOf } from "@bus-console/domain/tracking/driving-log";
import { toFix, toPosition } from "@bus-console/domain/tracking/fix";
import { learnOffsets } from "@bus-console/domain/tracking/learned-offsets";
import { NOTHING_LEARNED } from "@bus-console/domain/tracking/learning";
import { byUrgency, isLocated, type LiveTrip } from "@bus-console/domain/tracking/live-list";
import { z } from "zod";

import type { MemberActor } from "../../platform/access/actors";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { readRoute } from "../../1-records/queries/routes";
import { trips } from "../../1-records/tables/trips";
import { checkTrips } from "./check-trips";
import { readCourse } from "./courses";
import { takeDriverReport } from "./driver-reports";
import { readHistory } from "./history";
import { takeFixes } from "./intake";
import { latestLearned, learnRoads } from "./learned";
import { logOldTracks } from "./old-tracks";
import { readProgress, watchTrip } from "./progress";
import { discardedUpToOf, type TrackRow, wasStartUndone } from "./queries";
import { tidyTrails } from "./retention";
import { readAlerts } from "./stored-alerts";
import { readFixes } from "./trails";
import { learnedRoadView, liveView } from "./views";
import { eachWatchedSlice, watchTrips } from "./watch";

const stopReasonOf = (
	trip: TrackRow["trip"],
	sender: MemberActor,
	isHeldBack: boolean,
): StopReason | undefined => {
	if (trip.state === "cancelled") return "cancelled";
	// The office may report too, but not from the phone of a driver who has since been given another role.
	const hasDriven = [trip.driverMemberId, ...trip.earlierDriverIds].includes(sender.memberId);
	const isDriving = sender.role === "driver" && trip.driverMemberId === sender.memberId;
	if (hasDriven && !isDriving) return "handed_over";
	if (trip.state === "completed") return "ended";
	return isHeldBack ? "start_undone" : undefined;
};

const report = route(
	trackingEndpoints.report,
	async ({ services, actor, params, body, now }) => {
		const { trip, outcome } = await takeFixes(services.database, {
			tripId: params.id,
			fixes: body.positions.flatMap((position) => (position ? [toFix(position)] : [])),
			now,
			sender: actor,
		});
		const [accepted, repeated] = [outcome.accepted.length, outcome.repeated.length];
		const stopReason = stopReasonOf(trip, actor, outcome.isHeldBack);
		const rejected = body.positions.length - accepted - repeated;
		return { accepted, rejected, repeated, shouldShare: !stopReason, stopReason };
	},
	// A repeat changes nothing, so it needs no Idempotency-Key.
	{ ownTransaction: true, ownTenancyCheck: true },
);

const timeCursor = z.number().int().min(0).max(8e12);

const positions = route(trackingEndpoints.positions, async ({ db, params, query, now }) => {
	const watched = await watchTrip(db, params.id, now);
	const fixes = await readFixes(db, params.id, {
		after: Math.max(discardedUpToOf(watched) ?? 0, query.cursor ? decodeCursor(query.cursor, timeCursor) : 0),
		updatedSince: query.updatedSince ? Math.max(0, Date.parse(query.updatedSince)) : undefined,
		limit: query.limit + 1,
	});
	return {
		items: fixes
			.slice(0, query.limit)
			.map((fix) => ({ ...toPosition(fix), tripId: params.id, updatedAt: toIso(fix.updatedAt) })),
		nextCursor: fixes.length > query.limit ? encodeCursor(fixes[query.limit - 1]!.at) : null,
	};
});

const trail = route(trackingEndpoints.trail, async ({ db, services, params, now }) => {
	const watched = await watchTrip(db, params.id, now);
	const fixes = await readFixes(db, params.id, { after: discardedUpToOf(watched) ?? 0 });
	const every = Math.ceil(fixes.length / (MAX_DRAWN_POINTS - 1));
	return {
		points: fixes.filter((_, index) => index % every === 0 || index === fixes.length - 1).map(toPosition),
		total: fixes.length,
		distanceKm: Math.round(watched.tracked.track.progress.drivenKm * 10) / 10,
		removed: watched.stored?.trail === "removed",
		keptDays: services.config.TRAIL_DAYS,
	};
});

const latest = route(trackingEndpoints.latest, async ({ db, actor, now }) => {
	const live: LiveTrip[] = [];
	const stopNames: Record<string, string[]> = {};
	await eachWatchedSlice(db, ownedBy(trips, actor), now, async (which) => {
		for (const watched of await watchTrips(db, which, now)) {
			live.push(liveView(watched));
			stopNames[watched.trip.routeId] ??= watched.tracked.course.stops.map(({ name }) => name);
		}
	});
	live.sort(byUrgency);
	return {
		items: live.filter(isLocated),
		unlocated: live.filter((trip) => !isLocated(trip)),
		stopNames,
		now: toIso(now),
	};
});

const progress = route(trackingEndpoints.progress, ({ db, actor, params, now }) =>
	readProgress(db, params.id, now, actor.role),
);

const drivingLog = route(trackingEndpoints.drivingLog, async ({ db, params, now }) => {
	const watched = await watchTrip(db, params.id, now);
	return drivingLogOf(watched.tracked, wasStartUndone(watched) ? [] : await readAlerts(db, [params.id]));
});

const learnedRoad = route(trackingEndpoints.learnedRoad, async ({ db, params }) => {
	const { plan } = await readRoute(db, params.id);
	const latest = await latestLearned(db, { routeId: params.id, planId: plan.id });
	return learnedRoadView(await readCourse(db, plan.id), latest?.learned ?? NOTHING_LEARNED);
});

const learnedOffsets = route(trackingEndpoints.learnedOffsets, async ({ db, params }) => {
	const { plan } = await readRoute(db, params.id);
	return learnOffsets(
		await readCourse(db, plan.id),
		await readHistory(db, { routeId: params.id, planId: plan.id }),
	);
});

export const trackingModule: Module = {
	routes: [
		report,
		positions,
		trail,
		latest,
		progress,
		drivingLog,
		learnedRoad,
		learnedOffsets,
		takeDriverReport,
	],
	jobs: [checkTrips, learnRoads, tidyTrails, logOldTracks],
};

import { type Instant, toIso } from "@bus-console/domain/calendar";
import { MAX_DRAWN_POINTS, trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { toFix, toPosition } from "@bus-console/domain/tracking/fix";
import { learnOffsets } from "@bus-console/domain/tracking/learned-offsets";
import { byUrgency, isLocated, type LiveTrip } from "@bus-console/domain/tracking/live-list";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../../platform/database/database";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { found } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { readRoute } from "../../1-records/queries/routes";
import { trips } from "../../1-records/tables/trips";
import { readCourse } from "./courses";
import { readRuns } from "./history";
import { takeFixes } from "./intake";
import { patrolTrips } from "./patrol";
import type { StoredTrack } from "./queries";
import { tidyTrails } from "./retention";
import { readFixes } from "./trails";
import { liveView, progressView } from "./views";
import { eachWatchedSlice, watchTrips } from "./watch";

const report = route(
	trackingEndpoints.report,
	async ({ services, actor, params, body, now }) => {
		const isOffice = actor.role !== "driver";
		const { trip, outcome } = await takeFixes(services.database, {
			tripId: params.id,
			fixes: body.positions.flatMap((position) => (position ? [toFix(position)] : [])),
			now,
			mayReach: ({ operatorId, driverMemberId, earlierDriverIds }) =>
				operatorId === actor.operatorId &&
				(isOffice || driverMemberId === actor.memberId || earlierDriverIds.includes(actor.memberId)),
		});
		const { accepted, repeated, isHeldBack } = outcome;
		return {
			accepted,
			rejected: body.positions.length - accepted - repeated,
			repeated,
			shouldShare: isOpen(trip.state) && !isHeldBack && (isOffice || trip.driverMemberId === actor.memberId),
		};
	},
	// A repeat changes nothing, so it needs no Idempotency-Key.
	{ ownTransaction: true, ownTenancyCheck: true },
);

const readStoredTrack = async (
	database: Database,
	tripId: string,
	now: Instant,
): Promise<StoredTrack | null> => found(await watchTrips(database, eq(trips.id, tripId), now)).stored;

const timeCursor = z.number().int().min(0).max(8e12);

const positions = route(trackingEndpoints.positions, async ({ db, services, params, query, now }) => {
	const stored = await readStoredTrack(services.database, params.id, now);
	const fixes = await readFixes(db, params.id, {
		after: Math.max(stored?.discardedUpTo ?? 0, query.cursor ? decodeCursor(query.cursor, timeCursor) : 0),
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
	const stored = await readStoredTrack(services.database, params.id, now);
	const fixes = await readFixes(db, params.id, { after: stored?.discardedUpTo ?? 0 });
	const every = Math.ceil(fixes.length / (MAX_DRAWN_POINTS - 1));
	return {
		points: fixes.filter((_, index) => index % every === 0 || index === fixes.length - 1).map(toPosition),
		total: fixes.length,
		distanceKm: Math.round((stored?.state.progress.drivenKm ?? 0) * 10) / 10,
		removed: stored?.trail === "removed",
		keptDays: services.config.TRAIL_DAYS,
	};
});

const latest = route(trackingEndpoints.latest, async ({ db, services, actor, now }) => {
	const live: LiveTrip[] = [];
	await eachWatchedSlice(db, ownedBy(trips, actor), now, async (which) =>
		live.push(...(await watchTrips(services.database, which, now)).map(liveView)),
	);
	live.sort(byUrgency);
	return {
		items: live.filter(isLocated),
		unlocated: live.filter((trip) => !isLocated(trip)),
		now: toIso(now),
	};
});

const progress = route(trackingEndpoints.progress, async ({ services, actor, params, now }) =>
	progressView(found(await watchTrips(services.database, eq(trips.id, params.id), now)), actor.role),
);

const learnedOffsets = route(trackingEndpoints.learnedOffsets, async ({ db, params }) => {
	const { plan } = await readRoute(db, params.id);
	return learnOffsets(
		await readCourse(db, plan.id),
		await readRuns(db, { routeId: params.id, planId: plan.id }),
	);
});

export const trackingModule: Module = {
	routes: [report, positions, trail, latest, progress, learnedOffsets],
	jobs: [patrolTrips, tidyTrails],
};

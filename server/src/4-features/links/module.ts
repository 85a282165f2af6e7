import { randomUUID } from "node:crypto";

import type { Instant } from "@bus-console/domain/calendar";
import { LINK_READS_PER_MINUTE, trackingLinkEndpoints } from "@bus-console/domain/contract/tracking-links";
import { trackingUrlOf } from "@bus-console/domain/links/visibility";
import { townsAround } from "@bus-console/domain/places/in-view";
import { thinRoadLine } from "@bus-console/domain/routes/road-line";
import { and, eq, isNull } from "drizzle-orm";

import { type Db, only } from "../../platform/database/database";
import { ApiError, invalid } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { readBooking } from "../../1-records/queries/bookings";
import { towns } from "../../1-records/queries/towns";
import { readTrip } from "../../1-records/queries/trips";
import { trackingLinks } from "../../1-records/tables/tracking-links";
import { changeTrip } from "../../3-trip-changes/change-trips";
import { readCourse } from "../tracking/courses";
import { readProgress } from "../tracking/progress";
import { linkReader, type OpenedLink } from "./read";

const share = route(trackingLinkEndpoints.share, async ({ db, actor, params, body: { stopId }, address }) => {
	const { stops } = await readCourse(db, (await readTrip(db, params.id)).planId);
	if (stopId && !stops.some(({ id }) => id === stopId))
		throw invalid({ stopId: "This trip does not call at that stop" });
	const isSame = and(
		eq(trackingLinks.tripId, params.id),
		stopId ? eq(trackingLinks.stopId, stopId) : isNull(trackingLinks.stopId),
	);
	const [shared] = await db.select().from(trackingLinks).where(isSame);
	const link = { operatorId: actor.operatorId, tripId: params.id, stopId };
	const { token } = shared ?? only(await db.insert(trackingLinks).values(link).returning());
	return { token, url: trackingUrlOf(address, token) };
});

const withdraw = route(trackingLinkEndpoints.withdraw, async ({ db, params }) => {
	await db.delete(trackingLinks).where(eq(trackingLinks.tripId, params.id));
});

const replace = route(trackingLinkEndpoints.replace, async ({ db, params: { id }, now }) => {
	const { booking } = await readBooking(db, id);
	await changeTrip(db, booking.tripId, { now }, () => ({
		amend: { id, set: { trackingToken: randomUUID() } },
	}));
});

const openLink = async (db: Db, token: string, now: Instant): Promise<OpenedLink> => {
	const opened = await linkReader(db)({ token, now });
	if (!opened)
		throw new ApiError(404, { code: "not_found", message: "This link has expired, or was withdrawn." });
	return opened;
};

/** Keeps the longest road small enough for a slow phone. */
const ROAD_TOLERANCE_METRES = 80;
const PRIVATE = { "cache-control": "no-store", "x-robots-tag": "noindex" };
const LIMITED = { perMinuteOnOneUrl: LINK_READS_PER_MINUTE };

const read = route(
	trackingLinkEndpoints.read,
	async ({ db, params, now, reply }) => {
		reply.headers(PRIVATE);
		return (await openLink(db, params.token, now)).view;
	},
	LIMITED,
);

const map = route(
	trackingLinkEndpoints.map,
	async ({ db, params, now, reply, services: { config } }) => {
		reply.headers(PRIVATE);
		const { tripId, view } = await openLink(db, params.token, now);
		const { roadLine } = await readProgress(db, tripId, now);
		return {
			roadLine: roadLine && thinRoadLine(roadLine, ROAD_TOLERANCE_METRES),
			towns: townsAround(towns().all, view.stops).map(({ name, lat, lng, population }) => ({
				name,
				lat,
				lng,
				population,
			})),
			tileUrl: config.MAP_TILE_URL ?? null,
			tileCredit: config.MAP_TILE_CREDIT,
		};
	},
	LIMITED,
);

const channelProgress = route(trackingLinkEndpoints.channelProgress, ({ db, params, now }) =>
	readProgress(db, params.id, now),
);

export const linksModule: Module = { routes: [share, withdraw, replace, read, map, channelProgress] };

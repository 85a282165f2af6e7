import { figuresOf } from "@bus-console/domain/tracking/driving-log";
import { desc, eq } from "drizzle-orm";

import type { Job } from "../../platform/runtime/jobs";
import { eachInTurn } from "../../platform/slices";
import { hasNoLog, tracks } from "../../1-records/tables/tracking";
import { readCourse } from "./courses";
import { takeFixes } from "./intake";
import { trackOf } from "./queries";

const TRACKS_PER_RUN = 200;

/** Gives the tracks of release 0.2.0 their logs and figures, newest first. One whose trail is gone gets its delays. */
export const logOldTracks: Job = {
	name: "log-old-tracks",
	cron: "* * * * *",
	run: async ({ database, clock }) => {
		const { db } = database;
		const { tripId, planId, departAt, trail, state, visits, episodes } = tracks;
		const old = await db
			.select({ tripId, planId, departAt, trail, state, visits, episodes })
			.from(tracks)
			.where(hasNoLog)
			.orderBy(desc(departAt))
			.limit(TRACKS_PER_RUN);
		await eachInTurn(old, async (stored) => {
			if (stored.trail !== "removed") return takeFixes(database, { tripId: stored.tripId, now: clock() });
			const planned = { course: await readCourse(db, stored.planId), departAt: stored.departAt };
			const { departureDelayMin, arrivalDelayMin } = figuresOf(planned, trackOf(stored));
			return db
				.update(tracks)
				.set({ hasLog: true, departureDelayMin, arrivalDelayMin })
				.where(eq(tripId, stored.tripId));
		});
	},
};

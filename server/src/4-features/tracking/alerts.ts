import { formatClock, type Instant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { type Alert, alertChanges, isNews } from "@bus-console/domain/tracking/alerts";
import { and, eq } from "drizzle-orm";

import type { Database } from "../../platform/database/database";
import { slicesOf } from "../../platform/slices";
import { type NewNotice, raiseNotices } from "../../1-records/queries/notices";
import { tripAlerts } from "../../1-records/tables/tracking";
import { type AlertRow, readAlerts } from "./stored-alerts";
import type { WatchedTrip } from "./watch";

export const noticeOf = (
	{ tripId, operatorId, problem, key, since, text }: AlertRow,
	watched: WatchedTrip,
): NewNotice => ({
	...{ operatorId, tripId, kind: problem, key: `${problem}:${tripId}:${key}:${since}` },
	message: `${watched.regNo} (${routeLabel(watched)}, ${formatClock(watched.trip.departAt)}) ${text}`,
});

const isSame = (a: Alert, b: Alert): boolean => a.problem === b.problem && a.key === b.key;

/** Stores the alerts that have begun or ended, and tells the office of those that have begun. */
export const updateAlerts = async (
	database: Database,
	watched: WatchedTrip[],
	now: Instant,
): Promise<void> => {
	const byId = new Map(watched.map((row) => [row.trip.id, { row, known: [] as AlertRow[] }]));
	for (const alert of await readAlerts(database.db, [...byId.keys()]))
		byId.get(alert.tripId)!.known.push(alert);
	const [begun, changed]: [AlertRow[], AlertRow[]] = [[], []];
	for (const { row, known } of byId.values()) {
		for (const alert of alertChanges(row.tracked, row.status, known)) {
			const list = known.some((other) => isSame(alert, other)) ? changed : begun;
			list.push({ ...alert, tripId: row.trip.id, operatorId: row.trip.operatorId });
		}
	}
	if (begun.length + changed.length === 0) return;

	await database.transaction(async (db) => {
		for (const { tripId, problem, key, until, isRaised } of changed) {
			const isThis = and(
				eq(tripAlerts.tripId, tripId),
				eq(tripAlerts.problem, problem),
				eq(tripAlerts.key, key),
			);
			await db.update(tripAlerts).set({ until, isRaised }).where(isThis);
		}
		// Another process may have come first.
		const added: AlertRow[] = [];
		for (const slice of slicesOf(begun, 1000))
			added.push(...(await db.insert(tripAlerts).values(slice).onConflictDoNothing().returning()));
		const news = [...added, ...changed].filter(isNews);
		await raiseNotices(
			db,
			news.map((alert) => noticeOf(alert, byId.get(alert.tripId)!.row)),
			now,
		);
	});
};

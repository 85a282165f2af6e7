import { driverReportEndpoints } from "@bus-console/domain/contract/driver-reports";
import { presentPlace } from "@bus-console/domain/tracking/alert-texts";
import { hasMovedOn, kindOfReport, reportKey, reportText } from "@bus-console/domain/tracking/driver-reports";
import { believedTime } from "@bus-console/domain/trips/believed-time";
import { and, eq } from "drizzle-orm";

import { lockNamed, only } from "../../platform/database/database";
import { conflict } from "../../platform/errors";
import { route } from "../../platform/http/route";
import { raiseNotices } from "../../1-records/queries/notices";
import { isOpenReport, tripAlerts } from "../../1-records/tables/tracking";
import { noticeOf } from "./alerts";
import { watchTrip } from "./progress";
import { readAlerts } from "./stored-alerts";

/** Each report may send emails, so a trip has only so many. */
const MOST_REPORTS = 20;

export const takeDriverReport = route(driverReportEndpoints.report, async ({ db, params, body, now }) => {
	await lockNamed(db, `driver-report:${params.id}`);
	const watched = await watchTrip(db, params.id, now);
	const { trip, tracked, status } = watched;
	const sentAt = body.at ? Date.parse(body.at) : now;
	const since = Math.min(now, believedTime(sentAt, { departAt: trip.departAt, recorded: null }, now));
	const key = reportKey(body.kind, sentAt);

	const earlier = (await readAlerts(db, [trip.id])).filter(({ problem }) => problem === "driver_report");
	const { report: open, track } = tracked;
	const isSameTrouble = open && kindOfReport(open) === body.kind && !hasMovedOn(open, track);
	if (isSameTrouble || earlier.some((alert) => alert.key === key)) return;
	if (earlier.length >= MOST_REPORTS)
		throw conflict("too_many_reports", `A trip takes ${MOST_REPORTS} reports. Call the office.`);

	await db
		.update(tripAlerts)
		.set({ until: now })
		.where(and(eq(tripAlerts.tripId, trip.id), isOpenReport));
	const alert = await db
		.insert(tripAlerts)
		.values({
			...{ tripId: trip.id, operatorId: trip.operatorId, problem: "driver_report" as const, key, since },
			...{ lat: track.filter.latest?.lat, lng: track.filter.latest?.lng, isRaised: true },
			text: reportText(body.kind, since, presentPlace(tracked, status)),
		})
		.returning();
	await raiseNotices(db, [noticeOf(only(alert), watched)], now);
});

import { formatClock, HOUR, type Instant } from "../calendar";
import type { ReportKind } from "../contract/driver-reports";
import { greatCircleKm } from "../geo";
import type { Track } from "./track";

/** The parts of a `driver_report` alert that say whether it still holds. */
export interface DriverReport {
	key: string;
	since: Instant;
	lat: number | null;
	lng: number | null;
}

const MOVED_ON_KM = 2;
const SHOWN_AT_LEAST = HOUR;

export const reportKey = (kind: ReportKind, at: Instant): string => `${kind}:${at}`;

export const kindOfReport = ({ key }: DriverReport): ReportKind => key.split(":")[0] as ReportKind;

export const hasMovedOn = ({ lat, lng }: DriverReport, { filter: { latest }, progress }: Track): boolean =>
	latest !== null &&
	(lat === null || lng === null ? progress.drivenKm : greatCircleKm({ lat, lng }, latest)) > MOVED_ON_KM;

/** A report stays on its trip for an hour, and after that for as long as the bus has not moved on. */
export const isReportCurrent = (report: DriverReport, track: Track, now: Instant): boolean =>
	now - report.since < SHOWN_AT_LEAST || !hasMovedOn(report, track);

const HAPPENED: Record<ReportKind, string> = {
	breakdown: "has broken down",
	accident: "has had an accident",
	hold_up: "is held up",
};

export const reportText = (kind: ReportKind, at: Instant, place: string | null): string =>
	`${HAPPENED[kind]}, its driver reported at ${formatClock(at)}.${place ? ` It was last seen ${place}.` : ""}`;

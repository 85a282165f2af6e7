import { type Instant, MINUTE } from "../calendar";
import { lastFixAt } from "./following";
import { STANDING_INTERVAL } from "./readings";
import { sharedTrip, type Shift, type StartOrEnd, tripsUnderWay } from "./shift";

/**
 * `while_open` is a phone that refused "all the time": it shares until the system closes the app.
 * `switched_off` is an iPhone with Location Services off, which then hides what the driver has allowed.
 */
export type LocationAccess = "granted" | "while_open" | "unasked" | "denied" | "approximate" | "switched_off";

export const isUsable = (access: LocationAccess | undefined): access is "granted" | "while_open" =>
	access === "granted" || access === "while_open";

/** What the phone has found out since the app was opened. */
export interface Circumstances {
	/** Undefined until it has been read. */
	access: LocationAccess | undefined;
	/** Why the device gives no readings. `cause` is in the system's own words. */
	locationProblem: { reason: "switched_off" | "not_started"; cause?: string } | null;
	/** How the last exchange with the server failed: with no answer, or with one that asks to come back later. */
	sendProblem: "offline" | "server" | null;
	waiting: { positions: number; startsAndEnds: StartOrEnd["kind"][]; hasReport?: true };
}

type NotSharingReason =
	Exclude<LocationAccess, "granted" | "while_open"> | "not_started" | "changed" | "overdue";

export type SharingStatus =
	| { kind: "idle" | "sharing" | "offline" | "server" }
	| { kind: "refused"; count: number }
	| { kind: "no_fix"; since: Instant | null }
	| { kind: "not_sharing"; reason: NotSharingReason; cause?: string; canRetry: boolean };

const SILENT_AFTER = STANDING_INTERVAL + MINUTE;

/** Says "sharing" only when positions are being both taken and accepted. */
export const sharingStatus = (shift: Shift, circumstances: Circumstances, now: Instant): SharingStatus => {
	const { access, locationProblem, sendProblem, waiting } = circumstances;
	const backlog =
		waiting.positions + waiting.startsAndEnds.length > 0 || waiting.hasReport ? sendProblem : null;
	const [running] = tripsUnderWay(shift);
	if (!running) return { kind: backlog ?? "idle" };

	const trip = sharedTrip(shift, now);
	if (!trip) {
		const reason = running.id === shift.stoppedTripId ? "changed" : "overdue";
		return { kind: "not_sharing", reason, canRetry: false };
	}
	if (access && !isUsable(access)) return { kind: "not_sharing", reason: access, canRetry: false };
	if (locationProblem) return { kind: "not_sharing", ...locationProblem, canRetry: true };

	const since = lastFixAt(shift, trip);
	if (since === null || now - since > SILENT_AFTER) return { kind: "no_fix", since };
	const trouble = sendProblem === "offline" ? "offline" : backlog;
	if (trouble) return { kind: trouble };
	return shift.refusedCount > 0 ? { kind: "refused", count: shift.refusedCount } : { kind: "sharing" };
};

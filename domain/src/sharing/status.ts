import { type Instant, MINUTE } from "../calendar";
import { STANDING_INTERVAL } from "./readings";
import { lastFixAt, type Press, runningTrips, sharedTrip, type Shift } from "./shift";

/** `while_open` is a phone that refused "all the time": it shares until the system closes the app. */
export type LocationAccess = "granted" | "while_open" | "unasked" | "denied" | "approximate";

export const isUsable = (access: LocationAccess | undefined): boolean =>
	access === "granted" || access === "while_open";

/** What the phone has found out since the app was opened. */
export interface Circumstances {
	/** Undefined until it has been read. */
	access: LocationAccess | undefined;
	/** Why the device gives no readings, as a sentence. */
	locationProblem: string | null;
	/** How the last exchange with the server failed: with no answer, or with one that asks to come back later. */
	sendProblem: "offline" | "server" | null;
	waiting: { positions: number; presses: Press["kind"][] };
}

export type SharingStatus =
	| { kind: "idle" | "sharing" | "offline" | "server" }
	| { kind: "no_fix"; since: Instant | null }
	| { kind: "not_sharing"; reason: string; canRetry: boolean };

const SILENT_AFTER = STANDING_INTERVAL + MINUTE;

const ACCESS_REASONS: Partial<Record<LocationAccess, string>> = {
	unasked: "Location has not been allowed yet.",
	denied: "Location is not allowed.",
	approximate: "Only an approximate location is allowed.",
};

/** Says "sharing" only when positions are being both taken and delivered. */
export const sharingStatus = (shift: Shift, circumstances: Circumstances, now: Instant): SharingStatus => {
	const { access, locationProblem, sendProblem, waiting } = circumstances;
	const backlog = waiting.positions + waiting.presses.length > 0 ? sendProblem : null;
	const [running] = runningTrips(shift);
	if (!running) return { kind: backlog ?? "idle" };

	const trip = sharedTrip(shift, now);
	if (!trip) {
		const reason =
			running.id === shift.stoppedTripId
				? "The office has ended this trip or given it to another driver."
				: "This trip is more than 6 hours overdue, so it has ended by itself.";
		return { kind: "not_sharing", reason, canRetry: false };
	}
	const refusal = access && ACCESS_REASONS[access];
	if (refusal) return { kind: "not_sharing", reason: refusal, canRetry: false };
	if (locationProblem) return { kind: "not_sharing", reason: locationProblem, canRetry: true };

	const since = lastFixAt(shift, trip);
	if (since === null || now - since > SILENT_AFTER) return { kind: "no_fix", since };
	return { kind: sendProblem === "offline" ? "offline" : (backlog ?? "sharing") };
};

import { HOUR, type Instant } from "../calendar";
import { type StartOrEnd, sharedTrip, type Shift } from "./shift";

/**
 * Why the phone's location service runs. It is also the only thing that wakes a closed app, so after an End with
 * no signal it stays on to `wake` the app for sending. Its readings are then thrown away.
 */
export type LocationUse = "share" | "wake";

const WAKES_AFTER_END_FOR = 6 * HOUR;

export const locationUse = (shift: Shift, unsent: StartOrEnd[], now: Instant): LocationUse | undefined => {
	if (sharedTrip(shift, now)) return "share";
	return unsent.some(({ kind, at }) => kind === "end" && now - at < WAKES_AFTER_END_FOR) ? "wake" : undefined;
};

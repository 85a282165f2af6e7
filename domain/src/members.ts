import type { Duties } from "./contract/members";
import { countOf } from "./words";

export const LAST_ADMIN_MESSAGE = "A company needs an admin. Make someone else an admin first.";

/** What becomes of a member's trips once they may not drive them, naming each. Empty if they have none. */
export const describeLostTrips = ({ tripCount, trips }: Pick<Duties, "tripCount" | "trips">): string => {
	const bullets = (isRunning: boolean): string[] =>
		trips.filter((trip) => trip.isRunning === isRunning).map(({ label }) => `• ${label}`);
	const [running, scheduled] = [bullets(true), bullets(false)];
	const unlisted = tripCount - trips.length;
	const paragraphs = [
		running.length > 0 && [
			"On the road now, and no longer tracked by phone until it has another driver:",
			...running,
		],
		scheduled.length > 0 && [
			`${countOf(tripCount - running.length, "scheduled trip")} will have no driver:`,
			...scheduled,
			...(unlisted > 0 ? [`and ${countOf(unlisted, "later one")}.`] : []),
		],
	];
	return paragraphs.flatMap((lines) => (lines ? lines.join("\n") : [])).join("\n\n");
};

import { formatInstant, formatWait, HOUR, type Instant } from "../calendar";
import { type Trip, tripLabel } from "../contract/trips";

const EARLY_START = HOUR;

type Startable = Pick<Trip, "id" | "origin" | "destination" | "departAt" | "state" | "driverMemberId">;

export interface StartQuestion {
	title: string;
	message: string;
	confirmLabel: string;
}

/** What to ask before a Start: when it is over an hour early, and when the driver is still on one of `others`. */
export const startQuestions = (
	trip: Startable,
	others: readonly Startable[],
	now: Instant,
): StartQuestion[] => {
	const questions: StartQuestion[] = [];
	const lead = Date.parse(trip.departAt) - now;
	if (lead > EARLY_START) {
		questions.push({
			title: "Start this early?",
			message: `This trip leaves ${formatInstant(trip.departAt)}, in ${formatWait(lead)}.`,
			confirmLabel: "Start now",
		});
	}
	const running = others.find(
		(other) =>
			other.id !== trip.id &&
			other.state === "in_progress" &&
			other.driverMemberId !== null &&
			other.driverMemberId === trip.driverMemberId,
	);
	if (running) {
		questions.push({
			title: "Another trip is running",
			message: `${tripLabel(running)} has the same driver and has not been ended.`,
			confirmLabel: "Start anyway",
		});
	}
	return questions;
};

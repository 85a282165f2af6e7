import { HOUR, type Instant } from "../calendar";
import type { Trip } from "../contract/trips";

const EARLY_START = HOUR;

type Startable = Pick<Trip, "id" | "origin" | "destination" | "departAt" | "state" | "driverMemberId">;

export type StartQuestion = { code: "early"; lead: number } | { code: "other_running"; other: Startable };

/** What to ask before a Start: when it is over an hour early, and when the driver is still on one of `others`. */
export const startQuestions = (
	trip: Startable,
	others: readonly Startable[],
	now: Instant,
): StartQuestion[] => {
	const questions: StartQuestion[] = [];
	const lead = Date.parse(trip.departAt) - now;
	if (lead > EARLY_START) questions.push({ code: "early", lead });
	const running = others.find(
		(other) =>
			other.id !== trip.id &&
			other.state === "in_progress" &&
			other.driverMemberId !== null &&
			other.driverMemberId === trip.driverMemberId,
	);
	if (running) questions.push({ code: "other_running", other: running });
	return questions;
};

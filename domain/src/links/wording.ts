import { dayOf, formatClock, formatDuration, formatInstant, HOUR, MINUTE, toIso } from "../calendar";
import type { TripProgress } from "../contract/tracking";
import type { LinkedStop, LinkedTrip } from "../contract/tracking-links";
import { LINK_SHOWS_BUS_BEFORE } from "./visibility";

type TimedStop = Pick<LinkedStop, "name" | "state" | "scheduledAt" | "actualAt" | "etaAt">;
type Sighting = Pick<LinkedTrip, "position" | "place" | "stale" | "now">;

/** The day is named unless it goes without saying. */
export const formatWhen = (at: string, now: string): string => {
	const [then, present] = [Date.parse(at), Date.parse(now)];
	return dayOf(then) === dayOf(present) || Math.abs(then - present) < 12 * HOUR
		? formatClock(at)
		: formatInstant(at);
};

/** "12 km before Hosur", "Last seen 12 km before Hosur at 03:40" */
const whereItIs = ({ position, place, stale }: Sighting): string | undefined => {
	if (!position || !place) return undefined;
	return stale
		? `Last seen ${place[0]!.toLowerCase()}${place.slice(1)} at ${formatClock(position.recordedAt)}`
		: place;
};

/** Without a position, a forecast from other days could make someone miss a bus that is on time. */
export const expectedAt = (stop: TimedStop, { position }: Pick<Sighting, "position">): string | null =>
	position && stop.etaAt;

/** "At Madiwala about 05:10" */
export const describeStop = (stop: TimedStop, sighting: Sighting): string => {
	const { name, state, scheduledAt, actualAt } = stop;
	const when = (at: string): string => formatWhen(at, sighting.now);
	if (state === "skipped") return `Did not call at ${name}`;
	if (state === "passed") return actualAt ? `Was at ${name} at ${when(actualAt)}` : `Has passed ${name}`;
	if (actualAt) return `Reached ${name} at ${when(actualAt)}`;
	const etaAt = expectedAt(stop, sighting);
	if (!etaAt) return `Due at ${name} ${when(scheduledAt).replace(/^\d/, "at $&")} by the timetable`;
	return `${sighting.stale ? "Was then expected at" : "At"} ${name} about ${when(etaAt)}`;
};

/** For the office to send, or to read aloud. Without a stop it speaks of the next one. */
export const linkMessage = (
	{ origin, destination, regNo }: Pick<LinkedTrip, "origin" | "destination" | "regNo">,
	progress: TripProgress,
	stopId: string,
	url: string,
): string => {
	const heading = `${origin} – ${destination}, bus ${regNo}`;
	const stop = progress.stops.find((one) => (stopId ? one.stopId === stopId : one.state === "next"));
	const sentences = [whereItIs(progress), stop && describeStop(stop, progress)].filter(Boolean);
	return [heading, sentences.map((sentence) => `${sentence}.`).join(" "), `Follow the bus: ${url}`]
		.filter(Boolean)
		.join("\n");
};

export interface Headline {
	title: string;
	detail: string;
	isWarning?: boolean;
}

/** What a passenger's page says first. */
export const headlineOf = (trip: LinkedTrip): Headline => {
	const { phase, position, stale, state, departAt, now } = trip;
	if (phase === "trip_cancelled")
		return {
			title: "This trip is cancelled",
			detail: "Ask the seller of your ticket what to do next.",
			isWarning: true,
		};
	if (phase === "ticket_cancelled")
		return {
			title: "This ticket is cancelled",
			detail: "Its link no longer shows the bus.",
			isWarning: true,
		};
	if (phase === "over")
		return {
			title: state === "completed" ? "This trip has ended" : "The bus has been past your stop",
			detail: "This link no longer shows the bus.",
		};
	if (phase === "too_early") {
		const from = toIso(Date.parse(departAt) - LINK_SHOWS_BUS_BEFORE);
		return {
			title: `Leaves ${formatInstant(departAt)}`,
			detail: `The bus can be seen here from ${formatWhen(from, now)}.`,
		};
	}
	if (!position)
		return {
			title: "No position yet",
			detail: "The bus has not said where it is. These times are the timetable's.",
		};
	const minutes = Math.floor((Date.parse(now) - Date.parse(position.recordedAt)) / MINUTE);
	const age = minutes < 1 ? "just now" : `${formatDuration(minutes)} ago`;
	return {
		title:
			whereItIs(trip) ??
			(stale ? `Last seen at ${formatClock(position.recordedAt)}` : "The bus is on the map"),
		detail: stale ? `That was ${age}. The bus may be further on.` : `Seen ${age}`,
		isWarning: stale,
	};
};

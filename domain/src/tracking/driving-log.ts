import { MINUTE, toIso, toIsoOrNull } from "../calendar";
import type { DrivingLog, LogEntry, TripFigures } from "../contract/tracking";
import { episodeText, LASTING_PROBLEMS } from "./alert-texts";
import { type Alert, isAlertFor } from "./alerts";
import { finalVisits } from "./arriving";
import { type PlannedTrip, scheduledAt } from "./course";
import { type Episode, episodesOf } from "./episodes";
import { plannedOf, toMinutes, type TrackedTrip } from "./status";
import type { Track } from "./track";
import { lengthOf, timeOfVisit } from "./visits";

/** Waiting to leave the first stop and standing at the last are not halts of the trip. */
const episodesOnTheWay = ({ course }: PlannedTrip, { progress, log }: Track): Episode[] => {
	const leftAt = progress.visits[0]?.leftAt ?? Infinity;
	const arrivedAt = finalVisits(course, progress)[course.legs.length]?.at ?? Infinity;
	return episodesOf(log).filter(
		({ kind, from, to }) => kind !== "halt" || (from >= leftAt && to <= arrivedAt),
	);
};

export const figuresOf = (planned: PlannedTrip, track: Track): TripFigures => {
	const { progress, log } = track;
	const last = planned.course.legs.length;
	const delayAt = (index: number, visits = progress.visits): number | null => {
		const visit = visits[index];
		return !visit || visit.isUnseen
			? null
			: toMinutes(timeOfVisit(visit, index) - scheduledAt(planned, index));
	};
	const halts = episodesOnTheWay(planned, track).filter(({ kind }) => kind === "halt");
	return {
		departureDelayMin: delayAt(0),
		arrivalDelayMin: delayAt(last, finalVisits(planned.course, progress)),
		topSpeedKmh: log.topKmh || null,
		halts: halts.length,
		haltMin: Math.round(halts.reduce((sum, halt) => sum + lengthOf(halt), 0) / MINUTE),
	};
};

const asSentence = (text: string): string => `The bus ${text}`;

/** What the trail shows, with the alerts that were raised. An alert for an episode is that episode's entry. */
export const drivingLogOf = (tracked: TrackedTrip, alerts: Alert[]): DrivingLog => {
	const { trip, track } = tracked;
	const planned = plannedOf(tracked);
	const unmatched = new Set(alerts);
	const onTheWay = new Set(episodesOnTheWay(planned, track).map(({ kind, from }) => kind + from));
	const episodes = episodesOf(track.log).flatMap((episode): LogEntry[] => {
		const problem = episode.kind === "halt" ? "long_halt" : episode.kind;
		const own = alerts.filter((alert) => isAlertFor(alert, problem, episode) && unmatched.delete(alert));
		if (own.length === 0 && !onTheWay.has(episode.kind + episode.from)) return [];
		const kind = own.length > 0 ? problem : episode.kind;
		const isGoingOn = trip.state === "in_progress" && episode.to === track.progress.seen?.at;
		return [
			{
				...{ kind, from: toIso(episode.from), to: isGoingOn ? null : toIso(episode.to) },
				...{ lat: episode.place?.lat ?? null, lng: episode.place?.lng ?? null },
				...{ text: asSentence(episodeText(tracked, episode)), isAlert: kind !== "halt" },
			},
		];
	});
	const others = [...unmatched].map(({ problem, since, until, lat, lng, text, isRaised }): LogEntry => {
		const to = LASTING_PROBLEMS.some((lasting) => lasting === problem) ? toIsoOrNull(until) : null;
		return { kind: problem, from: toIso(since), to, lat, lng, text: asSentence(text), isAlert: isRaised };
	});
	return {
		figures: figuresOf(planned, track),
		entries: [...episodes, ...others].sort((a, b) => Date.parse(a.from) - Date.parse(b.from)),
	};
};

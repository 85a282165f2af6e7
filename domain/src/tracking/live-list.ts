import { type Latest, type LocatedTrip, TRIP_PROBLEMS, type UnlocatedTrip } from "../contract/tracking";

export type LiveTrip = LocatedTrip | UnlocatedTrip;

export const isLocated = (trip: LiveTrip): trip is LocatedTrip => "recordedAt" in trip;

const rankOf = ({ problems: [worst] }: LiveTrip): number =>
	worst ? TRIP_PROBLEMS.indexOf(worst) : TRIP_PROBLEMS.length;

/** Problems first. Then by departure, which never changes, so that rows stay put between polls. */
export const byUrgency = (a: LiveTrip, b: LiveTrip): number =>
	rankOf(a) - rankOf(b) || Date.parse(a.departAt) - Date.parse(b.departAt) || (a.tripId < b.tripId ? -1 : 1);

export const liveList = ({ items, unlocated }: Latest): LiveTrip[] =>
	[...items, ...unlocated].sort(byUrgency);

import { formatClock, type Instant, MINUTE } from "../calendar";
import type { Stop } from "../contract/routes";
import { greatCircleKm } from "../geo";
import { countOf, foldName } from "../words";
import { allowsDrop, allowsPickup } from "./stops";

/** The confirmed seats between two stops, over all of a route's scheduled trips. */
export interface SoldPair {
	fromStopId: string;
	toStopId: string;
	seats: number;
}

/** A stop that gets another name and moves this far has become another stop. */
const REPLACED_KM = 5;
/** A smaller move only corrects the pin. */
const MOVED_KM = 0.2;

type Change = { before: Stop; after: Stop | undefined };

const changesOf = (before: readonly Stop[], after: readonly Stop[]): Map<string, Change> => {
	const afterById = new Map(after.map((stop) => [stop.id, stop]));
	return new Map(before.map((stop) => [stop.id, { before: stop, after: afterById.get(stop.id) }]));
};

const isReplaced = (before: Stop, after: Stop): boolean =>
	foldName(before.name) !== foldName(after.name) && greatCircleKm(before, after) > REPLACED_KM;

const faultOf = (from: Change, to: Change): string | undefined => {
	if (!from.after || isReplaced(from.before, from.after)) return `${from.before.name} cannot be removed`;
	if (!to.after || isReplaced(to.before, to.after)) return `${to.before.name} cannot be removed`;
	if (!allowsPickup(from.after)) return `${from.after.name} must still allow pickup`;
	if (!allowsDrop(to.after)) return `${to.after.name} must still allow drop`;
	if (from.after.order >= to.after.order) return `${from.after.name} must stay before ${to.after.name}`;
	return undefined;
};

/** A sentence for each way in which the new stops would leave a sold ticket unusable. */
export const soldStopRefusals = (
	before: readonly Stop[],
	after: readonly Stop[],
	sold: readonly SoldPair[],
): string[] => {
	const changes = changesOf(before, after);
	const seatsByFault = new Map<string, number>();
	for (const pair of sold) {
		const [from, to] = [changes.get(pair.fromStopId), changes.get(pair.toStopId)];
		const fault = from && to && faultOf(from, to);
		if (fault) seatsByFault.set(fault, (seatsByFault.get(fault) ?? 0) + pair.seats);
	}
	return [...seatsByFault].map(
		([fault, seats]) => `${fault}, because of ${countOf(seats, "seat")} sold on scheduled trips.`,
	);
};

/** What a passenger must be told about one end of a ticket, if anything. `shiftMin` is how far the trip itself moves. */
export const describeStopChanges = (
	before: readonly Stop[],
	after: readonly Stop[],
): ((stopId: string, departAt: Instant, shiftMin: number) => string | undefined) => {
	const changes = changesOf(before, after);
	return (stopId, departAt, shiftMin) => {
		const { before: was, after: now } = changes.get(stopId) ?? {};
		if (!was || !now) return undefined;
		const [from, to] = [was.offsetMin, now.offsetMin + shiftMin].map((offsetMin) =>
			formatClock(departAt + offsetMin * MINUTE),
		);
		const km = greatCircleKm(was, now);
		const said = [
			was.offsetMin !== now.offsetMin + shiftMin &&
				`${to}${from === to ? " on another day" : `, was ${from}`}`,
			// An approximate stop that gets its true place has not moved.
			km > MOVED_KM && !(was.approximate && was.name === now.name) && `moved by ${km.toFixed(1)} km`,
		].filter(Boolean);
		return said.length > 0 ? `${now.name} ${said.join(" and ")}` : undefined;
	};
};

import { setImmediate } from "node:timers/promises";

/** A listening socket queues about this many connections. */
const MOST_TURNS = 511;

/** Accepted in this turn of the event loop or the last, so their requests may still be unread. */
let newConnections = 0;

export const noteConnection = async (): Promise<void> => {
	newConnections++;
	await setImmediate();
	await setImmediate();
	newConnections--;
};

/**
 * Waits a turn of the event loop, and more while connections are coming in. Node accepts one a turn, so with
 * database work in every turn a large fleet's phones would queue until they timed out.
 */
export const admitNewConnections = async (): Promise<void> => {
	let turns = 0;
	do await setImmediate();
	while (newConnections > 0 && ++turns < MOST_TURNS);
};

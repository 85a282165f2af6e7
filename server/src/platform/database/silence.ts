import type { Socket } from "node:net";

import { SECOND } from "@bus-console/domain/calendar";
import pg from "pg";

/** With the check's own 3 s, short enough that the app hears the cause before it gives up at 15 s. */
const QUIET_SECONDS = 3;
const CHECK_TIMEOUT_MS = 3 * SECOND;
const TOO_MANY_CONNECTIONS = "53300";

const SILENCE_MESSAGE = "Connection terminated: the database stopped answering";

interface Watched {
	/** Of the server's process. Unknown until the first answer. */
	pid?: number;
	bytes: number;
	quietSeconds: number;
}

export interface SilenceWatch {
	/** Call before the connection's first query. */
	add(client: pg.Client): Promise<void>;
	stop(): void;
}

const socketOf = (client: pg.Client): Socket => client.connection.stream as never;
const bytesOf = (client: pg.Client): number => socketOf(client).bytesRead + socketOf(client).bytesWritten;
const isWaiting = (client: pg.Client): boolean => !(client as { readyForQuery?: boolean }).readyForQuery;

/** Those of the server's processes that are at work, asked over a new connection. None, if that is silent too. */
const stillWorking = async (connectionString: string, pids: number[]): Promise<number[]> => {
	const client = new pg.Client({ connectionString }).on("error", () => {});
	const timer = setTimeout(() => socketOf(client).destroy(), CHECK_TIMEOUT_MS);
	try {
		await client.connect();
		const { rows } = await client.query<{ pid: number }>(
			`select pid from pg_stat_activity
				where pid = any($1) and state not like 'idle%' and wait_event_type is distinct from 'Client'`,
			[pids],
		);
		return rows.map(({ pid }) => pid);
	} catch (error) {
		return (error as pg.DatabaseError).code === TOO_MANY_CONNECTIONS ? pids : [];
	} finally {
		clearTimeout(timer);
		void client.end();
	}
};

/**
 * Ends connections that have gone silent, as in a failover, which fails their queries. A fixed timeout could not
 * tell them from a long migration or a wait for a lock, so the server is asked whether it is still at work.
 */
export const watchForSilence = (connectionString: string): SilenceWatch => {
	const watched = new Map<pg.Client, Watched>();

	const check = async (suspects: [pg.Client, Watched][]): Promise<void> => {
		const before = suspects.map(([client, { pid = 0 }]) => ({ client, pid, bytes: bytesOf(client) }));
		const working = await stillWorking(
			connectionString,
			before.map(({ pid }) => pid),
		);
		const silent = before.filter(
			({ client, pid, bytes }) => !working.includes(pid) && bytesOf(client) === bytes,
		);
		if (silent.length === 0) return;
		// The idle ones most likely went the same way, and each would fail one more call.
		const idle = [...watched.keys()].filter((client) => !isWaiting(client));
		for (const client of [...silent.map(({ client }) => client), ...idle])
			socketOf(client).destroy(new Error(SILENCE_MESSAGE));
	};

	// Counted in ticks, so that neither a busy process nor a changed clock looks like silence.
	const ticker = setInterval(() => {
		for (const [client, state] of watched) {
			const bytes = bytesOf(client);
			state.quietSeconds = isWaiting(client) && bytes === state.bytes ? state.quietSeconds + 1 : 0;
			state.bytes = bytes;
		}
		const suspects = [...watched].filter(([, { quietSeconds }]) => quietSeconds >= QUIET_SECONDS);
		for (const [, state] of suspects) state.quietSeconds = 0;
		if (suspects.length > 0) void check(suspects);
	}, SECOND).unref();

	return {
		add: async (client) => {
			const state: Watched = { bytes: 0, quietSeconds: 0 };
			watched.set(client, state);
			client.once("end", () => watched.delete(client));
			state.pid = (await client.query<{ pid: number }>("select pg_backend_pid() as pid")).rows[0]?.pid;
		},
		stop: () => clearInterval(ticker),
	};
};

import { SECOND } from "@bus-console/domain/calendar";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

import { type Database, databaseErrorOf, type Db, DRIZZLE_OPTIONS, oncePer } from "./database";
import { type SilenceWatch, watchForSilence } from "./silence";

const DEADLOCK = "40P01";
const READ_ONLY = "25006";
const ATTEMPTS = 3;
const CONNECT_TIMEOUT_MS = 5 * SECOND;
/** The server cannot see that a silent connection's process has left, so it frees that one's locks after this long. */
const ABANDONED_AFTER_MS = 20 * SECOND;

/** A wait for a free connection may be longer than a wait for the server to accept one. */
class PromptClient extends pg.Client {
	constructor(config?: pg.ClientConfig) {
		super({ ...config, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
	}
}

const openPool = (
	connectionString: string,
	max: number,
	watch: SilenceWatch,
	timeoutSetting: string,
): pg.Pool => {
	const pool = new pg.Pool({
		connectionString,
		max,
		Client: PromptClient,
		connectionTimeoutMillis: 2 * CONNECT_TIMEOUT_MS,
		onConnect: async (client) => {
			await watch.add(client as pg.Client);
			// No query of ours runs long enough to repay compiling it, which can take a third of a second.
			await client.query(`set jit = off; set ${timeoutSetting} = ${ABANDONED_AFTER_MS}`);
		},
	});
	// A lost connection fails its own query. Without listeners it would also end the process.
	pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
	return pool;
};

const withClient = async <T>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<T>): Promise<T> => {
	const client = await pool.connect();
	let isStandby = false;
	try {
		return await work(client);
	} catch (error) {
		// After a failover, a new connection reaches the new primary.
		isStandby = databaseErrorOf(error).code === READ_ONLY;
		throw error;
	} finally {
		client.release(isStandby);
	}
};

export const openPostgres = (url: string): Database => {
	const watch = watchForSilence(url);
	const pool = openPool(url, 16, watch, "idle_in_transaction_session_timeout");
	// A job holds its lock on a connection of its own, so jobs can never starve their own queries.
	const lockPool = openPool(url, 32, watch, "idle_session_timeout");
	const handleOf = oncePer((client: pg.PoolClient): Db => drizzle(client, DRIZZLE_OPTIONS));

	return {
		kind: "postgres",
		db: drizzle(pool, DRIZZLE_OPTIONS),
		transaction: (work) =>
			withClient(pool, async (client) => {
				for (let attempt = 1; ; attempt++) {
					await client.query("begin");
					try {
						const result = await work(handleOf(client));
						await client.query("commit");
						return result;
					} catch (error) {
						await client.query("rollback");
						if (attempt === ATTEMPTS || databaseErrorOf(error).code !== DEADLOCK) throw error;
					}
				}
			}),
		unlessRunningElsewhere: (name, work) =>
			withClient(lockPool, async (client) => {
				const { rows } = await client.query("select pg_try_advisory_lock(hashtextextended($1, 0)) as held", [
					name,
				]);
				if (!rows[0].held) return;
				const heartbeat = setInterval(() => client.query("select 1").catch(() => {}), ABANDONED_AFTER_MS / 4);
				try {
					await work();
				} finally {
					clearInterval(heartbeat);
					await client.query("select pg_advisory_unlock_all()");
				}
			}),
		close: async () => void (await Promise.all([pool.end(), lockPool.end()]).finally(watch.stop)),
	};
};

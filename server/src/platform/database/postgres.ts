import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

import { type Database, databaseErrorOf, type Db, DRIZZLE_OPTIONS, oncePer } from "./database";

const DEADLOCK = "40P01";
const ATTEMPTS = 3;

const openPool = (connectionString: string, max: number): pg.Pool => {
	const pool = new pg.Pool({
		connectionString,
		max,
		connectionTimeoutMillis: 10_000,
		// No query of ours runs long enough to repay compiling it, which can take a third of a second.
		onConnect: (client) => client.query("set jit = off"),
	});
	// A lost connection fails its own query. Without listeners it would also end the process.
	pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
	return pool;
};

const withClient = async <T>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<T>): Promise<T> => {
	const client = await pool.connect();
	try {
		return await work(client);
	} finally {
		client.release();
	}
};

export const openPostgres = (url: string): Database => {
	const pool = openPool(url, 16);
	// A job holds its lock on a connection of its own, so jobs can never starve their own queries.
	const lockPool = openPool(url, 32);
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
				try {
					await work();
				} finally {
					await client.query("select pg_advisory_unlock_all()");
				}
			}),
		close: async () => void (await Promise.all([pool.end(), lockPool.end()])),
	};
};

import { sql } from "drizzle-orm";

import type { Config } from "../platform/config";
import { type Database, databaseErrorOf } from "../platform/database/database";
import { connect, openDatabase } from "../platform/database/open";
import { StartError } from "../platform/start-error";

export interface Command {
	/** The names of its arguments, all of them required. */
	takes: string[];
	summary: string;
	run(config: Config, args: string[]): Promise<void>;
}

const requireReachable = async (config: Config): Promise<void> => {
	const postgres = await connect(config);
	try {
		await postgres.db.execute(sql`select 1`);
	} catch (error) {
		const { message, code } = databaseErrorOf(error);
		throw new StartError(`DATABASE_URL: cannot connect (${message || code})`);
	} finally {
		await postgres.close();
	}
};

export const withDatabase = async (
	config: Config,
	work: (database: Database) => Promise<void>,
	open = openDatabase,
): Promise<void> => {
	if (config.DATABASE_URL) await requireReachable(config);
	const database = await open(config);
	await work(database).finally(() => database.close());
};

/** Runs a program's main function, and explains what the installer can put right. */
export const runMain = (main: () => Promise<void>): Promise<never> =>
	main().then(
		() => process.exit(0),
		(error: NodeJS.ErrnoException) => {
			const isForInstaller = error instanceof StartError || error.syscall !== undefined;
			console.error(isForInstaller ? error.message : error);
			process.exit(1);
		},
	);

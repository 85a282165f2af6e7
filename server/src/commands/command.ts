import type { Config } from "../platform/config";
import type { Database } from "../platform/database/database";
import { openDatabase } from "../platform/database/open";
import { StartError } from "../platform/start-error";

export interface Command {
	/** The names of its arguments, all of them required. */
	takes: string[];
	summary: string;
	run(config: Config, args: string[]): Promise<void>;
}

export const withDatabase = async (
	config: Config,
	work: (database: Database) => Promise<void>,
	open = openDatabase,
): Promise<void> => {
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

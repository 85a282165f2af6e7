import type { Config } from "../config";
import type { Database } from "./database";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";

export const connect = async ({ DATABASE_URL, DATA_DIR }: Config): Promise<Database> =>
	DATABASE_URL ? openPostgres(DATABASE_URL) : (await import("./embedded")).openEmbedded(DATA_DIR);

/** The configured database, in today's format. */
export const openDatabase = async (config: Config): Promise<Database> => {
	const database = await connect(config);
	try {
		await migrate(database);
		return database;
	} catch (error) {
		await database.close();
		throw error;
	}
};

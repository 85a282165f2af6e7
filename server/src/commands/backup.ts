import { restoreBackup } from "../platform/backup/restore-backup";
import { writeBackup } from "../platform/backup/write-backup";
import { connect } from "../platform/database/open";
import { type Command, withDatabase } from "./command";

// Neither migrates first: a backup taken before an upgrade must hold the data as it was.

export const backup: Command = {
	takes: ["FILE"],
	summary: "Write everything to one file",
	run: async (config, [file = ""]) => {
		await withDatabase(config, (database) => writeBackup(database, file), connect);
		console.log(`Backed up to ${file}`);
	},
};

export const restore: Command = {
	takes: ["FILE"],
	summary: "Load a backup into an empty database, embedded or PostgreSQL",
	run: async (config, [file = ""]) => {
		await withDatabase(config, (database) => restoreBackup(database, file), connect);
		console.log(`Restored from ${file}`);
	},
};

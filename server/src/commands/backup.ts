import { fork } from "node:child_process";

import { restoreBackup } from "../platform/backup/restore-backup";
import { writeBackup, writeBackupOfFolder } from "../platform/backup/write-backup";
import { connect } from "../platform/database/open";
import { type Command, withDatabase } from "./command";

// Neither migrates first: a backup taken before an upgrade must hold the data as it was.

export const backup: Command = {
	takes: ["FILE"],
	summary: "Write everything to one file, also while the server runs",
	run: async (config, [file = ""]) => {
		// An exit, unlike a signal's default, removes the half-written files. A daily backup ends with its server.
		for (const event of ["SIGINT", "SIGTERM", "disconnect"]) process.once(event, () => process.exit(1));
		if (process.connected === false) process.exit(1);
		await (config.DATABASE_URL
			? withDatabase(config, (database) => writeBackup(database, file), connect)
			: writeBackupOfFolder(config.DATA_DIR, file));
		console.log(`Backed up to ${file}`);
	},
};

/** Runs this program's `backup` as a process of its own, which gives its memory back when it ends. */
export const backUpInChild = async (file: string, signal: AbortSignal): Promise<void> => {
	const child = fork(process.argv[1] ?? "", ["backup", file], {
		stdio: ["ignore", "inherit", "pipe", "ipc"],
		signal,
		killSignal: "SIGKILL",
	});
	let cause = "";
	child.on("error", (error) => (cause += error.message)).stderr?.on("data", (text) => (cause += text));
	const ending = await new Promise((resolve) =>
		child.once("close", (code, killedBy) => resolve(code ?? killedBy)),
	);
	if (ending !== 0) throw new Error(cause.trim() || `The backup ended with ${ending}`);
};

export const restore: Command = {
	takes: ["FILE"],
	summary: "Load a backup into an empty database, embedded or PostgreSQL",
	run: async (config, [file = ""]) => {
		await withDatabase(config, (database) => restoreBackup(database, file), connect);
		console.log(`Restored from ${file}`);
	},
};

import { join } from "node:path";

import { requireEncryption } from "../platform/config";
import { answerInbox } from "../platform/inbox";
import { dailyBackup } from "../platform/runtime/daily-backup";
import { buildServer, serveUntilStopped } from "../server";
import { backUpInChild } from "./backup";
import { type Command, withDatabase } from "./command";
import { settleInvoice } from "./mark-paid";

export const serve: Command = {
	takes: [],
	summary: "Serve the console and its API (the default)",
	run: async (config) => {
		requireEncryption(config);
		await withDatabase(config, async (database) => {
			const isEmbedded = database.kind === "embedded";
			const backupDir = config.BACKUP_DIR ?? (isEmbedded ? join(config.DATA_DIR, "backups") : undefined);
			if (isEmbedded) console.log(`Data is kept in ${config.DATA_DIR}`);
			console.log(
				backupDir ? `Daily backups go to ${backupDir}` : "BACKUP_DIR is not set, so no daily backup is made.",
			);
			if (!config.SMTP_URL) console.log("SMTP_URL is not set, so sign-in codes are printed here.");

			const server = await buildServer({ config, database });
			const stopping = new AbortController();
			const inbox =
				isEmbedded &&
				answerInbox(config.DATA_DIR, stopping.signal, {
					answer: (number) => settleInvoice(database.db, number),
					onError: (err) => server.services.log.error({ err }, "mark-paid failed"),
				});
			await serveUntilStopped(
				server,
				async () => (stopping.abort(), void (await inbox)),
				backupDir ? [dailyBackup(backupDir, (file) => backUpInChild(file, stopping.signal))] : [],
			);
		});
	},
};

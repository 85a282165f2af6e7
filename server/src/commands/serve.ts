import { requireEncryption } from "../platform/config";
import { buildServer, serveUntilStopped } from "../server";
import { type Command, withDatabase } from "./command";

export const serve: Command = {
	takes: [],
	summary: "Serve the console and its API (the default)",
	run: async (config) => {
		requireEncryption(config);
		await withDatabase(config, async (database) => {
			if (database.kind === "embedded") console.log(`Data is kept in ${config.DATA_DIR}`);
			if (!config.SMTP_URL) console.log("SMTP_URL is not set, so sign-in codes are printed here.");
			await serveUntilStopped(await buildServer({ config, database }));
		});
	},
};

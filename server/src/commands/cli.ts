#!/usr/bin/env node
import { readConfig } from "../platform/config";
import { StartError } from "../platform/start-error";
import { backup, restore } from "./backup";
import { type Command, runMain } from "./command";
import { markPaid } from "./mark-paid";
import { serve } from "./serve";

const commands = new Map<string, Command>(Object.entries({ serve, backup, restore, "mark-paid": markPaid }));

const usage = [
	"Usage: bus-console [command]",
	...[...commands].map(
		([name, { takes, summary }]) => `  ${[name, ...takes].join(" ").padEnd(28)}${summary}`,
	),
	"Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL and others.",
].join("\n");

await runMain(async () => {
	const [name = "serve", ...args] = process.argv.slice(2);
	if (name === "help" || [name, ...args].some((word) => /^(--help|-h)$/.test(word)))
		return console.log(usage);
	const command = commands.get(name);
	if (command?.takes.length !== args.length) throw new StartError(usage);
	await command.run(readConfig(process.env), args);
});

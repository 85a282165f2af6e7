import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { authEndpoints } from "@bus-console/domain/contract/auth";

import { createClient, overHttp } from "../platform/http/client";
import { createCompany } from "./company";

const SOURCE = join(import.meta.dirname, "..");

/** The `entry` of the command as it ships. */
export const BUILT_COMMAND = "../../dist/cli.js";

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), "bus-console-"));

/** Runs one of the server's entry points from source, with only the given settings. */
export const spawnCommand = (args: string[], settings: Record<string, string>, entry = "commands/cli.ts") => {
	const child = spawn(
		process.execPath,
		[...(entry.endsWith(".ts") ? ["--import", "tsx"] : []), join(SOURCE, entry), ...args],
		{
			cwd: SOURCE,
			env: {
				PATH: process.env.PATH,
				PORT: "0",
				SIGN_INS_PER_MINUTE: "100000",
				REQUESTS_PER_MINUTE: "100000000",
				...settings,
			},
		},
	);
	let output = "";
	for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
	const exited = once(child, "close").then(([code]) => ({ code: code as number | null, output }));
	const waitFor = async (read: (output: string) => string | undefined) => {
		for (;;) {
			const value = read(output);
			if (value) return value;
			if (child.exitCode !== null || child.signalCode) throw new Error(`The server ended:\n${output}`);
			await setTimeout(10);
		}
	};
	return { child, exited, waitFor, output: () => output };
};

/** A real server process on loopback. Codes are read from its terminal, unless `codeFor` has another source. */
export const startServerProcess = async (
	settings: Record<string, string>,
	{ entry = "commands/cli.ts", codeFor = undefined as ((email: string) => Promise<string>) | undefined } = {},
) => {
	const running = spawnCommand([], settings, entry);
	const origin = await running.waitFor((output) => /ready at (\S+)\n/.exec(output)?.[1]);
	const clientWith = (token?: string) => createClient(overHttp(origin), token);
	const signIn = async (email: string) => {
		const from = running.output().length;
		await clientWith().call(authEndpoints.requestCode, { body: { email } });
		const code = await (codeFor?.(email) ??
			running.waitFor(
				(output) => /^(\d{6})/.exec(output.slice(from).split(`Sign-in code for ${email}: `)[1] ?? "")?.[1],
			));
		return clientWith((await clientWith().call(authEndpoints.verify, { body: { email, code } })).token);
	};
	return {
		...running,
		origin,
		clientWith,
		signIn,
		newCompany: (name?: string) => createCompany({ signIn, now: Date.now }, name),
		stop: (signal: NodeJS.Signals = "SIGTERM") => {
			running.child.kill(signal);
			return running.exited;
		},
	};
};
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";

import { temporaryFolder } from "./server-process";

/** The folder of initdb and pg_ctl, for tests that stop a PostgreSQL of their own. */
export const postgresBin = process.env.POSTGRES_BIN;

export const freePort = async () => {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	await once(server.close(), "close");
	return port;
};

export const startOwnPostgres = async () => {
	const [folder, port] = [temporaryFolder(), await freePort()];
	// PostgreSQL refuses to run as root.
	const asOwner = process.getuid?.() === 0 ? ["runuser", "-u", "postgres", "--"] : [];
	if (asOwner.length > 0) execFileSync("chown", ["postgres", folder]);
	const run = (program: string, ...args: string[]) => {
		const [command, ...rest] = [...asOwner, join(postgresBin!, program), "-D", join(folder, "data"), ...args];
		return promisify(execFile)(command!, rest, { cwd: folder });
	};
	const start = () =>
		run(
			"pg_ctl",
			"-w",
			"-l",
			join(folder, "log"),
			"-o",
			`-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`,
			"start",
		);
	const crash = () => run("pg_ctl", "-w", "-m", "immediate", "stop");
	await run("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--locale=C", "--no-sync");
	await start();
	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		start,
		crash,
		remove: () => crash().finally(() => rmSync(folder, { recursive: true })),
	};
};

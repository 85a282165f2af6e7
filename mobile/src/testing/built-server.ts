import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The real server or the demo on a free port. `npm run build` makes both. */
export const startBuiltServer = async (entry: "cli" | "demo") => {
	const dataDir = mkdtempSync(join(tmpdir(), "bus-console-"));
	const child = spawn(process.execPath, [join(__dirname, `../../../dist/${entry}.js`)], {
		env: { PORT: "0", DATA_DIR: dataDir, SIGN_INS_PER_MINUTE: "100000" } as never,
	});
	const closed = once(child, "close");
	let output = "";
	for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

	/** The pattern's group, from output that no earlier call has read. */
	const printed = async (pattern: RegExp) => {
		while (!pattern.test(output)) {
			if (child.exitCode !== null) throw new Error(`The server ended:\n${output}`);
			await new Promise((resolve) => setTimeout(resolve, 10));
		}
		const value = pattern.exec(output)![1]!;
		output = "";
		return value;
	};
	return {
		origin: await printed(/ready at (\S+)\n/),
		printed,
		stop: async () => {
			child.kill("SIGKILL");
			await closed;
			rmSync(dataDir, { recursive: true });
		},
	};
};

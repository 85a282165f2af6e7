import { spawn } from "node:child_process";
import { join } from "node:path";

/** The built stand-in on a free port. `npm run build` makes it. */
export const startDemoServer = () =>
	new Promise<{ origin: string; stop(): void }>((resolve, reject) => {
		const child = spawn(process.execPath, [join(__dirname, "../../../dist/demo.js")], {
			env: { PORT: "0" } as never,
		});
		let output = "";
		const onOutput = (chunk: Buffer) => {
			output += chunk;
			const origin = /ready at (\S+)\n/.exec(output)?.[1];
			if (origin) resolve({ origin, stop: () => child.kill("SIGKILL") });
		};
		child.stdout.on("data", onOutput);
		child.stderr.on("data", onOutput);
		child.on("close", () => reject(new Error(`The demo ended:\n${output}`)));
	});

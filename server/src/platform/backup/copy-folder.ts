import { createReadStream, createWriteStream } from "node:fs";
import { mkdir, readdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

import { StartError } from "../start-error";
import { keepingRoomIn } from "../disk";

const CONTROL_FILE = "global/pg_control";
const LOG_FOLDER = "pg_wal";
const ATTEMPTS = 4;

const unlessGone = (error: NodeJS.ErrnoException): void => {
	if (error.code !== "ENOENT") throw error;
};

/** By streams, since the system's own copy on Windows would keep the server from opening the file. */
const copy = async (from: string, to: string, except?: string): Promise<void> => {
	await mkdir(to, { recursive: true, mode: 0o700 });
	const entries = await readdir(from, { withFileTypes: true });
	for (const entry of entries.filter(({ name }) => name !== except)) {
		const [source, target] = [join(from, entry.name), join(to, entry.name)];
		if (entry.isDirectory()) await copy(source, target);
		else
			await pipeline(
				createReadStream(source, { highWaterMark: 1024 * 1024 }),
				keepingRoomIn(to),
				createWriteStream(target),
			).catch((error) => (unlessGone(error), rm(target, { force: true })));
	}
};

/**
 * Copies the folder of a running embedded database without its help. The tables' files change meanwhile, so the
 * log is copied last: opening the copy replays it from the last checkpoint, as after a crash, which mends them.
 * A new checkpoint may drop that part of the log. It rewrites the control file first, and the copy starts again.
 */
export const copyRunningFolder = async (folder: string, target: string): Promise<void> => {
	const readControl = (): Promise<Buffer> => readFile(join(folder, CONTROL_FILE));
	for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
		await rm(target, { recursive: true, force: true });
		const control = await readControl();
		await copy(folder, target, LOG_FOLDER);
		await copy(join(folder, LOG_FOLDER), join(target, LOG_FOLDER));
		if (control.equals(await readControl())) return;
	}
	throw new StartError(
		"The database changed faster than it could be copied. Try again, or use a faster disk.",
	);
};

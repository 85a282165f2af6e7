import fs from "node:fs";

import { StartError } from "./start-error";

const MB = 1024 * 1024;

/** Room for two of the database's 16 MB log files, and for the work that is under way. */
const RESERVE_BYTES = 40 * MB;
const WARNING_BYTES = 2048 * MB;
/** A small disk warns only when this share of it is left. */
const WARNING_SHARE = 0.2;

export interface Room {
	freeBytes: number;
	state: "ok" | "low" | "full";
}

export const roomIn = (folder: string): Room => {
	const { bavail, blocks, bsize } = fs.statfsSync(folder);
	const freeBytes = bavail * bsize;
	// Some network and virtual file systems report no size at all.
	if (blocks === 0) return { freeBytes, state: "ok" };
	const warnBelow = RESERVE_BYTES + Math.min(WARNING_BYTES, WARNING_SHARE * blocks * bsize);
	return { freeBytes, state: freeBytes < RESERVE_BYTES ? "full" : freeBytes < warnBelow ? "low" : "ok" };
};

export const formatBytes = (bytes: number): string =>
	bytes < 1000 * MB ? `${Math.round(bytes / MB)} MB` : `${(bytes / (1024 * MB)).toFixed(1)} GB`;

/** A step for a pipeline that writes into `folder`. It gives up well before the database would run out of room. */
export const keepingRoomIn = (folder: string) =>
	async function* (chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
		for await (const chunk of chunks) {
			const { freeBytes, state } = roomIn(folder);
			if (state !== "ok" && freeBytes < RESERVE_BYTES + 8 * MB)
				throw new StartError(
					`The backup ran out of disk space, with ${formatBytes(freeBytes)} left. Free some, or use another disk.`,
				);
			yield chunk;
		}
	};

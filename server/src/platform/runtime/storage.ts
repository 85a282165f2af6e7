import { MINUTE } from "@bus-console/domain/calendar";
import type { FastifyBaseLogger } from "fastify";

import { formatBytes, type Room, roomIn } from "../disk";
import { diskFull } from "../errors";

/** What this process knows of the disk that keeps the data. */
export interface Storage {
	/** Too little is free to save anything more. */
	isFull(): boolean;
	/** The database failed to write within the last minute, though the disk seemed to have room, as under a quota. */
	isFailing(): boolean;
	noteFailedWrite(): void;
	noteBackup(hasWorked: boolean): void;
	/** Sentences for admins. */
	warnings(): string[];
}

/** `folder` is the embedded database's. PostgreSQL's disk is out of sight, and known only by its failures. */
export const watchStorage = (folder: string | undefined, log: FastifyBaseLogger): Storage => {
	let [failedAt, hasBackupFailed] = [-Infinity, false];
	let lastState: Room["state"] = "ok";

	const look = (): Room => {
		const room: Room = folder ? roomIn(folder) : { state: "ok", freeBytes: Infinity };
		if (room.state !== lastState)
			log.warn({ folder, free: formatBytes(room.freeBytes) }, `disk ${room.state}`);
		lastState = room.state;
		return room;
	};
	const isFull = (): boolean => look().state === "full";
	const isFailing = (): boolean => performance.now() - failedAt < MINUTE;

	return {
		isFull,
		isFailing,
		noteFailedWrite: () => void (isFull() || (failedAt = performance.now())),
		noteBackup: (hasWorked) => void (hasBackupFailed = !hasWorked),
		warnings: () => {
			const { state, freeBytes } = look();
			return [
				state === "full" || isFailing()
					? diskFull().message
					: state === "low" &&
						`The server's disk has ${formatBytes(freeBytes)} left, and sales stop when it is full. Ask whoever runs the server to free some space.`,
				hasBackupFailed && "Today's backup failed. Ask whoever runs the server to look at its log.",
			].filter((warning) => warning !== false);
		},
	};
};

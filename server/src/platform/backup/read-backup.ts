import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";

import { backupHeader } from "./format";

async function* splitLines(chunks: AsyncIterable<string>): AsyncGenerator<string> {
	let rest = "";
	for await (const chunk of chunks) {
		const lines = (rest + chunk).split("\n");
		rest = lines.pop() ?? "";
		yield* lines;
	}
}

/** Hands `read` the format and the lines after the header, and ends only when `read` has. */
export const readBackup = async <T>(
	file: string,
	read: (formatVersion: number, lines: AsyncGenerator<string>) => Promise<T>,
): Promise<T> => {
	const readText = async (text: AsyncIterable<string>): Promise<T> => {
		const lines = splitLines(text);
		return read(backupHeader.parse(JSON.parse((await lines.next()).value)).formatVersion, lines);
	};
	let reading!: Promise<T>;
	// Stream errors reach `reading` through its lines.
	await pipeline(
		createReadStream(file),
		createGunzip().setEncoding("utf8"),
		(text) => (reading = readText(text)),
	).catch(() => {});
	return reading;
};

export const isUnreadable = (error: Error & { code?: string }): boolean =>
	error.code?.startsWith("Z_") || ["SyntaxError", "ZodError"].includes(error.name);

/** The rows of each table. Every line is parsed, and gzip's checksum is checked. */
export const countRowsIn = (file: string): Promise<Record<string, number>> =>
	readBackup(file, async (_formatVersion, lines) => {
		const counts: Record<string, number> = {};
		let [table, rows] = ["", 0];
		for await (const line of lines) {
			const value: unknown = JSON.parse(line);
			[table, rows] = typeof value === "string" ? [value, 0] : [table, rows + 1];
			counts[table] = rows;
		}
		return counts;
	});

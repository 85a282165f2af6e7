import { createWriteStream, existsSync, rmSync } from "node:fs";
import { mkdtemp, rename } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { isDeepStrictEqual } from "node:util";
import { createGzip } from "node:zlib";

import { sql } from "drizzle-orm";
import type { z } from "zod";

import { tablesInOrder } from "../database/catalogue";
import { type Database, type Db, rowsOf } from "../database/database";
import { storedFormat } from "../database/migrate";
import { keepingRoomIn } from "../disk";
import { StartError } from "../start-error";
import { copyRunningFolder } from "./copy-folder";
import type { backupHeader } from "./format";
import { countRowsIn, isUnreadable } from "./read-backup";

const noData = (): StartError =>
	new StartError("This database holds no Bus Console data. Check DATA_DIR or DATABASE_URL.");

/** Fills `counts` with the rows of each table. */
async function* linesOf(db: Db, counts: Record<string, number>): AsyncGenerator<string> {
	const header: z.infer<typeof backupHeader> = {
		product: "bus-console",
		formatVersion: await storedFormat(db),
	};
	if (header.formatVersion === 0) throw noData();
	yield `${JSON.stringify(header)}\n`;
	for (const { name } of await tablesInOrder(db)) {
		yield `${JSON.stringify(name)}\n`;
		counts[name] = await db.$count(sql`${sql.identifier(name)}`);
		await db.execute(
			sql`declare backup_rows no scroll cursor for select to_jsonb(t)::text as line from ${sql.identifier(name)} t`,
		);
		for (let rows; (rows = await rowsOf<{ line: string }>(db, sql`fetch 100 from backup_rows`)).length > 0;) {
			yield rows.map(({ line }) => `${line}\n`).join("");
		}
		await db.execute(sql`close backup_rows`);
	}
}

/** A folder beside `file` that only its owner can read, removed however the work or the process ends. */
const withWorkFolder = async (file: string, work: (folder: string) => Promise<void>): Promise<void> => {
	const folder = await mkdtemp(`${file}.partial-`);
	const remove = (): void => rmSync(folder, { recursive: true, force: true });
	process.once("exit", remove);
	await work(folder).finally(remove);
	process.off("exit", remove);
};

/** One consistent snapshot. The file takes its name only once it has been read back, so an older one is never spoiled. */
export const writeBackup = (database: Database, file: string): Promise<void> =>
	withWorkFolder(file, async (folder) => {
		const draft = join(folder, "backup");
		const counts: Record<string, number> = {};
		await database.transaction(async (db) => {
			await db.execute(sql`set transaction isolation level repeatable read, read only`);
			// A slow disk may keep the transaction waiting.
			await db.execute(sql`set local idle_in_transaction_session_timeout = 0`);
			await pipeline(
				linesOf(db, counts),
				createGzip(),
				keepingRoomIn(folder),
				createWriteStream(draft, { mode: 0o600, flush: true }),
			);
		});
		const readBack = await countRowsIn(draft).catch((error: Error) => {
			if (!isUnreadable(error)) throw error;
		});
		if (!isDeepStrictEqual(readBack, counts))
			throw new StartError(`${file} did not read back as it was written, and was not kept. Check its disk.`);
		await rename(draft, file);
	});

/** Reads a copy of the embedded database, so a server on it is neither held up nor kept from starting. */
export const writeBackupOfFolder = async (dataDir: string, file: string): Promise<void> => {
	const { databaseFolderOf, openCopy } = await import("../database/embedded");
	if (!existsSync(databaseFolderOf(dataDir))) throw noData();
	await withWorkFolder(file, async (folder) => {
		await copyRunningFolder(databaseFolderOf(dataDir), join(folder, "database"));
		const copy = await openCopy(join(folder, "database"));
		await writeBackup(copy, file).finally(() => copy.close());
	});
};

import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";

import { sql } from "drizzle-orm";
import type { z } from "zod";

import { tablesInOrder } from "../database/catalogue";
import { type Database, type Db, rowsOf } from "../database/database";
import { storedFormat } from "../database/migrate";
import { StartError } from "../start-error";
import type { backupHeader } from "./format";

async function* linesOf(db: Db): AsyncGenerator<string> {
	const header: z.infer<typeof backupHeader> = {
		product: "bus-console",
		formatVersion: await storedFormat(db),
	};
	if (header.formatVersion === 0)
		throw new StartError("This database holds no Bus Console data. Check DATA_DIR or DATABASE_URL.");
	yield `${JSON.stringify(header)}\n`;
	for (const { name } of await tablesInOrder(db)) {
		yield `${JSON.stringify(name)}\n`;
		await db.execute(
			sql`declare backup_rows no scroll cursor for select to_jsonb(t)::text as line from ${sql.identifier(name)} t`,
		);
		for (let rows; (rows = await rowsOf<{ line: string }>(db, sql`fetch 100 from backup_rows`)).length > 0;) {
			yield rows.map(({ line }) => `${line}\n`).join("");
		}
		await db.execute(sql`close backup_rows`);
	}
}

/** One consistent snapshot. The file takes its name only when it is whole, so an older backup is never spoiled. */
export const writeBackup = async (database: Database, file: string): Promise<void> => {
	const draft = `${file}.partial`;
	try {
		await database.transaction(async (db) => {
			await db.execute(sql`set transaction isolation level repeatable read, read only`);
			await pipeline(linesOf(db), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true }));
		});
		await rename(draft, file);
	} finally {
		await rm(draft, { force: true });
	}
};

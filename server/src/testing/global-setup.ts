import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import { drizzle } from "drizzle-orm/pglite";
import type { TestProject } from "vitest/node";

import { FORMAT_VERSION, migrateTo } from "../platform/database/migrate";

/** Migrates once, so that each test file starts from a copy instead of making a database. */
export default async (project: TestProject) => {
	if (process.env.TEST_DATABASE_URL) return undefined;
	const folder = mkdtempSync(join(tmpdir(), "bus-console-template-"));
	const client = await PGlite.create();
	await drizzle(client).transaction((db) => migrateTo(db, FORMAT_VERSION));
	const template = join(folder, "template.tar");
	writeFileSync(template, Buffer.from(await (await client.dumpDataDir("none")).arrayBuffer()));
	await client.close();
	project.provide("template", template);
	return () => rmSync(folder, { recursive: true });
};

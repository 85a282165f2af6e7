import { rmSync, statSync } from "node:fs";
import { join } from "node:path";

import { afterAll, expect, onTestFinished, test } from "vitest";

import { readConfig } from "../platform/config";
import { newId } from "../platform/database/columns";
import { invoices } from "../1-records/tables/invoices";
import { issueFinalInvoices } from "../4-features/invoices/issue";
import { spawnCommand, startServerProcess, temporaryFolder } from "../testing/server-process";
import { withDatabase } from "./command";

const settings = { DATA_DIR: temporaryFolder() };
afterAll(() => rmSync(settings.DATA_DIR, { recursive: true }));

test("mark-paid settles an invoice by its number, once, and names a wrong number, with the server running or not", async () => {
	const config = readConfig(settings);
	const now = Date.parse("2027-03-10T10:00:00+05:30");
	await withDatabase(config, async (database) => {
		const operator = { id: newId(), name: "Konkan Lines", taxId: null, createdAt: now };
		await issueFinalInvoices(database, config, operator, now);
		await database.db.update(invoices).set({ total: 1180_50, status: "open" });
	});
	const markPaid = (number: string) => spawnCommand(["mark-paid", number], settings).exited;

	const server = await startServerProcess(settings);
	onTestFinished(async () => void (await server.stop("SIGKILL")));
	expect(await markPaid("inv-202703-0001")).toEqual({
		code: 0,
		output: "INV-202703-0001 (Konkan Lines, ₹1,180.50) is now paid.\n",
	});
	expect(await markPaid("7")).toEqual({
		code: 1,
		output: expect.stringContaining("No invoice has the number 7."),
	});
	if (process.platform !== "win32") expect(statSync(join(settings.DATA_DIR, "inbox")).mode & 0o077).toBe(0);

	expect((await server.stop()).code).toBe(0);
	expect(await markPaid("INV-202703-0001")).toEqual({
		code: 0,
		output: expect.stringContaining("already paid"),
	});
});

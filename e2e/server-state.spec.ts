import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { newEmail } from "../server/src/testing/company";
import { startServerProcess, temporaryFolder } from "../server/src/testing/server-process";
import { button, expect, field, openAs, signInByMail, test, words } from "./fixtures";

test("an admin is warned of a filling disk, and a full one keeps what was typed", async ({ page }) => {
	const folder = temporaryFolder();
	const setFault = (fault: string) => writeFileSync(join(folder, "fault"), fault);
	setFault("low");
	const server = await startServerProcess({
		DATA_DIR: join(folder, "data"),
		FAULT_FILE: join(folder, "fault"),
		NODE_OPTIONS: `--import=${new URL("../server/src/testing/faulty-disk.mjs", import.meta.url)}`,
	});
	try {
		const company = await server.newCompany();
		await openAs(page, server.origin, company.admin);
		await expect(words(page, "The server's disk has 500 MB left")).toBeVisible();

		await button(page, "Add your first bus").click();
		await field(page, "Registration number").fill("KA01AB1234");
		await field(page, "Name").fill("Night Rider");
		await field(page, "Seats").fill("40");
		setFault("full");
		await button(page, "Save bus").click();
		await expect(words(page, "disk is full, so nothing can be saved")).toBeVisible();
		setFault("");
		await button(page, /^(Save bus|Add bus|Retry)$/)
			.first()
			.click();
		await expect(words(page, /Bus (saved|added)/)).toBeVisible();
	} finally {
		await server.stop();
		rmSync(folder, { recursive: true });
	}
});

test("with sign-up closed, a stranger is told to ask for an invitation", async ({ page, mailbox }) => {
	const DATA_DIR = temporaryFolder();
	const server = await startServerProcess({ DATA_DIR, SMTP_URL: mailbox.url, SIGN_UP: "closed" });
	try {
		await page.goto(server.origin);
		await expect(words(page, "Sign in with your email.")).toBeVisible();
		await signInByMail(page, mailbox, newEmail());
		await expect(words(page, "This server takes no new companies")).toBeVisible();
		await expect(button(page, "Create company")).toHaveCount(0);
	} finally {
		await server.stop();
		rmSync(DATA_DIR, { recursive: true });
	}
});

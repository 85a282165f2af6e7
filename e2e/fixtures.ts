import { rmSync } from "node:fs";

import { test as base, expect, type Page } from "@playwright/test";

import type { Client } from "../server/src/platform/http/client";
import type { Company } from "../server/src/testing/company";
import { startMailbox } from "../server/src/testing/mailbox";
import {
	type ServerProcess,
	startServerProcess,
	temporaryFolder,
} from "../server/src/testing/server-process";

export { expect };

interface WorkerFixtures {
	mailbox: Awaited<ReturnType<typeof startMailbox>>;
	/** Change with `test.use({ settings })` at the top of a file. */
	settings: Record<string, string>;
	server: ServerProcess;
}

interface TestFixtures {
	/** A new company, made through the API. */
	company: Company;
	/** Opens a path of the console, signed in as this client. */
	open(client: Client, path?: string, inPage?: Page): Promise<void>;
}

export const openAs = async (page: Page, origin: string, client: Pick<Client, "token">, path = "/") => {
	await page.goto(`${origin}/api/health`);
	await page.evaluate((token) => {
		localStorage.clear();
		localStorage.setItem("session-token", token!);
	}, client.token);
	await page.goto(origin + path);
};

/** Every test runs against a real server process with its database on disk and mail over SMTP. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
	settings: [{}, { scope: "worker", option: true }],
	mailbox: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
		async ({}, use) => {
			const mailbox = await startMailbox();
			await use(mailbox);
			await mailbox.stop();
		},
		{ scope: "worker" },
	],
	server: [
		async ({ mailbox, settings }, use) => {
			const dataDir = temporaryFolder();
			const server = await startServerProcess(
				{ DATA_DIR: dataDir, SMTP_URL: mailbox.url, ...settings },
				{ codeFor: mailbox.codeFor },
			);
			await use(server);
			await server.stop();
			rmSync(dataDir, { recursive: true });
		},
		{ scope: "worker", timeout: 180_000 },
	],
	page: async ({ page }, use) => {
		const faults: string[] = [];
		page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
		page.on(
			"console",
			(message) => void (message.text().includes("Content Security Policy") && faults.push(message.text())),
		);
		await use(page);
		expect(faults).toEqual([]);
	},
	company: ({ server }, use) => server.newCompany().then(use),
	open: ({ page, server }, use) =>
		use((client, path, inPage = page) => openAs(inPage, server.origin, client, path)),
});

// Screens lower in the stack stay in the page, hidden, so these look only at what is in view.
export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const field = (page: Page, label: string | RegExp) =>
	page.getByLabel(label, { exact: true }).filter({ visible: true });
export const words = (page: Page, text: string | RegExp) =>
	page.getByText(text).filter({ visible: true }).first();

/** Picks an option of a select field. */
export const choose = async (page: Page, label: string, option: string | RegExp) => {
	await page.getByRole("button", { name: `${label}:` }).click();
	await page.getByRole("dialog").last().getByRole("radio", { name: option }).first().click();
};

export const signInByMail = async (page: Page, mailbox: WorkerFixtures["mailbox"], email: string) => {
	await field(page, "Email").fill(email);
	await button(page, "Send code").click();
	await expect(field(page, "Sign-in code")).toBeVisible();
	await field(page, "Sign-in code").fill(await mailbox.codeFor(email));
};

import { authEndpoints } from "@bus-console/domain/contract/auth";
import { standInEndpoints } from "@bus-console/domain/contract/stand-in";
import type { Page } from "@playwright/test";

import { startServerProcess } from "../server/src/testing/server-process";
import { answerHtml, test } from "./faulty-proxy";
import { button, expect, field, openAs, signInByMail, words } from "./fixtures";

const banner = (page: Page) => words(page, "Offline: showing saved data");
const stored = (page: Page, key = "cached-lists") =>
	page.evaluate((key) => localStorage.getItem(key) ?? "", key);
const everythingStored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** How often the banner comes or goes, and how many calls are made, in ten seconds. */
const watchTenSeconds = async (page: Page) => {
	let calls = 0;
	page.on("request", () => void calls++);
	const flips = await page.evaluate(async () => {
		const isShown = () => document.body.textContent.includes("Offline: ");
		let [count, wasShown] = [0, isShown()];
		const note = () => void (isShown() !== wasShown && (count++, (wasShown = !wasShown)));
		new MutationObserver(note).observe(document.body, {
			childList: true,
			subtree: true,
			characterData: true,
		});
		await new Promise((resolve) => setTimeout(resolve, 10_000));
		return count;
	});
	return { flips, calls };
};

test("replies that are not ours count as offline, and are never cached", async ({
	page,
	network,
	company,
	open,
}) => {
	await company.addBus({ name: "Ghat Runner" });
	await open(company.admin, "/buses");
	await expect.poll(() => stored(page)).toContain("Ghat Runner");
	for (const answer of [
		answerHtml,
		(call) => call.answer(200, "application/json", '{"wifi":"Sign in to continue"}'),
	]) {
		network.spoil(answer);
		await page.reload();
		await expect(banner(page)).toBeVisible();
		await expect(words(page, "Ghat Runner")).toBeVisible();
		network.mend();
		await expect(button(page, "Add bus")).toBeEnabled();
		expect(await everythingStored(page)).not.toContain("Sign in to continue");
	}
});

test("a spoilt cache is dropped, and one that crashes the app gives way to Try again and Sign out", async ({
	page,
	network,
	company,
	open,
}) => {
	await open(company.admin, "/buses");
	await expect.poll(() => stored(page, "cached-account")).toContain(company.email);
	const saved = JSON.parse(await stored(page, "cached-account"));
	const [entry] = saved.entries;
	const reopenWith = async (account: unknown, lists: string) => {
		await page.goto(`${network.origin}/api/health`);
		await page.evaluate((items) => Object.assign(localStorage, items) && null, {
			"cached-account": JSON.stringify(account),
			"cached-lists": lists,
		});
		await page.goto(`${network.origin}/buses`);
	};

	// As release 0.2 left it after a Wi-Fi sign-in page.
	await reopenWith([{ ...entry, value: "<!doctype html>" }], "{not json");
	await expect(words(page, "No buses yet")).toBeVisible();

	await reopenWith(
		{ ...saved, entries: [{ ...entry, value: { ...entry.value, member: null, invitations: null } }] },
		"",
	);
	await expect(button(page, "Sign out")).toBeVisible();
	await button(page, "Try again").click();
	await expect(words(page, "No buses yet")).toBeVisible();
});

test("with a silent server a cached bus opens before any time-out, then edits go off until it answers again", async ({
	page,
	network,
	company,
	open,
}) => {
	await company.addBus({ name: "Ghat Runner" });
	await open(company.admin, "/buses");
	await button(page, /Ghat Runner/).click();
	await expect(field(page, "Name")).toHaveValue("Ghat Runner");
	await button(page, "Back").click();

	network.spoil(() => {});
	await button(page, /Ghat Runner/).click();
	await expect(field(page, "Name")).toHaveValue("Ghat Runner");
	await expect(banner(page)).toHaveCount(0);
	await expect(banner(page)).toBeVisible();
	await expect(button(page, "Save bus")).toBeDisabled();
	network.mend();
	await expect(button(page, "Save bus")).toBeEnabled();
	// A check with the address of an unanswered one would have waited for that one's time-out.
	const checks = network.calls.map(({ url }) => url).filter((url) => url.startsWith("/api/health?"));
	expect(new Set(checks).size).toBeGreaterThan(1);
});

test("one call that answers 504 is named on its screen and retried ever more slowly, with no banner", async ({
	page,
	network,
	company,
	open,
}) => {
	network.spoil((call) =>
		call.url.startsWith("/api/buses") ? call.answer(504, "text/html", "Gateway Timeout") : call.pass(),
	);
	await open(company.admin, "/buses");
	await expect(words(page, "This could not be loaded")).toBeVisible();
	const { flips, calls } = await watchTenSeconds(page);
	expect(flips).toBe(0);
	expect(calls).toBeLessThan(20);
	network.mend();
	await expect(words(page, "No buses yet")).toBeVisible();
});

test("the demo's Server offline switch gives a steady banner, and can be turned off again", async ({
	page,
}) => {
	const demo = await startServerProcess({}, { entry: "stand-in/main.ts" });
	try {
		await openAs(
			page,
			demo.origin,
			await demo.clientWith().call(standInEndpoints.signIn, { body: { role: "admin" } }),
			"/demo",
		);
		await page.getByRole("switch", { name: "Server offline" }).click();
		await expect(banner(page)).toBeVisible();
		const { flips, calls } = await watchTenSeconds(page);
		expect(flips).toBe(0);
		expect(calls).toBeLessThan(20);
		await page.getByRole("switch", { name: "Server offline" }).click();
		await expect(banner(page)).toHaveCount(0);
	} finally {
		await demo.stop();
	}
});

test("a sign-out and the next sign-in reach the other tab, which keeps nothing of the first company", async ({
	page,
	context,
	network,
	server,
	mailbox,
	company,
	open,
}) => {
	const rival = await server.newCompany("Rival Travels");
	await Promise.all([company.addBus({ name: "Ghat Runner" }), rival.addBus({ name: "Coast Liner" })]);
	await open(company.admin, "/settings");
	const other = await context.newPage();
	await other.goto(`${network.origin}/buses`);
	await expect(words(other, "Ghat Runner")).toBeVisible();

	await button(page, "Sign out").click();
	await expect(button(other, "Send code")).toBeVisible();
	await signInByMail(page, mailbox, rival.email);
	await other.bringToFront();
	await expect(words(other, "Rival Travels")).toBeVisible();
	await expect.poll(() => stored(other, "cached-account")).toContain(rival.email);
	expect(await everythingStored(other)).not.toContain("Ghat Runner");
});

test("a cache saved under another sign-in is not shown", async ({ page, network, server, company, open }) => {
	await company.addBus({ name: "Ghat Runner" });
	await open(company.admin, "/buses");
	await expect.poll(() => stored(page)).toContain("Ghat Runner");
	const { token } = (await server.newCompany()).admin;
	await page.goto(`${network.origin}/api/health`);
	await page.evaluate((token) => localStorage.setItem("session-token", token), token);
	network.spoil(answerHtml);
	await page.goto(`${network.origin}/buses`);
	await expect(words(page, "This could not be loaded")).toBeVisible();
	await expect(words(page, "Ghat Runner")).toHaveCount(0);
});

test("a 401 closes the open question, and the next person starts at the Dashboard", async ({
	page,
	server,
	mailbox,
	company,
	open,
}) => {
	await open(company.admin, `/buses/edit/${(await company.addBus()).id}`);
	await button(page, "Delete bus").click();
	await expect(page.getByRole("dialog")).toBeVisible();
	await company.admin.call(authEndpoints.signOut);
	await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

	await expect(button(page, "Send code")).toBeVisible();
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await signInByMail(page, mailbox, (await server.newCompany()).email);
	await expect(words(page, "Add your first bus")).toBeVisible();
});

test("a sign-out with no connection revokes the token once it returns, also after a restart", async ({
	page,
	network,
	company,
	open,
}) => {
	const statusOfToken = async () => (await company.admin.attempt(authEndpoints.account)).status;
	await open(company.admin, "/settings");
	await expect(button(page, "Sign out")).toBeVisible();
	network.spoil((call) => call.cut());
	await button(page, "Sign out").click();
	await expect(button(page, "Send code")).toBeVisible();
	await page.reload();
	await expect(button(page, "Send code")).toBeVisible();
	expect(await statusOfToken()).toBe(200);

	network.mend();
	await expect.poll(statusOfToken).toBe(401);
	await expect.poll(() => everythingStored(page)).not.toContain(company.admin.token);
});

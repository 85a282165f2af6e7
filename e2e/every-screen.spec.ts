import { readdirSync, readFileSync } from "node:fs";

import AxeBuilder from "@axe-core/playwright";
import { standInEndpoints } from "@bus-console/domain/contract/stand-in";

import { sampleLink } from "../server/src/testing/sample-links";
import { type ServerProcess, startServerProcess } from "../server/src/testing/server-process";
import { button, expect, openAs, test, words } from "./fixtures";

// Read as text, since the screens themselves load only inside the app.
const links = readdirSync("mobile/src/scenes", { recursive: true, encoding: "utf8" })
	.filter((file) => file.endsWith("screens.ts"))
	.flatMap((file) => [
		...readFileSync(`mobile/src/scenes/${file}`, "utf8").matchAll(/\bscreen\(\s*"(\w+)",\s*"([^"]*)"/g),
	])
	.flatMap(([, name, path]) =>
		[...new Set([path!.replace(/\/:\w+\?/g, ""), path!])].map((link) => ({ name, link })),
	);

let demo: ServerProcess;
test.beforeAll(async () => void (demo = await startServerProcess({}, { entry: "stand-in/main.ts" })));
test.afterAll(() => demo.stop());

const QUIET_MS = 500;

const VIEWS = [
	{ viewport: { width: 390, height: 844 }, colorScheme: "light" },
	{ viewport: { width: 1280, height: 800 }, colorScheme: "dark" },
] as const;

for (const view of VIEWS) {
	test.describe(`${view.viewport.width} wide, ${view.colorScheme}`, () => {
		test.use(view);

		test("every screen shows the sample fleet, passes axe, fits its window and calls no outside host", async ({
			page,
		}) => {
			test.setTimeout(900_000);
			const outside: string[] = [];
			page.on(
				"request",
				(request) =>
					void (
						/^https?:/.test(request.url()) &&
						!request.url().startsWith(demo.origin) &&
						outside.push(request.url())
					),
			);
			let lastTraffic = Date.now();
			const noteTraffic = () => void (lastTraffic = Date.now());
			page.on("request", noteTraffic).on("requestfinished", noteTraffic);
			const expectSound = async (name: string) => {
				await expect(page.getByRole("heading").first()).toBeVisible();
				// "Bus Console" is also the title shown while the account loads.
				if (name !== "Sign-in") await expect(page.getByRole("heading").first()).not.toHaveText("Bus Console");
				await expect.poll(() => Date.now() - lastTraffic).toBeGreaterThan(QUIET_MS);
				await expect
					.soft(words(page, /^(Something went wrong|This could not be loaded|Not found|Not allowed)/), name)
					.toHaveCount(0);
				const { violations } = await new AxeBuilder({ page }).analyze();
				const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
				expect
					.soft(
						serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
						name,
					)
					.toEqual([]);
				expect
					.soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
					.toBe(view.viewport.width);
			};

			await page.goto(demo.origin);
			await expectSound("Sign-in");
			expect(links.length).toBeGreaterThan(25);
			for (const { name, link } of links) {
				const person = await demo
					.clientWith()
					.call(standInEndpoints.signIn, { body: { role: name === "Driver" ? "driver" : "admin" } });
				const read = (path: string) =>
					fetch(`${demo.origin}/api${path}`, { headers: { authorization: `Bearer ${person.token}` } }).then(
						(response) => response.json(),
					);
				await openAs(page, demo.origin, person, `/${await sampleLink(link, read)}`);
				await expectSound(`${name} at /${link}`);
			}
			expect(outside).toEqual([]);
		});
	});
}

test("one tap opens the demo, and its switches take the server away and refuse calls", async ({ page }) => {
	await page.goto(demo.origin);
	await button(page, "Open as staff").click();
	await button(page, "Switches").click();
	await page.getByRole("switch", { name: "Server offline" }).click();
	await button(page, "Back").click();
	await expect(words(page, "Offline: showing saved data")).toBeVisible();

	await button(page, "Switches").click();
	await page.getByRole("switch", { name: "Server offline" }).click();
	await page.getByRole("radio", { name: "403" }).click();
	await expect(page.getByRole("radio", { name: "403" })).toBeChecked();
	await button(page, "Back").click();
	await expect(words(page, /^Not allowed/)).toBeVisible();
});

import { busEndpoints } from "@bus-console/domain/contract/buses";
import { memberEndpoints } from "@bus-console/domain/contract/members";

import { button, expect, field, test, words } from "./fixtures";

const cachedLists = (page) => page.evaluate(() => localStorage.getItem("cached-lists") ?? "");

test.describe("with the app kept for offline use", () => {
	test.use({ serviceWorkers: "allow" });

	test("offline, cached lists show read-only under the banner, also after a restart, until the server is back", async ({
		page,
		context,
		company,
		open,
	}) => {
		await company.addBus({ name: "Ghat Runner" });
		await open(company.admin, "/buses");
		await expect.poll(() => cachedLists(page)).toContain("Ghat Runner");
		await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

		await context.setOffline(true);
		await page.reload();
		await expect(words(page, "Offline: showing saved data")).toBeVisible();
		await expect(words(page, "Ghat Runner")).toBeVisible();
		await expect(button(page, "Add bus")).toBeDisabled();

		await company.addBus({ name: "Added meanwhile" });
		await context.setOffline(false);
		await expect(words(page, "Added meanwhile")).toBeVisible();
		await expect(button(page, "Add bus")).toBeEnabled();
	});
});

test("401 signs out and clears the cache", async ({ page, company, open }) => {
	const staff = await company.addMember("staff");
	await open(staff);
	await expect.poll(() => cachedLists(page)).toContain("revenueToday");
	await company.admin.call(memberEndpoints.remove, { id: staff.member.id });
	await page.reload();
	await expect(button(page, "Send code")).toBeVisible();
	await expect.poll(() => cachedLists(page)).toBe("");
});

test("403 says Not allowed, and so does a link to an admin's screen", async ({ page, company, open }) => {
	await open(await company.addMember("staff"), "/members");
	await expect(words(page, "Not allowed")).toBeVisible();

	await page.route("**/api/buses?*", (route) =>
		route.fulfill({ status: 403, json: { code: "forbidden", message: "Not allowed" } }),
	);
	await open(company.admin, "/buses");
	await expect(words(page, "Not allowed")).toBeVisible();
});

test("the browser's Back and Forward follow the side rail", async ({ page, company, open }) => {
	await page.setViewportSize({ width: 1280, height: 800 });
	await open(company.admin);
	await page.getByRole("link", { name: "Buses" }).press("Enter");
	await expect(words(page, "No buses yet")).toBeVisible();
	await page.keyboard.press("Tab");
	await expect(button(page, "Add bus")).toBeFocused();
	await page.getByRole("link", { name: "Settings" }).click();
	await expect(page).toHaveURL(/\/settings$/);
	await page.goBack();
	await expect(words(page, "No buses yet")).toBeVisible();
	await page.goForward();
	await expect(button(page, "Sign out")).toBeVisible();
});

test("an editor that joins an earlier, unfinished read of its record still opens", async ({
	page,
	company,
	open,
}) => {
	const { id } = await company.addBus({ name: "Ghat Runner" });
	await open(company.admin, "/buses");
	const held = [];
	await page.route(`**/api/buses/${id}`, (route) => void held.push(route), { times: 1 });
	await button(page, /Ghat Runner/).click();
	await expect.poll(() => held.length).toBe(1);
	await button(page, "Back").click();
	await button(page, /Ghat Runner/).click();
	await expect(page.getByRole("heading", { name: "Bus", exact: true })).toBeVisible();
	await held[0].continue();
	await expect(field(page, "Name")).toHaveValue("Ghat Runner");
});

test("a long list lets go of the pages far from view, and reads them again on the way back up", async ({
	page,
	company,
	open,
}) => {
	const nameOf = (index: number) => `Bus ${String(index).padStart(3, "0")}`;
	for (let index = 0; index < 260; index++) await company.addBus({ name: nameOf(index) });
	const { items } = await company.admin.call(busEndpoints.list, { query: { limit: 500 } });
	const cursors: (string | null)[] = [];
	page.on("request", (request) => void cursors.push(new URL(request.url()).searchParams.get("cursor")));

	await open(company.admin, "/buses");
	const list = await page
		.locator("[tabindex='0']", { has: field(page, "Search by name or number") })
		.elementHandle();
	const scrollTo = (share: number) =>
		list.evaluate((box, share) => void (box.scrollTop = box.scrollHeight * share), share);
	await expect(async () => {
		await scrollTo(1);
		await expect(words(page, items.at(-1).name)).toBeVisible({ timeout: 200 });
	}).toPass({ intervals: [0] });
	const readsOfSecondPage = () => cursors.filter((cursor) => cursor === cursors.find(Boolean)).length;
	const before = readsOfSecondPage();

	await scrollTo(70 / items.length);
	await expect(words(page, items[70].name)).toBeVisible();
	expect(readsOfSecondPage()).toBe(before + 1);
});

test("a press counts though its screen is drawn again before the button is let go", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, `/members/edit/${(await company.addMember("staff")).member.id}`);
	await field(page, "Name (optional)").fill("Asha");
	const save = button(page, "Save member");
	await save.hover();
	const heading = page.getByRole("heading", { name: "Member", exact: true });
	await page.mouse.down();
	await page.emulateMedia({ colorScheme: "dark" });
	await expect(heading).toHaveCSS("color", "rgb(255, 255, 255)");
	await page.mouse.up();
	await expect(words(page, "Member saved")).toBeVisible();
});

import { expect, test, words } from "./fixtures";

test.use({ serviceWorkers: "allow" });

for (const [role, heading, hasOffice] of [
	["staff", "Dashboard", true],
	["driver", "Your trips", false],
] as const) {
	test(`a ${role} visit ${hasOffice ? "loads the" : "loads no"} office screens, the offline copy included`, async ({
		page,
		company,
		open,
	}) => {
		await open(await company.addMember(role));
		await expect(words(page, heading)).toBeVisible();
		await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
		const loaded = await page.evaluate(async () => {
			const kept = await (await caches.open((await caches.keys())[0]!)).keys();
			const urls = [
				...performance.getEntriesByType("resource").map(({ name }) => name),
				...kept.map(({ url }) => url),
			];
			const scripts = [...new Set(urls)].filter((url) => url.endsWith(".js"));
			return (await Promise.all(scripts.map(async (url) => (await fetch(url)).text()))).join();
		});
		for (const scene of ["DashboardScene", "BookingListScene", "RouteFaresScene"])
			expect(loaded.includes(scene), scene).toBe(hasOffice);
	});
}

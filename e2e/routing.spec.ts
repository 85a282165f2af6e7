import { routeEndpoints } from "@bus-console/domain/contract/routes";

import { startOsrmMock } from "../server/src/testing/osrm-mock";
import { button, expect, field, test as base, words } from "./fixtures";

const test = base.extend<object, { osrm: Awaited<ReturnType<typeof startOsrmMock>> }>({
	osrm: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
		async ({}, use) => {
			const osrm = await startOsrmMock();
			await use(osrm);
			osrm.stop();
		},
		{ scope: "worker" },
	],
	settings: [({ osrm }, use) => use({ ROUTING_URL: osrm.url }), { scope: "worker" }],
});

test("check 3: a routing service that fails leaves a notice and editable fields; one that works gives the road", async ({
	page,
	company,
	open,
	osrm,
}) => {
	const { id } = await company.addRoute();
	const saved = () => company.admin.call(routeEndpoints.read, { id });
	await open(company.admin, `/routes/${id}`);
	await button(page, "Edit route").click();
	osrm.behaviour = "drop";
	await button(page, "Calculate").click();
	await expect(words(page, "The routing service cannot be reached")).toBeVisible();
	await field(page, "Distance").fill("580");
	await field(page, "Duration").fill("10:30");
	await button(page, "Save route").click();
	await expect(words(page, "580 km")).toBeVisible();
	expect(await saved()).toMatchObject({ durationMin: 630, roadLine: null });

	await button(page, "Edit route").click();
	osrm.behaviour = "route";
	await button(page, "Calculate").click();
	await expect(words(page, "Measured along the road")).toBeVisible();
	await expect(field(page, "Distance")).toHaveValue("580");
	await button(page, "Use that").click();
	await button(page, "Save route").click();
	await expect(button(page, "Edit route")).toBeVisible();
	expect(await saved()).toMatchObject({ distanceKm: 600, durationMin: 630, roadLine: { length: 7 } });
});

import { DAY, dayOf, toIso } from "@bus-console/domain/calendar";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { standInEndpoints } from "@bus-console/domain/contract/stand-in";

import { startServerProcess } from "../server/src/testing/server-process";
import { button, expect, field, openAs, test, words } from "./fixtures";

test("a cell of the planner opens its trip, its day's fare, and a new offer for just that route and day", async ({
	page,
	company,
	open,
}) => {
	await page.setViewportSize({ width: 1280, height: 800 });
	await open(company.admin, "/planner");
	await expect(words(page, "No trips on sale in the next 14 days")).toBeVisible();
	const trip = await company.addTrip({ departAt: toIso(Date.now() + 3 * DAY) });
	const day = dayOf(Date.parse(trip.departAt));
	await company.sell(trip, 4);
	await page.reload();
	const choose = async (action: RegExp) => {
		await button(page, /4 of 40 sold/).click();
		await button(page, action).click();
	};

	await choose(/Open the trip/);
	await expect(words(page, "Too little history for a forecast")).toBeVisible();
	await button(page, "Back").click();
	await choose(/Change this day's fare/);
	await button(page, "Review and save").click();
	await expect(words(page, "The fare stays as it is")).toBeVisible();
	await choose(/Change this day's fare/);
	await field(page, "Fare for the whole way").fill("1200");
	await expect(words(page, "counts as a festival day")).toBeVisible();
	await button(page, "Review and save").click();
	await button(page, "Save fare").click();
	await expect(button(page, /₹1,200, 4 of 40 sold, Festival day$/)).toBeVisible();
	await choose(/New offer for this route and day/);
	await button(page, "Festival").click();
	await button(page, "Save offer").click();
	await expect(button(page, "Pause")).toBeVisible();
	expect((await company.admin.call(offerEndpoints.list)).items).toMatchObject([
		{ routeIds: [trip.routeId], validFrom: day, validTo: day },
	]);
	await button(page, "Back").click();
	await expect(button(page, /₹1,100, 4 of 40 sold, Festival day, Festival$/)).toBeVisible();
});

test("the demo has a pace for its trips, thresholds to suggest, and an ended offer with results", async ({
	page,
}) => {
	const demo = await startServerProcess({}, { entry: "stand-in/main.ts" });
	try {
		const admin = await demo.clientWith().call(standInEndpoints.signIn, { body: { role: "admin" } });
		await page.setViewportSize({ width: 390, height: 844 });
		await openAs(page, demo.origin, admin, "/planner");
		await page.getByRole("radio").nth(2).click();
		await words(page, /^Usually \d+ sold by now; likely to finish at \d+/).click();
		await button(page, /Open the trip/).click();
		await expect(page.getByRole("img", { name: /^Chart of seats sold/ })).toBeVisible();

		await openAs(page, demo.origin, admin, "/offers/edit");
		await page.getByRole("radio", { name: "Last Minute" }).click();
		await expect(
			words(page, /^Buses at or below \d+% .* finished \d+% full; above that, \d+%/),
		).toBeVisible();
		await button(page, "Use").click();
		await expect(field(page, "Stop at")).toHaveValue(/\d+/);

		page.on("dialog", (dialog) => void dialog.accept());
		await openAs(page, demo.origin, admin, "/offers");
		await words(page, "Fill the last seats").click();
		await button(page, /Did it pay/).click();
		await expect(words(page, /^Trips with this offer sold \d+ to \d+ more seats/)).toBeVisible();
	} finally {
		await demo.stop();
	}
});

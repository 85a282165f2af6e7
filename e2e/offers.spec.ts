import { offerEndpoints } from "@bus-console/domain/contract/offers";

import { LAST_MINUTE, offerCalls } from "../server/src/testing/offers";
import { button, choose, expect, field, test, words } from "./fixtures";

test("check 5: an offer made from a starting point is on at 27 of 40 seats, and pauses itself at 28", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip();
	const { sell } = offerCalls(company.admin, Date.now());
	await sell(trip, 16);
	await open(company.admin, "/offers");
	await button(page, "Add your first offer").click();
	await button(page, "Empty seats tonight").click();
	await expect(words(page, "Every passenger gets 20% off on every route")).toBeVisible();
	await expect(words(page, "it starts at 16 seats sold or fewer, and stops at 28 seats sold")).toBeVisible();
	await expect(words(page, "₹1,000 becomes ₹800")).toBeVisible();
	await button(page, "Replay the last 30 days").click();
	await expect(field(page, "Given away: ₹3,200")).toBeVisible();
	await button(page, "Save offer").click();
	await expect(words(page, "On for 1 of 1 trip")).toBeVisible();

	await sell(trip, 11);
	await page.reload();
	await expect(words(page, "On: stops in 1 seat")).toBeVisible();
	const offerPath = new URL(page.url()).pathname;

	await open(company.admin, `/trips/${trip.id}/sell`);
	await expect(words(page, "Best offer: Empty seats tonight saves ₹200")).toBeVisible();
	await button(page, "Sell").click();
	await expect(words(page, "Sold 1 seat for ₹800")).toBeVisible();

	await open(company.admin, offerPath);
	await expect(words(page, "Auto-paused")).toBeVisible();
	await expect(words(page, "Stopped: 70% sold, stops at 70%")).toBeVisible();
	await expect(field(page, "Discount given: ₹2,400")).toBeVisible();
	await page.getByRole("radio", { name: "Switch history" }).click();
	await expect(words(page, "After a booking, at 28 of 40 sold (70%)")).toBeVisible();
	expect((await company.admin.call(offerEndpoints.list)).items).toMatchObject([{ status: "paused_auto" }]);
});

test("check 6: start 80 and stop 50 block saving, and mending the stop clears the message", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/offers/edit");
	await expect(field(page, "Discount")).toBeVisible();
	await expect(field(page, "Start at")).toHaveCount(0);
	await page.getByRole("radio", { name: "Last Minute" }).click();
	for (const [label, value] of Object.entries({
		Name: "Tonight",
		Discount: "15",
		Window: "6",
		"Start at": "80",
		"Stop at": "50",
	}))
		await field(page, label).fill(value);
	await button(page, "Save offer").click();
	await expect(page.getByText("Start must be below stop", { exact: true })).toBeVisible();
	expect((await company.admin.call(offerEndpoints.list)).items).toEqual([]);

	await field(page, "Stop at").fill("90");
	await expect(page.getByText("Start must be below stop")).toHaveCount(0);
	await page.getByRole("radio", { name: "Keep as a draft" }).click();
	await button(page, "Save offer").click();
	await expect(button(page, "Run this offer")).toBeVisible();
	expect((await company.admin.call(offerEndpoints.list)).items).toMatchObject([
		{ name: "Tonight", value: 15, windowHours: 6, startOccPct: 80, stopOccPct: 90, status: "draft" },
	]);
});

test("an offer is paused for one trip, edited, paused, duplicated and archived; staff only read it", async ({
	page,
	company,
	open,
}) => {
	await company.addTrip();
	const { id } = await offerCalls(company.admin, Date.now()).addOffer(LAST_MINUTE);
	await open(company.admin, `/offers/${id}`);
	await words(page, "On: stops in 28 seats").click();
	await button(page, /Pause for this trip/).click();
	await expect(words(page, "Paused for this trip")).toBeVisible();

	await button(page, "Edit offer").click();
	await field(page, "Discount").fill("25");
	await button(page, "Save offer").click();
	await button(page, "Pause").click();
	await expect(words(page, "The offer is paused")).toBeVisible();

	await button(page, "More actions").click();
	await button(page, /Duplicate/).click();
	await expect(field(page, "Discount")).toHaveValue("25");
	await page.getByRole("radio", { name: "Flat" }).click();
	await button(page, "Save offer").click();
	await expect(button(page, "Pause")).toBeVisible();
	await expect(words(page, "Every passenger gets ₹25 off")).toBeVisible();

	await open(company.admin, `/offers/${id}`);
	await button(page, "More actions").click();
	await button(page, /Archive/).click();
	await page.getByRole("dialog").last().getByRole("button", { name: "Archive", exact: true }).click();
	await expect(button(page, "Restore")).toBeVisible();

	await open(await company.addMember("staff"), "/offers");
	await expect(words(page, "Empty seats (copy)")).toBeVisible();
	await expect(button(page, "Add offer")).toHaveCount(0);
	await choose(page, "Type", "Last Minute");
	await expect(words(page, "No offers match")).toBeVisible();
});

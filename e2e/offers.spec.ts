import { DAY, toIso } from "@bus-console/domain/calendar";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { routeEndpoints } from "@bus-console/domain/contract/routes";

import { ADVANCE_BOOKING, LAST_MINUTE, offerCalls } from "../server/src/testing/offers";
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
	await page.getByRole("radio", { name: "History" }).click();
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
	await field(page, "Discount").fill("25");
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

test("₹100 off never becomes 100% off, and an offer that halves a fare asks before it runs", async ({
	page,
	company,
	open,
}) => {
	await company.addTrip();
	await open(company.admin, "/offers/edit");
	await field(page, "Name").fill("Sankranti");
	await button(page, "Festival").click();
	await expect(field(page, "Name")).toHaveValue("Sankranti");
	await expect(field(page, "Discount")).toHaveValue("100");
	await page.getByRole("radio", { name: "Percent" }).click();
	await expect(field(page, "Discount")).toHaveValue("");

	await field(page, "Discount").fill("60");
	await button(page, "Save offer").click();
	await expect(page.getByRole("dialog").last()).toContainText("₹1,000 becomes ₹400");
	await button(page, "Go back").click();
	await button(page, "Festival").click();
	await expect(words(page, "Replace the discount that you typed?")).toBeVisible();
	await button(page, "Cancel").click();
	await expect(field(page, "Discount")).toHaveValue("60");
	expect((await company.admin.call(offerEndpoints.list)).items).toEqual([]);

	await page.getByRole("radio", { name: "Keep as a draft" }).click();
	await button(page, "Save offer").click();
	await button(page, "More actions").click();
	await button(page, /Duplicate/).click();
	await button(page, "Save offer").click();
	await expect(page.getByRole("heading", { name: "Sankranti (copy)" })).toBeVisible();
	await button(page, "Run this offer").click();
	await button(page, "Run it anyway").click();
	await expect(button(page, "Pause")).toBeVisible();
});

test("replays stay side by side, and an earlier one can be taken back", async ({ page, company, open }) => {
	await company.sell(await company.addTrip(), 10);
	await open(company.admin, "/offers/edit");
	await button(page, "Empty seats tonight").click();
	await expect(words(page, "Too little history to suggest thresholds")).toBeVisible();
	await button(page, "Replay the last 30 days").click();
	await expect(field(page, "Given away: ₹2,000")).toBeVisible();
	await field(page, "Discount").fill("10");
	await button(page, "Replay these terms too").click();
	await expect(field(page, /^Given away/)).toHaveText(["₹2,000", "₹1,000"]);
	await button(page, "Use the terms of replay 1").click();
	await expect(field(page, "Discount")).toHaveValue("20");
});

test("an offer names its archived route, and a stopped Advance Booking is switched on again", async ({
	page,
	company,
	open,
}) => {
	const { addOffer, sell, cancel } = offerCalls(company.admin, Date.now());
	const route = await company.addRoute({ destination: "Chennai" });
	const stranded = await addOffer({ routeIds: [route.id] });
	await company.admin.call(routeEndpoints.remove, { id: route.id });
	await open(company.admin, `/offers/${stranded.id}`);
	await expect(words(page, /^Covers nothing$/)).toBeVisible();
	await button(page, "Edit offer").click();
	await expect(button(page, /^Routes: Bengaluru – Chennai \(archived\)/)).toBeVisible();
	await expect(words(page, "Bengaluru – Chennai is archived, so this offer covers nothing")).toBeVisible();

	const trip = await company.addTrip({ departAt: toIso(Date.now() + 9 * DAY) });
	await addOffer(ADVANCE_BOOKING);
	await cancel(await sell(trip, 12));
	await open(company.admin, `/trips/${trip.id}`);
	await button(page, "Early bird").click();
	await button(page, /Switch on again for this trip/).click();
	await expect(words(page, "On: stops in 12 seats")).toBeVisible();
});

import { addDays, dayOf, formatDay, instantOn, toIso, weekdayOf } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Page } from "@playwright/test";

import { button, choose, expect, field, test, words } from "./fixtures";

test.use({ viewport: { width: 375, height: 740 } });

/** Far enough ahead that midnight passing during the test changes nothing. */
const comingFriday = () => {
	const day = addDays(dayOf(Date.now()), 3);
	return addDays(day, (12 - weekdayOf(day)) % 7);
};
const overnightOn = (day: string) => toIso(instantOn(day, "21:30"));
const sheet = (page: Page) => page.getByRole("dialog").last();
const calendarDay = (day: string, note: string) => `${formatDay(day, "EEEE d MMMM")}, ${note}`;

/** For a day in this month or the next. */
const showMonthOf = async (page: Page, day: string) => {
	const shown = await words(page, /^[A-Z][a-z]+ \d{4}$/).textContent();
	if (shown !== formatDay(day, "MMMM yyyy")) await button(page, "Next month").click();
};

test("weekend, Diwali and pair fares set on a phone are what a part-route ticket is charged", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	const route = await company.addRoute();
	const back = await admin.call(routeEndpoints.makeReturn, { id: route.id });
	const friday = comingFriday();
	const diwali = addDays(friday, 7);
	const weekendTrip = await company.addTrip({ routeId: route.id, departAt: overnightOn(friday) });
	const diwaliTrip = await company.addTrip({ routeId: route.id, departAt: overnightOn(diwali) });
	await admin.call(bookingEndpoints.sell, { id: weekendTrip.id, body: { seats: 3 } });
	await open(admin, `/routes/${route.id}/fares`);

	await button(page, "Add rule").click();
	for (const name of ["Friday", "Sunday"]) await page.getByRole("checkbox", { name }).click();
	await field(page, "Name").fill("Weekend");
	await field(page, "Percent").fill("20");
	await button(page, "Review and save").click();
	await expect(sheet(page)).toContainText("Changes 2 trips, with 3 seats sold");
	await button(page, "Save rule").click();

	await button(page, "Add rule").click();
	await page.getByRole("radio", { name: "On dates" }).click();
	await field(page, "First day").fill(diwali);
	await field(page, "Last day").fill(addDays(diwali, 1));
	await field(page, "Name").fill("Diwali");
	await field(page, "Percent").fill("10");
	await button(page, "Review and save").click();
	await expect(sheet(page)).toContainText(`Cheaper days${formatDay(diwali)}₹1,200 → ₹1,100`);
	await button(page, "Cancel").click();
	await page.getByRole("radio", { name: "Set standard fare" }).click();
	await field(page, "Rupees").fill("1,750");
	await page.getByRole("button", { name: "Routes:" }).click();
	await sheet(page)
		.getByRole("checkbox", { name: /^Hyderabad – Bengaluru/ })
		.click();
	await button(page, "Done").click();
	await button(page, "Review and save").click();
	await expect(sheet(page)).toContainText("Days that cost more");
	await expect(sheet(page)).not.toContainText("Cheaper days");
	await button(page, "Save rule").click();

	await page.getByRole("button", { name: "Fares between stops" }).click();
	await field(page, "Fare from Majestic to Kurnool").fill("1650");
	await expect(words(page, "At most the standard fare, ₹1,000")).toBeVisible();
	await field(page, "Fare from Majestic to Kurnool").fill("650");
	await button(page, "Review and save 1 change").click();
	await button(page, "Save fares").click();
	await expect(words(page, "4 part rides still cost the whole way")).toBeVisible();

	await showMonthOf(page, diwali);
	await button(page, calendarDay(diwali, "₹1,750, 0% sold, changed fare")).click();
	await expect(sheet(page)).toContainText("Diwali (standard fare ₹1,750)");

	await open(admin, `/trips/${diwaliTrip.id}/sell`);
	await field(page, "Seats").fill("2");
	await choose(page, "Drop", /Kurnool/);
	await expect(words(page, "₹650 of the standard ₹1,000")).toBeVisible();
	await button(page, "Sell").click();
	await expect(words(page, "Sold 2 seats for ₹2,276")).toBeVisible();

	const sold = (await admin.call(bookingEndpoints.list)).items;
	expect(sold.map(({ farePaid, steps }) => [farePaid, steps.map(({ fare }) => fare)])).toEqual([
		[2276, [1000, 1750, 1138]],
		[3000, [1000]],
	]);
	expect((await admin.call(tripEndpoints.read, { id: weekendTrip.id })).baseFare).toBe(1200);
	expect((await admin.call(fareEndpoints.read, { id: back.id })).rules).toMatchObject([{ name: "Diwali" }]);
});

test("a bulk change is refused under ₹1, previewed, undone and kept in the history", async ({
	page,
	company,
	open,
}) => {
	const friday = comingFriday();
	const trip = await company.addTrip({ departAt: overnightOn(friday) });
	const fareNow = async () => (await company.admin.call(tripEndpoints.read, { id: trip.id })).baseFare;
	await open(company.admin, "/fares/bulk/new");
	await button(page, "All routes").click();
	await field(page, "Last day").fill(friday);
	await page.getByRole("radio", { name: "Take off ₹" }).click();
	await field(page, "Rupees").fill("1000");
	await field(page, "Name").fill("Monsoon sale");
	await button(page, "Review and save").click();
	await expect(words(page, "A fare cannot be less than ₹1")).toBeVisible();

	await field(page, "Rupees").fill("150");
	await button(page, "Review and save").click();
	await expect(sheet(page)).toContainText("₹1,000 → ₹850");
	await button(page, "Change the fares").click();
	await expect(button(page, "Undo Monsoon sale")).toBeVisible();
	expect(await fareNow()).toBe(850);

	await button(page, "Undo Monsoon sale").click();
	await button(page, "Undo the change").click();
	await expect(words(page, "No bulk changes")).toBeVisible();
	expect(await fareNow()).toBe(1000);
	await button(page, "History").click();
	await expect(words(page, "Undid the bulk change “Monsoon sale”")).toBeVisible();
	await expect(words(page, company.email)).toBeVisible();
});

test("an admin sets one trip's fare by hand and hands it back, and staff see fares without a way to change them", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	const trip = await company.addTrip({ departAt: overnightOn(comingFriday()) });
	await admin.call(fareRuleEndpoints.create, {
		body: {
			routeIds: [trip.routeId],
			name: "Weekend",
			kind: "weekday",
			weekdays: [5],
			adjustment: "add_percent",
			value: 20,
		},
	});
	await open(admin, `/trips/${trip.id}`);
	await button(page, "Set by hand").click();
	await field(page, "Fare for the whole way").fill("999");
	await expect(words(page, "This makes the trip cheaper: ₹1,200 → ₹999")).toBeVisible();
	await button(page, "Save fare").click();
	await expect(words(page, "Set by hand on this trip")).toBeVisible();
	await button(page, "Change this trip's fare").click();
	await button(page, "Go back to the route's fare").click();
	await button(page, "Use the route's ₹1,200").click();
	await expect(words(page, "Weekend (+20%)")).toBeVisible();

	await open(await company.addMember("staff"), `/trips/${trip.id}`);
	await expect(words(page, "Weekend (+20%)")).toBeVisible();
	await expect(button(page, "Set by hand")).toHaveCount(0);
	await page.getByRole("button", { name: "This route's fares" }).click();
	await expect(words(page, "Every Fri")).toBeVisible();
	await expect(button(page, /^(Add|Edit) /)).toHaveCount(0);
});

test("a class fare joins another admin's edit, and a day typed as 1800 costs ₹1,800 over its class and a bulk change", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	const friday = comingFriday();
	const trip = await company.addTrip({ departAt: overnightOn(friday) });
	const fareNow = async () => (await admin.call(tripEndpoints.read, { id: trip.id })).baseFare;
	const diesel = { name: "Diesel", from: friday, to: friday, adjustment: "add_rupees", value: 50 };
	await admin.call(bulkChangeEndpoints.create, { body: { ...diesel, routeIds: [trip.routeId] } });
	await open(admin, `/routes/${trip.routeId}/fares`);
	await button(page, "Edit standard and class fares").click();
	await field(page, "AC sleeper").fill("1500");
	await admin.call(fareEndpoints.update, { id: trip.routeId, body: { fare: 1100 } });
	await button(page, "Review and save").click();
	await button(page, "Save fares").click();
	await expect(words(page, "Standard fare₹1,100")).toBeVisible();

	await showMonthOf(page, friday);
	const change = async (from: string, typed: string) => {
		await button(page, calendarDay(friday, `${from}, 0% sold, changed fare`)).click();
		await button(page, "Change this day's fare").click();
		await field(page, "Fare for the whole way").fill(typed);
		await button(page, "Review and save").click();
		await button(page, "Save fare").click();
	};
	await change("₹1,550", "1800");
	await change("₹1,800", "1333");
	await button(page, calendarDay(friday, "₹1,333, 0% sold, changed fare")).click();
	expect(await fareNow()).toBe(1333);

	await button(page, /^Edit “/).click();
	await button(page, "Remove rule").click();
	await button(page, "Remove the rule").click();
	await expect(button(page, calendarDay(friday, "₹1,550, 0% sold, changed fare"))).toBeVisible();
	expect(await fareNow()).toBe(1550);
});

test("one Friday's fare leaves the weekend rule and the other Fridays alone", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	const friday = comingFriday();
	const { id, routeId } = await company.addTrip({ departAt: overnightOn(friday) });
	const later = await company.addTrip({ routeId, departAt: overnightOn(addDays(friday, 7)) });
	const weekend = { name: "Weekend", kind: "weekday", weekdays: [5], adjustment: "add_percent", value: 20 };
	await admin.call(fareRuleEndpoints.create, { body: { ...weekend, routeIds: [routeId] } });
	await open(admin, `/routes/${routeId}/fares`);
	await showMonthOf(page, friday);
	await button(page, calendarDay(friday, "₹1,200, 0% sold, changed fare")).click();
	await button(page, "Change this day's fare").click();
	await field(page, "Fare for the whole way").fill("1800");
	await page.keyboard.press("Enter");
	await button(page, "Save fare").click();
	await expect(words(page, "Fare saved")).toBeVisible();
	const trips = await Promise.all([id, later.id].map((id) => admin.call(tripEndpoints.read, { id })));
	expect(trips.map(({ baseFare }) => baseFare)).toEqual([1800, 1200]);
});

test("the calendar shows no fare for a day without a trip, lists fares that do not fit, and changes a hand-set one", async ({
	page,
	company,
	open,
}) => {
	const friday = comingFriday();
	const trip = await company.addTrip({ departAt: overnightOn(friday), baseFare: 1150 });
	await open(company.admin, `/routes/${trip.routeId}/fares`);
	await showMonthOf(page, friday);
	const emptyDay = addDays(friday, friday.endsWith("01") ? 1 : -1);
	await expect(button(page, calendarDay(emptyDay, "no trips"))).toBeVisible();
	const listed = page
		.getByRole("button", { name: formatDay(friday, "EEE d MMM") })
		.filter({ hasText: "₹1,150" });
	await expect(listed).toHaveCount(0);

	// What a browser's zoom leaves of a phone's width.
	await page.setViewportSize({ width: 250, height: 740 });
	await listed.click();
	await button(page, "Change this day's fare").click();
	await field(page, "Fare for the whole way").fill("1800");
	await button(page, "Save fare").click();
	await expect(words(page, "Fare saved")).toBeVisible();
	expect((await company.admin.call(tripEndpoints.read, { id: trip.id })).baseFare).toBe(1800);
});

test("city fares are typed or filled, merge with another admin's, and take a demand step at the counter", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	const trip = await company.addTrip({ departAt: overnightOn(comingFriday()) });
	const id = trip.routeId;
	await company.sell(trip, 26);
	await open(admin, `/routes/${id}/fares`);
	await page.getByRole("button", { name: "Fares between cities" }).click();
	await expect(words(page, "5 part rides still cost the whole way")).toBeVisible();

	await field(page, "Fare from Bengaluru to Anantapur").fill("1400");
	await button(page, "Review and save").click();
	await expect(words(page, "Bengaluru – Anantapur: At most the standard fare, ₹1,000")).toBeVisible();
	await field(page, "Fare from Bengaluru to Anantapur").fill("400");
	await page.keyboard.press("Enter");
	await page.keyboard.type("650");
	await admin.call(fareEndpoints.updateCities, {
		id,
		body: { fares: [{ from: "Kurnool", to: "Hyderabad", fare: 333 }] },
	});
	await button(page, "Review and save").click();
	await expect(sheet(page)).toContainText("Bengaluru – Kurnool₹1,000 → ₹650");
	await button(page, "Save fares").click();
	await expect(words(page, "2 part rides still cost the whole way")).toBeVisible();

	await page.getByRole("button", { name: "Fares between cities" }).click();
	await button(page, "Fill by distance").click();
	await button(page, "Fill in the fares").click();
	await expect(words(page, "Every part ride has a fare")).toBeVisible();
	await button(page, "Review and save").click();
	await button(page, "Save fares").click();
	await expect(words(page, "Set for 5 pairs of cities")).toBeVisible();
	expect((await admin.call(fareEndpoints.readCities, { id })).fares.map(({ fare }) => fare)).toEqual([
		400, 650, 270, 620, 333,
	]);

	await button(page, "Add demand steps").click();
	await button(page, "Add a step").click();
	await expect(words(page, "26 of 40 sold")).toBeVisible();
	await button(page, "Add a step").click();
	await field(page, "Step 2: from").fill("60");
	await button(page, "Review and save").click();
	await expect(words(page, "Another step starts at 60%")).toBeVisible();
	await button(page, "Remove step 2").click();
	await button(page, "Review and save").click();
	await expect(sheet(page)).toContainText("₹1,000 → ₹1,100");
	await button(page, "Save steps").click();
	await expect(words(page, "From 60% sold")).toBeVisible();

	await open(admin, `/trips/${trip.id}/sell`);
	await choose(page, "Drop", /Kurnool/);
	await expect(words(page, "Demand step (+10% from 60% sold)")).toBeVisible();
	await button(page, "Sell").click();
	await expect(words(page, "Sold 1 seat for ₹715")).toBeVisible();
});

test("removing a rule first shows what gets cheaper, and then reprices its trips", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	const { id, routeId } = await company.addTrip({ departAt: overnightOn(comingFriday()) });
	const weekend = { name: "Weekend", kind: "weekday", weekdays: [5], adjustment: "add_percent", value: 20 };
	await admin.call(fareRuleEndpoints.create, { body: { ...weekend, routeIds: [routeId] } });
	const fareNow = async () => (await admin.call(tripEndpoints.read, { id })).baseFare;
	await open(admin, `/routes/${routeId}/fares`);

	await button(page, /^Weekend/).click();
	await button(page, "Remove rule").click();
	await expect(sheet(page)).toContainText("₹1,200 → ₹1,000");
	await button(page, "Cancel").click();
	expect(await fareNow()).toBe(1200);

	await button(page, "Remove rule").click();
	await button(page, "Remove the rule").click();
	await expect(button(page, "Add rule")).toBeVisible();
	await expect(button(page, /^Weekend/)).toBeHidden();
	expect(await fareNow()).toBe(1000);
});

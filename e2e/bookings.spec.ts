import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { offerCalls } from "../server/src/testing/offers";
import { button, choose, expect, field, test, words } from "./fixtures";

test("check 4: two seats on top of 10 of 40 make 30%; the booking explains its fare, and can be cancelled", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip();
	const { sell, addOffer } = offerCalls(company.admin, Date.now());
	await sell(trip, 10);
	await addOffer({ name: "Seniors", value: 15, segment: "senior" });
	await open(company.admin, `/bookings?tripId=${trip.id}`);
	await button(page, "Sell seats").click();
	await field(page, "Seats").fill("2");
	await page.getByRole("radio", { name: "Senior" }).click();
	await choose(page, "Boarding", "Anantapur");
	await expect(words(page, "Best offer: Seniors saves ₹300")).toBeVisible();
	await field(page, "Fare paid").fill("1,650");
	await button(page, "Sell").click();
	await expect(words(page, "Sold 2 seats for ₹1,650")).toBeVisible();

	await button(page, "Sell seats").click();
	await expect(words(page, "12 of 40 sold (30%)")).toBeVisible();
	await button(page, "Back").click();
	await words(page, "Anantapur to MGBS").click();
	for (const text of ["Standard fare", "Seniors: 15% off", "2 seats × ₹850", "−₹50"])
		await expect(words(page, text)).toBeVisible();

	await button(page, "Cancel sale").click();
	await button(page, "Yes, cancel it").click();
	await expect(words(page, "Sale cancelled")).toBeVisible();
	expect((await company.admin.call(tripEndpoints.read, { id: trip.id })).occupancyPct).toBe(25);
});

test("a price that moves before Sell is pressed is asked about, never charged silently", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip();
	const { addOffer, changeOffer } = offerCalls(company.admin, Date.now());
	const offer = await addOffer();
	await open(company.admin, `/trips/${trip.id}/sell`);
	await expect(words(page, "1 seat × ₹900")).toBeVisible();
	await page.route("**/api/trips/*/bookings", (route) =>
		changeOffer(offer, { status: "paused" }).then(() => route.continue()),
	);
	await button(page, "Sell").click();
	await expect(words(page, "It was ₹900 and is now ₹1,000")).toBeVisible();
	expect((await company.admin.call(bookingEndpoints.list)).items).toEqual([]);

	await button(page, "Sell for ₹1,000").click();
	await expect(words(page, "Sold 1 seat for ₹1,000")).toBeVisible();
});

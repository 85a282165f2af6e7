import { addDays, dayOf, formatDay } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { button, expect, field, test, words } from "./fixtures";

const today = dayOf(Date.now());
const tomorrow = `${formatDay(addDays(today, 1), "EEE d MMM")}, 00:00`;

test("a sold trip that is moved to a time that has passed is offered tomorrow, and the trip says who moved it", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip({ departAt: `${addDays(today, 2)}T23:30:00+05:30` });
	await company.sell(trip, 3);
	await open(company.admin, `/trips/${trip.id}`);
	await button(page, "Edit trip").click();
	await field(page, "Departure date").fill(today);
	await field(page, "Departure time").fill("00:00");
	await button(page, "Save trip").click();
	await button(page, "Keep editing").click();
	expect((await company.admin.call(tripEndpoints.read, { id: trip.id })).departAt).toBe(trip.departAt);

	await button(page, "Save trip").click();
	await button(page, `Move to ${tomorrow}`).click();
	await expect(words(page, new RegExp(`Departure: from .*23:30 to ${tomorrow}`))).toBeVisible();
	await expect(words(page, company.email)).toBeVisible();
});

test("a new trip earlier today is saved only after a question", async ({ page, company, open }) => {
	await company.addBus();
	await company.addRoute();
	await open(company.admin, "/trips");
	await button(page, "Schedule trip").click();
	await expect(button(page, /^Bus: Night Rider/)).toBeVisible();
	await field(page, "Departure time").fill("00:00");
	await button(page, "Save trip").click();
	await button(page, "Change the date or time").click();
	expect((await company.admin.call(tripEndpoints.list)).items).toEqual([]);
	await button(page, "Save trip").click();
	await button(page, "It has already left").click();
	await expect(words(page, "Trip scheduled")).toBeVisible();
});

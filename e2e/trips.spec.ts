import { addDays, dayOf, formatDay, weekdayOf, WEEKDAY_NAMES } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { button, choose, expect, field, test, words } from "./fixtures";

const firstDay = addDays(dayOf(Date.now()), 3);

test("a repeat is picked on the calendar, refused at a clash, and saved whole", async ({
	page,
	company,
	open,
}) => {
	const clashDay = addDays(firstDay, 2);
	await company.addTrip({ departAt: `${clashDay}T22:00:00+05:30` });
	await open(company.admin, "/trips");
	await button(page, "Schedule trip").click();
	await expect(button(page, /^Bus: Night Rider/)).toBeVisible();
	await field(page, "Departure time").fill("21:30");
	await page.getByRole("switch", { name: "Repeat" }).click();
	await page.getByRole("radio", { name: "7 days" }).click();
	await field(page, "Departure date").fill(firstDay);
	await button(page, `${formatDay(firstDay, "EEEE d MMMM")}, selected`).click();
	await expect(words(page, "6 trips:")).toBeVisible();

	await button(page, "Save trip").click();
	await expect(
		words(page, `already on Bengaluru – Hyderabad, ${formatDay(clashDay, "EEE d MMM")}, 22:00`),
	).toBeVisible();
	await page.getByRole("checkbox", { name: WEEKDAY_NAMES[weekdayOf(clashDay)] }).click();
	await button(page, "Save trip").click();
	await expect(words(page, "5 trips scheduled")).toBeVisible();
	await expect(button(page, /21:30 – 07:30 \+1/)).toHaveCount(5);
	await expect(words(page, `From ${formatDay(addDays(firstDay, 1), "d MMM")}`)).toBeVisible();
});

test("staff swap the bus for the rest of a series, start and undo, and cancel it, told each time what it touches", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	await company.addTrip({ departAt: `${firstDay}T21:30:00+05:30`, repeatUntil: addDays(firstDay, 3) });
	await company.addBus({ name: "Mini", seats: 10 });
	const listed = async () => (await admin.call(tripEndpoints.list)).items;
	const { id } = (await listed())[1]!;
	await admin.call(bookingEndpoints.sell, { id, body: { seats: 12 } });

	await open(await company.addMember("staff"), `/trips/${id}`);
	await expect(words(page, "12 boarding")).toBeVisible();
	await expect(button(page, "Sell seats")).toHaveCount(0);
	await button(page, "Edit trip").click();
	await choose(page, "Bus", /Mini/);
	await button(page, "Save trip").click();
	await button(page, /This and following.*3 trips until .* 12 sold seats/).click();
	await button(page, "Change the bus anyway").click();
	await expect(words(page, "This bus is 2 seats short")).toBeVisible();
	expect((await listed()).map((trip) => trip.seats)).toEqual([40, 10, 10, 10]);

	await button(page, "Start trip").click();
	await button(page, "Start now").click();
	await expect(button(page, "End trip")).toBeVisible();
	await button(page, "More actions").click();
	await button(page, /Undo Start/).click();
	await expect(words(page, "No position has been recorded yet")).toBeVisible();
	await button(page, "Undo Start").click();
	await expect(button(page, "Start trip")).toBeVisible();

	await button(page, "More actions").click();
	await button(page, /Cancel trip/).click();
	await button(page, /This and following/).click();
	await expect(words(page, "This also cancels 12 sold seats")).toBeVisible();
	await button(page, "Cancel 3 trips").click();
	await expect(words(page, "3 trips cancelled")).toBeVisible();

	await open(admin, "/trips");
	await page.getByRole("radio", { name: "Scheduled" }).click();
	await expect(button(page, /21:30 – 07:30 \+1/)).toHaveCount(1);
});

test("an admin makes a marketplace key, sees it once, and revokes it", async ({
	page,
	company,
	open,
	server,
}) => {
	await open(company.admin, "/channel-keys");
	await button(page, "Make your first key").click();
	await field(page, "Marketplace").fill("Ticket site");
	await button(page, "Make key").click();
	const channel = server.clientWith((await words(page, /^bck_/).textContent())!);
	expect((await channel.attempt(channelEndpoints.trips)).status).toBe(200);

	await button(page, "Done").click();
	await button(page, "I have it").click();
	await expect(words(page, /^bck_/)).toHaveCount(0);
	await button(page, "Revoke Ticket site").click();
	await button(page, "Revoke key").click();
	await expect(words(page, "No marketplace is connected")).toBeVisible();
	expect((await channel.attempt(channelEndpoints.trips)).status).toBe(401);
});

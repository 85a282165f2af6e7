import { addDays, dayOf, formatDay } from "@bus-console/domain/calendar";
import { boardingEndpoints } from "@bus-console/domain/contract/boarding";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { formatTicketNo } from "@bus-console/domain/passengers/ticket";

import { offerCalls } from "../server/src/testing/offers";
import { button, expect, field, test, words } from "./fixtures";

test("a clerk sells to a named passenger and finds the ticket by phone, and the driver ticks it offline", async ({
	page,
	context,
	company,
	open,
}) => {
	const { admin } = company;
	const [clerk, driver] = [await company.addMember("staff"), await company.addMember("driver")];
	const trip = await company.addTrip({ driverMemberId: driver.member.id });
	await admin.call(bookingEndpoints.sell, { id: trip.id, body: { seats: 1, seatNumbers: ["L4"] } });
	await admin.call(operatorEndpoints.update, { body: { phone: "98450 12345" } });
	await open(admin, `/members/edit/${clerk.member.id}`);
	await page.getByRole("switch", { name: "Can sell at the counter" }).click();
	await button(page, "Save member").click();
	await expect(words(page, "Member saved")).toBeVisible();

	await open(clerk, `/trips/${trip.id}`);
	await button(page, "Sell seats").click();
	await expect(words(page, "Taken: L4")).toBeVisible();
	await expect(field(page, "Fare paid")).toHaveCount(0);
	await field(page, "Name").fill("Test <b>Passenger</b>");
	await field(page, "Phone").fill("098765 43210");
	await field(page, "Seat numbers").fill("l 4");
	await page.getByRole("radio", { name: "On boarding" }).click();
	await button(page, "Sell").click();
	await expect(words(page, "L4 is already sold on this trip.")).toBeVisible();
	await field(page, "Seat numbers").fill("l 5");
	await button(page, "Sell").click();

	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await button(page, "Share ticket").click();
	const { ticketNo } = (await admin.call(bookingEndpoints.list)).items[0]!;
	await expect
		.poll(() => page.evaluate(() => navigator.clipboard.readText()))
		.toContain(`Ticket: ${formatTicketNo(ticketNo)}\nPassenger: Test <b>Passenger</b>`);
	expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("Office: 98450 12345");
	await button(page, "Print").click();
	await expect(
		page
			.frameLocator("iframe")
			.getByRole("row", { includeHidden: true })
			.filter({ hasText: "To pay on boarding" }),
	).toContainText("₹1,000");

	await open(clerk, "/bookings");
	await expect(button(page, /Ticket \d{4} \d{4}/)).toHaveCount(2);
	await field(page, "Ticket, name, phone or reference").fill("+91 9876543210");
	await expect(button(page, /Ticket \d{4} \d{4}/)).toHaveText([new RegExp(formatTicketNo(ticketNo))]);

	const listRead = page.waitForResponse("**/boarding");
	await open(driver, "/");
	await listRead;
	await context.setOffline(true);
	await button(page, "Passengers").click();
	const row = page.getByRole("checkbox", { name: /Test <b>Passenger/ });
	await expect(row).toContainText("Pays on boarding");
	await expect(page.getByText("₹").filter({ visible: true })).toHaveCount(0);
	await button(page, "Print").click();
	await expect(
		page.frameLocator("iframe").getByRole("row", { includeHidden: true }).filter({ hasText: "L5" }),
	).toContainText("Unpaid");
	await row.click();
	await expect(row).toBeChecked();
	await expect(words(page, "1 tick is waiting to be sent.")).toBeVisible();

	await context.setOffline(false);
	const boarded = async () =>
		(await admin.call(boardingEndpoints.read, { id: trip.id })).stops[0]!.bookings.map(
			(entry) => entry.boarded,
		);
	await expect.poll(boarded).toEqual([false, true]);
	await expect(row).toBeChecked();
});

test("the footer shows the amount that will be recorded, and one that is far off asks first", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip({ baseFare: 699 });
	await open(company.admin, `/trips/${trip.id}/sell`);
	await field(page, "Fare paid").fill("650");
	await field(page, "Seats").fill("3");
	await expect(words(page, "To record, in place of ₹2,097")).toBeVisible();
	await button(page, "Sell").click();
	await expect(words(page, "Record ₹650 for 3 seats?")).toBeVisible();
	await button(page, "Change it").click();
	await field(page, "Fare paid").fill("1950");
	await button(page, "Sell").click();
	await expect(words(page, "Sold 3 seats for ₹1,950")).toBeVisible();
});

test("a seller who loses the last seat to another sees the bus as full at once", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip();
	await company.sell(trip, 39);
	await open(company.admin, `/trips/${trip.id}/sell`);
	await expect(words(page, "1 seat left")).toBeVisible();
	await company.sell(trip, 1);
	await button(page, "Sell").click();
	await expect(words(page, "40 of 40 sold")).toBeVisible();
});

test("a sale starts from two cities and a date, with those stops chosen", async ({ page, company, open }) => {
	const date = addDays(dayOf(Date.now()), 2);
	await company.addTrip({ departAt: `${date}T21:00:00+05:30` });
	await open(company.admin, "/bookings");
	await button(page, "Sell seats").first().click();
	await field(page, "To").fill("Kurnool");
	await expect(words(page, "No bus matches")).toBeVisible();
	await field(page, "Date").fill(date);
	await button(page, /21:00 – 03:20 \+1.*Majestic to Kurnool/).click();
	await button(page, "Sell").click();
	await expect(words(page, "Sold 1 seat")).toBeVisible();
	expect((await company.admin.call(bookingEndpoints.list)).items).toMatchObject([{ toStopName: "Kurnool" }]);
});

test("tonight's bus is found at a stop that it reaches after midnight, and its ticket gives that time", async ({
	page,
	company,
	open,
}) => {
	const date = addDays(dayOf(Date.now()), 2);
	const boardsAt = `${formatDay(addDays(date, 1), "EEE d MMM")}, 00:50`;
	await company.addTrip({ departAt: `${date}T21:00:00+05:30` });
	await open(company.admin, "/");
	await button(page, "Sell seats").click();
	await field(page, "From").fill("Anantapur");
	await field(page, "To").fill("Hyderabad");
	await field(page, "Date").fill(date);
	await button(page, new RegExp(boardsAt)).click();
	await field(page, "Name").fill("Night Owl");
	await button(page, "Sell").click();
	await expect(words(page, `Anantapur, ${boardsAt}`)).toBeVisible();
	await button(page, "Cancel sale").click();
	await expect(words(page, /Cancel ticket \d{4} \d{4} of Night Owl\?/)).toBeVisible();
});

test("the Dashboard leads with a trip that has no driver and one that is nearly full", async ({
	page,
	company,
	open,
}) => {
	const driver = await company.addMember("driver");
	await company.addTrip();
	await company.sell(await company.addTrip({ driverMemberId: driver.member.id }), 37);
	await open(company.admin, "/");
	await expect(button(page, /Bengaluru – Hyderabad.*No driver/).first()).toBeVisible();
	await button(page, /Nearly full: 37 of 40 sold/).click();
	await expect(words(page, "3 left")).toBeVisible();
});

test("while deletion is pending, offers and Sell say that sales have stopped", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip();
	await offerCalls(company.admin, Date.now()).addOffer();
	await company.admin.call(deletionEndpoints.request);
	await open(company.admin, "/offers");
	await expect(button(page, /Ten off.*Sales stopped/)).toBeVisible();
	await open(company.admin, `/trips/${trip.id}`);
	await expect(button(page, "Sales stopped")).toBeDisabled();
	await open(company.admin, `/trips/${trip.id}/sell`);
	await expect(words(page, "Sales have stopped")).toBeVisible();
});

test("restoring a bus keeps what was typed, and staff cannot open a new one", async ({
	page,
	company,
	open,
}) => {
	const { id } = await company.addBus();
	await company.admin.call(busEndpoints.update, { id, body: { active: false } });
	await open(company.admin, `/buses/edit/${id}`);
	await field(page, "Name").fill("Back again");
	await button(page, "Restore").click();
	await expect(words(page, "Bus restored")).toBeVisible();
	await button(page, "Save bus").click();
	await expect(words(page, "Bus saved")).toBeVisible();
	expect(await company.admin.call(busEndpoints.read, { id })).toMatchObject({
		name: "Back again",
		active: true,
	});

	await open(await company.addMember("staff"), "/buses/edit");
	await expect(words(page, "Only an admin can add a bus.")).toBeVisible();
});

test("a code pasted with a space signs in", async ({ page, server, mailbox, company }) => {
	await page.goto(server.origin);
	await field(page, "Email").fill(company.email);
	await button(page, "Send code").click();
	await field(page, "Sign-in code").focus();
	await page.keyboard.insertText((await mailbox.codeFor(company.email)).replace(/\d{3}/, " $& "));
	await expect(words(page, "Add your first bus")).toBeVisible();
});

test("a desk shows at least 12 trips, bookings, buses and routes at once", async ({
	page,
	company,
	open,
}) => {
	for (let count = 0; count < 14; count++) await company.sell(await company.addTrip(), 1);
	await page.setViewportSize({ width: 1280, height: 800 });
	for (const [path, name] of [
		["trips", /Bengaluru/],
		["bookings", /Bengaluru/],
		["buses", /Night Rider/],
		["routes", /Bengaluru/],
	] as const) {
		await open(company.admin, `/${path}`);
		await expect(button(page, name).nth(11)).toBeInViewport({ ratio: 1 });
	}

	await page.setViewportSize({ width: 900, height: 800 });
	await open(company.admin, "/bookings");
	for (const cell of [/^\d{4} \d{4}$/, "Bengaluru – Hyderabad", "₹1,000"]) {
		const isWhole = await words(page, cell).evaluate(
			(text) => text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight,
		);
		expect(isWhole, `${cell} in a narrow window`).toBe(true);
	}
});

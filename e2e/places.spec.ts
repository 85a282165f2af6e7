import { addDays, dayOf, formatClock, instantOn, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Locator, Page } from "@playwright/test";

import { button, choose, expect, field, test, words } from "./fixtures";

const PASTE_BOX = "Paste a list, or cells from a spreadsheet";
const stopRow = (page: Page, name: string) => page.getByRole("button", { name: new RegExp(`^${name}`) });
const timeline = (page: Page) => page.getByTestId("stop-timeline").filter({ visible: true }).last();
const onlyRoute = async ({ admin }) => (await admin.call(routeEndpoints.list)).items[0];

const importList = async (page: Page, list: string) => {
	await button(page, "Import stops").click();
	await field(page, PASTE_BOX).fill(list);
	await button(page, "Preview").click();
};

/** One stop to a line. */
const takeList = async (page: Page, list: string) => {
	await importList(page, list);
	await button(page, `Use ${list.split("\n").length} stops`).click();
};

const BOARDING_LIST = `Chennai to Bangalore night service
Koyambedu 9:30 pm
Vadapalani 9:45 pm
Ashok Pillar 9:55 pm
Our Office 10:05 pm
Porur 10:20 pm
Poonamallee Bypass 10:40 pm
Vellore 12:50 am
Hosur 4:00 am
Attibele 4:15 am
Electronic City 4:35 am
Bommanahalli 4:50 am
Silk Board 5:00 am
Madiwala 5:05 am
Majestic 5:40 am`;

for (const width of [390, 1280]) {
	test(`a pasted boarding list and four fares are a saved route in under 15 taps, ${width} wide`, async ({
		page,
		company,
		open,
	}) => {
		await page.setViewportSize({ width, height: 844 });
		let taps = 0;
		const tap = async (target: Locator) => {
			taps++;
			await target.click();
		};
		await open(company.admin, "/");
		await tap(page.getByRole(width < 900 ? "button" : "link", { name: /^Routes/ }).first());
		await tap(button(page, "Add your first route"));
		await tap(button(page, "Import stops"));
		await expect(field(page, PASTE_BOX)).toBeFocused();
		// On a phone, pasting is a long press and a tap.
		taps += 2;
		await page.keyboard.insertText(BOARDING_LIST);
		await tap(button(page, "Preview"));
		await tap(button(page, "Use 14 stops"));
		const fares = {
			"Standard fare": 900,
			"Chennai – Vellore": 350,
			"Chennai – Hosur": 800,
			"Vellore – Bengaluru": 600,
		};
		for (const [label, fare] of Object.entries(fares)) {
			await tap(field(page, new RegExp(label.replace("–", ".+"))));
			await page.keyboard.type(String(fare));
		}
		await tap(button(page, "Save route"));
		await expect(page.getByRole("heading", { name: "Chennai – Bengaluru" })).toBeVisible();

		expect(taps).toBe(12);
		const route = await onlyRoute(company);
		expect(route).toMatchObject({ usualDeparture: "21:30", durationMin: 490, fare: 900 });
		expect(route.stops.map(({ city, kind }) => `${city} ${kind}`)).toEqual([
			...Array(6).fill("Chennai pickup"),
			"Vellore both",
			"Hosur both",
			...Array(6).fill("Bengaluru drop"),
		]);
		expect(route.stops[3].approximate).toBe(true);
		const trip = await company.addTrip({ routeId: route.id });
		const ride = { seats: 1, fromStopId: route.stops[3].id, toStopId: route.stops[6].id };
		expect((await company.admin.call(bookingEndpoints.sell, { id: trip.id, body: ride })).farePaid).toBe(350);
	});
}

test("a route to a place that no list has is saved from its times, with a fare to the town before it", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/routes/edit");
	await takeList(page, "Majestic 20:30\nHassan 01:20\nUjire 04:30\nDharmasthala 05:00");
	await field(page, "To").fill("Dharmasthala");
	await field(page, "Standard fare").fill("750");
	await field(page, "Fare from Bengaluru to Hassan").fill("450");
	await field(page, "Fare from Hassan to Dharmasthala").fill("350");
	await button(page, "Save route").click();
	await expect(page.getByRole("heading", { name: "Bengaluru – Dharmasthala" })).toBeVisible();
	const route = await onlyRoute(company);
	const trip = await company.addTrip({ routeId: route.id });
	const ride = { seats: 1, fromStopId: route.stops[1].id };
	expect((await company.admin.call(bookingEndpoints.sell, { id: trip.id, body: ride })).farePaid).toBe(350);
});

test("typed cities are taken, the first stop's time is the departure, and a slip is pointed out", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/routes/edit");
	await field(page, "From").fill("Bangalore");
	await field(page, "To").fill("Hydarabad Deccan Nowhere");
	await field(page, "Standard fare").fill("1200");
	await button(page, "Save route").click();
	await expect(words(page, "Not saved. Hydarabad Deccan Nowhere is not on our map")).toBeVisible();
	await field(page, "To").fill("Haiderabad");
	await button(page, "Calculate").click();
	await expect(field(page, "To")).toHaveValue("Hyderabad, Telangana");

	await stopRow(page, "Bengaluru").click();
	await field(page, "Stop name").fill("Madiwala");
	await field(page, "Clock time").fill("20:30");
	await button(page, "Done").click();
	await stopRow(page, "Hyderabad").click();
	await field(page, "Clock time").fill("07:20");
	await button(page, "Done").click();

	await button(page, "Add stop").click();
	await field(page, "Stop name").fill("Our Garage");
	await field(page, "Clock time").fill("20:25");
	await button(page, "Done").click();
	await expect(words(page, "20:25 is before the bus leaves Madiwala at 20:30")).toBeVisible();
	await field(page, "Clock time").fill("20:55");
	await field(page, "Halt (optional)").fill("10");
	await button(page, "Pin on map").click();
	await expect(page.getByRole("dialog").locator(".map-city-stop").first()).toBeVisible();
	await button(page, "Done").click();
	await button(page, "Save route").click();
	await expect(button(page, "Edit route")).toBeVisible();
	expect(await onlyRoute(company)).toMatchObject({
		usualDeparture: "20:30",
		durationMin: 650,
		stops: [
			{ name: "Madiwala", lat: 12.92166, approximate: false, offsetMin: 0 },
			{
				name: "Our Garage",
				city: "Bengaluru",
				kind: "pickup",
				approximate: true,
				offsetMin: 25,
				haltMin: 10,
			},
			{ name: "Hyderabad", offsetMin: 650 },
		],
	});
});

test("an import with an earlier first pickup is undone whole, and once saved moves the trips", async ({
	page,
	company,
	open,
}) => {
	const { id } = await company.addRoute({ usualDeparture: "21:00" });
	const trip = await company.addTrip({
		routeId: id,
		departAt: toIso(instantOn(addDays(dayOf(Date.now()), 2), "21:00")),
	});
	await company.sell(trip, 2);
	await open(company.admin, `/routes/edit/${id}`);
	const table =
		"Code,Stop,Via,Time\nMJ,Majestic,NH44,20:00\nAN,Anantapur,NH44,00:50\nKN,Kurnool,NH44,03:20\nMG,MGBS,NH44,07:15";
	await importList(page, table);
	await button(page, "Use 4 stops").click();
	await expect(field(page, "Usual departure")).toHaveValue("20:00");
	await button(page, "Undo").click();
	await expect(field(page, "Usual departure")).toHaveValue("21:00");

	await importList(page, table);
	await expect(words(page, "Passed over: Code, Via")).toBeVisible();
	await button(page, "Change columns").click();
	await choose(page, "Via", "Landmark");
	await expect(timeline(page)).toContainText("NH44");
	await button(page, "Use 4 stops").click();
	await button(page, "Save route").click();
	await expect(page.getByRole("switch", { name: "Move 1 scheduled trip from 21:00 to 20:00" })).toBeChecked();
	await page
		.getByRole("button", { name: /Pickup: Majestic 20:00, was 21:00\s+Drop: MGBS 07:15, was 07:00/ })
		.click();
	await expect(page).toHaveURL(/bookings\//);
	await button(page, "Back").click();
	await button(page, "Save route").click();
	await button(page, "Save changes").click();
	await expect(words(page, "Route saved")).toBeVisible();
	expect(formatClock((await company.admin.call(tripEndpoints.read, { id: trip.id })).departAt)).toBe("20:00");
});

test("after a stop is deleted, a saved estimate is renewed and typed times stay", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/routes/edit");
	await takeList(page, "Majestic 21:00\nAnantapur 01:00\nKurnool 03:30\nMGBS 07:30");
	await field(page, "Standard fare").fill("1000");
	await button(page, "Save route").click();
	await button(page, "Edit route").click();
	await expect(field(page, "Distance")).toHaveValue(/^6\d\d/);
	await button(page, "Actions for MGBS").click();
	await button(page, "Delete stop").click();
	await button(page, "Calculate").click();
	await expect(field(page, "Distance")).toHaveValue(/^3\d\d/);
	await expect(timeline(page)).toContainText("03:30 +1");
	await expect(words(page, "was kept")).toBeHidden();
});

test("the right list replaces a wrong one with its cities, and a city typed late is not left without fares", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/routes/edit");
	await takeList(page, "Swargate 21:00\nSatara 23:00\nKolhapur 02:00");
	await takeList(page, "Madiwala 21:00\nSalem 01:00\nAluva 07:20\nOur Office 08:00");
	await expect(field(page, "From")).toHaveValue("Bengaluru, Karnataka");

	await field(page, "Standard fare").fill("1200");
	await field(page, "Fare from Salem to Aluva").fill("700");
	await field(page, "To").fill("Ernakulam");
	await button(page, "Save route").click();
	await expect(words(page, /would cost the whole way: .*Salem – Kochi/)).toBeVisible();
	await button(page, "Enter their fares").click();
	await field(page, "Fare from Salem to Kochi").fill("750");
	await button(page, "Save route").click();
	await expect(page.getByRole("heading", { name: "Bengaluru – Kochi" })).toBeVisible();
});

import { readFile } from "node:fs/promises";

import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Page } from "@playwright/test";

import { button, expect, field, test, words } from "./fixtures";

const suggestion = (page: Page, text: string) => page.getByRole("button", { name: text }).first();
const stopRow = (page: Page, name: string) => page.getByRole("button", { name: new RegExp(`^${name}`) });
const timeline = (page: Page) => page.getByTestId("stop-timeline").filter({ visible: true }).last();
const summary = (route) => route.stops.map(({ name, kind, offsetMin }) => [name, kind, offsetMin]);

const chooseCities = async (page: Page) => {
	await field(page, "From").fill("Bangalore");
	await suggestion(page, "Bengaluru, Karnataka").click();
	await field(page, "To").fill("Hyderabad");
	await suggestion(page, "Hyderabad, Telangana").click();
};

const actOn = async (page: Page, stop: string, action: string) => {
	await button(page, `Actions for ${stop}`).click();
	await button(page, action).click();
};

test("check 3: Calculate fills in the distance and duration of a route with two stops", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/routes");
	await button(page, "Add your first route").click();
	await chooseCities(page);
	await field(page, "Standard fare").fill("1,200");
	await button(page, "Calculate").click();
	await expect(field(page, "Distance")).toHaveValue(/^[56]\d\d/);
	await expect(field(page, "Duration")).toHaveValue(/^1[12] h/);
	await expect(words(page, "This is an estimate")).toBeVisible();

	await field(page, "Distance").fill("570");
	await button(page, "Calculate").click();
	await expect(words(page, "Your own distance was kept")).toBeVisible();
	await button(page, "Save route").click();
	await expect(words(page, "570 km")).toBeVisible();
});

test("an overnight route from Bengaluru to Hyderabad, with stops placed in every way, and its return", async ({
	page,
	context,
	company,
	open,
}) => {
	await context.grantPermissions(["geolocation"]);
	await context.setGeolocation({ latitude: 17.2603, longitude: 78.3969 });
	const hebbal = {
		name: "Hebbal Flyover",
		lat: 13.0358,
		lng: 77.597,
		kind: "both",
		offsetMin: 0,
		landmark: "Esteem Mall",
	};
	await company.addRoute({
		destination: "Mysuru",
		stops: [hebbal, { ...hebbal, name: "Mysuru", lat: 12.3, offsetMin: 200 }],
	});
	await open(company.admin, "/routes/edit");
	await chooseCities(page);
	await field(page, "Standard fare").fill("1400");
	await field(page, "Usual departure").fill("21:30");

	await button(page, "Add stop").click();
	await field(page, "Stop name").fill("hebb");
	await suggestion(page, "Your stop on Bengaluru – Mysuru").click();
	await page.getByRole("radio", { name: "Pickup" }).click();
	await field(page, "Time from start").fill("30");
	await button(page, "Add next").click();

	await field(page, "Place").fill(
		"https://www.google.com/maps/place/Anantapur+Bypass/@14.7,77.5,15z/data=!3d14.6819!4d77.6006",
	);
	await field(page, "Time from start").fill("3h 55m");
	await button(page, "Add next").click();

	await field(page, "Stop name").fill("Kurnool Bypass");
	await suggestion(page, "Town in Andhra Pradesh").click();
	await field(page, "Clock time").fill("03:55");
	await button(page, "Add next").click();

	await field(page, "Stop name").fill("Jadcherla Toll");
	await field(page, "Place").fill("78.1393, 16.7626");
	await button(page, "Swap").click();
	await button(page, "Add next").click();

	await field(page, "Stop name").fill("Airport Road");
	await button(page, "My location").click();
	await expect(field(page, "Place")).toHaveValue("17.2603, 78.3969");
	await button(page, "Pin on map").click();
	await page
		.getByRole("dialog")
		.locator(".leaflet-container")
		.click({ position: { x: 90, y: 90 } });
	await expect(field(page, "Place")).not.toHaveValue("17.2603, 78.3969");
	const tapped = await field(page, "Place").inputValue();
	await page.locator(".map-pin").dragTo(page.getByRole("dialog").locator(".leaflet-container"), {
		targetPosition: { x: 120, y: 150 },
		steps: 4,
	});
	await expect(field(page, "Place")).not.toHaveValue(tapped);
	await page.getByRole("radio", { name: "Drop" }).click();
	await field(page, "Time from start").fill("9:25");
	await button(page, "Done").click();

	await stopRow(page, "Hyderabad").click();
	await field(page, "Time from start").fill("10:10");
	await button(page, "Done").click();
	await button(page, "Save route").click();
	await expect(words(page, "with the missing figures estimated")).toBeVisible();
	await expect(button(page, "Edit route")).toBeVisible();
	await expect(timeline(page)).toContainText("07:40 +1");

	await page.getByRole("button", { name: "Make return route" }).click();
	await expect(page.getByRole("heading", { name: "Hyderabad – Bengaluru" })).toBeVisible();
	const [out, , back] = (await company.admin.call(routeEndpoints.list)).items;
	const toll = out.stops[4];
	expect(toll).toMatchObject({ lat: 16.7626, lng: 78.1393 });
	expect(out.stops[1].landmark).toBe("Esteem Mall");
	expect(summary(back)).toEqual([
		["Hyderabad", "pickup", 0],
		["Airport Road", "pickup", 45],
		["Jadcherla Toll", "both", 610 - toll.offsetMin],
		["Kurnool Bypass", "both", 225],
		["Anantapur Bypass", "both", 375],
		["Hebbal Flyover", "drop", 580],
		["Bengaluru", "drop", 610],
	]);
});

test("changing stops: undo, moving the later ones, a refusal for sold seats, and what the change touches", async ({
	page,
	company,
	open,
}) => {
	const route = await company.addRoute();
	const trip = await company.addTrip({ routeId: route.id });
	await company.admin.call(bookingEndpoints.sell, {
		id: trip.id,
		body: { seats: 3, fromStopId: route.stops[2].id },
	});
	await open(company.admin, `/routes/edit/${route.id}`);

	await actOn(page, "Kurnool", "Delete stop");
	await button(page, "Save route").click();
	await expect(words(page, "Kurnool cannot be removed, because of 3 seats")).toBeVisible();
	await button(page, "Undo").click();

	await actOn(page, "Anantapur", "Move down");
	await button(page, "Save route").click();
	await expect(words(page, "misplaced")).toBeVisible();
	await button(page, "Keep editing").click();
	await button(page, "Undo last change").click();

	await stopRow(page, "Anantapur").click();
	await field(page, "Time from start").fill("4:10");
	await page.getByRole("switch", { name: "Move the 2 later stops too" }).click();
	await button(page, "Done").click();
	await button(page, "Save route").click();
	await expect(words(page, "This changes 1 scheduled trip, with 3 seats sold")).toBeVisible();
	await expect(words(page, "changes for 3 sold seats")).toBeVisible();
	await button(page, "Save changes").click();
	await expect(words(page, "Route saved")).toBeVisible();

	const saved = await company.admin.call(routeEndpoints.read, { id: route.id });
	expect(saved.stops).toEqual(
		route.stops.map((stop, at) => ({ ...stop, offsetMin: [0, 250, 400, 620][at] })),
	);
	expect(saved.durationMin).toBe(620);
});

test("a pasted table of two routes is previewed and completed, and its export imports unchanged", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/routes/edit");
	await field(page, "From").fill("Chennai");
	await field(page, "To").fill("Our Depot");
	await field(page, "Standard fare").fill("700");
	await button(page, "Import stops").click();
	await field(page, "Paste a list, or cells from a spreadsheet").fill(
		[
			"Service\tStop\tTime",
			"Day\tChennai\t09:00",
			"Day\tVellore\t12:00",
			"Night\tகோயம்பேடு\t10:30 pm",
			"Night\tVellore\t1:15 am",
			"Night\tSalem\t05:00",
		].join("\n"),
	);
	await button(page, "Preview").click();
	await suggestion(page, "Route Night").click();
	await expect(words(page, "Found 3 stops. 2 are approximate")).toBeVisible();
	await button(page, "Use 3 stops").click();
	await field(page, "Distance").fill("345");
	await button(page, "Save route").click();

	await button(page, "More actions").click();
	const download = page.waitForEvent("download");
	await suggestion(page, "Export stops").click();
	const buffer = await readFile(await (await download).path());
	const [route] = (await company.admin.call(routeEndpoints.list)).items;
	expect(route.usualDeparture).toBe("22:30");
	expect(summary(route)).toEqual([
		["கோயம்பேடு", "pickup", 0],
		["Vellore", "both", 165],
		["Salem", "drop", 390],
	]);

	await button(page, "Edit route").click();
	await button(page, "Import stops").click();
	const chooser = page.waitForEvent("filechooser");
	await button(page, "Open an Excel or CSV file").click();
	await (await chooser).setFiles({ name: "stops.csv", mimeType: "text/csv", buffer });
	await button(page, "Use 3 stops").click();
	await field(page, "Nickname (optional)").fill("Night");
	await button(page, "Save route").click();
	await expect(page.getByRole("heading", { name: "Chennai – Our Depot (Night)" })).toBeVisible();
	expect((await company.admin.call(routeEndpoints.read, { id: route.id })).stops).toEqual(route.stops);
});

test("two admins' edits of one route are joined, and a clash is asked about", async ({
	page,
	company,
	open,
}) => {
	const [{ id, stops }, other] = [await company.addRoute(), await company.addMember("admin")];
	await open(company.admin, `/routes/edit/${id}`);
	await stopRow(page, "Kurnool").click();
	await field(page, "Landmark (optional)").fill("Bellary Chowrasta");
	await button(page, "Done").click();
	await field(page, "Standard fare").fill("1100");
	const gooty = { name: "Gooty", lat: 15.1184, lng: 77.6378, kind: "both", offsetMin: 290 };
	await other.call(routeEndpoints.update, { id, body: { fare: 900, stops: stops.toSpliced(2, 0, gooty) } });

	await button(page, "Save route").click();
	await button(page, "Keep editing").click();
	await expect(field(page, "Standard fare")).toHaveValue("1100");
	expect((await other.call(routeEndpoints.read, { id })).fare).toBe(900);

	await button(page, "Save route").click();
	await button(page, "Use mine").click();
	await expect(words(page, "Route saved")).toBeVisible();
	expect(await other.call(routeEndpoints.read, { id })).toMatchObject({
		fare: 1100,
		stops: [{}, {}, { name: "Gooty" }, { landmark: "Bellary Chowrasta" }, {}],
	});
});

test("lowering the standard fare in the route editor first shows what gets cheaper", async ({
	page,
	company,
	open,
}) => {
	const { id } = await company.addRoute();
	await open(company.admin, `/routes/edit/${id}`);
	await field(page, "Standard fare").fill("800");
	await button(page, "Save route").click();
	await expect(
		page
			.getByRole("dialog")
			.getByText(/cheaper/i)
			.first(),
	).toBeVisible();
	expect((await company.admin.call(routeEndpoints.read, { id })).fare).toBe(1000);
	await button(page, "Lower the fare").click();
	await expect.poll(async () => (await company.admin.call(routeEndpoints.read, { id })).fare).toBe(800);
});

test("a route is archived only once its trips are off, and an unused one is deleted", async ({
	page,
	company,
	open,
}) => {
	const { admin } = company;
	const trip = await company.addTrip();
	const unused = await company.addRoute({ destination: "Pune" });
	const chooseAction = async (name: RegExp) => {
		await button(page, "More actions").click();
		await button(page, name).click();
	};
	await open(admin, `/routes/${trip.routeId}`);
	await chooseAction(/^Archive/);
	await expect(words(page, "1 scheduled or running trip. Cancel or move it first.")).toBeVisible();

	await admin.call(tripEndpoints.cancel, { id: trip.id, body: {} });
	await chooseAction(/^Archive/);
	await expect(words(page, "This route is archived")).toBeVisible();
	await expect(button(page, "Schedule a trip")).toBeHidden();
	await button(page, "Restore").click();
	await expect(button(page, "Schedule a trip")).toBeVisible();

	await open(admin, `/routes/${unused.id}`);
	await chooseAction(/^Delete route/);
	await button(page, "Delete").click();
	await expect(button(page, /Bengaluru – Hyderabad/)).toBeVisible();
	await expect(button(page, /Bengaluru – Pune/)).toBeHidden();
	expect((await admin.attempt(routeEndpoints.read, { id: unused.id })).status).toBe(404);
});

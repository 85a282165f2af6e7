import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { noticeEmailEndpoints } from "@bus-console/domain/contract/notice-emails";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { button, choose, expect, field, test, words } from "./fixtures";

const MARKUP = "<img src=x> Cross";
const STOPS = [
	{ name: "Majestic", lat: 13, lng: 77.6, kind: "pickup", offsetMin: 0 },
	{ name: MARKUP, lat: 13.1, lng: 77.6, kind: "both", offsetMin: 10 },
	{ name: "MGBS", lat: 13.6, lng: 77.6, kind: "drop", offsetMin: 120 },
];

/** A bus that left early and drove north for 20 minutes, until `silentMin` ago. */
const runTrip = async (company, regNo, silentMin = 0, stops = STOPS) => {
	const startedAt = Date.now() - (20 + silentMin) * MINUTE;
	const { id } = await company.addTrip({
		busId: (await company.addBus({ regNo })).id,
		routeId: (await company.addRoute({ stops, distanceKm: 70, durationMin: 120 })).id,
		departAt: toIso(Date.now() + MINUTE),
	});
	await company.admin.call(tripEndpoints.start, { id, body: { at: toIso(startedAt) } });
	const positions = Array.from({ length: 21 }, (_, minute) => ({
		lat: 13 + minute / 100,
		lng: 77.6,
		speedKmh: 40 + minute,
		recordedAt: toIso(startedAt + minute * MINUTE),
	}));
	await company.admin.call(trackingEndpoints.report, { id, body: { positions } });
	return id;
};

const marker = (page, name) => page.getByRole("img", { name, exact: true });

test("the office sees trouble first, follows a bus, and replays its trip, with no outside host", async ({
	page,
	server,
	company,
	open,
}) => {
	const origins = new Set();
	page.on(
		"request",
		(request) => request.url().startsWith("http") && origins.add(new URL(request.url()).origin),
	);
	const id = await runTrip(company, "KA01AA0001");
	await runTrip(company, "KA01AA0002", 12);
	await open(company.admin, "/live");

	const cards = page.getByRole("button", { name: /Bengaluru – Hyderabad/ });
	await expect(cards).toHaveText([/KA01AA0002.*Signal lost/, /KA01AA0001.*Moving/]);
	await expect(marker(page, "KA01AA0001")).toBeVisible();
	await page.getByRole("radio", { name: "Need attention (1)" }).click();
	await expect(marker(page, "KA01AA0001")).toHaveCount(0);
	await marker(page, "KA01AA0002").click();
	await expect(words(page, "Arrival times are stale")).toBeVisible();

	await button(page, "Back").click();
	await page.getByRole("radio", { name: "All (2)" }).click();
	await button(page, "Show more of the list").click();
	await cards.last().click();
	await expect(page.getByRole("group", { name: /^<img src=x> Cross: planned .* Passed/ })).toBeVisible();
	await expect(page.getByRole("group", { name: /^MGBS: planned .* Next/ })).toBeVisible();
	await expect(marker(page, MARKUP)).toHaveText(MARKUP);
	await expect(page.locator("img[src=x]")).toHaveCount(0);

	// The next poll finds the trip ended.
	await company.admin.call(tripEndpoints.end, { id, body: {} });
	const slider = page.getByRole("slider", { name: "Time of the trip" });
	await expect(slider).toHaveAttribute("aria-valuetext", /60 km\/h/, { timeout: 60_000 });
	const atEnd = await marker(page, "KA01AA0001").boundingBox();
	await slider.press("Home");
	await slider.press("ArrowRight");
	await expect(slider).toHaveAttribute("aria-valuetext", /41 km\/h/);
	await expect.poll(async () => (await marker(page, "KA01AA0001").boundingBox()).y).toBeGreaterThan(atEnd.y);
	await button(page, "Replay the trip").click();
	await expect(slider).toHaveAttribute("aria-valuetext", /60 km\/h/);
	expect([...origins]).toEqual([server.origin]);
});

test("a new notice flashes and opens its subject, an old one waits in the list, and a kind can be switched off", async ({
	page,
	server,
	company,
	open,
}) => {
	const tripId = await runTrip(company, "KA01AA0003");
	await company.admin.call(tripEndpoints.end, { id: tripId, body: {} });
	const channel = server.clientWith(
		(await company.admin.call(channelKeyEndpoints.create, { body: { name: "Market" } })).key,
	);
	const review = (rating) =>
		channel.call(reviewEndpoints.push, { body: { externalRef: `R${rating}`, tripId, rating, comment: "" } });

	await review(5);
	const firstPoll = page.waitForResponse(/\/api\/notices$/);
	await open(company.admin, "/notices");
	await firstPoll;
	await expect(page.getByRole("button", { name: /Unread.*5-star/ })).toBeVisible();
	await expect(page.getByRole("alert")).toHaveCount(0);

	await review(2);
	await page
		.getByRole("alert")
		.filter({ hasText: /2-star review for Bengaluru – Hyderabad$/ })
		.dispatchEvent("click", {}, { timeout: 60_000 });
	await expect(page).toHaveURL(/reviews/);
	await button(page, "Back").click();
	await expect(page.getByRole("button", { name: /Unread/ })).toHaveText([/5-star/]);
	await button(page, "Mark all read").click();
	await expect(page.getByRole("button", { name: /Unread/ })).toHaveCount(0);

	await button(page, "Choose notices").click();
	await page.getByRole("switch", { name: "Email me urgent alerts" }).click();
	await expect.poll(() => company.admin.call(noticeEmailEndpoints.read)).toEqual({ isOn: true });
	await page.getByRole("switch", { name: "New review" }).click();
	await expect(page.getByRole("switch", { name: "New review" })).not.toBeChecked();
	await expect.poll(async () => (await company.admin.call(noticeEndpoints.list)).items).toEqual([]);
});

test("a chosen bus is found by a stop, shows its speed and place, and is followed until the map is dragged", async ({
	page,
	company,
	open,
}) => {
	const id = await runTrip(company, "KA01AA0004", 2);
	const other = await company.addTrip({ busId: (await company.addBus({ regNo: "KA01AA0005" })).id });
	await company.admin.call(tripEndpoints.start, { id: other.id, body: {} });
	await page.clock.install();
	await open(company.admin, "/live");
	await button(page, "Search").click();
	await page.getByLabel("Search by bus, city, stop or driver").fill("cross");
	const cards = page.getByRole("button", { name: /Bengaluru – Hyderabad/ });
	await expect(cards).toHaveText([/KA01AA0004.*Moving · 60 km\/h.*47 km before MGBS/]);
	await cards.click();
	await expect(words(page, "Learning this road: 0 of 3 trips")).toBeVisible();

	const topOf = async (name) => (await marker(page, name).last().boundingBox()).y;
	const driveTo = async (lat, speedKmh, minutesAgo) => {
		const positions = [{ lat, lng: 77.6, speedKmh, recordedAt: toIso(Date.now() - minutesAgo * MINUTE) }];
		await company.admin.call(trackingEndpoints.report, { id, body: { positions } });
		await page.clock.fastForward(15_000);
		await expect(words(page, `Moving · ${speedKmh} km/h`)).toBeVisible();
	};
	await expect(marker(page, MARKUP)).toBeVisible();
	const [bus, stop] = [await topOf("KA01AA0004"), await topOf(MARKUP)];
	await driveTo(13.215, 71, 1);
	await expect.poll(() => topOf(MARKUP)).toBeGreaterThan(stop + 3);
	expect(Math.abs((await topOf("KA01AA0004")) - bus)).toBeLessThan(3);

	await page.mouse.move(60, 150);
	await page.mouse.down();
	await page.mouse.move(90, 150, { steps: 3 });
	await expect(button(page, "Follow the bus")).toBeVisible();
	await page.mouse.up();
	await driveTo(13.23, 72, 0);
	await expect.poll(() => topOf("KA01AA0004")).toBeLessThan(bus - 3);
	await button(page, "Follow the bus").click();
	await expect.poll(async () => Math.abs((await topOf("KA01AA0004")) - bus)).toBeLessThan(3);
});

test("Undo Start and Cancel say what they do to a bus on the road, which the Trips list marks", async ({
	page,
	company,
	open,
}) => {
	const id = await runTrip(company, "KA01AA0006", 12);
	await runTrip(company, "KA01AA0008");
	await open(company.admin, "/trips");
	await choose(page, "Bus", /KA01AA0006/);
	await expect(page.getByRole("button", { name: /KA01AA0008/ })).toHaveCount(0);
	await page.getByRole("button", { name: /KA01AA0006.*Signal lost/ }).click();
	const ask = async (action) => {
		await button(page, "More actions").click();
		await button(page, action).click();
	};
	await ask("Cancel trip");
	await expect(words(page, /KA01AA0006 is on the road/)).toBeVisible();
	await button(page, "Go back").click();
	await ask("Undo Start");
	await expect(
		words(page, /erases the trail, 21 positions over 22 km, and the real times at 2 stops/),
	).toBeVisible();
	await button(page, "Go back").click();
	expect((await company.admin.call(trackingEndpoints.trail, { id })).total).toBe(21);
	await ask("Undo Start");
	await button(page, "Undo Start and erase").click();
	await expect(button(page, "Start trip")).toBeVisible();
});

test("a lower limit makes a speeding bus, whose arrival asks for End, and whose log moves the replay", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/settings/alerts");
	await field(page, "Speed limit (km/h)").fill("50");
	await button(page, "Save limits").click();
	await expect(words(page, "Limits saved")).toBeVisible();

	const stops = [STOPS[0], { ...STOPS[2], lat: 13.2 }];
	const id = await runTrip(company, "KA01AA0007", 8, stops);
	const positions = [6, 4, 2, 0].map((ago) => ({
		lat: 13.2,
		lng: 77.6,
		speedKmh: 0,
		recordedAt: toIso(Date.now() - ago * MINUTE),
	}));
	await company.admin.call(trackingEndpoints.report, { id, body: { positions } });
	await open(company.admin, `/live/${id}`);
	await button(page, "Show more of the list").click();
	await expect(words(page, /^Arrived \d\d:\d\d/)).toBeVisible();
	await button(page, "End it").click();
	await button(page, "End trip").click();

	const slider = page.getByRole("slider", { name: "Time of the trip" });
	await expect(slider).toHaveAttribute("aria-valuetext", / 0 km\/h/);
	await expect(marker(page, "Speeding")).toHaveCount(1);
	await page.getByRole("button", { name: /The bus .* km\/h/ }).click();
	await expect(slider).toHaveAttribute("aria-valuetext", /5\d km\/h/);
});

test("three trips teach a route its road, and the place where they really halt is one press away", async ({
	page,
	company,
	open,
}) => {
	const stops = [
		STOPS[0],
		{ ...STOPS[1], name: "Yelahanka", lng: 77.62, approximate: true },
		{ ...STOPS[2], lat: 13.2, offsetMin: 25 },
	];
	const route = await company.addRoute({ stops, distanceKm: 30, durationMin: 25 });
	const finishTrip = async () => {
		const departAt = Date.now() + MINUTE;
		const { id } = await company.addTrip({ routeId: route.id, departAt: toIso(departAt) });
		const startedAt = departAt - 32 * MINUTE;
		await company.admin.call(tripEndpoints.start, { id, body: { at: toIso(startedAt) } });
		// It stands for five minutes half way, and again at the end.
		const positions = Array.from({ length: 31 }, (_, minute) => ({
			lat: 13 + (Math.min(10, minute) + Math.min(10, Math.max(0, minute - 15))) / 100,
			lng: 77.6,
			recordedAt: toIso(startedAt + minute * MINUTE),
		}));
		await company.admin.call(trackingEndpoints.report, { id, body: { positions } });
		await company.admin.call(tripEndpoints.end, { id, body: {} });
	};
	await finishTrip();
	await open(company.admin, `/routes/${route.id}`);
	await expect(words(page, "Learning this road: 1 of 3 trips")).toBeVisible();

	await finishTrip();
	await finishTrip();
	await company.addTrip({ routeId: route.id });
	await page.reload();
	await expect(page.locator(".map-line-route")).toHaveCount(1);
	await page.getByRole("button", { name: /Yelahanka.*3 trips halted 2.2 km from its pin/ }).click();
	await button(page, "Move the stop there").click();
	await button(page, "Save changes").click();
	await expect(words(page, "Yelahanka moved")).toBeVisible();
	await expect(words(page, "from its pin")).toHaveCount(0);
	await button(page, "Use 22 km").click();
	await button(page, "Save changes").click();
	await expect(words(page, "Distance saved")).toBeVisible();
	expect(await company.admin.call(routeEndpoints.read, { id: route.id })).toMatchObject({
		distanceKm: 22,
		stops: [{}, { name: "Yelahanka", lat: 13.1, lng: 77.6, approximate: false }, {}],
	});
});

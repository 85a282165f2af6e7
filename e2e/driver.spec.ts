import { MINUTE, SECOND, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Page } from "@playwright/test";

import type { Company } from "../server/src/testing/company";
import { button, expect, test, words } from "./fixtures";

test.use({ serviceWorkers: "allow" });

/** 550 m further north at each step, in a zigzag so that the map keeps every corner. */
const place = (step: number) => ({
	latitude: Number((12.9767 + step * 0.005).toFixed(4)),
	longitude: step % 2 === 0 ? 77.5713 : 77.5733,
});
const STOPS = [
	{ name: "Majestic", lat: 12.9767, lng: 77.5713, kind: "pickup", offsetMin: 0 },
	{ name: "Hebbal", lat: 13.0358, lng: 77.5713, kind: "drop", offsetMin: 30 },
];
const latitudes = (count: number) => Array.from({ length: count }, (_, step) => place(step).latitude);

const newDuty = async (company: Company, leavesIn = 5 * MINUTE) => {
	const driver = await company.addMember("driver");
	const trip = await company.addTrip({
		routeId: (await company.addRoute({ stops: STOPS })).id,
		driverMemberId: driver.member.id,
		departAt: toIso(Date.now() + leavesIn),
	});
	const { id } = trip;
	const trail = async () => (await company.admin.call(trackingEndpoints.positions, { id })).items;
	return { driver, trip, trail, readTrip: () => company.admin.call(tripEndpoints.read, { id }) };
};

/**
 * The page's date stands still half an hour ago and moves only with the bus, so minutes pass in a moment and
 * are never in the server's future. The server seems to agree with it, and timers run as usual.
 */
const newBus = async (page: Page) => {
	const startAt = Date.now() - 30 * MINUTE;
	await page.context().route("**/api/time", async (route) => {
		// A page that is reloading has no clock to read, and no use for the answer.
		const now = await page.evaluate(() => Date.now()).catch(() => undefined);
		await (now ? route.fulfill({ json: { now: toIso(now) } }) : route.abort());
	});
	const moveTo = async (step: number) => {
		await page.context().setGeolocation(place(step));
		await page.clock.setFixedTime(startAt + step * 30 * SECOND);
		// Saves waiting for the page's next look at its position.
		await page.clock.runFor(5 * SECOND);
	};
	await page.context().grantPermissions(["geolocation"]);
	await moveTo(0);
	return { startAt, moveTo };
};

const reloadOffline = async (page: Page) => {
	await page.reload();
	await expect(words(page, "Your trips")).toBeVisible();
};
const offlineShellIsReady = (page: Page) =>
	page.waitForFunction(() => navigator.serviceWorker.controller !== null);

for (const reloads of [false, true]) {
	test(`check 9: three minutes of positions made offline reach the map in order${reloads ? ", across a reload" : ""}`, async ({
		page,
		context,
		company,
		open,
	}) => {
		const { driver, trip, trail } = await newDuty(company);
		await company.sell(trip, 12);
		const bus = await newBus(page);
		await open(driver);
		await button(page, "Start trip").click();
		await expect(words(page, "Sharing location")).toBeVisible();
		await expect(words(page, "only while this page is open")).toBeVisible();
		await expect(page.getByLabel("Seats boarding: 12")).toBeVisible();
		await expect.poll(trail).toHaveLength(1);
		await offlineShellIsReady(page);

		await context.setOffline(true);
		for (let step = 1; step <= 6; step++) {
			await bus.moveTo(step);
			await expect(words(page, new RegExp(`Offline: ${step} positions? waiting`))).toBeVisible();
			if (reloads && step === 3) await reloadOffline(page);
		}
		await expect(page.getByRole("heading", { name: "Hebbal" })).toBeVisible();
		expect(await trail()).toHaveLength(1);

		await context.setOffline(false);
		await expect(words(page, "Sharing location")).toBeVisible();
		await expect.poll(async () => (await trail()).map(({ lat }) => lat)).toEqual(latitudes(7));
		const { points } = await company.admin.call(trackingEndpoints.trail, { id: trip.id });
		expect(points.map(({ recordedAt }) => Date.parse(recordedAt) - bus.startAt)).toEqual(
			[0, 1, 2, 3, 4, 5, 6].map((step) => step * 30 * SECOND),
		);

		await open(company.admin, `/live/${trip.id}`);
		// The drawn line has all seven corners, each higher on the screen than the one before.
		await expect(async () => {
			const path = (await page.locator(".map-line-trail").getAttribute("d")) ?? "";
			const heights = [...path.matchAll(/[ML][^ ]+ (-?[\d.]+)/g)].map(([, y]) => Number(y));
			expect(new Set(heights).size).toBe(7);
			expect(heights).toEqual(heights.toSorted((a, b) => b - a));
		}).toPass({ timeout: 30_000 });
	});
}

test("a whole trip made offline arrives with the times of its Start and End", async ({
	page,
	context,
	company,
	open,
}) => {
	const { driver, trail, readTrip } = await newDuty(company);
	const bus = await newBus(page);
	await open(driver);
	await expect(button(page, "Start trip")).toBeVisible();
	await offlineShellIsReady(page);

	await context.setOffline(true);
	await button(page, "Start trip").click();
	await expect(words(page, "Start and 1 position waiting")).toBeVisible();
	await bus.moveTo(1);
	await expect(words(page, "Start and 2 positions waiting")).toBeVisible();
	await button(page, "End trip").click();
	await button(page, "Yes, end trip").click();
	await expect(words(page, "Completed")).toBeVisible();
	expect((await readTrip()).state).toBe("scheduled");

	await context.setOffline(false);
	await expect.poll(readTrip).toMatchObject({
		state: "completed",
		startedAt: toIso(bus.startAt),
		endedAt: toIso(bus.startAt + 30 * SECOND),
	});
	expect((await trail()).map(({ lat }) => lat)).toEqual(latitudes(2));
});

test("a driver who refuses location gets the explainer, and can still end the trip", async ({
	page,
	context,
	company,
	open,
}) => {
	const { driver, trip, readTrip } = await newDuty(company);
	await company.admin.call(tripEndpoints.start, { id: trip.id, body: {} });
	// Granting nothing denies everything.
	await context.grantPermissions([]);
	await open(driver);
	await expect(words(page, "Location permission is needed")).toBeVisible();
	await expect(words(page, "Not sharing")).toBeVisible();
	await button(page, "End trip").click();
	await button(page, "Yes, end trip").click();
	await expect.poll(readTrip).toMatchObject({ state: "completed" });
});

const standAtFirstStop = async (page: Page) => {
	await page.context().grantPermissions(["geolocation"]);
	await page.context().setGeolocation(place(0));
};

for (const minutes of [3, -6]) {
	test(`with the device's clock ${minutes} minutes out, the office sees the bus where it is now`, async ({
		page,
		company,
		open,
	}) => {
		const { driver, trip, trail } = await newDuty(company);
		await standAtFirstStop(page);
		await page.clock.setSystemTime(Date.now() + minutes * MINUTE);
		await open(driver);
		await button(page, "Start trip").click();
		await expect.poll(trail).toHaveLength(1);
		await expect(words(page, "Sharing location")).toBeVisible();
		const { position, signalLost } = await company.admin.call(trackingEndpoints.progress, { id: trip.id });
		expect([signalLost, Math.abs(Date.parse(position.recordedAt) - Date.now()) < MINUTE]).toEqual([
			false,
			true,
		]);
	});
}

test("an open screen shares from the departure time without Start, says so, and asks for Start", async ({
	page,
	company,
	open,
}) => {
	const { driver, trail, readTrip } = await newDuty(company, 2 * SECOND);
	await standAtFirstStop(page);
	await open(driver);
	await expect(words(page, /so your location is shared for this trip. Press Start trip/)).toBeVisible({
		timeout: 40_000,
	});
	await expect.poll(trail).toHaveLength(1);
	expect((await readTrip()).state).toBe("scheduled");
	await button(page, "Start trip").click();
	await expect.poll(readTrip).toMatchObject({ state: "in_progress" });
	await expect(words(page, /Press Start trip/)).toHaveCount(0);
});

test("the driver sees a skipped stop and the arrival, and is told of an undone Start", async ({
	page,
	company,
	open,
}) => {
	const driver = await company.addMember("driver");
	const stops = [
		{ name: "Majestic", lat: 13, lng: 77.6, kind: "pickup", offsetMin: 0 },
		{ name: "Hoskote", lat: 13.25, lng: 77.73, kind: "both", offsetMin: 30 },
		{ name: "Bagepalli", lat: 13.6, lng: 77.6, kind: "drop", offsetMin: 60 },
	];
	const route = await company.addRoute({ stops });
	const { id } = await company.addTrip({
		routeId: route.id,
		driverMemberId: driver.member.id,
		departAt: toIso(Date.now() + MINUTE),
	});
	await company.admin.call(bookingEndpoints.sell, { id, body: { seats: 5, fromStopId: route.stops[1].id } });
	const startedAt = Date.now() - 68 * MINUTE;
	await driver.call(tripEndpoints.start, { id, body: { at: toIso(startedAt) } });
	const driveUntil = async (minutes) => {
		const positions = Array.from({ length: minutes + 1 }, (_, minute) => ({
			lat: 13 + Math.min(60, minute) / 100,
			lng: 77.6,
			speedKmh: minute < 60 ? 67 : 0,
			recordedAt: toIso(startedAt + minute * MINUTE),
		}));
		await driver.call(trackingEndpoints.report, { id, body: { positions } });
	};
	await driveUntil(50);
	await open(driver);
	await expect(words(page, "Skipped Hoskote: 5 seats booked")).toBeVisible();
	await expect(words(page, "Skipped · 5 boarding")).toBeVisible();

	await driveUntil(68);
	await page.reload();
	await expect(words(page, "You have arrived")).toBeVisible();
	await company.admin.call(tripEndpoints.undoStart, { id });
	await page.reload();
	await expect(words(page, /The office has undone the Start of .* It is still your trip/)).toBeVisible();
});

import { DAY, HOUR, toIso } from "@bus-console/domain/calendar";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { START, startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";

const server = await startTestServer();

test("a new company sees zeros, and is led from bus to route to trip", async () => {
	const company = await server.newCompany();
	const read = () => company.admin.call(dashboardEndpoints.read);
	const { nextStep, ...tiles } = await read();
	expect([nextStep, Object.values(tiles)]).toEqual(["bus", [0, 0, 0, 0, 0, 0]]);
	const busId = (await company.addBus()).id;
	expect((await read()).nextStep).toBe("route");
	const routeId = (await company.addRoute()).id;
	expect((await read()).nextStep).toBe("trip");
	await company.addTrip({ busId, routeId, departAt: toIso(START + 3 * DAY) });
	expect((await read()).nextStep).toBeNull();
});

test("sales go by the day of booking, occupancy by the day of travel, and trips and reviews by their state", async () => {
	const trader = await createTrader(server);
	const read = () => trader.admin.call(dashboardEndpoints.read);
	const today = await trader.addTrip();
	await trader.sell(today, 10);
	await trader.sell(await trader.addTrip({ departAt: toIso(START + DAY) }), 2);
	await trader.admin.call(tripEndpoints.start, { id: today.id, body: {} });
	expect(await read()).toMatchObject({
		revenueToday: 12_000,
		seatsSoldToday: 12,
		avgOccupancyPct: 25,
		activeTrips: 1,
	});

	await trader.admin.call(tripEndpoints.end, { id: today.id, body: {} });
	await trader.channel.call(reviewEndpoints.push, {
		body: { externalRef: "R1", tripId: today.id, rating: 2 },
	});
	server.clock.now = Date.parse("2027-03-11T00:00:00+05:30");
	expect(await read()).toMatchObject({
		revenueToday: 0,
		avgOccupancyPct: 5,
		activeTrips: 0,
		unreadReviews: 1,
	});
	await trader.admin.call(reviewEndpoints.markRead, { body: {} });
	expect((await read()).unreadReviews).toBe(0);
});

test("running offers are those that the Offers list calls active, even when the switching job is late", async () => {
	const company = await server.newCompany();
	const { admin } = company;
	const expectRunning = async (count: number) => {
		const { items } = await admin.call(offerEndpoints.list);
		expect(items.filter((offer) => offer.status === "active")).toHaveLength(count);
		expect((await admin.call(dashboardEndpoints.read)).runningOffers).toBe(count);
	};
	const terms = { name: "Offer", value: 10, validFrom: "2027-03-10", validTo: "2027-03-12" };
	const automatic = { ...terms, windowHours: 12, stopOccPct: 70 };
	const soon = await company.addTrip();
	const later = await company.addTrip({ departAt: toIso(START + DAY) });
	for (const body of [
		{ ...terms, type: "flat" },
		{ ...terms, type: "flat", status: "draft" },
		{ ...terms, type: "percent", status: "paused" },
		{ ...automatic, type: "last_minute", startOccPct: 40 },
		{ ...automatic, type: "advance_booking" },
	] as const)
		await admin.call(offerEndpoints.create, { body });
	await expectRunning(3);

	await company.sell(soon, 28);
	await expectRunning(2);
	await company.sell(later, 28);
	await expectRunning(1);
	await company.addTrip({ departAt: toIso(START + 13 * HOUR) });
	await expectRunning(2);
	// The empty trip has passed from one offer's window into the other's, and no job has run.
	server.clock.now = START + 2 * HOUR;
	await expectRunning(2);
	server.clock.now = START + 3 * DAY;
	await expectRunning(0);
});

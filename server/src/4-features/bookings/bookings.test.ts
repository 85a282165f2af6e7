import { HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { offerCalls } from "../../testing/offers";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const setUp = async () => {
	const company = await server.newCompany();
	const { admin } = company;
	const { id } = await company.addTrip();
	return {
		...company,
		id,
		sell: (body: object, headers = {}) =>
			admin.attempt(bookingEndpoints.sell, { id, body: body as never }, headers),
		readTrip: () => admin.call(tripEndpoints.read, { id }),
	};
};

test("check 4: two more seats on a 40-seat trip with 10 sold make 30%", async () => {
	const { sell, readTrip, admin } = await setUp();
	await sell({ seats: 10 });
	expect((await sell({ seats: 2, segment: "women" })).body).toMatchObject({
		origin: "Bengaluru",
		fromStopName: "Majestic",
		toStopName: "MGBS",
		farePaid: 2000,
		channel: "counter",
		offerId: null,
	});
	expect(await readTrip()).toMatchObject({ seatsSold: 12, occupancyPct: 30, revenue: 12_000 });
	expect(await admin.call(dashboardEndpoints.read)).toMatchObject({
		revenueToday: 12_000,
		seatsSoldToday: 12,
	});
});

test("100 bookings racing for 40 seats sell exactly 40", async () => {
	const { sell, readTrip, admin, id } = await setUp();
	const replies = await Promise.all(Array.from({ length: 100 }, () => sell({ seats: 1 })));
	expect(replies.filter(({ status }) => status === 201)).toHaveLength(40);
	expect(
		replies.filter(({ status, body }) => status === 409 && body.code === "not_enough_seats"),
	).toHaveLength(60);
	expect(await readTrip()).toMatchObject({ seatsSold: 40, revenue: 40_000 });
	expect((await admin.call(bookingEndpoints.list, { query: { tripId: id } })).items).toHaveLength(40);
});

test("sales and cancellations on many trips at once add up in the day's total and the offer's", async () => {
	const { admin, addTrip } = await server.newCompany();
	const { addOffer, sell, cancel } = offerCalls(admin, START);
	const offer = await addOffer({ type: "percent" });
	const trips = await Promise.all(Array.from({ length: 10 }, () => addTrip()));
	const sold = await Promise.all(trips.map((trip) => sell(trip, 2)));
	await Promise.all(sold.slice(0, 3).toReversed().map(cancel));
	expect(await admin.call(dashboardEndpoints.read)).toMatchObject({
		seatsSoldToday: 14,
		revenueToday: 12_600,
	});
	const { results } = await admin.call(offerEndpoints.read, { id: offer.id });
	expect(results).toEqual({ seats: 14, revenue: 12_600, discount: 1400 });
});

test("a sale that is retried sells once, even while the first is still on its way", async () => {
	const { sell, readTrip } = await setUp();
	const retry = () => sell({ seats: 3, expectedTotal: 3000 }, { "idempotency-key": "one-sale" });
	const replies = [...(await Promise.all([retry(), retry(), retry()])), await retry()];
	for (const reply of replies) expect(reply).toEqual({ status: 201, body: replies[0]!.body });
	expect((await readTrip()).seatsSold).toBe(3);
});

test("a price that has moved is refused with the new quote, and nothing is sold", async () => {
	const { sell, readTrip } = await setUp();
	expect(await sell({ seats: 2, expectedTotal: 1800 })).toMatchObject({
		status: 409,
		body: { code: "price_changed", quote: { fare: 1000, total: 2000 } },
	});
	expect((await readTrip()).seatsSold).toBe(0);
});

test("a different amount is recorded as paid, beside the quote", async () => {
	const { sell, readTrip } = await setUp();
	expect((await sell({ seats: 2, farePaid: 1850.5 })).body).toMatchObject({
		farePaid: 1850.5,
		quotedTotal: 2000,
	});
	expect((await sell({ seats: 1, farePaid: 0 })).body).toMatchObject({ farePaid: 0, quotedTotal: 1000 });
	expect((await readTrip()).revenue).toBe(1850.5);
});

test("bad tickets are refused at their field", async () => {
	const { sell, readTrip } = await setUp();
	const [first, second, third, last] = (await readTrip()).stops.map((stop) => stop.id);
	for (const [body, field] of [
		[{ seats: 0 }, "seats"],
		[{ seats: 1.5 }, "seats"],
		[{ seats: 1, segment: "pilots" }, "segment"],
		[{ seats: 1, farePaid: -1 }, "farePaid"],
		[{ seats: 1, fromStopId: last }, "fromStopId"],
		[{ seats: 1, toStopId: first }, "toStopId"],
		[{ seats: 1, fromStopId: third, toStopId: second }, "toStopId"],
	] as const) {
		const reply = await sell(body);
		expect([reply.status, Object.keys(reply.body.fields ?? {})]).toEqual([422, [field]]);
	}
	expect((await sell({ seats: 41 })).body.message).toBe("Only 40 seats left.");
	expect((await readTrip()).seatsSold).toBe(0);
});

test("staff cancel a counter sale once, and it leaves the totals of the day it was made", async () => {
	const company = await server.newCompany();
	const { admin } = company;
	const { id } = await company.addTrip({ departAt: toIso(server.clock.now + 48 * HOUR) });
	const staff = await company.addMember("staff");
	const sold = await admin.call(bookingEndpoints.sell, { id, body: { seats: 4 } });
	expect((await staff.attempt(bookingEndpoints.sell, { id, body: { seats: 1 } })).status).toBe(403);

	server.clock.now += 24 * HOUR;
	await admin.call(bookingEndpoints.sell, { id, body: { seats: 1 } });
	for (let press = 0; press < 2; press++)
		expect(await staff.call(bookingEndpoints.cancel, { id: sold.id })).toMatchObject({
			status: "cancelled",
			cancelledAt: toIso(server.clock.now),
		});
	expect(await admin.call(tripEndpoints.read, { id })).toMatchObject({ seatsSold: 1, revenue: 1000 });
	expect(await admin.call(dashboardEndpoints.read)).toMatchObject({ revenueToday: 1000, seatsSoldToday: 1 });
	expect((await staff.call(bookingEndpoints.list, { query: { status: "cancelled" } })).items).toMatchObject([
		{ id: sold.id },
	]);
});

test("the counter sells until the trip ends, and then its bookings stay", async () => {
	const { sell, admin, id } = await setUp();
	server.clock.now += 7 * HOUR;
	await admin.call(tripEndpoints.start, { id, body: {} });
	const { body: sold } = await sell({ seats: 1 });
	await admin.call(tripEndpoints.end, { id, body: {} });
	expect((await sell({ seats: 1 })).body.code).toBe("sales_closed");
	expect((await admin.attempt(bookingEndpoints.cancel, { id: sold.id })).body.code).toBe("trip_completed");
});

test("another operator can neither price nor sell a trip", async () => {
	const { id } = await setUp();
	const { admin } = await server.newCompany();
	expect((await admin.attempt(bookingEndpoints.quote, { id })).status).toBe(404);
	expect((await admin.attempt(bookingEndpoints.sell, { id, body: { seats: 1 } })).status).toBe(404);
});

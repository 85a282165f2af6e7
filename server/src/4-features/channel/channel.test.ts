import { HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { companyWithChannel } from "../../testing/marketplace";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const setUp = async () => {
	const company = await companyWithChannel(server);
	const { id } = await company.addTrip();
	const readTrip = () => company.admin.call(tripEndpoints.read, { id });
	return { ...company, id, readTrip, stops: (await readTrip()).stops };
};

test("a key is shown once, and stops working when it is revoked", async () => {
	const { admin, key, channel } = await companyWithChannel(server);
	const { key: secret, ...listed } = key;
	expect((await admin.call(channelKeyEndpoints.list)).items).toEqual([
		{ ...listed, endsWith: secret.slice(-4) },
	]);

	const again = () =>
		admin.attempt(channelKeyEndpoints.create, { body: { name: "Other" } }, { "idempotency-key": "one" });
	expect([(await again()).status, (await again()).status]).toEqual([201, 409]);

	expect((await channel.attempt(channelEndpoints.trips)).status).toBe(200);
	await admin.call(channelKeyEndpoints.revoke, { id: key.id });
	expect((await channel.attempt(channelEndpoints.trips)).status).toBe(401);
	expect((await admin.call(channelKeyEndpoints.list)).items.map(({ name }) => name)).toEqual(["Other"]);
});

test("the marketplace and the counter get the same quote, and pay it", async () => {
	const { admin, channel, book, id, stops } = await setUp();
	await admin.call(offerEndpoints.create, {
		body: {
			name: "Seniors",
			type: "percent",
			value: 15,
			segment: "senior",
			validFrom: "2027-03-01",
			validTo: "2027-03-31",
		},
	});
	const query = { seats: 2, segment: "senior", fromStopId: stops[1]!.id } as const;
	const quote = await channel.call(channelEndpoints.quote, { id, query });
	expect(quote).toEqual(await admin.call(bookingEndpoints.quote, { id, query }));
	expect(await book(id, { ...query, expectedTotal: quote.total })).toMatchObject({
		status: 201,
		body: { channel: "marketplace", farePaid: 1700, offerId: quote.offerId, fromStopName: "Anantapur" },
	});
});

test("a moved price sells nothing, and the same reference then books at the new one", async () => {
	const { admin, book, id, readTrip } = await setUp();
	await admin.call(tripEndpoints.update, { id, body: { baseFare: 1100 } });
	expect(await book(id, { externalRef: "A", expectedTotal: 1000 })).toMatchObject({
		status: 409,
		body: { code: "price_changed", quote: { total: 1100 } },
	});
	expect((await readTrip()).seatsSold).toBe(0);
	expect((await book(id, { externalRef: "A", expectedTotal: 1100 })).status).toBe(201);
});

test("a repeated reference returns the first booking, even racing, repriced or after sales closed", async () => {
	const { admin, book, id, stops, readTrip } = await setUp();
	const sale = { externalRef: "A", seats: 2, expectedTotal: 2000 };
	const replies = await Promise.all(Array.from({ length: 8 }, () => book(id, sale)));
	await admin.call(tripEndpoints.update, { id, body: { baseFare: 1100 } });
	server.clock.now += 7 * HOUR;
	replies.push(await book(id, sale), await book(id, { ...sale, fromStopId: stops[0]!.id, farePaid: 2000 }));
	for (const reply of replies) expect(reply).toEqual({ status: 201, body: replies[0]!.body });
	expect((await readTrip()).seatsSold).toBe(2);
});

test("a repeated whole-way booking is still the first after the route has grown at both ends", async () => {
	const { admin, book, id, stops, readTrip } = await setUp();
	const first = await book(id, { externalRef: "A" });
	const depot = (name: string, at: number) => ({ ...stops.at(at)!, id: undefined, name, lat: 10 - at });
	const body = { stops: [depot("Depot", 0), ...stops, depot("Yard", -1)] };
	await admin.call(routeEndpoints.update, { id: (await readTrip()).routeId, body });
	expect(await book(id, { externalRef: "A" })).toEqual(first);
});

test("a reference with other contents is refused, but another operator may use it", async () => {
	const { book, id, stops, addTrip } = await setUp();
	const tripIds = [id, (await addTrip()).id];
	const raced = await Promise.all(tripIds.map((tripId) => book(tripId, { externalRef: "RACED" })));
	expect(raced.map(({ status }) => status).sort()).toEqual([201, 409]);

	await book(id, { externalRef: "A" });
	for (const other of [
		{ seats: 2 },
		{ segment: "women" },
		{ farePaid: 5 },
		{ toStopId: stops[1]!.id },
		{ fromStopId: stops[1]!.id },
	])
		expect((await book(id, { externalRef: "A", ...other })).body.code).toBe("external_ref_reused");

	const theirs = await setUp();
	expect((await theirs.book(theirs.id, { externalRef: "A" })).status).toBe(201);
	expect((await theirs.book(id)).body.fields).toHaveProperty("tripId");
});

test("without positions, each pickup closes at its scheduled time, while the counter still sells", async () => {
	const { admin, book, id, stops } = await setUp();
	server.clock.now = START + 6 * HOUR - 1;
	expect((await book(id)).status).toBe(201);
	server.clock.now += 1;
	expect(await book(id)).toMatchObject({
		status: 409,
		body: { code: "sales_closed", message: expect.stringContaining("Majestic") },
	});
	expect((await book(id, { fromStopId: stops[1]!.id })).status).toBe(201);
	expect((await book(id, { fromStopId: stops[3]!.id })).status).toBe(422);
	expect((await admin.attempt(bookingEndpoints.sell, { id, body: { seats: 1 } })).status).toBe(201);
});

test("a late bus that is seen at its pickup keeps selling from there", async () => {
	const { admin, book, id, stops } = await setUp();
	server.clock.now = START + 6 * HOUR + 10 * MINUTE;
	await admin.call(tripEndpoints.start, { id, body: {} });
	const { lat, lng } = stops[0]!;
	await admin.call(trackingEndpoints.report, {
		id,
		body: { positions: [{ lat, lng, speedKmh: 0, recordedAt: toIso(server.clock.now) }] },
	});
	expect((await book(id)).status).toBe(201);
	server.clock.now += 6 * MINUTE;
	expect((await book(id)).body.code).toBe("sales_closed");
});

test("each side cancels only its own bookings, and those of a completed trip stay", async () => {
	const { admin, channel, book, id, readTrip } = await setUp();
	const [first, second] = [(await book(id, { seats: 3 })).body, (await book(id)).body];
	const counter = await admin.call(bookingEndpoints.sell, { id, body: { seats: 5 } });
	expect((await channel.attempt(channelEndpoints.cancel, { id: counter.id })).status).toBe(404);
	expect((await admin.attempt(bookingEndpoints.cancel, { id: first.id })).status).toBe(409);
	expect((await channel.call(channelEndpoints.bookings)).items.map((item) => item.id)).toEqual([
		first.id,
		second.id,
	]);

	const cancelled = await channel.call(channelEndpoints.cancel, { id: first.id });
	await admin.call(tripEndpoints.end, { id, body: {} });
	expect(await channel.call(channelEndpoints.cancel, { id: first.id })).toEqual(cancelled);
	expect((await channel.attempt(channelEndpoints.cancel, { id: second.id })).body.code).toBe(
		"trip_completed",
	);
	expect((await readTrip()).seatsSold).toBe(6);
});

test("trips are found by a city's other name", async () => {
	const { channel, id, addTrip, addRoute } = await setUp();
	await addTrip({ routeId: (await addRoute({ origin: "Mysuru" })).id });
	const found = async (query: object) =>
		(await channel.call(channelEndpoints.trips, { query })).items.map((trip) => trip.id);
	expect(await found({ origin: "bangalore", destination: "Hyderabad", date: "2027-03-10" })).toEqual([id]);
	expect(await found({ destination: "Bengaluru" })).toEqual([]);

	const village = await addTrip({ routeId: (await addRoute({ origin: "Gorakhpur, Haryana" })).id });
	expect(await found({ origin: "Gorakhpur" })).toEqual([village.id]);
	expect(await found({ origin: "Gorakhpur, Uttar Pradesh" })).toEqual([]);
});

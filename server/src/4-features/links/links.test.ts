import { randomUUID } from "node:crypto";

import { DAY } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import {
	LINK_READS_PER_MINUTE,
	trackingLinkEndpoints as links,
} from "@bus-console/domain/contract/tracking-links";
import { headlineOf, linkMessage } from "@bus-console/domain/links/wording";
import { beforeEach, expect, test } from "vitest";

import { channelClientFor } from "../../testing/sample-callers";
import { START, startTestServer } from "../../testing/test-server";
import { minute, minutesOf, place, roadTrip, STRAIGHT, through } from "../tracking/testing/road-trip";

const server = await startTestServer({ PUBLIC_URL: "https://buses.example" });
beforeEach(() => void (server.clock.now = START));

const route = {
	...STRAIGHT,
	stops: STRAIGHT.stops.map((stop) => ({ ...stop, landmark: `By ${stop.name} temple` })),
};
const tokenOf = ({ trackingUrl }) => trackingUrl.split("/").at(-1);
const read = (token: string) => server.nobody.call(links.read, { token });
const statusOf = async (token: string) => (await server.nobody.attempt(links.read, { token })).status;

const sharedTrip = async (options = {}) => {
	const bus = await roadTrip(server, { route, ...options });
	const stopIds = (await bus.progress()).stops.map(({ stopId }) => stopId);
	return {
		...bus,
		stopIds,
		share: async (index?: number) =>
			(await bus.admin.call(links.share, { id: bus.id, body: { stopId: stopIds[index!] } })).token,
		sell: (body = {}) => bus.admin.call(bookingEndpoints.sell, { id: bus.id, body: { seats: 1, ...body } }),
	};
};

test("a ticket's link shows the bus, its stops and the company's phone, and nothing about people or money", async () => {
	const bus = await sharedTrip();
	await bus.admin.call(operatorEndpoints.update, { body: { phone: "080-2222 3333" } });
	const booking = await bus.sell({
		fromStopId: bus.stopIds[1],
		toStopId: bus.stopIds[2],
		passengerName: "Asha Rao",
	});
	expect(booking.trackingUrl).toMatch(/^https:\/\/buses\.example\/t\/[\da-f-]{36}$/);
	await bus.drive(through([0, 0], [48, 48]));

	const { stops, ...seen } = await read(tokenOf(booking));
	expect(seen).toEqual({
		state: "in_progress",
		phase: "live",
		position: { lat: expect.closeTo(place(48).lat, 4), lng: 77, recordedAt: seen.now },
		stale: false,
		place: "12 km before B",
		origin: "Bengaluru",
		destination: "Hyderabad",
		departAt: bus.trip.departAt,
		regNo: bus.trip.regNo,
		companyName: "Deccan Travels",
		companyPhone: "+918022223333",
		now: new Date(minute(48)).toISOString(),
	});
	expect(stops.map(({ state, yours }) => [state, yours])).toEqual([
		["passed", null],
		["next", "pickup"],
		["ahead", "drop"],
		["ahead", null],
	]);
	expect(Object.keys(stops[1]!).sort().join()).toBe(
		"actualAt,etaAt,landmark,lat,lng,name,scheduledAt,state,yours",
	);
	expect([stops[1]!.landmark, Math.round(minutesOf(stops[1]!.etaAt))]).toEqual(["By B temple", 60]);
});

test("the message and the page say when a position is old, or there is none", async () => {
	const bus = await sharedTrip();
	const token = await bus.share(1);
	const said = async () => linkMessage(bus.trip, await bus.progress(), bus.stopIds[1]!, "URL").split("\n")[1];
	expect(await said()).toMatch(/^Due at B at \d\d:\d\d by the timetable\.$/);
	expect(headlineOf(await read(token)).title).toBe("No position yet");

	await bus.drive(through([0, 0], [48, 48]));
	expect(await said()).toMatch(/^12 km before B\. At B about \d\d:\d\d\.$/);
	server.clock.now = minute(70);
	expect(await said()).toMatch(/^Last seen 12 km before B at \d\d:\d\d\. Was then expected at B about/);
	expect(headlineOf(await read(token))).toMatchObject({
		detail: "That was 22 min ago. The bus may be further on.",
		isWarning: true,
	});
});

test("a bus that is out early is shown only from an hour before departure, and not where it was before that", async () => {
	const bus = await sharedTrip({ departs: 90 });
	const token = await bus.share();
	await bus.drive(through([0, -5], [20, -5]));
	expect(await read(token)).toMatchObject({ phase: "too_early", position: null, place: null });
	server.clock.now = minute(30);
	expect(await read(token)).toMatchObject({ phase: "live", position: null, place: null });
	await bus.drive(through([30, -5], [31, -4]));
	expect((await read(token)).position).not.toBeNull();
});

test("a ride's link stops following the bus at its drop, and every link expires a day after it is over", async () => {
	const bus = await sharedTrip();
	const rides = [await bus.share(1), tokenOf(await bus.sell({ toStopId: bus.stopIds[1] }))];
	const wholeWay = [await bus.share(), await bus.share(0)];
	await bus.drive(through([0, 0], [130, 130]));
	for (const token of rides) {
		const seen = await read(token);
		expect(seen).toMatchObject({ phase: "over", position: null, place: null });
		expect(seen.stops[2]).toMatchObject({ state: "ahead", actualAt: null, etaAt: null });
	}
	for (const token of wholeWay) expect((await read(token)).place).toBe("50 km before D");

	await bus.press("end");
	expect(await read(wholeWay[0]!)).toMatchObject({ state: "completed", position: null });
	const statuses = () => Promise.all([...rides, ...wholeWay].map(statusOf));
	server.clock.now = minute(55) + DAY;
	expect(await statuses()).toEqual([200, 200, 200, 200]);
	server.clock.now = minute(129) + DAY;
	expect(await statuses()).toEqual([404, 404, 200, 200]);
	server.clock.now = minute(130) + DAY;
	expect(await statuses()).toEqual([404, 404, 404, 404]);
	expect((await server.nobody.attempt(links.map, { token: wholeWay[0]! })).status).toBe(404);
});

test("a cancelled ticket or trip says so, and shows no bus", async () => {
	const bus = await sharedTrip();
	const [kept, cancelled] = [await bus.sell(), await bus.sell()];
	await bus.drive(through([0, 0], [10, 10]));
	await bus.admin.call(bookingEndpoints.cancel, { id: cancelled.id });
	expect(await read(tokenOf(cancelled))).toMatchObject({ phase: "ticket_cancelled", position: null });
	await bus.press("cancel");
	expect(await read(tokenOf(kept))).toMatchObject({
		state: "cancelled",
		phase: "trip_cancelled",
		position: null,
	});
});

test("shared links and a ticket's link are withdrawn apart, and the marketplace hears of its new one", async () => {
	const bus = await sharedTrip({ departs: 30, isStarted: false });
	const channel = await channelClientFor(server, bus.company.operator.id);
	const booking = await channel.call(channelEndpoints.book, {
		body: { tripId: bus.id, externalRef: "A1", seats: 1 },
	});
	const shared = [await bus.share(), await bus.share(2)];
	expect(await bus.share(2)).toBe(shared[1]);

	await bus.admin.call(links.withdraw, { id: bus.id });
	expect(await Promise.all([...shared, tokenOf(booking), await bus.share()].map(statusOf))).toEqual([
		404, 404, 200, 200,
	]);

	const { nextCursor: cursor } = await channel.call(channelEndpoints.bookings);
	await bus.admin.call(links.replace, { id: booking.id });
	const [changed] = (await channel.call(channelEndpoints.bookings, { query: { cursor } })).items;
	expect([await statusOf(tokenOf(booking)), await statusOf(tokenOf(changed))]).toEqual([404, 200]);
	expect(await channel.call(links.channelProgress, { id: bus.id })).toEqual(await bus.progress());
});

test("no id or guess is a link, and a stop must be the trip's own", async () => {
	const bus = await sharedTrip();
	const guesses = [bus.id, (await bus.sell()).id, randomUUID(), "abc"];
	expect(await Promise.all(guesses.map(statusOf))).toEqual([404, 404, 404, 404]);
	const { body } = await bus.admin.attempt(links.share, { id: bus.id, body: { stopId: randomUUID() } });
	expect(body.fields).toEqual({ stopId: "This trip does not call at that stop" });
});

test("a flood on a link is refused, and spoils neither the link for others nor the sender's other calls", async () => {
	const bus = await sharedTrip();
	const [token, other] = [await bus.share(), await bus.share(1)];
	const flood = await Promise.all(Array.from({ length: LINK_READS_PER_MINUTE + 80 }, () => statusOf(token)));
	expect(flood.filter((status) => status === 429)).toHaveLength(80);
	expect(await statusOf(token.toUpperCase())).toBe(429);
	expect(
		(await server.app.inject({ url: `/api/track/${token}`, remoteAddress: "192.0.2.7" })).statusCode,
	).toBe(200);
	expect(await statusOf(other)).toBe(200);
	expect((await bus.sell()).status).toBe("confirmed");
});

import { formatInstant, HOUR, toIso } from "@bus-console/domain/calendar";
import { tripEndpoints, type TripFilter } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import type { Client } from "../../platform/http/client";
import { HYDERABAD_ROUTE } from "../../testing/company";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const at = (day: number, clock: string) => `2027-03-${day}T${clock}:00+05:30`;

const departures = async (client: Client, query: Partial<TripFilter> = {}) =>
	(await client.call(tripEndpoints.list, { query })).items.map((trip) =>
		formatInstant(trip.departAt, "d HH:mm"),
	);

test("a listed trip is the trip as it is read, for the office and for a driver", async () => {
	const { admin, addTrip, addMember } = await server.newCompany();
	const driver = await addMember("driver");
	const { id } = await addTrip({
		driverMemberId: driver.member.id,
		baseFare: 999.5,
		departAt: toIso(START + 1234),
	});
	await admin.call(tripEndpoints.start, { id, body: {} });
	for (const client of [admin, driver]) {
		const { stops, ...trip } = await client.call(tripEndpoints.read, { id });
		expect((await client.call(tripEndpoints.list)).items).toEqual([trip]);
	}
});

test("filters go by the Indian day, and combine", async () => {
	const { admin, addTrip } = await server.newCompany();
	await (await server.newCompany()).addTrip({ departAt: at(11, "12:00") });
	const late = await addTrip({ departAt: at(10, "23:59") });
	const early = await addTrip({ departAt: at(11, "00:00") });
	await addTrip({ departAt: at(12, "09:00"), busId: late.busId, routeId: early.routeId });
	server.clock.now += HOUR;
	await admin.call(tripEndpoints.cancel, { id: early.id, body: {} });

	expect(await departures(admin, { date: "2027-03-11" })).toEqual(["11 00:00"]);
	expect(await departures(admin, { to: "2027-03-10" })).toEqual(["10 23:59"]);
	expect(await departures(admin, { from: "2027-03-11", state: "scheduled" })).toEqual(["12 09:00"]);
	expect(await departures(admin, { busId: late.busId, order: "latest" })).toEqual(["12 09:00", "10 23:59"]);
	expect(await departures(admin, { routeId: early.routeId })).toEqual(["11 00:00", "12 09:00"]);
	expect(await departures(admin, { updatedSince: toIso(server.clock.now) })).toEqual(["11 00:00"]);
});

test.each(["earliest", "latest"] as const)("pages cover equal departures once, %s first", async (order) => {
	const { admin, addTrip } = await server.newCompany();
	const made = [];
	for (const day of [11, 11, 11, 12, 12]) made.push((await addTrip({ departAt: at(day, "21:30") })).id);
	const listed = [];
	let cursor: string | undefined;
	do {
		const page = await admin.call(tripEndpoints.list, { query: { limit: 2, order, cursor } });
		listed.push(...page.items.map(({ id }) => id));
		cursor = page.nextCursor ?? undefined;
	} while (cursor);
	expect(listed).toEqual(order === "latest" ? made.toReversed() : made);
});

test("the trips ahead do not begin with those that have finished", async () => {
	const { admin, addTrip } = await server.newCompany();
	const [finished, running, cancelled] = [await addTrip(), await addTrip(), await addTrip()];
	await admin.call(tripEndpoints.end, { id: finished.id, body: {} });
	await admin.call(tripEndpoints.start, { id: running.id, body: {} });
	await admin.call(tripEndpoints.cancel, { id: cancelled.id, body: {} });
	const ahead = async () =>
		(await admin.call(tripEndpoints.list, { query: { scope: "ahead" } })).items.map(({ id }) => id);
	expect(await ahead()).toEqual([running.id, cancelled.id]);
	server.clock.now = Date.parse(running.arriveAt);
	expect(await ahead()).toEqual([running.id]);
});

test("nothing unfinished vanishes at midnight, for the driver or the office", async () => {
	const { admin, addTrip, addMember, addRoute } = await server.newCompany();
	const driver = await addMember("driver");
	const stops = HYDERABAD_ROUTE.stops.map((stop) => ({ ...stop, offsetMin: 0 }));
	const routeId = (await addRoute({ stops, durationMin: 30 })).id;
	const add = async (departAt: string, press?: "start" | "end") => {
		const { id } = await addTrip({ routeId, departAt, driverMemberId: driver.member.id });
		if (press) await driver.call(tripEndpoints[press], { id, body: {} });
	};
	await add(at(10, "20:00"), "end");
	await add(at(10, "21:00"));
	await add(at(10, "22:00"), "start");
	await add(at(11, "06:00"), "end");
	await add(at(12, "08:00"));
	await add(at(12, "09:00"));
	await add(at(13, "09:00"), "start");
	await addTrip({ departAt: at(11, "12:00") });

	server.clock.now = Date.parse(at(11, "20:00"));
	expect(await departures(driver, { scope: "driver" })).toEqual([
		"10 21:00",
		"10 22:00",
		"11 06:00",
		"12 08:00",
		"13 09:00",
	]);
	expect(await departures(driver)).toHaveLength(7);
	expect(await departures(admin, { scope: "upcoming" })).toEqual([
		"10 21:00",
		"10 22:00",
		"11 06:00",
		"11 12:00",
		"12 08:00",
		"12 09:00",
		"13 09:00",
	]);
});

test("a driver still sees a cancelled 00:30 trip the evening before, and an overnight trip that has ended", async () => {
	server.clock.now = START;
	const { admin, addTrip, addMember } = await server.newCompany();
	const driver = await addMember("driver");
	const add = (departAt: string) => addTrip({ departAt, driverMemberId: driver.member.id });
	const statesAt = async (time: string) => {
		server.clock.now = Date.parse(time);
		return (await driver.call(tripEndpoints.list, { query: { scope: "driver" } })).items.map(
			({ state }) => state,
		);
	};
	await admin.call(tripEndpoints.cancel, { id: (await add(at(11, "00:30"))).id, body: {} });
	const { id } = await add(at(12, "21:00"));
	expect([await statesAt(at(10, "12:00")), await statesAt(at(10, "19:00"))]).toEqual([[], ["cancelled"]]);

	server.clock.now = Date.parse(at(13, "07:00"));
	await driver.call(tripEndpoints.end, { id, body: {} });
	expect([await statesAt(at(13, "18:00")), await statesAt(at(13, "20:00"))]).toEqual([["completed"], []]);
});

import { DAY, HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { readTrip } from "../../1-records/queries/trips";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { start, end, cancel, undoStart, reopen, update, read } = tripEndpoints;

const setUp = async () => {
	const company = await server.newCompany();
	const driver = await company.addMember("driver");
	const trip = await company.addTrip({ departAt: toIso(START), driverMemberId: driver.member.id });
	return { ...company, driver, trip, id: trip.id, press: { id: trip.id, body: {} } };
};

test("Start and End keep their first time, which is never later than the server's", async () => {
	const { driver, id, press } = await setUp();
	const started = await driver.call(start, { id, body: { at: toIso(START + HOUR) } });
	expect(started).toMatchObject({ state: "in_progress", startedAt: toIso(START) });
	expect(started).not.toHaveProperty("baseFare");

	server.clock.now += 10 * HOUR;
	expect(await driver.call(start, press)).toEqual(started);
	const ended = await driver.call(end, { id, body: { at: toIso(START + 9 * HOUR) } });
	expect(ended).toMatchObject({ state: "completed", endedAt: toIso(START + 9 * HOUR), untracked: false });
	expect(await driver.call(end, press)).toEqual(ended);
	expect(await driver.call(start, press)).toEqual(ended);
});

test("a late Start and End correct a trip that completed by itself", async () => {
	const { driver, id } = await setUp();
	server.clock.now += DAY;
	await server.runJob("check-trips");
	expect(await driver.call(read, { id })).toMatchObject({ state: "completed", untracked: true });

	const [startedAt, endedAt] = [toIso(START + 5 * MINUTE), toIso(START + 10 * HOUR)];
	await driver.call(start, { id, body: { at: startedAt } });
	expect(await driver.call(end, { id, body: { at: endedAt } })).toMatchObject({
		state: "completed",
		startedAt,
		endedAt,
		untracked: false,
	});
});

const WRONG_CLOCK = { at: "1970-01-01T00:05:00Z" };

test("a press from a phone with a wrong clock counts, at the server's time", async () => {
	const { driver, id } = await setUp();
	expect((await driver.call(start, { id, body: WRONG_CLOCK })).startedAt).toBe(toIso(START));
	server.clock.now += 10 * HOUR;
	expect(await driver.call(end, { id, body: WRONG_CLOCK })).toMatchObject({
		state: "completed",
		endedAt: toIso(START + 10 * HOUR),
	});
});

test("a wrong clock does not correct an automatic time", async () => {
	const { driver, id } = await setUp();
	server.clock.now += 3 * DAY;
	await server.runJob("check-trips");
	expect((await driver.call(end, { id, body: WRONG_CLOCK })).endedAt).toBe(toIso(START + 16 * HOUR));
});

test.each([
	[DAY, -DAY],
	[DAY + 1, 7 * DAY],
])("a Start from %i ms before the departure, sent a week late, is put at %i ms", async (early, expected) => {
	const { driver, id } = await setUp();
	server.clock.now += 7 * DAY;
	const { startedAt } = await driver.call(start, { id, body: { at: toIso(START - early) } });
	expect(startedAt).toBe(toIso(START + expected));
});

test("nothing undoes a cancellation, and a completed trip cannot be cancelled or changed", async () => {
	const { admin, driver, id, press, addTrip } = await setUp();
	await admin.call(cancel, press);
	for (const endpoint of [start, end]) expect((await driver.call(endpoint, press)).state).toBe("cancelled");
	for (const endpoint of [undoStart, reopen])
		expect((await admin.attempt(endpoint, { id })).status).toBe(409);

	const done = { id: (await addTrip()).id, body: {} };
	await admin.call(end, done);
	expect((await admin.attempt(cancel, done)).status).toBe(409);
	expect((await admin.attempt(update, done)).status).toBe(409);
});

test("a running trip can change its bus and driver, but not its time or fare", async () => {
	const { admin, driver, id, press, addMember, addBus } = await setUp();
	await driver.call(start, press);
	const relief = await addMember("driver");
	const body = { driverMemberId: relief.member.id, busId: (await addBus({ seats: 45 })).id };
	expect(await admin.call(update, { id, body })).toMatchObject({ ...body, seats: 45, state: "in_progress" });
	expect((await readTrip(server.db, id)).earlierDriverIds).toEqual([driver.member.id]);
	expect((await driver.attempt(read, { id })).status).toBe(404);
	expect((await relief.attempt(read, { id })).status).toBe(200);

	for (const refused of [{ departAt: toIso(START + HOUR) }, { baseFare: 500 }])
		expect(Object.keys((await admin.attempt(update, { id, body: refused })).body.fields!)).toEqual(
			Object.keys(refused),
		);
});

test("a trip whose Start is undone catches up with its route and bus", async () => {
	const { admin, trip, id, press, addMember } = await setUp();
	await admin.call(start, press);
	await admin.call(routeEndpoints.update, { id: trip.routeId, body: { fare: 1200, durationMin: 660 } });
	await admin.call(busEndpoints.update, { id: trip.busId, body: { seats: 44 } });
	expect(await admin.call(read, { id })).toMatchObject({
		baseFare: 1000,
		seats: 40,
		arriveAt: trip.arriveAt,
	});

	expect(await (await addMember("staff")).call(undoStart, { id })).toMatchObject({
		state: "scheduled",
		startedAt: null,
		baseFare: 1200,
		seats: 44,
		arriveAt: toIso(START + 11 * HOUR),
	});
});

test("a trip whose Start is undone keeps its stops if a passenger needs one that the route has lost", async () => {
	const { admin, trip, id, press } = await setUp();
	const { stops } = await admin.call(start, press);
	await admin.call(bookingEndpoints.sell, { id, body: { seats: 2, fromStopId: stops[1]!.id } });
	await admin.call(routeEndpoints.update, { id: trip.routeId, body: { stops: stops.toSpliced(1, 1) } });
	expect((await admin.call(undoStart, { id })).stops.map((stop) => stop.seatsBoarding)).toEqual([0, 2, 0, 0]);
});

test("a trip whose Start is undone loses a driver who has been removed since", async () => {
	const { admin, driver, id, press } = await setUp();
	await driver.call(start, press);
	expect((await admin.call(undoStart, { id })).driverMemberId).toBe(driver.member.id);
	await driver.call(start, press);
	await admin.call(memberEndpoints.remove, { id: driver.member.id });
	expect((await admin.call(undoStart, { id })).driverMemberId).toBeNull();
});

test("an ended trip does not reopen on an archived bus or route", async () => {
	const { admin, trip, id, press } = await setUp();
	await admin.call(end, press);
	await admin.call(busEndpoints.remove, { id: trip.busId });
	await admin.call(routeEndpoints.remove, { id: trip.routeId });
	expect((await admin.attempt(reopen, { id })).body.message).toContain("bus is archived");
	await admin.call(busEndpoints.update, { id: trip.busId, body: { active: true } });
	expect((await admin.attempt(reopen, { id })).body.message).toContain("route is archived");
	await admin.call(routeEndpoints.update, { id: trip.routeId, body: { archived: false } });
	expect((await admin.call(reopen, { id })).state).toBe("scheduled");
});

test("an ended trip reopens until its automatic deadline, unless its bus is taken", async () => {
	const { admin, trip, id, press, addTrip } = await setUp();
	await admin.call(start, press);
	await admin.call(end, press);
	const other = await addTrip({ busId: trip.busId });
	expect((await admin.attempt(reopen, { id })).body.code).toBe("overlap");
	await admin.call(cancel, { id: other.id, body: {} });

	server.clock.now = START + 16 * HOUR - 1;
	expect(await admin.call(reopen, { id })).toMatchObject({ state: "in_progress", endedAt: null });
	await admin.call(end, press);
	server.clock.now += 1;
	expect((await admin.attempt(reopen, { id })).body.code).toBe("cannot_reopen");
});

test("the detail says who boards and gets off where, in confirmed seats", async () => {
	const { admin, id } = await setUp();
	const [, anantapur, kurnool] = (await admin.call(read, { id })).stops;
	await admin.call(bookingEndpoints.sell, { id, body: { seats: 10 } });
	await admin.call(bookingEndpoints.sell, {
		id,
		body: { seats: 2, fromStopId: anantapur!.id, toStopId: kurnool!.id },
	});
	const regretted = await admin.call(bookingEndpoints.sell, { id, body: { seats: 5 } });
	await admin.call(bookingEndpoints.cancel, { id: regretted.id });

	const { stops, occupancyPct } = await admin.call(read, { id });
	expect(stops.map((stop) => `+${stop.seatsBoarding} -${stop.seatsLeaving}`)).toEqual([
		"+10 -0",
		"+2 -0",
		"+0 -2",
		"+0 -10",
	]);
	expect(occupancyPct).toBe(30);
});

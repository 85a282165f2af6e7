import { DAY, toIso } from "@bus-console/domain/calendar";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { trackerKeyEndpoints } from "@bus-console/domain/contract/keys";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { trackerEndpoints } from "@bus-console/domain/contract/trackers";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { describe, expect, test } from "vitest";

import { slicesOf } from "../../platform/slices";
import { startTestServer } from "../../testing/test-server";
import { positions } from "../../1-records/tables/tracking";
import { fix, minute, minutesOf, roadTrip, routeOf, through } from "../tracking/testing/road-trip";

const server = await startTestServer();
const IMEI = "861234056789012";

const asForwarded = ({ lat, lng, speedKmh, recordedAt }, more = {}, uniqueId = IMEI) => ({
	position: {
		...{ id: 0, attributes: { ignition: true }, deviceId: 7, protocol: "its", valid: true },
		...{ serverTime: toIso(server.clock.now), deviceTime: toIso(server.clock.now) },
		...{ fixTime: recordedAt.replace("Z", "+00:00"), latitude: lat, longitude: lng, speed: speedKmh / 1.852 },
		...{ altitude: 0, course: 0, address: null, accuracy: 0, network: null, geofenceIds: null },
		...more,
	},
	device: { id: 7, attributes: {}, name: "Bus 7", uniqueId, status: "online" },
});

/** A trip that nobody has started, on a bus with a box. */
const boxTrip = async (options = {}) => {
	server.clock.now = minute(-120);
	const run = await roadTrip(server, { isStarted: false, ...options });
	const { admin, trip } = run;
	await admin.call(busEndpoints.update, { id: trip.busId, body: { trackerId: IMEI } });
	const key = await admin.call(trackerKeyEndpoints.create, { body: { name: "Traccar" } });
	const traccar = server.clientWith(key.key);
	const reach = (way) =>
		(server.clock.now = Math.max(server.clock.now, ...way.map(({ recordedAt }) => Date.parse(recordedAt))));
	const send = (way, trackerId = IMEI) => {
		reach(way);
		return traccar.call(trackerEndpoints.positions, {
			body: { positions: way.map((each) => ({ trackerId, ...each })) },
		});
	};
	const forward = async (way) => {
		for (const each of way) {
			reach([each]);
			await traccar.call(trackerEndpoints.traccar, { body: asForwarded(each) });
		}
	};
	const summaryOf = async (id = run.id) => {
		const { state, startedAt, endedAt } = await admin.call(tripEndpoints.read, { id });
		const { stops } = await admin.call(trackingEndpoints.progress, { id });
		const { distanceKm, total } = await admin.call(trackingEndpoints.trail, { id });
		const [started, ended, ...stopTimes] = [startedAt, endedAt, ...stops.map(({ actualAt }) => actualAt)].map(
			minutesOf,
		);
		return { state, started, ended, stopTimes, distanceKm, total };
	};
	return { ...run, key, traccar, send, forward, summaryOf };
};

const near = (value: number, within = 1) =>
	expect.toSatisfy((got) => Math.abs(got - value) <= within, `${value} ± ${within}`);
const between =
	(from: number, to: number) =>
	({ recordedAt }) =>
		minutesOf(recordedAt) >= from && minutesOf(recordedAt) < to;

describe("an overnight trip", () => {
	const route = routeOf([0, 0], [30, 30], [240, 235], [420, 410], [600, 585]);
	const box = through(
		[-90, 0],
		[2, 0],
		[32, 30],
		[35, 30],
		[240, 235],
		[245, 235],
		[420, 410],
		[425, 410],
		[600, 585],
		[660, 585],
	);
	/** The phone reads 150 m to one side, `lateMs` after the box. */
	const phoneOf = (lateMs: number) =>
		box.filter(between(0, 610)).map((each) => ({
			...each,
			lng: each.lng + 0.00135,
			recordedAt: toIso(Date.parse(each.recordedAt) + lateMs),
		}));
	const withSilentHour = box.filter((each) => !between(210, 270)(each));

	test.each([
		["by box alone", box, []],
		["by box and phone", box, phoneOf(11_000)],
		["by box and phone at the same instants", box, phoneOf(0)],
		["with the box silent for an hour", withSilentHour, phoneOf(11_000)],
	])("%s starts, ends and has its true stop times and distance", async (_, byBox, byPhone) => {
		const run = await boxTrip({ route });
		for (let from = -90, turn = 0; from < 660; from += 25, turn++) {
			const [ofBox, ofPhone] = [byBox, byPhone].map((way) => way.filter(between(from, from + 25)));
			const sendPhone = async () => {
				if (ofPhone.length > 0) expect((await run.drive(ofPhone)).rejected).toBe(0);
			};
			if (turn % 2 === 0) await sendPhone();
			await run.send(ofBox);
			if (turn % 2 === 1) await sendPhone();
			await server.runJob("check-trips");
		}
		const expected = {
			state: "completed",
			started: near(2),
			ended: near(615),
			stopTimes: [2, 32, 240, 420, 600].map((time) => near(time)),
			distanceKm: near(585),
			total: near(2 * (615 + 60), 6),
		};
		expect(await run.summaryOf()).toEqual(expected);
		expect(await run.noticeKinds()).toEqual([]);

		server.clock.now = minute(800);
		await server.runJob("tidy-trails");
		await run.post([{ ...fix(100.2, 95.2, 0.9) }]);
		expect(await run.summaryOf()).toEqual(expected);
	});
});

test("Traccar's forward is read in knots and by its fix time, and one that is of no use is still 200", async () => {
	const run = await boxTrip();
	server.clock.now = minute(11);
	const post = (body) => run.traccar.call(trackerEndpoints.traccar, { body });
	const good = asForwarded(fix(10, 10), { speed: 40 });
	expect(await post(good)).toEqual({ accepted: 1, rejected: 0, repeated: 0 });
	expect(await post(good)).toEqual({ accepted: 0, rejected: 0, repeated: 1 });
	for (const body of [
		asForwarded(fix(10.5, 10.5), { valid: false }),
		asForwarded(fix(10.5, 10.5), { latitude: 0, longitude: 0 }),
		asForwarded(fix(10.5, 10.5), { fixTime: "1980-01-06T00:00:00.000+00:00" }),
		asForwarded(fix(10.5, 10.5), { latitude: "north" }),
		asForwarded(fix(10.5, 10.5), {}, "stranger"),
		{ event: { type: "deviceOnline" }, device: good.device },
		{},
	])
		expect(await post(body)).toEqual({ accepted: 0, rejected: 1, repeated: 0 });
	expect(await run.marker()).toMatchObject({
		speedKmh: 74.08,
		recordedAt: toIso(minute(10)),
		motion: "moving",
	});
});

test("a batch counts its bad positions, and keeps none from outside a trip", async () => {
	const run = await boxTrip();
	const before = await server.db.$count(positions);
	server.clock.now = minute(0);
	const sent = [
		...[-61, -59, -59, 30].map((time) => ({ ...fix(time, 0), trackerId: IMEI })),
		{ ...fix(-58, 0), trackerId: Number(IMEI) },
		{ ...fix(-57, 0), trackerId: IMEI, lat: 91 },
		fix(-56, 0),
		"text",
		null,
	];
	expect(await run.traccar.call(trackerEndpoints.positions, { body: { positions: sent } as never })).toEqual({
		accepted: 2,
		repeated: 1,
		rejected: 6,
	});
	expect((await server.db.$count(positions)) - before).toBe(2);
});

describe("a bus that turns straight round", () => {
	const withReturn = async () => {
		const run = await boxTrip({ route: routeOf([0, 0], [30, 30], [60, 60]) });
		const { id: routeId } = await run.company.addRoute(routeOf([0, 60], [30, 30], [60, 0]));
		const back = await run.company.addTrip({ routeId, busId: run.trip.busId, departAt: toIso(minute(70)) });
		return { ...run, back };
	};
	const lateBothWays = through([-5, 0], [14, 0], [74, 60], [77, 60], [137, 0], [160, 0]);
	const deadZone = between(55, 110);

	test.each<[string, (run) => Promise<unknown>]>([
		["as they happen", (run) => run.forward(lateBothWays)],
		["in one batch", (run) => run.send(lateBothWays)],
		[
			"a day late",
			(run) => (
				(server.clock.now += DAY),
				server.runJob("check-trips").then(() => run.forward(lateBothWays))
			),
		],
		[
			"with the turn's backlog after the live ones",
			async (run) => {
				await run.forward(lateBothWays.filter((each) => between(-5, 115)(each) && !deadZone(each)));
				await run.forward([...lateBothWays.filter(deadZone), ...lateBothWays.filter(between(115, 200))]);
			},
		],
	])("gives each trip its own positions, sent %s", async (_, deliver) => {
		const run = await withReturn();
		await deliver(run);
		const timesOf = (...times: number[]) => ({
			state: "completed",
			stopTimes: times.map((time) => near(time)),
			distanceKm: near(60.5),
		});
		expect(await run.summaryOf()).toMatchObject({
			...timesOf(14, 44, 74),
			started: near(14),
			ended: near(78),
		});
		expect(await run.summaryOf(run.back.id)).toMatchObject({ ...timesOf(77, 107, 137), ended: near(152) });
		expect((await run.send(lateBothWays)).accepted).toBe(0);
	});

	test("goes on to the return though it never came to its last stop", async () => {
		const run = await withReturn();
		for (const slice of slicesOf(through([0, 0], [52, 52], [78, 52], [130, 0], [150, 0]), 10))
			await run.send(slice);
		expect((await run.summaryOf()).state).toBe("completed");
		expect((await run.summaryOf(run.back.id)).stopTimes.slice(1)).toEqual([near(100), near(130)]);
	});

	test("and is first heard on the return leaves the outward trip alone", async () => {
		const run = await withReturn();
		await run.forward(through([85, 45], [90, 40]));
		expect(await run.summaryOf()).toMatchObject({ state: "scheduled", total: 0 });
		expect(await run.summaryOf(run.back.id)).toMatchObject({ state: "in_progress", total: 11 });
	});
});

test("after a swap on the road, each bus's box counts only for its own part, whenever it is sent", async () => {
	const run = await boxTrip();
	const relief = await run.company.addBus({ trackerId: "Relief-1" });
	await run.send(through([0, 0], [30, 30]));
	server.clock.now = minute(70);
	await run.admin.call(tripEndpoints.update, { id: run.id, body: { busId: relief.id } });
	await run.send(through([20, 0, 20], [70, 50], [140, 120]), "relief-1");
	await run.send(through([30, 30], [50, 50], [75, 50], [140, 0]));
	expect(await run.summaryOf()).toMatchObject({
		state: "in_progress",
		stopTimes: [near(0), near(80), near(140), NaN],
		distanceKm: near(120),
		total: 281,
	});
});

test("a swap before the start forgets where the earlier bus was", async () => {
	const run = await boxTrip();
	const relief = await run.company.addBus({ trackerId: "Relief-1" });
	await run.send(through([-50, 0, 15], [-10, 0, 15]));
	await run.admin.call(tripEndpoints.update, { id: run.id, body: { busId: relief.id } });
	expect((await run.progress()).position).toBeNull();
	await run.send(through([-20, 0], [2, 0], [12, 10]), "Relief-1");
	expect(await run.summaryOf()).toMatchObject({ started: near(2), distanceKm: near(10), total: 65 });
});

test("a phone that was left behind does not pull the trail back when the box goes quiet", async () => {
	const run = await boxTrip();
	await run.send(through([0, 0], [40, 40]));
	expect((await run.drive(through([0.2, 0], [80.2, 0]))).rejected).toBe(0);
	await run.send(through([80, 80], [90, 90]));
	expect((await run.summaryOf()).distanceKm).toEqual(near(90));
});

test("a phone that drives on ahead of a silent box takes over, as when the swap to a bus with no box is entered late", async () => {
	const run = await boxTrip();
	await run.send(through([-30, 0, 15], [20, 0, 15]));
	await run.press("start");
	await run.drive(through([20.2, 20], [22.2, 22]));
	await run.admin.call(tripEndpoints.update, {
		id: run.id,
		body: { busId: (await run.company.addBus()).id },
	});
	await run.drive(through([22.7, 22.5], [130.2, 130]));
	expect((await run.summaryOf()).stopTimes.slice(1)).toEqual([near(60), near(120), NaN]);
	expect((await run.marker())!.motion).toBe("moving");
});

test.each([
	["as they happen", 10],
	["in one batch", 1000],
])("a trip that never ran takes nothing of its bus's next one, with positions sent %s", async (_, atOnce) => {
	const run = await boxTrip({ route: routeOf([0, 0], [30, 30], [60, 60]) });
	const { routeId, busId } = run.trip;
	const later = await run.company.addTrip({ routeId, busId, departAt: toIso(minute(180)) });
	const way = through([-10, 0, 8], [160, 0, 8], [170, 0], [182, 0], [242, 60], [280, 60]);
	for (const slice of slicesOf(way, atOnce)) await run.send(slice);
	expect(await run.summaryOf()).toMatchObject({ state: "scheduled", distanceKm: 0 });
	expect((await run.summaryOf(later.id)).stopTimes).toEqual([near(182), near(212), near(242)]);
});

test("positions that Traccar sends again in any order, after an outage, give the trip its true times", async () => {
	const run = await boxTrip({ route: routeOf([0, 0], [15, 15], [30, 30]) });
	const way = through([-20, 0], [2, 0], [32, 30], [50, 30]);
	server.clock.now = minute(60);
	const turnOf = (index: number) => (index * 37) % way.length;
	await run.forward(way.map((_, index) => way[turnOf(index)]));
	expect(await run.summaryOf()).toMatchObject({
		started: near(2),
		ended: near(47),
		stopTimes: [near(2), near(17), near(32)],
		distanceKm: near(30),
	});
});

test("a bus that stays in its depot is Not started, and one that waits at its first stop is late", async () => {
	const [inDepot, waiting] = [await boxTrip(), await boxTrip()];
	for (const [from, to] of [
		[-30, 14],
		[14.5, 18],
		[18.5, 25],
	]) {
		await inDepot.send(through([from, 0, 8], [to, 0, 8]));
		await waiting.send(through([from, 0], [to, 0]));
		await server.runJob("check-trips");
	}
	expect([await inDepot.noticeKinds(), await waiting.noticeKinds()]).toEqual([["not_started"], ["late"]]);
});

test("a box that is switched off on arrival still ends its trip, and a reopened trip stays open", async () => {
	const run = await boxTrip();
	await run.send([...through([0, 0], [179, 179.3]), { ...fix(180, 179.3), speedKmh: 0 }]);
	await run.checkAt(190);
	expect((await run.marker())!.motion).toBe("arrived");
	await run.checkAt(196);
	expect(await run.read()).toMatchObject({ state: "completed", endedAutomatically: true });

	await run.admin.call(tripEndpoints.reopen, { id: run.id });
	expect((await run.send(through([197, 179.3], [205, 185]))).rejected).toBe(0);
	await run.checkAt(230);
	expect((await run.read()).state).toBe("in_progress");
});

test("a key reaches only its own company's buses, and stops when it or its maker is removed", async () => {
	const [ours, theirs] = [await boxTrip(), await boxTrip()];
	await theirs.send(through([0, 0], [5, 5]));
	expect([(await ours.summaryOf()).total, (await theirs.summaryOf()).total]).toEqual([0, 11]);
	expect(await ours.admin.call(trackerEndpoints.ofBus, { id: ours.trip.busId })).toEqual({ heardAt: null });

	const maker = await ours.company.addMember("admin");
	const { key } = await maker.call(trackerKeyEndpoints.create, { body: { name: "Vendor" } });
	expect((await ours.admin.call(memberEndpoints.duties, maker.member)).keys).toMatchObject([
		{ kind: "tracker" },
	]);
	await ours.admin.call(memberEndpoints.remove, { id: maker.member.id, query: { revokeKeys: true } });
	await ours.admin.call(trackerKeyEndpoints.revoke, ours.key);
	for (const secret of [key, ours.key.key, "bct_wrong"])
		expect(
			(await server.clientWith(secret).attempt(trackerEndpoints.traccar, { body: {} as never })).status,
		).toBe(401);
});

test("an unknown box is listed until it is put on a bus, or for 30 days, and a box is on one bus", async () => {
	const { admin, company, send, trip } = await boxTrip();
	const unknown = async () => (await admin.call(trackerEndpoints.unknown)).items.map(({ id }) => id);
	for (const id of [IMEI, "Ab12", "AB12", "zz9"]) await send([fix(-100, 0)], id);
	expect(await unknown()).toEqual(["Ab12", "zz9"]);

	const bus = await company.addBus({ trackerId: " aB 12 " });
	expect(await admin.call(trackerEndpoints.ofBus, bus)).toEqual({ heardAt: toIso(minute(-100)) });
	const take = () => admin.attempt(busEndpoints.update, { id: trip.busId, body: { trackerId: "ab12" } });
	expect((await take()).body).toMatchObject({ fields: { trackerId: expect.stringContaining(bus.regNo) } });
	await admin.call(busEndpoints.update, { id: bus.id, body: { active: false } });
	expect((await take()).status).toBe(200);
	expect(await unknown()).toEqual([IMEI, "zz9"]);

	server.clock.now += 31 * DAY;
	await server.runJob("forget-unknown-trackers");
	const later = await server.signIn(company.email);
	expect((await later.call(trackerEndpoints.unknown)).items).toEqual([]);
	expect(
		(await later.call(busEndpoints.update, { id: trip.busId, body: { trackerId: "" } })).trackerId,
	).toBeNull();
});

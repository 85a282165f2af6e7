import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { closedPickupCheck } from "./pickups";
import { fix, minute, minutesOf, place, roadTrip, routeOf, STRAIGHT, through } from "./testing/road-trip";

const server = await startTestServer();

type Bus = Awaited<ReturnType<typeof roadTrip>>;

/** The progress after every `step` fixes. */
const watch = async (bus: Bus, way: ReturnType<typeof through>, step = 10) => {
	const seen = [];
	for (let from = 0; from < way.length; from += step) {
		await bus.drive(way.slice(from, from + step));
		seen.push(await bus.progress());
	}
	return seen;
};

const expectSteadyRise = (percents: number[], most: number) =>
	percents.forEach((percent, index) => {
		expect(percent - (percents[index - 1] ?? 0)).toBeGreaterThanOrEqual(0);
		expect(percent - (percents[index - 1] ?? 0)).toBeLessThan(most);
	});

test("arrival times are the timetable plus the present delay", async () => {
	const bus = await roadTrip(server);
	await bus.drive(through([0, 0], [20, 0], [110, 90]));
	const progress = await bus.progress();
	expect(progress).toMatchObject({ percent: 50, kmLeft: 90, delayMin: 20, stale: false, problems: ["late"] });
	expect(progress.stops.map((stop) => stop.state)).toEqual(["passed", "passed", "next", "ahead"]);
	expect(progress.stops.map((stop) => Math.round(minutesOf(stop.actualAt ?? stop.etaAt)))).toEqual([
		20, 80, 140, 200,
	]);
});

test("an hour parked with 40 m of drift adds nothing, and a crawl still counts", async () => {
	const bus = await roadTrip(server);
	const distance = async () => (await bus.admin.call(trackingEndpoints.trail, { id: bus.id })).distanceKm;
	await bus.drive(through([0, 0], [30, 30]));
	const { percent } = await bus.progress();
	const drift = (turn: number) => ({
		...fix(32 + 2 * turn, 30 + 0.04 * Math.cos(turn), 0.04 * Math.sin(turn)),
		speedKmh: 0,
	});
	await bus.drive(Array.from({ length: 30 }, (_, turn) => drift(turn)));
	const parked = await bus.progress();
	expect(parked).toMatchObject({ percent, motion: "stopped" });
	expect([minutesOf(parked.stoppedSince), await distance()]).toEqual([30, 30]);

	await bus.drive(through([91, 30], [151, 33]));
	expect(await distance()).toBeCloseTo(33, 0);
	expect((await bus.progress()).percent).toBeGreaterThan(percent + 1);
});

test("a loop starts at 0% and rises steadily to 100%", async () => {
	const corners: [number, number, number][] = [
		[0, 0, 0],
		[20, 20, 0],
		[40, 20, 20],
		[60, 0, 20],
		[80, 0, 0],
	];
	const bus = await roadTrip(server, { route: routeOf(...corners) });
	await bus.drive([fix(-1, 0)]);
	expect(await bus.progress()).toMatchObject({ percent: 0, nextStop: { name: "A" } });
	const seen = await watch(bus, through(...corners));
	expectSteadyRise(
		seen.map(({ percent }) => percent),
		8,
	);
	expect(seen.at(-1)).toMatchObject({ percent: 100, nextStop: null });
});

test("a road that runs through a later stop does not leap ahead", async () => {
	const bus = await roadTrip(server, { route: routeOf([0, 0], [60, 60], [90, 30, 0.1], [120, 30, 30]) });
	const seen = await watch(bus, through([0, 0], [60, 60], [90, 30, 0.1], [120, 30, 30]));
	expectSteadyRise(
		seen.map(({ percent }) => percent),
		6,
	);
	expect(seen.at(-1)!.stops.map((stop) => Math.round(minutesOf(stop.actualAt)))).toEqual([0, 60, 90, 120]);
});

test("stops passed between two fixes or in a dead zone get an interpolated time", async () => {
	const bus = await roadTrip(server);
	await bus.drive([...through([0, 0], [58, 58]), fix(62, 62), fix(100, 100, 3), fix(140, 140, 4)]);
	const [, between, inDeadZone] = (await bus.progress()).stops;
	expect([between, inDeadZone]).toMatchObject([
		{ state: "passed", isEstimated: false },
		{ state: "passed", isEstimated: true },
	]);
	expect(minutesOf(between!.actualAt)).toBeCloseTo(60, 0);
	expect(minutesOf(inDeadZone!.actualAt)).toBeCloseTo(120, 0);
});

test("a stop that the bus bypasses is skipped", async () => {
	const bus = await roadTrip(server);
	await bus.drive(through([0, 0], [60, 60, 4], [120, 120], [130, 130]));
	expect(await bus.states()).toEqual(["passed", "skipped", "passed", "next"]);
});

test("a bend of 30 km is off route only when the road line is known to go elsewhere", async () => {
	const line = (...corners: [number, number][]) =>
		corners.map(([north, east]) => [place(north, east).lng, place(north, east).lat]);
	const problemsWith = async (roadLine: unknown) => {
		server.clock.now = minute(0);
		const bus = await roadTrip(server, { route: { ...routeOf([0, 0], [90, 60], [150, 120]), roadLine } });
		const seen = await watch(bus, through([0, 0], [45, 30, 30], [90, 60], [100, 70]), 20);
		expectSteadyRise(
			seen.map(({ percent }) => percent),
			10,
		);
		expect(seen.at(-1)).toMatchObject({ nextStop: { name: "C" }, problems: [] });
		return seen.some(({ problems }) => problems.includes("off_route"));
	};
	expect(await problemsWith(null)).toBe(false);
	expect(await problemsWith(line([0, 0], [30, 30], [60, 0], [120, 0]))).toBe(false);
	expect(await problemsWith(line([0, 0], [120, 0]))).toBe(true);
});

test.each([-8, 8])("a Start at a depot %i km north of the first stop passes nothing", async (north) => {
	const bus = await roadTrip(server);
	for (const progress of await watch(bus, through([0, north], [16, 0], [20, 0]), 4)) {
		expect(progress).toMatchObject({ percent: 0, nextStop: { name: "A" } });
	}
	await bus.drive(through([20.5, 0.5], [25, 5]));
	expect(minutesOf((await bus.progress()).stops[0]!.actualAt)).toBeCloseTo(20, 0);
});

test("a bus first seen half way is placed there, with no times for the stops behind it", async () => {
	const bus = await roadTrip(server);
	await bus.drive([fix(95, 90)]);
	expect(await bus.progress()).toMatchObject({
		percent: 50,
		delayMin: 5,
		stops: [{ state: "passed", actualAt: null }, { state: "passed", actualAt: null }, { state: "next" }, {}],
	});
});

test("a change of stops before Start measures the positions again", async () => {
	const bus = await roadTrip(server, { isStarted: false });
	await bus.drive(through([0, 0], [10, 10]));
	const { stops } = routeOf([0, 0], [5, 5], [180, 180]);
	await bus.admin.call(routeEndpoints.update, { id: bus.trip.routeId, body: { stops } as never });
	expect(await bus.states()).toEqual(["passed", "passed", "next"]);
});

test("a pickup closes when the bus leaves it or, with no fresh position, at its time", async () => {
	const bus = await roadTrip(server);
	const { stops } = await bus.read();
	const isClosedAt = (minutes: number) =>
		closedPickupCheck(server.db, [bus.id], minute(minutes)).then((isClosed) =>
			isClosed({ id: bus.id, departAt: minute(0) }, stops[1]!),
		);
	expect([await isClosedAt(59), await isClosedAt(60)]).toEqual([false, true]);
	await bus.drive(through([0, 0], [70, 60], [75, 60]));
	expect([await isClosedAt(75), await isClosedAt(81)]).toEqual([false, true]);
	await bus.drive([fix(76, 61)]);
	expect(await isClosedAt(76)).toBe(true);
});

test("finished trips teach arrival times, and after five they correct the offsets", async () => {
	const company = await server.newCompany();
	const routeId = (await company.addRoute(STRAIGHT)).id;
	const offsets = () => company.admin.call(trackingEndpoints.learnedOffsets, { id: routeId });
	const setOut = (day: number) => {
		server.clock.now = minute(day * 1440);
		return roadTrip(server, { company, routeId, departs: day * 1440 });
	};
	for (let day = 0; day < 5; day++) {
		expect(await offsets()).toEqual({ tripCount: day, stops: [] });
		const [bus, zero] = [await setOut(day), day * 1440];
		// A meal that the timetable leaves out.
		await bus.drive(through([zero, 0], [zero + 90, 90], [zero + 120, 90], [zero + 210, 180]));
		await bus.press("end");
	}
	expect((await offsets()).stops.map((stop) => stop.learnedOffsetMin)).toEqual([0, 60, 150, 210]);

	const [bus, zero] = [await setOut(5), 5 * 1440];
	const lastStopIn = async () => minutesOf((await bus.progress()).etaAt) - zero;
	await bus.drive(through([zero, 0], [zero + 30, 30]));
	expect(await lastStopIn()).toBeCloseTo(210, 0);
	await bus.drive(through([zero + 30, 30], [zero + 90, 90], [zero + 120, 90], [zero + 135, 105]));
	expect(await lastStopIn()).toBeCloseTo(210, 0);
});

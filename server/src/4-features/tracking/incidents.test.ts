import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { fix, minute, minutesOf, roadTrip, routeOf, STRAIGHT, through } from "./testing/road-trip";

const server = await startTestServer();

type Bus = Awaited<ReturnType<typeof roadTrip>>;

const sellFrom = async (bus: Bus, stop: number, seats: number) =>
	bus.admin.call(bookingEndpoints.sell, {
		id: bus.id,
		body: { seats, fromStopId: (await bus.read()).stops[stop]!.id },
	});
const atSpeed = (speedKmh: number, way: ReturnType<typeof through>) =>
	way.map((position) => ({ ...position, speedKmh }));

test("75 minutes at the roadside and 47 at 118 km/h each raise one alert, and stay in the log", async () => {
	const bus = await roadTrip(server);
	await bus.driveWatched(through([0, 0], [48, 48], [123, 48]));
	expect(await bus.marker()).toMatchObject({ place: "12 km before B", problems: ["long_halt", "late"] });
	await bus.driveWatched(atSpeed(118, through([123.5, 49], [170, 140.5])));
	expect((await bus.marker())!.problems).toEqual(["speeding", "late"]);
	await bus.driveWatched(through([170.5, 141], [209.5, 180]));
	await bus.press("end");

	expect(await bus.noticeKinds()).toEqual(["late", "long_halt", "speeding"]);
	const { figures, entries } = await bus.admin.call(trackingEndpoints.drivingLog, { id: bus.id });
	expect(figures).toMatchObject({ departureDelayMin: 0, arrivalDelayMin: 30, topSpeedKmh: 118, haltMin: 75 });
	expect(entries.map(({ kind }) => kind)).toEqual(["long_halt", "late", "speeding"]);
});

test("the company's own limits decide what is speeding and a long halt", async () => {
	const kindsUnder = async (body: object) => {
		server.clock.now = minute(0);
		const bus = await roadTrip(server);
		await bus.admin.call(operatorEndpoints.update, { body });
		await bus.driveWatched([
			...through([0, 0], [10, 10], [22, 10]),
			...atSpeed(84, through([22.5, 10.7], [32, 24])),
		]);
		return bus.noticeKinds();
	};
	expect(await kindsUnder({})).toEqual([]);
	expect(await kindsUnder({ speedLimitKmh: 80, longHaltMin: 10 })).toEqual(["long_halt", "speeding"]);
});

test("a bus that reaches a stop on time and stands there 40 minutes is 40 minutes late", async () => {
	const bus = await roadTrip(server);
	await bus.driveWatched(through([0, 0], [60, 60], [100, 60]));
	expect((await bus.progress()).delayMin).toBe(40);
	expect(await bus.noticeKinds()).toEqual(["late", "long_halt"]);
});

test("a stop with booked seats that is passed 14 km away is skipped, for office and driver, for an hour", async () => {
	const bus = await roadTrip(server);
	await sellFrom(bus, 1, 5);
	await bus.driveWatched(through([0, 0], [60, 60, 14], [100, 100, 5]));
	for (const reader of [bus.admin, bus.driver]) {
		const { stops, missedStops } = await reader.call(trackingEndpoints.progress, { id: bus.id });
		expect(stops[1]).toMatchObject({ state: "skipped", actualAt: null });
		expect(missedStops).toMatchObject([{ problem: "skipped_stop", name: "B", seats: 5 }]);
	}
	await bus.driveWatched(through([100, 100, 5], [120, 120], [130, 130]));
	expect((await bus.progress()).problems).toEqual([]);
	expect((await bus.notices()).map(({ message }) => message)).toEqual([
		expect.stringContaining("went past B without calling, and 5 seats are booked"),
	]);
});

test("a bus that goes from its depot straight on has skipped its first stop, unless it may have called unseen", async () => {
	const outcomeOf = async (positions: ReturnType<typeof through>) => {
		server.clock.now = minute(-30);
		const bus = await roadTrip(server);
		await sellFrom(bus, 0, 12);
		await bus.driveWatched(positions);
		return [(await bus.states())[0], ...(await bus.notices()).map(({ message }) => message)];
	};
	const fromDepot = through([-20, 0, 8], [0, 0, 8], [20, 20], [30, 30]);
	expect(await outcomeOf(fromDepot)).toEqual([
		"skipped",
		expect.stringContaining("is on its way without having been at A at its time, and 12 seats are booked"),
	]);
	const isUnheard = ({ recordedAt }: { recordedAt: string }) => Math.abs(minutesOf(recordedAt) + 5) < 12;
	expect(await outcomeOf(fromDepot.filter((position) => !isUnheard(position)))).toEqual(["passed"]);
	const turningRound = through([-25, 5], [-20, 5], [-15, 9], [-4, 0], [0, 0], [20, 20]);
	expect(await outcomeOf(turningRound)).toEqual(["passed"]);
});

test("a bus that leaves out a stop beside its last one has skipped it, and has arrived", async () => {
	server.clock.now = minute(0);
	const bus = await roadTrip(server, { route: routeOf([0, 0], [30, 30], [60, 60, 14], [75, 60]) });
	await sellFrom(bus, 2, 3);
	await bus.driveWatched(through([0, 0], [70, 60], [120, 60]));
	expect(await bus.states()).toEqual(["passed", "passed", "skipped", "passed"]);
	expect(await bus.marker()).toMatchObject({ motion: "arrived", delayMin: -5, problems: ["skipped_stop"] });
	expect(await bus.noticeKinds()).toEqual(["skipped_stop"]);
});

test("speeding in a backlog that ends with the arrival is raised, and what follows the arrival is not", async () => {
	const bus = await roadTrip(server);
	await bus.drive([...through([0, 0], [150, 150]), ...atSpeed(120, through([150.5, 151], [165, 180]))]);
	await bus.driveWatched(atSpeed(120, through([165.5, 181], [185, 220])));
	await bus.driveWatched(through([185.5, 220], [225, 220]));
	expect(await bus.noticeKinds()).toEqual(["speeding"]);
});

/** Leaves B 17 minutes early, stands 70 minutes, passes C 14 km away, and speeds to D, 20 minutes late. */
const BAD_NIGHT = [
	...through([0, 0], [41, 60], [43, 60], [53, 70], [123, 70], [173, 120, 14]),
	...atSpeed(120, through([173.5, 121, 14], [203, 180])),
];

test.each([
	["just before the End", null],
	["just after the End", 205],
	["after the trail has been packed", 400],
])("a backlog that comes %s raises each of its incidents once, as past", async (_, sentAt) => {
	server.clock.now = minute(0);
	const bus = await roadTrip(server);
	await sellFrom(bus, 1, 3);
	await sellFrom(bus, 2, 1);
	await bus.driveWatched(BAD_NIGHT.slice(0, 10));
	server.clock.now = minute(204);
	if (sentAt === null) await bus.post(BAD_NIGHT.slice(10));
	await bus.press("end");
	if (sentAt !== null) {
		await bus.checkAt(sentAt);
		await server.runJob("tidy-trails");
		expect(await bus.noticeKinds()).toEqual([]);
		await bus.post(BAD_NIGHT.slice(10));
	}
	for (const later of [1, 2, 30]) await bus.checkAt((sentAt ?? 204) + later);

	const notices = (await bus.notices()).toSorted((a, b) => a.kind.localeCompare(b.kind));
	expect(notices.map(({ message }) => message)).toEqual([
		expect.stringContaining("left B at 10:43, 17 min early, and 3 seats were booked"),
		expect.stringContaining(") stood for 1 h 10 min from 10:53"),
		expect.stringContaining("went past C without calling, and 1 seat was booked"),
		expect.stringContaining("was speeding for 30 min from 12:53"),
	]);
	expect(await bus.progress()).toMatchObject({ problems: [], missedStops: [] });
	const { entries } = await bus.admin.call(trackingEndpoints.drivingLog, { id: bus.id });
	expect(entries.map(({ kind }) => kind).sort()).toEqual(notices.map(({ kind }) => kind));
});

test("the End repeats no alert, and a backlog from over a day after it is only logged", async () => {
	server.clock.now = minute(0);
	const [watched, silent] = [await roadTrip(server), await roadTrip(server)];
	await watched.driveWatched(atSpeed(120, through([0, 0], [20, 40])));
	for (const bus of [watched, silent]) await bus.press("end");
	await watched.checkAt(21);
	expect(await watched.noticeKinds()).toEqual(["speeding"]);

	server.clock.now = minute(21 + 1440);
	await silent.post(atSpeed(120, through([0, 0], [20, 40])));
	await silent.checkAt(22 + 1440);
	expect(await silent.noticeKinds()).toEqual([]);
	const { entries } = await silent.admin.call(trackingEndpoints.drivingLog, { id: silent.id });
	expect(entries.map(({ kind }) => kind)).toEqual(["speeding"]);
});

test("a late bus that makes its planned halt just past the pin stays one event", async () => {
	const stops = STRAIGHT.stops.map((stop, index) => ({ ...stop, haltMin: index === 1 ? 25 : 0 }));
	const bus = await roadTrip(server, { route: { ...STRAIGHT, stops } });
	await bus.driveWatched(through([0, 0], [25, 0], [84, 60], [87, 61.5], [110, 61.5], [120, 71]));
	expect(await bus.noticeKinds()).toEqual(["late"]);
});

test("a bus that comes early, and waits just outside its first stop, has not left early", async () => {
	server.clock.now = minute(-30);
	const bus = await roadTrip(server);
	await sellFrom(bus, 0, 4);
	await bus.driveWatched(through([-26, -3, 0.55], [-20, 0, 0.55], [0, 0, 0.55], [2, 0, 2.5], [12, 10, 2.5]));
	expect(await bus.noticeKinds()).toEqual([]);
});

test("leaving a pickup 17 minutes early is raised, and the bus is expected to wait at the next", async () => {
	const bus = await roadTrip(server);
	await sellFrom(bus, 1, 3);
	await bus.driveWatched(through([0, 0], [41, 60], [43, 60], [53, 70]));
	expect((await bus.notices()).map(({ message }) => message)).toEqual([
		expect.stringContaining("left B at 10:43, 17 min early, and 3 seats are booked"),
	]);
	expect(minutesOf((await bus.progress()).etaAt)).toBe(180);
});

test("a Start pressed 22 km out and on time raises nothing, nor does the office's with no position", async () => {
	const [onTime, unseen] = [await roadTrip(server, { isStarted: false }), await roadTrip(server)];
	server.clock.now = minute(22);
	await onTime.driver.call(tripEndpoints.start, { id: onTime.id, body: {} });
	await server.runJob("check-trips");
	await onTime.driveWatched([fix(22, 22)]);
	await onTime.driveWatched(through([22, 22], [82, 82]));
	for (const bus of [onTime, unseen]) {
		expect(await bus.progress()).toMatchObject({ delayMin: 0, problems: [] });
		expect(await bus.noticeKinds()).toEqual([]);
	}
});

test("yesterday's delay does not make a bus that waits at its first stop late", async () => {
	const yesterday = await roadTrip(server);
	await yesterday.drive(through([0, 0], [40, 0], [220, 180]));
	await yesterday.press("end");
	server.clock.now = minute(1420);
	const { company, trip } = yesterday;
	const bus = await roadTrip(server, { company, routeId: trip.routeId, departs: 1440 });
	await bus.driveWatched(through([1420, 0], [1435, 0]));
	expect(await bus.progress()).toMatchObject({ delayMin: 0, stops: [{ delayMin: 0 }, {}, {}, {}] });
	expect((await bus.notices()).filter(({ tripId }) => tripId === bus.id)).toEqual([]);
});

test("a bus parked 700 m short of its last pin has arrived, and an automatic end keeps that time", async () => {
	const bus = await roadTrip(server);
	await bus.driveWatched(through([0, 0], [179, 179.3], [185, 179.3]));
	await bus.checkAt(260);
	expect(await bus.marker()).toMatchObject({ motion: "arrived", percent: 100, problems: [] });
	await bus.checkAt(541);
	expect(await bus.read()).toMatchObject({ state: "completed", endedAutomatically: true });
	expect(minutesOf((await bus.progress()).arrivedAt)).toBe(179);
	expect(await bus.noticeKinds()).toEqual([]);
});

test.each([
	["goes on reporting", 110],
	["goes quiet", 66],
])(
	"a bus that beats its timetable to a cluster of last stops has arrived, if its phone %s",
	async (_, until) => {
		// C lies just past D, so the bus is never seen to leave it.
		const bus = await roadTrip(server, { route: routeOf([0, 0], [60, 60], [72, 63.12, 0.08], [74, 63]) });
		await bus.driveWatched(through([0, 0], [60, 60], [64, 63], [until, 63]).slice(0, -1));
		await bus.checkAt(110);
		expect(await bus.marker()).toMatchObject({ motion: "arrived", problems: [] });
		expect(await bus.noticeKinds()).toEqual([]);
	},
);

test("a road that runs 2.7 km from town-centre pins passes those stops", async () => {
	const stops = STRAIGHT.stops.map((stop) => ({ ...stop, approximate: true }));
	const bus = await roadTrip(server, { route: { ...STRAIGHT, stops } });
	await sellFrom(bus, 1, 2);
	await bus.driveWatched(through([0, 0, 2.7], [180, 180, 2.7], [186, 180, 2.7]));
	expect(await bus.states()).toEqual(["passed", "passed", "passed", "passed"]);
	expect(await bus.noticeKinds()).toEqual([]);
});

test("three trips that agree teach a road and a stop's real place; a stray one does not, and a second road can be learned", async () => {
	const company = await server.newCompany();
	const { stops, ...figures } = routeOf([0, 0], [50, 40], [80, 70]);
	const route = await company.addRoute({
		...figures,
		stops: stops.map((stop, index) => ({ ...stop, approximate: index === 1 })),
	});
	const learned = () => company.admin.call(trackingEndpoints.learnedRoad, { id: route.id });
	let day = 0;
	/** Answers the trip's alerts. */
	const runBy = async (east: number) => {
		const zero = 1440 * day++;
		server.clock.now = minute(zero);
		const bus = await roadTrip(server, { company, routeId: route.id, departs: zero });
		await bus.driveWatched(
			through([zero, 0], [zero + 25, 20, east], [zero + 50, 40, 2], [zero + 53, 40, 2], [zero + 80, 70]),
		);
		await bus.press("end");
		return (await bus.notices()).filter(({ tripId }) => tripId === bus.id).map(({ kind }) => kind);
	};

	expect([await runBy(15), await runBy(-15), await runBy(15)]).toEqual([[], [], []]);
	expect(await learned()).toMatchObject({ tripCount: 2, roadLine: null });
	await runBy(15);
	const one = await learned();
	expect(one).toMatchObject({ tripCount: 3, otherRoads: [], stops: [{ name: "B", awayKm: 2 }] });
	expect(one.distanceKm).toBeCloseTo(25 + Math.hypot(20, 13) + Math.hypot(30, 2), 0);

	expect([await runBy(-15), await runBy(-15)]).toEqual([["off_route"], ["off_route"]]);
	expect([await runBy(-15), await runBy(15)]).toEqual([[], []]);
	expect((await learned()).otherRoads).toHaveLength(1);
});

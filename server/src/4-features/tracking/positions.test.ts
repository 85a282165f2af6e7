import { DAY, toIso } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";

import { positions, tracks } from "../../1-records/tables/tracking";
import { startTestServer } from "../../testing/test-server";
import { trackedReader } from "./queries";
import { trackSaver } from "./save";
import { runStages } from "./stages";
import { fix, minute, minutesOf, place, roadTrip, through } from "./testing/road-trip";

const server = await startTestServer();
const rowCount = (id: string) => server.db.$count(positions, eq(positions.tripId, id));

test("a bad point never fails its batch", async () => {
	const bus = await roadTrip(server);
	server.clock.now = minute(5);
	const bad = [{ ...fix(1, 1), lat: 91 }, { ...fix(1, 1), recordedAt: "soon" }, "text", null, {}];
	const receipt = await bus.post([fix(0, 0), ...bad, { ...fix(2, 2), speedKmh: -1 }]);
	expect(receipt).toEqual({ accepted: 2, rejected: 5, repeated: 0, shouldShare: true });
	expect(await bus.trail()).toEqual([0, 2]);
	expect((await bus.marker())?.speedKmh).toBeNull();
});

test("a fix at 0,0 is rejected", async () => {
	const bus = await roadTrip(server);
	expect(await bus.drive([{ ...fix(0, 0), lat: 0, lng: 0 } as never])).toMatchObject({
		accepted: 0,
		rejected: 1,
	});
	expect(await bus.trail()).toEqual([]);
});

test("a jump of 5 km in 5 s and back is rejected", async () => {
	const bus = await roadTrip(server);
	expect(await bus.drive([fix(0, 0), fix(1 / 12, 5), fix(0.5, 0.5)])).toMatchObject({
		accepted: 2,
		rejected: 1,
	});
	expect(await bus.trail()).toEqual([0, 0.5]);
});

test("a wrong first fix is taken back with the progress that it made", async () => {
	const bus = await roadTrip(server);
	for (const position of [fix(90, 100), fix(90.5, 0), fix(91, 0), fix(91.5, 0)]) await bus.drive([position]);
	expect(await bus.trail()).toEqual([90.5, 91, 91.5]);
	expect(await bus.progress()).toMatchObject({ percent: 0, nextStop: { name: "A" } });
});

test("the marker follows the good fix after one dated in the future", async () => {
	const bus = await roadTrip(server);
	expect(await bus.post([fix(60, 3)])).toMatchObject({ rejected: 1 });
	await bus.drive([fix(1, 1)]);
	expect(await bus.marker()).toMatchObject({ ...place(1), signalLost: false });
});

test("the same batch twice adds no rows, also when both arrive at once", async () => {
	const bus = await roadTrip(server);
	const batch = through([0, 0], [5, 5]);
	const receipts = await Promise.all([bus.drive(batch), bus.drive(batch)]);
	expect(receipts.map((receipt) => receipt.accepted).sort()).toEqual([0, 11]);
	expect(await bus.drive(batch)).toMatchObject({ accepted: 0, rejected: 0, repeated: 11 });
	expect(await rowCount(bus.id)).toBe(11);
});

test("batches in any order give the trail and stop times that they give in order", async () => {
	const way = through([0, 0], [60, 60], [65, 60], [125, 120], [150, 145]);
	way[140] = fix(70, 160);
	const outcomeOf = async (order: number[]) => {
		server.clock.now = minute(0);
		const bus = await roadTrip(server);
		for (const part of order) await bus.drive(way.slice(part * 47, (part + 1) * 47));
		const { stops, percent, position } = await bus.progress();
		return { trail: await bus.trail(), percent, position, stops: stops.map(({ stopId, ...stop }) => stop) };
	};
	const parts = [0, 1, 2, 3, 4, 5, 6];
	const inOrder = await outcomeOf(parts);
	expect(inOrder.trail).toHaveLength(way.length - 1);
	expect(inOrder.position).toEqual(way.at(-1));
	expect(minutesOf(inOrder.stops[2]!.actualAt)).toBeCloseTo(125, 0);
	const orders = fc.sample(fc.shuffledSubarray(parts, { minLength: 7 }), { seed: 5, numRuns: 4 });
	for (const order of [[6, 0, 1, 2, 3, 4, 5], ...orders]) expect(await outcomeOf(order)).toEqual(inOrder);
});

test("an old backlog of 1,000 fills the trail in one call, and does not make the bus fresh", async () => {
	const bus = await roadTrip(server);
	server.clock.now = minute(510);
	expect(await bus.post(through([0, 0], [499.5, 150]))).toMatchObject({ accepted: 1000 });
	expect(await bus.marker()).toMatchObject({ signalLost: true, motion: "signal_lost" });
	expect(await bus.progress()).toMatchObject({ stale: true });

	const first = await bus.admin.call(trackingEndpoints.positions, { id: bus.id, query: { limit: 500 } });
	const query = { limit: 500, cursor: first.nextCursor! };
	const second = await bus.admin.call(trackingEndpoints.positions, { id: bus.id, query });
	expect([...first.items, ...second.items].map((item) => minutesOf(item.recordedAt))).toEqual(
		await bus.trail(),
	);
	expect(second.nextCursor).toBeNull();
	const tooMany = { positions: through([0, 0], [500, 150]) };
	expect((await bus.driver.attempt(trackingEndpoints.report, { id: bus.id, body: tooMany })).status).toBe(
		422,
	);
});

test("only the trip's drivers and its office may report, and the earlier driver is told to stop", async () => {
	const bus = await roadTrip(server);
	const [relief, stranger] = [await bus.company.addMember("driver"), (await server.newCompany()).admin];
	for (const client of [relief, stranger]) {
		const body = { positions: [fix(0, 0)] };
		expect((await client.attempt(trackingEndpoints.report, { id: bus.id, body })).status).toBe(404);
	}
	server.clock.now = minute(3);
	await bus.admin.call(tripEndpoints.update, { id: bus.id, body: { driverMemberId: relief.member.id } });
	expect(await bus.post([fix(3, 3)], relief)).toMatchObject({ accepted: 1, shouldShare: true });
	expect(await bus.post([fix(1, 1), fix(2, 2)])).toMatchObject({ accepted: 2, shouldShare: false });
	expect(await bus.trail()).toEqual([1, 2, 3]);
});

test("after the end only fixes from during the trip are taken, until it is reopened", async () => {
	const bus = await roadTrip(server);
	server.clock.now = minute(10);
	await bus.press("end");
	expect(await bus.drive([fix(9, 9), fix(11, 11)])).toMatchObject({
		accepted: 1,
		rejected: 1,
		shouldShare: false,
	});
	await bus.admin.call(tripEndpoints.reopen, { id: bus.id } as never);
	expect(await bus.drive([fix(12, 12)])).toMatchObject({ accepted: 1, shouldShare: true });
	expect(await bus.trail()).toEqual([9, 12]);
});

test.each([true, false])(
	"undoing a Start discards its trail (the phone hears of it: %s)",
	async (isHeard) => {
		const bus = await roadTrip(server);
		await bus.drive(through([0, 0], [70, 70]));
		await bus.admin.call(tripEndpoints.undoStart, { id: bus.id } as never);
		if (isHeard) {
			expect(await bus.drive([fix(71, 71)])).toMatchObject({ accepted: 0, shouldShare: false });
			await server.runJob("check-trips");
			expect(await bus.progress()).toMatchObject({ state: "scheduled", percent: 0, position: null });
		}
		server.clock.now = minute(80);
		await bus.press("start");
		expect(await bus.drive([fix(72, 72), fix(80, 0)])).toMatchObject({ accepted: 1, shouldShare: true });
		expect(await bus.trail()).toEqual([80]);
		expect(await bus.states()).toEqual(["next", "ahead", "ahead", "ahead"]);
	},
);

test("a write loses to one from another process, and a faulty one does not fail its batch", async () => {
	const [ours, faulty] = [await roadTrip(server), await roadTrip(server)];
	const writeFor = async (id: string) => {
		const tracked = (await trackedReader(server.db)(id))!;
		return (await runStages(server.db, tracked, [{ ...place(0), at: minute(0), speedKmh: 0 }], minute(0)))
			.write!;
	};
	const [write, other] = [await writeFor(ours.id), await writeFor(faulty.id)];
	const save = trackSaver(server.db);
	const results = await Promise.allSettled([
		save(write),
		save({ ...other, trip: { ...other.trip, planId: "?" } }),
	]);
	expect(results).toMatchObject([{ value: true }, { status: "rejected" }]);
	expect(await save({ ...write, fixes: [{ ...write.fixes[0]!, at: minute(1) }] })).toBe(false);
	expect(await rowCount(ours.id)).toBe(1);
});

test("a finished trail is packed, takes a late backlog, and is removed in time while stop times stay", async () => {
	const bus = await roadTrip(server);
	const way = through([0, 0], [180, 180]);
	await bus.drive(way.filter((_, index) => index !== 200));
	await bus.press("end");
	const before = await bus.trail();

	server.clock.now = minute(300);
	await server.runJob("tidy-trails");
	const [track] = await server.db.select().from(tracks).where(eq(tracks.tripId, bus.id));
	expect(track!.packed!.length).toBeLessThan(10 * way.length);
	expect(await rowCount(bus.id)).toBe(0);
	expect(await bus.trail()).toEqual(before);
	expect(await bus.post(way.slice(199, 201))).toMatchObject({ accepted: 1, repeated: 1 });
	expect(await bus.trail()).toHaveLength(way.length);

	const { stops } = await bus.progress();
	expect(stops.map((stop) => Math.round(minutesOf(stop.actualAt)))).toEqual([0, 60, 120, 180]);
	server.clock.now = minute(0) + 91 * DAY;
	await server.runJob("tidy-trails");
	const admin = await server.signIn(bus.company.email);
	expect(await admin.call(trackingEndpoints.trail, { id: bus.id })).toMatchObject({
		points: [],
		removed: true,
	});
	expect(await admin.call(trackingEndpoints.progress, { id: bus.id })).toMatchObject({
		stops,
		position: null,
		now: toIso(server.clock.now),
	});
});

import { toIso } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { liveList } from "@bus-console/domain/tracking/live-list";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { fix, minute, minutesOf, place, roadTrip, STRAIGHT, through } from "./testing/road-trip";

const server = await startTestServer();

const checkAt = async (minutes: number) => {
	server.clock.now = minute(minutes);
	await server.runJob("check-trips");
};

test("positions start a scheduled trip once 15 minutes have passed", async () => {
	const [early, late] = [
		await roadTrip(server, { isStarted: false }),
		await roadTrip(server, { isStarted: false }),
	];
	await early.drive(through([0, 0], [14, 14]));
	await checkAt(14);
	expect((await early.read()).state).toBe("scheduled");
	await checkAt(16);
	expect(await early.read()).toMatchObject({ state: "in_progress", startedAt: toIso(minute(15)) });
	expect(await early.noticeKinds()).toEqual([]);

	await late.drive([fix(40, 0)]);
	expect(await late.read()).toMatchObject({ state: "in_progress", startedAt: toIso(minute(40)) });
	server.clock.now = minute(45);
	await late.press("start");
	expect(await late.trail()).toEqual([40]);
});

test("a trip completes 6 h after it was due, and a backlog shows that an untracked one ran", async () => {
	const [started, silent] = [await roadTrip(server), await roadTrip(server, { isStarted: false })];
	await checkAt(539);
	expect((await started.read()).state).toBe("in_progress");
	await checkAt(600);
	expect(await started.read()).toMatchObject({
		state: "completed",
		endedAt: toIso(minute(540)),
		untracked: false,
	});
	expect(await silent.read()).toMatchObject({ state: "completed", untracked: true });
	expect(await silent.post(through([0, 0], [30, 30]))).toMatchObject({ accepted: 61, shouldShare: false });
	expect(await silent.read()).toMatchObject({ state: "completed", untracked: false });
});

test("a 23:30 departure is on the live map at 01:00", async () => {
	server.clock.now = minute(810);
	const bus = await roadTrip(server, { departs: 810 });
	await bus.drive(through([810, 0], [900, 90]));
	expect(await bus.marker()).toMatchObject({ motion: "moving", delayMin: 0, nextStop: { name: "C" } });
});

test("the live list has problems first, with trips that should have started", async () => {
	const company = await server.newCompany();
	const add = (options = {}) => roadTrip(server, { company, ...options });
	const [fine, late, lost, missing] = [
		await add(),
		await add(),
		await add(),
		await add({ isStarted: false }),
	];
	await add({ departs: 100, isStarted: false });
	await lost.drive(through([0, 0], [34, 34]));
	await fine.drive(through([0, 0], [40, 40]));
	await late.drive(through([0, 0], [40, 20]));
	const list = liveList(await company.admin.call(trackingEndpoints.latest));
	expect(list.map((trip) => [trip.tripId, trip.problems])).toEqual([
		[missing.id, ["not_started"]],
		[lost.id, ["signal_lost"]],
		[late.id, ["late"]],
		[fine.id, []],
	]);
});

test("a trip that has not started raises one notice", async () => {
	const bus = await roadTrip(server, { isStarted: false });
	for (const minutes of [14, 15, 16, 60]) await checkAt(minutes);
	expect((await bus.notices()).map((notice) => notice.message)).toEqual([
		`${bus.trip.regNo} (Bengaluru – Hyderabad, 10:00) has not started, 15 min after its time.`,
	]);
});

test("each loss of signal raises one notice", async () => {
	const bus = await roadTrip(server);
	await bus.drive(through([0, 0], [10, 10]));
	for (const minutes of [15, 16, 20]) await checkAt(minutes);
	await bus.drive([fix(12, 12)]);
	await checkAt(21);
	expect(await bus.noticeKinds()).toEqual(["signal_lost"]);
	await bus.drive([fix(22, 22)]);
	for (const minutes of [22, 30]) await checkAt(minutes);
	expect(await bus.noticeKinds()).toEqual(["signal_lost", "signal_lost"]);
});

test("a delay that hovers round 15 minutes is one event, and a new delay another", async () => {
	const bus = await roadTrip(server);
	await bus.drive([fix(0, 0)]);
	const counts = [];
	for (const [minutes, km] of [
		[30, 15],
		[34, 17],
		[44, 30],
		[54, 36],
		[84, 80],
		[110, 90],
	] as const) {
		await bus.drive([fix(minutes, km)]);
		await checkAt(minutes);
		counts.push((await bus.noticeKinds()).length);
	}
	expect(counts).toEqual([0, 1, 1, 1, 1, 2]);
});

test("leaving the road line, and a delay that threatens the next trip, each raise one notice", async () => {
	const roadLine = [place(0), place(180)].map(({ lat, lng }) => [lng, lat]);
	const bus = await roadTrip(server, { route: { ...STRAIGHT, roadLine } });
	await bus.company.addTrip({ busId: bus.trip.busId, departAt: toIso(minute(200)) });
	await bus.drive(through([0, 0], [10, 10], [20, 20, 5]));
	for (const minutes of [20, 21]) await checkAt(minutes);
	await bus.drive(through([21, 20, 5], [34, 24]));
	for (const minutes of [34, 35]) await checkAt(minutes);
	expect(await bus.noticeKinds()).toEqual(["off_route", "next_trip_at_risk"]);
	expect(minutesOf((await bus.progress()).etaAt)).toBeCloseTo(190, 0);
});

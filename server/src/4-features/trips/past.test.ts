import { DAY, dayOf, HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { reportEndpoints } from "@bus-console/domain/contract/reports";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripLogEndpoints } from "@bus-console/domain/contract/trip-log";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { REPORTS } from "@bus-console/domain/reports/catalogue";
import { describe, expect, test } from "vitest";

import { jobs } from "../../server";
import { companyWithChannel } from "../../testing/marketplace";
import { START, startTestServer } from "../../testing/test-server";
import { minute, place, roadTrip, through } from "../tracking/testing/road-trip";

const server = await startTestServer();
const { clock } = server;
const ist = (time: string) => Date.parse(`2027-03-${time}:00+05:30`);

const setUp = async () => {
	const company = await companyWithChannel(server);
	const { call, attempt } = company.admin;
	const report = async (query: object) =>
		(
			await call(reportEndpoints.read, {
				query: { from: dayOf(START), to: dayOf(clock.now), ...query } as never,
			})
		).items;
	const edit = ({ id }: { id: string }, body: object) => attempt(tripEndpoints.update, { id, body });
	return { ...company, call, attempt, report, edit };
};

const letTheClockClose = async (now: number) => {
	clock.now = now;
	for (const job of jobs.filter(({ cron }) => cron === "* * * * *")) await job.run(server.services);
};

describe("a departure", () => {
	test("cannot be moved to a time that has passed, and the refusal names tomorrow", async () => {
		const { addTrip, sell, edit } = await setUp();
		const trip = await addTrip({ departAt: toIso(ist("10T23:30")), repeatUntil: "2027-03-12" });
		await sell(trip, 3);
		clock.now = ist("10T22:00");
		for (const applyTo of ["this", "following"]) {
			expect(await edit(trip, { departAt: toIso(ist("10T00:15")), applyTo })).toMatchObject({
				status: 422,
				body: { fields: { departAt: expect.stringMatching(/00:15 has passed.*11 Mar/) } },
			});
		}
		expect((await edit(trip, { departAt: toIso(ist("11T00:15")) })).body).toMatchObject({
			state: "scheduled",
			seatsSold: 3,
		});
	});

	test("that has passed does not stop an overdue trip's other edits", async () => {
		const { addTrip, addBus, edit } = await setUp();
		const trip = await addTrip();
		clock.now += 7 * HOUR;
		expect((await edit(trip, { departAt: trip.departAt, busId: (await addBus()).id })).status).toBe(200);
	});
});

describe("a trip that the clock closed before it ever ran", () => {
	const missed = async () => {
		const company = await setUp();
		const trip = await company.addTrip();
		const booking = await company.sell(trip, 3);
		await letTheClockClose(START + DAY);
		expect(await company.call(tripEndpoints.read, { id: trip.id })).toMatchObject({
			state: "completed",
			untracked: true,
		});
		return { ...company, trip, booking };
	};

	test("can be given a new departure, with its tickets and today's fares", async () => {
		const { call, edit, addTrip, trip } = await missed();
		await call(routeEndpoints.update, { id: trip.routeId, body: { fare: 1200 } });
		expect((await edit(trip, { baseFare: null })).body.code).toBe("trip_closed");
		await addTrip({ busId: trip.busId, departAt: toIso(START + 2 * DAY) });
		expect((await edit(trip, { departAt: toIso(START + 2 * DAY) })).body.code).toBe("overlap");
		expect((await edit(trip, { departAt: toIso(START + 3 * DAY) })).body).toMatchObject({
			state: "scheduled",
			endedAt: null,
			untracked: false,
			seatsSold: 3,
			baseFare: 1200,
		});
	});

	test("can be cancelled with its bookings", async () => {
		const { call, trip, booking } = await missed();
		expect(await call(tripEndpoints.cancel, { id: trip.id, body: {} })).toMatchObject({
			state: "cancelled",
			seatsSold: 0,
			revenue: 0,
			endedAt: null,
		});
		expect((await call(bookingEndpoints.read, { id: booking.id })).status).toBe("cancelled");
	});

	test("is history after 14 days", async () => {
		const { attempt, edit, trip } = await missed();
		clock.now += 14 * DAY;
		expect((await attempt(tripEndpoints.cancel, { id: trip.id, body: {} })).status).toBe(409);
		expect((await edit(trip, { departAt: toIso(clock.now + DAY) })).status).toBe(409);
	});
});

test("finished trips keep their cities, route name and bus in every list and report", async () => {
	const { call, channel, addRoute, addBus, addTrip, sell, report } = await setUp();
	const [route, bus] = [await addRoute({ nickname: "Night" }), await addBus()];
	let id = "";
	for (let week = 0; week < 5; week++) {
		({ id } = await addTrip({ routeId: route.id, busId: bus.id }));
		await sell({ id }, 2);
		await call(tripEndpoints.start, { id, body: {} });
		await call(tripEndpoints.end, { id, body: {} });
		clock.now += 7 * DAY;
	}
	await channel.call(reviewEndpoints.push, {
		body: { tripId: id, externalRef: "R1", rating: 4, comment: "" },
	});
	const thePast = async () => [
		(await call(tripEndpoints.list)).items,
		(await call(bookingEndpoints.list)).items,
		(await call(reviewEndpoints.list)).items,
		(await call(insightEndpoints.bestRoutes)).items,
		(await channel.call(channelEndpoints.trips, { query: { destination: "Hyderabad" } })).items,
		...(await Promise.all(
			(["trip_details", "vehicle_performance"] as const).flatMap((type) =>
				[undefined, ...REPORTS[type].groupings].map((groupBy) => report({ type, groupBy })),
			),
		)),
	];
	const before = await thePast();
	expect(before.every((items) => items.length > 0)).toBe(true);

	await call(routeEndpoints.update, { id: route.id, body: { destination: "Chennai", nickname: "Day" } });
	await call(busEndpoints.update, {
		id: bus.id,
		body: { name: "Other", regNo: "TN01ZZ0001", type: "seater", ac: false },
	});
	expect(await thePast()).toEqual(before);
	expect((await call(insightEndpoints.benchmark)).items).toMatchObject([
		{ destination: "Chennai", own: { trips: 0 } },
	]);
	expect(await addTrip({ routeId: route.id, busId: bus.id })).toMatchObject({
		destination: "Chennai",
		regNo: "TN01ZZ0001",
	});
});

test("a city cannot change under sold seats, also by undoing a Start", async () => {
	const { call, attempt, addTrip, sell } = await setUp();
	const trip = await addTrip();
	const { id } = trip;
	await sell(trip, 2);
	const toChennai = { id: trip.routeId, body: { destination: "Chennai" } };
	for (const endpoint of [routeEndpoints.preview, routeEndpoints.update])
		expect(await attempt(endpoint, toChennai)).toMatchObject({
			status: 409,
			body: { code: "cities_in_use" },
		});
	await call(routeEndpoints.update, { id: trip.routeId, body: { origin: "Bangalore" } });

	await call(tripEndpoints.start, { id, body: {} });
	await call(routeEndpoints.update, toChennai);
	expect((await call(tripEndpoints.undoStart, { id })).destination).toBe("Hyderabad");
	await call(routeEndpoints.update, { id: trip.routeId, body: { durationMin: 700 } });
	expect((await call(tripEndpoints.read, { id })).destination).toBe("Hyderabad");
});

describe("a change of bus on the road", () => {
	const running = async () => {
		const company = await setUp();
		const driver = await company.addMember("driver");
		const trip = await company.addTrip({ departAt: toIso(START), driverMemberId: driver.member.id });
		await company.call(tripEndpoints.start, { id: trip.id, body: {} });
		const distances = async (groupBy?: string) =>
			(await company.report({ type: "vehicle_performance", groupBy })).map(({ distanceKm }) => distanceKm);
		const swap = async (fields = {}) => {
			const bus = await company.addBus(fields);
			await company.edit(trip, { busId: bus.id });
			return bus;
		};
		return { ...company, driver, trip, distances, swap };
	};

	test("is in the log with both buses, and each gets the distance that it ran", async () => {
		const { call, email, driver, trip, edit, swap, distances } = await running();
		clock.now += 2 * HOUR;
		const relief = await swap({ name: "Relief", type: "seater" });
		clock.now += 3 * HOUR;
		await swap();
		await edit(trip, { driverMemberId: null });
		await call(memberEndpoints.update, { id: driver.member.id, body: { name: "First driver" } });

		expect((await call(tripLogEndpoints.list, { id: trip.id })).items.toReversed()).toMatchObject([
			{
				kind: "bus",
				by: email,
				at: toIso(START + 2 * HOUR),
				before: `${trip.regNo} (Night Rider)`,
				after: `${relief.regNo} (Relief)`,
				relievedBusKm: 114,
			},
			{ kind: "bus", isHandover: true, relievedBusKm: 171 },
			{ kind: "driver", before: "First driver", after: "No driver" },
		]);
		expect(await distances()).toEqual([114, 171, 285]);
		expect(await distances("busClass")).toEqual([171, 399]);
		expect(await distances("month")).toEqual([570]);

		await call(tripEndpoints.undoStart, { id: trip.id });
		expect(await distances()).toEqual([0, 0, 570]);
	});

	test("leaves the first bus its distance when that bus is then deleted", async () => {
		const { call, trip, swap, distances } = await running();
		clock.now += 2 * HOUR;
		await swap();
		await call(busEndpoints.remove, { id: trip.busId });
		expect(await distances()).toEqual([114, 456]);
		expect((await call(busEndpoints.read, { id: trip.busId })).active).toBe(false);
	});

	test("goes by the bus's positions when it has sent any", async () => {
		const { call, driver, trip, swap, distances } = await running();
		const { stops } = await call(tripEndpoints.read, { id: trip.id });
		for (const { lat, lng, offsetMin } of stops.slice(0, 2)) {
			clock.now = START + offsetMin * MINUTE;
			const positions = [{ lat, lng, speedKmh: 0, recordedAt: toIso(clock.now) }];
			await driver.call(trackingEndpoints.report, { id: trip.id, body: { positions } });
		}
		clock.now += 4 * HOUR;
		await swap();
		const [first, second] = (await distances()) as number[];
		// Anantapur is 190 of the 503 straight kilometres.
		expect(first).toBeCloseTo(215, -1);
		expect(first! + second!).toBeCloseTo(570);
	});
});

test("a driver who stays behind and uploads 90 minutes later adds only what came before the handover", async () => {
	const bus = await roadTrip(server);
	const relief = await bus.company.addMember("driver");
	await bus.drive(through([0, 0], [40, 40]));
	clock.now = minute(60);
	await bus.admin.call(tripEndpoints.update, { id: bus.id, body: { driverMemberId: relief.member.id } });
	clock.now = minute(150);
	await bus.post(through([61, 61], [149, 149]), relief);

	const answer = await bus.post(through([40.5, 40.5], [60, 60], [150, 60]));
	expect(answer).toMatchObject({ accepted: 40, rejected: 180, shouldShare: false });
	expect(await bus.marker()).toMatchObject({ lat: expect.closeTo(place(149).lat, 4) });
	expect((await bus.progress()).drivenKm).toBeCloseTo(149, 0);
});

test("a driver who is made staff on the road is told to stop, and adds nothing after the handover", async () => {
	const bus = await roadTrip(server);
	const relief = await bus.company.addMember("driver");
	await bus.admin.call(memberEndpoints.update, { id: bus.driver.member.id, body: { role: "staff" } });
	expect(await bus.drive(through([0, 0], [1, 1]))).toMatchObject({ shouldShare: false });
	await bus.admin.call(tripEndpoints.update, { id: bus.id, body: { driverMemberId: relief.member.id } });
	expect(await bus.drive(through([2, 1], [9, 1]))).toMatchObject({ accepted: 0, shouldShare: false });
});

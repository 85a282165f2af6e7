import { DAY, dayOf, formatInstant, HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { readTrip } from "../../1-records/queries/trips";
import { operators } from "../../1-records/tables/operators";
import { START, startTestServer } from "../../testing/test-server";
import { clashesWithDuration } from "./clashes";

const server = await startTestServer();
const at = (day: number, clock = "21:30") => `2027-03-${day}T${clock}:00+05:30`;

const setUp = async () => {
	const company = await server.newCompany();
	const [bus, route] = [await company.addBus(), await company.addRoute()];
	const base = { busId: bus.id, routeId: route.id, departAt: at(10) };
	const { admin } = company;
	return {
		...company,
		base,
		create: (fields = {}, client = admin) =>
			client.attempt(tripEndpoints.create, { body: { ...base, ...fields } }),
		change: (id: string, body: object, client = admin) => client.attempt(tripEndpoints.update, { id, body }),
		sell: (id: string, seats: number) => admin.call(bookingEndpoints.sell, { id, body: { seats } }),
		all: async () => (await admin.call(tripEndpoints.list, { query: { limit: 500 } })).items,
	};
};

test("a repeat makes one series on its weekdays, and 90 days is the most", async () => {
	const { create } = await setUp();
	const { items } = (
		await create({ repeatUntil: "2027-03-21", repeatWeekdays: [5, 0], skipDays: ["2027-03-14"] })
	).body;
	expect(items.map((trip) => formatInstant(trip.departAt))).toEqual([
		"Fri 12 Mar, 21:30",
		"Fri 19 Mar, 21:30",
		"Sun 21 Mar, 21:30",
	]);
	expect(new Set(items.map((trip) => trip.seriesId))).toEqual(new Set([expect.any(String)]));

	const daily = { departAt: at(10, "08:00") };
	expect((await create({ ...daily, repeatUntil: "2027-06-08" })).body.fields?.repeatUntil).toContain(
		"90 days",
	);
	expect((await create({ ...daily, repeatUntil: "2027-06-07" })).body.items).toHaveLength(90);
});

test("a departure may be earlier today, but not yesterday", async () => {
	const { create } = await setUp();
	expect((await create({ departAt: "2027-03-09T23:59:00+05:30" })).body.fields).toEqual({
		departAt: "The departure must be today or later",
	});
	expect((await create({ departAt: at(10, "00:00") })).status).toBe(201);
});

test("an overlap names the other trip and saves none of the repeat; leaving on arrival is allowed", async () => {
	const { create, all, admin } = await setUp();
	const [other] = (await create({ departAt: at(15, "23:00") })).body.items;
	expect(await create({ repeatUntil: "2027-03-20" })).toMatchObject({
		status: 422,
		body: {
			code: "overlap",
			otherTripId: other!.id,
			fields: {
				busId: "This bus is already on Bengaluru – Hyderabad, Mon 15 Mar, 23:00, until Tue 16 Mar, 09:00.",
			},
		},
	});
	expect(await all()).toHaveLength(1);
	expect((await create({ departAt: at(16, "09:00") })).status).toBe(201);

	await admin.call(tripEndpoints.cancel, { id: other!.id, body: {} });
	expect((await create({ repeatUntil: "2027-03-20" })).status).toBe(201);
});

test("a driver cannot be on two buses, and a 30-hour route cannot run daily on one", async () => {
	const { create, addBus, addMember, addRoute } = await setUp();
	const driverMemberId = (await addMember("driver")).member.id;
	await create({ driverMemberId });
	const busId = (await addBus()).id;
	expect((await create({ driverMemberId, busId })).body.fields?.driverMemberId).toContain(
		"This driver is already on",
	);

	const long = { busId, routeId: (await addRoute({ durationMin: 1800 })).id, repeatUntil: "2027-03-20" };
	expect((await create(long)).body.fields?.busId).toContain(
		"before its trip of Wed 10 Mar, 21:30 has arrived",
	);
	expect((await create({ ...long, repeatWeekdays: [1, 3, 5] })).status).toBe(201);
});

test("of ten racing requests for one bus, one is saved", async () => {
	const { create } = await setUp();
	const replies = await Promise.all(Array.from({ length: 10 }, () => create()));
	expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
});

test("another operator's bus, route or driver is refused at its field, and so is a member who does not drive", async () => {
	const [ours, theirs] = [await setUp(), await setUp()];
	const [trip] = (await ours.create()).body.items;
	for (const wrong of [
		{ busId: theirs.base.busId },
		{ routeId: theirs.base.routeId },
		{ driverMemberId: (await theirs.addMember("driver")).member.id },
		{ driverMemberId: (await ours.addMember("staff")).member.id },
	]) {
		for (const { body } of [
			await ours.create({ departAt: at(20), ...wrong }),
			await ours.change(trip!.id, wrong),
		])
			expect(Object.keys(body.fields!)).toEqual(Object.keys(wrong));
	}
});

test("staff may send the route's own fare, and no other", async () => {
	const { create, change, addMember } = await setUp();
	const staff = await addMember("staff");
	expect((await create({ baseFare: 999 }, staff)).status).toBe(403);
	const [trip] = (await create({ baseFare: 1000 }, staff)).body.items;
	expect(trip).toMatchObject({ baseFare: 1000, fareSetByHand: false });
	expect((await change(trip!.id, { baseFare: 1000 }, staff)).body.fareSetByHand).toBe(false);
	expect((await change(trip!.id, { baseFare: 900 }, staff)).status).toBe(403);

	await change(trip!.id, { baseFare: 1200 });
	for (const baseFare of [null, 1000]) expect((await change(trip!.id, { baseFare }, staff)).status).toBe(403);
	expect((await change(trip!.id, { departAt: at(11) }, staff)).body.baseFare).toBe(1200);
});

test("a hand-set fare is kept in the history, and null hands it back to the route", async () => {
	const { create, change, admin } = await setUp();
	const [trip] = (await create({ baseFare: 1500 })).body.items;
	expect(trip).toMatchObject({ baseFare: 1500, fareSetByHand: true });
	expect((await change(trip!.id, { baseFare: null })).body).toMatchObject({
		baseFare: 1000,
		fareSetByHand: false,
	});
	const history = (await admin.call(fareEndpoints.history)).items.filter(({ tripId }) => tripId === trip!.id);
	expect(history.map(({ summary }) => summary.split(": ")[1])).toEqual([
		"₹1,500 → ₹1,000",
		"₹1,000 → ₹1,500",
	]);
});

test("this and following is counted first, and then changes only the later scheduled trips", async () => {
	const { create, change, sell, all, admin, addBus } = await setUp();
	const ids = (await create({ repeatUntil: "2027-03-14" })).body.items.map(({ id }) => id);
	await Promise.all([sell(ids[0]!, 5), sell(ids[1]!, 2), sell(ids[4]!, 3)]);
	await admin.call(tripEndpoints.cancel, { id: ids[3]!, body: {} });
	expect(await admin.call(tripEndpoints.following, { id: ids[1]! })).toEqual({
		trips: 3,
		seatsSold: 5,
		lastDepartAt: toIso(Date.parse(at(14))),
	});

	const busId = (await addBus({ seats: 50 })).id;
	await change(ids[1]!, { applyTo: "following", busId, departAt: at(12, "00:15") });
	expect(
		(await all()).map(
			(trip) =>
				`${formatInstant(trip.departAt, "d HH:mm")} ${formatInstant(trip.arriveAt, "HH:mm")} ${trip.seats}`,
		),
	).toEqual([
		"10 21:30 07:30 40",
		"12 00:15 10:15 50",
		"13 00:15 10:15 50",
		"13 21:30 07:30 40",
		"15 00:15 10:15 50",
	]);
	expect((await readTrip(server.db, ids[4]!)).travelDate).toBe("2027-03-15");
});

test("a series can move onto its own old days, and one clash leaves all of it unchanged", async () => {
	const { create, change, all } = await setUp();
	const [first] = (await create({ repeatUntil: "2027-03-12" })).body.items;
	expect((await change(first!.id, { departAt: at(11) })).body.code).toBe("overlap");
	expect((await change(first!.id, { departAt: at(11), applyTo: "following" })).status).toBe(200);

	await create({ departAt: at(14) });
	const before = await all();
	expect((await change(first!.id, { departAt: at(12), applyTo: "following" })).body.code).toBe("overlap");
	expect(await all()).toEqual(before);
});

test("cancelling this and following cancels their bookings and keeps the earlier trips", async () => {
	const { create, sell, all, admin } = await setUp();
	const ids = (await create({ repeatUntil: "2027-03-12" })).body.items.map(({ id }) => id);
	for (const id of ids) await sell(id, 2);
	await admin.call(tripEndpoints.cancel, { id: ids[1]!, body: { applyTo: "following" } });
	expect((await all()).map(({ state, seatsSold }) => `${state} ${seatsSold}`)).toEqual([
		"scheduled 2",
		"cancelled 0",
		"cancelled 0",
	]);
	expect((await admin.call(bookingEndpoints.list, { query: { status: "cancelled" } })).items).toHaveLength(2);
});

test("a bus with fewer seats than are sold needs a confirmation, and closes sales", async () => {
	const { create, change, sell, admin, addBus } = await setUp();
	const { id } = (await create()).body.items[0]!;
	await sell(id, 30);
	const busId = (await addBus({ seats: 20 })).id;
	expect(await change(id, { busId })).toMatchObject({ status: 409, body: { code: "fewer_seats_than_sold" } });
	expect((await change(id, { busId, confirmFewerSeats: true })).body).toMatchObject({
		seats: 20,
		seatsSold: 30,
	});
	expect((await admin.attempt(bookingEndpoints.sell, { id, body: { seats: 1 } })).status).toBe(409);
});

test("a second editor is told, but a sale is no edit", async () => {
	const { create, change, sell } = await setUp();
	const { id, updatedAt } = (await create()).body.items[0]!;
	server.clock.now += HOUR;
	await sell(id, 1);
	expect((await change(id, { departAt: at(11), updatedAt })).status).toBe(200);
	expect((await change(id, { departAt: at(12), updatedAt })).body.code).toBe("stale_edit");
});

test("nothing is scheduled or moved past a pending deletion's purge", async () => {
	const { create, change, operator } = await setUp();
	const { id } = (await create()).body.items[0]!;
	await server.db.update(operators).set({ deletionRequestedAt: START }).where(eq(operators.id, operator.id));
	const departAt = toIso(START + 30 * DAY);
	expect((await create({ departAt })).body.fields?.departAt).toContain("Fri 9 Apr 2027");
	expect((await change(id, { departAt })).body.fields?.departAt).toContain("deleted");
	expect(
		(await create({ departAt: at(11), repeatUntil: dayOf(START + 40 * DAY) })).body.fields,
	).toHaveProperty("repeatUntil");
	expect((await create({ departAt: toIso(START + 29 * DAY) })).status).toBe(201);
});

test("a longer duration lists only the clashes that it causes", async () => {
	const { create, base, addRoute } = await setUp();
	const [first] = (await create()).body.items;
	const [next] = (
		await create({ departAt: at(11, "08:00"), routeId: (await addRoute({ origin: "Mysuru" })).id })
	).body.items;
	expect(await clashesWithDuration(server.db, base.routeId, 630)).toEqual([]);
	expect(await clashesWithDuration(server.db, base.routeId, 631)).toEqual([
		{
			resource: "bus",
			tripId: first!.id,
			otherTripId: next!.id,
			message: expect.stringContaining("Mysuru – Hyderabad, Thu 11 Mar, 08:00"),
		},
	]);
});

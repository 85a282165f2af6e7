import { addDays, DAY, dayOf, HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { boardingEndpoints } from "@bus-console/domain/contract/boarding";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { TICKET_NUMBERS } from "@bus-console/domain/passengers/ticket";
import { randomInt } from "node:crypto";
import { expect, onTestFinished, test, vi } from "vitest";

import { jobs } from "../../server";
import { companyWithChannel } from "../../testing/marketplace";
import { dumpTables } from "../../testing/table-dump";
import { START, startTestServer } from "../../testing/test-server";

vi.mock("node:crypto", async (original) => {
	const crypto = await original<typeof import("node:crypto")>();
	return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const server = await startTestServer();
const { clock } = server;
const PASSENGER = { passengerName: "Test Passenger", passengerPhone: "098765-43210" };

const setUp = async (tripFields = {}) => {
	const company = await companyWithChannel(server);
	const driver = await company.addMember("driver");
	const trip = await company.addTrip({ driverMemberId: driver.member.id, ...tripFields });
	const { stops } = await company.admin.call(tripEndpoints.read, { id: trip.id });
	const sellTo = (fields = {}, id = trip.id, seller = company.admin) =>
		seller.attempt(bookingEndpoints.sell, { id, body: { seats: 1, ...fields } });
	const found = async (query: object) =>
		(await company.admin.call(bookingEndpoints.list, { query })).items.map(({ id }) => id);
	return { ...company, driver, trip, stops, sellTo, found };
};

test("a sale keeps its passenger, seats and payment, and needs none of them", async () => {
	const { admin, sellTo } = await setUp();
	const { body } = await sellTo({ ...PASSENGER, seats: 2, seatNumbers: ["l 4", "U12"], payment: "upi" });
	expect(body).toMatchObject({
		passengerName: "Test Passenger",
		passengerPhone: "+919876543210",
		seatNumbers: ["L4", "U12"],
		payment: "upi",
	});
	expect(body.ticketNo).toMatch(/^[1-9]\d{7}$/);
	expect(await admin.call(bookingEndpoints.read, { id: body.id })).toEqual(body);
	expect((await sellTo({ passengerName: " ", passengerPhone: "" })).body).toMatchObject({
		passengerName: null,
		passengerPhone: null,
		seatNumbers: [],
		payment: null,
	});
	for (const bad of [
		{ passengerPhone: "98765" },
		{ seatNumbers: ["L1", "L2"] },
		{ seats: 2, seatNumbers: ["L1", "l1"] },
	])
		expect(Object.keys((await sellTo(bad)).body.fields!)).toEqual([Object.keys(bad).at(-1)]);
});

test("a ticket number that is taken is drawn again", async () => {
	const { sellTo } = await setUp();
	const draws = [7, 7, 8];
	vi.mocked(randomInt).mockImplementation(
		(count) => (count === TICKET_NUMBERS.count ? draws.shift() : 0) as never,
	);
	onTestFinished(() => void vi.mocked(randomInt).mockReset());
	expect([(await sellTo()).body.ticketNo, (await sellTo()).body.ticketNo]).toEqual(["10000007", "10000008"]);
});

test("racing sales of one seat sell it once, and cancelling frees it", async () => {
	const { admin, book, trip, sellTo } = await setUp();
	const tries = await Promise.all([
		sellTo({ seatNumbers: ["L4"] }),
		book(trip.id, { seatNumbers: ["l 4"] }),
		sellTo({ seatNumbers: ["l4"] }),
		book(trip.id, { seatNumbers: ["L4"] }),
	]);
	expect(tries.map(({ body }) => body.code).sort()).toEqual([
		"seat_taken",
		"seat_taken",
		"seat_taken",
		undefined,
	]);
	expect((await admin.call(tripEndpoints.read, { id: trip.id })).seatsSold).toBe(1);

	await admin.call(bookingEndpoints.cancel, { id: (await sellTo({ seatNumbers: ["L5"] })).body.id });
	expect((await sellTo({ seatNumbers: ["L5"] })).status).toBe(201);
});

test("a marketplace's repeat is the same booking, unless it names another passenger", async () => {
	const { book, trip } = await setUp();
	const sale = { ...PASSENGER, externalRef: "PNR1", seatNumbers: ["L4"] };
	const first = await book(trip.id, sale);
	expect((await book(trip.id, sale)).body).toEqual(first.body);
	expect((await book(trip.id, { ...sale, passengerName: "Other" })).body.code).toBe("external_ref_reused");
});

test("bookings are found by ticket, name, phone and reference, and filtered by date, route and seller", async () => {
	const { admin, book, addTrip, trip, sellTo, found } = await setUp();
	const later = await addTrip({ departAt: toIso(START + 2 * DAY) });
	const counter = (await sellTo(PASSENGER)).body;
	clock.now += MINUTE;
	const online = (await book(later.id, { externalRef: "TEST", passengerName: "Another Passenger" })).body;
	await (await setUp()).sellTo(PASSENGER);

	const spoken = `${counter.ticketNo.slice(0, 4)} ${counter.ticketNo.slice(4)}`;
	for (const q of [spoken, "+91 98765 43210", "3210", "passenger tes"])
		expect(await found({ q }), q).toEqual([counter.id]);
	for (const q of ["PASS", "test"]) expect(await found({ q }), q).toEqual([online.id, counter.id]);
	for (const q of ["%", "senger", "98765 43211"]) expect(await found({ q }), q).toEqual([]);
	const { nextCursor } = await admin.call(bookingEndpoints.list, { query: { q: "test", limit: 1 } });
	expect(await found({ q: "test", cursor: nextCursor })).toEqual([counter.id]);

	const { items: sellers } = await admin.call(bookingEndpoints.sellers);
	expect(sellers).toEqual([
		{ name: counter.soldBy, memberId: counter.soldByMemberId },
		{ name: "Marketplace", memberId: null },
	]);
	for (const query of [
		{ date: dayOf(START) },
		{ routeId: trip.routeId },
		{ soldByMemberId: counter.soldByMemberId },
	])
		expect(await found({ ...query, q: "passenger" })).toEqual([counter.id]);
	for (const query of [{ date: addDays(dayOf(START), 2) }, { marketplace: "MARKETPLACE" }])
		expect(await found(query)).toEqual([online.id]);
});

test("staff sell only once allowed, and only at the quoted price", async () => {
	const { admin, addMember, driver, trip, sellTo } = await setUp();
	const clerk = await addMember("staff");
	const allow = ({ member }: typeof clerk, canSell: boolean) =>
		admin.call(memberEndpoints.update, { id: member.id, body: { canSell } });
	const statusOf = async (seller: typeof clerk, fields = {}) =>
		(await sellTo(fields, trip.id, seller)).status;
	expect(await statusOf(clerk)).toBe(403);
	await allow(clerk, true);
	await allow(driver, true);
	expect([
		await statusOf(clerk),
		await statusOf(clerk, { farePaid: 1000 }),
		await statusOf(clerk, { farePaid: 999 }),
		await statusOf(driver),
	]).toEqual([201, 201, 403, 403]);
	expect(await admin.call(tripEndpoints.read, { id: trip.id })).toMatchObject({
		seatsSold: 2,
		revenue: 2000,
	});
	await allow(clerk, false);
	expect(await statusOf(clerk)).toBe(403);
});

test("the boarding list is by pickup, and a driver has it without fares from 12 hours before until the end", async () => {
	const { admin, driver, trip, stops, sellTo } = await setUp({ departAt: toIso(START + 13 * HOUR) });
	const { id } = trip;
	const second = (await sellTo({ ...PASSENGER, fromStopId: stops[1]!.id, payment: "on_boarding" })).body;
	const first = (await sellTo({ seats: 2 })).body;
	await admin.call(bookingEndpoints.cancel, { id: (await sellTo()).body.id });
	expect((await admin.call(boardingEndpoints.read, { id })).stops).toMatchObject([
		{ name: "Majestic", bookings: [{ ticketNo: first.ticketNo, seats: 2, boarded: false, toPay: 0 }] },
		{
			name: "Anantapur",
			bookings: [{ ticketNo: second.ticketNo, passengerPhone: "+919876543210", toPay: 1000 }],
		},
		{ name: "Kurnool", bookings: [] },
	]);

	const asDriver = () => driver.attempt(boardingEndpoints.read, { id });
	expect((await asDriver()).status).toBe(403);
	clock.now += HOUR;
	expect((await asDriver()).body.stops[1]!.bookings).toMatchObject([
		{ passengerName: "Test Passenger", paysOnBoarding: true },
	]);
	expect(JSON.stringify((await asDriver()).body)).not.toContain("toPay");
	await driver.call(tripEndpoints.end, { id, body: {} });
	expect((await asDriver()).status).toBe(403);
});

test("of two ticks the later stands, in whatever order they arrive, and only on the trip's own tickets", async () => {
	const { admin, driver, addTrip, trip, sellTo } = await setUp();
	const other = await addTrip();
	const [{ ticketNo }, foreign] = [(await sellTo()).body, (await sellTo({}, other.id)).body];
	const isBoarded = async (id: string) =>
		(await admin.call(boardingEndpoints.read, { id })).stops[0]!.bookings[0]!.boarded;
	const tick = (boarded: boolean, at: number) =>
		driver.call(boardingEndpoints.tick, {
			id: trip.id,
			body: { ticks: [ticketNo, foreign.ticketNo].map((ticketNo) => ({ ticketNo, boarded, at: toIso(at) })) },
		});
	await tick(true, START - MINUTE);
	await tick(false, START - 2 * MINUTE);
	expect([await isBoarded(trip.id), await isBoarded(other.id)]).toEqual([true, false]);
	await tick(false, START);
	expect(await isBoarded(trip.id)).toBe(false);
});

test("no table holds a name or a phone 90 days after the trip, and the booking stays", async () => {
	const { admin, channel, book, addTrip, trip } = await setUp();
	const secret = { passengerName: "Zyxwv Qutsr", passengerPhone: "9000011111" };
	const sold = await admin.call(
		bookingEndpoints.sell,
		{ id: trip.id, body: { seats: 1, ...secret } },
		{ "idempotency-key": "sale" },
	);
	await book(trip.id, secret);
	const coming = await book((await addTrip({ departAt: toIso(START + 30 * DAY) })).id, PASSENGER);
	const tablesWithSecret = async () =>
		Object.entries(await dumpTables(server.db)).flatMap(([name, rows]) =>
			/zyx|qutsr|9000011111/i.test(rows.join()) ? name : [],
		);
	const runJobsAt = async (now: number) => {
		clock.now = now;
		for (const job of jobs) await job.run(server.services);
	};

	await runJobsAt(START + 88 * DAY);
	expect(await tablesWithSecret()).toContain("passengers");
	await runJobsAt(START + 91 * DAY);
	const names = (await channel.call(channelEndpoints.bookings)).items.map(
		({ passengerName }) => passengerName,
	);
	expect(names.sort()).toEqual([coming.body.passengerName, null]);
	await runJobsAt(START + 92 * DAY);
	expect(await tablesWithSecret()).toEqual([]);
	expect((await dumpTables(server.db)).bookings!.join()).toContain(sold.ticketNo);
});

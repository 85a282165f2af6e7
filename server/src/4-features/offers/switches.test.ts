import { DAY, HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { and, eq, ne } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { notices } from "../../1-records/tables/notices";
import { offers } from "../../1-records/tables/offers";
import { trips } from "../../1-records/tables/trips";
import { ADVANCE_BOOKING, LAST_MINUTE, offerCalls } from "../../testing/offers";
import { START, startTestServer } from "../../testing/test-server";
import { offersOnForTrips } from "./queries";

const server = await startTestServer();
const { db, clock } = server;

const setUp = async () => {
	const company = await server.newCompany();
	const operatorId = company.operator.id;
	return {
		...company,
		...offerCalls(company.admin, START),
		operatorId,
		leaving: (hours: number, fields = {}) =>
			company.addTrip({ departAt: toIso(START + hours * HOUR), ...fields }),
		noticeTexts: async () =>
			(await db.select().from(notices).where(eq(notices.operatorId, operatorId)).orderBy(notices.id)).map(
				({ message }) => message,
			),
	};
};

test("check 5: the 28th seat of 40 stops the offer and keeps its own discount", async () => {
	const { addOffer, addTrip, readOffer, sell, fareOf, historyOf, noticeTexts, admin } = await setUp();
	const trip = await addTrip();
	await sell(trip, 16);
	const offer = await addOffer(LAST_MINUTE);
	await sell(trip, 11);
	expect((await readOffer(offer)).status).toBe("active");
	expect((await admin.call(dashboardEndpoints.read)).runningOffers).toBe(1);

	expect(await sell(trip, 1)).toMatchObject({ farePaid: 800, offerId: offer.id });
	expect(await readOffer(offer)).toMatchObject({
		status: "paused_auto",
		switches: { tripsInWindow: 1, tripsOn: 0 },
	});
	expect((await admin.call(dashboardEndpoints.read)).runningOffers).toBe(0);
	expect(await fareOf(trip)).toBe(1000);
	expect(await historyOf(offer)).toMatchObject([
		{ isOn: true, cause: "offer_saved", occupancyPct: 40 },
		{ isOn: false, cause: "booking", occupancyPct: 70, at: toIso(START) },
	]);
	expect(await noticeTexts()).toEqual([
		"Empty seats switched off for Bengaluru – Hyderabad, Wed 10 Mar, 16:00, at 70% sold.",
	]);
});

test("one full bus never pauses the offer on an empty one", async () => {
	const { addOffer, addTrip, readOffer, sell, operatorId } = await setUp();
	const [full, empty] = [await addTrip(), await addTrip()];
	const offer = await addOffer(LAST_MINUTE);
	await sell(full, 40);
	expect((await readOffer(offer)).status).toBe("active");
	expect(Object.fromEntries(await offersOnForTrips(db, { operatorId }, [full, empty], START))).toEqual({
		[full.id]: [],
		[empty.id]: [offer.id],
	});
});

test("a new threshold resets the switch; a new name, value or season, or a pause, does not", async () => {
	const { addOffer, addTrip, changeOffer, sell, fareOf, historyOf } = await setUp();
	const trip = await addTrip();
	const offer = await addOffer(LAST_MINUTE);
	await sell(trip, 22);
	await changeOffer(offer, {
		...LAST_MINUTE,
		name: "Renamed",
		value: 25,
		validTo: "2027-12-31",
		status: "paused",
	});
	await changeOffer(offer, { status: "active" });
	expect(await fareOf(trip)).toBe(750);
	await changeOffer(offer, { stopOccPct: 80 });
	expect(await fareOf(trip)).toBe(1000);
	expect((await historyOf(offer)).at(-1)).toMatchObject({
		isOn: false,
		cause: "offer_saved",
		occupancyPct: 55,
	});
});

test("a pause for one trip overrides the switch, and is in the history", async () => {
	const { admin, addOffer, addTrip, fareOf, historyOf } = await setUp();
	const [trip, other] = [await addTrip(), await addTrip()];
	const offer = await addOffer();
	const pause = (paused: boolean) =>
		admin.call(offerEndpoints.pauseForTrip, { id: offer.id, body: { tripId: trip.id, paused } });
	await pause(true);
	await pause(true);
	expect([await fareOf(trip), await fareOf(other)]).toEqual([1000, 900]);
	await pause(false);
	expect(await fareOf(trip)).toBe(900);
	expect(await historyOf(offer)).toMatchObject([
		{ isOn: false, cause: "by_hand" },
		{ isOn: true, cause: "by_hand" },
	]);
});

test("a smaller bus, by a swap or an edit, stops the offer", async () => {
	const { admin, addOffer, addTrip, addBus, sell, historyOf } = await setUp();
	const [swapped, edited] = [await addTrip(), await addTrip()];
	const offer = await addOffer(LAST_MINUTE);
	for (const trip of [swapped, edited]) await sell(trip, 21);
	await admin.call(tripEndpoints.update, {
		id: swapped.id,
		body: { busId: (await addBus({ seats: 30 })).id },
	});
	await admin.call(busEndpoints.update, { id: edited.busId, body: { seats: 30 } });
	expect((await historyOf(offer)).slice(2)).toMatchObject(
		[swapped, edited].map(({ id }) => ({ tripId: id, isOn: false, cause: "bus_change", occupancyPct: 70 })),
	);
});

test("saving over many trips raises no notice, and many windows opening together raise one", async () => {
	const { addOffer, leaving, noticeTexts, historyOf } = await setUp();
	for (const hours of [1, 2, 3, 13, 13, 13]) await leaving(hours);
	const offer = await addOffer(LAST_MINUTE);
	expect(await noticeTexts()).toEqual([]);
	clock.now += HOUR;
	await server.runJob("step-offers");
	await server.runJob("step-offers");
	expect(await noticeTexts()).toEqual(["Empty seats switched on for 3 trips."]);
	expect(await historyOf(offer)).toHaveLength(6);
});

test("a window, a switch and an expiry each mark the rows that the channel follows, and an idle run marks none", async () => {
	const { addOffer, leaving, sell } = await setUp();
	const trip = await leaving(49);
	const offer = await addOffer({ ...ADVANCE_BOOKING, validTo: "2027-03-12" });
	const stamps = async () => [
		(await db.select().from(trips).where(eq(trips.id, trip.id)))[0]!.changeId,
		(await db.select().from(offers).where(eq(offers.id, offer.id)))[0]!.changeId,
	];
	const marks = async (work: () => Promise<unknown>) => {
		const before = await stamps();
		await work();
		return (await stamps()).map((stamp, index) => stamp !== before[index]);
	};
	const jobAt = (hours: number) => () => {
		clock.now = START + hours * HOUR;
		return server.runJob("step-offers");
	};
	await jobAt(0)();
	expect(await marks(jobAt(0.5))).toEqual([false, false]);
	expect(await marks(() => sell(trip, 12))).toEqual([true, true]);
	expect(await marks(jobAt(1))).toEqual([true, true]);
	expect(await marks(jobAt(2))).toEqual([false, false]);
	expect((await marks(jobAt(62)))[1]).toBe(true);
});

describe("the edges", () => {
	test("the window's boundary belongs to Last Minute, and neither type applies after departure", async () => {
		const { addOffer, leaving, fareOf } = await setUp();
		const trip = await leaving(13);
		await addOffer(LAST_MINUTE);
		await addOffer({ ...ADVANCE_BOOKING, windowHours: 12 });
		const fares = [];
		for (const elapsed of [HOUR - 1, HOUR, 13 * HOUR, 13 * HOUR + 1]) {
			clock.now = START + elapsed;
			fares.push(await fareOf(trip));
		}
		expect(fares).toEqual([900, 800, 800, 1000]);
	});

	test("the season ends at midnight in India, with the server in another zone", async () => {
		expect(new Date(START).getTimezoneOffset()).not.toBe(-330);
		const { addOffer, addTrip, readOffer, fareOf } = await setUp();
		const lastMinuteOfDay = await addTrip({ departAt: "2027-03-10T23:59:00+05:30" });
		const midnight = await addTrip({ departAt: "2027-03-11T00:00:00+05:30" });
		const offer = await addOffer({ validTo: "2027-03-10" });
		const seenAt = async (time: string) => {
			clock.now = Date.parse(`${time}+05:30`);
			return [(await readOffer(offer)).status, await fareOf(lastMinuteOfDay), await fareOf(midnight)];
		};
		expect(await seenAt("2027-03-10T23:59:59.999")).toEqual(["active", 900, 1000]);
		expect(await seenAt("2027-03-11T00:00:00.000")).toEqual(["expired", 1000, 1000]);
	});

	test("29 of 50 seats reach a stop of 58, though 29 / 50 * 100 is less than 58 in floating point", async () => {
		const { addOffer, addTrip, addBus, sell, fareOf } = await setUp();
		const trip = await addTrip({ busId: (await addBus({ seats: 50 })).id });
		await addOffer({ ...LAST_MINUTE, stopOccPct: 58 });
		await sell(trip, 28);
		expect(await fareOf(trip)).toBe(800);
		await sell(trip, 1);
		expect(await fareOf(trip)).toBe(1000);
	});

	test("a window that has just opened counts before the job has run, also for a sale that passes the start", async () => {
		const { addOffer, leaving, sell, fareOf, historyOf } = await setUp();
		const [empty, halfFull] = [await leaving(13), await leaving(13)];
		await sell(halfFull, 22);
		const offer = await addOffer(LAST_MINUTE);
		clock.now += HOUR + 1000;
		expect([await fareOf(empty), await fareOf(halfFull)]).toEqual([800, 1000]);
		expect(await historyOf(offer)).toEqual([]);
		await sell(empty, 22);
		expect(await fareOf(empty)).toBe(800);
		expect(await historyOf(offer)).toMatchObject([{ isOn: true, cause: "clock", seatsSold: 0 }]);
	});

	test("after a day down, one run catches up and forgets the trips that have left", async () => {
		const { addOffer, leaving, readOffer, historyOf, operatorId } = await setUp();
		const [gone, , coming] = [await leaving(2), await leaving(20), await leaving(30)];
		const offer = await addOffer(LAST_MINUTE);
		const short = await addOffer({ validTo: "2027-03-10" });
		clock.now += DAY + MINUTE;
		await server.runJob("step-offers");

		expect(await historyOf(offer)).toMatchObject([
			{ tripId: gone.id },
			{ tripId: coming.id, isOn: true, cause: "clock" },
		]);
		expect((await readOffer(short)).status).toBe("expired");
		expect(
			await db
				.select()
				.from(trips)
				.where(and(eq(trips.operatorId, operatorId), ne(trips.switches, {}))),
		).toMatchObject([{ id: coming.id }]);
	});
});

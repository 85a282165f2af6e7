import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import type { FarePreview } from "@bus-console/domain/contract/fare-schemas";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { BULK_ADJUSTMENTS } from "@bus-console/domain/fares/adjustment";
import fc from "fast-check";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { CHENNAI_ROUTE, dayAfter, faredRoute } from "./testing/fared-route";

const server = await startTestServer();
type Company = Awaited<ReturnType<typeof faredRoute>>;
/** The call that saves a change, the call that previews it, and their request. */
type Change = (company: Company) => [Endpoint, Endpoint, object];

const amount = fc.oneof(
	fc.record({
		adjustment: fc.constantFrom(...BULK_ADJUSTMENTS),
		value: fc.integer({ min: 1, max: 60_00 }).map((n) => n / 100),
	}),
	fc.record({ adjustment: fc.constant("less_rupees"), value: fc.integer({ min: 300, max: 1100 }) }),
);
const dates = fc
	.tuple(fc.nat(5), fc.nat(6))
	.map(([start, length]) => ({ from: dayAfter(start), to: dayAfter(start + length) }));
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 });
const fare = fc.integer({ min: 400_00, max: 2500_00 }).map((paise) => paise / 100);
const merged = (...parts: fc.Arbitrary<object>[]) =>
	fc.tuple(...parts).map((values): object => Object.assign({}, ...values));

const demandSteps = fc.uniqueArray(
	fc.record({
		fromOccPct: fc.integer({ min: 1, max: 80 }),
		addPercent: fc.integer({ min: 1, max: 800 }).map((n) => n / 10),
	}),
	{ selector: (step) => step.fromOccPct, minLength: 1, maxLength: 5 },
);
const bulkTerms = merged(amount, dates, fc.record({ weekdays: fc.oneof(fc.constant([]), weekdays) }));
const anyChange = fc.oneof(
	merged(
		fc.oneof(amount, fc.record({ adjustment: fc.constant("set"), value: fare })),
		fc.oneof(fc.record({ weekdays }), merged(dates, fc.constant({ kind: "dated" }))),
	).map((terms): Change => ({ ruleBody }) => [
		fareRuleEndpoints.create,
		fareRuleEndpoints.previewCreate,
		{ body: ruleBody(terms) },
	]),
	bulkTerms.map((terms): Change => ({ bulkBody }) => [
		bulkChangeEndpoints.create,
		bulkChangeEndpoints.previewCreate,
		{ body: bulkBody(terms) },
	]),
	fc
		.record(
			{ fare, classFares: fare.map((rupees) => [{ type: "sleeper", ac: true, fare: rupees }]), demandSteps },
			{ requiredKeys: [] },
		)
		.map((body): Change => ({ id }) => [fareEndpoints.update, fareEndpoints.previewUpdate, { id, body }]),
);
const someChanges = fc.array(anyChange, { minLength: 2, maxLength: 4 });
const RUNS = { seed: 20270310, numRuns: 10 };

/** A week of trips in two classes, one of them with a hand-set fare, and one pair. */
const weekOfTrips = async () => {
	const company = await faredRoute(server);
	const buses = [await company.addBus(), await company.addBus({ type: "seater" })];
	const trips = [];
	for (let day = 0; day < 7; day++)
		trips.push(await company.tripOn(day, { busId: buses[day % 2]!.id, ...(day === 3 && { baseFare: 777 }) }));
	await company.setPair(0, 2, 655);
	return { company, trips };
};

/** The rule worked by hand, for a 40-seat bus. */
const stepped = (rupees: number, steps: { fromOccPct: number; addPercent: number }[], seatsSold: number) => {
	const [step] = steps
		.filter(({ fromOccPct }) => seatsSold * 2.5 >= fromOccPct)
		.sort((one, other) => other.fromOccPct - one.fromOccPct);
	return Math.round((rupees * (1000 + Math.round((step?.addPercent ?? 0) * 10))) / 1000);
};

const apply = async (company: Company, change: Change) => {
	const [save, , request] = change(company);
	const { status } = await company.admin.attempt(save, request as never);
	expect([200, 201, 422]).toContain(status);
	return status;
};

test("a preview equals the later charge, and refuses just what saving refuses", async () => {
	await fc.assert(
		fc.asyncProperty(someChanges, async (changes) => {
			const { company, trips } = await weekOfTrips();
			for (const [index, trip] of trips.entries()) await company.sell(trip, 1 + 5 * index);
			const expected = new Map(trips.map((trip) => [trip.id, trip.baseFare]));
			for (const change of changes) {
				const [, previewEndpoint, request] = change(company);
				const { status, body } = await company.admin.attempt(previewEndpoint, request as never);
				expect((await apply(company, change)) === 422).toBe(status === 422);
				for (const { id, before, after } of (body as unknown as FarePreview).trips ?? []) {
					expect(before).toBe(expected.get(id));
					expected.set(id, after);
				}
			}
			for (const { id } of trips) {
				const { farePaid, steps } = await company.admin.call(bookingEndpoints.sell, {
					id,
					body: { seats: 1 },
				});
				expect([farePaid, steps.at(-1)!.fare]).toEqual([expected.get(id), expected.get(id)]);
				expect(steps[0]!.label).toBe("Standard fare");
				expect(farePaid).toBeGreaterThanOrEqual(1);
			}
		}),
		RUNS,
	);
});

test("a previewed city fare is what each ride between those cities is then charged, in proportion and with its step", async () => {
	const RIDES = [
		{
			from: "Chennai",
			to: "Vellore",
			stops: [
				[0, 2],
				[1, 2],
			],
		},
		{
			from: "Chennai",
			to: "Hosur",
			stops: [
				[0, 3],
				[1, 3],
			],
		},
		{
			from: "Vellore",
			to: "Bengaluru",
			stops: [
				[2, 4],
				[2, 5],
			],
		},
	];
	const edits = fc.array(fc.tuple(fc.constantFrom(...RIDES), fc.option(fc.integer({ min: 1, max: 1000 }))), {
		minLength: 1,
		maxLength: 4,
	});
	await fc.assert(
		fc.asyncProperty(
			fc.array(edits, { minLength: 2, maxLength: 3 }),
			demandSteps,
			fc.integer({ min: 1, max: 30 }),
			async (rounds, steps, sold) => {
				const { admin, id, stopId, tripOn, sell, addRule } = await faredRoute(server, CHENNAI_ROUTE);
				await addRule();
				await admin.call(fareEndpoints.update, { id, body: { demandSteps: steps } });
				const friday = await tripOn(2);
				await sell(friday, sold);
				const expected = new Map(RIDES.map(({ from, to }) => [from + to, 1000]));
				for (const round of rounds) {
					const body = { fares: round.map(([{ from, to }, fare]) => ({ from, to, fare })) };
					for (const { from, to, before, after } of (
						await admin.call(fareEndpoints.previewCities, { id, body })
					).pairs) {
						expect(before).toBe(expected.get(from + to));
						expected.set(from + to, after);
					}
					await admin.call(fareEndpoints.updateCities, { id, body });
				}
				let seatsSold = sold;
				for (const { from, to, stops } of RIDES)
					for (const [pickup, drop] of stops) {
						const body = { seats: 1, fromStopId: stopId(pickup!), toStopId: stopId(drop!) };
						const { farePaid } = await admin.call(bookingEndpoints.sell, { id: friday.id, body });
						expect(farePaid).toBe(
							stepped(Math.round((expected.get(from + to)! * 6) / 5), steps, seatsSold++),
						);
					}
			},
		),
		RUNS,
	);
});

test("racing sales each pay the step that they were quoted, or are told that the price has changed", async () => {
	let refusals = 0;
	await fc.assert(
		fc.asyncProperty(
			demandSteps,
			fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 6, maxLength: 10 }),
			async (steps, parties) => {
				const { admin, book, id, stopId, tripOn, setCities } = await faredRoute(server, CHENNAI_ROUTE);
				await setCities({ from: "Chennai", to: "Vellore", fare: 355 });
				await admin.call(fareEndpoints.update, { id, body: { demandSteps: steps } });
				const trip = await tripOn(1);
				const buy = async (seats: number, index: number, expectedTotal = 355 * seats) => {
					const body = { seats, toStopId: stopId(2), expectedTotal };
					const reply = await (index % 2
						? book(trip.id, body)
						: admin.attempt(bookingEndpoints.sell, { id: trip.id, body }));
					if (reply.status === 201) {
						expect(reply.body.farePaid).toBe(expectedTotal);
						return reply.body;
					}
					refusals++;
					expect(reply.body.code).toBe("price_changed");
					return buy(seats, index, reply.body.quote.total);
				};
				const sold = await Promise.all(parties.map((seats, index) => buy(seats, index)));

				// Ids are made under the trip's lock, so they give the order in which the sales took effect.
				let seatsSold = 0;
				for (const { seats, farePaid } of sold.sort((one, other) => one.id.localeCompare(other.id))) {
					expect(farePaid).toBe(seats * stepped(355, steps, seatsSold));
					seatsSold += seats;
				}
			},
		),
		RUNS,
	);
	expect(refusals).toBeGreaterThan(0);
});

test("sold tickets never change, nor does the revenue of their trips", async () => {
	await fc.assert(
		fc.asyncProperty(someChanges, async (changes) => {
			const { company, trips } = await weekOfTrips();
			const { admin, stopId } = company;
			const sold = [];
			for (const [index, change] of changes.entries()) {
				const body = { seats: 2, toStopId: stopId(2 + (index % 2)) };
				sold.push(await admin.call(bookingEndpoints.sell, { id: trips[index]!.id, body }));
				await apply(company, change);
			}
			await company.setPair(0, 2, 100);
			for (const booking of sold) {
				await admin.call(tripEndpoints.update, { id: booking.tripId, body: { baseFare: 55 } });
				expect(await admin.call(bookingEndpoints.read, { id: booking.id })).toEqual(booking);
				expect((await admin.call(tripEndpoints.read, { id: booking.tripId })).revenue).toBe(booking.farePaid);
			}
		}),
		RUNS,
	);
});

test("undo restores every fare, as if the change had never been made, whatever was changed after it", async () => {
	const raise = merged(
		bulkTerms,
		fc.record({
			adjustment: fc.constantFrom("add_percent", "add_rupees"),
			value: fc.integer({ min: 1, max: 300 }),
			weekdays: fc.constant([]),
		}),
	);
	await fc.assert(
		fc.asyncProperty(anyChange, fc.oneof(raise, bulkTerms), someChanges, async (earlier, terms, later) => {
			const [undone, untouched] = [await weekOfTrips(), await weekOfTrips()];
			for (const { company } of [undone, untouched]) await apply(company, earlier);
			const { admin, bulkBody } = undone.company;
			const bulk = await admin.attempt(bulkChangeEndpoints.create, { body: bulkBody(terms) });
			fc.pre(bulk.status === 201);
			// A later change counts only where it is allowed both with and without the bulk change.
			for (const change of later) {
				const [, preview, request] = change(untouched.company);
				if ((await untouched.company.admin.attempt(preview, request as never)).status === 422) continue;
				if ((await apply(undone.company, change)) !== 422) await apply(untouched.company, change);
			}
			await admin.call(bulkChangeEndpoints.undo, { id: bulk.body.id });

			const quotes = ({ company, trips }: typeof undone) =>
				Promise.all(trips.map((trip) => company.quote(trip, 0, 2)));
			expect(await quotes(undone)).toEqual(await quotes(untouched));
		}),
		RUNS,
	);
});

test("sales that race a bulk change are each charged one whole price, with steps that lead to it", async () => {
	const { admin, addBulk, setPair, stopId, tripOn } = await faredRoute(server);
	const { id } = await tripOn(1);
	await setPair(0, 1, 400);
	const sell = () => admin.call(bookingEndpoints.sell, { id, body: { seats: 1, toStopId: stopId(1) } });
	const early = Array.from({ length: 8 }, sell);
	const change = addBulk({ value: 500 });
	const bookings = await Promise.all([...early, ...Array.from({ length: 8 }, sell)]);
	await change;
	for (const { steps } of bookings)
		expect([
			[1000, 400],
			[1000, 1500, 600],
		]).toContainEqual(steps.map((step) => step.fare));
});

import { HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { SEGMENTS } from "@bus-console/domain/contract/pricing";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import fc from "fast-check";
import { expect, test } from "vitest";

import { companyWithChannel, mirrorOf } from "../../testing/marketplace";
import { NaiveOffers, type NaiveTerms } from "../../testing/naive-offers";
import { offerCalls } from "../../testing/offers";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const SEEDS = Number(process.env.MODEL_SEEDS ?? 6);
const STEPS = 100;

const randomFrom = (seed: number) => {
	const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
	const between = (least: number, most: number) => least + (numbers.pop()! % (most - least + 1));
	return { between, pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)]! };
};

test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
	"the server agrees with a naive restatement of the rules, seed %i",
	async (seed) => {
		const { between, pick } = randomFrom(seed);
		const { admin, channel, addRoute, addBus, addTrip } = await companyWithChannel(server);
		const feed = mirrorOf(channel, "trips");
		let isJobOwed = false;
		const calls = offerCalls(admin, START);
		const model = new NaiveOffers(START);
		const routeIds = [(await addRoute({ fare: 999.5 })).id, (await addRoute({ fare: 120 })).id];
		const sales: { id: string; trip: (typeof model.trips)[number]; seats: number }[] = [];
		const log: string[] = [];

		const thresholds = () => ({ startOccPct: between(15, 40), stopOccPct: between(50, 75) });
		const season = () => ({
			validFrom: pick(["2027-03-01", "2027-03-01", "2027-03-11"]),
			validTo: pick(["2027-03-11", "2027-03-12", "2027-03-31", "2027-03-31"]),
			weekdays: pick([[], [], [3, 4], [4, 5, 6]]),
			blackoutDates: pick([[], [], ["2027-03-12"]]),
		});
		const scope = () => ({ routeIds: pick([[], [], [routeIds[0]!], [routeIds[1]!]]) });
		const addOffer = async (type: NaiveTerms["type"]) => {
			const isAutomatic = type === "last_minute" || type === "advance_booking";
			const valueKind = isAutomatic ? pick(["percent", "flat"] as const) : type;
			const terms: NaiveTerms = {
				type,
				valueKind,
				value: valueKind === "flat" ? pick([12, 99.95, 150]) : pick([10, 12.5, 33.33]),
				maxDiscount: valueKind === "flat" ? null : pick([null, 99.95]),
				segment: pick(isAutomatic ? ["all", "all", "women"] : SEGMENTS),
				status: pick(["active", "active", "active", "active", "paused", "draft"]),
				...season(),
				...scope(),
				...(isAutomatic
					? { ...thresholds(), windowHours: pick([6, 12, 24]) }
					: { startOccPct: null, stopOccPct: null, windowHours: null }),
				...(type === "advance_booking" && between(0, 1) === 0 && { startOccPct: null }),
			};
			model.addOffer((await calls.addOffer(terms)).id, terms);
		};
		const newTrip = async () => {
			const departAt = model.now + between(3, 27) * HOUR;
			const { id, routeId, seats, baseFare } = await addTrip({
				routeId: pick(routeIds),
				busId: (await addBus({ seats: between(8, 14) })).id,
				departAt: toIso(departAt),
			});
			model.trips.push({ id, routeId, departAt, seats, seatsSold: 0, fare: baseFare! });
		};
		const aTrip = () => pick(model.trips.slice(-2));

		const moves = {
			newTrip,
			newOffer: () => addOffer(pick(["flat", "percent", "last_minute", "advance_booking"])),
			sell: async () => {
				const [trip, seats, segment] = [aTrip(), between(1, 5), pick(SEGMENTS)];
				const { status, body } = await admin.attempt(bookingEndpoints.sell, {
					id: trip.id,
					body: { seats, segment },
				});
				expect(status).toBe(trip.seatsSold + seats > trip.seats ? 409 : 201);
				if (status === 409) return;
				const { offerId, paise } = model.price(trip, segment);
				expect([body.offerId, body.farePaid]).toEqual([offerId, (paise * seats) / 100]);
				trip.seatsSold += seats;
				sales.push({ id: body.id, trip, seats });
			},
			cancel: async () => {
				const [sale] = sales.splice(-between(1, 3), 1);
				if (!sale) return;
				await calls.cancel(sale);
				sale.trip.seatsSold -= sale.seats;
			},
			swapBus: async () => {
				const trip = aTrip();
				trip.seats = between(5, 24);
				const busId = (await addBus({ seats: trip.seats })).id;
				await admin.call(tripEndpoints.update, { id: trip.id, body: { busId, confirmFewerSeats: true } });
			},
			edit: async () => {
				const offer = pick(model.offers);
				const control = offer.windowHours === null ? [] : [thresholds(), { windowHours: pick([6, 12, 24]) }];
				const change = pick<Partial<NaiveTerms>>([
					...control,
					season(),
					scope(),
					{ value: between(5, 40) },
					{ status: pick(["active", "active", "paused", "draft"]) },
				]);
				await calls.changeOffer(offer, change);
				model.edit(offer, change);
			},
			pauseForTrip: async () => {
				const [offer, trip] = [pick(model.offers), aTrip()];
				if (!model.covers(offer, trip)) return;
				const paused = !offer.pausedOn.delete(trip.id);
				if (paused) offer.pausedOn.add(trip.id);
				else if (offer.type === "advance_booking") offer.isOn.set(trip.id, true);
				await admin.call(offerEndpoints.pauseForTrip, { id: offer.id, body: { tripId: trip.id, paused } });
			},
			// The model steps at once. The job runs only sometimes, which must make no difference to a price.
			jump: async () => {
				server.clock.now = model.now += pick([MINUTE, HOUR - MINUTE, HOUR, 2 * HOUR, 5 * HOUR]);
				isJobOwed = between(0, 1) > 0;
				if (!isJobOwed) await server.runJob("step-offers");
			},
		};
		const weighted = Object.entries({
			sell: 9,
			cancel: 6,
			jump: 4,
			edit: 3,
			swapBus: 4,
			newTrip: 2,
			newOffer: 1,
			pauseForTrip: 1,
		}).flatMap(([name, weight]) => Array<keyof typeof moves>(weight).fill(name as keyof typeof moves));

		for (const type of ["last_minute", "advance_booking", "last_minute", "percent"] as const)
			await addOffer(type);
		await newTrip();
		await newTrip();
		for (let step = 0; step < STEPS; step++) {
			model.step();
			const name = pick(weighted);
			log.push(name);
			await moves[name]();
			model.step();

			const after = `after ${log.join(" ")}`;
			const { items } = await admin.call(offerEndpoints.list);
			expect(
				items.toReversed().map(({ status }) => status),
				after,
			).toEqual(model.offers.map((offer) => model.status(offer)));
			for (const trip of model.trips.slice(-2)) {
				const segment = pick(SEGMENTS);
				const quote = await admin.call(bookingEndpoints.quote, { id: trip.id, query: { segment } });
				const { offerId, paise } = model.price(trip, segment);
				expect([quote.offerId, quote.fare], after).toEqual([offerId, paise / 100]);
				const standings = (await admin.call(offerEndpoints.ofTrip, { id: trip.id })).items;
				expect(
					standings
						.filter(({ state }) => state === "on")
						.map(({ id }) => id)
						.sort(),
					after,
				).toEqual(
					model
						.inForce(trip)
						.map(({ id }) => id)
						.sort(),
				);
			}

			// What only the clock changes reaches the feed with the job. Everything else does at once.
			await feed.sync();
			for (const trip of model.trips.filter(({ departAt }) => departAt > model.now)) {
				const { seats, seatsSold, offers } = feed.records.get(trip.id)!;
				expect({ seats, seatsSold }, after).toEqual({ seats: trip.seats, seatsSold: trip.seatsSold });
				if (!isJobOwed)
					expect(
						offers.map(({ id }) => id),
						after,
					).toEqual(model.inForce(trip).map(({ id }) => id));
			}
		}
		const history = (await Promise.all(model.offers.map(calls.historyOf))).flat();
		expect(history.length, "the run moved switches").toBeGreaterThan(0);
	},
);

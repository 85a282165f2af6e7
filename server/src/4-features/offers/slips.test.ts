import { addDays, DAY, dayOf, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { offerSwitches } from "../../1-records/tables/offers";
import { channelClientFor } from "../../testing/sample-callers";
import { ADVANCE_BOOKING, LAST_MINUTE, offerCalls } from "../../testing/offers";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const setUp = async () => {
	const company = await server.newCompany();
	const { admin } = company;
	const calls = offerCalls(admin, START);
	return {
		...company,
		...calls,
		preview: (fields = {}) => admin.call(offerEndpoints.preview, { body: calls.offerBody(fields) }),
		offersOf: async ({ id }: { id: string }) => (await admin.call(offerEndpoints.ofTrip, { id })).items,
		pauseFor: (offer: { id: string }, trip: { id: string }, paused: boolean) =>
			admin.call(offerEndpoints.pauseForTrip, { id: offer.id, body: { tripId: trip.id, paused } }),
		storyOf: async ({ id }: { id: string }) =>
			(await admin.call(offerEndpoints.history, { id })).items
				.map(
					(entry) =>
						`${"tripId" in entry ? "trip" : "offer"} ${entry.action ?? "went"} ${entry.isOn ? "on" : "off"}`,
				)
				.toReversed(),
	};
};

test("an offer that skips festival days leaves and rejoins a trip as its fare rule comes and goes, in the feed too", async () => {
	const { admin, operator, addTrip, addOffer, readOffer, fareOf, preview } = await setUp();
	const channel = await channelClientFor(server, operator.id);
	const trip = await addTrip({ departAt: toIso(START + 9 * DAY) });
	const terms = { ...ADVANCE_BOOKING, skipFestivalDays: true };
	const offer = await addOffer(terms);
	expect(offer.summary).toContain("except festival days");
	expect((await addOffer({ status: "draft" })).skipFestivalDays).toBe(false);
	let feed = await channel.call(channelEndpoints.trips);
	const offersInFeed = async () => {
		feed = await channel.call(channelEndpoints.trips, { query: { syncCursor: feed.syncCursor } });
		return feed.items.map(({ offers }) => offers.length);
	};

	const day = dayOf(START + 9 * DAY);
	const rule = {
		routeIds: [trip.routeId],
		name: "Ugadi",
		kind: "dated",
		from: day,
		to: day,
		adjustment: "add_percent",
		value: 50,
	};
	const { items } = await admin.call(fareRuleEndpoints.create, { body: rule as never });
	expect([await fareOf(trip), await offersInFeed()]).toEqual([1500, [0]]);
	expect((await readOffer(offer)).switches).toEqual({ tripsInWindow: 0, tripsOn: 0 });
	expect([(await preview(terms)).tripsReached, (await preview(ADVANCE_BOOKING)).tripsReached]).toEqual([
		0, 1,
	]);

	await admin.call(fareRuleEndpoints.remove, { id: items[0].id });
	expect([await fareOf(trip), await offersInFeed()]).toEqual([900, [1]]);
});

test("the preview cautions against halving a fare and against a season that is over, with or without trips", async () => {
	const { addRoute, preview } = await setUp();
	expect((await preview({ value: 100 })).cautions).toEqual(["It takes half the fare or more."]);
	await addRoute();
	expect((await preview({ type: "flat", value: 500 })).cautions).toEqual([
		"It takes half the fare or more: ₹1,000 becomes ₹500.",
	]);
	expect((await preview({ value: 49 })).cautions).toEqual([]);
	expect((await preview({ value: 80, maxDiscount: 200 })).cautions).toEqual([]);
	const yesterday = addDays(dayOf(START), -1);
	expect((await preview({ validFrom: yesterday, validTo: yesterday })).cautions).toEqual([
		"This offer can never apply: its season is over.",
	]);
});

test("the preview counts only trips where a passenger would get the offer, and a trip lists its paused offers", async () => {
	const { addTrip, addOffer, changeOffer, preview, offersOf } = await setUp();
	const trip = await addTrip();
	const offer = await addOffer({ value: 20 });
	expect(await preview({ value: 10 })).toMatchObject({ tripsReached: 1, tripsOn: 0, tripsBeaten: 1 });
	expect(await preview({ value: 20, offerId: offer.id })).toMatchObject({ tripsOn: 1 });
	await changeOffer(offer, { status: "paused" });
	expect(await preview({ value: 20, offerId: offer.id })).toMatchObject({
		tripsOn: 0,
		trips: [{ state: "paused" }],
	});
	expect(await offersOf(trip)).toMatchObject([{ reason: "The offer is paused" }]);
});

test("an offer whose only route is archived names it, and is no longer active", async () => {
	const { admin, addRoute, addOffer, readOffer } = await setUp();
	const route = await addRoute();
	const offer = await addOffer({ routeIds: [route.id] });
	await admin.call(routeEndpoints.remove, { id: route.id });
	expect(await readOffer(offer)).toMatchObject({
		status: "paused_auto",
		archivedRoutes: [{ id: route.id, label: "Bengaluru – Hyderabad" }],
	});
	expect((await admin.call(offerEndpoints.list, { query: { status: "active" } })).items).toEqual([]);
});

test("history holds pauses and resumes, and no switch that gave nobody a discount", async () => {
	const { addTrip, addOffer, changeOffer, sell, cancel, pauseFor, storyOf, historyOf } = await setUp();
	const trip = await addTrip();
	const offer = await addOffer(LAST_MINUTE);
	const booking = await sell(trip, 28);
	await changeOffer(offer, { status: "paused" });
	await cancel(booking);
	const untilPaused = ["trip went on", "trip went off", "offer paused off"];
	expect(await storyOf(offer)).toEqual(untilPaused);

	await changeOffer(offer, { status: "active" });
	await pauseFor(offer, trip, true);
	await sell(trip, 28);
	await pauseFor(offer, trip, false);
	expect(await storyOf(offer)).toEqual([
		...untilPaused,
		"offer resumed on",
		"trip went on",
		"trip paused off",
		"trip resumed off",
	]);
	expect(await historyOf(offer)).toHaveLength(5);
});

test("Advance Booking that was stopped by a mistaken sale can be switched on again, but not while past its stop", async () => {
	const { addTrip, addOffer, sell, cancel, fareOf, pauseFor, offersOf, storyOf } = await setUp();
	const trip = await addTrip({ departAt: toIso(START + 9 * DAY) });
	const offer = await addOffer(ADVANCE_BOOKING);
	const mistake = await sell(trip, 12);
	await pauseFor(offer, trip, false);
	expect([await fareOf(trip), await offersOf(trip)]).toMatchObject([1000, [{ isOnIfResumed: false }]]);
	await cancel(mistake);
	expect([await fareOf(trip), await offersOf(trip)]).toMatchObject([1000, [{ isOnIfResumed: true }]]);
	await pauseFor(offer, trip, false);
	expect(await fareOf(trip)).toBe(900);
	expect(await storyOf(offer)).toEqual(["trip went off", "trip resumed on"]);
});

test("a flat offer on a short ride says what it takes off, and a demand step does not change that", async () => {
	const { admin, addRoute, addTrip, addOffer, sell, offerBody } = await setUp();
	const { id: routeId, stops } = await addRoute();
	const [from, to] = [stops[0]!.id, stops[1]!.id];
	await admin.call(fareEndpoints.updatePairs, { id: routeId, body: { fares: { [from]: { [to]: 400 } } } });
	await admin.call(fareEndpoints.update, {
		id: routeId,
		body: { demandSteps: [{ fromOccPct: 50, addPercent: 25 }] },
	});
	const trip = await addTrip({ routeId });
	await sell(trip, 20);
	const terms = { name: "Hundred", type: "flat", value: 100 } as const;
	const offer = await addOffer(terms);
	const lastStep = async (query = {}) =>
		(await admin.call(bookingEndpoints.quote, { id: trip.id, query })).steps.at(-1);
	expect(await lastStep()).toMatchObject({ label: "Hundred: ₹100 off", fare: 1150 });
	expect(await lastStep({ toStopId: to })).toMatchObject({
		label: "Hundred: ₹100 off the whole way, ₹40 for this ride",
		fare: 460,
	});
	await sell(trip, 1, { toStopId: to });
	const replay = await admin.call(offerEndpoints.replay, {
		body: { ...offerBody(terms), offerId: offer.id },
	});
	expect(replay.discountGiven).toBe(20 * 100 + 40);
});

test("a long repeat under many offers leaves its switches to the job, and is priced right meanwhile", async () => {
	const { admin, operator, addBus, addRoute, addOffer, fareOf } = await setUp();
	for (let count = 0; count < 20; count++)
		await addOffer({ ...LAST_MINUTE, windowHours: 8760, validTo: "2027-12-31" });
	const body = {
		busId: (await addBus()).id,
		routeId: (await addRoute()).id,
		departAt: toIso(START + DAY),
		repeatUntil: addDays(dayOf(START), 90),
	};
	const { items } = await admin.call(tripEndpoints.create, { body });
	const written = () =>
		server.db.select().from(offerSwitches).where(eq(offerSwitches.operatorId, operator.id));
	expect([await fareOf(items[89]!), await written()]).toEqual([800, []]);
	await server.runJob("step-offers");
	expect(await written()).toHaveLength(1800);
});

import { addDays, DAY, dayOf, HOUR } from "@bus-console/domain/calendar";
import { fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { paceEndpoints } from "@bus-console/domain/contract/pace";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { offerCalls } from "../../testing/offers";
import { routeWithPast } from "../../testing/past-trips";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

test("a trip gets its pace as soon as its route's fifth trip has ended, and a festival day does not share it", async () => {
	const company = await server.newCompany();
	const { route, schedule, run } = await routeWithPast(server, company);
	const coming = await schedule(START + 11 * DAY + 6 * HOUR);
	await company.sell(coming, 8);
	const paceOf = ({ id }: { id: string }) => company.admin.call(paceEndpoints.ofTrip, { id });

	const first = await run(14, 18);
	for (let count = 1; count < 4; count++) await run(14, 18);
	const none = { usualSeatsByNow: null, forecastSeats: null, lowSeats: null, highSeats: null, curve: [] };
	expect(await paceOf(coming)).toMatchObject({ ...none, basedOnTrips: 4 });
	await run(14, 18);
	const pace = await paceOf(coming);
	expect(pace).toMatchObject({ usualSeatsByNow: 14, forecastSeats: 26, mark: "behind", basedOnTrips: 5 });
	expect(pace.curve.at(-1)).toMatchObject({ hoursBefore: 0, usual: 32 });
	expect(await paceOf(first)).toMatchObject(none);

	const day = coming.departAt.slice(0, 10);
	await company.admin.call(fareRuleEndpoints.create, {
		body: {
			routeIds: [route.id],
			name: "Ugadi",
			kind: "dated",
			from: day,
			to: day,
			adjustment: "add_percent",
			value: 40,
		},
	});
	expect(await paceOf(coming)).toMatchObject({ ...none, basedOnTrips: 0, comparedWith: "festival_days" });
});

test("the planner gives the fare that a passenger would pay now, and pages through routes that have trips", async () => {
	const company = await server.newCompany();
	const { admin } = company;
	const { addOffer, fareOf } = offerCalls(admin, START);
	const trip = await company.addTrip();
	const chennai = await company.addRoute({ destination: "Chennai" });
	const later = await company.addTrip({
		routeId: chennai.id,
		departAt: `${addDays(dayOf(START), 13)}T23:59:00+05:30`,
	});
	await company.addTrip({ routeId: chennai.id, departAt: `${addDays(dayOf(START), 14)}T00:00:00+05:30` });
	await admin.call(tripEndpoints.cancel, { id: (await company.addTrip()).id, body: {} });
	await (await server.newCompany()).addTrip();

	await admin.call(fareEndpoints.update, {
		id: trip.routeId,
		body: { demandSteps: [{ fromOccPct: 50, addPercent: 20 }] },
	});
	await company.sell(trip, 20);
	await addOffer({ name: "Flat", type: "flat", value: 100 });
	await addOffer({ name: "Seniors", value: 25, segment: "senior" });
	await addOffer({ name: "Students", value: 1, segment: "student" });

	const first = await admin.call(paceEndpoints.planner, { query: { limit: 1 } });
	expect(first.items).toMatchObject([{ id: chennai.id, trips: [{ id: later.id, fare: 900 }] }]);
	const second = await admin.call(paceEndpoints.planner, { query: { limit: 1, cursor: first.nextCursor! } });
	expect(second).toMatchObject({
		nextCursor: null,
		items: [
			{
				trips: [
					{ seatsSold: 20, fareBeforeOffer: 1200, fare: 1100, offerName: "Flat", segmentOffers: ["Seniors"] },
				],
			},
		],
	});
	expect(await fareOf(trip)).toBe(1100);
	const routesOf = async (query: object) =>
		(await admin.call(paceEndpoints.planner, { query })).items.map(({ id }) => id);
	expect(await routesOf({ days: 1 })).toEqual([trip.routeId]);
	expect(await routesOf({ q: "chen" })).toEqual([chennai.id]);
});

import { addDays, dayOf, instantOn, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { START, type TestServer } from "../../../testing/test-server";

/** Day 0 is a Wednesday, so 2 is a Friday and 4 a Sunday. */
export const dayAfter = (days: number) => addDays(dayOf(START), days);

export const WEEKEND = {
	name: "Weekend",
	kind: "weekday",
	weekdays: [0, 5],
	adjustment: "add_percent",
	value: 20,
};

/** A company with one ₹1,000 route of four stops, and shortcuts for its fares. */
export const faredRoute = async (server: TestServer) => {
	const company = await server.newCompany();
	const { admin } = company;
	const route = await company.addRoute();
	const { id } = route;
	const stopId = (position: number) => route.stops[position]!.id;
	const ruleBody = (terms: object) => ({ routeIds: [id], ...WEEKEND, ...terms }) as never;
	const bulkBody = (terms: object) =>
		({
			routeIds: [id],
			name: "Diesel",
			from: dayAfter(0),
			to: dayAfter(30),
			adjustment: "add_rupees",
			value: 50,
			...terms,
		}) as never;
	const pairsBody = (from: number, to: number, fare: number | null) => ({
		fares: { [stopId(from)]: { [stopId(to)]: fare } },
	});

	return {
		...company,
		route,
		id,
		stopId,
		ruleBody,
		bulkBody,
		pairsBody,
		tripOn: (days: number, fields = {}) =>
			company.addTrip({ routeId: id, departAt: toIso(instantOn(dayAfter(days), "21:30")), ...fields }),
		addRule: async (terms = {}) =>
			(await admin.call(fareRuleEndpoints.create, { body: ruleBody(terms) })).items[0]!,
		addBulk: (terms = {}) => admin.call(bulkChangeEndpoints.create, { body: bulkBody(terms) }),
		setPair: (from: number, to: number, fare: number | null) =>
			admin.call(fareEndpoints.updatePairs, { id, body: pairsBody(from, to, fare) }),
		fareOf: async (trip: { id: string }) => (await admin.call(tripEndpoints.read, { id: trip.id })).baseFare,
		quote: (trip: { id: string }, from = 0, to = 3) =>
			admin.call(bookingEndpoints.quote, {
				id: trip.id,
				query: { fromStopId: stopId(from), toStopId: stopId(to) },
			}),
	};
};

import { addDays, dayOf, instantOn, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { bulkChangeEndpoints, fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { companyWithChannel } from "../../../testing/marketplace";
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

const stop = (name: string, kind: string, offsetMin: number, lat: number, lng: number) => ({
	name,
	kind,
	offsetMin,
	lat,
	lng,
});

/** Six stops in four cities. */
export const CHENNAI_ROUTE = {
	origin: "Chennai",
	destination: "Bengaluru",
	distanceKm: 350,
	durationMin: 420,
	fare: 1000,
	stops: [
		stop("Koyambedu", "pickup", 0, 13.0694, 80.2055),
		stop("Porur", "pickup", 30, 13.0382, 80.1565),
		stop("Vellore", "both", 160, 12.9165, 79.1325),
		stop("Hosur", "drop", 340, 12.7365, 77.8326),
		stop("Madiwala", "drop", 400, 12.9226, 77.6174),
		stop("Majestic", "drop", 420, 12.9767, 77.5713),
	],
};

/** A company with one ₹1,000 route, of four stops unless given, and shortcuts for its fares. */
export const faredRoute = async (server: TestServer, fields = {}) => {
	const company = await companyWithChannel(server);
	const { admin } = company;
	const route = await company.addRoute(fields);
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
		setCities: (...fares: { from: string; to: string; fare: number | null }[]) =>
			admin.call(fareEndpoints.updateCities, { id, body: { fares } }),
		setSteps: (...steps: [fromOccPct: number, addPercent: number][]) =>
			admin.call(fareEndpoints.update, {
				id,
				body: { demandSteps: steps.map(([fromOccPct, addPercent]) => ({ fromOccPct, addPercent })) },
			}),
		fareOf: async (trip: { id: string }) => (await admin.call(tripEndpoints.read, { id: trip.id })).baseFare,
		quote: (trip: { id: string }, from = 0, to = 3) =>
			admin.call(bookingEndpoints.quote, {
				id: trip.id,
				query: { fromStopId: stopId(from), toStopId: stopId(to) },
			}),
	};
};

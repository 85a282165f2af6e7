import { DAY, HOUR, toIso } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import type { Company } from "./company";
import type { TestServer } from "./test-server";

/** A route whose trips are run one after another through the API, moving the clock on. */
export const routeWithPast = async (server: TestServer, company: Company) => {
	const [route, bus] = [await company.addRoute(), await company.addBus()];
	const schedule = (departAt: number) =>
		company.addTrip({ routeId: route.id, busId: bus.id, departAt: toIso(departAt) });
	/** It sells `early` seats 30 hours before it leaves and `late` more 5 hours before, and takes two days in all. */
	const run = async (early: number, late: number) => {
		const start = server.clock.now;
		const trip = await schedule(start + 30 * HOUR);
		await company.sell(trip, early);
		server.clock.now = start + 25 * HOUR;
		if (late > 0) await company.sell(trip, late);
		server.clock.now = start + 30 * HOUR;
		await company.admin.call(tripEndpoints.start, { id: trip.id, body: {} });
		server.clock.now = start + 40 * HOUR;
		await company.admin.call(tripEndpoints.end, { id: trip.id, body: {} });
		server.clock.now = start + 2 * DAY;
		return trip;
	};
	return { route, schedule, run };
};

import { HOUR, toIso } from "@bus-console/domain/calendar";
import { holdEndpoints } from "@bus-console/domain/contract/holds";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

test.each([
	[-10, false],
	[-9.99, true],
	[9.99, true],
	[10, false],
])(
	"%s hours from a ten-hour trip, its bus is held exactly when scheduling would refuse it",
	async (hours, isHeld) => {
		const company = await server.newCompany();
		const { id, busId, routeId } = await company.addTrip({ departAt: toIso(START + 24 * HOUR) });
		const departAt = toIso(START + Math.round((24 + hours) * 60) * 60_000);
		const { items } = await company.admin.call(holdEndpoints.list, { query: { departAt, durationMin: 600 } });
		expect(items).toMatchObject(isHeld ? [{ tripId: id, busId, route: "Bengaluru – Hyderabad" }] : []);
		const { status } = await company.admin.attempt(tripEndpoints.create, {
			body: { busId, routeId, departAt },
		});
		expect(status).toBe(isHeld ? 422 : 201);
	},
);

import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { afterAll, expect, test } from "vitest";

import { HYDERABAD_ROUTE } from "../../testing/company";
import { startOsrmMock } from "../../testing/osrm-mock";
import { startTestServer } from "../../testing/test-server";

const osrm = await startOsrmMock();
afterAll(osrm.stop);
const { admin } = await (await startTestServer({ ROUTING_URL: osrm.url })).newCompany();
const estimate = () => admin.attempt(stopEndpoints.estimate, { body: { stops: HYDERABAD_ROUTE.stops } });

test("OSRM is asked in longitude-first order, and its road is thinned and timed for a bus", async () => {
	osrm.behaviour = "route";
	const { body } = await estimate();
	expect(osrm.requests.at(-1)).toContain("/route/v1/driving/77.571300,12.976700;");
	expect(body).toMatchObject({ source: "osrm", distanceKm: 600, durationMin: 738 });
	expect(body.roadLine).toHaveLength(7);
});

test.each([
	[{ status: 400, body: '{"code":"NoRoute"}' }, "no road between"],
	[
		{
			status: 400,
			body: '{"code":"NoSegment","message":"Could not find a matching segment for coordinate 2"}',
		},
		"stop 3",
	],
	[{ status: 400, body: '{"code":"TooBig"}' }, "this many stops"],
	[{ status: 200, body: '{"code":"Ok","routes":[]}' }, "could not work out"],
	[{ status: 502, body: "<html>Bad gateway</html>" }, "cannot be reached"],
	["drop", "cannot be reached"],
])("%j is a 503 with its reason, never a silent estimate", async (behaviour, reason) => {
	osrm.behaviour = behaviour;
	expect(await estimate()).toMatchObject({ status: 503, body: { message: expect.stringContaining(reason) } });
});

import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { rowsOf } from "../platform/database/database";
import { companyWithChannel } from "../testing/marketplace";
import { startTestServer } from "../testing/test-server";
import { fillStopCities } from "./stop-cities";

const server = await startTestServer();

test("a route stored by 0.2.0 gets its stops' cities, and still matches under a town's old and new names", async () => {
	const company = await companyWithChannel(server);
	const { id } = await company.addRoute();
	const stops = [
		{ name: "Ramanagara", lat: 12.7218, lng: 77.2815 },
		{ name: "Madiwala", lat: 12.9226, lng: 77.6174 },
		{ name: "Hebbal", lat: 13.0358, lng: 77.597 },
		{ name: "Bus stand", lat: 17.675, lng: 75.9 },
	].map((stop, order) => ({
		...stop,
		id: crypto.randomUUID(),
		kind: "both",
		offsetMin: order * 60,
		landmark: "",
		order,
	}));
	const cities = sql`origin = 'Ramanagara', destination = 'Sholapur', route_key = 'ramanagara|>sholapur|maharashtra'`;
	await server.db.execute(
		sql`update routes set ${cities}, origin_state = null, destination_state = 'Maharashtra' where id = ${id}`,
	);
	await server.db.execute(
		sql`update route_plans set ${cities}, stops = ${JSON.stringify(stops)}::text::jsonb where route_id = ${id}`,
	);

	await fillStopCities((query) => rowsOf(server.db, query));

	const route = await company.admin.call(routeEndpoints.read, { id });
	expect(route.stops).toEqual(
		["Ramanagara", "Bengaluru", "Bengaluru", "Solapur"].map((city, at) => ({
			...stops[at],
			city,
			haltMin: 0,
			approximate: at === 0,
		})),
	);
	await company.addTrip({ routeId: id });
	for (const [origin, destination] of [
		["Ramanagara", "Solapur"],
		["Closepet", "Sholapur"],
	])
		expect(
			(await company.channel.call(channelEndpoints.trips, { query: { origin, destination } })).items,
		).toHaveLength(1);
	const back = await company.admin.call(routeEndpoints.makeReturn, { id });
	expect([back.origin, back.returnRouteId]).toEqual(["Solapur", id]);
	expect((await company.admin.call(routeEndpoints.list, { query: { q: "Solapur" } })).items).toHaveLength(2);
});

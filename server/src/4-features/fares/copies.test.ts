import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

test("a return mirrors the pair fares and a duplicate repeats them, each as its own", async () => {
	const { admin, addRoute } = await server.newCompany();
	const { id, stops } = await addRoute();
	await admin.call(fareEndpoints.updatePairs, {
		id,
		body: { fares: { [stops[0]!.id]: { [stops[1]!.id]: 400 } } },
	});
	const back = await admin.call(routeEndpoints.makeReturn, { id, body: {} } as never);
	const copy = await admin.call(routeEndpoints.duplicate, { id, body: {} } as never);
	await admin.call(routeEndpoints.update, { id, body: { fare: 2000 } });

	const pairsOf = async (route) => {
		const nameOf = (stopId: string) => route.stops.find((stop) => stop.id === stopId).name;
		const { fares } = await admin.call(fareEndpoints.readPairs, { id: route.id });
		return Object.entries(fares).flatMap(([from, drops]) =>
			Object.entries(drops).map(([to, fare]) => [nameOf(from), nameOf(to), fare]),
		);
	};
	expect(await pairsOf({ id, stops })).toEqual([["Majestic", "Anantapur", 800]]);
	expect(await pairsOf(back)).toEqual([["Anantapur", "Majestic", 400]]);
	expect(await pairsOf(copy)).toEqual([["Majestic", "Anantapur", 400]]);
});

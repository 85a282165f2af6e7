import { DAY } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { START, startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";

const server = await startTestServer();

test("a route's nickname is in its label wherever it is named", async () => {
	const { admin, channel, addRoute, runTrip, report } = await createTrader(server);
	const route = await addRoute({ nickname: "Express" });
	for (let week = 0; week < 5; week++) {
		server.clock.now = START + week * 7 * DAY;
		const { id } = await runTrip(route.id, 1, 900);
		await channel.call(reviewEndpoints.push, { body: { externalRef: id, tripId: id, rating: 5 } });
	}

	const lists = [
		tripEndpoints.list,
		bookingEndpoints.list,
		reviewEndpoints.list,
		insightEndpoints.benchmark,
		insightEndpoints.bestRoutes,
	];
	const labels = [];
	for (const list of lists) labels.push(routeLabel((await admin.call(list)).items[0]!));
	for (const groupBy of [undefined, "route"] as const)
		labels.push((await report({ type: "trip_details", groupBy }))[0]!.route);
	expect(labels).toEqual(Array(7).fill("Bengaluru – Hyderabad (Express)"));
});

import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

test.each([
	[
		["Varanasi", "Aurangabad", "Dhanbad"],
		["Uttar Pradesh", "Bihar", "Jharkhand"],
	],
	[
		["Pune", "Aurangabad", "Nagpur"],
		["Maharashtra", "Maharashtra", "Maharashtra"],
	],
	[
		["Varanasi", "Aurangabad"],
		["Uttar Pradesh", "Maharashtra"],
	],
	[
		["Majestic", "Our own dhaba", "Kurnool"],
		["Bengaluru – Hyderabad", undefined, "Bengaluru – Hyderabad"],
	],
])("the imported list %j is offered places in %j", async (names, details) => {
	const { admin, addRoute } = await server.newCompany();
	await addRoute();
	const { stops } = await admin.call(stopEndpoints.parse, { body: names.join("\n") });
	expect(stops.map(({ suggestion }) => suggestion?.detail)).toEqual(details);
});

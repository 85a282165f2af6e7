import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { dumpTables } from "../../testing/table-dump";
import { startTestServer } from "../../testing/test-server";
import { restoreBackup } from "./restore-backup";

// A backup of the sample fleet in each released format. Add one with every release that adds a migration.
const FOLDER = join(import.meta.dirname, "releases");
const releases = [];
for (const name of readdirSync(FOLDER)) releases.push({ name, server: await startTestServer() });

const rowCountsIn = (file: string) => {
	const counts: Record<string, number> = {};
	let table = "";
	for (const line of gunzipSync(readFileSync(file)).toString().trim().split("\n").slice(1)) {
		if (line.startsWith('"')) counts[(table = JSON.parse(line))] = 0;
		else counts[table]!++;
	}
	return counts;
};

test.each(releases)("$name opens whole, and its company carries on", async ({ name, server }) => {
	await restoreBackup(server.services.database, join(FOLDER, name));
	const restored = Object.entries(await dumpTables(server.db)).map(([table, rows]) => [table, rows.length]);
	// These two tables' rows are now part of the trips'.
	const { trip_offers, trip_announcements, ...counts } = rowCountsIn(join(FOLDER, name));
	expect(Object.fromEntries(restored)).toMatchObject(counts);

	const admin = await server.signIn("admin1@sample.example");
	const route = (await admin.call(routeEndpoints.list)).items.find(
		({ destination }) => destination === "Hyderabad",
	)!;
	expect(route).toMatchObject({ fare: 1750, distanceKm: 575 });
	expect((await admin.call(trackingEndpoints.latest)).items.length).toBeGreaterThan(0);
	const [trip] = (await admin.call(tripEndpoints.list, { query: { routeId: route.id, from: "2027-03-20" } }))
		.items;
	await admin.call(bookingEndpoints.sell, { id: trip!.id, body: { seats: 1 } });
	expect((await admin.call(tripEndpoints.read, { id: trip!.id })).seatsSold).toBe(trip!.seatsSold + 1);
});

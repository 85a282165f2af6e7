import { join } from "node:path";

import { fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { isFestivalDay } from "@bus-console/domain/fares/festival";
import { expect, test } from "vitest";

import { restoreBackup } from "../../platform/backup/restore-backup";
import { readTrip } from "../../1-records/queries/trips";
import { trips } from "../../1-records/tables/trips";
import { loadTariff } from "../../2-pricing/tariffs";
import { startTestServer } from "../../testing/test-server";
import { dayAfter, faredRoute } from "./testing/fared-route";

const server = await startTestServer();

test("trips stored by release 0.2.0 get the festival days that the rule gives", async () => {
	await restoreBackup(
		server.services.database,
		join(import.meta.dirname, "../../platform/backup/releases/format-2.backup"),
	);
	const stored = await server.db.select().from(trips);
	const tariffs = new Map();
	for (const trip of stored) {
		if (!tariffs.has(trip.routeId))
			tariffs.set(trip.routeId, await loadTariff(server.db, trip, trip.routeId, "2020-01-01"));
		expect(trip.isFestival).toBe(isFestivalDay(tariffs.get(trip.routeId), trip.travelDate));
	}
	expect(stored.some(({ isFestival }) => isFestival)).toBe(true);
});

test("a trip with a fare set by hand follows its route's festival days too", async () => {
	const { admin, tripOn, addRule } = await faredRoute(server);
	const { id } = await tripOn(1, { baseFare: 900 });
	const rule = await addRule({ kind: "dated", from: dayAfter(1), to: dayAfter(1) });
	expect(await readTrip(server.db, id)).toMatchObject({ baseFare: 900_00, isFestival: true });
	await admin.call(fareRuleEndpoints.remove, { id: rule.id });
	expect((await readTrip(server.db, id)).isFestival).toBe(false);
});

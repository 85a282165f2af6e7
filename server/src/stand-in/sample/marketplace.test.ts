import { instantOn, MINUTE } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { and, eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { ownedBy } from "../../platform/database/tenancy";
import { offerSwitches } from "../../1-records/tables/offers";
import { startTestServer } from "../../testing/test-server";
import { CORRIDORS } from "./catalogue";
import { createFleet } from "./fleet";
import { seedHistory } from "./history";
import { addMarketplace } from "./marketplace";
import { addOffers } from "./offers";

const server = await startTestServer();

test.each(["00:10", "13:00", "23:59"])(
	"at %s, the marketplace switches an offer off within two minutes",
	async (time) => {
		server.clock.now = instantOn("2027-03-10", time);
		const fleet = await createFleet(server, {
			name: "Sample",
			slug: `at${time.slice(0, 2)}`,
			corridors: CORRIDORS,
		});
		await seedHistory(fleet, { daysBack: 0, daysAhead: 2 });
		await addOffers(fleet);
		const marketplace = (await addMarketplace(fleet))!;
		const countSwitchedOff = () =>
			server.db.$count(
				offerSwitches,
				and(ownedBy(offerSwitches, fleet), eq(offerSwitches.isOn, false), eq(offerSwitches.cause, "booking")),
			);
		const before = await countSwitchedOff();

		for (let waited = 0; waited < 2 * MINUTE; waited += marketplace.everyMs) {
			server.clock.now += marketplace.everyMs;
			await marketplace.tick();
		}
		expect(await countSwitchedOff()).toBeGreaterThan(before);
		const { items } = await fleet.admin.call(bookingEndpoints.list, { query: { limit: 1 } });
		expect(items[0]?.externalRef).toMatch(/^SIMULATED-/);
	},
);

import { reportEndpoints } from "@bus-console/domain/contract/reports";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";

const server = await startTestServer();
const MARCH = { from: "2027-03-01", to: "2027-03-31" };

test("trip details list the period's trips with the chosen columns, in the order asked", async () => {
	const trader = await createTrader(server);
	const driver = await trader.addMember("driver");
	const first = await trader.addTrip({
		departAt: "2027-03-11T00:10:00+05:30",
		driverMemberId: driver.member.id,
	});
	await trader.book(first, 3, 2000.5);
	await trader.complete(first);
	await trader.addTrip({ departAt: "2027-03-31T23:50:00+05:30" });
	await trader.addTrip({ departAt: "2027-04-01T00:00:00+05:30" });
	await (await server.newCompany()).addTrip();

	const columns = ["time", "date", "state", "driver", "revenue", "averageFare", "occupancyPct"];
	const page = await trader.admin.call(reportEndpoints.read, {
		query: { type: "trip_details", ...MARCH, columns: columns.join() },
	});
	expect(page).toMatchObject({ columns, nextCursor: null, percentRead: 100 });
	expect(page.items.map(Object.values)).toEqual([
		["00:10", "2027-03-11", "completed", driver.member.email, 2000.5, 666.83, 7.5],
		["23:50", "2027-03-31", "scheduled", null, 0, null, 0],
	]);
});

test("vehicle performance has a row for an idle bus, and leaves cancelled trips out of its figures", async () => {
	const trader = await createTrader(server);
	const busId = (await trader.addBus({ regNo: "KA01AA0001" })).id;
	await trader.addBus({ regNo: "KA01AA0002" });
	await trader.sell(await trader.addTrip({ busId }), 30);
	const cancelled = await trader.addTrip({ busId, departAt: "2027-03-20T10:00:00+05:30" });
	await trader.sell(cancelled, 5);
	await trader.admin.call(tripEndpoints.cancel, { id: cancelled.id, body: {} });

	expect(await trader.report({ type: "vehicle_performance", limit: 1 })).toMatchObject([
		{
			regNo: "KA01AA0001",
			trips: 1,
			cancelledTrips: 1,
			occupancyPct: 75,
			distanceKm: 570,
			revenuePerKm: 52.63,
		},
		{ regNo: "KA01AA0002", trips: 0, revenue: 0, revenuePerKm: null },
	]);
});

test("a grouped report names its groups, skips empty ones and drops columns that cannot be added up", async () => {
	const trader = await createTrader(server);
	for (const day of ["11", "14", "29"])
		await trader.sell(await trader.addTrip({ departAt: `2027-03-${day}T10:00:00Z` }), 2);
	expect(
		await trader.report({ type: "trip_details", groupBy: "week", columns: "driver,revenue", limit: 1 }),
	).toEqual([
		{ week: "2027-03-08", revenue: 4000 },
		{ week: "2027-03-29", revenue: 2000 },
	]);
});

test.each([
	[undefined, [30, 70, 100]],
	["day", [40, 80, 100]],
] as const)("progress rises to 100 over the pages, grouped by %s", async (groupBy, expected) => {
	const trader = await createTrader(server);
	await trader.addTrip({ repeatUntil: "2027-03-19" });
	const percents = [];
	for (let cursor: string | null | undefined; cursor !== null;) {
		const query = {
			type: "trip_details" as const,
			...MARCH,
			groupBy,
			limit: 4,
			cursor: cursor as string | undefined,
		};
		const page = await trader.admin.call(reportEndpoints.read, { query });
		percents.push(page.percentRead);
		cursor = page.nextCursor;
	}
	expect(percents).toEqual(expected);
});

test.each([
	[{ type: "profits" }, "type"],
	[{ from: "2027-02-30" }, "from"],
	[{ to: "2027-02-01" }, "to"],
	[{ columns: "revenue,clicks" }, "columns"],
	[{ groupBy: "campaign" }, "groupBy"],
	[{ cursor: "nonsense" }, "cursor"],
	[{ cursor: "Im5vbnNlbnNlIg", groupBy: "bus" }, "cursor"],
])("%j is refused at its field", async (wrong, field) => {
	const { admin } = await server.newCompany();
	const query = { type: "trip_details", ...MARCH, ...wrong } as never;
	const { status, body } = await admin.attempt(reportEndpoints.read, { query });
	expect([status, Object.keys(body.fields ?? {})]).toEqual([422, [field]]);
});

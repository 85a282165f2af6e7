import { rmSync } from "node:fs";

import { HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, onTestFinished, test } from "vitest";

import { createPostgresDatabase, postgresUrl } from "../../testing/databases";
import { LAST_MINUTE, offerCalls } from "../../testing/offers";
import { startServerProcess, temporaryFolder } from "../../testing/server-process";

test.runIf(postgresUrl)(
	"two processes never oversell, and discount no booking after the stop was reached",
	async () => {
		const database = await createPostgresDatabase();
		const servers = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL: database.url })));
		onTestFinished(async () => {
			await Promise.all(servers.map((server) => server.stop()));
			await database.drop();
		});
		const { admin, addTrip } = await servers[0]!.newCompany();
		const clients = servers.map((server) => server.clientWith(admin.token));
		const [first, second] = [offerCalls(clients[0]!, Date.now()), offerCalls(clients[1]!, Date.now())];
		const trip = await addTrip();

		// Each process has priced with the offer before the other changes it.
		const offer = await first.addOffer({ ...LAST_MINUTE, value: 5 });
		expect([await first.fareOf(trip), await second.fareOf(trip)]).toEqual([950, 950]);
		await second.changeOffer(offer, { value: 20 });

		const replies = await Promise.all(
			Array.from({ length: 100 }, (_, index) =>
				clients[index % 2]!.attempt(bookingEndpoints.sell, { id: trip.id, body: { seats: 1 } }),
			),
		);
		const count = (outcome: string | number) =>
			replies.filter(({ body }) => (body.farePaid ?? body.code) === outcome).length;
		expect([count(800), count(1000), count("not_enough_seats")]).toEqual([28, 12, 60]);
		expect(await admin.call(tripEndpoints.read, { id: trip.id })).toMatchObject({
			seatsSold: 40,
			revenue: 34_400,
		});
		expect(await second.readOffer(offer)).toMatchObject({
			status: "paused_auto",
			results: { seats: 28, discount: 5600 },
		});
		expect(await first.historyOf(offer)).toMatchObject([{ isOn: true }, { isOn: false, seatsSold: 28 }]);
	},
);

test("a restart keeps a switch that occupancy alone could not tell", async () => {
	const settings = { DATA_DIR: temporaryFolder() };
	let server = await startServerProcess(settings);
	onTestFinished(async () => {
		await server.stop();
		rmSync(settings.DATA_DIR, { recursive: true });
	});
	const { admin, addTrip } = await server.newCompany();
	const { addOffer, sell } = offerCalls(admin, Date.now());
	const [wasOn, wasOff] = [await addTrip(), await addTrip({ departAt: toIso(Date.now() + 7 * HOUR) })];
	await sell(wasOff, 22);
	const { id } = await addOffer(LAST_MINUTE);
	await sell(wasOn, 22);

	await server.stop("SIGKILL");
	server = await startServerProcess(settings);
	expect((await server.clientWith(admin.token).call(offerEndpoints.trips, { id })).items).toMatchObject([
		{ occupancyPct: 55, state: "on" },
		{ occupancyPct: 55, state: "waiting" },
	]);
});

import { addDays, DAY, dayOf, toIso } from "@bus-console/domain/calendar";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { expect, test } from "vitest";

import { companyWithChannel, mirrorOf } from "../../testing/marketplace";
import { ADVANCE_BOOKING, offerCalls } from "../../testing/offers";
import { START, startTestServer } from "../../testing/test-server";
import { refreshTrips } from "./refresh";
import { createOffer } from "./save";

const server = await startTestServer();
const [BUSES, DAYS] = [9, 58];
const TRIPS = BUSES * DAYS;

const setUp = async () => {
	const company = await companyWithChannel(server);
	const { id: routeId } = await company.addRoute();
	for (let bus = 0; bus < BUSES; bus++)
		await company.addTrip({
			routeId,
			departAt: toIso(START + 3 * DAY),
			repeatUntil: addDays(dayOf(START), 2 + DAYS),
		});
	const mirror = mirrorOf(company.channel, "trips", { limit: 500 });
	const trips = await mirror.sync();
	expect(trips).toHaveLength(TRIPS);
	const countWithOffers = async () => {
		await mirror.sync();
		return [...mirror.records.values()].filter(({ offers }) => offers.length > 0).length;
	};
	return { ...company, ...offerCalls(company.admin, START), mirror, last: trips.at(-1)!, countWithOffers };
};

test.each([{ type: "percent" } as const, ADVANCE_BOOKING])(
	"a wide $type offer prices every trip at once, and the job finishes a refresh that was cut short",
	async (terms) => {
		const { operator, offerBody, changeOffer, fareOf, mirror, last, countWithOffers } = await setUp();
		const operatorId = operator.id;
		const offer = await server.services.database.transaction((db) =>
			createOffer(db, { operatorId }, offerBody(terms), START),
		);
		expect(await fareOf(last)).toBe(900);
		await refreshTrips(server.services, { operatorId }, AbortSignal.abort());
		expect(await countWithOffers()).toBe(500);
		expect(mirror.records.get(last.id)!.offers).toEqual([]);
		await server.runJob("refresh-offer-trips");
		expect(await countWithOffers()).toBe(TRIPS);

		await changeOffer(offer, { value: 20 });
		await changeOffer(offer, { status: "paused" });
		expect(await fareOf(last)).toBe(1000);
		expect(await countWithOffers()).toBeLessThanOrEqual(TRIPS - 500);
		await server.runJob("refresh-offer-trips");
		expect(await countWithOffers()).toBe(0);

		await server.runJob("refresh-offer-trips");
		expect(await mirror.sync()).toEqual([]);
	},
);

test("a far-off trip's switch is thrown, reset and forgotten by saves", async () => {
	const { admin, addOffer, changeOffer, sell, cancel, fareOf, historyOf, last } = await setUp();
	const sale = await sell(last, 12);
	const offer = await addOffer(ADVANCE_BOOKING);
	await cancel(sale);
	expect(await fareOf(last)).toBe(1000);

	await changeOffer(offer, { stopOccPct: 25 });
	expect(await fareOf(last)).toBe(900);
	await server.runJob("refresh-offer-trips");
	expect(await historyOf(offer)).toMatchObject([
		{ isOn: false, cause: "offer_saved" },
		{ isOn: true, cause: "offer_saved" },
	]);

	await cancel(await sell(last, 10));
	await admin.call(offerEndpoints.archive, { id: offer.id });
	await changeOffer(offer, { archived: false, status: "active" });
	expect(await fareOf(last)).toBe(900);
});

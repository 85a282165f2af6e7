import { HOUR, toIso } from "@bus-console/domain/calendar";
import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { invoiceEndpoints } from "@bus-console/domain/contract/invoices";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { invoices } from "../../1-records/tables/invoices";
import { operators } from "../../1-records/tables/operators";
import { everyPage } from "../../testing/every-page";
import { startTestServer } from "../../testing/test-server";
import { createTrader, type Trader } from "../../testing/trading";
import { issueFinalInvoices } from "./issue";

const server = await startTestServer({ COMMISSION_PCT: "2.5" });

const moveTo = (time: string) => void (server.clock.now = Date.parse(`${time}+05:30`));
const billAt = (time: string) => {
	moveTo(time);
	return server.runJob("issue-invoices");
};
const invoicesOf = async ({ email }: Trader) => {
	const admin = await server.signIn(email);
	return everyPage((cursor) => admin.call(invoiceEndpoints.list, { query: { cursor, limit: 2 } }));
};

test("a month is billed once it is over: campaign spend, commission on marketplace sales, and GST on both", async () => {
	const trader = await createTrader(server);
	await trader.click(await trader.addCampaign());
	const trip = await trader.addTrip();
	await trader.book(trip, 1, 1000.2);
	await trader.sell(trip, 5);
	await trader.complete(trip);
	await trader.book(await trader.addTrip({ departAt: "2027-04-20T10:00:00+05:30" }), 3);

	await billAt("2027-03-31T23:59");
	expect(await invoicesOf(trader)).toEqual([]);

	await Promise.all([billAt("2027-04-01T04:00"), billAt("2027-04-01T04:00")]);
	await billAt("2027-04-02T04:00");
	const [invoice, ...others] = await invoicesOf(trader);
	expect(others).toEqual([]);
	expect(invoice).toMatchObject({
		number: "INV-202703-0001",
		period: "2027-03",
		lines: [
			{ kind: "campaign_spend", amount: 5 },
			{ kind: "commission", amount: 25.01 },
			{ kind: "gst", amount: 5.4 },
		],
		total: 35.41,
		status: "open",
	});
	expect(await trader.admin.call(invoiceEndpoints.read, { id: invoice!.id })).toEqual(invoice);
	const stranger = await server.newCompany();
	expect((await stranger.admin.attempt(invoiceEndpoints.read, { id: invoice!.id })).status).toBe(404);
});

const salesBilled = async (trader: Trader) =>
	(await invoicesOf(trader)).map((invoice) => invoice.marketplaceSales).reverse();

test("an End pressed weeks after a trip ended by itself does not bill it again", async () => {
	const trader = await createTrader(server);
	const trip = await trader.addTrip();
	await trader.book(trip, 10);
	await billAt("2027-04-01T04:00");
	await billAt("2027-05-01T04:00");
	await (await server.signIn(trader.email)).call(tripEndpoints.end, { id: trip.id, body: {} });
	await billAt("2027-06-01T04:00");
	expect(await salesBilled(trader)).toEqual([10_000, 0, 0]);
});

test("a credit for a billed trip that was cancelled waits for the sales to take it from", async () => {
	moveTo("2027-03-31T21:00");
	const trader = await createTrader(server);
	const carry = async (seats: number) => {
		const trip = await trader.addTrip({ departAt: toIso(server.clock.now + HOUR) });
		await trader.book(trip, seats);
		await trader.complete(trip);
		return trip;
	};
	const { id } = await carry(10);
	await billAt("2027-04-01T04:00");
	await trader.admin.call(tripEndpoints.reopen, { id });
	await trader.admin.call(tripEndpoints.cancel, { id, body: {} });
	await carry(3);
	await billAt("2027-05-01T04:00");
	await carry(12);
	await billAt("2027-06-01T04:00");
	await billAt("2027-07-01T04:00");
	expect(await salesBilled(trader)).toEqual([10_000, 0, 5000, 0]);
});

test("after months of downtime each gets its invoice, with the trips that were due to complete in it", async () => {
	const trader = await createTrader(server);
	await trader.book(await trader.addTrip(), 1, 1000);
	await trader.book(await trader.addTrip({ departAt: "2027-04-30T22:00:00+05:30" }), 1, 2000);

	await billAt("2027-06-15T09:00");
	expect(await invoicesOf(trader)).toMatchObject([
		{ period: "2027-05", marketplaceSales: 2000, total: 59, status: "open" },
		{ period: "2027-04", total: 0, status: "paid" },
		{ period: "2027-03", marketplaceSales: 1000, total: 29.5, status: "open" },
	]);
});

test("an End that arrives after its month was billed is billed with the next, once", async () => {
	const trader = await createTrader(server);
	const trip = await trader.addTrip({ departAt: "2027-03-31T14:00:00+05:30" });
	await trader.book(trip, 1, 1000);
	moveTo("2027-03-31T14:00");
	await trader.admin.call(tripEndpoints.start, { id: trip.id, body: {} });
	await billAt("2027-04-01T04:00");
	const at = toIso(Date.parse("2027-03-31T23:50+05:30"));
	await trader.admin.call(tripEndpoints.end, { id: trip.id, body: { at } });

	await billAt("2027-06-01T04:00");
	expect((await invoicesOf(trader)).map((invoice) => invoice.marketplaceSales)).toEqual([0, 1000, 0]);
});

test("the final invoice outlives the purge, with its billing name and tax ID", async () => {
	const trader = await createTrader(server, "Konkan Lines");
	const { id } = trader.operator;
	await trader.admin.call(operatorEndpoints.update, { body: { taxId: "27AAPFU0939F1ZV" } });
	const trip = await trader.addTrip({ departAt: "2027-04-01T10:00:00+05:30" });
	await trader.book(trip, 1, 1000);
	await trader.admin.call(deletionEndpoints.request);
	moveTo("2027-04-01T20:00");
	await trader.complete(trip);

	moveTo("2027-04-10T10:00");
	await server.runJob("carry-out-deletions");
	expect(await server.db.$count(operators, eq(operators.id, id))).toBe(0);
	const named = { billingName: "Konkan Lines", taxId: "27AAPFU0939F1ZV" };
	expect(
		await server.db.select().from(invoices).where(eq(invoices.operatorId, id)).orderBy(invoices.period),
	).toMatchObject([
		{ period: "2027-03", total: 0, ...named },
		{ period: "2027-04", total: 29_50, ...named },
	]);
});

test("nothing is billed after a final invoice, even if the purge was cut short", async () => {
	const trader = await createTrader(server);
	const { database, config } = server.services;
	const operator = { ...trader.operator, createdAt: server.clock.now };
	await issueFinalInvoices(database, config, operator, server.clock.now);
	await billAt("2027-05-02T04:00");
	expect(await invoicesOf(trader)).toMatchObject([{ period: "2027-03" }]);
});

import { DAY, dayOf, HOUR, monthOf, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { invoiceEndpoints } from "@bus-console/domain/contract/invoices";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { PERIOD_UNITS } from "@bus-console/domain/insights/periods";
import { REPORTS } from "@bus-console/domain/reports/catalogue";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";

import { bookings } from "../../1-records/tables/bookings";
import { trips } from "../../1-records/tables/trips";
import { startTestServer } from "../../testing/test-server";
import { createTrader, type Trader } from "../../testing/trading";

const server = await startTestServer({ COMMISSION_PCT: "7.25", COST_PER_CLICK: "3.33" });

const FIRST_DAY = Date.parse("2027-03-25T00:00:00+05:30");
const DAYS = 12;

const anySale = fc.record({
	trip: fc.nat(),
	seats: fc.integer({ min: 1, max: 3 }),
	paise: fc.nat(400_000),
	isAtCounter: fc.boolean(),
});
const anyDay = fc.record({
	sales: fc.array(anySale, { minLength: 5, maxLength: 8 }),
	refunds: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
	clicks: fc.nat(4),
});

const paise = (rupees: unknown) => Math.round(Number(rupees) * 100);
const sum = <Row>(rows: Row[], value: (row: Row) => number) =>
	rows.reduce((total, row) => total + value(row), 0);

/** The confirmed bookings as stored. No expected figure below reads a total that the product keeps. */
const rawBookings = async ({ operator }: Trader) => {
	const rows = await server.db
		.select()
		.from(bookings)
		.innerJoin(trips, eq(trips.id, bookings.tripId))
		.where(eq(bookings.operatorId, operator.id));
	return rows
		.filter((row) => row.bookings.status === "confirmed")
		.map((row) => ({ ...row.bookings, trip: row.trips }));
};
type Raw = Awaited<ReturnType<typeof rawBookings>>;

const takingsOf = (raw: Raw) => ({
	revenue: sum(raw, (row) => row.farePaid),
	seats: sum(raw, (row) => row.seats),
});
const shownIn = (rows: { revenue?: unknown; seatsSold?: unknown }[]) => ({
	revenue: sum(rows, (row) => paise(row.revenue)),
	seats: sum(rows, (row) => Number(row.seatsSold)),
});

const expectDashboardToAgree = async (trader: Trader) => {
	const today = dayOf(server.clock.now);
	const raw = await rawBookings(trader);
	const { revenueToday, seatsSoldToday, avgOccupancyPct } = await trader.admin.call(dashboardEndpoints.read);
	expect({ revenue: paise(revenueToday), seats: seatsSoldToday }).toEqual(
		takingsOf(raw.filter((row) => dayOf(row.bookedAt) === today)),
	);
	const { items } = await trader.admin.call(tripEndpoints.list, { query: { date: today } });
	const offered = sum(items, (trip) => (trip.state === "cancelled" ? 0 : trip.seats));
	const sold = takingsOf(raw.filter((row) => dayOf(row.trip.departAt) === today)).seats;
	expect(avgOccupancyPct).toBe(Math.round((sold * 1000) / offered) / 10);
};

/** Sales, refunds, cancelled trips and clicks over the end of a month, with a night bus that arrives in the next. */
const trade = async (trader: Trader, seed: number) => {
	const { admin } = trader;
	const driverMemberId = (await trader.addMember("driver")).member.id;
	const repeatUntil = dayOf(FIRST_DAY + (DAYS + 2) * DAY);
	await trader.addTrip({ departAt: toIso(FIRST_DAY + 9 * HOUR), repeatUntil });
	const busId = (await trader.addBus({ type: "seater", seats: 55 })).id;
	await trader.addTrip({ departAt: toIso(FIRST_DAY + 23 * HOUR), repeatUntil, busId, driverMemberId });
	const campaign = await trader.addCampaign();
	const openTrips = async () =>
		(await admin.call(tripEndpoints.list, { query: { state: "scheduled" } })).items;
	const clicksByMonth: Record<string, number> = {};

	for (const [index, day] of fc.sample(anyDay, { seed, numRuns: DAYS }).entries()) {
		// Before 05:30, when the date in UTC is still yesterday's.
		server.clock.now = FIRST_DAY + index * DAY + 2 * HOUR;
		const onSale = (await openTrips())
			.filter((trip) => Date.parse(trip.departAt) > server.clock.now)
			.slice(0, 5);
		for (const { trip, seats, paise: paid, isAtCounter } of day.sales) {
			const { id } = onSale[trip % onSale.length]!;
			if (isAtCounter) await admin.call(bookingEndpoints.sell, { id, body: { seats, farePaid: paid / 100 } });
			else await trader.book({ id }, seats, paid / 100);
		}
		const refundable = (await rawBookings(trader))
			.filter((row) => onSale.some((trip) => trip.id === row.tripId))
			.sort((a, b) => a.farePaid - b.farePaid);
		for (const { id, channel } of new Set(day.refunds.map((pick) => refundable[pick % refundable.length]!))) {
			if (channel === "counter") await admin.call(bookingEndpoints.cancel, { id });
			else await trader.channel.call(channelEndpoints.cancel, { id });
		}
		if (index % 5 === 3) await admin.call(tripEndpoints.cancel, { id: onSale[index % 2]!.id, body: {} });
		for (let click = 0; click < day.clicks; click++) await trader.click(campaign);
		const month = monthOf(dayOf(server.clock.now));
		clicksByMonth[month] = (clicksByMonth[month] ?? 0) + day.clicks;

		for (const trip of await openTrips())
			if (Date.parse(trip.departAt) < server.clock.now) await trader.complete(trip);
		await expectDashboardToAgree(trader);
	}
	return clicksByMonth;
};

test.each([1, 2])(
	"the Dashboard, Insights, reports and invoices agree with the raw bookings (seed %i)",
	async (seed) => {
		const trader = await createTrader(server);
		const clicksByMonth = await trade(trader, seed);
		server.clock.now = Date.parse("2027-05-01T04:00:00+05:30");
		await server.runJob("issue-invoices");
		const raw = await rawBookings(trader);
		const travelling = (from: string, to = from) =>
			takingsOf(raw.filter(({ trip }) => from <= dayOf(trip.departAt) && dayOf(trip.departAt) <= to));
		expect(raw.length).toBeGreaterThan(30);

		for (const by of PERIOD_UNITS) {
			const query = { from: "2027-03-20", to: "2027-04-15", by };
			const { totals, items } = await trader.admin.call(insightEndpoints.trends, { query });
			expect(shownIn([totals])).toEqual(takingsOf(raw));
			expect(items.map((item) => shownIn([item]))).toEqual(items.map(({ from, to }) => travelling(from, to)));
		}
		for (const { routeId, own, ownBefore } of (await trader.admin.call(insightEndpoints.benchmark)).items)
			expect(shownIn([own, ownBefore])).toEqual(
				takingsOf(raw.filter(({ trip }) => trip.routeId === routeId)),
			);

		const someDates = { from: "2027-03-27", to: "2027-04-02" };
		for (const type of ["trip_details", "vehicle_performance"] as const) {
			for (const groupBy of [undefined, ...REPORTS[type].groupings]) {
				expect(shownIn(await trader.report({ type, groupBy, limit: 7 }))).toEqual(takingsOf(raw));
				expect(shownIn(await trader.report({ type, groupBy, limit: 1, ...someDates }))).toEqual(
					travelling(someDates.from, someDates.to),
				);
			}
		}
		for (const row of await trader.report({ type: "trip_details", groupBy: "day" }))
			expect(shownIn([row])).toEqual(travelling(String(row.date)));

		const expected = ["2027-04", "2027-03"].map((period) => {
			const sales = takingsOf(
				raw.filter(
					({ channel, trip }) => channel === "marketplace" && monthOf(dayOf(trip.endedAt!)) === period,
				),
			).revenue;
			const spend = clicksByMonth[period]! * 333;
			const commission = Math.round((sales * 725) / 10_000);
			const gst = Math.round(((spend + commission) * 18) / 100);
			return { period, lines: [spend, commission, gst], total: spend + commission + gst };
		});
		const { items } = await trader.admin.call(invoiceEndpoints.list);
		expect(
			items.map(({ period, lines, total }) => ({
				period,
				lines: lines.map(({ amount }) => paise(amount)),
				total: paise(total),
			})),
		).toEqual(expected);
		for (const groupBy of [undefined, ...REPORTS.invoices.groupings]) {
			const rows = await trader.report({ type: "invoices", groupBy, limit: 1 });
			expect(sum(rows, (row) => paise(row.total))).toBe(sum(expected, ({ total }) => total));
		}
		expect(await trader.report({ type: "invoices", groupBy: "financialYear", columns: "invoices" })).toEqual([
			{ financialYear: "FY 2026-27", invoices: 1 },
			{ financialYear: "FY 2027-28", invoices: 1 },
		]);
		for (const groupBy of [undefined, ...REPORTS.campaign_transactions.groupings]) {
			const rows = await trader.report({ type: "campaign_transactions", groupBy, limit: 2 });
			expect(sum(rows, (row) => paise(row.amount))).toBe(sum(expected, ({ lines }) => lines[0]!));
		}
	},
	180_000,
);

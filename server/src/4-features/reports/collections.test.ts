import { addDays, dayOf, DAY, HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints, PAYMENTS } from "@bus-console/domain/contract/bookings";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { reportEndpoints } from "@bus-console/domain/contract/reports";
import { toPaise } from "@bus-console/domain/money";
import { PAYMENT_LABELS } from "@bus-console/domain/passengers/ticket";
import { REPORTS } from "@bus-console/domain/reports/catalogue";
import fc from "fast-check";
import { expect, test } from "vitest";

import { companyWithChannel } from "../../testing/marketplace";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

test("collections agree with the bookings to the paisa, however they are grouped and paged", async () => {
	const { admin, email, addMember, addTrip, book } = await companyWithChannel(server);
	const other = await addMember("admin");
	const { id } = await addTrip({ departAt: toIso(START + 20 * DAY) });
	const sales = fc.record({
		hours: fc.nat(12),
		paise: fc.integer({ min: 1, max: 250_000 }),
		seller: fc.constantFrom(admin, other, undefined),
		payment: fc.constantFrom(...PAYMENTS, undefined),
		isCancelled: fc.boolean(),
	});
	for (const { hours, paise, seller, payment, isCancelled } of fc.sample(fc.noBias(sales), {
		seed: 3,
		numRuns: 36,
	})) {
		server.clock.now += hours * HOUR;
		const sale = { seats: 1, farePaid: paise / 100 };
		if (!seller) await book(id, sale);
		const sold = await seller?.call(bookingEndpoints.sell, { id, body: { ...sale, payment } });
		if (sold && isCancelled) await admin.call(bookingEndpoints.cancel, { id: sold.id });
	}

	const { items: bookings } = await admin.call(bookingEndpoints.list);
	const rowsOf = async (query: object, cursor?: string) => {
		const dates = { from: dayOf(START), to: addDays(dayOf(START), 30) };
		const page = await admin.call(reportEndpoints.read, {
			query: { type: "collections", ...dates, limit: 4, cursor, ...query },
		});
		return page.nextCursor ? [...page.items, ...(await rowsOf(query, page.nextCursor))] : page.items;
	};
	const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + toPaise(amount), 0);
	const paid = (isWanted: (booking: (typeof bookings)[number]) => boolean) =>
		sum(bookings.filter(isWanted).map(({ farePaid }) => farePaid));

	for (const groupBy of [undefined, ...REPORTS.collections.groupings]) {
		const rows = await rowsOf({ groupBy });
		expect(
			["sales", "cancellations", "netSales"].map((name) => sum(rows.map((row) => row[name]))),
			groupBy,
		).toEqual([
			paid(() => true),
			paid(({ status }) => status === "cancelled"),
			paid(({ status }) => status === "confirmed"),
		]);
	}
	for (const row of await rowsOf({})) {
		const isInRow = ({ soldBy, channel, payment, bookedAt }: (typeof bookings)[number]) =>
			soldBy === row.seller &&
			dayOf(Date.parse(bookedAt)) === row.date &&
			(channel === "marketplace" || (payment ? PAYMENT_LABELS[payment] : "Not recorded") === row.payment);
		expect(toPaise(row.sales)).toBe(paid(isInRow));
	}
	expect((await rowsOf({ groupBy: "seller" })).map(({ seller }) => seller).sort()).toEqual(
		["Marketplace", email, other.member.email].sort(),
	);
	expect((await rowsOf({ groupBy: "day" })).at(-1).netSales).toBe(
		(await admin.call(dashboardEndpoints.read)).revenueToday,
	);
});

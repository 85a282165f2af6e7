import { addDays, type Day, dayOf, eachDay, startOfDay } from "@bus-console/domain/calendar";
import { CHANNEL_LABELS } from "@bus-console/domain/contract/bookings";
import { day } from "@bus-console/domain/contract/fields";
import type { DayRange } from "@bus-console/domain/insights/periods";
import { toRupees } from "@bus-console/domain/money";
import { PAYMENT_LABELS } from "@bus-console/domain/passengers/ticket";
import type { GroupingOf } from "@bus-console/domain/reports/catalogue";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { and, gte, lt, max, min, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { ownedBy } from "../../platform/database/tenancy";
import { giveWay } from "../../platform/slices";
import { memberName } from "../../1-records/queries/members";
import { bookings } from "../../1-records/tables/bookings";
import { members } from "../../1-records/tables/members";
import { type Group, periodGroups, type ReportRequest, type Rows, withProgress } from "./rows";

const FIGURES = ["tickets", "seatsSold", "sales", "cancelledTickets", "cancellations", "netSales"] as const;
const AMOUNTS: readonly string[] = ["sales", "cancellations", "netSales"];

/** One seller's sales of one day, paid in one way. Amounts are in paise. */
type Takings = Record<(typeof FIGURES)[number], number> & {
	date: Day;
	sellerKey: string;
	seller: string;
	payment: string;
};

const isSoldOn = ({ from, to }: DayRange): SQL | undefined =>
	and(gte(bookings.bookedAt, startOfDay(from)), lt(bookings.bookedAt, startOfDay(addDays(to, 1))));

const spanOf = async (request: ReportRequest): Promise<DayRange | undefined> => {
	const [span] = await request.db
		.select({ first: min(bookings.bookedAt), last: max(bookings.bookedAt) })
		.from(bookings)
		.where(and(ownedBy(bookings, request), isSoldOn(request)));
	return span?.first && span.last ? { from: dayOf(span.first), to: dayOf(span.last) } : undefined;
};

/** A day at a time, so that sales are taken in between. */
const readDay = async (request: ReportRequest, date: Day): Promise<Takings[]> => {
	const { channel, marketplace, soldByMemberId, payment, farePaid } = bookings;
	const isCancelled = sql`${bookings.status} = 'cancelled'`;
	const rows = await request.db
		.select({
			channel,
			marketplace,
			soldByMemberId,
			payment,
			name: sql<
				string | null
			>`coalesce(max(${bookings.marketplaceName}), (select ${memberName} from ${members} where members.id = bookings.sold_by_member_id))`,
			tickets: sql<number>`count(*)::int`,
			seatsSold: sql<number>`coalesce(sum(${bookings.seats}) filter (where not ${isCancelled}), 0)::int`,
			sales: sql<number>`sum(${farePaid})::float8`,
			cancelledTickets: sql<number>`(count(*) filter (where ${isCancelled}))::int`,
			cancellations: sql<number>`coalesce(sum(${farePaid}) filter (where ${isCancelled}), 0)::float8`,
		})
		.from(bookings)
		.where(and(ownedBy(bookings, request), isSoldOn({ from: date, to: date })))
		.groupBy(channel, marketplace, soldByMemberId, payment)
		.orderBy(channel, marketplace, soldByMemberId, payment);
	await giveWay();
	return rows.map((row) => ({
		...row,
		date,
		sellerKey: `${row.channel} ${row.soldByMemberId ?? row.marketplace}`,
		seller: row.name ?? CHANNEL_LABELS[row.channel],
		payment:
			row.channel === "marketplace"
				? CHANNEL_LABELS.marketplace
				: row.payment
					? PAYMENT_LABELS[row.payment]
					: "Not recorded",
		netSales: row.sales - row.cancellations,
	}));
};

const readDays = async (request: ReportRequest, dates: DayRange | undefined): Promise<Takings[]> => {
	const all: Takings[] = [];
	for (const date of dates ? eachDay(dates.from, dates.to) : []) all.push(...(await readDay(request, date)));
	return all;
};

/** Named by the last of them. */
const sumOf = (parts: Takings[]): ReportRow | undefined => {
	const totals = FIGURES.map((name) => {
		const total = parts.reduce((sum, part) => sum + part[name], 0);
		return [name, AMOUNTS.includes(name) ? toRupees(total) : total];
	});
	const { seller, payment } = parts.at(-1) ?? {};
	return parts.length > 0 ? { seller, payment, ...Object.fromEntries(totals) } : undefined;
};

export const collectionGroups = async (
	request: ReportRequest,
	groupBy: GroupingOf<"collections">,
): Promise<Group[]> => {
	const span = await spanOf(request);
	if (groupBy !== "seller" && groupBy !== "payment")
		return periodGroups(span, groupBy, async (dates) => sumOf(await readDays(request, dates)));
	const all = await readDays(request, span);
	const field = groupBy === "seller" ? "sellerKey" : "payment";
	return [...new Set(all.map((part) => part[field]))]
		.sort()
		.map((key) => ({ key, read: async () => sumOf(all.filter((part) => part[field] === key)) }));
};

const cursorShape = z.tuple([day, z.int().min(0)]);

export const collectionRows = async (request: ReportRequest): Promise<Rows> => {
	const span = await spanOf(request);
	const [from = span?.from, skipped = 0] = request.cursor ? decodeCursor(request.cursor, cursorShape) : [];
	const items: ReportRow[] = [];
	for (const date of span && from && from <= span.to
		? eachDay(from < span.from ? span.from : from, span.to)
		: []) {
		for (const [index, part] of (await readDay(request, date)).entries()) {
			if (date === from && index < skipped) continue;
			if (items.length === request.limit)
				return withProgress({ items, nextCursor: encodeCursor([date, index]) }, span);
			items.push({ ...sumOf([part]), date });
		}
	}
	return withProgress({ items, nextCursor: null }, span);
};

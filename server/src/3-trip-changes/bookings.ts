import { randomInt } from "node:crypto";

import { dayOf, type Instant } from "@bus-console/domain/calendar";
import type { Paise } from "@bus-console/domain/money";
import { TICKET_NUMBERS } from "@bus-console/domain/passengers/ticket";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import { asJson } from "../platform/database/as-json";
import { newId, OWN_LANE } from "../platform/database/columns";
import { type Db, uuidArray } from "../platform/database/database";
import { prepared } from "../platform/database/prepared";
import { created, touched } from "../platform/database/records";
import { type BookingRow, bookings, dailySales } from "../1-records/tables/bookings";
import type { LockedTrip } from "./locked-trips";

export type NewBooking = Omit<
	typeof bookings.$inferInsert,
	"operatorId" | "tripId" | "ticketNo" | `${string}At`
>;

export interface BookingChange {
	trip: LockedTrip;
	sell?: NewBooking;
	/** A booking's id, or every booking of the trip. One that is already cancelled stays as it is. */
	cancel?: { id: string } | "all";
	/** A change to a booking that moves no total. */
	amend?: { id: string; set: Partial<Pick<BookingRow, "trackingToken" | "seatNumbers" | "payment">> };
}

/** A booking that now counts, or no longer does. */
export interface BookingMove {
	booking: BookingRow;
	sign: 1 | -1;
}

const insertStatement = prepared((db, fields: string[]) =>
	db
		.insert(bookings)
		.values(Object.fromEntries(fields.map((field) => [field, sql.placeholder(field)])) as never)
		.onConflictDoNothing({ target: [bookings.operatorId, bookings.ticketNo] })
		.returning({ booking: asJson(getTableColumns(bookings)) }),
);

/** The number is random, so it tells a marketplace nothing of other sales. One that is taken is drawn again. */
const insertSale = async (db: Db, trip: LockedTrip, sale: NewBooking, now: Instant): Promise<BookingRow> => {
	const row: typeof bookings.$inferInsert = {
		...sale,
		...created(now),
		id: newId(),
		ticketNo: String(TICKET_NUMBERS.first + randomInt(TICKET_NUMBERS.count)),
		operatorId: trip.operatorId,
		tripId: trip.id,
		bookedAt: now,
	};
	const [inserted] = await insertStatement(db, Object.keys(row)).execute(row);
	return inserted?.booking ?? insertSale(db, trip, sale, now);
};

export const writeBookings = async (
	db: Db,
	changes: BookingChange[],
	now: Instant,
): Promise<BookingMove[]> => {
	const sold: BookingRow[] = [];
	for (const { trip, sell } of changes) if (sell) sold.push(await insertSale(db, trip, sell, now));

	for (const { amend } of changes) {
		if (amend)
			await db
				.update(bookings)
				.set({ ...amend.set, ...touched(bookings, now) })
				.where(eq(bookings.id, amend.id));
	}

	const emptied = changes.flatMap(({ trip, cancel }) => (cancel === "all" ? trip.id : []));
	const named = changes.flatMap(({ cancel }) => (typeof cancel === "object" ? cancel.id : []));
	const isCancelled = sql`(${bookings.tripId} = any(${uuidArray(emptied)}) or ${bookings.id} = any(${uuidArray(named)}))`;
	const cancelled =
		emptied.length + named.length > 0
			? await db
					.update(bookings)
					.set({ status: "cancelled", cancelledAt: now, ...touched(bookings, now) })
					.where(and(isCancelled, eq(bookings.status, "confirmed")))
					.returning()
			: [];
	return [
		...sold.map((booking) => ({ booking, sign: 1 as const })),
		...cancelled.map((booking) => ({ booking, sign: -1 as const })),
	];
};

export const takingsByTrip = (moves: BookingMove[]): Map<string, { seats: number; revenue: Paise }> => {
	const takings = new Map<string, { seats: number; revenue: Paise }>();
	for (const { booking, sign } of moves) {
		const { seats = 0, revenue = 0 } = takings.get(booking.tripId) ?? {};
		takings.set(booking.tripId, {
			seats: seats + sign * booking.seats,
			revenue: revenue + sign * booking.farePaid,
		});
	}
	return takings;
};

const totalsStatement = prepared((db) => {
	const moves = db.$with("moves", {}).as(sql`
		select * from json_to_recordset(${sql.placeholder("moves")}::text::json)
			as move (operator_id uuid, offer_id uuid, day date, seats int, revenue bigint, discount bigint)`);
	const ofOffers = db.$with("of_offers", {}).as(sql`
		insert into offer_results (offer_id, operator_id, seats, revenue, discount, lane)
		select offer_id, operator_id, sum(seats), sum(revenue), sum(discount), ${OWN_LANE} from moves
		where offer_id is not null group by 1, 2 order by 1
		on conflict (offer_id, lane) do update set seats = offer_results.seats + excluded.seats,
			revenue = offer_results.revenue + excluded.revenue, discount = offer_results.discount + excluded.discount`);
	return db
		.with(moves, ofOffers)
		.insert(dailySales)
		.select(
			sql`select operator_id, day, sum(seats), sum(revenue), ${OWN_LANE} from moves group by 1, 2 order by 2`,
		)
		.onConflictDoUpdate({
			target: [dailySales.operatorId, dailySales.day, dailySales.lane],
			set: {
				seats: sql`daily_sales.seats + excluded.seats`,
				revenue: sql`daily_sales.revenue + excluded.revenue`,
			},
		});
});

/** Adds bookings to the totals of their offers and days, or takes them out. */
export const addToSalesTotals = async (db: Db, moves: BookingMove[]): Promise<void> => {
	if (moves.length === 0) return;
	const rows = moves.map(({ booking, sign }) => ({
		operator_id: booking.operatorId,
		offer_id: booking.offerId,
		day: dayOf(booking.bookedAt),
		seats: sign * booking.seats,
		revenue: sign * booking.farePaid,
		discount: sign * booking.discount,
	}));
	await totalsStatement(db).execute({ moves: JSON.stringify(rows) });
};

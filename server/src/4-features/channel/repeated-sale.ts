import type { ChannelSale } from "@bus-console/domain/contract/channel";
import { toPaise } from "@bus-console/domain/money";
import { eq, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import type { BookingRow } from "../../1-records/tables/bookings";
import { passengers } from "../../1-records/tables/passengers";
import { routePlans } from "../../1-records/tables/routes";

/** One that is missing differs from nothing, since it may have been erased. */
const differ = (kept: string | null | undefined, sent: string | null | undefined): boolean =>
	Boolean(kept && sent && kept !== sent);

/**
 * Whether `sale` is the one that made `first`. `expectedTotal` is left out, since a retry may have quoted again.
 * A stop that is not named meant the route's end as it then was, so each version of the route is tried.
 */
export const isSameSale = async (
	db: Db,
	first: BookingRow,
	sale: ChannelSale,
	routeId: string,
): Promise<boolean> => {
	const ends = await db
		.select({
			from: sql<string>`${routePlans.stops} -> 0 ->> 'id'`,
			to: sql<string>`${routePlans.stops} -> -1 ->> 'id'`,
		})
		.from(routePlans)
		.where(eq(routePlans.routeId, routeId));
	const [passenger] = await db.select().from(passengers).where(eq(passengers.bookingId, first.id));
	return (
		first.tripId === sale.tripId &&
		first.seats === sale.seats &&
		String(first.seatNumbers.toSorted()) === String((sale.seatNumbers ?? []).toSorted()) &&
		!differ(passenger?.name, sale.passengerName) &&
		!differ(passenger?.phone, sale.passengerPhone) &&
		first.segment === sale.segment &&
		first.farePaid === (sale.farePaid === undefined ? first.quotedTotal : toPaise(sale.farePaid)) &&
		ends.some(
			({ from, to }) =>
				first.fromStopId === (sale.fromStopId ?? from) && first.toStopId === (sale.toStopId ?? to),
		)
	);
};

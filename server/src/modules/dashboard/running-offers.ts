import { HOUR, type Instant } from "@bus-console/domain/calendar";
import { isInForce, statusOf } from "@bus-console/domain/offers/switches";
import { switchesItself } from "@bus-console/domain/offers/terms";
import { and, gt, gte, lte, type SQL, sql } from "drizzle-orm";

import { ownedBy } from "../../platform/access/tenancy";
import type { Db } from "../../platform/database/database";
import type { OfferBook, Tenant } from "../offers/book";
import { isInSeasonOf, readOfferedTrips } from "../offers/offered-trips";
import { readSwitchCounts } from "../offers/queries";
import type { OfferRow } from "../offers/tables";
import { trips } from "../trips/tables";

const TRIPS_TRIED = 3;

/** A few trips in the offer's window that its switch was last stored as on for. */
const likelyTrips = (offer: OfferRow, now: Instant): SQL => {
	const edge = now + (offer.windowHours ?? 0) * HOUR;
	const isInWindow =
		offer.type === "last_minute"
			? and(gte(trips.departAt, now), lte(trips.departAt, edge))
			: gt(trips.departAt, edge);
	return sql`(select id from trips
		where ${and(ownedBy(trips, offer), isInWindow, isInSeasonOf(offer))}
			and (select switches ->> ${offer.id}::text from trip_offers where trip_id = trips.id) = 'true'
		order by depart_at limit ${sql.raw(String(TRIPS_TRIED))})`;
};

/**
 * One trip that an offer is on for proves it active, however large the fleet. Only an offer with no such
 * proof has every trip in its window looked at.
 */
export const countActiveOffers = async (
	db: Db,
	tenant: Tenant,
	book: OfferBook,
	now: Instant,
): Promise<number> => {
	const automatic = book.filter((offer) => switchesItself(offer) && offer.setting === "active");
	const likely = sql.join(
		automatic.map((offer) => likelyTrips(offer, now)),
		sql` union all `,
	);
	const tried =
		automatic.length > 0 ? await readOfferedTrips(db, sql`${trips.id} = any(array(${likely}))`) : [];
	const unproven = automatic.filter((offer) => !tried.some((trip) => isInForce(offer, trip, now)));
	const counts = await readSwitchCounts(db, tenant, unproven, now);
	return book.filter((offer) => statusOf(offer, counts.get(offer.id), now) === "active").length;
};

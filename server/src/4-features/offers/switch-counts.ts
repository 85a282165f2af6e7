import type { Instant } from "@bus-console/domain/calendar";
import { countSwitches, type SwitchCount, switchKey } from "@bus-console/domain/offers/switches";
import { departuresInWindow, expiresAt, switchesItself } from "@bus-console/domain/offers/terms";
import { and, sql, type SQL } from "drizzle-orm";

import { type Db, only, rowsOf } from "../../platform/database/database";
import type { Tenant } from "../../platform/database/tenancy";
import { eachSlice } from "../../platform/slices";
import type { OfferRow } from "../../1-records/tables/offers";
import { hasWindowOpened, isCovered, isOpenFrom } from "../../2-pricing/offered-trips";
import { readArchivedRoutes } from "./archived-routes";

export type SwitchCounts = Map<string, SwitchCount | "no_routes">;
type TripGroup = Parameters<typeof countSwitches>[1][number];

const OFFERS_PER_READ = 10;
const TRIPS_TRIED_FIRST = 10;

/** The open trips in an offer's window and not paused by hand, in groups that its rules cannot tell apart. One trip stands for each group. */
const groupsOf = (tenant: Tenant, offer: OfferRow, now: Instant, limit: number | undefined): SQL => {
	const which = and(
		isOpenFrom(tenant, departuresInWindow(offer, now).first),
		hasWindowOpened(offer, now),
		isCovered(offer),
		sql`not paused_offer_ids ? ${offer.id}`,
	);
	const key = switchKey(offer);
	return sql`(select coalesce(json_agg(groups), '[]') from (
		select count(*) as "tripCount", ${offer.routeIds[0] ?? ""}::text as "routeId", min(travel_date) as "travelDate",
			round(date_part('epoch', min(depart_at)) * 1000) as "departAt", 'scheduled' as state, seats, seats_sold as "seatsSold",
			json_strip_nulls(json_build_object(${key}::text, is_on)) as switches, '[]'::json as "pausedOfferIds"
		from (select travel_date, depart_at, seats, seats_sold, (switches -> ${key}::text)::boolean as is_on from trips where ${which} ${limit ? sql`order by depart_at limit ${limit}` : sql``}) trips
		group by seats, seats_sold, is_on) groups)`;
};

/** The running offers whose routes have all been archived. */
const readRouteless = async (db: Db, rows: readonly OfferRow[]): Promise<OfferRow[]> => {
	const scoped = rows.filter(({ setting, routeIds }) => setting === "active" && routeIds.length > 0);
	const archived = await readArchivedRoutes(db, scoped);
	return scoped.filter(({ routeIds }) => routeIds.every((id) => archived.has(id)));
};

/** For the running, self-switching offers among `rows`. With `limit`, only each one's soonest trips count. */
export const readSwitchCounts = async (
	db: Db,
	tenant: Tenant,
	rows: readonly OfferRow[],
	now: Instant,
	limit?: number,
): Promise<SwitchCounts> => {
	const automatic = rows.filter(
		(row) => switchesItself(row) && row.setting === "active" && now < expiresAt(row),
	);
	const counts: SwitchCounts = new Map();
	await eachSlice(automatic, OFFERS_PER_READ, async (slice) => {
		const each = sql.join(
			slice.map((offer) => groupsOf(tenant, offer, now, limit)),
			sql`, `,
		);
		const { groups } = only(
			await rowsOf<{ groups: TripGroup[][] }>(db, sql`select json_build_array(${each}) as groups`),
		);
		slice.forEach((offer, index) => counts.set(offer.id, countSwitches(offer, groups[index] ?? [], now)));
	});
	for (const { id } of await readRouteless(db, rows)) counts.set(id, "no_routes");
	return counts;
};

/** Counts that are right only for a status. One trip that an offer is on for proves it active, so most need few. */
export const readStatusCounts = async (
	db: Db,
	tenant: Tenant,
	rows: readonly OfferRow[],
	now: Instant,
): Promise<SwitchCounts> => {
	const soonest = await readSwitchCounts(db, tenant, rows, now, TRIPS_TRIED_FIRST);
	const unproven = rows.filter(({ id }) => {
		const count = soonest.get(id);
		return typeof count === "object" && count.tripsOn === 0;
	});
	return new Map([...soonest, ...(await readSwitchCounts(db, tenant, unproven, now))]);
};

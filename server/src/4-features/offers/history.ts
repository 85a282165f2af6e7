import { DAY, type Instant, toIso } from "@bus-console/domain/calendar";
import { offerEndpoints, type OfferPause, type OfferSwitch } from "@bus-console/domain/contract/offers";
import type { Page, PageQuery } from "@bus-console/domain/contract/paging";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { beginsOn, switchKey } from "@bus-console/domain/offers/switches";
import { switchesItself } from "@bus-console/domain/offers/terms";
import { and, eq, isNotNull, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { prune } from "../../platform/database/prune";
import { route } from "../../platform/http/route";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { type OfferRow, offerSwitches } from "../../1-records/tables/offers";
import { routePlans } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { isOpenFrom, readOfferedTrips } from "../../2-pricing/offered-trips";
import { writeSwitchHistory } from "../../3-trip-changes/switches";

const WHOLE_HISTORY_DAYS = 90;
const FIRST_SWITCH_DAYS = 2 * 366;

const latestFirst = keyset<{ entry: { at: number; id: string } }>({
	by: [offerSwitches.at, offerSwitches.id],
	keyOf: ({ entry }) => [entry.at, entry.id],
	updatedAt: offerSwitches.at,
	descending: true,
});

const readHistory = async (
	db: Db,
	which: SQL | undefined,
	query: PageQuery,
): Promise<Page<OfferSwitch | OfferPause>> => {
	const rows = await db
		.select({
			entry: offerSwitches,
			names: {
				origin: routePlans.origin,
				destination: routePlans.destination,
				nickname: routePlans.nickname,
			},
			departAt: trips.departAt,
		})
		.from(offerSwitches)
		.leftJoin(trips, eq(trips.id, offerSwitches.tripId))
		.leftJoin(routePlans, eq(routePlans.id, trips.planId))
		.where(and(which, latestFirst.where(query)))
		.orderBy(...latestFirst.order)
		.limit(query.limit + 1);
	return latestFirst.page(
		rows,
		query,
		({ entry: { operatorId, offerId, id, isOn, action, at, ...ofTrip }, names, departAt }) => ({
			id,
			isOn,
			action,
			at: toIso(at),
			updatedAt: toIso(at),
			...(departAt !== null && {
				...ofTrip,
				...names,
				departAt: toIso(departAt),
				occupancyPct: occupancyPct(ofTrip),
			}),
		}),
	);
};

export const historyRoutes = [
	route(offerEndpoints.history, ({ db, params, query }) =>
		readHistory(db, eq(offerSwitches.offerId, params.id), query),
	),
	route(offerEndpoints.switches, async ({ db, params, query }) => {
		const which = and(eq(offerSwitches.offerId, params.id), isNotNull(offerSwitches.tripId));
		return (await readHistory(db, which, query)) as Page<OfferSwitch>;
	}),
];

/** Call when a saved offer starts or stops running. A switch that moved unseen during a pause is written on resuming. */
export const recordPause = async (db: Db, offer: OfferRow, now: Instant): Promise<void> => {
	const isOn = offer.setting === "active";
	await db.insert(offerSwitches).values({
		operatorId: offer.operatorId,
		offerId: offer.id,
		isOn,
		cause: "by_hand",
		action: isOn ? "resumed" : "paused",
		seats: 0,
		seatsSold: 0,
		at: now,
	});
	if (!isOn || !switchesItself(offer)) return;
	const lastWritten = sql`select is_on from offer_switches where trip_id = trips.id and offer_id = ${offer.id} order by at desc, id desc limit 1`;
	const stored = sql`(switches ->> ${switchKey(offer)})::boolean`;
	const moved = await readOfferedTrips(
		db,
		and(
			isOpenFrom(offer, now),
			sql`not paused_offer_ids ? ${offer.id} and ${stored} is not null and ${stored} <> coalesce((${lastWritten}), ${beginsOn(offer)})`,
		),
	);
	await writeSwitchHistory(
		db,
		moved.map((trip) => ({ offer, trip, isOn: trip.switches[switchKey(offer)]!, cause: "offer_saved" })),
		now,
	);
};

/** Results need only the whole offer's pauses, and the first time that it came on for each trip. */
export const pruneHistory: Job = {
	name: "prune-offer-history",
	cron: "40 3 * * *",
	run: async (services) => {
		const { db } = services.database;
		const now = await trustedTime(services);
		const daysAgo = (days: number): SQL => sql`${toIso(now - days * DAY)}::timestamptz`;
		const cutOff = daysAgo(WHOLE_HISTORY_DAYS);
		const isOldOff = sql`not is_on and at < ${cutOff} and (select depart_at < ${cutOff} from trips where trips.id = trip_id)`;
		// A trip's first switch on never comes after a switch off, so those that do can go.
		await prune(
			db,
			offerSwitches,
			sql`id in (select later.id from (select * from offer_switches where ${isOldOff} and action is null) stop
				join offer_switches later using (trip_id, offer_id)
				where later.is_on and (later.at, later.id) > (stop.at, stop.id))`,
		);
		await prune(db, offerSwitches, isOldOff);
		await prune(db, offerSwitches, sql`is_on and at < ${daysAgo(FIRST_SWITCH_DAYS)} and trip_id is not null`);
	},
};

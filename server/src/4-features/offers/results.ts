import { addDays, DAY, type Day, type Instant, startOfDay } from "@bus-console/domain/calendar";
import { offerAdviceEndpoints } from "@bus-console/domain/contract/offer-advice";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { compareRoute, comparisonOf, type RouteComparison } from "@bus-console/domain/offers/comparison";
import { chancesOf, firstOnAt, runsOf } from "@bus-console/domain/offers/exposure";
import { seatsToBreakEven } from "@bus-console/domain/offers/replay";
import { beginsOn } from "@bus-console/domain/offers/switches";
import { RECENT_DAYS } from "@bus-console/domain/pace/history";
import { sumOf } from "@bus-console/domain/pace/statistics";
import { and, eq, gte, isNull, lt, sql } from "drizzle-orm";

import { type Db, only, readIds, rowsOf } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { eachInTurn, inSlices } from "../../platform/slices";
import { idsOf } from "../../1-records/queries/trips";
import { earlierOfferTerms, type OfferRow, offerSwitches } from "../../1-records/tables/offers";
import { routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { isFinished, readCurves } from "../pace/finished-trips";
import { readOffer } from "./queries";

/** Routes are compared until this many trips have been read. More would hardly narrow the range. */
const MOST_CURVES = 10_000;
const BOOKINGS_PER_READ = 5000;

/** What the offer priced on one trip. */
interface Takings {
	seats: number;
	discount: Paise;
	beyondOthers: Paise;
	earned: Paise;
}

const NO_TAKINGS: Takings = { seats: 0, discount: 0, beyondOthers: 0, earned: 0 };

/** By trip. One whose bookings were all cancelled has zeros, and still shows that it had the offer. */
const readTakings = async (db: Db, offerId: string): Promise<Map<string, Takings>> => {
	const byTrip = new Map<string, Takings>();
	let after = sql`true`;
	await inSlices(async () => {
		const { rows, last } = only(
			await rowsOf<{ rows: (Takings & { tripId: string })[] | null; last: string | null }>(
				db,
				sql`with slice as (
					select *, (status = 'confirmed')::int as counts from bookings
					where offer_id = ${offerId} and ${after} order by booked_at, id limit ${BOOKINGS_PER_READ})
				select (select id from slice order by booked_at desc, id desc limit 1) as last,
					(select json_agg(sums) from (
						select trip_id as "tripId", sum(counts * seats) as seats, sum(counts * discount) as discount,
							sum(counts * (discount - next_best_discount)) as "beyondOthers", sum(counts * quoted_total) as earned
						from slice group by 1) sums) as rows`,
			),
		);
		for (const row of rows ?? []) {
			const sum = (field: keyof Takings): number => row[field] + (byTrip.get(row.tripId)?.[field] ?? 0);
			byTrip.set(row.tripId, {
				seats: sum("seats"),
				discount: sum("discount"),
				beyondOthers: sum("beyondOthers"),
				earned: sum("earned"),
			});
		}
		after = sql`(booked_at, id) > (select booked_at, id from bookings where id = ${last})`;
		return last !== null;
	});
	return byTrip;
};

/** A route's finished trips of these days. */
const readRouteTrips = (db: Db, offer: OfferRow, routeId: string, from: Day, to: Day) =>
	db
		.select({
			id: trips.id,
			routeId: trips.routeId,
			travelDate: trips.travelDate,
			isFestival: trips.isFestival,
			departAt: trips.departAt,
			createdAt: trips.createdAt,
			isPausedForTrip: sql<boolean>`paused_offer_ids ? ${offer.id}`,
			switchedOnAt: sql<Instant | null>`(select round(date_part('epoch', min(at)) * 1000) from offer_switches
				where trip_id = trips.id and offer_id = ${offer.id} and is_on)`,
		})
		.from(trips)
		.where(
			and(
				eq(trips.routeId, routeId),
				isFinished,
				gte(trips.departAt, startOfDay(from)),
				lt(trips.departAt, startOfDay(to) + DAY),
			),
		);

export const offerResultsRoute = route(offerAdviceEndpoints.results, async ({ db, actor, params, query }) => {
	const { from, to } = query;
	const offer = await readOffer(db, params.id);
	const pauses = await db
		.select()
		.from(offerSwitches)
		.where(and(eq(offerSwitches.offerId, offer.id), isNull(offerSwitches.tripId)))
		.orderBy(offerSwitches.at, offerSwitches.id);
	const earlier = await db
		.select()
		.from(earlierOfferTerms)
		.where(eq(earlierOfferTerms.offerId, offer.id))
		.orderBy(earlierOfferTerms.until, earlierOfferTerms.id);
	const runs = runsOf(offer, pauses, earlier);
	const takings = await readTakings(db, offer.id);

	const priced: Takings[] = [];
	const compared: RouteComparison[] = [];
	let curvesRead = 0;
	// Every route, since the offer's own list may have been different then.
	await eachInTurn((await readIds(db, routes.id, ownedBy(routes, actor))).sort(), async (routeId) => {
		const isSampled = curvesRead < MOST_CURVES;
		const margin = isSampled ? RECENT_DAYS : 0;
		const around = await readRouteTrips(db, offer, routeId, addDays(from, -margin), addDays(to, margin));
		const isInRange = ({ travelDate }: { travelDate: Day }): boolean =>
			from <= travelDate && travelDate <= to;
		priced.push(...around.filter(isInRange).map(({ id }) => takings.get(id) ?? NO_TAKINGS));

		const candidates = around
			.filter(isInRange)
			.filter((trip) => trip.switchedOnAt !== null || chancesOf(runs, trip).length > 0);
		if (candidates.length === 0) return;
		if (!isSampled) {
			const had = candidates.filter(({ switchedOnAt }) => beginsOn(offer) || switchedOnAt !== null);
			return void compared.push({ ...compareRoute([], []), tripsWithOffer: had.length });
		}
		curvesRead += around.length;
		const curves = new Map((await readCurves(db, idsOf(around))).map((trip) => [trip.id, trip]));
		const judged = around.map((record) => {
			const trip = { ...record, ...curves.get(record.id)! };
			return { ...trip, offerOnAt: firstOnAt(runs, trip) };
		});
		compared.push(
			compareRoute(
				judged
					.filter(isInRange)
					.flatMap(({ offerOnAt, ...trip }) => (offerOnAt === undefined ? [] : { ...trip, offerOnAt })),
				judged.filter(({ id, offerOnAt }) => offerOnAt === undefined && !takings.has(id)),
			),
		);
	});

	const total = (field: keyof Takings): number => sumOf(priced, (trip) => trip[field]);
	const [seatsDiscounted, given] = [total("seats"), total("beyondOthers")];
	return {
		seatsDiscounted,
		discountGiven: toRupees(total("discount")),
		discountBeyondOthers: toRupees(given),
		// Any extra seats are among those sold, with their discount in `given`, so each earns back its whole fare.
		extraSeatsToBreakEven: seatsToBreakEven({ seatsDiscounted, given, earned: total("earned") + given }),
		comparison: comparisonOf(compared),
	};
});

import { addDays, type Instant, startOfDay } from "@bus-console/domain/calendar";
import { channelEndpoints, type ChannelTrip } from "@bus-console/domain/contract/channel";
import { MAX_STOPS } from "@bus-console/domain/contract/routes";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { termsView } from "@bus-console/domain/offers/terms";
import { cityKey } from "@bus-console/domain/towns";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, gte, inArray, lt, type SQL, sql } from "drizzle-orm";

import type { ChannelActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { readOperator } from "../../1-records/queries/operators";
import { towns } from "../../1-records/queries/towns";
import { selectTrips, tripView } from "../../1-records/queries/trip-view";
import { isAmong } from "../../1-records/queries/trips";
import { buses } from "../../1-records/tables/buses";
import { routePlans, routes } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { offersOnForTrips } from "../offers/queries";
import { readFeed } from "./feed";

const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
	new Map(rows.map((row) => [row.id, row]));

const loadTrips = async (db: Db, actor: ChannelActor, which: SQL, now: Instant): Promise<ChannelTrip[]> => {
	const rows = await db
		.select({ id: trips.id, planId: trips.planId, amenities: buses.amenities, photoIds: buses.photoIds })
		.from(trips)
		.innerJoin(buses, eq(buses.id, trips.busId))
		.where(which);
	const [named, plans, current, offersOn, operator] = await Promise.all([
		selectTrips(db, which),
		db
			.select({ id: routePlans.id, stops: routePlans.stops })
			.from(routePlans)
			.where(inArray(routePlans.id, [...new Set(rows.map((row) => row.planId))]))
			.then(byId),
		loadCurrentOffers(db, actor, now).then(byId),
		offersOnForTrips(db, actor, rows, now),
		readOperator(db, actor),
	]);
	const extras = byId(rows);

	const offerSummary = (offerId: string): ChannelTrip["offers"] => {
		const offer = current.get(offerId);
		if (!offer) return [];
		const { type, value, valueKind, maxDiscount, segment } = termsView(offer);
		return [{ id: offer.id, name: offer.name, type, value, valueKind, maxDiscount, segment }];
	};
	return named.map((row) => {
		const {
			driverMemberId,
			driverName,
			needsDriver,
			seriesId,
			untracked,
			fareSetByHand,
			revenue,
			baseFare = 0,
			fareOnSale = 0,
			...trip
		} = tripView(row, "staff");
		const { planId = "", amenities = [], photoIds = [] } = extras.get(trip.id) ?? {};
		return {
			...trip,
			baseFare,
			fareOnSale,
			seatsLeft: seatsLeft(trip),
			onSale: isOpen(trip.state) && seatsLeft(trip) > 0 && operator.deletionRequestedAt === null,
			amenities,
			photoIds,
			stops: plans.get(planId)?.stops ?? [],
			offers: offersOn.get(trip.id)?.flatMap(offerSummary) ?? [],
		};
	});
};

/** Each trip lists its stops and is tried against every offer, so a page is limited in those: to about 2 MB. */
const MOST_STOPS_AND_OFFERS = 15_000;

const mostTripsPerPage = async (
	db: Db,
	actor: ChannelActor,
	ids: string[],
	now: Instant,
): Promise<number> => {
	const offerCount = (await loadCurrentOffers(db, actor, now)).length;
	const mostWith = (stopCount: number): number =>
		Math.max(1, Math.floor(MOST_STOPS_AND_OFFERS / (stopCount + offerCount)));
	if (ids.length <= mostWith(MAX_STOPS)) return ids.length;
	const planIds = db
		.select({ id: trips.planId })
		.from(trips)
		.where(isAmong(ids.map((id) => ({ id }))));
	const { longest } = only(
		await db
			.select({ longest: sql<number>`max(jsonb_array_length(${routePlans.stops}))` })
			.from(routePlans)
			.where(inArray(routePlans.id, planIds)),
	);
	return mostWith(longest);
};

/** Compares one half of a route's key, so that Bangalore finds Bengaluru. A name without a state finds its namesakes too. */
const hasCity = (half: 1 | 2, typed: string | undefined): SQL | undefined => {
	if (!typed) return undefined;
	const city = towns().resolve(typed);
	const namesakes = towns()
		.namesakes(typed)
		.filter(({ name }) => name === city.name);
	return inArray(sql`split_part(${routePlans.routeKey}, '>', ${half})`, [city, ...namesakes].map(cityKey));
};

export const listTrips = route(channelEndpoints.trips, ({ db, actor, query, now }) => {
	const [from, to] = [query.date ?? query.from, query.date ?? query.to];
	const cities = and(hasCity(1, query.origin), hasCity(2, query.destination));
	const matchingPlans = db
		.select({ id: routePlans.id })
		.from(routePlans)
		.where(and(ownedBy(routePlans, actor), cities));
	const matchingRoutes = db
		.select({ id: routes.id })
		.from(routes)
		.where(and(ownedBy(routes, actor), inArray(routes.planId, matchingPlans)))
		.orderBy(routes.id);
	return readFeed(
		{ db, actor, query },
		{
			table: trips,
			always: and(
				query.routeId ? eq(trips.routeId, query.routeId) : undefined,
				cities && inArray(trips.planId, matchingPlans),
			),
			readScope: cities && (async () => (await matchingRoutes).map(({ id }) => id)),
			atFirst: and(
				from ? gte(trips.departAt, startOfDay(from)) : undefined,
				to ? lt(trips.departAt, startOfDay(addDays(to, 1))) : undefined,
				query.state && eq(trips.state, query.state),
			),
			firstOrder: trips.departAt,
			mostPerPage: (ids) => mostTripsPerPage(db, actor, ids, now),
			load: (which) => loadTrips(db, actor, which, now),
		},
	);
});

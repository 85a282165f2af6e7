import { type Day, toIso } from "@bus-console/domain/calendar";
import type { QueryOf } from "@bus-console/domain/contract/endpoint";
import { day } from "@bus-console/domain/contract/fields";
import type { insightEndpoints, Market, MarketStat } from "@bus-console/domain/contract/insights";
import type { Page } from "@bus-console/domain/contract/paging";
import { marketMedians, MIN_MARKET_OPERATORS } from "@bus-console/domain/insights/market";
import type { Takings } from "@bus-console/domain/insights/takings";
import { and, count, eq, gt, gte, isNull, lte, max, type SQL, sql, sum } from "drizzle-orm";
import { z } from "zod";

import type { Db } from "../../platform/database/database";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { giveWay } from "../../platform/slices";
import { rupeesOrNull, type TravelDates } from "../../1-records/queries/trip-sums";
import { marketDays, marketOperators } from "../../1-records/tables/market";
import { operators } from "../../1-records/tables/operators";
import { routes } from "../../1-records/tables/routes";

/** Every read of the market joins on this. It hides a newcomer, and a company the moment it asks to be deleted. */
const isInTheMarket = and(
	eq(operators.id, marketDays.operatorId),
	isNull(operators.deletionRequestedAt),
	sql`exists (select from ${marketOperators}
		where ${marketOperators.operatorId} = ${marketDays.operatorId} and ${marketOperators.routeKey} = ${marketDays.routeKey})`,
);

const inMarket = (routeKey: string, { from, to }: Partial<TravelDates>): SQL | undefined =>
	and(
		eq(marketDays.routeKey, routeKey),
		from ? gte(marketDays.day, from) : undefined,
		to ? lte(marketDays.day, to) : undefined,
	);

const marketView = (perOperator: Takings[]): Market | null => {
	const medians = marketMedians(perOperator);
	return medians && { ...medians, medianFare: rupeesOrNull(medians.medianFare) };
};

export const readMarket = async (db: Db, routeKey: string, dates: TravelDates): Promise<Market | null> =>
	marketView(
		await db
			.select({
				seats: sum(marketDays.seats).mapWith(Number),
				seatsSold: sum(marketDays.seatsSold).mapWith(Number),
				revenue: sum(marketDays.revenue).mapWith(Number),
			})
			.from(marketDays)
			.innerJoin(operators, isInTheMarket)
			.where(inMarket(routeKey, dates))
			.groupBy(marketDays.operatorId),
	);

type StatsQuery = QueryOf<typeof insightEndpoints.marketStats>;
type CityPair = Pick<MarketStat, "routeKey" | "origin" | "destination">;

const readDays = async (db: Db, pair: CityPair, query: StatsQuery, after?: Day): Promise<MarketStat[]> => {
	const computedAt = max(marketDays.computedAt);
	const days = await db
		.select({
			date: marketDays.day,
			computedAt,
			perOperator: sql<Takings[]>`json_agg(json_build_object('seats', ${marketDays.seats},
				'seatsSold', ${marketDays.seatsSold}, 'revenue', ${marketDays.revenue}))`,
		})
		.from(marketDays)
		.innerJoin(operators, isInTheMarket)
		.where(and(inMarket(pair.routeKey, query), after ? gt(marketDays.day, after) : undefined))
		.groupBy(marketDays.day)
		.having(
			and(
				gte(count(), MIN_MARKET_OPERATORS),
				query.updatedSince ? sql`${computedAt} >= ${toIso(Date.parse(query.updatedSince))}` : undefined,
			),
		)
		.orderBy(marketDays.day)
		.limit(query.limit + 1);
	return days.flatMap(({ date, computedAt, perOperator }) => {
		const market = marketView(perOperator);
		return market ? [{ ...pair, date, ...market, updatedAt: toIso(computedAt ?? 0) }] : [];
	});
};

/** By city pair and then by day, for the pairs that the operator has a route between. */
export const listMarketStats = async (
	db: Db,
	tenant: Tenant,
	query: StatsQuery,
): Promise<Page<MarketStat>> => {
	const [afterKey, afterDay] = query.cursor ? decodeCursor(query.cursor, z.tuple([z.string(), day])) : [];
	const pairs = await db
		.selectDistinctOn([routes.routeKey], {
			routeKey: routes.routeKey,
			origin: routes.origin,
			destination: routes.destination,
		})
		.from(routes)
		.where(
			and(
				ownedBy(routes, tenant),
				query.routeId ? eq(routes.id, query.routeId) : undefined,
				afterKey ? gte(routes.routeKey, afterKey) : undefined,
			),
		)
		.orderBy(routes.routeKey);

	const stats: MarketStat[] = [];
	for (const pair of pairs) {
		if (stats.length > query.limit) break;
		stats.push(...(await readDays(db, pair, query, pair.routeKey === afterKey ? afterDay : undefined)));
		await giveWay();
	}
	const last = stats.length > query.limit ? stats[query.limit - 1] : undefined;
	return {
		items: stats.slice(0, query.limit),
		nextCursor: last ? encodeCursor([last.routeKey, last.date]) : null,
	};
};

import { addDays, type Day, dayOf, TIME_ZONE, toIso } from "@bus-console/domain/calendar";
import { MIN_MARKET_DAYS } from "@bus-console/domain/insights/market";
import { periodsIn } from "@bus-console/domain/insights/periods";
import { and, eq, gte, inArray, isNull, lte, max, notInArray, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn, giveWay } from "../../platform/slices";
import {
	isCompleted,
	sumTrips,
	TAKINGS,
	type TravelDates,
	travelSpan,
} from "../../1-records/queries/trip-sums";
import { marketDays, marketOperators } from "../../1-records/tables/market";
import { operators } from "../../1-records/tables/operators";
import { routePlans } from "../../1-records/tables/routes";
import { trips } from "../../1-records/tables/trips";
import { checkTrips } from "../tracking/check-trips";

/** A trip can complete, or be reopened, some time after it left, so this many days are computed again. */
const UNSETTLED_DAYS = 21;

const computeDays = async (
	{ database, clock }: Services,
	tenant: Tenant,
	dates: TravelDates,
): Promise<void> => {
	const sums = await sumTrips(database.db, {
		scope: ownedBy(trips, tenant),
		dates,
		counted: isCompleted,
		by: [trips.planId, trips.travelDate],
		measures: TAKINGS,
	});
	await giveWay();
	await database.transaction(async (db) => {
		await db
			.delete(marketDays)
			.where(
				and(
					ownedBy(marketDays, tenant),
					gte(marketDays.day, dates.from),
					dates.to ? lte(marketDays.day, dates.to) : undefined,
				),
			);
		await db.execute(sql`
			insert into market_days (operator_id, route_key, day, seats, seats_sold, revenue, computed_at)
			select operator_id, route_key, (keys ->> 1)::date, sum(seats), sum("seatsSold"), sum(revenue), ${toIso(clock())}::timestamptz
			from json_to_recordset(${JSON.stringify(sums)}::text::json) as sums (keys json, seats int, "seatsSold" int, revenue bigint)
			join route_plans on route_plans.id = (keys ->> 0)::uuid
			group by 1, 2, 3`);
	});
};

/** Days are written oldest first, so the last one stored says where to carry on after any downtime. */
const resumeFrom = async (db: Db, tenant: Tenant, today: Day): Promise<Day | undefined> => {
	const [last] = await db
		.select({ day: max(marketDays.day) })
		.from(marketDays)
		.where(and(ownedBy(marketDays, tenant), lte(marketDays.day, today)));
	return last?.day ? addDays(last.day, -UNSETTLED_DAYS) : undefined;
};

/** An End by hand can name any earlier time, so its day is the one on which the server heard of it. */
const endDay = sql`(coalesce(${trips.endReceivedAt}, ${trips.endedAt}) at time zone ${TIME_ZONE})::date`;

/** Lets the operator count between the cities where it has now completed trips on enough days. */
const admitToMarkets = async ({ database: { db }, clock }: Services, tenant: Tenant): Promise<void> => {
	const admitted = db
		.select({ routeKey: marketOperators.routeKey })
		.from(marketOperators)
		.where(ownedBy(marketOperators, tenant));
	const waiting = await db
		.selectDistinct({ routeId: routePlans.routeId, routeKey: routePlans.routeKey })
		.from(routePlans)
		.where(and(ownedBy(routePlans, tenant), notInArray(routePlans.routeKey, admitted)));
	await eachInTurn(new Set(waiting.map(({ routeKey }) => routeKey)), async (routeKey) => {
		const routeIds = waiting.filter((plan) => plan.routeKey === routeKey).map(({ routeId }) => routeId);
		const days = await db
			.selectDistinct({ endDay })
			.from(trips)
			.innerJoin(routePlans, eq(routePlans.id, trips.planId))
			.where(and(inArray(trips.routeId, routeIds), eq(routePlans.routeKey, routeKey), isCompleted))
			.limit(MIN_MARKET_DAYS);
		if (days.length < MIN_MARKET_DAYS) return;
		// Its earlier days now move the medians, which a reader of `updatedSince` must hear of.
		await db
			.update(marketDays)
			.set({ computedAt: clock() })
			.where(and(ownedBy(marketDays, tenant), eq(marketDays.routeKey, routeKey)));
		await db
			.insert(marketOperators)
			.values({ ...tenant, routeKey, since: clock() })
			.onConflictDoNothing();
	});
};

const computeOperator = async (services: Services, tenant: Tenant): Promise<void> => {
	const { db } = services.database;
	const today = dayOf(services.clock());
	const span = await travelSpan(db, eq(trips.operatorId, tenant.operatorId));
	if (!span) return;
	const from = (await resumeFrom(db, tenant, today)) ?? span.from;
	await eachInTurn(periodsIn({ from, to: span.to < today ? span.to : today }, "week"), (week) =>
		computeDays(services, tenant, week),
	);
	// A trip that was started and ended ahead of its date is completed all the same.
	if (span.to > today) await computeDays(services, tenant, { from: addDays(today, 1) });
	await admitToMarkets(services, tenant);
};

export const computeMarketStats: Job = {
	name: "compute-market-stats",
	cron: "30 3 * * *",
	run: async (services) => {
		// After downtime, trips that were due to complete by themselves must do so before their days are passed over.
		await checkTrips.run(services);
		const tenants = await services.database.db
			.select({ operatorId: operators.id })
			.from(operators)
			.where(isNull(operators.deletionRequestedAt));
		await eachInTurn(tenants, (tenant) => computeOperator(services, tenant));
	},
};

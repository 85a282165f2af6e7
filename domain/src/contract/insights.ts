import { z } from "zod";

import { daysBetween } from "../calendar";
import { MIN_MARKET_OPERATORS } from "../insights/market";
import { type DayRange, PERIOD_UNITS } from "../insights/periods";
import { formatCount } from "../money";
import { ADMIN, endpoint } from "./endpoint";
import { day, id, instant } from "./fields";
import { pageOf, pageQuery } from "./paging";

const MAX_TREND_DAYS = 1100;

export const datesInOrder = z.refine<Partial<DayRange>>(({ from, to }) => !from || !to || from <= to, {
	path: ["to"],
	error: "The end cannot be before the start",
});

const figuresSchema = z.object({
	trips: z.number(),
	seats: z.number(),
	seatsSold: z.number(),
	occupancyPct: z.number(),
	revenue: z.number(),
	averageFare: z.number().nullable(),
	revenuePerSeat: z.number().nullable(),
});
export type Figures = z.infer<typeof figuresSchema>;

const trendsSchema = z.object({
	totals: figuresSchema,
	/** Every period of the range, empty ones too. */
	items: z.array(figuresSchema.extend({ from: day, to: day })),
});
export type Trends = z.infer<typeof trendsSchema>;

const marketSchema = z.object({
	medianOccPct: z.number().describe("To the nearest 10"),
	medianFare: z.number().nullable().describe("To the nearest ₹100, or ₹50 below ₹500"),
	operatorCount: z.number().min(MIN_MARKET_OPERATORS),
});
export type Market = z.infer<typeof marketSchema>;

const routeNames = { routeId: id, origin: z.string(), destination: z.string(), nickname: z.string() };

const benchmarkSchema = z.object({
	id,
	...routeNames,
	own: figuresSchema,
	/** Null when there is not enough market data. */
	market: marketSchema.nullable(),
	/** The same for the 30 days before. */
	ownBefore: figuresSchema,
	marketBefore: marketSchema.nullable(),
});
export type Benchmark = z.infer<typeof benchmarkSchema>;

export const RANKINGS = ["occupancy", "revenue_per_seat"] as const;
export type Ranking = (typeof RANKINGS)[number];

const bestRouteSchema = figuresSchema.extend({
	id: z.string(),
	...routeNames,
	/** 0 is Sunday. */
	weekday: z.number(),
	hint: z.object({ changePct: z.number(), text: z.string() }),
});
export type BestRoute = z.infer<typeof bestRouteSchema>;

const marketStatSchema = marketSchema.extend({
	routeKey: z.string(),
	origin: z.string(),
	destination: z.string(),
	date: day,
	updatedAt: instant,
});
export type MarketStat = z.infer<typeof marketStatSchema>;

/** For rows that are worked out on request, and so have no time of change. */
export const computedPageQuery = pageQuery.omit({ updatedSince: true });
export type ComputedPageQuery = z.infer<typeof computedPageQuery>;

export const insightEndpoints = {
	trends: endpoint({
		method: "GET",
		path: "/insights/trends",
		summary: "Read revenue, occupancy and seats by day, week or month of travel",
		access: ADMIN,
		query: z
			.object({ from: day, to: day, by: z.enum(PERIOD_UNITS).default("day") })
			.check(datesInOrder)
			.refine(({ from, to }) => daysBetween(from, to) < MAX_TREND_DAYS, {
				path: ["to"],
				error: `Choose at most ${formatCount(MAX_TREND_DAYS)} days`,
			}),
		reply: trendsSchema,
	}),
	benchmark: endpoint({
		method: "GET",
		path: "/insights/benchmark",
		summary: "Compare each route's last 30 days with the market's median",
		access: ADMIN,
		query: computedPageQuery,
		reply: pageOf(benchmarkSchema),
	}),
	bestRoutes: endpoint({
		method: "GET",
		path: "/insights/best-routes",
		summary: "Rank route and weekday pairs over the last 90 days",
		access: ADMIN,
		query: computedPageQuery.extend({ by: z.enum(RANKINGS).default("occupancy") }),
		reply: pageOf(bestRouteSchema),
	}),
	marketStats: endpoint({
		method: "GET",
		path: "/market-stats",
		summary: "List the daily market medians of the company's routes, where at least three operators ran",
		access: ADMIN,
		query: pageQuery
			.extend({ routeId: id.optional(), from: day.optional(), to: day.optional() })
			.check(datesInOrder),
		reply: pageOf(marketStatSchema),
	}),
};

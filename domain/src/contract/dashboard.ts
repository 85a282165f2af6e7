import { z } from "zod";

import { CONCERNS } from "../trips/attention";
import { endpoint, OFFICE } from "./endpoint";
import { id } from "./fields";
import { listOf } from "./paging";

export const dashboardSchema = z.object({
	revenueToday: z.number(),
	seatsSoldToday: z.number(),
	avgOccupancyPct: z.number(),
	activeTrips: z.number(),
	unreadReviews: z.number(),
	runningOffers: z.number(),
	/** What a new company has yet to add. */
	nextStep: z.enum(["bus", "route", "trip"]).nullable(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const attentionSchema = z.object({
	concern: z.enum(CONCERNS),
	tripCount: z.number(),
	/** The soonest few. */
	trips: z.array(
		z.object({
			id,
			label: z.string(),
			seats: z.number(),
			seatsSold: z.number(),
			usualSeatsByNow: z.number().nullable(),
		}),
	),
});
export type Attention = z.infer<typeof attentionSchema>;

export const dashboardEndpoints = {
	attention: endpoint({
		method: "GET",
		path: "/dashboard/attention",
		summary: "List the next two days' trips that have no driver, are behind pace or are nearly full",
		access: OFFICE,
		reply: listOf(attentionSchema),
	}),
	read: endpoint({
		method: "GET",
		path: "/dashboard",
		summary: "Read today's figures",
		access: OFFICE,
		reply: dashboardSchema,
	}),
};

import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";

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

export const dashboardEndpoints = {
	read: endpoint({
		method: "GET",
		path: "/dashboard",
		summary: "Read today's figures",
		access: OFFICE,
		reply: dashboardSchema,
	}),
};

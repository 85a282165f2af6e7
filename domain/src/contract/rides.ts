import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";
import { day, id, instant, text } from "./fields";
import { listOf } from "./paging";
import { SEGMENTS } from "./pricing";

export const rideQuery = z.object({
	from: text(100),
	to: text(100),
	date: day,
	segment: z.enum(SEGMENTS).default("all"),
});
export type RideQuery = z.infer<typeof rideQuery>;

export const foundRideSchema = z.object({
	tripId: id,
	fromStopId: id.describe("The first pickup in `from` that is on `date` and still open"),
	toStopId: id.describe("The last drop in `to`"),
	boardsAt: instant,
	arrivesAt: instant,
	fare: z.number().describe("One seat between those stops, as a quote gives it"),
	fareBeforeOffer: z.number(),
	seatsLeft: z.number().describe("0 for a full bus"),
});

const counterRideSchema = foundRideSchema.extend({
	fromStopName: z.string(),
	toStopName: z.string(),
	busName: z.string(),
	busClass: z.string(),
});
export type CounterRide = z.infer<typeof counterRideSchema>;

export const rideEndpoints = {
	search: endpoint({
		method: "GET",
		path: "/rides",
		summary: "Find the trips with a ride between two cities, by the day of boarding",
		access: OFFICE,
		query: rideQuery,
		reply: listOf(counterRideSchema),
	}),
};

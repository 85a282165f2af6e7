import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";
import { id, instant } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const TRIP_LOG_KINDS = ["bus", "driver", "time"] as const;

const tripLogEntrySchema = z.object({
	id,
	at: instant,
	updatedAt: instant,
	by: z.string().nullable(),
	kind: z.enum(TRIP_LOG_KINDS),
	before: z.string().describe("The bus, driver or departure, in words"),
	after: z.string(),
	isHandover: z.boolean().describe("The change was made on the road"),
	relievedBusKm: z.number().nullable().describe("How much of the route the earlier bus had run"),
});
export type TripLogEntry = z.infer<typeof tripLogEntrySchema>;

export const tripLogEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/trips/:id/changes",
		summary: "List a trip's changes of bus, driver and time, newest first",
		access: OFFICE,
		query: pageQuery,
		reply: pageOf(tripLogEntrySchema),
	}),
};

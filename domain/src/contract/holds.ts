import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";
import { id, instant, queryNumber } from "./fields";
import { listOf } from "./paging";
import { MAX_DURATION_MIN } from "./routes";

/** A trip's hold on its bus and driver. */
const holdSchema = z.object({
	tripId: id,
	busId: id,
	driverMemberId: id.nullable(),
	route: z.string(),
	arriveAt: instant,
});
export type Hold = z.infer<typeof holdSchema>;

export const holdEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/trips/holds",
		summary: "List the buses and drivers that open trips hold during a span of time",
		access: OFFICE,
		query: z.object({ departAt: instant, durationMin: queryNumber(1, MAX_DURATION_MIN) }),
		reply: listOf(holdSchema),
	}),
};

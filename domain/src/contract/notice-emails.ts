import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";
import type { NoticeKind } from "./notices";
import { TRIP_PROBLEMS } from "./tracking";

/** The notices that call for a phone call now. A delay can wait until the console is opened. */
export const URGENT_KINDS: readonly NoticeKind[] = TRIP_PROBLEMS.filter(
	(problem) => problem !== "late" && problem !== "next_trip_at_risk",
);

const emailChoice = z.object({ isOn: z.boolean() });

export const noticeEmailEndpoints = {
	read: endpoint({
		method: "GET",
		path: "/notice-emails",
		summary: "Read whether you get urgent alerts by email",
		access: OFFICE,
		reply: emailChoice,
	}),
	choose: endpoint({
		method: "PATCH",
		path: "/notice-emails",
		summary: "Switch emails of urgent alerts on or off for yourself",
		access: OFFICE,
		body: emailChoice,
		reply: emailChoice,
	}),
};

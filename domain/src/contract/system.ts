import { z } from "zod";

import { endpoint } from "./endpoint";

export const systemEndpoints = {
	health: endpoint({
		method: "GET",
		path: "/health",
		summary: "Answer 200 once the server and its database are ready",
		access: "public",
		reply: z.object({ status: z.literal("ok") }),
	}),
	settings: endpoint({
		method: "GET",
		path: "/settings",
		summary: "Read what the app needs to know about this server",
		access: "public",
		reply: z.object({
			isStandIn: z.boolean(),
			codesGoToTerminal: z.boolean(),
			mapTileUrl: z.string().nullable(),
			mapTileCredit: z.string(),
			costPerClick: z.number(),
		}),
	}),
};

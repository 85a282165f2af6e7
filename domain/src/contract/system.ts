import { z } from "zod";

import { endpoint } from "./endpoint";
import { instant } from "./fields";

export const systemEndpoints = {
	health: endpoint({
		method: "GET",
		path: "/health",
		summary: "Answer 200 once the server and its database are ready",
		access: "public",
		reply: z.object({ status: z.literal("ok") }),
	}),
	time: endpoint({
		method: "GET",
		path: "/time",
		summary: "Read the server's clock, to correct a device's",
		access: "public",
		reply: z.object({ now: instant }),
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

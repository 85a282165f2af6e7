import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { instant } from "./fields";

export const systemEndpoints = {
	health: endpoint({
		method: "GET",
		path: "/health",
		summary: "Answer 200 while the server can read and save, or else 503 with the cause",
		access: "public",
		reply: z.object({ status: z.literal("ok"), warnings: z.array(z.string()).optional() }),
	}),
	warnings: endpoint({
		method: "GET",
		path: "/server-warnings",
		summary: "Read what is wrong with the server's disk or backups",
		access: ADMIN,
		reply: z.object({ warnings: z.array(z.string()) }),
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
			isSignUpOpen: z.boolean(),
			codesGoToTerminal: z.boolean(),
			mapTileUrl: z.string().nullable(),
			mapTileCredit: z.string(),
			costPerClick: z.number(),
		}),
	}),
};

import { z } from "zod";

import { endpoint } from "./endpoint";
import { optionalText } from "./fields";
import { listOf } from "./paging";

export const townSchema = z.object({ name: z.string(), state: z.string(), lat: z.number(), lng: z.number() });
export type TownMatch = z.infer<typeof townSchema>;

export const cityEndpoints = {
	search: endpoint({
		method: "GET",
		path: "/cities",
		summary: "Search Indian towns by name or alias, best match first",
		access: "user",
		query: z.object({ q: optionalText(100).default("") }),
		reply: listOf(townSchema),
	}),
};

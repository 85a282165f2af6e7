import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { latitude, longitude, optionalText } from "./fields";
import { listOf } from "./paging";
import { roadLineSchema, STOP_KINDS, stopList } from "./routes";

const estimateSchema = z.object({
	distanceKm: z.number(),
	durationMin: z.number(),
	legs: z.array(z.object({ distanceKm: z.number(), durationMin: z.number() })),
	source: z.enum(["estimate", "osrm"]).describe("The built-in estimate, or the server at ROUTING_URL"),
	roadLine: roadLineSchema.nullable(),
});
export type Estimate = z.infer<typeof estimateSchema>;

const placeSchema = z.object({
	name: z.string(),
	lat: z.number(),
	lng: z.number(),
	landmark: z.string(),
	source: z.enum(["stop", "town"]),
	detail: z.string().describe("A route that uses the stop, or the town's state"),
});
export type Place = z.infer<typeof placeSchema>;

const importedStopSchema = z.object({
	row: z.number(),
	name: z.string(),
	lat: z.number().nullable(),
	lng: z.number().nullable(),
	kind: z.enum(STOP_KINDS),
	offsetMin: z.number().nullable(),
	landmark: z.string(),
	suggestion: placeSchema.optional().describe("For a row without coordinates: a known place of that name"),
});
export type ImportedStop = z.infer<typeof importedStopSchema>;

const tableProblemSchema = z.object({
	row: z.number().nullable(),
	field: z.enum(["table", "name", "place", "kind", "time", "landmark"]),
	message: z.string(),
});
export type TableProblem = z.infer<typeof tableProblemSchema>;

const stopTableSchema = z.object({
	stops: z.array(importedStopSchema),
	problems: z.array(tableProblemSchema),
	routes: z
		.array(
			z.object({
				key: z.string(),
				name: z.string(),
				firstStop: z.string(),
				lastStop: z.string(),
				stopCount: z.number(),
			}),
		)
		.describe("The routes in the table. With several, send one's key as `route`"),
	departure: z.string().nullable().describe("The first clock time, as HH:mm"),
});
export type StopTable = z.infer<typeof stopTableSchema>;

export const MAX_TABLE_BYTES = 1024 * 1024;

export const stopEndpoints = {
	estimate: endpoint({
		method: "POST",
		path: "/routes/estimate",
		summary: "Work out the distance and a bus's time through some stops. 503 if the routing server fails",
		access: ADMIN,
		body: z.object({ stops: stopList(z.object({ lat: latitude, lng: longitude })) }),
		reply: estimateSchema,
	}),
	parse: endpoint({
		method: "POST",
		path: "/stops/parse",
		summary: "Read a table of stops from a spreadsheet. Nothing is saved",
		access: ADMIN,
		consumes: "text/csv",
		query: z.object({ route: optionalText(100).optional() }),
		body: z.string({ error: "Send the table as text/csv" }).max(MAX_TABLE_BYTES),
		reply: stopTableSchema,
	}),
	places: endpoint({
		method: "GET",
		path: "/stops/places",
		summary: "Search the stops of the company's routes, then towns",
		access: ADMIN,
		query: z.object({ q: optionalText(100).default("") }),
		reply: listOf(placeSchema),
	}),
};

import { z } from "zod";

import { ADMIN, endpoint, OFFICE } from "./endpoint";
import { latitude, longitude, optionalText } from "./fields";
import { listOf } from "./paging";
import { MAX_STOPS, roadLineSchema, STOP_KINDS, stopList } from "./routes";
import { townSchema } from "./cities";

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
	source: z.enum(["stop", "city_stop", "town", "plus_code"]).describe("`stop` is one of the company's own"),
	detail: z.string().describe("A route that uses the stop, a city stop's city, or the town's state"),
	city: z.string(),
	isDoubtful: z.boolean().optional().describe("Its name neither is the searched one nor begins with it"),
	isPartOfTyped: z.boolean().optional().describe('The search says more, as "Gooty Toll Plaza" does'),
});
export type Place = z.infer<typeof placeSchema>;

const unlocatedSchema = z.object({
	name: optionalText(100),
	lat: latitude.nullish(),
	lng: longitude.nullish(),
	city: optionalText(100).optional(),
	approximate: z.boolean().optional(),
	kind: z.enum(STOP_KINDS).optional(),
	offsetMin: z.number().nullish(),
});
export type Unlocated = z.infer<typeof unlocatedSchema>;

const locatedSchema = z.object({
	lat: z.number(),
	lng: z.number(),
	city: z.string(),
	approximate: z.boolean(),
	isGuess: z.boolean().describe("No place of this name is sure, so it is put by its city or its neighbours"),
	isUnknown: z.boolean().optional().describe("Neither a city nor its time says roughly where it is"),
	suggestion: placeSchema.optional(),
});
export type Located = z.infer<typeof locatedSchema>;

const importedStopSchema = z.object({
	row: z.number(),
	name: z.string(),
	lat: z.number().nullable().describe("From the table, or from a sure match of the name"),
	lng: z.number().nullable(),
	city: z.string(),
	approximate: z.boolean(),
	kind: z.enum(STOP_KINDS),
	offsetMin: z.number().nullable(),
	haltMin: z.number(),
	landmark: z.string(),
	suggestion: placeSchema
		.optional()
		.describe("For a row without coordinates: the likeliest place. It is doubtful while `lat` is null"),
	leftOut: z.array(z.enum(["place", "city", "kind", "halt"])).describe("What the row itself does not say"),
});
export type ImportedStop = z.infer<typeof importedStopSchema>;

export const COLUMN_LABELS = {
	name: "Stop name",
	time: "Time",
	arrival: "Arrival time",
	halt: "Halt",
	kind: "Pickup or drop",
	landmark: "Landmark",
	city: "City",
	place: "Map link or code",
	lat: "Latitude",
	lng: "Longitude",
	approximate: "Approximate",
	offset: "Minutes from start",
	hours: "Hours from start",
	day: "Day",
	order: "Order",
	route: "Route",
	routeName: "Route name",
};
export type Column = keyof typeof COLUMN_LABELS;
const COLUMNS = Object.keys(COLUMN_LABELS) as [Column, ...Column[]];

const tableColumnSchema = z.object({
	header: z.string(),
	example: z.string(),
	readAs: z.enum(COLUMNS).nullable().describe("Null if it was passed over"),
});
export type TableColumn = z.infer<typeof tableColumnSchema>;

/** "name,,time" reads the first column as the name and the third as the time. */
const columnsQuery = z
	.string()
	.max(2000)
	.refine(
		(list) => list.split(",").every((column) => column === "" || COLUMNS.includes(column as Column)),
		`List the columns in order, leaving empty those to pass over: ${COLUMNS.join(", ")}`,
	);

const POINT = String.raw`-?\d{1,3}(\.\d+)?, ?-?\d{1,3}(\.\d+)?`;
const wayQuery = z
	.string()
	.max(1000)
	.regex(new RegExp(`^${POINT}(;${POINT})*$`), "Use LAT,LNG, with a semicolon between several");

const cityQuery = optionalText(200).optional();
const degreesQuery = z.coerce.number({ error: "Enter a number" }).pipe(longitude);

const tableProblemSchema = z.object({
	row: z.number().nullable(),
	field: z.enum(["table", "name", "place", "kind", "time", "landmark", "city"]),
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
	origin: townSchema.nullable().describe("The first stop's city"),
	destination: townSchema.nullable(),
	columns: z.array(tableColumnSchema).describe("In the table's order. Empty for a plain list"),
	passedOver: z.array(z.string()).describe("The headers of the columns that were not read"),
});
export type StopTable = z.infer<typeof stopTableSchema>;

export const MAX_TABLE_BYTES = 1024 * 1024;
const TOO_LARGE = "The table is larger than 1 MB. Keep only the rows of this route.";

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
		query: z.object({
			route: optionalText(110).optional(),
			columns: columnsQuery.optional().describe("What each column holds, such as name,,time"),
			origin: cityQuery.describe("The route's cities, which help to place its stops"),
			destination: cityQuery,
		}),
		body: z.string({ error: "Send the table as text/csv" }).max(MAX_TABLE_BYTES, TOO_LARGE),
		reply: stopTableSchema,
	}),
	workbook: endpoint({
		method: "POST",
		path: "/stops/workbook",
		summary: "Turn each sheet of an .xlsx file into a table for /stops/parse. Nothing is saved",
		access: ADMIN,
		body: z.object({
			file: z.base64("Send the file in base64").max(Math.ceil(MAX_TABLE_BYTES / 3) * 4, TOO_LARGE),
		}),
		reply: listOf(z.object({ name: z.string(), text: z.string() })),
	}),
	locate: endpoint({
		method: "POST",
		path: "/stops/locate",
		summary:
			"Give each stop of a list a place and a city, from its name and its neighbours. Nothing is saved",
		access: ADMIN,
		body: z.object({
			origin: cityQuery,
			destination: cityQuery,
			stops: z.array(unlocatedSchema).max(MAX_STOPS),
		}),
		reply: z.object({
			origin: townSchema.nullable(),
			destination: townSchema.nullable(),
			stops: z.array(locatedSchema),
		}),
	}),
	inView: endpoint({
		method: "GET",
		path: "/stops/in-view",
		summary: "City bus stops for a map to name, spread evenly over its view",
		access: OFFICE,
		query: z.object({ south: degreesQuery, west: degreesQuery, north: degreesQuery, east: degreesQuery }),
		reply: listOf(z.object({ name: z.string(), lat: z.number(), lng: z.number() })),
	}),
	places: endpoint({
		method: "GET",
		path: "/stops/places",
		summary: "Search the company's stops, city stops and towns by name or plus code, best match first",
		access: ADMIN,
		query: z.object({
			q: optionalText(100).default(""),
			near: wayQuery.optional().describe("LAT,LNG, or several with semicolons between: the route's way"),
		}),
		reply: listOf(placeSchema),
	}),
};

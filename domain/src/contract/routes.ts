import { z } from "zod";

import { stopOrderProblems } from "../routes/stops";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import {
	editFields,
	fare,
	id,
	latitude,
	longitude,
	optionalText,
	queryFlag,
	recordFields,
	text,
	wholeNumber,
} from "./fields";
import { pageOf, pageQuery } from "./paging";

export const STOP_KINDS = ["pickup", "drop", "both"] as const;
export const MAX_STOPS = 200;
export const MAX_DURATION_MIN = 7 * 24 * 60;

export const stopInput = z.object({
	id: id.optional(),
	name: text(100),
	lat: latitude,
	lng: longitude,
	kind: z.enum(STOP_KINDS),
	offsetMin: wholeNumber(0, MAX_DURATION_MIN),
	landmark: optionalText(200).optional(),
});

export const stopSchema = stopInput.required().extend({ order: z.number() });
export type Stop = z.infer<typeof stopSchema>;

const routeFields = z.object({
	origin: text(100),
	originState: text(100).nullish(),
	destination: text(100),
	destinationState: text(100).nullish(),
	distanceKm: z.number().positive().max(10_000),
	durationMin: wholeNumber(1, MAX_DURATION_MIN),
	fare,
	stops: z.array(stopInput).min(2, "A route needs at least 2 stops").max(MAX_STOPS),
});

export const routeInput = routeFields.superRefine((route, context) => {
	for (const problem of stopOrderProblems(route)) context.addIssue({ code: "custom", ...problem });
});

export const routeSchema = z.object({
	...recordFields,
	operatorId: id,
	origin: z.string(),
	originState: z.string().nullable(),
	destination: z.string(),
	destinationState: z.string().nullable(),
	distanceKm: z.number(),
	durationMin: z.number(),
	fare: z.number(),
	stops: z.array(stopSchema),
	archived: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;

export const routeLabel = (route: { origin: string; destination: string }): string =>
	`${route.origin} – ${route.destination}`;

export const routeEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/routes",
		summary: "List routes in use, or archived ones",
		access: OFFICE,
		query: pageQuery.extend({ q: optionalText(100).optional(), archived: queryFlag.default(false) }),
		reply: pageOf(routeSchema),
	}),
	create: endpoint({
		method: "POST",
		path: "/routes",
		summary: "Add a route",
		access: ADMIN,
		body: routeInput,
		reply: routeSchema,
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/routes/:id",
		summary: "Read a route",
		access: OFFICE,
		reply: routeSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/routes/:id",
		summary: "Change a route and its scheduled trips",
		access: ADMIN,
		body: routeFields.partial().extend(editFields),
		reply: routeSchema,
	}),
};

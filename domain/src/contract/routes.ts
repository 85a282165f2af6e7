import { z } from "zod";

import { STOP_KINDS, type StopKind, stopOrderProblems } from "../routes/stops";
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
import { cityFareList, rideMoveSchema } from "./ride-fare-schemas";

export { STOP_KINDS, type StopKind };
export const STOP_KIND_LABELS: Record<StopKind, string> = { pickup: "Pickup", drop: "Drop", both: "Both" };
export const MAX_STOPS = 200;
export const MAX_DURATION_MIN = 7 * 24 * 60;
export const MAX_HALT_MIN = 12 * 60;
export const MAX_DISTANCE_KM = 10_000;
export const MAX_ROAD_POINTS = 10_000;

export const stopInput = z.object({
	id: id.optional(),
	name: text(100),
	lat: latitude,
	lng: longitude,
	kind: z.enum(STOP_KINDS),
	offsetMin: wholeNumber(0, MAX_DURATION_MIN).describe("Minutes from the departure until the bus arrives"),
	landmark: optionalText(200).optional(),
	city: optionalText(100).optional().describe("Filled in from the stop's place unless given"),
	haltMin: wholeNumber(0, MAX_HALT_MIN).optional().describe("Minutes that the bus stands there"),
	approximate: z.boolean().optional().describe("The place is only its town, or a guess"),
});
export type StopInput = z.infer<typeof stopInput>;

export const stopSchema = stopInput.required().extend({ order: z.number() });
export type Stop = z.infer<typeof stopSchema>;

export const stopList = <Item extends z.ZodType>(stop: Item): z.ZodArray<Item> =>
	z
		.array(stop)
		.min(2, "A route needs at least 2 stops")
		.max(MAX_STOPS, `A route has at most ${MAX_STOPS} stops`);

export const roadLineSchema = z
	.array(z.tuple([longitude, latitude]))
	.min(2)
	.max(MAX_ROAD_POINTS);

export const routeFields = z.object({
	origin: text(100),
	originState: text(100).nullish(),
	destination: text(100),
	destinationState: text(100).nullish(),
	nickname: optionalText(60).optional().describe("Tells apart two routes between the same cities"),
	usualDeparture: z.iso
		.time({ precision: -1, error: "Enter a time, such as 21:30" })
		.nullish()
		.describe("HH:mm in IST. The first stop's clock time, and a new trip's departure"),
	distanceKm: z.number({ error: "Enter the distance in km" }).positive().max(MAX_DISTANCE_KM),
	durationMin: wholeNumber(1, MAX_DURATION_MIN),
	fare,
	stops: stopList(stopInput),
	roadLine: roadLineSchema.nullish().describe("[lng, lat] pairs, as the estimate gave them"),
});

export const routeInput = routeFields.superRefine((route, context) => {
	for (const problem of stopOrderProblems(route)) context.addIssue({ code: "custom", ...problem });
});
export type RouteInput = z.infer<typeof routeInput>;

const routeChanges = routeFields.partial().extend({
	archived: z.boolean().optional(),
	moveTrips: z
		.boolean()
		.optional()
		.describe("With a new `usualDeparture`: move the trips that the preview's `move` counts"),
	...editFields,
});
export type RouteChanges = z.infer<typeof routeChanges>;

export const routeSchema = z.object({
	...recordFields,
	operatorId: id,
	origin: z.string(),
	originState: z.string().nullable(),
	destination: z.string(),
	destinationState: z.string().nullable(),
	nickname: z.string(),
	usualDeparture: z.string().nullable(),
	distanceKm: z.number(),
	durationMin: z.number(),
	fare: z.number(),
	stops: z.array(stopSchema),
	archived: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;

const routeDetailSchema = routeSchema.extend({
	roadLine: roadLineSchema.nullable(),
	returnRouteId: id.nullable().describe("The route in use that runs the other way"),
});
export type RouteDetail = z.infer<typeof routeDetailSchema>;

/** Two trips that would need one bus or driver at once. */
const clashes = z.array(z.looseObject({ tripId: id, otherTripId: id, message: z.string() }));

const tripMoveSchema = z.object({
	trips: z.number(),
	shiftMin: z.number(),
	from: z.string().nullable().describe("Their departure as HH:mm, if they share one"),
	staying: z.number().describe("The other scheduled trips"),
});
export type TripMove = z.infer<typeof tripMoveSchema>;

const affectedBookingSchema = z.object({
	id,
	tripId: id,
	departAt: z.string(),
	seats: z.number(),
	ticketNo: z.string(),
	externalRef: z.string().nullable(),
	pickup: z.string().nullable().describe("What changes there, in words"),
	drop: z.string().nullable(),
});

const routeImpactSchema = z.object({
	trips: z.number().describe("The scheduled trips that the change reaches"),
	seatsSold: z.number().describe("The seats sold on those trips"),
	seatsWithChangedPickup: z.number().describe("Those of them whose pickup gets another time or place"),
	seatsWithChangedDrop: z.number(),
	bookings: z.array(affectedBookingSchema).describe("The soonest 500 bookings with such a change"),
	bookingCount: z.number(),
	move: tripMoveSchema.nullable().describe("The trips that `moveTrips` would move to the new departure"),
	changesFare: z.boolean(),
	fareChanges: z
		.array(rideMoveSchema)
		.describe("Each fare of a part ride that the new stops remove or change"),
	clashes,
});
export type RouteImpact = z.infer<typeof routeImpactSchema>;

export const routeLabel = (route: { origin: string; destination: string; nickname?: string }): string =>
	`${route.origin} – ${route.destination}${route.nickname ? ` (${route.nickname})` : ""}`;

export const routeEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/routes",
		summary: "List routes in use, or archived ones. `q` matches cities, nicknames and stops",
		access: OFFICE,
		query: pageQuery.extend({ q: optionalText(100).optional(), archived: queryFlag.default(false) }),
		reply: pageOf(routeSchema),
	}),
	create: endpoint({
		method: "POST",
		path: "/routes",
		summary: "Add a route",
		access: ADMIN,
		body: routeInput.safeExtend({ cityFares: cityFareList.optional() }),
		reply: routeDetailSchema,
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/routes/:id",
		summary: "Read a route",
		access: OFFICE,
		reply: routeDetailSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/routes/:id",
		summary: "Change a route and its scheduled trips, or archive or restore it",
		access: ADMIN,
		body: routeChanges,
		reply: routeDetailSchema.extend({ clashes }),
	}),
	preview: endpoint({
		method: "POST",
		path: "/routes/:id/preview",
		summary: "Say what a change would touch, or refuse it as the change would be refused. Nothing is saved",
		access: ADMIN,
		body: routeChanges,
		reply: routeImpactSchema,
	}),
	duplicate: endpoint({
		method: "POST",
		path: "/routes/:id/duplicate",
		summary: "Copy a route with its stops and fares",
		access: ADMIN,
		reply: routeDetailSchema,
		status: 201,
	}),
	makeReturn: endpoint({
		method: "POST",
		path: "/routes/:id/return",
		summary: "Add the way back, with mirrored stops and its own copy of the fares",
		access: ADMIN,
		reply: routeDetailSchema,
		status: 201,
	}),
	remove: endpoint({
		method: "DELETE",
		path: "/routes/:id",
		summary: "Delete a route, or archive it if trips or offers refer to it",
		access: ADMIN,
	}),
};

import { z } from "zod";

import { ADMIN, endpoint, OFFICE } from "./endpoint";
import {
	bulkChangeInput,
	bulkChangeSchema,
	fareDaySchema,
	fareEventSchema,
	farePreviewSchema,
	fareRuleEdit,
	fareRuleInput,
	fareRuleSchema,
	routeFaresInput,
	routeFaresSchema,
} from "./fare-schemas";
import { day, id } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { priceStepSchema } from "./pricing";
import {
	cityFaresInput,
	cityFaresSchema,
	pairFaresInput,
	pairFaresSchema,
	rideMoveSchema,
} from "./ride-fare-schemas";

const previewing = <const Path extends string>(path: Path) =>
	({
		method: "POST",
		path,
		summary: "Show what the change would do, and save nothing",
		access: ADMIN,
		reply: farePreviewSchema,
	}) as const;

export const fareEndpoints = {
	read: endpoint({
		method: "GET",
		path: "/routes/:id/fares",
		summary: "Read a route's standard and class fares, demand steps, rules and bulk changes",
		access: OFFICE,
		reply: routeFaresSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/routes/:id/fares",
		summary: "Change a route's standard fare, or replace its class fares or demand steps",
		access: ADMIN,
		body: routeFaresInput,
		reply: routeFaresSchema,
	}),
	previewUpdate: endpoint({ ...previewing("/routes/:id/fares/preview"), body: routeFaresInput }),
	readCities: endpoint({
		method: "GET",
		path: "/routes/:id/city-fares",
		summary: "Read a route's fares between cities",
		access: OFFICE,
		reply: cityFaresSchema,
	}),
	updateCities: endpoint({
		method: "PATCH",
		path: "/routes/:id/city-fares",
		summary: "Set fares between cities; null takes one away",
		access: ADMIN,
		body: cityFaresInput,
		reply: cityFaresSchema,
	}),
	previewCities: endpoint({ ...previewing("/routes/:id/city-fares/preview"), body: cityFaresInput }),
	readPairs: endpoint({
		method: "GET",
		path: "/routes/:id/pair-fares",
		summary: "Read a route's fares between stops, by pickup and then drop",
		access: OFFICE,
		reply: pairFaresSchema,
	}),
	updatePairs: endpoint({
		method: "PATCH",
		path: "/routes/:id/pair-fares",
		summary: "Set fares between stops; null takes one away",
		access: ADMIN,
		body: pairFaresInput,
		reply: routeFaresSchema,
	}),
	previewPairs: endpoint({ ...previewing("/routes/:id/pair-fares/preview"), body: pairFaresInput }),
	calendar: endpoint({
		method: "GET",
		path: "/routes/:id/fare-calendar",
		summary: "Read each day's fare and occupancy for a month",
		access: OFFICE,
		query: z.object({
			month: z
				.string()
				.refine((month) => day.safeParse(`${month}-01`).success, "Enter a month, such as 2027-03"),
		}),
		reply: z.object({ today: day, days: z.array(fareDaySchema) }),
	}),
	explainTrip: endpoint({
		method: "GET",
		path: "/trips/:id/fare",
		summary: "Explain a trip's fare, and give the one that its route would set",
		access: OFFICE,
		reply: z.object({
			steps: z.array(priceStepSchema),
			routeFare: z.number().describe("With the demand step that the trip has reached"),
		}),
	}),
	history: endpoint({
		method: "GET",
		path: "/fare-history",
		summary: "List who changed which fare, newest first",
		access: OFFICE,
		query: pageQuery.extend({ routeId: id.optional() }),
		reply: pageOf(fareEventSchema),
	}),
	eventMoves: endpoint({
		method: "GET",
		path: "/fare-events/:id",
		summary: "List every ride that one entry of the history repriced",
		access: OFFICE,
		reply: z.object({ moves: z.array(rideMoveSchema) }),
	}),
};

export const fareRuleEndpoints = {
	create: endpoint({
		method: "POST",
		path: "/fare-rules",
		summary: "Add a weekday or dated rule to each of some routes",
		access: ADMIN,
		body: fareRuleInput,
		reply: z.object({ items: z.array(fareRuleSchema) }),
		status: 201,
	}),
	previewCreate: endpoint({ ...previewing("/fare-rules/preview"), body: fareRuleInput }),
	read: endpoint({
		method: "GET",
		path: "/fare-rules/:id",
		summary: "Read a fare rule",
		access: OFFICE,
		reply: fareRuleSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/fare-rules/:id",
		summary: "Change a fare rule",
		access: ADMIN,
		body: fareRuleEdit,
		reply: fareRuleSchema,
	}),
	previewUpdate: endpoint({ ...previewing("/fare-rules/:id/preview"), body: fareRuleEdit }),
	remove: endpoint({
		method: "DELETE",
		path: "/fare-rules/:id",
		summary: "Remove a fare rule",
		access: ADMIN,
	}),
	previewRemove: endpoint(previewing("/fare-rules/:id/preview-removal")),
};

export const bulkChangeEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/bulk-fare-changes",
		summary: "List bulk fare changes, newest first",
		access: OFFICE,
		query: pageQuery,
		reply: pageOf(bulkChangeSchema),
	}),
	create: endpoint({
		method: "POST",
		path: "/bulk-fare-changes",
		summary: "Change fares over some routes, dates and weekdays",
		access: ADMIN,
		body: bulkChangeInput,
		reply: bulkChangeSchema,
		status: 201,
	}),
	previewCreate: endpoint({ ...previewing("/bulk-fare-changes/preview"), body: bulkChangeInput }),
	undo: endpoint({
		method: "DELETE",
		path: "/bulk-fare-changes/:id",
		summary: "Undo a bulk fare change",
		access: ADMIN,
	}),
	previewUndo: endpoint(previewing("/bulk-fare-changes/:id/preview-removal")),
};

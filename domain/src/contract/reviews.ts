import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";
import {
	editFields,
	id,
	instant,
	longText,
	queryFlag,
	queryNumber,
	recordFields,
	text,
	wholeNumber,
} from "./fields";
import { pageOf, pageQuery } from "./paging";

export const TOP_RATING = 5;
export const MAX_COMMENT = 5000;
export const MAX_REPLY = 500;
export const MAX_READ_AT_ONCE = 500;

export const reviewInput = z.object({
	externalRef: text(100),
	tripId: id,
	rating: wholeNumber(1, TOP_RATING),
	comment: longText(MAX_COMMENT).default(""),
});

export const replyInput = z.object({ reply: longText(MAX_REPLY).min(1, "Write a reply") });

export const reviewSchema = z.object({
	...recordFields,
	operatorId: id,
	externalRef: z.string(),
	tripId: id,
	routeId: id,
	origin: z.string(),
	destination: z.string(),
	nickname: z.string(),
	departAt: instant,
	rating: z.number(),
	comment: z.string(),
	reply: z.string().nullable(),
	flagged: z.boolean(),
	read: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewSummarySchema = z.object({ count: z.number(), average: z.number().nullable() });
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

export const reviewEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/reviews",
		summary: "List reviews, newest first",
		access: OFFICE,
		query: pageQuery.extend({
			rating: queryNumber(1, TOP_RATING).optional(),
			routeId: id.optional(),
			unreplied: queryFlag.optional(),
			unread: queryFlag.optional(),
			readSince: instant.optional().describe("With `unread`, keeps those read since this time in the list"),
		}),
		reply: pageOf(reviewSchema),
	}),
	summary: endpoint({
		method: "GET",
		path: "/reviews/summary",
		summary: "Read the average rating of the company, or of one route",
		access: OFFICE,
		query: z.object({ routeId: id.optional() }),
		reply: reviewSummarySchema,
	}),
	read: endpoint({
		method: "GET",
		path: "/reviews/:id",
		summary: "Read a review",
		access: OFFICE,
		reply: reviewSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/reviews/:id",
		summary: "Reply to a review, flag it, or set whether it has been read",
		access: OFFICE,
		body: z.object({
			...editFields,
			reply: replyInput.shape.reply.nullish(),
			flagged: z.boolean().optional(),
			read: z.boolean().optional(),
		}),
		reply: reviewSchema,
	}),
	markRead: endpoint({
		method: "POST",
		path: "/reviews/read",
		summary: "Mark these reviews as read or, without `ids`, every review",
		access: OFFICE,
		body: z.object({ ids: z.array(id).max(MAX_READ_AT_ONCE).optional() }),
	}),
	push: endpoint({
		method: "POST",
		path: "/channel/reviews",
		summary: "Push a passenger's review; the same externalRef again returns the first",
		access: "channel",
		body: reviewInput,
		reply: reviewSchema,
		status: 201,
	}),
};

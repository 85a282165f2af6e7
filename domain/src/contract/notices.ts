import { z } from "zod";

import { ADMIN, endpoint, OFFICE, type Role } from "./endpoint";
import { id, instant, queryFlag, recordFields } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const NOTICE_KINDS = [
	"driver_report",
	"not_started",
	"late",
	"signal_lost",
	"off_route",
	"next_trip_at_risk",
	"speeding",
	"skipped_stop",
	"left_early",
	"long_halt",
	"offer_switched",
	"new_review",
	"budget_spent",
	"nearly_full",
	"no_driver",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** A notice reaches only the roles that may open what it is about. */
const AUDIENCE: Record<NoticeKind, readonly Role[]> = {
	driver_report: OFFICE,
	not_started: OFFICE,
	late: OFFICE,
	signal_lost: OFFICE,
	off_route: OFFICE,
	next_trip_at_risk: OFFICE,
	speeding: OFFICE,
	skipped_stop: OFFICE,
	left_early: OFFICE,
	long_halt: OFFICE,
	offer_switched: OFFICE,
	new_review: OFFICE,
	budget_spent: ADMIN,
	nearly_full: OFFICE,
	no_driver: OFFICE,
};

export const noticeKindsFor = (role: Role): NoticeKind[] =>
	NOTICE_KINDS.filter((kind) => AUDIENCE[kind].includes(role));

export const NOTICE_DAYS_KEPT = 30;
export const MAX_UNREAD_COUNT = 100;

export const noticeSchema = z.object({
	...recordFields,
	kind: z.enum(NOTICE_KINDS),
	message: z.string(),
	tripId: id.nullable(),
	offerId: id.nullable(),
	reviewId: id.nullable(),
	campaignId: id.nullable(),
	read: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** One switch for each kind that the member's role may get. */
const choicesSchema = z.partialRecord(z.enum(NOTICE_KINDS), z.boolean());
export type NoticeChoices = z.infer<typeof choicesSchema>;

export const noticeEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/notices",
		summary: "List the notices of the kinds that you chose, newest first",
		access: OFFICE,
		query: pageQuery.extend({ unread: queryFlag.optional() }),
		reply: pageOf(noticeSchema).extend({ asOf: instant }),
	}),
	unreadCount: endpoint({
		method: "GET",
		path: "/notices/unread-count",
		summary: `Count your unread notices, up to ${MAX_UNREAD_COUNT}`,
		access: OFFICE,
		reply: z.object({ count: z.number() }),
	}),
	markRead: endpoint({
		method: "POST",
		path: "/notices/:id/read",
		summary: "Mark a notice as read by you",
		access: OFFICE,
	}),
	markReadUpTo: endpoint({
		method: "POST",
		path: "/notices/:id/read-up-to",
		summary: "Mark a notice and all before it as read by you",
		access: OFFICE,
	}),
	choices: endpoint({
		method: "GET",
		path: "/notice-choices",
		summary: "Read which kinds of notice you get",
		access: OFFICE,
		reply: choicesSchema,
	}),
	choose: endpoint({
		method: "PATCH",
		path: "/notice-choices",
		summary: "Switch kinds of notice on or off for yourself",
		access: OFFICE,
		body: choicesSchema,
		reply: choicesSchema,
	}),
};

import { z } from "zod";

import { ADMIN, endpoint, EVERY_ROLE, OFFICE, type Role, ROLES } from "./endpoint";
import { editFields, email, id, instant, optionalText, phone, queryFlag, recordFields } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const INVITATION_DAYS = 14;
export const MEMBER_STATUSES = ["invited", "active", "removed"] as const;
export const ROLE_LABELS: Record<Role, string> = { admin: "Admin", staff: "Staff", driver: "Driver" };

export const memberInput = z.object({
	email,
	role: z.enum(ROLES),
	name: optionalText(80).optional(),
	phone: phone.optional(),
	canSell: z.boolean().optional().describe("Lets a staff member sell at the counter, at the quoted price"),
});

export const memberSchema = z.object({
	...recordFields,
	operatorId: id,
	userId: id.nullable(),
	email: z.string().describe("Empty for a driver who joins by code"),
	name: z.string(),
	phone: z.string(),
	role: z.enum(ROLES),
	canSell: z.boolean(),
	status: z.enum(MEMBER_STATUSES),
	invitationExpiresAt: instant.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

const invitedSchema = memberSchema.extend({
	mailProblem: z.string().optional().describe("Why the invitation was not mailed. It works all the same"),
});
export type Invited = z.infer<typeof invitedSchema>;

export const memberLabel = (member: Pick<Member, "name" | "email">): string => member.name || member.email;

const driverSchema = z.object({ id, name: z.string(), status: z.enum(MEMBER_STATUSES), updatedAt: instant });

export const MAX_LISTED_DUTIES = 12;

/** What rests on a member, for the question before they go or change role. */
const dutiesSchema = z.object({
	/** Scheduled and running trips that they drive. */
	tripCount: z.number(),
	/** The first few of those, running ones first. */
	trips: z.array(z.object({ id, label: z.string(), isRunning: z.boolean() })),
	/** The keys that they made, unless revoked. */
	keys: z.array(
		z.object({ id, kind: z.enum(["channel", "tracker"]), name: z.string(), lastUsedAt: instant.nullable() }),
	),
	isLastAdmin: z.boolean(),
	/** The company has no other member, no bus and no route. */
	isAlone: z.boolean(),
});
export type Duties = z.infer<typeof dutiesSchema>;

const invitationChoice = z.object({ invitationId: id });

export const memberEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/members",
		summary: "List members and invitations",
		access: ADMIN,
		query: pageQuery.extend({ status: z.enum(MEMBER_STATUSES).optional() }),
		reply: pageOf(memberSchema),
	}),
	invite: endpoint({
		method: "POST",
		path: "/members",
		summary: "Invite a person, or renew their invitation",
		access: ADMIN,
		body: memberInput.extend({
			keepIfInvited: z
				.boolean()
				.optional()
				.describe("Someone who is already invited keeps their name and role"),
		}),
		reply: invitedSchema,
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/members/:id",
		summary: "Read a member",
		access: ADMIN,
		reply: memberSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/members/:id",
		summary: "Change a member's role, name, phone or right to sell",
		access: ADMIN,
		body: memberInput.omit({ email: true }).partial().extend(editFields),
		reply: memberSchema,
	}),
	remove: endpoint({
		method: "DELETE",
		path: "/members/:id",
		summary: "Remove a member and end their sign-ins",
		access: ADMIN,
		query: z.object({ revokeKeys: queryFlag.optional().describe("Also revokes the keys that they made") }),
	}),
	duties: endpoint({
		method: "GET",
		path: "/members/:id/duties",
		summary: "Read the trips that a member is to drive and the keys that they made",
		access: ADMIN,
		reply: dutiesSchema,
	}),
	ownDuties: endpoint({
		method: "GET",
		path: "/me/duties",
		summary: "Read the trips that you are to drive and the keys that you made",
		access: EVERY_ROLE,
		reply: dutiesSchema,
	}),
	drivers: endpoint({
		method: "GET",
		path: "/drivers",
		summary: "List the drivers who can be put on a trip",
		access: OFFICE,
		query: pageQuery,
		reply: pageOf(driverSchema),
	}),
	leave: endpoint({ method: "POST", path: "/me/leave", summary: "Leave the company", access: EVERY_ROLE }),
	acknowledge: endpoint({
		method: "POST",
		path: "/me/acknowledge",
		summary: "Confirm that the company just joined is the right one",
		access: EVERY_ROLE,
	}),
	join: endpoint({
		method: "POST",
		path: "/me/join",
		summary: "Accept an invitation",
		access: "user",
		body: invitationChoice.extend({
			leaveCompany: z.boolean().optional().describe("Leaves your present company in the same step"),
		}),
		reply: memberSchema,
	}),
	decline: endpoint({
		method: "POST",
		path: "/me/decline",
		summary: "Turn an invitation down",
		access: "user",
		body: invitationChoice,
	}),
};

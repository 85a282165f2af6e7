import { z } from "zod";

import { endpoint, ROLES } from "./endpoint";
import { email, id, instant } from "./fields";
import { memberSchema } from "./members";

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

export const codeRequest = z.object({ email });

export const codeAnswer = z.object({
	email,
	code: z
		.string()
		.max(40)
		.overwrite((typed) => typed.replace(/[\s-]/g, ""))
		.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code`),
});

export const signInSchema = z.object({ token: z.string(), member: memberSchema.nullable() });

export const accountSchema = z.object({
	userId: id,
	email: z.string(),
	member: memberSchema.nullable(),
	company: z
		.object({ id, name: z.string(), phone: z.string().nullable(), deletionRequestedAt: instant.nullable() })
		.nullable(),
	/** True from joining by invitation until the person confirms the company. */
	justJoined: z.boolean(),
	invitations: z.array(z.object({ id, companyName: z.string(), role: z.enum(ROLES) })),
});
export type Account = z.infer<typeof accountSchema>;

export const authEndpoints = {
	requestCode: endpoint({
		method: "POST",
		path: "/auth/code",
		summary: "Send a one-time code by email",
		access: "public",
		body: codeRequest,
	}),
	verify: endpoint({
		method: "POST",
		path: "/auth/verify",
		summary: "Exchange a code for a session token",
		access: "public",
		body: codeAnswer,
		reply: signInSchema,
	}),
	signOut: endpoint({ method: "POST", path: "/auth/sign-out", summary: "End this sign-in", access: "user" }),
	account: endpoint({
		method: "GET",
		path: "/me",
		summary: "Read the signed-in person, their company and their invitations",
		access: "user",
		reply: accountSchema,
	}),
};

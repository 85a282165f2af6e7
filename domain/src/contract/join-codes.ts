import { z } from "zod";

import { dialled } from "../passengers/phone";
import { signInSchema } from "./auth";
import { ADMIN, endpoint } from "./endpoint";
import { instant, phone, text } from "./fields";
import { memberSchema } from "./members";

/** No address goes with a join code, so its length alone must make it unguessable. */
export const JOIN_CODE_LENGTH = 12;
export const JOIN_CODE_MINUTES = 15;

/** "4821 7350 9912" */
export const formatJoinCode = (code: string): string => code.replace(/\d{4}(?=\d)/g, "$& ");

export const driverInput = z.object({ name: text(80), phone: phone.optional() });

export const joinAnswer = z.object({
	code: z
		.string()
		.max(40)
		.overwrite(dialled)
		.regex(new RegExp(`^\\d{${JOIN_CODE_LENGTH}}$`), `Enter the ${JOIN_CODE_LENGTH}-digit code`),
});

export const joinCodeEndpoints = {
	addDriver: endpoint({
		method: "POST",
		path: "/drivers",
		summary: "Add a driver who has no email",
		access: ADMIN,
		body: driverInput,
		reply: memberSchema,
		status: 201,
	}),
	issue: endpoint({
		method: "POST",
		path: "/members/:id/join-code",
		summary: "Make a one-time code for a driver who has no email, in place of any earlier one",
		access: ADMIN,
		reply: z.object({ code: z.string(), expiresAt: instant }),
		status: 201,
	}),
	join: endpoint({
		method: "POST",
		path: "/auth/join",
		summary: "Exchange a join code for a driver's session token, and end their other sign-ins",
		access: "public",
		body: joinAnswer,
		reply: signInSchema,
	}),
};

import { z } from "zod";

import { endpoint } from "./endpoint";

/** Does for a PATCH, a DELETE or a sign-in what `Idempotency-Key` does for a POST. */
export const WRITE_KEY_HEADER = "Write-Key";

export const KEYS_KEPT_DAYS = 2;

export const writeEndpoints = {
	settle: endpoint({
		method: "POST",
		path: "/me/writes/settle",
		summary:
			"Learn whether the write sent with this Idempotency-Key or Write-Key took effect. If it has not, it never will",
		access: "user",
		body: z.object({ key: z.string().min(1).max(200) }),
		reply: z.object({
			isDone: z.boolean(),
			reply: z.unknown().optional().describe("What the write answered, unless that is withheld"),
			withheld: z
				.object({ id: z.string().optional() })
				.optional()
				.describe("In place of a reply that cannot be shown again, with the id of the record made"),
		}),
	}),
};

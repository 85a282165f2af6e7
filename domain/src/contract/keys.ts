import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { id, instant, recordFields, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

/** Of each kind. */
export const MAX_KEYS = 100;

/** A key's last use is written at most this often, so that a call costs no write. */
export const KEY_USE_MINUTES = 5;

export const keyInput = z.object({ name: text(80) });

/** Equal for the names of two keys that are one marketplace's. */
export const marketplaceOf = (keyName: string): string => keyName.normalize().toLowerCase();

const keySchema = z.object({
	...recordFields,
	name: z.string(),
	endsWith: z.string(),
	madeByMemberId: id.nullable(),
	madeBy: z.string().nullable().describe("Null for a key made before makers were recorded"),
	makerHasLeft: z.boolean(),
	lastUsedAt: instant.nullable().describe(`To within ${KEY_USE_MINUTES} minutes`),
});
export type ApiKey = z.infer<typeof keySchema>;

const keyEndpoints = (kind: "channel" | "tracker", purpose: string) => ({
	list: endpoint({
		method: "GET",
		path: `/${kind}-keys`,
		summary: `List the ${kind} keys that are not revoked`,
		access: ADMIN,
		query: pageQuery,
		reply: pageOf(keySchema),
	}),
	read: endpoint({
		method: "GET",
		path: `/${kind}-keys/:id`,
		summary: "Read a key's name, maker and last use",
		access: ADMIN,
		reply: keySchema,
	}),
	create: endpoint({
		method: "POST",
		path: `/${kind}-keys`,
		summary: `Issue a key, which is shown only in this reply. ${purpose}`,
		access: ADMIN,
		body: keyInput,
		reply: keySchema.extend({ key: z.string() }),
		status: 201,
	}),
	revoke: endpoint({
		method: "DELETE",
		path: `/${kind}-keys/:id`,
		summary: "Revoke a key at once",
		access: ADMIN,
	}),
});
export type KeyEndpoints = ReturnType<typeof keyEndpoints>;

export const channelKeyEndpoints = keyEndpoints(
	"channel",
	"Keys with the same name, ignoring case, are one marketplace",
);
export const trackerKeyEndpoints = keyEndpoints("tracker", "It can only send the positions of GPS boxes");

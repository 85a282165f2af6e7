import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { id, instant, recordFields, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const MAX_CHANNEL_KEYS = 100;

/** A key's last use is written at most this often, so that a call costs no write. */
export const KEY_USE_MINUTES = 5;

export const channelKeyInput = z.object({
	name: text(80).describe("Keys with the same name, ignoring case, are one marketplace"),
});

/** Equal for the names of two keys that are one marketplace's. */
export const marketplaceOf = (keyName: string): string => keyName.normalize().toLowerCase();

const channelKeySchema = z.object({
	...recordFields,
	name: z.string(),
	endsWith: z.string(),
	madeByMemberId: id.nullable(),
	madeBy: z.string().nullable().describe("Null for a key made before makers were recorded"),
	makerHasLeft: z.boolean(),
	lastUsedAt: instant.nullable().describe(`To within ${KEY_USE_MINUTES} minutes`),
});
export type ChannelKey = z.infer<typeof channelKeySchema>;

export const channelKeyEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/channel-keys",
		summary: "List the booking channel's keys that are not revoked",
		access: ADMIN,
		query: pageQuery,
		reply: pageOf(channelKeySchema),
	}),
	read: endpoint({
		method: "GET",
		path: "/channel-keys/:id",
		summary: "Read a key's name, maker and last use",
		access: ADMIN,
		reply: channelKeySchema,
	}),
	create: endpoint({
		method: "POST",
		path: "/channel-keys",
		summary: "Issue a key for a marketplace; it is shown only in this reply",
		access: ADMIN,
		body: channelKeyInput,
		reply: channelKeySchema.extend({ key: z.string() }),
		status: 201,
	}),
	revoke: endpoint({
		method: "DELETE",
		path: "/channel-keys/:id",
		summary: "Revoke a key at once",
		access: ADMIN,
	}),
};

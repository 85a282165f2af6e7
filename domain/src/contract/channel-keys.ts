import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { recordFields, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const MAX_CHANNEL_KEYS = 100;

export const channelKeyInput = z.object({ name: text(80) });

const channelKeySchema = z.object({ ...recordFields, name: z.string(), endsWith: z.string() });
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
		summary: "Read a key's name",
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

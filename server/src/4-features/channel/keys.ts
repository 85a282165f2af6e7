import {
	type ChannelKey,
	channelKeyEndpoints,
	MAX_CHANNEL_KEYS,
} from "@bus-console/domain/contract/channel-keys";
import { and, eq, isNull } from "drizzle-orm";

import { only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created, edited, recordView } from "../../platform/database/records";
import { lockOperator, ownedBy } from "../../platform/database/tenancy";
import { conflict, found } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { CHANNEL_KEY_PREFIX, hashSecret, newSecret } from "../../platform/secrets";
import { type ChannelKeyRow, channelKeys } from "../../1-records/tables/channel-keys";

const isLive = isNull(channelKeys.revokedAt);

const newestFirst = keyset<ChannelKeyRow>({
	by: [channelKeys.createdAt, channelKeys.id],
	keyOf: (row) => [row.createdAt, row.id],
	updatedAt: channelKeys.updatedAt,
	descending: true,
});

const keyView = (row: ChannelKeyRow): ChannelKey => ({
	...recordView(row),
	name: row.name,
	endsWith: row.endsWith,
});

const list = route(channelKeyEndpoints.list, async ({ db, actor, query }) => {
	const rows = await db
		.select()
		.from(channelKeys)
		.where(and(ownedBy(channelKeys, actor), isLive, newestFirst.where(query)))
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, keyView);
});

const read = route(channelKeyEndpoints.read, async ({ db, params }) =>
	keyView(
		found(
			await db
				.select()
				.from(channelKeys)
				.where(and(eq(channelKeys.id, params.id), isLive)),
		),
	),
);

const create = route(
	channelKeyEndpoints.create,
	async ({ db, actor, body, now }) => {
		await lockOperator(db, actor);
		if ((await db.$count(channelKeys, and(ownedBy(channelKeys, actor), isLive))) >= MAX_CHANNEL_KEYS)
			throw conflict("too_many_keys", `A company can have ${MAX_CHANNEL_KEYS} keys. Revoke one first.`);
		const key = newSecret(CHANNEL_KEY_PREFIX);
		const values = {
			...body,
			operatorId: actor.operatorId,
			keyHash: hashSecret(key),
			endsWith: key.slice(-4),
		};
		const row = only(
			await db
				.insert(channelKeys)
				.values({ ...values, ...created(now) })
				.returning(),
		);
		return { ...keyView(row), key };
	},
	{ secretReply: true },
);

const revoke = route(channelKeyEndpoints.revoke, async ({ db, params, now }) => {
	await db
		.update(channelKeys)
		.set({ revokedAt: now, ...edited(channelKeys, now) })
		.where(and(eq(channelKeys.id, params.id), isLive));
});

export const keyRoutes: Route[] = [list, read, create, revoke];

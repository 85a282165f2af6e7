import { toIsoOrNull } from "@bus-console/domain/calendar";
import {
	type ChannelKey,
	channelKeyEndpoints,
	marketplaceOf,
	MAX_CHANNEL_KEYS,
} from "@bus-console/domain/contract/channel-keys";
import { and, eq } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created, edited, recordView } from "../../platform/database/records";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import { conflict, found } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { CHANNEL_KEY_PREFIX, hashSecret, newSecret } from "../../platform/secrets";
import { memberName } from "../../1-records/queries/members";
import { channelKeys, isLiveKey } from "../../1-records/tables/channel-keys";
import { members } from "../../1-records/tables/members";

const selectKeys = (db: Db) =>
	db
		.select({ key: channelKeys, madeBy: memberName, makerStatus: members.status })
		.from(channelKeys)
		.leftJoin(members, eq(members.id, channelKeys.madeByMemberId));
type NamedKey = Awaited<ReturnType<typeof selectKeys>>[number];

const newestFirst = keyset<NamedKey>({
	by: [channelKeys.createdAt, channelKeys.id],
	keyOf: ({ key }) => [key.createdAt, key.id],
	updatedAt: channelKeys.updatedAt,
	descending: true,
});

const keyView = ({ key, madeBy, makerStatus }: NamedKey): ChannelKey => ({
	...recordView(key),
	name: key.name,
	endsWith: key.endsWith,
	madeByMemberId: key.madeByMemberId,
	madeBy,
	makerHasLeft: makerStatus !== null && makerStatus !== "active",
	lastUsedAt: toIsoOrNull(key.lastUsedAt),
});

const readKey = async (db: Db, id: string): Promise<ChannelKey> =>
	keyView(found(await selectKeys(db).where(and(eq(channelKeys.id, id), isLiveKey))));

const list = route(channelKeyEndpoints.list, async ({ db, actor, query }) => {
	const rows = await selectKeys(db)
		.where(and(ownedBy(channelKeys, actor), isLiveKey, newestFirst.where(query)))
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, keyView);
});

const read = route(channelKeyEndpoints.read, ({ db, params }) => readKey(db, params.id));

/** A replacement key reaches what the marketplace's earlier keys did. */
const reachesUnownedRows = async (db: Db, tenant: Tenant, keyName: string): Promise<boolean> => {
	const earlier = await db
		.select({ name: channelKeys.name })
		.from(channelKeys)
		.where(and(ownedBy(channelKeys, tenant), channelKeys.reachesUnownedRows));
	return earlier.some(({ name }) => marketplaceOf(name) === marketplaceOf(keyName));
};

const create = route(
	channelKeyEndpoints.create,
	async ({ db, actor, body: { name }, now }) => {
		await lockOperator(db, actor);
		if ((await db.$count(channelKeys, and(ownedBy(channelKeys, actor), isLiveKey))) >= MAX_CHANNEL_KEYS)
			throw conflict("too_many_keys", `A company can have ${MAX_CHANNEL_KEYS} keys. Revoke one first.`);
		const [id, key] = [newId(), newSecret(CHANNEL_KEY_PREFIX)];
		await db.insert(channelKeys).values({
			id,
			name,
			operatorId: actor.operatorId,
			keyHash: hashSecret(key),
			endsWith: key.slice(-4),
			madeByMemberId: actor.memberId,
			reachesUnownedRows: await reachesUnownedRows(db, actor, name),
			...created(now),
		});
		return { ...(await readKey(db, id)), key };
	},
	{ secretReply: true },
);

const revoke = route(channelKeyEndpoints.revoke, async ({ db, params, now }) => {
	await db
		.update(channelKeys)
		.set({ revokedAt: now, ...edited(channelKeys, now) })
		.where(and(eq(channelKeys.id, params.id), isLiveKey));
});

export const keyRoutes: Route[] = [list, read, create, revoke];

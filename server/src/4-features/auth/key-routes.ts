import { toIsoOrNull } from "@bus-console/domain/calendar";
import { type ApiKey, type KeyEndpoints, MAX_KEYS } from "@bus-console/domain/contract/keys";
import { and, eq } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created, edited, recordView } from "../../platform/database/records";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import { conflict, found } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { hashSecret, newSecret } from "../../platform/secrets";
import { memberName } from "../../1-records/queries/members";
import { isLiveKey, type KeyTable } from "../../1-records/tables/keys";
import { members } from "../../1-records/tables/members";

const selectKeys = (db: Db, table: KeyTable) =>
	db
		.select({ key: table, madeBy: memberName, makerStatus: members.status })
		.from(table)
		.leftJoin(members, eq(members.id, table.madeByMemberId));
type NamedKey = Awaited<ReturnType<typeof selectKeys>>[number];

const keyView = ({ key, madeBy, makerStatus }: NamedKey): ApiKey => ({
	...recordView(key),
	name: key.name,
	endsWith: key.endsWith,
	madeByMemberId: key.madeByMemberId,
	madeBy,
	makerHasLeft: makerStatus !== null && makerStatus !== "active",
	lastUsedAt: toIsoOrNull(key.lastUsedAt),
});

interface KeyKind {
	table: KeyTable;
	endpoints: KeyEndpoints;
	prefix: string;
	/** The fields of a new key that only this kind has. */
	ownFields?(db: Db, tenant: Tenant, name: string): Promise<object>;
}

export const keyRoutesOf = ({ table, endpoints, prefix, ownFields }: KeyKind): Route[] => {
	const isLive = isLiveKey(table);
	const newestFirst = keyset<NamedKey>({
		by: [table.createdAt, table.id],
		keyOf: ({ key }) => [key.createdAt, key.id],
		updatedAt: table.updatedAt,
		descending: true,
	});
	const readKey = async (db: Db, id: string): Promise<ApiKey> =>
		keyView(found(await selectKeys(db, table).where(and(eq(table.id, id), isLive))));

	const list = route(endpoints.list, async ({ db, actor, query }) => {
		const rows = await selectKeys(db, table)
			.where(and(ownedBy(table, actor), isLive, newestFirst.where(query)))
			.orderBy(...newestFirst.order)
			.limit(query.limit + 1);
		return newestFirst.page(rows, query, keyView);
	});

	const create = route(
		endpoints.create,
		async ({ db, actor, body: { name }, now }) => {
			await lockOperator(db, actor);
			if ((await db.$count(table, and(ownedBy(table, actor), isLive))) >= MAX_KEYS)
				throw conflict("too_many_keys", `A company can have ${MAX_KEYS} keys. Revoke one first.`);
			const [id, key] = [newId(), newSecret(prefix)];
			await db.insert(table).values({
				id,
				name,
				operatorId: actor.operatorId,
				keyHash: hashSecret(key),
				endsWith: key.slice(-4),
				madeByMemberId: actor.memberId,
				...(await ownFields?.(db, actor, name)),
				...created(now),
			});
			return { ...(await readKey(db, id)), key };
		},
		{ secretReply: true },
	);

	const revoke = route(endpoints.revoke, async ({ db, params, now }) => {
		await db
			.update(table)
			.set({ revokedAt: now, ...edited(table, now) })
			.where(and(eq(table.id, params.id), isLive));
	});

	return [list, route(endpoints.read, ({ db, params }) => readKey(db, params.id)), create, revoke];
};

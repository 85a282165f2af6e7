import { DAY, type Instant } from "@bus-console/domain/calendar";
import type { ReplyOf } from "@bus-console/domain/contract/endpoint";
import { KEYS_KEPT_DAYS, WRITE_KEY_HEADER, type writeEndpoints } from "@bus-console/domain/contract/writes";
import { eq, like, lt, or } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import type { Actor } from "../access/actors";
import { containing, type Db, only } from "../database/database";
import { prune } from "../database/prune";
import { idempotencyKeys } from "../database/tables";
import { conflict } from "../errors";
import { trustedTime } from "../runtime/clock-runs";
import type { Job } from "../runtime/jobs";
import { hashSecret } from "../secrets";

interface Attempt {
	request: FastifyRequest;
	actor: Actor | undefined;
	now: Instant;
	secretReply: boolean;
}

/** A key's first reply. Of a secret one only the record's id is kept, so that a lost key can be revoked. */
type KeptReply = { result: unknown } | { withheld: { id?: string } };
type KeyRow = typeof idempotencyKeys.$inferSelect;

/** In place of the request's hash, for a key that was given up before its write arrived. */
const GIVEN_UP = "";

export const writeKeyOf = ({ headers }: FastifyRequest): string | undefined =>
	headers[WRITE_KEY_HEADER.toLowerCase()]?.toString();

const senderOf = (actor: Actor): string => {
	if (actor.kind === "channel") return JSON.stringify([actor.operatorId, actor.marketplace]);
	return actor.kind === "tracker" ? actor.operatorId : actor.userId;
};

const keyOf = (actor: Actor, sentKey: string): string => hashSecret(`${senderOf(actor)} ${sentKey}`);

/** Takes the key, or gives the row of whoever has it. It waits for a transaction that is still using the key. */
const claim = async (
	db: Db,
	actor: Actor,
	row: Omit<KeyRow, "operatorId" | "reply">,
): Promise<KeyRow | undefined> => {
	const claimed = await db
		.insert(idempotencyKeys)
		.values({ ...row, operatorId: actor.kind === "user" ? null : actor.operatorId })
		.onConflictDoNothing()
		.returning({ key: idempotencyKeys.key });
	if (claimed.length > 0) return undefined;
	return only(await db.select().from(idempotencyKeys).where(eq(idempotencyKeys.key, row.key)));
};

const keptReplyOf = ({ reply }: KeyRow): KeptReply => (reply === null ? { withheld: {} } : JSON.parse(reply));

/** The key commits with the work, so a repeat either finds the first reply or finds that nothing happened. */
export const oncePerKey = async <T>(
	db: Db,
	{ request, actor, now, secretReply }: Attempt,
	work: () => Promise<T>,
): Promise<T> => {
	const sentKey =
		request.method === "POST" ? request.headers["idempotency-key"]?.toString() : writeKeyOf(request);
	if (!sentKey || !actor) return work();

	const key = keyOf(actor, sentKey);
	const requestHash = hashSecret(`${request.url} ${JSON.stringify(request.body)}`);
	const first = await claim(db, actor, { key, requestHash, createdAt: now });
	if (!first) {
		const result = await work();
		const kept: KeptReply = secretReply ? { withheld: { id: (result as { id?: string }).id } } : { result };
		await db
			.update(idempotencyKeys)
			.set({ reply: JSON.stringify(kept) })
			.where(eq(idempotencyKeys.key, key));
		return result;
	}
	if (first.requestHash === GIVEN_UP)
		throw conflict("given_up", "This arrived after its sender had given it up, so nothing was saved.");
	if (first.requestHash !== requestHash)
		throw conflict("idempotency_key_reused", "This Idempotency-Key was used for a different request.");
	const kept = keptReplyOf(first);
	if ("withheld" in kept)
		throw conflict(
			"already_done",
			"This was already done, and its reply cannot be shown again.",
			kept.withheld,
		);
	return kept.result as T;
};

/** Says whether a key's write took effect. If not, the key is closed, so that a write still on its way never will. */
export const settleKey = async (
	db: Db,
	actor: Actor,
	sentKey: string,
	now: Instant,
): Promise<ReplyOf<typeof writeEndpoints.settle>> => {
	const first = await claim(db, actor, { key: keyOf(actor, sentKey), requestHash: GIVEN_UP, createdAt: now });
	if (!first || first.requestHash === GIVEN_UP) return { isDone: false };
	const kept = keptReplyOf(first);
	return "withheld" in kept ? { isDone: true, ...kept } : { isDone: true, reply: kept.result };
};

/** The keys stay, so a repeat still takes effect only once. */
export const forgetRepliesNaming = async (db: Db, values: string[]): Promise<void> => {
	await db
		.update(idempotencyKeys)
		.set({ reply: null })
		.where(or(...values.map((value) => like(idempotencyKeys.reply, containing(JSON.stringify(value))))));
};

export const forgetOldKeys: Job = {
	name: "forget-idempotency-keys",
	cron: "17 * * * *",
	run: async (services) =>
		prune(
			services.database.db,
			idempotencyKeys,
			lt(idempotencyKeys.createdAt, (await trustedTime(services)) - KEYS_KEPT_DAYS * DAY),
		),
};

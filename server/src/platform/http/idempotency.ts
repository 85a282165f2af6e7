import { DAY, type Instant } from "@bus-console/domain/calendar";
import { eq, like, lt, or } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import type { Actor } from "../access/actors";
import { containing, type Db, only } from "../database/database";
import { prune } from "../database/prune";
import { idempotencyKeys } from "../database/tables";
import { conflict } from "../errors";
import type { Job } from "../runtime/jobs";
import { hashSecret } from "../secrets";

interface Attempt {
	request: FastifyRequest;
	actor: Actor | undefined;
	now: Instant;
	secretReply: boolean;
}

/** The key commits with the work, so a repeat either finds the first reply or finds that nothing happened. */
export const oncePerKey = async <T>(
	db: Db,
	{ request, actor, now, secretReply }: Attempt,
	work: () => Promise<T>,
): Promise<T> => {
	const sentKey = request.headers["idempotency-key"];
	if (!sentKey || !actor || request.method !== "POST") return work();

	const key = hashSecret(`${actor.kind === "channel" ? actor.keyId : actor.userId} ${sentKey}`);
	const requestHash = hashSecret(`${request.url} ${JSON.stringify(request.body)}`);
	const operatorId = actor.kind === "user" ? null : actor.operatorId;
	const isKey = eq(idempotencyKeys.key, key);
	const claimed = await db
		.insert(idempotencyKeys)
		.values({ key, operatorId, requestHash, createdAt: now })
		.onConflictDoNothing()
		.returning({ key: idempotencyKeys.key });

	if (claimed.length > 0) {
		const result = await work();
		if (!secretReply)
			await db
				.update(idempotencyKeys)
				.set({ reply: JSON.stringify({ result }) })
				.where(isKey);
		return result;
	}
	const first = only(await db.select().from(idempotencyKeys).where(isKey));
	if (first.requestHash !== requestHash)
		throw conflict("idempotency_key_reused", "This Idempotency-Key was used for a different request.");
	if (first.reply === null)
		throw conflict("already_done", "This was already done, and its reply cannot be shown again.");
	return (JSON.parse(first.reply) as { result: T }).result;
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
	run: ({ database: { db }, clock }) =>
		prune(db, idempotencyKeys, lt(idempotencyKeys.createdAt, clock() - 2 * DAY)),
};

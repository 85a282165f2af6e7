import { type Instant, MINUTE } from "@bus-console/domain/calendar";
import { CODE_MINUTES } from "@bus-console/domain/contract/auth";
import { and, eq, gt } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import type { Db } from "../../platform/database/database";
import { idempotencyKeys } from "../../platform/database/tables";
import { writeKeyOf } from "../../platform/http/idempotency";
import { hashSecret } from "../../platform/secrets";

/** The key is all that keeps a used code from working again, so it must be too long to guess. */
const SHORTEST_KEY = 32;

/** Stands for this client's use of this code. Undefined if it sent no key to know it by. */
export const signInKeyOf = (
	request: FastifyRequest,
	{ email, code }: { email: string; code: string },
): string | undefined => {
	const sent = writeKeyOf(request) ?? "";
	return sent.length >= SHORTEST_KEY ? hashSecret(`sign-in ${email} ${code} ${sent}`) : undefined;
};

/** Whether the code was accepted from this client a moment ago, which may not have heard so. */
export const isRepeatedSignIn = async (db: Db, key: string | undefined, now: Instant): Promise<boolean> =>
	key !== undefined &&
	(await db.$count(
		idempotencyKeys,
		and(eq(idempotencyKeys.key, key), gt(idempotencyKeys.createdAt, now - CODE_MINUTES * MINUTE)),
	)) > 0;

export const noteSignIn = async (db: Db, key: string | undefined, now: Instant): Promise<void> => {
	if (key)
		await db.insert(idempotencyKeys).values({ key, requestHash: key, createdAt: now }).onConflictDoNothing();
};

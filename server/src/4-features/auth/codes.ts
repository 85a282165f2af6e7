import { randomInt } from "node:crypto";

import { HOUR, type Instant, MINUTE } from "@bus-console/domain/calendar";
import { CODE_LENGTH, CODE_MINUTES } from "@bus-console/domain/contract/auth";
import { and, eq, gt, sql } from "drizzle-orm";

import { type Db, lockNamed } from "../../platform/database/database";
import { tooManyRequests } from "../../platform/errors";
import { hashSecret } from "../../platform/secrets";
import { signInCodes } from "../../1-records/tables/sign-ins";

const TRIES = 5;
const CODES_PER_HOUR = 8;

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

/** Replaces the address's earlier code. */
export const issueCode = async (db: Db, email: string, now: Instant): Promise<string> => {
	await lockNamed(db, `code:${email}`);
	const [recent] = await db
		.select()
		.from(signInCodes)
		.where(and(eq(signInCodes.email, email), gt(signInCodes.countedFrom, now - HOUR)));
	if (recent && recent.requests >= CODES_PER_HOUR) {
		const minutes = Math.ceil((recent.countedFrom + HOUR - now) / MINUTE);
		throw tooManyRequests(`Too many codes were asked for. Try again in ${minutes} min.`);
	}
	const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
	const fresh = {
		codeHash: hashCode(email, code),
		expiresAt: now + CODE_MINUTES * MINUTE,
		triesLeft: TRIES,
		requests: (recent?.requests ?? 0) + 1,
		countedFrom: recent?.countedFrom ?? now,
	};
	await db
		.insert(signInCodes)
		.values({ email, ...fresh })
		.onConflictDoUpdate({ target: signInCodes.email, set: fresh });
	return code;
};

/** A code that never left the server does not count against the hourly limit, unless it was guessed at or replaced. */
export const withdrawCode = async (db: Db, email: string, code: string): Promise<void> => {
	await db
		.update(signInCodes)
		.set({ triesLeft: 0, requests: sql`${signInCodes.requests} - 1` })
		.where(
			and(
				eq(signInCodes.email, email),
				eq(signInCodes.codeHash, hashCode(email, code)),
				eq(signInCodes.triesLeft, TRIES),
			),
		);
};

/** One statement spends the try, so guesses made at once cannot exceed the limit. A right code uses up the rest. */
export const spendCode = async (db: Db, email: string, code: string, now: Instant): Promise<boolean> => {
	const guess = hashCode(email, code);
	const [tried] = await db
		.update(signInCodes)
		.set({
			triesLeft: sql`case when ${signInCodes.codeHash} = ${guess} then 0 else ${signInCodes.triesLeft} - 1 end`,
		})
		.where(and(eq(signInCodes.email, email), gt(signInCodes.triesLeft, 0), gt(signInCodes.expiresAt, now)))
		.returning({ codeHash: signInCodes.codeHash });
	return tried?.codeHash === guess;
};

import { randomInt } from "node:crypto";

import { HOUR, type Instant, MINUTE } from "@bus-console/domain/calendar";
import { CODE_LENGTH, CODE_MINUTES } from "@bus-console/domain/contract/auth";
import { and, between, eq, gt, inArray } from "drizzle-orm";

import { type Db, lockNamed } from "../../platform/database/database";
import { type ApiError, tooManyRequests } from "../../platform/errors";
import { hashSecret } from "../../platform/secrets";
import { signInCodes } from "../../1-records/tables/sign-ins";

// An email address gets 40 wrong guesses in any hour, shared out so that no one client can spend them all.
// A guess is compared with one code only: the guesser's own, or the newest if they have none, as when a phone
// changes network between asking and typing.
const TRIES = 5;
const WRONG_BY_ONE_ASKER = 15;
const WRONG_BY_ALL_ASKERS = 30;
const WRONG_BY_OTHERS = 10;
const CODES_FOR_ONE_ASKER = 8;
const CODES_FOR_ALL_ASKERS = 24;

type CodeRow = typeof signInCodes.$inferSelect;

export interface CodeCall {
	email: string;
	/** The caller's network address. */
	client: string;
	now: Instant;
}

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);
const askerOf = ({ email, client }: CodeCall): string => hashSecret(`${email} ${client}`);
const total = (rows: CodeRow[], column: "wrongByAsker" | "wrongByOthers"): number =>
	rows.reduce((sum, row) => sum + row[column], 0);

/** The codes that could be guessed at within the last hour, oldest first. Those from a clock that ran ahead are left out. */
const lockRecentCodes = async (db: Db, call: CodeCall): Promise<{ all: CodeRow[]; own: CodeRow[] }> => {
	const { email, now } = call;
	await lockNamed(db, `code:${email}`);
	const all = await db
		.select()
		.from(signInCodes)
		.where(and(eq(signInCodes.email, email), between(signInCodes.expiresAt, now - HOUR + 1, now + HOUR)))
		.orderBy(signInCodes.askedAt, signInCodes.id);
	const asker = askerOf(call);
	return { all, own: all.filter((row) => row.asker === asker) };
};

const waitAnHourFrom = (from: Instant, now: Instant, reason: string): ApiError =>
	tooManyRequests(`${reason} Try again in ${Math.ceil((from + HOUR - now) / MINUTE)} min.`);

const refuseTooManyGuesses = (rows: CodeRow[], limit: number, now: Instant): void => {
	if (total(rows, "wrongByAsker") < limit) return;
	const ends = rows.filter((row) => row.wrongByAsker > 0).map((row) => row.expiresAt);
	throw waitAnHourFrom(Math.min(...ends), now, "Too many wrong codes were tried.");
};

const refuseTooManyCodes = (rows: CodeRow[], limit: number, now: Instant): void => {
	const oldest = rows.filter((row) => row.askedAt > now - HOUR).at(-limit);
	if (oldest) throw waitAnHourFrom(oldest.askedAt, now, "Too many codes were asked for.");
};

/** Replaces the earlier code of the same client. Call inside a transaction. */
export const issueCode = async (db: Db, call: CodeCall): Promise<string> => {
	const { email, now } = call;
	const { all, own } = await lockRecentCodes(db, call);
	refuseTooManyGuesses(own, WRONG_BY_ONE_ASKER, now);
	refuseTooManyGuesses(all, WRONG_BY_ALL_ASKERS, now);
	refuseTooManyCodes(own, CODES_FOR_ONE_ASKER, now);
	refuseTooManyCodes(all, CODES_FOR_ALL_ASKERS, now);

	const ownIds = own.map(({ id }) => id);
	await db
		.update(signInCodes)
		.set({ expiresAt: now })
		.where(and(inArray(signInCodes.id, ownIds), gt(signInCodes.expiresAt, now)));
	const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
	await db.insert(signInCodes).values({
		email,
		asker: askerOf(call),
		codeHash: hashCode(email, code),
		askedAt: now,
		expiresAt: now + CODE_MINUTES * MINUTE,
	});
	return code;
};

/** A code that never left the server does not count against the hourly limit, unless it was guessed at. */
export const withdrawCode = async (db: Db, email: string, code: string): Promise<void> => {
	await db
		.delete(signInCodes)
		.where(
			and(
				eq(signInCodes.email, email),
				eq(signInCodes.codeHash, hashCode(email, code)),
				eq(signInCodes.wrongByAsker, 0),
				eq(signInCodes.wrongByOthers, 0),
			),
		);
};

/** Call inside a transaction, and commit it also when the code is wrong. A right code is used up. */
export const spendCode = async (db: Db, call: CodeCall, code: string): Promise<boolean> => {
	const { email, now } = call;
	const { all, own } = await lockRecentCodes(db, call);
	const isLive = (row: CodeRow): boolean => row.expiresAt > now && row.wrongByAsker < TRIES;
	const ownCode = own.findLast(isLive);
	const row = ownCode ?? all.findLast(isLive);
	if (!row) return false;
	if (ownCode) {
		refuseTooManyGuesses(own, WRONG_BY_ONE_ASKER, now);
		refuseTooManyGuesses(all, WRONG_BY_ALL_ASKERS, now);
	} else if (row.wrongByOthers >= TRIES || total(all, "wrongByOthers") >= WRONG_BY_OTHERS) return false;

	const isRight = row.codeHash === hashCode(email, code);
	const counter = ownCode ? "wrongByAsker" : "wrongByOthers";
	await db
		.update(signInCodes)
		.set(isRight ? { expiresAt: now } : { [counter]: row[counter] + 1 })
		.where(eq(signInCodes.id, row.id));
	return isRight;
};

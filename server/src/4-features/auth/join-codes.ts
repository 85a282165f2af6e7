import { randomInt } from "node:crypto";

import { type Instant, MINUTE, toIso } from "@bus-console/domain/calendar";
import {
	JOIN_CODE_LENGTH,
	JOIN_CODE_MINUTES,
	joinCodeEndpoints,
} from "@bus-console/domain/contract/join-codes";
import { and, between, eq, inArray, isNull } from "drizzle-orm";
import type { FastifyInstance } from "fastify";

import { type Db, oncePer, only } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import { conflict, invalid, tooManyRequests } from "../../platform/errors";
import { rateLimitKeys } from "../../platform/http/client-address";
import { route } from "../../platform/http/route";
import { hashSecret } from "../../platform/secrets";
import { mayDrive, memberView } from "../../1-records/queries/members";
import { type MemberRow, members } from "../../1-records/tables/members";
import { sessions, users } from "../../1-records/tables/sign-ins";
import { signInKeyOf } from "./repeated-sign-in";
import { openSession } from "./sessions";

const CODE_LIFE = JOIN_CODE_MINUTES * MINUTE;
const WRONG_CODES_BY_ONE_CLIENT = 10;

/** An account with an email may belong to other companies later, so no admin may hold a way into one. */
const mayJoinByCode = and(mayDrive, isNull(members.email));

export const issueJoinCode = route(
	joinCodeEndpoints.issue,
	async ({ db, params, now }) => {
		const code = String(randomInt(10 ** JOIN_CODE_LENGTH)).padStart(JOIN_CODE_LENGTH, "0");
		const [member] = await db
			.update(members)
			.set({ joinCodeHash: hashSecret(code), joinCodeExpiresAt: now + CODE_LIFE })
			.where(and(eq(members.id, params.id), mayJoinByCode))
			.returning();
		if (!member) throw conflict("no_join_code", "Only a driver who has no email joins with a code.");
		return { code, expiresAt: toIso(now + CODE_LIFE) };
	},
	{ secretReply: true },
);

/** A used code gives way to `clientKey`, so only the client that used it can send it again, after a lost reply. */
const spendJoinCode = async (
	db: Db,
	{ code, clientKey }: { code: string; clientKey: string | undefined },
	now: Instant,
): Promise<MemberRow | undefined> => {
	const [member] = await db
		.update(members)
		.set({ joinCodeHash: clientKey ?? null })
		.where(
			and(
				inArray(members.joinCodeHash, [hashSecret(code), ...(clientKey ? [clientKey] : [])]),
				between(members.joinCodeExpiresAt, now + 1, now + CODE_LIFE + MINUTE),
				mayJoinByCode,
			),
		)
		.returning();
	return member;
};

/** A new code is how a driver moves to another phone, so the old phone is signed out. */
const admit = async (db: Db, member: MemberRow, now: Instant): Promise<MemberRow> => {
	if (member.userId) {
		await db.delete(sessions).where(eq(sessions.userId, member.userId));
		return member;
	}
	const userId = only(await db.insert(users).values({ createdAt: now }).returning()).id;
	return only(
		await db
			.update(members)
			.set({ userId, status: "active", invitationExpiresAt: null, ...touched(members, now) })
			.where(eq(members.id, member.id))
			.returning(),
	);
};

const limiterOf = oncePer((app: FastifyInstance) =>
	app.createRateLimit({
		max: WRONG_CODES_BY_ONE_CLIENT,
		timeWindow: CODE_LIFE,
		keyGenerator: rateLimitKeys(),
	}),
);

export const joinByCode = route(
	joinCodeEndpoints.join,
	async ({ body: { code }, now, request, services }) => {
		// Counted first and given back if right, so guesses sent together cannot pass the limit.
		const count = limiterOf(request.server);
		const limit = await count(request);
		if (!limit.isAllowed && limit.isExceeded)
			throw tooManyRequests(
				`Too many wrong codes were tried. Try again in ${Math.ceil(limit.ttl / MINUTE)} min.`,
			);
		const clientKey = signInKeyOf(request, { email: "", code });
		const signedIn = await services.database.transaction(async (db) => {
			const holder = await spendJoinCode(db, { code, clientKey }, now);
			if (!holder)
				throw invalid({ code: "That code is wrong or no longer valid. Check it, or ask for a new one." });
			const member = await admit(db, holder, now);
			return { token: await openSession(db, member.userId!, now), member: memberView(member) };
		});
		await count(request, { refund: true });
		return signedIn;
	},
	{ ownTransaction: true, guessable: true },
);

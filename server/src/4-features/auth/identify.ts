import { toIso } from "@bus-console/domain/calendar";
import { and, eq, sql } from "drizzle-orm";

import type { PersonActor } from "../../platform/access/actors";
import type { AccessRules } from "../../platform/access/guard";
import { batched } from "../../platform/batch";
import type { Services } from "../../platform/runtime/services";
import { hashSecret } from "../../platform/secrets";
import { members } from "../../1-records/tables/members";
import { sessions, users } from "../../1-records/tables/sign-ins";
import { keyIdentifierOf } from "./identify-key";

/** Asks the database on every call, so a removal or a revoked key takes effect at once in every process. */
export const identifierOf = (services: Services): AccessRules["identify"] => {
	const {
		database: { db },
		clock,
	} = services;
	const peopleByToken = db
		.select({
			tokenHash: sessions.tokenHash,
			userId: users.id,
			email: users.email,
			member: {
				memberId: members.id,
				operatorId: members.operatorId,
				role: members.role,
				canSell: members.canSell,
			},
		})
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.leftJoin(members, and(eq(members.userId, users.id), sql`${members.status} = 'active'`))
		.where(
			sql`${sessions.tokenHash} = any(${sql.placeholder("hashes")}) and ${sessions.expiresAt} > ${sql.placeholder("now")}`,
		)
		.prepare("people_by_token");

	const findPerson = batched(async (hashes: string[]) => {
		const rows = await peopleByToken.execute({ hashes: [...new Set(hashes)], now: toIso(clock()) });
		const people = new Map<string, PersonActor>(
			rows.map(({ member, ...person }) => [
				person.tokenHash,
				member ? { kind: "member", ...person, ...member } : { kind: "user", ...person },
			]),
		);
		return hashes.map((hash) => people.get(hash));
	});

	const findKeyHolder = keyIdentifierOf(services);

	return async (authorization) => {
		const secret = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
		if (!secret) return undefined;
		return findKeyHolder(secret) ?? findPerson(hashSecret(secret));
	};
};

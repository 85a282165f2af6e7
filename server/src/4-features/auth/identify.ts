import { toIso } from "@bus-console/domain/calendar";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { PersonActor } from "../../platform/access/actors";
import type { AccessRules } from "../../platform/access/guard";
import { batched } from "../../platform/batch";
import type { Services } from "../../platform/runtime/services";
import { CHANNEL_KEY_PREFIX, hashSecret } from "../../platform/secrets";
import { channelKeys } from "../../1-records/tables/channel-keys";
import { members } from "../../1-records/tables/members";
import { sessions, users } from "../../1-records/tables/sign-ins";

/** Asks the database on every call, so a removal or a revoked key takes effect at once in every process. */
export const identifierOf = ({ database: { db }, clock }: Services): AccessRules["identify"] => {
	const peopleByToken = db
		.select({
			tokenHash: sessions.tokenHash,
			userId: users.id,
			email: users.email,
			member: { memberId: members.id, operatorId: members.operatorId, role: members.role },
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

	const keyByHash = db
		.select({ keyId: channelKeys.id, operatorId: channelKeys.operatorId })
		.from(channelKeys)
		.where(and(eq(channelKeys.keyHash, sql.placeholder("hash")), isNull(channelKeys.revokedAt)))
		.prepare("channel_key_by_hash");

	return async (authorization) => {
		const secret = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
		if (!secret) return undefined;
		if (!secret.startsWith(CHANNEL_KEY_PREFIX)) return findPerson(hashSecret(secret));
		const [key] = await keyByHash.execute({ hash: hashSecret(secret) });
		return key && { kind: "channel", ...key };
	};
};

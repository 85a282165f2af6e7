import { toIso } from "@bus-console/domain/calendar";
import { sql } from "drizzle-orm";

import type { MemberActor, PersonActor } from "../../platform/access/actors";
import type { AccessRules } from "../../platform/access/guard";
import { batched } from "../../platform/batch";
import { asJson } from "../../platform/database/as-json";
import type { Services } from "../../platform/runtime/services";
import { hashSecret } from "../../platform/secrets";
import { members } from "../../1-records/tables/members";
import { sessions } from "../../1-records/tables/sign-ins";
import { keyIdentifierOf } from "./identify-key";

type Membership = Pick<MemberActor, "memberId" | "operatorId" | "role" | "canSell">;

/** Asks the database on every call, so a removal or a revoked key takes effect at once in every process. */
export const identifierOf = (services: Services): AccessRules["identify"] => {
	const {
		database: { db },
		clock,
	} = services;
	const { id: memberId, operatorId, role, canSell } = members;
	const member = sql<Membership | null>`(select ${asJson({ memberId, operatorId, role, canSell })} from members
		where user_id = ${sessions.userId} and status = 'active')`;
	const email = sql<PersonActor["email"]>`(select email from users where id = ${sessions.userId})`;
	// The limit keeps it to a look-up for each token. Otherwise a few thousand sessions are read whole every time.
	// The subquery hides how many tokens there are, or each call would be planned anew.
	const peopleByToken = db
		.select({ person: asJson({ tokenHash: sessions.tokenHash, userId: sessions.userId, email, member }) })
		.from(
			sql`unnest((select ${sql.placeholder("hashes")}::text[])) hash cross join lateral (
				select * from sessions where token_hash = hash and expires_at > ${sql.placeholder("now")} limit 1) sessions`,
		)
		.prepare("people_by_token");

	const findPerson = batched(async (hashes: string[]) => {
		const rows = await peopleByToken.execute({ hashes: [...new Set(hashes)], now: toIso(clock()) });
		const people = new Map<string, PersonActor>(
			rows.map(({ person: { member, ...person } }) => [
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

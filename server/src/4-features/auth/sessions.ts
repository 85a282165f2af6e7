import { DAY, type Instant } from "@bus-console/domain/calendar";
import type { Member } from "@bus-console/domain/contract/members";
import { and, eq, lt } from "drizzle-orm";

import { type Db, only } from "../../platform/database/database";
import { hashSecret, newSecret, SESSION_PREFIX } from "../../platform/secrets";
import { memberView } from "../../1-records/queries/members";
import { sessions, users } from "../../1-records/tables/sign-ins";
import { activeMembership, joinByInvitation, lockUser, openInvitations } from "../members/membership";

export const SESSION_LIFE = 90 * DAY;

/** Each launch of the app extends the sign-in, so only an unused one runs out. */
export const extendSession = async (db: Db, tokenHash: string, now: Instant): Promise<void> => {
	await db
		.update(sessions)
		.set({ expiresAt: now + SESSION_LIFE })
		.where(and(eq(sessions.tokenHash, tokenHash), lt(sessions.expiresAt, now + SESSION_LIFE - DAY)));
};

export const openSession = async (db: Db, userId: string, now: Instant): Promise<string> => {
	const token = newSecret(SESSION_PREFIX);
	await db.insert(sessions).values({ tokenHash: hashSecret(token), userId, expiresAt: now + SESSION_LIFE });
	return token;
};

/** Signs in the owner of a proven address. A single open invitation is accepted on the way. */
export const signIn = async (
	db: Db,
	email: string,
	now: Instant,
): Promise<{ token: string; member: Member | null }> => {
	const user = only(
		await db
			.insert(users)
			.values({ email, createdAt: now })
			.onConflictDoUpdate({ target: users.email, set: { email } })
			.returning(),
	);
	const token = await openSession(db, user.id, now);

	await lockUser(db, user.id);
	let member = await activeMembership(db, user.id);
	if (!member) {
		const [invitation, another] = await openInvitations(db, email, now);
		if (invitation && !another)
			member = await joinByInvitation(db, { userId: user.id, email }, invitation.id, now);
	}
	return { token, member: member ? memberView(member) : null };
};

import { DAY, type Instant } from "@bus-console/domain/calendar";
import type { BodyOf } from "@bus-console/domain/contract/endpoint";
import type { joinCodeEndpoints } from "@bus-console/domain/contract/join-codes";
import { INVITATION_DAYS, type memberEndpoints } from "@bus-console/domain/contract/members";
import { and, eq, gt } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { created, edited } from "../../platform/database/records";
import { lockOperator, ownedBy } from "../../platform/database/tenancy";
import { invalid, tooManyRequests } from "../../platform/errors";
import { type MemberRow, members } from "../../1-records/tables/members";
import { unassignDriver } from "./membership";

const INVITATIONS_PER_DAY = 2000;

const refuseTooMany = async (db: Db, actor: MemberActor, now: Instant): Promise<void> => {
	const today = await db.$count(members, and(ownedBy(members, actor), gt(members.createdAt, now - DAY)));
	if (today >= INVITATIONS_PER_DAY)
		throw tooManyRequests(`A company can invite ${INVITATIONS_PER_DAY} people a day.`);
};

export const addDriverWithoutEmail = async (
	db: Db,
	actor: MemberActor,
	driver: BodyOf<typeof joinCodeEndpoints.addDriver>,
	now: Instant,
): Promise<MemberRow> => {
	await refuseTooMany(db, actor, now);
	return only(
		await db
			.insert(members)
			.values({ ...driver, role: "driver", status: "invited", operatorId: actor.operatorId, ...created(now) })
			.returning(),
	);
};

/** Never looks at other companies or at accounts, so the reply tells nothing about the address. */
export const invite = async (
	db: Db,
	actor: MemberActor,
	{ keepIfInvited, ...input }: BodyOf<typeof memberEndpoints.invite>,
	now: Instant,
): Promise<MemberRow> => {
	await lockOperator(db, actor);
	const [known] = await db
		.select()
		.from(members)
		.where(and(ownedBy(members, actor), eq(members.email, input.email)))
		// Accepting an invitation takes no lock on the operator.
		.for("no key update");
	if (known?.status === "active") throw invalid({ email: "This person is already a member" });
	await refuseTooMany(db, actor, now);
	const kept = keepIfInvited && known?.status === "invited" ? known : undefined;
	const invitation = {
		email: input.email,
		role: kept?.role ?? input.role,
		name: kept?.name || input.name || known?.name,
		phone: input.phone || known?.phone,
		canSell: kept?.canSell || (input.canSell ?? known?.canSell),
		status: "invited" as const,
		invitationExpiresAt: now + INVITATION_DAYS * DAY,
	};
	if (!known)
		return only(
			await db
				.insert(members)
				.values({ ...invitation, operatorId: actor.operatorId, ...created(now) })
				.returning(),
		);
	if (invitation.role !== "driver") await unassignDriver(db, known, now, actor.memberId);
	return only(
		await db
			.update(members)
			.set({ ...invitation, ...edited(members, now) })
			.where(eq(members.id, known.id))
			.returning(),
	);
};

import { DAY } from "@bus-console/domain/calendar";
import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import { memberLabel } from "@bus-console/domain/contract/members";
import { and, eq, gt, lt } from "drizzle-orm";

import type { Actor, MemberActor } from "../../platform/access/actors";
import type { Db } from "../../platform/database/database";
import { prune } from "../../platform/database/prune";
import { ownedBy } from "../../platform/database/tenancy";
import { ApiError } from "../../platform/errors";
import type { Call, Route } from "../../platform/http/route";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { officeEmail } from "../../1-records/queries/members";
import { members } from "../../1-records/tables/members";
import { recordEdits } from "../../1-records/tables/record-edits";
import { tripLog } from "../../1-records/tables/trip-log";

const names = new Intl.ListFormat("en-IN");

const updatedAtOf = (value: unknown): number | undefined =>
	Date.parse((value as { updatedAt?: string } | undefined)?.updatedAt ?? "") || undefined;

/** A call without an `:id` edits the company itself. */
const recordIdOf = ({ params }: Call<Endpoint>, actor: MemberActor): string =>
	(params as { id?: string }).id ?? actor.operatorId;

const noteEdit = async (db: Db, actor: MemberActor, recordId: string, editedAt: number): Promise<void> => {
	await db
		.insert(recordEdits)
		.values({ recordId, memberId: actor.memberId, operatorId: actor.operatorId, editedAt })
		.onConflictDoUpdate({ target: [recordEdits.recordId, recordEdits.memberId], set: { editedAt } });
};

const editorsSince = async (
	db: Db,
	actor: MemberActor,
	recordId: string,
	since: number,
): Promise<string[]> => {
	const person = { name: members.name, email: officeEmail };
	const direct = await db
		.select(person)
		.from(recordEdits)
		.innerJoin(members, eq(members.id, recordEdits.memberId))
		.where(
			and(eq(recordEdits.recordId, recordId), ownedBy(recordEdits, actor), gt(recordEdits.editedAt, since)),
		)
		.orderBy(recordEdits.editedAt);
	// A trip is also changed by a PATCH of an earlier trip of its repeat.
	const logged = await db
		.select(person)
		.from(tripLog)
		.innerJoin(members, eq(members.id, tripLog.memberId))
		.where(and(eq(tripLog.tripId, recordId), ownedBy(tripLog, actor), gt(tripLog.at, since)))
		.orderBy(tripLog.id);
	return [...new Set([...direct, ...logged].map(memberLabel).filter(Boolean))];
};

/** Notes who makes each PATCH, and adds `editedBy` to a `stale_edit` refusal where that is known. */
export const namingEditors = (route: Route): Route => {
	const { method, path } = route.endpoint;
	if (method !== "PATCH" && !path.includes("preview")) return route;
	return {
		...route,
		handle: async (call) => {
			const actor = call.actor as Actor | undefined;
			if (actor?.kind !== "member") return route.handle(call);
			const recordId = recordIdOf(call, actor);
			const reply = await route.handle(call).catch(async (error: unknown) => {
				if (!(error instanceof ApiError) || error.body.code !== "stale_edit") throw error;
				const editors = await editorsSince(call.db, actor, recordId, updatedAtOf(call.body) ?? call.now);
				throw editors.length > 0
					? new ApiError(409, { ...error.body, editedBy: names.format(editors) })
					: error;
			});
			const editedAt = updatedAtOf(reply);
			if (method === "PATCH" && editedAt) await noteEdit(call.db, actor, recordId, editedAt);
			return reply;
		},
	};
};

export const forgetOldEditors: Job = {
	name: "forget-record-edits",
	cron: "19 3 * * *",
	run: async (services) =>
		prune(
			services.database.db,
			recordEdits,
			lt(recordEdits.editedAt, (await trustedTime(services)) - 7 * DAY),
		),
};

import { dayOf, formatDay, type Instant } from "@bus-console/domain/calendar";
import { purgeTime } from "@bus-console/domain/deletion";
import { eq } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only } from "../../platform/database/database";
import { referencedRows } from "../../platform/database/tenancy";
import { type ApiError, forbidden, invalid } from "../../platform/errors";
import { readOperator } from "../../1-records/queries/operators";
import { mayDrive } from "../../1-records/queries/members";
import { buses, type BusRow } from "../../1-records/tables/buses";
import { members } from "../../1-records/tables/members";
import { type RouteRow, routes } from "../../1-records/tables/routes";

export const usableBus = async (db: Db, actor: MemberActor, busId: string): Promise<BusRow> =>
	only(
		await referencedRows(db, actor, {
			table: buses,
			ids: [busId],
			field: "busId",
			message: "Choose one of your buses that is in service",
			usable: eq(buses.active, true),
		}),
	);

export const usableRoute = async (db: Db, actor: MemberActor, routeId: string): Promise<RouteRow> =>
	only(
		await referencedRows(db, actor, {
			table: routes,
			ids: [routeId],
			field: "routeId",
			message: "Choose one of your routes that is in use",
			usable: eq(routes.archived, false),
		}),
	);

export const requireOwnDriver = async (
	db: Db,
	actor: MemberActor,
	memberId: string | null | undefined,
): Promise<void> => {
	await referencedRows(db, actor, {
		table: members,
		ids: memberId ? [memberId] : [],
		field: "driverMemberId",
		message: "Choose one of your drivers",
		usable: mayDrive,
	});
};

export const fareIsTheAdmins = (): ApiError => forbidden("Not allowed: only an admin can set a trip's fare.");

/** `departures` are in order, and `problem` is what is wrong with the first. A later one that falls after a pending deletion is reported at `laterField`. */
export const requireSchedulable = async (
	db: Db,
	actor: MemberActor,
	departures: Instant[],
	{ problem, laterField }: { problem: string | undefined; laterField: string },
): Promise<void> => {
	if (problem) throw invalid({ departAt: problem });

	const { deletionRequestedAt } = await readOperator(db, actor);
	if (deletionRequestedAt === null) return;
	const purgeAt = purgeTime(deletionRequestedAt);
	const tooLate = departures.findIndex((departAt) => departAt >= purgeAt);
	if (tooLate >= 0) {
		throw invalid({
			[tooLate === 0 ? "departAt" : laterField]:
				`The company's data will be deleted on ${formatDay(dayOf(purgeAt))}, so no trip can leave after that`,
		});
	}
};

import type { Instant } from "@bus-console/domain/calendar";
import { lateTripsCancelTime, purgeTime } from "@bus-console/domain/deletion";
import { and, eq, gte, isNotNull, sql } from "drizzle-orm";

import { tablesInOrder } from "../../platform/database/catalogue";
import type { Db } from "../../platform/database/database";
import { prune } from "../../platform/database/prune";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { inSlices } from "../../platform/slices";
import { readOperator } from "../../1-records/queries/operators";
import { isAmong } from "../../1-records/queries/trips";
import { channelKeys } from "../../1-records/tables/channel-keys";
import { members } from "../../1-records/tables/members";
import { type OperatorRow, operators } from "../../1-records/tables/operators";
import { isOpenTrip, trips } from "../../1-records/tables/trips";
import { issueFinalInvoices } from "../invoices/issue";
import { cancelTrips } from "../trips/run";
import { deleteAccounts } from "./erase-person";

const KEPT_FOR_TAX = "invoices";
const TRIPS_PER_SLICE = 100;

const cancelLateTrips = ({ database, clock }: Services, tenant: Tenant): Promise<void> =>
	inSlices(() =>
		database.transaction(async (db) => {
			await lockOperator(db, tenant);
			// Read again under the lock, in case the request has just been withdrawn.
			const { deletionRequestedAt } = await readOperator(db, tenant);
			if (deletionRequestedAt === null) return false;
			const late = await db
				.select({ id: trips.id })
				.from(trips)
				.where(and(ownedBy(trips, tenant), isOpenTrip, gte(trips.departAt, purgeTime(deletionRequestedAt))))
				.limit(TRIPS_PER_SLICE);
			await cancelTrips(db, and(isAmong(late), isOpenTrip), clock());
			return late.length === TRIPS_PER_SLICE;
		}),
	);

/** Shuts everyone out, unless the request has been withdrawn since the job began. */
const closeCompany = async (db: Db, tenant: Tenant, now: Instant): Promise<OperatorRow | undefined> => {
	await lockOperator(db, tenant);
	const operator = await readOperator(db, tenant);
	if (operator.deletionRequestedAt === null || now < purgeTime(operator.deletionRequestedAt))
		return undefined;
	const people = await db
		.update(members)
		.set({ status: "removed" })
		.where(ownedBy(members, tenant))
		.returning();
	await deleteAccounts(
		db,
		people.filter(({ userId }) => userId !== null).map(({ email }) => email),
	);
	await db.delete(channelKeys).where(ownedBy(channelKeys, tenant));
	return operator;
};

/** The operator's own row goes last, so a purge that is cut short is taken up again. */
const purge = async ({ database, config, clock }: Services, tenant: Tenant): Promise<void> => {
	const operator = await database.transaction((db) => closeCompany(db, tenant, clock()));
	if (!operator) return;
	await issueFinalInvoices(database, config, operator, clock());
	const tenantTables = (await tablesInOrder(database.db)).filter(
		({ name, columns }) => name !== KEPT_FOR_TAX && columns.some((column) => column.name === "operator_id"),
	);
	for (const { name } of tenantTables.reverse())
		await prune(database.db, sql.identifier(name), sql`operator_id = ${operator.id}`);
	await database.db.delete(operators).where(eq(operators.id, operator.id));
};

export const carryOutDeletions: Job = {
	name: "carry-out-deletions",
	cron: "41 * * * *",
	run: async (services) => {
		for (const operator of await services.database.db
			.select()
			.from(operators)
			.where(isNotNull(operators.deletionRequestedAt))
			.orderBy(operators.deletionRequestedAt)) {
			const tenant = { operatorId: operator.id };
			const requestedAt = operator.deletionRequestedAt ?? Infinity;
			if (services.clock() >= purgeTime(requestedAt)) await purge(services, tenant);
			else if (services.clock() >= lateTripsCancelTime(requestedAt)) await cancelLateTrips(services, tenant);
		}
	},
};

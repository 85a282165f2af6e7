import { lateTripsCancelTime, purgeTime } from "@bus-console/domain/deletion";
import { and, eq, gte, isNotNull, sql } from "drizzle-orm";

import { lockOperator, ownedBy } from "../../platform/access/tenancy";
import { tablesInOrder } from "../../platform/database/catalogue";
import { rowsOf } from "../../platform/database/database";
import type { Job } from "../../platform/jobs";
import { inSlices } from "../../platform/slices";
import type { Services } from "../../platform/services";
import { channelKeys } from "../channel/tables";
import { issueFinalInvoices } from "../invoices/issue";
import { members } from "../members/tables";
import { readOperator } from "../operators/queries";
import { type OperatorRow, operators } from "../operators/tables";
import { isAmong } from "../trips/assignments";
import { cancelTrips } from "../trips/run";
import { lockTrips } from "../trips/queries";
import { isOpenTrip, trips } from "../trips/tables";
import { deleteAccounts } from "./erase-person";

const KEPT_FOR_TAX = "invoices";
const ROWS_PER_SLICE = 1000;
const TRIPS_PER_SLICE = 100;

const cancelLateTrips = ({ database, clock }: Services, tenant: { operatorId: string }): Promise<void> =>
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
			await cancelTrips(db, await lockTrips(db, isAmong(late)), clock());
			return late.length === TRIPS_PER_SLICE;
		}),
	);

/** The operator's own row goes last, so a purge that is cut short is taken up again. */
const purge = async ({ database, config, clock }: Services, operator: OperatorRow): Promise<void> => {
	const tenant = { operatorId: operator.id };
	await database.transaction(async (db) => {
		// Nobody may write while the rest is billed and deleted.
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
	});
	await issueFinalInvoices(database, config, operator, clock());
	const tenantTables = (await tablesInOrder(database.db)).filter(
		({ name, columns }) => name !== KEPT_FOR_TAX && columns.some((column) => column.name === "operator_id"),
	);
	for (const table of tenantTables.reverse().map(({ name }) => sql.identifier(name))) {
		await inSlices(async () => {
			const slice = sql`array(select ctid from ${table} where operator_id = ${operator.id} limit ${ROWS_PER_SLICE})`;
			return (
				(await rowsOf(database.db, sql`delete from ${table} where ctid = any(${slice}) returning 1`)).length >
				0
			);
		});
	}
	await database.db.delete(operators).where(eq(operators.id, operator.id));
};

export const carryOutDeletions: Job = {
	name: "carry-out-deletions",
	cron: "41 * * * *",
	run: async (services) => {
		for (const operator of await services.database.db
			.select()
			.from(operators)
			.where(isNotNull(operators.deletionRequestedAt))) {
			const requestedAt = operator.deletionRequestedAt ?? Infinity;
			if (services.clock() >= purgeTime(requestedAt)) await purge(services, operator);
			else if (services.clock() >= lateTripsCancelTime(requestedAt))
				await cancelLateTrips(services, { operatorId: operator.id });
		}
	},
};

import { DAY, type Instant } from "@bus-console/domain/calendar";
import { lateTripsCancelTime, purgeTime } from "@bus-console/domain/deletion";
import { and, eq, gte, isNotNull, sql } from "drizzle-orm";

import { tablesInOrder } from "../../platform/database/catalogue";
import { prune } from "../../platform/database/prune";
import { lockOperator, ownedBy, type Tenant } from "../../platform/database/tenancy";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { inSlices } from "../../platform/slices";
import { readOperator } from "../../1-records/queries/operators";
import { isAmong } from "../../1-records/queries/trips";
import { members } from "../../1-records/tables/members";
import { type OperatorRow, operators } from "../../1-records/tables/operators";
import { isOpenTrip, trips } from "../../1-records/tables/trips";
import { mailFinalInvoice } from "../invoices/final-mail";
import { issueFinalInvoices } from "../invoices/issue";
import { cancelTrips } from "../trips/run";
import { closeCompany, isShutOut } from "./close";
import { deleteAccounts } from "./erase-person";

const KEPT_FOR_TAX = "invoices";
const TRIPS_PER_SLICE = 100;
/** How long a purge waits for the final invoice to be mailed, since it erases the addresses. */
const MAIL_PATIENCE = 2 * DAY;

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

/** The operator's own row goes last, so a purge that is cut short is taken up again. */
const purge = async (services: Services, operator: OperatorRow): Promise<void> => {
	const { database, config, clock, log } = services;
	await issueFinalInvoices(database, config, operator, clock());
	try {
		await mailFinalInvoice(services, operator);
	} catch (err) {
		log.error({ err }, "the final invoice could not be mailed");
		if (clock() < (operator.closedAt ?? clock()) + MAIL_PATIENCE) return;
	}
	await database.transaction(async (db) => {
		const people = await db
			.select({ userId: members.userId })
			.from(members)
			.where(isShutOut(db, { operatorId: operator.id }));
		await deleteAccounts(
			db,
			people.flatMap(({ userId }) => userId ?? []),
		);
	});
	const tenantTables = (await tablesInOrder(database.db)).filter(
		({ name, columns }) => name !== KEPT_FOR_TAX && columns.some((column) => column.name === "operator_id"),
	);
	for (const { name } of tenantTables.reverse())
		await prune(database.db, sql.identifier(name), sql`operator_id = ${operator.id}`);
	await database.db.delete(operators).where(eq(operators.id, operator.id));
};

/** The clock alone closes a company, which can be taken back. Deleting and cancelling wait for a time that is trusted. */
const carryOut = async (services: Services, tenant: Tenant, requestedAt: Instant): Promise<void> => {
	const { database, clock } = services;
	const trusted = await trustedTime(services);
	if (clock() >= purgeTime(requestedAt)) {
		const closed = await database.transaction((db) => closeCompany(db, tenant, clock()));
		if (closed && trusted >= purgeTime(requestedAt)) await purge(services, closed);
	} else if (trusted >= lateTripsCancelTime(requestedAt)) await cancelLateTrips(services, tenant);
};

export const carryOutDeletions: Job = {
	name: "carry-out-deletions",
	cron: "41 * * * *",
	run: async (services) => {
		const pending = await services.database.db
			.select()
			.from(operators)
			.where(isNotNull(operators.deletionRequestedAt))
			.orderBy(operators.deletionRequestedAt);
		for (const { id, deletionRequestedAt } of pending)
			await carryOut(services, { operatorId: id }, deletionRequestedAt ?? Infinity);
	},
};

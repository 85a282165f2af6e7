import { addMonths, dayOf, type Instant, MINUTE, monthOf } from "@bus-console/domain/calendar";
import { billFor, invoiceNumber } from "@bus-console/domain/invoices/bill";
import { desc, eq, max } from "drizzle-orm";

import type { Config } from "../../platform/config";
import { type Database, type Db, lockNamed } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import type { Job } from "../../platform/runtime/jobs";
import { eachInTurn } from "../../platform/slices";
import { type InvoiceRow, invoices } from "../../1-records/tables/invoices";
import { type OperatorRow, operators } from "../../1-records/tables/operators";
import { checkTrips } from "../tracking/check-trips";
import { marketplaceSalesIn, unbilledCampaignSpend } from "./usage";

/** Lets the clicks and trips of a month's last moments be saved before it is billed. */
const SETTLING_TIME = 10 * MINUTE;

type Draft = Omit<typeof invoices.$inferInsert, "serial" | "number">;
type Billed = Pick<OperatorRow, "id" | "name" | "taxId" | "createdAt">;

const draftInvoice = async (
	db: Db,
	config: Config,
	operator: Billed,
	{ period, previous, isFinal }: { period: string; previous: InvoiceRow | undefined; isFinal: boolean },
	now: Instant,
): Promise<Draft> => {
	const tenant = { operatorId: operator.id };
	// An End sent late, or a trip reopened, changes a month that is already billed. The difference goes on this one.
	const carriedSales = previous
		? (await marketplaceSalesIn(db, tenant, previous.period)) -
			(previous.marketplaceSales - previous.carriedSales)
		: 0;
	const balance = (await marketplaceSalesIn(db, tenant, period)) + carriedSales;
	// A credit that the month's sales do not cover comes out as the next invoice's difference, if there is to be one.
	const marketplaceSales = isFinal ? balance : Math.max(0, balance);
	const rates = { commissionPct: config.COMMISSION_PCT, gstPct: config.GST_PCT };
	const campaignSpend = await unbilledCampaignSpend(db, tenant, isFinal ? undefined : period);
	const bill = billFor({ campaignSpend, marketplaceSales }, rates);
	return {
		...tenant,
		...created(now),
		period,
		isFinal,
		billingName: operator.name,
		taxId: operator.taxId,
		marketplaceSales,
		carriedSales,
		...rates,
		...bill,
		status: bill.total === 0 ? "paid" : "open",
	};
};

/** `db` must be a transaction. A second invoice for one operator and month is dropped, and takes no number. */
const saveInvoice = async (db: Db, draft: Draft): Promise<void> => {
	await lockNamed(db, "invoice-numbers");
	const [last] = await db
		.select({ serial: max(invoices.serial) })
		.from(invoices)
		.where(eq(invoices.period, draft.period));
	const serial = (last?.serial ?? 0) + 1;
	await db
		.insert(invoices)
		.values({ ...draft, serial, number: invoiceNumber(draft.period, serial) })
		.onConflictDoNothing({ target: [invoices.operatorId, invoices.period] });
};

/** Bills every month since the operator's last invoice, oldest first. Only the saving holds a transaction. */
const issueThrough = async (
	{ db, transaction }: Database,
	config: Config,
	operator: Billed,
	{ lastPeriod, isFinal = false, now }: { lastPeriod: string; isFinal?: boolean; now: Instant },
): Promise<void> => {
	for (;;) {
		const [previous] = await db
			.select()
			.from(invoices)
			.where(eq(invoices.operatorId, operator.id))
			.orderBy(desc(invoices.period))
			.limit(1);
		const period = previous ? addMonths(previous.period, 1) : monthOf(dayOf(operator.createdAt));
		if (period > lastPeriod || previous?.isFinal) return;
		const draft = await draftInvoice(
			db,
			config,
			operator,
			{ period, previous, isFinal: isFinal && period === lastPeriod },
			now,
		);
		await transaction((saving) => saveInvoice(saving, draft));
	}
};

/** Bills everything up to now, this month included. Call it once nobody can write, and before anything is deleted. */
export const issueFinalInvoices = (
	database: Database,
	config: Config,
	operator: Billed,
	now: Instant,
): Promise<void> =>
	issueThrough(database, config, operator, {
		lastPeriod: monthOf(dayOf(now)),
		isFinal: true,
		now,
	});

export const issueInvoices: Job = {
	name: "issue-invoices",
	// Daily, so that a start just after midnight on the 1st cannot put the month off until the next.
	cron: "0 4 * * *",
	run: async (services) => {
		const { database, config, clock } = services;
		// After downtime, trips that were due to complete by themselves must do so before their month is billed.
		await checkTrips.run(services);
		const now = clock();
		const lastPeriod = addMonths(monthOf(dayOf(now - SETTLING_TIME)), -1);
		await eachInTurn(await database.db.select().from(operators).orderBy(operators.id), (operator) =>
			issueThrough(database, config, operator, { lastPeriod, now }),
		);
	},
};

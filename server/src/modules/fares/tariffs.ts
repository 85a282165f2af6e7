import type { Day } from "@bus-console/domain/calendar";
import type { Modifier, Tariff } from "@bus-console/domain/fares/tariff";
import { and, eq, gte, isNull, or, sql } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import { type Db, uuidArray } from "../../platform/database/database";
import { routes } from "../routes/tables";
import { type BulkChangeRow, bulkFareChanges, type FareRuleRow, fareRules, routeFares } from "./tables";

/** By route id. */
export type Tariffs = Map<string, Tariff>;

export const modifierOf = ({ id, name, from, to, weekdays, adjustment, hundredths }: Modifier): Modifier => ({
	id,
	name,
	from,
	to,
	weekdays,
	adjustment,
	hundredths,
});

/** Oldest first, without those that ended before `since`. */
export const selectRules = (db: Db, routeIds: string[], since?: Day): Promise<FareRuleRow[]> =>
	db
		.select()
		.from(fareRules)
		.where(
			and(
				sql`${fareRules.routeId} = any(${uuidArray(routeIds)})`,
				since ? or(isNull(fareRules.to), gte(fareRules.to, since)) : undefined,
			),
		)
		.orderBy(fareRules.id);

/** Oldest first, without those that ended before `since`. */
export const selectBulkChanges = (
	db: Db,
	tenant: Tenant,
	routeIds: string[],
	since?: Day,
): Promise<BulkChangeRow[]> =>
	db
		.select()
		.from(bulkFareChanges)
		.where(
			and(
				ownedBy(bulkFareChanges, tenant),
				since ? gte(bulkFareChanges.to, since) : undefined,
				sql`${bulkFareChanges.routeIds} && ${uuidArray(routeIds)}`,
			),
		)
		.orderBy(bulkFareChanges.id);

/** Right for every day from `since` on. */
export const loadTariffs = async (
	db: Db,
	tenant: Tenant,
	routeIds: string[],
	since?: Day,
): Promise<Tariffs> => {
	const rows = await db
		.select({ id: routes.id, standard: routes.fare, classFares: routeFares.classFares })
		.from(routes)
		.leftJoin(routeFares, eq(routeFares.routeId, routes.id))
		.where(and(ownedBy(routes, tenant), sql`${routes.id} = any(${uuidArray(routeIds)})`));
	const tariffs: Tariffs = new Map(
		rows.map(({ id, standard, classFares }) => [
			id,
			{ standard, classFares: classFares ?? [], rules: [], bulkChanges: [] },
		]),
	);
	for (const rule of await selectRules(db, routeIds, since))
		tariffs.get(rule.routeId)?.rules.push(modifierOf(rule));
	for (const change of await selectBulkChanges(db, tenant, routeIds, since))
		for (const routeId of change.routeIds) tariffs.get(routeId)?.bulkChanges.push(modifierOf(change));
	return tariffs;
};

export const tariffOf = (tariffs: Tariffs, routeId: string): Tariff => {
	const tariff = tariffs.get(routeId);
	if (!tariff) throw new Error(`The fares of route ${routeId} were not loaded`);
	return tariff;
};

export const loadTariff = async (db: Db, tenant: Tenant, routeId: string, since: Day): Promise<Tariff> =>
	tariffOf(await loadTariffs(db, tenant, [routeId], since), routeId);

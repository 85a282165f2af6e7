import { type Day, dayOf, type Instant, toIso } from "@bus-console/domain/calendar";
import type { BulkChange, FareRule, RouteFares } from "@bus-console/domain/contract/fare-schemas";
import { ridesAtWholeFare } from "@bus-console/domain/fares/rides";
import { toRupees } from "@bus-console/domain/money";
import { and, gte, isNull, or, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { readPlan } from "../../1-records/queries/routes";
import {
	type BulkChangeRow,
	bulkFareChanges,
	type FareRuleRow,
	fareRules,
} from "../../1-records/tables/fares";
import { readRideFares } from "./part-fares";
import { readSheet } from "./sheet";

const modifierView = (
	row: FareRuleRow | BulkChangeRow,
): Omit<FareRule, "routeId" | "kind" | "from" | "to"> => ({
	...recordView(row),
	name: row.name,
	weekdays: row.weekdays,
	adjustment: row.adjustment,
	value: row.hundredths / 100,
});

export const ruleView = (row: FareRuleRow): FareRule => ({
	...modifierView(row),
	routeId: row.routeId,
	kind: row.from === null ? "weekday" : "dated",
	from: row.from,
	to: row.to,
});

export const bulkChangeView = (row: BulkChangeRow): BulkChange => ({
	...modifierView(row),
	adjustment: row.adjustment as BulkChange["adjustment"],
	routeIds: row.routeIds,
	from: row.from,
	to: row.to,
});

/** Oldest first, without those that ended before `since`. */
const selectRules = (db: Db, routeIds: string[], since: Day): Promise<FareRuleRow[]> =>
	db
		.select()
		.from(fareRules)
		.where(
			and(
				sql`${fareRules.routeId} = any(${uuidArray(routeIds)})`,
				or(isNull(fareRules.to), gte(fareRules.to, since)),
			),
		)
		.orderBy(fareRules.id);

/** Oldest first, without those that ended before `since`. */
const selectBulkChanges = (
	db: Db,
	tenant: Tenant,
	routeIds: string[],
	since: Day,
): Promise<BulkChangeRow[]> =>
	db
		.select()
		.from(bulkFareChanges)
		.where(
			and(
				ownedBy(bulkFareChanges, tenant),
				gte(bulkFareChanges.to, since),
				sql`${bulkFareChanges.routeIds} && ${uuidArray(routeIds)}`,
			),
		)
		.orderBy(bulkFareChanges.id);

export const readRouteFares = async (db: Db, routeId: string, now: Instant): Promise<RouteFares> => {
	const sheet = await readSheet(db, routeId);
	const { stops } = await readPlan(db, sheet.planId);
	const partFares = await readRideFares(db, sheet);
	return {
		routeId,
		updatedAt: toIso(sheet.editedAt),
		fare: toRupees(sheet.standard),
		classFares: sheet.classFares.map((classFare) => ({ ...classFare, fare: toRupees(classFare.fare) })),
		demandSteps: sheet.demandSteps,
		cityCount: partFares.cities.length,
		pairCount: sheet.pairCount,
		wholeFareRideCount: ridesAtWholeFare(stops, partFares).length,
		rules: (await selectRules(db, [routeId], dayOf(now))).map(ruleView),
		bulkChanges: (await selectBulkChanges(db, sheet, [routeId], dayOf(now))).map(bulkChangeView),
	};
};

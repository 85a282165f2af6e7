import type { Instant } from "@bus-console/domain/calendar";
import { listPairs, mapPairs, type PairTable, rescalePair } from "@bus-console/domain/fares/pairs";
import type { ClassFare } from "@bus-console/domain/fares/tariff";
import type { Paise } from "@bus-console/domain/money";
import { and, eq, ne, notExists } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { edited } from "../../platform/database/records";
import { found } from "../../platform/errors";
import { keptFares, pairFares, routeFares } from "../../1-records/tables/fares";
import { routes } from "../../1-records/tables/routes";
import type { NamedRoute } from "./change";

/** A route with its standard and class fares, and where its pairs are. */
export interface Sheet extends NamedRoute {
	operatorId: string;
	planId: string;
	standard: Paise;
	classFares: ClassFare[];
	pairSetId: string | null;
	pairCount: number;
	editedAt: Instant;
}

export const readSheet = async (db: Db, routeId: string): Promise<Sheet> => {
	const { route, fares } = found(
		await db
			.select({ route: routes, fares: routeFares })
			.from(routes)
			.leftJoin(routeFares, eq(routeFares.routeId, routes.id))
			.where(eq(routes.id, routeId)),
	);
	const { id, operatorId, origin, destination, nickname, planId, fare: standard } = route;
	const { classFares = [], pairSetId = null, pairCount = 0, editedAt = route.createdAt } = fares ?? {};
	return {
		id,
		operatorId,
		origin,
		destination,
		nickname,
		planId,
		standard,
		classFares,
		pairSetId,
		pairCount,
		editedAt,
	};
};

/** Also marks the sheet as edited, so that an editor opened before this is told. */
export const writeSheet = async (
	db: Db,
	sheet: Sheet,
	changes: Partial<Pick<Sheet, "classFares" | "pairSetId" | "pairCount">>,
	now: Instant,
): Promise<void> => {
	const stamp = Math.max(now, sheet.editedAt + 1);
	await db
		.insert(routeFares)
		.values({
			...changes,
			routeId: sheet.id,
			operatorId: sheet.operatorId,
			updatedAt: stamp,
			editedAt: stamp,
		})
		.onConflictDoUpdate({ target: routeFares.routeId, set: { ...changes, ...edited(routeFares, now) } });
};

export interface StatedPairs {
	statedAgainst: Paise;
	table: PairTable;
}

export const readStatedPairs = async (db: Db, sheet: Sheet): Promise<StatedPairs> => {
	const rows = sheet.pairSetId
		? await db.select().from(pairFares).where(eq(pairFares.setId, sheet.pairSetId))
		: [];
	return {
		statedAgainst: rows[0]?.statedAgainst ?? sheet.standard,
		table: Object.fromEntries(rows.map(({ fromStopId, drops }) => [fromStopId, drops])),
	};
};

export const pairsAgainst = ({ statedAgainst, table }: StatedPairs, standard: Paise): PairTable =>
	mapPairs(table, (fare) => rescalePair(fare, statedAgainst, standard));

/** Stores a new version of the route's pairs, and drops the older ones that no started trip uses. */
export const writePairs = async (
	db: Db,
	sheet: Sheet,
	{ statedAgainst, table }: StatedPairs,
	now: Instant,
): Promise<void> => {
	const setId = newId();
	const shared = { setId, statedAgainst, operatorId: sheet.operatorId, routeId: sheet.id };
	const rows = Object.entries(table).map(([fromStopId, drops]) => ({ ...shared, fromStopId, drops }));
	if (rows.length > 0) await db.insert(pairFares).values(rows);
	await writeSheet(db, sheet, { pairSetId: setId, pairCount: listPairs(table).length }, now);
	const users = db.select().from(keptFares).where(eq(keptFares.pairSetId, pairFares.setId));
	await db
		.delete(pairFares)
		.where(and(eq(pairFares.routeId, sheet.id), ne(pairFares.setId, setId), notExists(users)));
};

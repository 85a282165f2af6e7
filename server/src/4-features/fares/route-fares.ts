import { dayOf, type Instant } from "@bus-console/domain/calendar";
import { routeLabel, type Stop } from "@bus-console/domain/contract/routes";
import { listPairs, partRideCheck, tabulatePairs } from "@bus-console/domain/fares/pairs";
import type { Paise } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import { and, eq, sql } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { readPlan } from "../../1-records/queries/routes";
import { bulkFareChanges, fareRules } from "../../1-records/tables/fares";
import { loadTariff } from "../../2-pricing/tariffs";
import { applyChange } from "./change";
import type { Author } from "./history";
import { replacePairs } from "./pair-fares";
import { readSheet, readStatedPairs, writePairs, writeSheet } from "./sheet";
import { standardFareHappenings } from "./standard-fares";

// What changes to a route mean for its fares. The operator must be locked for each of these.

/** Call once the route's row has its new fare. `before` is null for a new route. Refuses with a 422 at `fare`. */
export const onStandardFareSet = async (
	db: Db,
	actor: Author,
	{ routeId, before, after }: { routeId: string; before: Paise | null; after: Paise },
	now: Instant,
): Promise<void> => {
	if (before === after) return;
	const sheet = await readSheet(db, routeId);
	await applyChange(
		{ db, actor, now },
		{
			routes: [sheet],
			restore: (tariff) => ({ ...tariff, standard: before ?? after }),
			revise: (tariff) => ({ ...tariff, standard: after }),
			field: "fare",
			happenings: standardFareHappenings(before, after, sheet.pairCount),
			write: () => writeSheet(db, sheet, {}, now),
		},
	);
};

/** Drops the pairs that are no longer a pickup and a later drop, or have become the whole way. */
export const onStopsChanged = async (
	db: Db,
	actor: Author,
	routeId: string,
	stops: Pick<Stop, "id" | "kind">[],
	now: Instant,
): Promise<void> => {
	const sheet = await readSheet(db, routeId);
	const { statedAgainst, table } = await readStatedPairs(db, sheet);
	const living = listPairs(table).filter(partRideCheck(stops));
	const deadCount = sheet.pairCount - living.length;
	if (deadCount === 0) return;
	const summary = `Removed ${countOf(deadCount, "fare")} between stops, since the stops changed`;
	await replacePairs({ db, actor, now }, sheet, { statedAgainst, table: tabulatePairs(living) }, summary);
};

/** Gives a new route its own copy of another's class fares, pairs and rules. A return's pairs run the other way. */
export const copyRouteFares = async (
	db: Db,
	actor: Author,
	fromRouteId: string,
	toRouteId: string,
	{ stopIds, isReturn }: { stopIds: Map<string, string>; isReturn: boolean },
	now: Instant,
): Promise<void> => {
	const [source, copy] = [await readSheet(db, fromRouteId), await readSheet(db, toRouteId)];
	const { classFares } = source;
	const rules = (await loadTariff(db, actor, source.id, dayOf(now))).rules.map((rule) => ({
		...rule,
		id: newId(),
	}));
	const { statedAgainst, table } = await readStatedPairs(db, source);
	const pairs = listPairs(table)
		.map(({ fromStopId, toStopId, fare }) => ({
			fromStopId: stopIds.get(isReturn ? toStopId : fromStopId) ?? "",
			toStopId: stopIds.get(isReturn ? fromStopId : toStopId) ?? "",
			fare,
		}))
		.filter(partRideCheck((await readPlan(db, copy.planId)).stops));
	if (classFares.length + rules.length + pairs.length === 0) return;

	await applyChange(
		{ db, actor, now },
		{
			routes: [copy],
			revise: (tariff) => ({ ...tariff, classFares, rules }),
			field: "fare",
			happenings: [{ kind: "standard", summary: `Copied the fares and rules of ${routeLabel(source)}` }],
			write: async () => {
				const shared = { routeId: copy.id, operatorId: copy.operatorId, ...created(now) };
				if (rules.length > 0)
					await db.insert(fareRules).values(rules.map((rule) => ({ ...rule, ...shared })));
				await writeSheet(db, copy, { classFares }, now);
				await writePairs(db, copy, { statedAgainst, table: tabulatePairs(pairs) }, now);
			},
		},
	);
};

/** Call before erasing a route. It leaves its bulk changes, and its other fares go with its row. */
export const deleteRouteFares = async (db: Db, routeId: string): Promise<void> => {
	const { routeIds } = bulkFareChanges;
	const isOurs = ownedBy(bulkFareChanges, await readSheet(db, routeId));
	await db.delete(bulkFareChanges).where(and(isOurs, eq(routeIds, [routeId])));
	await db
		.update(bulkFareChanges)
		.set({ routeIds: sql`array_remove(${routeIds}, ${routeId}::uuid)` })
		.where(and(isOurs, sql`${routeId}::uuid = any(${routeIds})`));
};

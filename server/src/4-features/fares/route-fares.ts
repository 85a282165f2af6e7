import { dayOf, type Instant } from "@bus-console/domain/calendar";
import { routeLabel, type Stop } from "@bus-console/domain/contract/routes";
import type { RideMoveView } from "@bus-console/domain/contract/ride-fare-schemas";
import { listPairs, tabulatePairs } from "@bus-console/domain/fares/pairs";
import { faresFor, movesOfStopEdit, type RideMove } from "@bus-console/domain/fares/rides";
import type { Paise } from "@bus-console/domain/money";
import { and, eq, sql } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { readPlan } from "../../1-records/queries/routes";
import { bulkFareChanges, fareRules } from "../../1-records/tables/fares";
import { loadTariff } from "../../2-pricing/tariffs";
import { applyChange } from "./change";
import { type Author, movesHappening, moveView } from "./history";
import { applyPartChange } from "./part-change";
import { countFares, readStatedFares, restated, type StatedFares, writeStatedFares } from "./part-fares";
import { readSheet, writeSheet } from "./sheet";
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
			happenings: standardFareHappenings(before, after, countFares(await readStatedFares(db, sheet))),
			write: () => writeSheet(db, sheet, {}, now),
		},
	);
};

/** A route's stops and standard fare on one side of an edit. */
interface Way {
	stops: Stop[];
	standard: Paise;
}

const movesBetween = (stated: StatedFares, before: Way, after: Way): RideMove[] =>
	movesOfStopEdit(
		{ stops: before.stops, fares: restated(stated, before.standard) },
		{ stops: after.stops, fares: restated(stated, after.standard) },
	);

/** Each fare that `onStopsChanged` would drop, and each ride that would come under another fare. */
export const previewStopsChange = async (
	db: Db,
	routeId: string,
	before: Way,
	after: Way,
): Promise<RideMoveView[]> =>
	movesBetween(await readStatedFares(db, await readSheet(db, routeId)), before, after).map(moveView);

/** Drops the fares of rides that no longer exist, or have become the whole way. */
export const onStopsChanged = async (
	db: Db,
	actor: Author,
	{ routeId, before, after }: { routeId: string; before: Way; after: Way },
	now: Instant,
): Promise<void> => {
	const sheet = await readSheet(db, routeId);
	const stated = await readStatedFares(db, sheet);
	const happening = movesHappening("pair", movesBetween(stated, before, after), "The stops changed: ");
	if (happening)
		await applyPartChange({ db, actor, now }, { sheet, stated: faresFor(after.stops, stated) }, happening);
};

/** Gives a new route its own copy of another's fares, rules and demand steps. A return's part rides run the other way. */
export const copyRouteFares = async (
	db: Db,
	actor: Author,
	fromRouteId: string,
	toRouteId: string,
	{ stopIds, isReturn }: { stopIds: Map<string, string>; isReturn: boolean },
	now: Instant,
): Promise<void> => {
	const [source, copy] = [await readSheet(db, fromRouteId), await readSheet(db, toRouteId)];
	const { classFares, demandSteps } = source;
	const rules = (await loadTariff(db, actor, source.id, dayOf(now))).rules.map((rule) => ({
		...rule,
		id: newId(),
	}));
	const stated = await readStatedFares(db, source);
	const pairs = listPairs(stated.pairs).map(({ fromStopId, toStopId, fare }) => ({
		fromStopId: stopIds.get(isReturn ? toStopId : fromStopId) ?? "",
		toStopId: stopIds.get(isReturn ? fromStopId : toStopId) ?? "",
		fare,
	}));
	const partFares = faresFor((await readPlan(db, copy.planId)).stops, {
		...stated,
		pairs: tabulatePairs(pairs),
		cities: stated.cities.map((one) => (isReturn ? { ...one, from: one.to, to: one.from } : one)),
	});
	if (classFares.length + rules.length + demandSteps.length + countFares(partFares) === 0) return;

	await applyChange(
		{ db, actor, now },
		{
			routes: [copy],
			revise: (tariff) => ({ ...tariff, classFares, rules, demandSteps }),
			field: "fare",
			happenings: [{ kind: "standard", summary: `Copied the fares and rules of ${routeLabel(source)}` }],
			write: async () => {
				const shared = { routeId: copy.id, operatorId: copy.operatorId, ...created(now) };
				if (rules.length > 0)
					await db.insert(fareRules).values(rules.map((rule) => ({ ...rule, ...shared })));
				await writeSheet(db, copy, { classFares, demandSteps }, now);
				await writeStatedFares(db, copy, partFares, now);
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

import type { Instant } from "@bus-console/domain/calendar";
import { type CityFare, cityRideKey } from "@bus-console/domain/fares/cities";
import { listPairs, mapPairs, type PairTable, rescalePair } from "@bus-console/domain/fares/pairs";
import type { RideFares } from "@bus-console/domain/fares/rides";
import type { Paise } from "@bus-console/domain/money";
import { and, eq, ne, notExists } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import type { Db } from "../../platform/database/database";
import { insertMany } from "../../platform/database/many-rows";
import { cityFares, keptFares, pairFares } from "../../1-records/tables/fares";
import { type Sheet, writeSheet } from "./sheet";

/** A route's fares between stops and between cities as they were entered, each with the standard fare of that time. */
export interface StatedFares {
	pairs: PairTable;
	pairsAgainst: Paise;
	cities: CityFare[];
	citiesAgainst: Paise;
}

export const readStatedFares = async (db: Db, { pairSetId, standard }: Sheet): Promise<StatedFares> => {
	const pairs = pairSetId ? await db.select().from(pairFares).where(eq(pairFares.setId, pairSetId)) : [];
	const cities = pairSetId ? await db.select().from(cityFares).where(eq(cityFares.setId, pairSetId)) : [];
	return {
		pairs: Object.fromEntries(pairs.map(({ fromStopId, drops }) => [fromStopId, drops])),
		pairsAgainst: pairs[0]?.statedAgainst ?? standard,
		cities: cities.map(({ from, to, fare }) => ({ from, to, fare })),
		citiesAgainst: cities[0]?.statedAgainst ?? standard,
	};
};

export const restated = (stated: StatedFares, standard: Paise): RideFares => ({
	standard,
	pairs: mapPairs(stated.pairs, (fare) => rescalePair(fare, stated.pairsAgainst, standard)),
	cities: stated.cities.map((one) => ({
		...one,
		fare: rescalePair(one.fare, stated.citiesAgainst, standard),
	})),
});

export const readRideFares = async (db: Db, sheet: Sheet): Promise<RideFares> =>
	restated(await readStatedFares(db, sheet), sheet.standard);

export const countFares = ({ pairs, cities }: Omit<RideFares, "standard">): number =>
	listPairs(pairs).length + cities.length;

/** Stores a new version of them, and drops the older ones that no started trip uses. */
export const writeStatedFares = async (
	db: Db,
	sheet: Sheet,
	stated: StatedFares,
	now: Instant,
): Promise<void> => {
	const setId = newId();
	const shared = { setId, operatorId: sheet.operatorId, routeId: sheet.id };
	const pairs = Object.entries(stated.pairs).map(([fromStopId, drops]) => ({
		...shared,
		fromStopId,
		drops,
		statedAgainst: stated.pairsAgainst,
	}));
	const cities = stated.cities.map((one) => ({
		...shared,
		...one,
		rideKey: cityRideKey(one),
		statedAgainst: stated.citiesAgainst,
	}));
	if (pairs.length > 0) await db.insert(pairFares).values(pairs);
	await insertMany(db, cityFares, cities);
	await writeSheet(db, sheet, { pairSetId: setId, pairCount: listPairs(stated.pairs).length }, now);
	for (const table of [pairFares, cityFares]) {
		const users = db.select().from(keptFares).where(eq(keptFares.pairSetId, table.setId));
		await db.delete(table).where(and(eq(table.routeId, sheet.id), ne(table.setId, setId), notExists(users)));
	}
};

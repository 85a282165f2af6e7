import { addDays, type Day, dayOf, type Instant, startOfDay } from "@bus-console/domain/calendar";
import { tariffOn } from "@bus-console/domain/fares/tariff";
import { and, eq, gte, inArray, isNull, sql } from "drizzle-orm";

import { type Db, uuidArray } from "../../platform/database/database";
import { keptFares, routeFares } from "../../1-records/tables/fares";
import { trips } from "../../1-records/tables/trips";
import { tariffOf, type Tariffs } from "../../2-pricing/tariffs";

// The longest trip lasts seven days, and can be reopened for some hours after that.
const DAYS_KEPT = 14;
const ROWS_PER_INSERT = 5000;

/** The earliest travel date on which a trip may still be running, or be reopened. */
export const keptSince = (now: Instant): Day => addDays(dayOf(now), -DAYS_KEPT);

/**
 * Call before a route's fares change, so that started trips go on selling and
 * explaining the fares that they left with. `readTariffs` gives those before the change, unless only pairs change.
 */
export const keepStartedFares = async (
	db: Db,
	routeIds: string[],
	now: Instant,
	readTariffs?: (routeIds: string[]) => Promise<Tariffs>,
): Promise<void> => {
	const started = await db
		.select({
			tripId: trips.id,
			operatorId: trips.operatorId,
			routeId: trips.routeId,
			travelDate: trips.travelDate,
			pairSetId: routeFares.pairSetId,
		})
		.from(trips)
		.leftJoin(routeFares, eq(routeFares.routeId, trips.routeId))
		.leftJoin(keptFares, eq(keptFares.tripId, trips.id))
		.where(
			and(
				sql`${trips.routeId} = any(${uuidArray(routeIds)})`,
				gte(trips.departAt, startOfDay(keptSince(now))),
				inArray(trips.state, ["in_progress", "completed"]),
				isNull(keptFares.tariff),
			),
		);
	if (started.length === 0) return;
	const tariffs = await readTariffs?.([...new Set(started.map(({ routeId }) => routeId))]);
	const rows = started.map(({ routeId, travelDate, ...kept }) => ({
		...kept,
		tariff: tariffs && tariffOn(tariffOf(tariffs, routeId), travelDate),
	}));
	for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
		await db
			.insert(keptFares)
			.values(rows.slice(start, start + ROWS_PER_INSERT))
			.onConflictDoUpdate({ target: keptFares.tripId, set: { tariff: sql`excluded.tariff` } });
	}
};

import { isDeepStrictEqual } from "node:util";

import type { Day } from "@bus-console/domain/calendar";
import type { BusClass } from "@bus-console/domain/contract/buses";
import { isFestivalDay } from "@bus-console/domain/fares/festival";
import { baseFareOf, type Tariff } from "@bus-console/domain/fares/tariff";
import type { Paise } from "@bus-console/domain/money";
import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import { type Db, uuidArray } from "../platform/database/database";
import { ownedBy, type Tenant } from "../platform/database/tenancy";
import { routes } from "../1-records/tables/routes";
import type { TripRow } from "../1-records/tables/trips";

/** By route id. */
export type Tariffs = Map<string, Tariff>;

const MODIFIERS =
	sql.raw(`coalesce(json_agg(json_build_object('id', id, 'name', name, 'from', first_day, 'to', last_day,
	'weekdays', weekdays, 'adjustment', adjustment, 'hundredths', hundredths) order by id), '[]')`);

/** The tariff of the query's `routes` row, right for every day from `from` on, or up to `to`. */
export const tariffColumn = (from: Day | SQLWrapper, to?: Day | SQLWrapper): SQL<Tariff> => {
	const isInRange = and(sql`last_day >= ${from}::date`, to ? sql`first_day <= ${to}::date` : undefined);
	return sql`json_build_object(
		'standard', routes.fare,
		'classFares', coalesce((select class_fares from route_fares where route_id = routes.id), '[]'),
		'demandSteps', coalesce((select demand_steps from route_fares where route_id = routes.id), '[]'),
		'rules', (select ${MODIFIERS} from fare_rules where route_id = routes.id and (last_day is null or ${isInRange})),
		'bulkChanges', (select ${MODIFIERS} from bulk_fare_changes
			where operator_id = routes.operator_id and ${isInRange} and routes.id = any(route_ids)))`;
};

export const loadTariffs = async (
	db: Db,
	tenant: Tenant,
	routeIds: string[],
	since: Day,
): Promise<Tariffs> => {
	const rows = await db
		.select({ id: routes.id, tariff: tariffColumn(since) })
		.from(routes)
		.where(and(ownedBy(routes, tenant), sql`${routes.id} = any(${uuidArray(routeIds)})`));
	return new Map(rows.map(({ id, tariff }) => [id, tariff]));
};

export const tariffOf = (tariffs: Tariffs, routeId: string): Tariff => {
	const tariff = tariffs.get(routeId);
	if (!tariff) throw new Error(`The fares of route ${routeId} were not loaded`);
	return tariff;
};

export const loadTariff = async (db: Db, tenant: Tenant, routeId: string, since: Day): Promise<Tariff> =>
	tariffOf(await loadTariffs(db, tenant, [routeId], since), routeId);

type FaredTrip = Pick<TripRow, "routeId" | "busType" | "ac" | "travelDate">;

export const busClassOf = ({ busType, ac }: Pick<TripRow, "busType" | "ac">): BusClass => ({
	type: busType,
	ac,
});

/** The fare of a trip that has none set by hand. */
export const routeFareOf = (tariffs: Tariffs, trip: FaredTrip): Paise =>
	baseFareOf(tariffOf(tariffs, trip.routeId), busClassOf(trip), trip.travelDate);

export type Pricing = Pick<TripRow, "baseFare" | "demandSteps" | "isFestival">;

/** All that a scheduled trip takes from its route's fares. What has not changed stays the very same value. */
export const pricingOf = (
	tariffs: Tariffs,
	trip: FaredTrip & Pricing & Pick<TripRow, "fareSetByHand">,
): Pricing => {
	const tariff = tariffOf(tariffs, trip.routeId);
	return {
		baseFare: trip.fareSetByHand ? trip.baseFare : routeFareOf(tariffs, trip),
		demandSteps: isDeepStrictEqual(trip.demandSteps, tariff.demandSteps)
			? trip.demandSteps
			: tariff.demandSteps,
		isFestival: isFestivalDay(tariff, trip.travelDate),
	};
};

export const earliestDay = (some: readonly Pick<TripRow, "travelDate">[], latest: Day): Day =>
	some.reduce((earliest, { travelDate }) => (travelDate < earliest ? travelDate : earliest), latest);

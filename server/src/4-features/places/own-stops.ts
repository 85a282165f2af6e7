import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Sources } from "@bus-console/domain/places/candidates";
import { indexOwnStops } from "@bus-console/domain/places/gazetteer";
import { sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import type { MemberActor } from "../../platform/access/actors";
import { type Db, only, rowsOf } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { routePlans, routes } from "../../1-records/tables/routes";
import { gazetteer } from "../cities/gazetteer";

const MOST_STOPS = 5000;

type StopRow = Record<"name" | "landmark" | "city" | "origin" | "destination", string> & {
	lat: number;
	lng: number;
};

/** Names are matched by sound, which the database cannot do. `plans` says which plans an index was made from. */
const indexes = new LRUCache<string, { plans: string | null; own: Sources["own"]; size: number }>({
	maxSize: 10 * MOST_STOPS,
	sizeCalculation: ({ size }) => size + 20,
});

/** The stops of the routes in use, one for each name and place. An approximate stop has no place to lend. */
const ownStops = async (db: Db, actor: MemberActor): Promise<Sources["own"]> => {
	const inUse = sql`${ownedBy(routes, actor)} and not ${routes.archived}`;
	const { plans } = only(
		await rowsOf<{ plans: string | null }>(
			db,
			sql`select sum(hashtextextended(${routes.planId}::text, 0))::text as plans from ${routes} where ${inUse}`,
		),
	);
	const known = indexes.get(actor.operatorId);
	if (known?.plans === plans) return known.own;

	const rows = await rowsOf<StopRow>(
		db,
		sql`select distinct on (stop.name, stop.lat, stop.lng) stop.name, stop.lat, stop.lng, stop.landmark, stop.city,
				${routes.origin}, ${routes.destination}
			from ${routes} join ${routePlans} on ${routePlans.id} = ${routes.planId},
				jsonb_to_recordset(${routePlans.stops})
					as stop(name text, lat float8, lng float8, landmark text, city text, approximate boolean)
			where ${inUse} and not stop.approximate
			order by stop.name, stop.lat, stop.lng, ${routes.editedAt} desc, ${routes.id} limit ${MOST_STOPS}`,
	);
	const own = indexOwnStops(
		rows.map(({ origin, destination, ...stop }) => ({
			...stop,
			detail: routeLabel({ origin, destination }),
		})),
	);
	indexes.set(actor.operatorId, { plans, own, size: rows.length });
	return own;
};

export const placeSources = async (db: Db, actor: MemberActor): Promise<Sources> => ({
	gazetteer: await gazetteer(),
	own: await ownStops(db, actor),
});

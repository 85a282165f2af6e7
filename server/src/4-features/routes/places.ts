import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Place, StopTable } from "@bus-console/domain/contract/stops";
import { suggestPlaces } from "@bus-console/domain/routes/way";
import type { Town } from "@bus-console/domain/towns";
import { foldName } from "@bus-console/domain/words";
import { type SQL, sql } from "drizzle-orm";

import type { MemberActor } from "../../platform/access/actors";
import { containing, type Db, rowsOf } from "../../platform/database/database";
import { ownedBy } from "../../platform/database/tenancy";
import { towns } from "../../1-records/queries/towns";
import { routePlans, routes } from "../../1-records/tables/routes";

const SUGGESTIONS = 6;
const MOST_FROM_STOPS = 4;

type StopRow = Omit<Place, "source" | "detail"> & { origin: string; destination: string };

/** Stops of the routes in use, one for each name and place. */
const usedStops = async (db: Db, actor: MemberActor, which: SQL): Promise<Place[]> => {
	const rows = await rowsOf<StopRow>(
		db,
		sql`select distinct on (stop.name, stop.lat, stop.lng) stop.*, ${routes.origin}, ${routes.destination}
			from ${routes} join ${routePlans} on ${routePlans.id} = ${routes.planId},
				jsonb_to_recordset(${routePlans.stops}) as stop(name text, lat float8, lng float8, landmark text)
			where ${ownedBy(routes, actor)} and not ${routes.archived} and ${which}
			order by stop.name, stop.lat, stop.lng, ${routes.editedAt} desc, ${routes.id} limit 1000`,
	);
	return rows.map(({ origin, destination, ...stop }) => ({
		...stop,
		source: "stop",
		detail: routeLabel({ origin, destination }),
	}));
};

const townPlace = ({ name, state, lat, lng }: Town): Place => ({
	name,
	lat,
	lng,
	landmark: "",
	source: "town",
	detail: state,
});

export const searchPlaces = async (db: Db, actor: MemberActor, typed: string): Promise<Place[]> => {
	const wanted = foldName(typed);
	if (wanted === "") return [];
	const position = (stop: Place): number => foldName(stop.name).indexOf(wanted);
	const stops = (await usedStops(db, actor, sql`stop.name ilike ${containing(typed)}`))
		.sort((a, b) => position(a) - position(b) || a.name.length - b.name.length)
		.slice(0, MOST_FROM_STOPS);
	const unusedTowns = towns()
		.search(typed, SUGGESTIONS)
		.filter((town) => !stops.some((stop) => stop.name === town.name && stop.lat === town.lat));
	return [...stops, ...unusedTowns.map(townPlace)].slice(0, SUGGESTIONS);
};

/** Offers each row without coordinates the company's stop of that name, or else the town. */
export const withSuggestions = async (db: Db, actor: MemberActor, table: StopTable): Promise<StopTable> => {
	const names = table.stops.filter((stop) => stop.lat === null).map((stop) => stop.name.toLowerCase());
	if (names.length === 0) return table;
	const used = await usedStops(db, actor, sql`lower(stop.name) = any(${sql.param(names)}::text[])`);
	const suggestions = suggestPlaces(table.stops, (name) => {
		const own = used.find((stop) => stop.name.toLowerCase() === name.toLowerCase());
		if (own) return [own];
		return foldName(name) ? towns().namesakes(name).map(townPlace) : [];
	});
	return { ...table, stops: table.stops.map((stop, index) => ({ ...stop, suggestion: suggestions[index] })) };
};

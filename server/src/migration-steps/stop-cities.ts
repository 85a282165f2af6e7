import townList from "@bus-console/domain/data/india-towns.json" with { type: "json" };
import type { LatLng } from "@bus-console/domain/geo";
import { listedName } from "@bus-console/domain/places/renamed-towns";
import { cityKey, indexTowns, type TownIndex } from "@bus-console/domain/towns";
import { foldName } from "@bus-console/domain/words";
import { type SQL, sql } from "drizzle-orm";

type Run = <Row>(statement: SQL) => Promise<Row[]>;

type Stored = LatLng & { name: string };

const PLANS_A_STATEMENT = 200;
const KEYED_TABLES = ["routes", "route_plans", "campaigns", "market_days"];
const CENTRES = new Set(townList.map(({ lat, lng }) => `${lat},${lng}`));

const fillStops = async (run: Run, towns: TownIndex, ids: string[]): Promise<void> => {
	const plans = await run<{ id: string; key: string; stops: Stored[] }>(
		sql`select id, route_key as key, stops from route_plans where id = any(${sql.param(ids)}::uuid[])`,
	);
	const filled = plans.map(({ id, key, stops }) => {
		const ends = key.split(">").flatMap((end) => towns.find(end.replace("|", ",")) ?? []);
		const fill = (stop: Stored): object => {
			const town = towns.cityOf(stop, ends);
			// The editor put a stop that was chosen by its town at the town's very coordinates.
			const approximate = CENTRES.has(`${stop.lat},${stop.lng}`);
			return { city: town?.name ?? stop.name, haltMin: 0, approximate, ...stop };
		};
		return { id, stops: stops.map(fill) };
	});
	await run(sql`update route_plans set stops = filled.stops
		from jsonb_to_recordset(${JSON.stringify(filled)}::text::jsonb) as filled(id uuid, stops jsonb)
		where route_plans.id = filled.id`);
};

/** A town that was typed under today's name, when the list had only its old one, now gets that town's key. */
const mendKeys = async (run: Run, towns: TownIndex, name: string): Promise<void> => {
	const table = sql.identifier(name);
	const mended = (end: string): string => {
		const town = towns.find(end.replace("|", ","));
		const isTodays = town && town.name !== listedName(town) && end.startsWith(`${foldName(town.name)}|`);
		return isTodays ? cityKey(town) : end;
	};
	for (const { key } of await run<{ key: string }>(sql`select distinct route_key as key from ${table}`)) {
		const next = key.split(">").map(mended).join(">");
		if (next === key) continue;
		// An operator has one market row a day for a pair, so a day that it ran under both names keeps the other.
		const isFree = sql`not exists (select from market_days other where other.route_key = ${next}
			and other.day = market_days.day and other.operator_id = market_days.operator_id)`;
		await run(
			sql`update ${table} set route_key = ${next} where route_key = ${key} and ${name === "market_days" ? isFree : sql`true`}`,
		);
	}
};

/** Gives the stops of every stored plan a city, a halt and a mark for an approximate place. It needs the town list. */
export const fillStopCities = async (run: Run): Promise<void> => {
	const towns = indexTowns(townList);
	for (const table of KEYED_TABLES) await mendKeys(run, towns, table);
	const plans = await run<{ id: string }>(sql`select id from route_plans`);
	const ids = plans.map(({ id }) => id);
	for (let at = 0; at < ids.length; at += PLANS_A_STATEMENT)
		await fillStops(run, towns, ids.slice(at, at + PLANS_A_STATEMENT));
};

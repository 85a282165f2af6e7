import { townSchema } from "@bus-console/domain/contract/cities";
import { type Column, stopEndpoints } from "@bus-console/domain/contract/stops";
import type { LatLng } from "@bus-console/domain/geo";
import { searchPlaces, type Sources } from "@bus-console/domain/places/candidates";
import { stopsInView } from "@bus-console/domain/places/in-view";
import { type Ends, locateStops } from "@bus-console/domain/places/locate";
import { withPlaces } from "@bus-console/domain/places/placed-table";
import { importStops } from "@bus-console/domain/routes/table/import";

import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { readOperator } from "../../1-records/queries/operators";
import { loadCityStops } from "../cities/gazetteer";
import { placeSources } from "./own-stops";
import { readWorkbook } from "./workbook";

const SUGGESTIONS = 6;
const MIDDLE_OF_INDIA: LatLng = { lat: 21.15, lng: 79.09 };
const SAVES_NOTHING = { ownTransaction: true } as const;

const endsOf = ({ gazetteer }: Sources, typed: { origin?: string; destination?: string }): Ends => {
	const [origin, destination] = [typed.origin, typed.destination].map((name) =>
		name ? gazetteer.townMeant(name) : undefined,
	);
	const nameIn = (text?: string): string | undefined => text?.split(",")[0]?.trim().slice(0, 100);
	return {
		origin,
		destination,
		names: { origin: nameIn(typed.origin), destination: nameIn(typed.destination) },
	};
};

const search = route(stopEndpoints.places, async ({ db, actor, query }) => {
	const way = (query.near?.split(";") ?? []).map((point) => {
		const [lat = 0, lng = 0] = point.split(",").map(Number);
		return { lat, lng };
	});
	return { items: searchPlaces(await placeSources(db, actor), query.q, way, SUGGESTIONS) };
});

const parse = route(
	stopEndpoints.parse,
	async ({ db, actor, query, body }) => {
		const sources = await placeSources(db, actor);
		const table = importStops(body, {
			route: query.route,
			columns: query.columns?.split(",") as (Column | "")[] | undefined,
			readPlusCode: sources.gazetteer.plusCode,
		});
		return withPlaces(sources, table, endsOf(sources, query));
	},
	SAVES_NOTHING,
);

const workbook = route(
	stopEndpoints.workbook,
	async ({ body }) => ({ items: await readWorkbook(body.file) }),
	SAVES_NOTHING,
);

const locate = route(
	stopEndpoints.locate,
	async ({ db, actor, body }) => {
		const sources = await placeSources(db, actor);
		const ends = endsOf(sources, body);
		const base = sources.gazetteer.towns.find((await readOperator(db, actor)).baseCity);
		return {
			origin: ends.origin ? townSchema.parse(ends.origin) : null,
			destination: ends.destination ? townSchema.parse(ends.destination) : null,
			stops: locateStops(sources, body.stops, ends, base ?? MIDDLE_OF_INDIA),
		};
	},
	SAVES_NOTHING,
);

const inView = route(stopEndpoints.inView, async ({ query }) => ({
	items: stopsInView(await loadCityStops(), query),
}));

export const placesModule: Module = { routes: [search, parse, workbook, locate, inView] };

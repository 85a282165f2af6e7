import { cityEndpoints } from "@bus-console/domain/contract/cities";

import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { gazetteer } from "./gazetteer";

const SUGGESTIONS = 10;

const search = route(cityEndpoints.search, async ({ query }) => ({
	items: (await gazetteer())
		.searchTowns(query.q, SUGGESTIONS)
		.map(({ name, state, lat, lng }) => ({ name, state, lat, lng })),
}));

export const citiesModule: Module = { routes: [search] };

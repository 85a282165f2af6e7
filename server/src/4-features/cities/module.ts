import { cityEndpoints } from "@bus-console/domain/contract/cities";

import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { towns } from "../../1-records/queries/towns";

const SUGGESTIONS = 10;

const search = route(cityEndpoints.search, async ({ query }) => ({
	items: towns()
		.search(query.q, SUGGESTIONS)
		.map(({ name, state, lat, lng }) => ({ name, state, lat, lng })),
}));

export const citiesModule: Module = { routes: [search] };

import { cityEndpoints } from "@bus-console/domain/contract/cities";

import { route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { towns } from "./towns";

const SUGGESTIONS = 10;

const search = route(cityEndpoints.search, async ({ query }) => ({
	items: towns()
		.search(query.q, SUGGESTIONS)
		.map(({ name, state, lat, lng }) => ({ name, state, lat, lng })),
}));

export const citiesModule: Module = { routes: [search] };

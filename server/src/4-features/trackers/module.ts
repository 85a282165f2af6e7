import { trackerKeyEndpoints } from "@bus-console/domain/contract/keys";
import { trackerEndpoints } from "@bus-console/domain/contract/trackers";
import { plainReports, traccarReports } from "@bus-console/domain/tracking/box-reports";

import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { TRACKER_KEY_PREFIX } from "../../platform/secrets";
import { trackerKeys } from "../../1-records/tables/keys";
import { keyRoutesOf } from "../auth/key-routes";
import { forgetUnknownTrackers, listUnknown, readHeard } from "./heard";
import { takeBoxReports } from "./intake";

/** A repeat changes nothing, so these need no Idempotency-Key. */
const OWN_TRANSACTION = { ownTransaction: true };

const positions = route(
	trackerEndpoints.positions,
	async ({ services, actor, body, now }) => {
		const { accepted, repeated } = await takeBoxReports(services.database, actor, plainReports(body), now);
		return { accepted, rejected: body.positions.length - accepted - repeated, repeated };
	},
	OWN_TRANSACTION,
);

const traccar = route(
	trackerEndpoints.traccar,
	async ({ services, actor, body, now }) => {
		const { accepted, repeated } = await takeBoxReports(services.database, actor, traccarReports(body), now);
		return { accepted, rejected: 1 - accepted - repeated, repeated };
	},
	OWN_TRANSACTION,
);

export const trackersModule: Module = {
	routes: [
		...keyRoutesOf({ table: trackerKeys, endpoints: trackerKeyEndpoints, prefix: TRACKER_KEY_PREFIX }),
		positions,
		traccar,
		readHeard,
		listUnknown,
	],
	jobs: [forgetUnknownTrackers],
};

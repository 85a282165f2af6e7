import { toIso } from "@bus-console/domain/calendar";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { sql } from "drizzle-orm";

import { diskFull } from "../../platform/errors";
import { forgetOldKeys } from "../../platform/http/idempotency";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { tidyEmbeddedDatabase } from "../../platform/runtime/tidy";

export const systemModule: Module = {
	routes: [
		route(systemEndpoints.health, async ({ db, services: { storage } }) => {
			await db.execute(sql`select 1`);
			if (storage.isFull() || storage.isFailing()) throw diskFull();
			const warnings = storage.warnings();
			return { status: "ok" as const, ...(warnings.length > 0 && { warnings }) };
		}),
		route(systemEndpoints.warnings, async ({ services }) => ({ warnings: services.storage.warnings() })),
		route(systemEndpoints.time, async ({ now }) => ({ now: toIso(now) })),
		route(systemEndpoints.settings, async ({ services: { config, isStandIn } }) => ({
			isStandIn,
			isSignUpOpen: config.SIGN_UP === "open",
			codesGoToTerminal: !config.SMTP_URL,
			mapTileUrl: config.MAP_TILE_URL ?? null,
			mapTileCredit: config.MAP_TILE_CREDIT,
			costPerClick: config.COST_PER_CLICK,
		})),
	],
	jobs: [tidyEmbeddedDatabase, forgetOldKeys],
};

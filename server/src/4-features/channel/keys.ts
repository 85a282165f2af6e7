import { channelKeyEndpoints, marketplaceOf } from "@bus-console/domain/contract/keys";
import { and } from "drizzle-orm";

import { ownedBy } from "../../platform/database/tenancy";
import { CHANNEL_KEY_PREFIX } from "../../platform/secrets";
import { channelKeys } from "../../1-records/tables/keys";
import { keyRoutesOf } from "../auth/key-routes";

export const keyRoutes = keyRoutesOf({
	table: channelKeys,
	endpoints: channelKeyEndpoints,
	prefix: CHANNEL_KEY_PREFIX,
	// A replacement key reaches what the marketplace's earlier keys did.
	ownFields: async (db, tenant, keyName) => {
		const earlier = await db
			.select({ name: channelKeys.name })
			.from(channelKeys)
			.where(and(ownedBy(channelKeys, tenant), channelKeys.reachesUnownedRows));
		return { reachesUnownedRows: earlier.some(({ name }) => marketplaceOf(name) === marketplaceOf(keyName)) };
	},
});

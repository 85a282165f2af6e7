import { inArray, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { ChannelActor } from "../../platform/access/actors";
import { NO_MARKETPLACE } from "../tables/keys";

export type Marketplace = Pick<ChannelActor, "operatorId" | "marketplace" | "reachesUnownedRows">;

/** Among an operator's rows, those that this marketplace may list, repeat or cancel. */
export const isOpenTo = (
	table: { marketplace: PgColumn },
	{ marketplace, reachesUnownedRows }: Marketplace,
): SQL => inArray(table.marketplace, reachesUnownedRows ? [marketplace, NO_MARKETPLACE] : [marketplace]);

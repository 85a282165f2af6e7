import type { Instant } from "@bus-console/domain/calendar";
import type { Stop } from "@bus-console/domain/contract/routes";
import { hasPickupClosed } from "@bus-console/domain/tracking/pickups";
import { eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { type TripRow, trips } from "../../1-records/tables/trips";
import { selectTracked, trackOf, wasReplanned, wasStartUndone } from "./queries";

/** Whether the channel may no longer sell a seat from `stop`, which is one of the trip's own. */
export const isPickupClosed = async (
	db: Db,
	trip: Pick<TripRow, "id" | "departAt">,
	stop: Pick<Stop, "order" | "offsetMin" | "approximate">,
	now: Instant,
): Promise<boolean> => {
	const [row] = await selectTracked(db).where(eq(trips.id, trip.id));
	const isUsable = row && !wasStartUndone(row) && !wasReplanned(row);
	return hasPickupClosed(trip.departAt, stop, trackOf(isUsable ? row.stored : null), now);
};

import type { Instant } from "@bus-console/domain/calendar";
import type { Stop } from "@bus-console/domain/contract/routes";
import { hasPickupClosed } from "@bus-console/domain/tracking/pickups";
import { sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { prepared, uuidsAt } from "../../platform/database/prepared";
import { tracks } from "../../1-records/tables/tracking";
import type { TripRow } from "../../1-records/tables/trips";
import { selectTracked, trackOf, wasReplanned, wasStartUndone } from "./queries";

type Trip = Pick<TripRow, "id" | "departAt">;
type Pickup = Pick<Stop, "order" | "offsetMin" | "approximate">;

const trackedStatement = prepared((db) =>
	selectTracked(db).where(sql`${tracks.tripId} = any(${uuidsAt("tripIds")})`),
);

/** Tells whether the channel may no longer sell a seat from a stop. `tripIds` are those that may have a track. */
export const closedPickupCheck = async (
	db: Db,
	tripIds: string[],
	now: Instant,
): Promise<(trip: Trip, stop: Pickup) => boolean> => {
	const rows = tripIds.length > 0 ? await trackedStatement(db).execute({ tripIds }) : [];
	const usable = new Map(
		rows.map((row) => [row.trip.id, wasStartUndone(row) || wasReplanned(row) ? null : row.stored]),
	);
	return (trip, stop) => hasPickupClosed(trip.departAt, stop, trackOf(usable.get(trip.id) ?? null), now);
};

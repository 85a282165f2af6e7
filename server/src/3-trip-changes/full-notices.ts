import type { Instant } from "@bus-console/domain/calendar";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { becomesNearlyFull, fareOnSale } from "@bus-console/domain/fares/demand";
import { formatPaise } from "@bus-console/domain/money";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { countOf } from "@bus-console/domain/words";

import type { Db } from "../platform/database/database";
import { raiseNotices } from "../1-records/queries/notices";
import { readPlan } from "../1-records/queries/routes";
import type { Rewrite } from "./write-trips";

/** Once for each trip, and only before it starts, while there is time to raise its fare or add a bus. */
export const raiseFullNotices = async (db: Db, rewrites: Rewrite[], now: Instant): Promise<void> => {
	for (const { trip, after } of rewrites) {
		if (after.state !== "scheduled" || !becomesNearlyFull(trip, after.seatsSold - trip.seatsSold)) continue;
		const label = tripLabel({ ...(await readPlan(db, after.planId)), departAt: after.departAt });
		const left = seatsLeft(after);
		const message =
			left === 0
				? `${label} is full.`
				: `${label} is nearly full: ${countOf(left, "seat")} left, at ${formatPaise(fareOnSale(after))} before offers.`;
		const { operatorId, id: tripId } = after;
		await raiseNotices(
			db,
			[{ operatorId, tripId, kind: "nearly_full", key: `nearly_full:${tripId}`, message }],
			now,
		);
	}
};

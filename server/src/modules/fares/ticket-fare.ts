import type { PriceStep } from "@bus-console/domain/contract/pricing";
import type { Paise } from "@bus-console/domain/money";

import type { Db } from "../../platform/database/database";
import type { TripRow } from "../trips/tables";

/** One seat between two stops of a trip, before offers. The last step's fare is `fare`. */
export const ticketFare = async (
	_db: Db,
	trip: TripRow,
	_stops: { fromStopId: string; toStopId: string },
): Promise<{ fare: Paise; steps: PriceStep[] }> => ({
	fare: trip.baseFare,
	steps: [
		trip.fareSetByHand
			? { kind: "hand_set", label: "Set by hand on this trip", fare: trip.baseFare }
			: { kind: "standard", label: "Standard fare", fare: trip.baseFare },
	],
});

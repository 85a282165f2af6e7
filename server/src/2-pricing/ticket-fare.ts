import type { PriceStep } from "@bus-console/domain/contract/pricing";
import { rescalePair } from "@bus-console/domain/fares/pairs";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { priceSeat } from "@bus-console/domain/fares/ticket";
import type { Paise } from "@bus-console/domain/money";
import { sql } from "drizzle-orm";

import { type Db, only, rowsOf } from "../platform/database/database";
import type { TripRow } from "../1-records/tables/trips";
import { busClassOf, tariffColumn } from "./tariffs";

interface Sources {
	current: Tariff;
	kept: Tariff | null;
	pair: { fare: Paise | null; statedAgainst: Paise };
}

/** One seat between two stops of a trip, or for its whole way, before offers. The last step's fare is `fare`. */
export const ticketFare = async (
	db: Db,
	trip: TripRow,
	stops?: { fromStopId: string; toStopId: string },
): Promise<{ fare: Paise; steps: PriceStep[] }> => {
	// Every quote comes through here, so all that it needs is one statement of index look-ups.
	const { current, kept, pair } = only(
		await rowsOf<Sources>(
			db,
			sql`
			select k.tariff as kept,
				json_build_object('fare', p.drops -> ${stops?.toStopId ?? null}::text, 'statedAgainst', p.stated_against) as pair,
				${tariffColumn(trip.travelDate, trip.travelDate)} as current
			from routes
			left join route_fares f on f.route_id = routes.id
			left join kept_fares k on k.trip_id = ${trip.state === "scheduled" ? null : trip.id}
			left join pair_fares p on p.from_stop_id = ${stops?.fromStopId ?? null}
				and p.set_id = case when k.trip_id is null then f.pair_set_id else k.pair_set_id end
			where routes.id = ${trip.routeId}`,
		),
	);
	const tariff = kept ?? current;
	const pairFare = pair.fare === null ? null : rescalePair(pair.fare, pair.statedAgainst, tariff.standard);
	return priceSeat(tariff, { ...trip, bus: busClassOf(trip) }, pairFare);
};

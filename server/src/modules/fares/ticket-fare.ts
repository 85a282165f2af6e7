import type { BusClass } from "@bus-console/domain/contract/buses";
import type { PriceStep } from "@bus-console/domain/contract/pricing";
import { rescalePair } from "@bus-console/domain/fares/pairs";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { priceSeat } from "@bus-console/domain/fares/ticket";
import type { Paise } from "@bus-console/domain/money";
import { sql } from "drizzle-orm";

import { type Db, only, rowsOf } from "../../platform/database/database";
import type { TripRow } from "../trips/tables";

interface Sources {
	bus: BusClass;
	current: Tariff;
	kept: Tariff | null;
	pair: { fare: Paise | null; statedAgainst: Paise };
}

const MODIFIERS =
	sql.raw(`coalesce(json_agg(json_build_object('id', id, 'name', name, 'from', first_day, 'to', last_day,
	'weekdays', weekdays, 'adjustment', adjustment, 'hundredths', hundredths) order by id), '[]')`);

/** One seat between two stops of a trip, or for its whole way, before offers. The last step's fare is `fare`. */
export const ticketFare = async (
	db: Db,
	trip: TripRow,
	stops?: { fromStopId: string; toStopId: string },
): Promise<{ fare: Paise; steps: PriceStep[] }> => {
	const day = sql`${trip.travelDate}::date`;
	// Every quote comes through here, so all that it needs is one statement of index look-ups.
	const { bus, current, kept, pair } = only(
		await rowsOf<Sources>(
			db,
			sql`
			select json_build_object('type', b.type, 'ac', b.ac) as bus, k.tariff as kept,
				json_build_object('fare', p.drops -> ${stops?.toStopId ?? null}::text, 'statedAgainst', p.stated_against) as pair,
				json_build_object(
					'standard', r.fare,
					'classFares', coalesce(f.class_fares, '[]'),
					'rules', (select ${MODIFIERS} from fare_rules
						where route_id = r.id and (last_day is null or (last_day >= ${day} and first_day <= ${day}))),
					'bulkChanges', (select ${MODIFIERS} from bulk_fare_changes
						where operator_id = r.operator_id and last_day >= ${day} and first_day <= ${day} and r.id = any(route_ids))
				) as current
			from routes r
			join buses b on b.id = ${trip.busId}
			left join route_fares f on f.route_id = r.id
			left join kept_fares k on k.trip_id = ${trip.state === "scheduled" ? null : trip.id}
			left join pair_fares p on p.from_stop_id = ${stops?.fromStopId ?? null}
				and p.set_id = case when k.trip_id is null then f.pair_set_id else k.pair_set_id end
			where r.id = ${trip.routeId}`,
		),
	);
	const tariff = kept ?? current;
	const pairFare = pair.fare === null ? null : rescalePair(pair.fare, pair.statedAgainst, tariff.standard);
	return priceSeat(tariff, { ...trip, bus }, pairFare);
};

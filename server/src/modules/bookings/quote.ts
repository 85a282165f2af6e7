import type { Instant } from "@bus-console/domain/calendar";
import type { Quote, TicketRequest } from "@bus-console/domain/contract/bookings";
import type { PriceStep } from "@bus-console/domain/contract/pricing";
import type { Stop } from "@bus-console/domain/contract/routes";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { allowsDrop, allowsPickup } from "@bus-console/domain/routes/stops";

import type { Db } from "../../platform/database/database";
import { invalid } from "../../platform/http/errors";
import { ticketFare } from "../fares/ticket-fare";
import { readPlan } from "../routes/queries";
import type { TripRow } from "../trips/tables";
import { stepsView } from "./queries";

export interface PricedTicket {
	from: Stop;
	to: Stop;
	fare: Paise;
	total: Paise;
	offerId: string | null;
	steps: PriceStep[];
}

const ticketStops = (stops: Stop[], { fromStopId, toStopId }: TicketRequest): { from: Stop; to: Stop } => {
	const from = fromStopId ? stops.find((stop) => stop.id === fromStopId) : stops[0];
	const to = toStopId ? stops.find((stop) => stop.id === toStopId) : stops.at(-1);
	if (!from || !allowsPickup(from)) throw invalid({ fromStopId: "Choose a pickup stop of this trip" });
	if (!to || !allowsDrop(to)) throw invalid({ toStopId: "Choose a drop stop of this trip" });
	if (to.order <= from.order) throw invalid({ toStopId: "The drop must come after the pickup" });
	return { from, to };
};

/** Writes nothing. The counter and the channel both price with this. */
export const priceTicket = async (
	db: Db,
	trip: TripRow,
	request: TicketRequest,
	_now: Instant,
): Promise<PricedTicket> => {
	const { from, to } = ticketStops((await readPlan(db, trip.planId)).stops, request);
	const { fare, steps } = await ticketFare(db, trip, { fromStopId: from.id, toStopId: to.id });
	return { from, to, fare, total: fare * request.seats, offerId: null, steps };
};

export const quoteView = ({ fare, total, offerId, steps }: PricedTicket): Quote => ({
	fare: toRupees(fare),
	total: toRupees(total),
	offerId,
	steps: stepsView(steps),
});

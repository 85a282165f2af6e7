import type { Instant } from "@bus-console/domain/calendar";
import type { Quote, TicketRequest } from "@bus-console/domain/contract/bookings";
import type { PriceStep } from "@bus-console/domain/contract/pricing";
import type { Stop } from "@bus-console/domain/contract/routes";
import { fareOnSale } from "@bus-console/domain/fares/demand";
import { type Paise, toRupees } from "@bus-console/domain/money";
import { describeOfferStep } from "@bus-console/domain/offers/describe";
import { bestOffer } from "@bus-console/domain/offers/price";
import { allowsDrop, allowsPickup } from "@bus-console/domain/routes/stops";

import type { Db } from "../platform/database/database";
import { invalid } from "../platform/errors";
import { stepsView } from "../1-records/queries/bookings";
import type { SaleContext } from "./sale-context";
import { mayHaveOwnFare, ticketFare, wholeWayFare } from "./ticket-fare";

export interface PricedTicket {
	from: Stop;
	to: Stop;
	fare: Paise;
	total: Paise;
	offerId: string | null;
	offerName: string | null;
	discount: Paise;
	/** What the next best offer would have taken off instead. */
	nextBestDiscount: Paise;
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

/** Writes nothing. The counter and the channel both price with this, before the ticket's own seats count. */
export const priceWith = async (
	db: Db,
	{ trip, stops, tariff, current }: SaleContext,
	request: TicketRequest,
	now: Instant,
): Promise<PricedTicket> => {
	const { from, to } = ticketStops(stops, request);
	const full = mayHaveOwnFare(stops, { from, to })
		? await ticketFare(db, trip, { from, to })
		: wholeWayFare(tariff, trip);
	const ticket = { segment: request.segment, fare: full.fare };
	const { offer, fare = full.fare, nextBestFare = full.fare } = bestOffer(current, trip, ticket, now) ?? {};
	const label = offer && describeOfferStep(offer, { fare: full.fare, wholeWay: fareOnSale(trip) });
	return {
		from,
		to,
		fare,
		total: fare * request.seats,
		offerId: offer?.id ?? null,
		offerName: offer?.name ?? null,
		discount: (full.fare - fare) * request.seats,
		nextBestDiscount: (full.fare - nextBestFare) * request.seats,
		steps: label ? [...full.steps, { kind: "offer", label, fare }] : full.steps,
	};
};

export const quoteView = ({ fare, total, offerId, offerName, discount, steps }: PricedTicket): Quote => ({
	fare: toRupees(fare),
	total: toRupees(total),
	offerId,
	offerName,
	discount: toRupees(discount),
	steps: stepsView(steps),
});

import { DAY, type Instant } from "@bus-console/domain/calendar";
import { type OfferReplay, REPLAY_DAYS } from "@bus-console/domain/contract/offers";
import type { Segment } from "@bus-console/domain/contract/pricing";
import { type Paise, scale } from "@bus-console/domain/money";
import {
	NOTHING_REPLAYED,
	type PastBooking,
	replayResult,
	replayTrip,
} from "@bus-console/domain/offers/replay";
import type { NamedTerms } from "@bus-console/domain/offers/terms";
import { and, gt, gte, ne, or, sql } from "drizzle-orm";

import { type Db, readIds } from "../../platform/database/database";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import { eachSlice } from "../../platform/slices";
import { hasIdAmong } from "../../1-records/queries/trips";
import { trips } from "../../1-records/tables/trips";
import { isFinished } from "../pace/finished-trips";
import { LONGEST_RUN } from "./save";

const TRIPS_PER_SLICE = 100;

type Sale = [
	bookedAt: Instant,
	cancelledAt: Instant | null,
	seats: number,
	segment: Segment,
	offerId: string | null,
	quotedTotal: Paise,
	discount: Paise,
	nextBestDiscount: Paise,
	baseFare: Paise,
	rideFare: Paise,
];

/** A trip's bookings, oldest first. One JSON value for each trip is several times cheaper than a row for each booking. */
const sales = sql<Sale[]>`(
	select coalesce(json_agg(json_build_array(
			round(date_part('epoch', booked_at) * 1000), round(date_part('epoch', cancelled_at) * 1000),
			bookings.seats, segment, offer_id, quoted_total, discount, next_best_discount,
			jsonb_path_query_array(steps, '$[*] ? (@.kind != "pair" && @.kind != "city" && @.kind != "demand" && @.kind != "offer").fare') -> -1,
			jsonb_path_query_array(steps, '$[*] ? (@.kind != "demand" && @.kind != "offer").fare') -> -1
		) order by booked_at, bookings.id), '[]')
	from bookings where trip_id = trips.id)`;

/** A saved offer is not compared with itself, but with the next best at the time. */
const pastBooking = (sale: Sale, draftId: string): PastBooking => {
	const [
		bookedAt,
		cancelledAt,
		seats,
		segment,
		offerId,
		quotedTotal,
		discount,
		nextBestDiscount,
		baseFare,
		rideFare,
	] = sale;
	const fare = (quotedTotal + discount) / seats;
	return {
		bookedAt,
		cancelledAt,
		seats,
		segment,
		// A demand step raised the whole way as it raised this ride.
		wholeWay: scale(baseFare, fare, rideFare),
		fare,
		fareToBeat: offerId === draftId ? fare - nextBestDiscount / seats : quotedTotal / seats,
	};
};

export const replayOffer = async (
	db: Db,
	tenant: Tenant,
	draft: NamedTerms,
	now: Instant,
): Promise<OfferReplay> => {
	const since = now - REPLAY_DAYS * DAY;
	const isSold = and(
		ownedBy(trips, tenant),
		gte(trips.departAt, since - LONGEST_RUN),
		ne(trips.state, "cancelled"),
		or(gt(trips.seatsSold, 0), isFinished),
	);
	let tally = NOTHING_REPLAYED;
	await eachSlice(await readIds(db, trips.id, isSold), TRIPS_PER_SLICE, async (ids) => {
		const { routeId, travelDate, isFestival, departAt, seats, state } = trips;
		const slice = await db
			.select({ routeId, travelDate, isFestival, departAt, seats, state, sales })
			.from(trips)
			.where(hasIdAmong(ids));
		for (const trip of slice) {
			const bookings = trip.sales.map((sale) => pastBooking(sale, draft.id));
			tally = replayTrip(tally, draft, { ...trip, bookings }, since);
		}
	});
	return replayResult(tally);
};

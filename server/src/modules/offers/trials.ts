import { DAY, type Instant } from "@bus-console/domain/calendar";
import { offerEndpoints, type OfferTrial, REPLAY_DAYS } from "@bus-console/domain/contract/offers";
import { previewOffer } from "@bus-console/domain/offers/preview";
import {
	NOTHING_REPLAYED,
	type PastBooking,
	replayResult,
	replayTrip,
} from "@bus-console/domain/offers/replay";
import { resetsSwitches, withoutSwitch } from "@bus-console/domain/offers/switches";
import { type NamedTerms, termsOf } from "@bus-console/domain/offers/terms";
import { and, gt, gte, ne, sql } from "drizzle-orm";

import { ownedBy, referencedRows } from "../../platform/access/tenancy";
import { type Db, uuidArray } from "../../platform/database/database";
import { route } from "../../platform/http/route";
import { inSlices } from "../../platform/jobs";
import { bookings } from "../bookings/tables";
import { trips } from "../trips/tables";
import { loadOfferBook, type Tenant } from "./book";
import { isOpenFrom, offerTripViews, readOfferedTrips } from "./offered-trips";
import { LONGEST_RUN, requireOwnRoutes } from "./save";
import { offers } from "./tables";

const TRIPS_PER_SLICE = 100;
const SAVES_NOTHING = { ownTransaction: true };

/** The terms as a running offer, and whether saving them would start its switches afresh. */
const draftOf = async (
	db: Db,
	tenant: Tenant,
	trial: OfferTrial,
): Promise<{ draft: NamedTerms; isReset: boolean }> => {
	const [saved] = await referencedRows(db, tenant, {
		table: offers,
		ids: trial.offerId ? [trial.offerId] : [],
		field: "offerId",
		message: "Choose one of your offers",
	});
	const terms = termsOf(trial);
	await requireOwnRoutes(db, tenant, terms, saved);
	return {
		draft: { ...terms, id: saved?.id ?? "draft", name: "", setting: "active" },
		isReset: saved !== undefined && resetsSwitches(saved, terms),
	};
};

const preview = route(
	offerEndpoints.preview,
	async ({ db, actor, body, now }) => {
		const { draft, isReset } = await draftOf(db, actor, body);
		const book = await loadOfferBook(db, actor, now);
		const coming = await readOfferedTrips(db, isOpenFrom(actor, now));
		const result = previewOffer(
			draft,
			book,
			isReset ? coming.map((trip) => withoutSwitch(trip, draft.id)) : coming,
			now,
		);
		return { ...result, trips: await offerTripViews(db, draft, book, result.trips, now) };
	},
	SAVES_NOTHING,
);

/** By trip, oldest first. What `draftId` itself took off is put back, so a saved offer is not compared with itself. */
const readPastBookings = async (
	db: Db,
	tripIds: string[],
	draftId: string,
): Promise<Map<string, PastBooking[]>> => {
	const rows = await db
		.select({
			tripId: bookings.tripId,
			bookedAt: bookings.bookedAt,
			cancelledAt: bookings.cancelledAt,
			seats: bookings.seats,
			segment: bookings.segment,
			offerId: bookings.offerId,
			quotedTotal: bookings.quotedTotal,
			discount: bookings.discount,
			baseFare: sql<number>`(jsonb_path_query_array(${bookings.steps}, '$[*] ? (@.kind != "pair" && @.kind != "offer").fare') ->> -1)::int`,
		})
		.from(bookings)
		.where(sql`${bookings.tripId} = any(${uuidArray(tripIds)})`)
		.orderBy(bookings.bookedAt, bookings.id);

	const byTrip = new Map(tripIds.map((id): [string, PastBooking[]] => [id, []]));
	for (const { tripId, offerId, quotedTotal, discount, ...booking } of rows) {
		const fare = (quotedTotal + discount) / booking.seats;
		byTrip
			.get(tripId)
			?.push({ ...booking, fare, fareToBeat: offerId === draftId ? fare : quotedTotal / booking.seats });
	}
	return byTrip;
};

const replay = route(
	offerEndpoints.replay,
	async ({ db, actor, body, now }) => {
		const { draft } = await draftOf(db, actor, body);
		const since: Instant = now - REPLAY_DAYS * DAY;
		const waiting = await readOfferedTrips(
			db,
			and(
				ownedBy(trips, actor),
				gte(trips.departAt, since - LONGEST_RUN),
				ne(trips.state, "cancelled"),
				gt(trips.seatsSold, 0),
			),
		);
		let tally = NOTHING_REPLAYED;
		await inSlices(async () => {
			const slice = waiting.splice(0, TRIPS_PER_SLICE);
			const byTrip = await readPastBookings(
				db,
				slice.map(({ id }) => id),
				draft.id,
			);
			for (const trip of slice)
				tally = replayTrip(tally, draft, { ...trip, bookings: byTrip.get(trip.id) ?? [] }, since);
			return waiting.length > 0;
		});
		return replayResult(tally);
	},
	SAVES_NOTHING,
);

export const trialRoutes = [preview, replay];

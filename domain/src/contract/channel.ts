import { z } from "zod";

import { BOOKING_STATUSES, bookingSchema, quoteQuery, quoteSchema, saleInput } from "./bookings";
import { foundRideSchema, rideQuery } from "./rides";
import { endpoint } from "./endpoint";
import { day, id, recordFields, text } from "./fields";
import { OFFER_STATUSES, offerSchema } from "./offers";
import { listOf, type Page, pageOf, pageQuery } from "./paging";
import { reviewSchema } from "./reviews";
import { stopSchema } from "./routes";
import { TRIP_STATES, tripSchema } from "./trips";

// A cursor names the transactions that were open, so it can be far longer than that of other lists.
const feedCursor = z.string().max(12_000).optional();

const feedQuery = pageQuery.extend({
	cursor: feedCursor,
	syncCursor: feedCursor.describe("From the last reply. Only what has changed since is sent"),
});
export type FeedQuery = z.infer<typeof feedQuery>;

export type FeedPage<Item> = Page<Item> & { syncCursor: string };
const feedOf = <Item extends z.ZodType>(item: Item) => pageOf(item).extend({ syncCursor: z.string() });

const externalRef = text(100);

const tripOfferSchema = offerSchema.pick({
	id: true,
	name: true,
	type: true,
	value: true,
	valueKind: true,
	maxDiscount: true,
	segment: true,
});

/** A trip as a marketplace sees it: nothing of its driver or its takings. */
export const channelTripSchema = tripSchema
	.omit({
		driverMemberId: true,
		driverName: true,
		needsDriver: true,
		seriesId: true,
		untracked: true,
		fareSetByHand: true,
		revenue: true,
	})
	.extend({
		baseFare: z.number(),
		fareOnSale: z.number().describe("The whole way now: `baseFare` with its demand step, before offers"),
		seatsLeft: z.number(),
		onSale: z
			.boolean()
			.describe("False when it is full, over or cancelled, or the operator has stopped selling"),
		amenities: z.array(z.string()),
		photoIds: z.array(id),
		stops: z.array(stopSchema),
		offers: z.array(tripOfferSchema).describe("Those that are on for this trip now"),
	});
export type ChannelTrip = z.infer<typeof channelTripSchema>;

const channelOfferSchema = z.discriminatedUnion("removed", [
	offerSchema.omit({ archived: true }).extend({ removed: z.literal(false) }),
	z.object({ ...recordFields, removed: z.literal(true) }).describe("Archived, or a draft"),
]);
export type ChannelOffer = z.infer<typeof channelOfferSchema>;

const channelSale = saleInput.extend({ externalRef, tripId: id });
export type ChannelSale = z.infer<typeof channelSale>;

export const channelEndpoints = {
	search: endpoint({
		method: "GET",
		path: "/channel/search",
		summary:
			"Find the trips with a ride between two cities, anywhere along their routes, by the day of boarding",
		access: "channel",
		query: rideQuery,
		reply: listOf(foundRideSchema),
	}),
	trips: endpoint({
		method: "GET",
		path: "/channel/trips",
		summary: "List trips, or what has changed in them",
		access: "channel",
		query: feedQuery.extend({
			date: day.optional(),
			from: day.optional(),
			to: day.optional(),
			state: z.enum(TRIP_STATES).optional(),
			routeId: id.optional(),
			origin: text(100).optional(),
			destination: text(100).optional(),
		}),
		reply: feedOf(channelTripSchema),
	}),
	offers: endpoint({
		method: "GET",
		path: "/channel/offers",
		summary: "List offers, or what has changed in them",
		access: "channel",
		query: feedQuery.extend({ status: z.enum(OFFER_STATUSES).exclude(["draft"]).optional() }),
		reply: feedOf(channelOfferSchema),
	}),
	bookings: endpoint({
		method: "GET",
		path: "/channel/bookings",
		summary: "List marketplace bookings, or what has changed in them",
		access: "channel",
		query: feedQuery.extend({
			tripId: id.optional(),
			externalRef: externalRef.optional(),
			status: z.enum(BOOKING_STATUSES).optional(),
		}),
		reply: feedOf(bookingSchema),
	}),
	reviews: endpoint({
		method: "GET",
		path: "/channel/reviews",
		summary: "List reviews with their replies and flags, or what has changed in them",
		access: "channel",
		query: feedQuery.extend({ tripId: id.optional(), externalRef: externalRef.optional() }),
		reply: feedOf(reviewSchema),
	}),
	quote: endpoint({
		method: "GET",
		path: "/channel/trips/:id/quote",
		summary: "Price a ticket as the counter does. 409 `sales_closed` if the trip or the pickup has closed",
		access: "channel",
		query: quoteQuery,
		reply: quoteSchema,
	}),
	book: endpoint({
		method: "POST",
		path: "/channel/bookings",
		summary: "Book seats; the same externalRef again returns the first booking",
		access: "channel",
		body: channelSale,
		reply: bookingSchema,
		status: 201,
	}),
	cancel: endpoint({
		method: "POST",
		path: "/channel/bookings/:id/cancel",
		summary: "Cancel a marketplace booking",
		access: "channel",
		reply: bookingSchema,
	}),
};

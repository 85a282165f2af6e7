import { z } from "zod";

import { seatLabelOf } from "../passengers/seats";
import { MAX_SEATS } from "./buses";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import {
	day,
	optionalText,
	phone,
	text,
	id,
	instant,
	queryNumber,
	recordFields,
	rupees,
	wholeNumber,
} from "./fields";
import { listOf, pageOf, pageQuery } from "./paging";
import { priceStepSchema, SEGMENTS } from "./pricing";

export const BOOKING_CHANNELS = ["marketplace", "counter"] as const;
export const BOOKING_STATUSES = ["confirmed", "cancelled"] as const;

export const CHANNEL_LABELS = { marketplace: "Marketplace", counter: "Counter" };

export const PAYMENTS = ["cash", "upi", "card", "on_boarding"] as const;
export type Payment = (typeof PAYMENTS)[number];

const ticketFields = {
	segment: z.enum(SEGMENTS).default("all"),
	fromStopId: id.optional(),
	toStopId: id.optional(),
};

export const quoteQuery = z.object({ ...ticketFields, seats: queryNumber(1, MAX_SEATS).default(1) });
export type TicketRequest = z.infer<typeof quoteQuery>;

export const quoteSchema = z.object({
	fare: z.number(),
	total: z.number(),
	offerId: id.nullable(),
	offerName: z.string().nullable(),
	/** What the offer takes off the total. */
	discount: z.number(),
	steps: z.array(priceStepSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const saleInput = z.object({
	...ticketFields,
	seats: wholeNumber(1, MAX_SEATS),
	farePaid: rupees(0).optional(),
	expectedTotal: rupees(0).optional(),
	passengerName: optionalText(80).nullish(),
	passengerPhone: phone.nullish(),
	seatNumbers: z
		.array(text(20).overwrite(seatLabelOf).max(8, "A seat number has at most 8 characters"))
		.max(MAX_SEATS)
		.nullish()
		.describe("Labels such as L4, compared without case or spaces. 409 seat_taken if one is held"),
});
export type Sale = z.infer<typeof saleInput>;

export const counterSaleInput = saleInput.extend({ payment: z.enum(PAYMENTS).nullish() });

export const correctionInput = counterSaleInput.pick({
	passengerName: true,
	passengerPhone: true,
	seatNumbers: true,
	payment: true,
});

export const bookingSchema = z.object({
	...recordFields,
	ticketNo: z.string(),
	trackingUrl: z.string().describe("A page that shows the passenger their bus, with no sign-in"),
	passengerName: z.string().nullable().describe("Erased, with the phone, 90 days after the trip"),
	passengerPhone: z.string().nullable().describe("With its country code, such as +919876543210"),
	seatNumbers: z.array(z.string()),
	payment: z.enum(PAYMENTS).nullable(),
	tripId: id,
	origin: z.string(),
	destination: z.string(),
	nickname: z.string(),
	departAt: instant,
	externalRef: z.string().nullable(),
	seats: z.number(),
	segment: z.enum(SEGMENTS),
	channel: z.enum(BOOKING_CHANNELS),
	soldBy: z
		.string()
		.nullable()
		.describe("A member's or marketplace's name. Null if sold before sellers were recorded"),
	soldByMemberId: id.nullable(),
	status: z.enum(BOOKING_STATUSES),
	fromStopId: id,
	fromStopName: z.string(),
	toStopId: id,
	toStopName: z.string(),
	farePaid: z.number(),
	quotedTotal: z.number(),
	offerId: id.nullable(),
	/** What the offer took off the whole booking. */
	discount: z.number(),
	steps: z.array(priceStepSchema),
	bookedAt: instant,
	cancelledAt: instant.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

const bookingFilter = pageQuery.extend({
	tripId: id.optional(),
	offerId: id.optional(),
	channel: z.enum(BOOKING_CHANNELS).optional(),
	status: z.enum(BOOKING_STATUSES).optional(),
	q: optionalText(200).optional().describe("A ticket number, name, phone or marketplace reference"),
	date: day.optional().describe("The travel date"),
	routeId: id.optional(),
	soldByMemberId: id.optional(),
	marketplace: optionalText(80).optional().describe("A marketplace's name"),
});
export type BookingFilter = z.infer<typeof bookingFilter>;

/** A member, or without `memberId` a marketplace. */
const sellerSchema = z.object({ name: z.string(), memberId: id.nullable() });
export type Seller = z.infer<typeof sellerSchema>;

export const bookingEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/bookings",
		summary: "List bookings, newest first",
		access: OFFICE,
		query: bookingFilter,
		reply: pageOf(bookingSchema),
	}),
	sellers: endpoint({
		method: "GET",
		path: "/sellers",
		summary: "List the members who have sold, and the marketplaces",
		access: OFFICE,
		reply: listOf(sellerSchema),
	}),
	read: endpoint({
		method: "GET",
		path: "/bookings/:id",
		summary: "Read a booking",
		access: OFFICE,
		reply: bookingSchema,
	}),
	quote: endpoint({
		method: "GET",
		path: "/trips/:id/quote",
		summary: "Price a ticket",
		access: OFFICE,
		query: quoteQuery,
		reply: quoteSchema,
	}),
	sell: endpoint({
		method: "POST",
		path: "/trips/:id/bookings",
		summary: "Record a counter sale",
		access: ADMIN,
		alsoForSellers: true,
		body: counterSaleInput,
		reply: bookingSchema,
		status: 201,
	}),
	correct: endpoint({
		method: "PATCH",
		path: "/bookings/:id",
		summary: "Correct a counter sale's passenger or seat numbers, or on the day of sale its way of payment",
		access: ADMIN,
		alsoForSellers: true,
		body: correctionInput,
		reply: bookingSchema,
	}),
	cancel: endpoint({
		method: "POST",
		path: "/bookings/:id/cancel",
		summary: "Cancel a counter sale",
		access: OFFICE,
		reply: bookingSchema,
	}),
};

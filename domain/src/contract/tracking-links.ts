import { z } from "zod";

import { endpoint, OFFICE } from "./endpoint";
import { id, instant } from "./fields";
import { positionSchema, progressSchema, stopProgressSchema } from "./tracking";
import { TRIP_STATES } from "./trips";

/** For one client on one link. The page itself makes two. */
export const LINK_READS_PER_MINUTE = 120;

const linkedStopSchema = stopProgressSchema
	.pick({ name: true, lat: true, lng: true, state: true, scheduledAt: true, actualAt: true, etaAt: true })
	.extend({
		landmark: z.string(),
		yours: z
			.enum(["pickup", "drop", "stop"])
			.nullable()
			.describe("Marks the stops that the link was made for"),
	});
export type LinkedStop = z.infer<typeof linkedStopSchema>;

export const linkedTripSchema = z.object({
	state: z.enum(TRIP_STATES),
	phase: z
		.enum(["too_early", "live", "over", "trip_cancelled", "ticket_cancelled"])
		.describe("Only `live` has a position: from an hour before departure until the trip or ride is over"),
	position: positionSchema.omit({ speedKmh: true }).nullable(),
	stale: z.boolean().describe("The position is over 5 minutes old"),
	place: z.string().nullable(),
	stops: z.array(linkedStopSchema),
	origin: z.string(),
	destination: z.string(),
	departAt: instant,
	regNo: z.string(),
	companyName: z.string(),
	companyPhone: z.string().nullable(),
	now: instant,
});
export type LinkedTrip = z.infer<typeof linkedTripSchema>;

const linkMapSchema = z.object({
	roadLine: progressSchema.shape.roadLine,
	towns: z.array(z.object({ name: z.string(), lat: z.number(), lng: z.number(), population: z.number() })),
	tileUrl: z.string().nullable(),
	tileCredit: z.string(),
});
export type LinkMap = z.infer<typeof linkMapSchema>;

export const trackingLinkEndpoints = {
	share: endpoint({
		method: "POST",
		path: "/trips/:id/tracking-link",
		summary: "Get the link that shows a trip, or one of its stops, to anyone who holds it",
		access: OFFICE,
		body: z.object({ stopId: id.nullish() }),
		reply: z.object({ url: z.string(), token: z.string() }),
		status: 201,
	}),
	withdraw: endpoint({
		method: "DELETE",
		path: "/trips/:id/tracking-link",
		summary: "Withdraw the links shared for a trip and its stops. Tickets keep theirs",
		access: OFFICE,
	}),
	replace: endpoint({
		method: "DELETE",
		path: "/bookings/:id/tracking-link",
		summary: "Withdraw a ticket's link, which gives the booking a new `trackingUrl`",
		access: OFFICE,
	}),
	read: endpoint({
		method: "GET",
		path: "/track/:token",
		summary: "Read where a link's bus is. 404 once the link has expired or was withdrawn",
		access: "public",
		reply: linkedTripSchema,
	}),
	map: endpoint({
		method: "GET",
		path: "/track/:token/map",
		summary: "Read the road and the towns that a link's map draws",
		access: "public",
		reply: linkMapSchema,
	}),
	channelProgress: endpoint({
		method: "GET",
		path: "/channel/trips/:id/progress",
		summary: "Read a trip's progress, with real and expected times for its stops",
		access: "channel",
		reply: progressSchema,
	}),
};

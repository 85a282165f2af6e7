import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";
import { id, instant } from "./fields";

export const deletionSchema = z.object({
	requestedAt: instant.nullable(),
	/** Before a request, these are what one made now would give. */
	cancelsAt: instant,
	purgeAt: instant,
	soldTripCount: z.number(),
	/** The first 200. */
	soldTrips: z.array(
		z.object({
			id,
			origin: z.string(),
			destination: z.string(),
			nickname: z.string(),
			departAt: instant,
			seatsSold: z.number(),
			willBeCancelled: z.boolean(),
		}),
	),
});
export type Deletion = z.infer<typeof deletionSchema>;

export const deletionEndpoints = {
	read: endpoint({
		method: "GET",
		path: "/operator/deletion",
		summary: "Read what deleting the company means, or where its request stands",
		access: ADMIN,
		reply: deletionSchema,
	}),
	request: endpoint({
		method: "POST",
		path: "/operator/deletion",
		summary: "Ask for the company's data to be deleted",
		access: ADMIN,
		reply: deletionSchema,
	}),
	withdraw: endpoint({
		method: "DELETE",
		path: "/operator/deletion",
		summary: "Withdraw the request",
		access: ADMIN,
	}),
	eraseAccount: endpoint({
		method: "DELETE",
		path: "/me",
		summary: "Erase the signed-in person's account",
		access: "user",
	}),
};

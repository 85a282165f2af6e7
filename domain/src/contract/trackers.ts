import { z } from "zod";

import { trackerId } from "./buses";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import { instant, latitude, longitude } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { MAX_POSITIONS_PER_CALL, positionInput, receiptSchema } from "./tracking";

/** A company's boxes that are on no bus are listed for this long after they were last heard. */
export const UNKNOWN_TRACKER_DAYS = 30;

/** JSON can hold an IMEI as a number too. */
const sentId = z.union([trackerId.min(1), z.int()]);

const plainPosition = z.union([positionInput.extend({ trackerId: sentId }), z.object({ trackerId: sentId })]);

const traccarForward = z.object({
	device: z.object({ uniqueId: sentId }).nullable().catch(null),
	position: z
		.object({
			latitude,
			longitude,
			speed: z.number().nullish().describe("In knots"),
			fixTime: instant,
			valid: z.boolean().optional().describe("False while the box sees no satellites"),
		})
		.nullable()
		.catch(null),
});

const countsSchema = receiptSchema.pick({ accepted: true, rejected: true, repeated: true });

export const trackerEndpoints = {
	positions: endpoint({
		method: "POST",
		path: "/trackers/positions",
		summary:
			"Send GPS boxes' positions; one that is malformed, of an unknown box or outside any trip is counted and dropped",
		access: "tracker",
		body: z.object({ positions: z.array(plainPosition.nullable().catch(null)).max(MAX_POSITIONS_PER_CALL) }),
		reply: countsSchema,
	}),
	traccar: endpoint({
		method: "POST",
		path: "/trackers/traccar",
		summary:
			"Take one position as Traccar forwards it; a dropped one is 200 too, so that it is not sent again",
		access: "tracker",
		body: traccarForward,
		reply: countsSchema,
	}),
	ofBus: endpoint({
		method: "GET",
		path: "/buses/:id/tracker",
		summary: "Read when a bus's GPS box was last heard, to within a minute",
		access: OFFICE,
		reply: z.object({ heardAt: instant.nullable() }),
	}),
	unknown: endpoint({
		method: "GET",
		path: "/unknown-trackers",
		summary: "List the GPS boxes that have been heard and are on no bus",
		access: ADMIN,
		query: pageQuery,
		reply: pageOf(z.object({ id: z.string(), heardAt: instant, updatedAt: instant })),
	}),
};

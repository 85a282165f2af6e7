import { index, pgTable, uuid } from "drizzle-orm/pg-core";

import { operatorId } from "./operators";
import { trips } from "./trips";

/** The links that the office has shared. A ticket's own link is part of its booking. */
export const trackingLinks = pgTable(
	"tracking_links",
	{
		token: uuid().primaryKey().defaultRandom(),
		operatorId: operatorId(),
		tripId: uuid()
			.notNull()
			.references(() => trips.id, { onDelete: "cascade" }),
		stopId: uuid(),
	},
	(table) => [index().on(table.tripId)],
);

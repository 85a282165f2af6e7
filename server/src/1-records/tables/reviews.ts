import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { changeColumn } from "../../platform/database/change-column";
import { marketplaceColumn } from "./keys";
import { operatorId, tenantColumns } from "./operators";
import { trips } from "./trips";

/** Written out, not as parameters, so that the planner can use the partial indexes. */
export const isUnread = sql`not reviews.read`;
export const isUnreplied = sql`reviews.reply is null`;

export const reviews = pgTable(
	"reviews",
	{
		...tenantColumns(),
		changeId: changeColumn(),
		marketplace: marketplaceColumn(),
		externalRef: text().notNull(),
		tripId: uuid()
			.notNull()
			.references(() => trips.id),
		routeId: uuid().notNull(),
		rating: integer().notNull(),
		comment: text().notNull(),
		reply: text(),
		flagged: boolean().notNull().default(false),
		read: boolean().notNull().default(false),
	},
	(table) => [
		uniqueIndex().on(table.operatorId, table.externalRef, table.marketplace),
		index().on(table.operatorId, table.changeId, table.id),
		index().on(table.operatorId, table.createdAt, table.id),
		index().on(table.operatorId, table.rating, table.createdAt, table.id),
		index().on(table.routeId, table.createdAt, table.id),
		index().on(table.operatorId, table.updatedAt),
		index().on(table.tripId),
		index("reviews_unreplied").on(table.operatorId, table.createdAt, table.id).where(isUnreplied),
		index("reviews_unread").on(table.operatorId).where(isUnread),
	],
);

/** Running totals, so that an average never reads the reviews themselves. */
export const routeRatings = pgTable(
	"route_ratings",
	{
		operatorId: operatorId(),
		routeId: uuid().notNull(),
		reviews: integer().notNull(),
		stars: integer().notNull(),
	},
	(table) => [primaryKey({ columns: [table.operatorId, table.routeId] })],
);

import { and, eq, not } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/database/columns";
import { bookings } from "./bookings";
import { operatorId } from "./operators";

const bookingId = () =>
	uuid()
		.primaryKey()
		.references(() => bookings.id, { onDelete: "cascade" });

/** The only place that holds a passenger's name or number, so erasing them is deleting a row. */
export const passengers = pgTable(
	"passengers",
	{
		bookingId: bookingId(),
		operatorId: operatorId(),
		bookedAt: instant().notNull(),
		name: text(),
		phone: text(),
		/** `passengerKeys` of the two. */
		searchKeys: text().array().notNull(),
		/** Due for erasure by a clock that has just jumped, and may yet be corrected. */
		isHidden: boolean().notNull().default(false),
	},
	(table) => [
		index().on(table.operatorId, table.bookedAt, table.bookingId),
		index().using("gin", table.searchKeys).with({ fastupdate: "off" }),
	],
);

/** The latest tick of each booking that has had one. */
export const boardings = pgTable("boardings", {
	bookingId: bookingId(),
	operatorId: operatorId(),
	boarded: boolean().notNull(),
	tickedAt: instant().notNull(),
});

export const isBookingsPassenger = and(eq(passengers.bookingId, bookings.id), not(passengers.isHidden));

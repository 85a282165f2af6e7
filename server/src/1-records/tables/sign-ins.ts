import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, newId } from "../../platform/database/columns";

export const users = pgTable("users", {
	id: uuid().primaryKey().$defaultFn(newId),
	/** Null for a driver who joined by code. That account ends with its membership. */
	email: text().unique(),
	createdAt: instant().notNull(),
});

export const sessions = pgTable(
	"sessions",
	{
		tokenHash: text().primaryKey(),
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		expiresAt: instant().notNull(),
	},
	(table) => [index().on(table.userId)],
);

/** One row for each code that was sent, kept for an hour after its end to count against the limits. */
export const signInCodes = pgTable(
	"sign_in_codes",
	{
		id: uuid().primaryKey().$defaultFn(newId),
		email: text().notNull(),
		/** A hash of the network address that asked for it. */
		asker: text().notNull(),
		codeHash: text().notNull(),
		askedAt: instant().notNull(),
		/** Brought forward when the code is used or replaced. */
		expiresAt: instant().notNull(),
		wrongByAsker: integer().notNull().default(0),
		wrongByOthers: integer().notNull().default(0),
	},
	(table) => [index().on(table.email)],
);

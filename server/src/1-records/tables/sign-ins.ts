import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, newId } from "../../platform/database/columns";

export const users = pgTable("users", {
	id: uuid().primaryKey().$defaultFn(newId),
	email: text().notNull().unique(),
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

export const signInCodes = pgTable("sign_in_codes", {
	email: text().primaryKey(),
	codeHash: text().notNull(),
	expiresAt: instant().notNull(),
	triesLeft: integer().notNull(),
	/** The codes asked for since `countedFrom`, for the hourly limit. */
	requests: integer().notNull(),
	countedFrom: instant().notNull(),
});

import type { Page, PageQuery } from "@bus-console/domain/contract/paging";
import { and, asc, desc, gte, SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

import { invalid } from "../errors";

export const encodeCursor = (value: unknown): string =>
	Buffer.from(JSON.stringify(value)).toString("base64url");

export const decodeCursor = <T>(cursor: string, shape: z.ZodType<T>, field = "cursor"): T => {
	try {
		return shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
	} catch {
		throw invalid({ [field]: "This is not a cursor from this list" });
	}
};

type Key = (string | number)[];

export interface Keyset<Row> {
	/** The rows after the cursor, and changed since `updatedSince`. */
	where(query: PageQuery): SQL | undefined;
	order: SQL[];
	/** `rows` must have been read with a limit of `query.limit + 1`. */
	page<Full extends Row, Item>(rows: Full[], query: PageQuery, view: (row: Full) => Item): Page<Item>;
}

/** Paging that costs the same on every page. `by` must end in a unique column, and `keyOf` gives its values. */
export const keyset = <Row>(options: {
	by: (PgColumn | SQL<string>)[];
	keyOf: (row: Row) => Key;
	updatedAt: PgColumn;
	descending?: boolean;
}): Keyset<Row> => {
	const { by, keyOf, updatedAt, descending } = options;
	const columns = by.map((part) => (part instanceof SQL ? undefined : part));
	const keyShape = z
		.array(z.union([z.string(), z.number().min(-8e15).max(8e15)]))
		.length(by.length)
		.refine((key) =>
			key.every(
				(value, index) =>
					(typeof value === "string") === ((columns[index]?.dataType ?? "string") === "string"),
			),
		);

	const after = (cursor: string): SQL => {
		const values = decodeCursor(cursor, keyShape).map((value, index) => sql.param(value, columns[index]));
		return sql`(${sql.join(by, sql`, `)}) ${sql.raw(descending ? "<" : ">")} (${sql.join(values, sql`, `)})`;
	};

	return {
		order: by.map(descending ? desc : asc),
		where: ({ cursor, updatedSince }) =>
			and(
				cursor ? after(cursor) : undefined,
				updatedSince ? gte(updatedAt, Date.parse(updatedSince)) : undefined,
			),
		page: (rows, { limit }, view) => {
			const last = rows.length > limit ? rows[limit - 1] : undefined;
			return {
				items: rows.slice(0, limit).map((row) => view(row)),
				nextCursor: last ? encodeCursor(keyOf(last)) : null,
			};
		},
	};
};

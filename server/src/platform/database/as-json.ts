import { type GetColumnData, is, type SQL, sql } from "drizzle-orm";
import { PgColumn } from "drizzle-orm/pg-core";

type Fields = Record<string, PgColumn | SQL>;
type ValueOf<Field> = Field extends PgColumn
	? GetColumnData<Field>
	: Field extends SQL<infer Value>
		? Value
		: never;
type ObjectOf<Shape extends Fields> = { [Name in keyof Shape]: ValueOf<Shape[Name]> };

export const holdsInstant = (column: PgColumn): boolean => column.getSQLType().startsWith("timestamp");

const valueOf = (field: PgColumn | SQL): SQL =>
	is(field, PgColumn) && holdsInstant(field)
		? sql`floor(extract(epoch from ${field}) * 1000)`
		: sql`${field}`;

/** The fields as one value, for a busy call: the drivers take longer over each column than the query takes. */
export const asJson = <Shape extends Fields>(fields: Shape): SQL<ObjectOf<Shape>> => {
	const named = Object.entries(fields).map(
		([name, field]) => sql`${valueOf(field)} as ${sql.identifier(name)}`,
	);
	return sql`(select to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`;
};

import { sql } from "drizzle-orm";

import { type Db, rowsOf } from "./database";
import { OUR_TABLES } from "./migrate";

export interface TableShape {
	name: string;
	columns: { name: string; type: string }[];
}

/** Every table of our data, each after those that it refers to. Nobody lists them by hand, so none can be forgotten. */
export const tablesInOrder = async (db: Db): Promise<TableShape[]> => {
	const tables = await rowsOf<TableShape & { parents: string[] }>(
		db,
		sql`select t.relname as name,
				(select json_agg(json_build_object('name', attname, 'type', atttypid::regtype::text) order by attnum)
					from pg_attribute where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
				(select coalesce(json_agg(parent.relname), '[]') from pg_constraint join pg_class parent on parent.oid = confrelid
					where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
			from pg_class t
			where t.relkind = 'r' and t.relnamespace = current_schema()::regnamespace
				and t.relname = any(${sql.param(OUR_TABLES)}::text[])
			order by 1`,
	);
	const ordered = new Set<TableShape>();
	const visit = (table: (typeof tables)[number]): void => {
		tables.filter(({ name }) => table.parents.includes(name)).forEach(visit);
		ordered.add(table);
	};
	tables.forEach(visit);
	return [...ordered];
};

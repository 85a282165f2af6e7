import { type SQL, sql } from "drizzle-orm";

import { type Db, oncePer } from "./database";

interface Statement<Result> {
	execute(values: Record<string, unknown>): Promise<Result>;
}

let statementsMade = 0;

/**
 * For the statements of busy calls, since building and planning one costs several times as much as running it.
 * `shape` is whatever decides the SQL, and must have few values. All else is a placeholder.
 */
export const prepared = <Result, Shape = void>(
	build: (db: Db, shape: Shape) => { prepare(name: string): Statement<Result> },
): ((db: Db, shape: Shape) => Statement<Result>) => {
	const statementsOf = oncePer((_db: Db) => new Map<string, Statement<Result>>());
	return (db, shape) => {
		const [statements, key] = [statementsOf(db), JSON.stringify(shape)];
		const statement = statements.get(key) ?? build(db, shape).prepare(`statement_${++statementsMade}`);
		statements.set(key, statement);
		return statement;
	};
};

/** Ids for `column = any(...)`, with their number hidden from the planner, which then always looks them up by index. */
export const uncounted = (ids: SQL): SQL => sql`(select ${ids})::uuid[]`;

/** A placeholder for `column = any(...)`. If the ids could be counted, each call would be planned anew. */
export const uuidsAt = (name: string): SQL => uncounted(sql`${sql.placeholder(name)}::uuid[]`);

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { postgresUrl } from "../../testing/databases";
import { startTestServer } from "../../testing/test-server";
import { only, rowsOf } from "../database/database";

const { db, runJob } = await startTestServer();

const tidy = async () => {
	await runJob("tidy-embedded-database");
	return only(
		await rowsOf(
			db,
			sql`select vacuum_count::int as vacuums, analyze_count::int as analyses from pg_stat_user_tables
				where relname = 'job_runs'`,
		),
	);
};
const change = (rows: number) => db.execute(sql`update job_runs set name = name where runs <= ${rows}`);

test.skipIf(postgresUrl)(
	"a table is tidied at the start, and then only once enough of it has changed",
	async () => {
		await db.execute(sql`insert into job_runs select n, '2027-01-01', n from generate_series(1, 5000) n`);
		expect(await tidy()).toEqual({ vacuums: 1, analyses: 1 });
		await change(20);
		expect(await tidy()).toEqual({ vacuums: 1, analyses: 1 });
		await change(200);
		expect(await tidy()).toEqual({ vacuums: 2, analyses: 1 });
		await change(1000);
		expect(await tidy()).toEqual({ vacuums: 3, analyses: 2 });
	},
);

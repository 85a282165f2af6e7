import type { SQL } from "drizzle-orm";

type Step = (run: <Row>(statement: SQL) => Promise<Row[]>) => Promise<void>;

/** What SQL alone cannot work out. A migration names one as `-- code step: name`. An empty database needs none. */
export const MIGRATION_STEPS: Record<string, Step> = {
	stop_cities: async (run) => (await import("./stop-cities")).fillStopCities(run),
};

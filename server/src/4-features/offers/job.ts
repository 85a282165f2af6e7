import { areSameSwitches, statusOf, stepSwitches } from "@bus-console/domain/offers/switches";
import { switchesItself } from "@bus-console/domain/offers/terms";
import { and, eq, lt, ne } from "drizzle-orm";

import { touched } from "../../platform/database/records";
import { ownedBy, type Tenant } from "../../platform/database/tenancy";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { eachInTurn, eachSlice } from "../../platform/slices";
import { isAmong } from "../../1-records/queries/trips";
import { mayStillChange, offers } from "../../1-records/tables/offers";
import { trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { findOfferedTrips, isOpenFrom } from "../../2-pricing/offered-trips";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { tripsSteppedAtOnce } from "../../3-trip-changes/switches";
import { LONGEST_RUN } from "./save";
import { readStatusCounts } from "./switch-counts";

const TRIPS_PER_READ = 1000;
const TRIPS_PER_SLICE = 100;

/** The trips are found without locks, so a run that has nothing to change holds up no sale. */
const stepTrips = async ({ database, clock }: Services, tenant: Tenant): Promise<void> => {
	const now = clock();
	const automatic = (await loadCurrentOffers(database.db, tenant, now)).filter(switchesItself);
	const atOnce = tripsSteppedAtOnce(automatic);
	const behind = await findOfferedTrips(
		database.db,
		and(ownedBy(trips, tenant), automatic.length > 0 ? undefined : ne(trips.switches, {})),
		(trip) => !areSameSwitches(trip.switches, stepSwitches(automatic, trip, now)),
		Math.min(TRIPS_PER_READ, 10 * atOnce),
	);
	await eachSlice(behind, Math.min(TRIPS_PER_SLICE, atOnce), (slice) =>
		database.transaction((db) => changeTrips(db, isAmong(slice), { now: clock() }, toEach())),
	);
};

/** A status can change with no write at all, as at expiry. This makes the write that the channel's feed needs. */
const touchChangedStatuses = async ({ database, clock }: Services, tenant: Tenant): Promise<void> => {
	const now = clock();
	const rows = await database.db
		.select()
		.from(offers)
		.where(and(ownedBy(offers, tenant), mayStillChange));
	const counts = await readStatusCounts(database.db, tenant, rows, now);
	const changed = rows
		.map((row) => ({ row, status: statusOf(row, counts.get(row.id), now) }))
		.filter(({ row, status }) => status !== row.statusInFeed);
	await eachInTurn(changed, ({ row, status }) =>
		database.transaction(async (db) => {
			// A bus that left before midnight is still selling, and has just lost the offer.
			if (status === "expired")
				await changeTrips(
					db,
					and(isOpenFrom(tenant, now - LONGEST_RUN), lt(trips.departAt, now)),
					{ now },
					toEach(),
				);
			await db
				.update(offers)
				.set({ statusInFeed: status, ...touched(offers, now) })
				.where(and(eq(offers.id, row.id), eq(offers.editedAt, row.editedAt)));
		}),
	);
};

export const stepOffers: Job = {
	name: "step-offers",
	cron: "*/5 * * * *",
	run: async (services) => {
		const tenants = await services.database.db
			.selectDistinct({ operatorId: offers.operatorId })
			.from(offers)
			.where(mayStillChange);
		await eachInTurn(tenants, async (tenant) => {
			await stepTrips(services, tenant);
			await touchChangedStatuses(services, tenant);
		});
	},
};

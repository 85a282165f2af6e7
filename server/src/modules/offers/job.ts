import type { Instant } from "@bus-console/domain/calendar";
import { areSameSwitches, statusOf, stepSwitches } from "@bus-console/domain/offers/switches";
import { switchesItself } from "@bus-console/domain/offers/terms";
import { and, eq, lt } from "drizzle-orm";

import { ownedBy, type Tenant } from "../../platform/access/tenancy";
import { type Db, readIds } from "../../platform/database/database";
import { touched } from "../../platform/database/records";
import type { Job } from "../../platform/jobs";
import { eachInTurn } from "../../platform/slices";
import type { Services } from "../../platform/services";
import { lockTrips, touchTrips } from "../trips/queries";
import { trips } from "../trips/tables";
import { loadOfferBook } from "./book";
import { isOpenFrom } from "./offered-trips";
import { readOpenTrips } from "./open-trips";
import { ENOUGH_FOR_A_STATUS, readSwitchCounts } from "./queries";
import { LONGEST_RUN } from "./save";
import { stepAndTouchInSlices } from "./switches";
import { hasSwitches, mayStillChange, offers, tripOffers } from "./tables";

/** Found without locks, so a run that has nothing to change holds up no sale. */
const findTripsToStep = async (db: Db, tenant: Tenant, now: Instant): Promise<string[]> => {
	const automatic = (await loadOfferBook(db, tenant, now)).filter(switchesItself);
	const toStep = new Set(await readIds(db, tripOffers.tripId, and(ownedBy(tripOffers, tenant), hasSwitches)));
	for (const trip of automatic.length > 0 ? await readOpenTrips(db, tenant) : []) {
		if (areSameSwitches(trip.switches, stepSwitches(automatic, trip, now))) toStep.delete(trip.id);
		else toStep.add(trip.id);
	}
	return [...toStep];
};

/** A status can change with no write at all, as at expiry. This makes the write that the channel's feed needs. */
const announceStatuses = async ({ database, clock }: Services, tenant: Tenant): Promise<void> => {
	const now = clock();
	const rows = await database.db
		.select()
		.from(offers)
		.where(and(ownedBy(offers, tenant), mayStillChange));
	const counts = await readSwitchCounts(database.db, tenant, rows, now, ENOUGH_FOR_A_STATUS);
	for (const row of rows) {
		const status = statusOf(row, counts.get(row.id), now);
		if (status === row.announcedStatus) continue;
		await database.transaction(async (db) => {
			// A bus that left before midnight is still selling, and has just lost the offer.
			if (status === "expired")
				await touchTrips(
					db,
					await lockTrips(db, and(isOpenFrom(tenant, now - LONGEST_RUN), lt(trips.departAt, now))),
					now,
				);
			await db
				.update(offers)
				.set({ announcedStatus: status, ...touched(offers, now) })
				.where(and(eq(offers.id, row.id), eq(offers.editedAt, row.editedAt)));
		});
	}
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
			const toStep = await findTripsToStep(services.database.db, tenant, services.clock());
			await stepAndTouchInSlices(services, tenant, toStep);
			await announceStatuses(services, tenant);
		});
	},
};

import { BUS_TYPES } from "@bus-console/domain/contract/buses";
import type { DemandStep } from "@bus-console/domain/fares/demand";
import type { Switches } from "@bus-console/domain/offers/switches";
import { TRIP_STATES } from "@bus-console/domain/contract/trips";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { changeColumn } from "../../platform/database/change-column";
import { instant, paise } from "../../platform/database/columns";
import { buses } from "./buses";
import { members } from "./members";
import { tenantColumns } from "./operators";
import { routePlans, routes } from "./routes";

/** Written out, not as parameters, so that the planner can use the partial indexes. */
export const isOpenTrip = sql`trips.state in ('scheduled', 'in_progress')`;
/** The same, with a bound that keeps the planner from walking through history when it expects many. */
export const isOpenTripOfFleet = sql`${isOpenTrip} and trips.depart_at >= (select min(depart_at) from trips where ${isOpenTrip})`;
export const isRunningTrip = sql`trips.state = 'in_progress'`;

const SUMMED = ["state", "travelDate", "planId", "seats", "seatsSold", "revenue"] as const;

/** Carried in an index, so that insights and reports read it alone: a day's rows lie all over the table. */
const summed = <Column>(table: Record<(typeof SUMMED)[number], Column>): Column[] =>
	SUMMED.map((name) => table[name]);

export const trips = pgTable(
	"trips",
	{
		...tenantColumns(),
		routeId: uuid()
			.notNull()
			.references(() => routes.id),
		planId: uuid()
			.notNull()
			.references(() => routePlans.id),
		busId: uuid()
			.notNull()
			.references(() => buses.id),
		/** The bus as the trip had it. These follow the bus's edits only until the trip starts. */
		busName: text().notNull(),
		regNo: text().notNull(),
		busType: text({ enum: BUS_TYPES }).notNull(),
		ac: boolean().notNull(),
		driverMemberId: uuid().references(() => members.id),
		/** Those who handed the trip over, and may still send what they recorded. */
		earlierDriverIds: uuid().array().notNull().default([]),
		seriesId: uuid(),
		departAt: instant().notNull(),
		arriveAt: instant().notNull(),
		/** The day of `departAt` in IST. */
		travelDate: date().notNull(),
		baseFare: paise().notNull(),
		fareSetByHand: boolean().notNull().default(false),
		/** These two follow the route's fares until the trip starts, also with a fare set by hand. */
		demandSteps: jsonb().$type<DemandStep[]>().notNull().default([]),
		isFestival: boolean().notNull().default(false),
		seats: integer().notNull(),
		/** Totals of the confirmed bookings. */
		seatsSold: integer().notNull().default(0),
		revenue: paise().notNull().default(0),
		state: text({ enum: TRIP_STATES }).notNull().default("scheduled"),
		startedAt: instant(),
		endedAt: instant(),
		/** When the server heard of an End by hand. `endedAt` is the caller's word. */
		endReceivedAt: instant(),
		startedAutomatically: boolean().notNull().default(false),
		startedByOffice: boolean().notNull().default(false),
		endedAutomatically: boolean().notNull().default(false),
		/** It ended by itself and the office reopened it, so its arrival does not end it again. */
		endsOnlyByHand: boolean().notNull().default(false),
		untracked: boolean().notNull().default(false),
		switches: jsonb().$type<Switches>().notNull().default({}),
		pausedOfferIds: jsonb().$type<string[]>().notNull().default([]),
		changeId: changeColumn(),
	},
	(table) => [
		index("trips_by_operator").on(
			table.operatorId,
			table.departAt,
			table.id,
			table.routeId,
			...summed(table),
		),
		index("trips_by_route").on(table.routeId, table.departAt, ...summed(table)),
		index("trips_by_bus").on(table.busId, table.departAt, ...summed(table)),
		index("trips_by_driver").on(table.driverMemberId, table.departAt, ...summed(table)),
		index().on(table.operatorId, table.updatedAt),
		index().on(table.operatorId, table.changeId, table.id),
		index().on(table.operatorId, table.state, table.departAt, table.id),
		index("trips_open_in_series").on(table.seriesId).where(isOpenTrip),
		index("trips_open_by_driver").on(table.driverMemberId, table.departAt).where(isOpenTrip),
		index("trips_open").on(table.departAt).where(isOpenTrip),
		index("trips_running").on(table.operatorId).where(isRunningTrip),
	],
);
export type TripRow = typeof trips.$inferSelect;

import { addDays, dayOf, eachDay, monthRange, startOfDay, toIso } from "@bus-console/domain/calendar";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { classesOf } from "@bus-console/domain/fares/outlook";
import { baseFareOf, baseFareSteps, ruleOn } from "@bus-console/domain/fares/tariff";
import { toRupees } from "@bus-console/domain/money";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { and, eq, gte, lt, ne } from "drizzle-orm";

import { type Route, route } from "../../platform/http/route";
import { stepsView } from "../../1-records/queries/bookings";
import { readTrip } from "../../1-records/queries/trips";
import { trips } from "../../1-records/tables/trips";
import { busClassOf, loadTariff } from "../../2-pricing/tariffs";
import { ticketFare } from "../../2-pricing/ticket-fare";

const total = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0);

const calendar = route(fareEndpoints.calendar, async ({ db, actor, params, query, now }) => {
	const { from, to } = monthRange(query.month);
	const today = dayOf(now);
	const tariff = await loadTariff(db, actor, params.id, today);
	const { id, departAt, travelDate, state, baseFare, fareSetByHand, seats, seatsSold } = trips;
	const rows = await db
		.select({
			id,
			departAt,
			travelDate,
			busName: trips.busName,
			state,
			baseFare,
			fareSetByHand,
			seats,
			seatsSold,
		})
		.from(trips)
		.where(
			and(
				eq(trips.routeId, params.id),
				gte(departAt, startOfDay(from)),
				lt(departAt, startOfDay(addDays(to, 1))),
				ne(state, "cancelled"),
			),
		)
		.orderBy(departAt, id);

	const days = eachDay(from, to).map((day) => {
		const leaving = rows.filter((trip) => trip.travelDate === day);
		const isPast = day < today;
		const planned = isPast ? null : toRupees(baseFareOf(tariff, null, day));
		const load = {
			seats: total(leaving.map((trip) => trip.seats)),
			seatsSold: total(leaving.map((trip) => trip.seatsSold)),
		};
		return {
			day,
			fare: leaving.length > 0 ? toRupees(Math.min(...leaving.map((trip) => trip.baseFare))) : planned,
			occupancyPct: leaving.length > 0 ? occupancyPct(load) : null,
			ruleId: isPast ? null : (ruleOn(tariff.rules, day)?.id ?? null),
			classes: isPast
				? []
				: classesOf(tariff).map((bus) => ({ bus, steps: stepsView(baseFareSteps(tariff, bus, day)) })),
			trips: leaving.map(({ travelDate, ...trip }) => ({
				...trip,
				departAt: toIso(trip.departAt),
				baseFare: toRupees(trip.baseFare),
			})),
		};
	});
	return { today, days };
});

const explainTrip = route(fareEndpoints.explainTrip, async ({ db, actor, params }) => {
	const trip = await readTrip(db, params.id);
	const tariff = await loadTariff(db, actor, trip.routeId, trip.travelDate);
	return {
		steps: stepsView((await ticketFare(db, trip)).steps),
		routeFare: toRupees(baseFareOf(tariff, busClassOf(trip), trip.travelDate)),
	};
});

export const explanationRoutes: Route[] = [calendar, explainTrip];

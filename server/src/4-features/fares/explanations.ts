import { addDays, dayOf, eachDay, monthRange, startOfDay, toIso } from "@bus-console/domain/calendar";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import type { FareDay } from "@bus-console/domain/contract/fare-schemas";
import { stepReached, withStep } from "@bus-console/domain/fares/demand";
import { classesOf } from "@bus-console/domain/fares/outlook";
import { baseFareOf, baseFareSteps, ruleOn } from "@bus-console/domain/fares/tariff";
import { toRupees } from "@bus-console/domain/money";
import { occupancyPct } from "@bus-console/domain/occupancy";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { and, eq, gte, lt, ne } from "drizzle-orm";

import { type Route, route } from "../../platform/http/route";
import { stepsView } from "../../1-records/queries/bookings";
import { type TripRow, trips } from "../../1-records/tables/trips";
import { readSaleContext } from "../../2-pricing/sale-context";
import { busClassOf, loadTariff } from "../../2-pricing/tariffs";
import { wholeWayFare } from "../../2-pricing/ticket-fare";

const total = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0);

const calendarTrip = (trip: TripRow): FareDay["trips"][number] => {
	const { id, busName, state, fareSetByHand, seats, seatsSold } = trip;
	const step = isOpen(state) ? stepReached(trip) : undefined;
	return {
		id,
		busName,
		state,
		fareSetByHand,
		seats,
		seatsSold,
		bus: busClassOf(trip),
		departAt: toIso(trip.departAt),
		baseFare: toRupees(trip.baseFare),
		fareOnSale: toRupees(withStep(trip.baseFare, step)),
		demandStep: step ?? null,
	};
};

const calendar = route(fareEndpoints.calendar, async ({ db, actor, params, query, now }) => {
	const { from, to } = monthRange(query.month);
	const today = dayOf(now);
	const tariff = await loadTariff(db, actor, params.id, today);
	const { id, departAt, state } = trips;
	const rows = await db
		.select()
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
		const leaving = rows.filter((trip) => trip.travelDate === day).map(calendarTrip);
		const onSale = leaving.filter((trip) => isOpen(trip.state));
		const fares = (onSale.length > 0 ? onSale : leaving).map((trip) => trip.fareOnSale);
		const isPast = day < today;
		const planned = isPast ? null : toRupees(baseFareOf(tariff, null, day));
		const load = {
			seats: total(leaving.map((trip) => trip.seats)),
			seatsSold: total(leaving.map((trip) => trip.seatsSold)),
		};
		return {
			day,
			fare: fares.length > 0 ? Math.min(...fares) : planned,
			occupancyPct: leaving.length > 0 ? occupancyPct(load) : null,
			ruleId: isPast ? null : (ruleOn(tariff.rules, day)?.id ?? null),
			classes: isPast
				? []
				: classesOf(tariff).map((bus) => ({ bus, steps: stepsView(baseFareSteps(tariff, bus, day)) })),
			trips: leaving,
		};
	});
	return { today, days };
});

const explainTrip = route(fareEndpoints.explainTrip, async ({ db, actor, params, now }) => {
	const { trip, tariff: soldBy } = await readSaleContext(db, actor, { tripId: params.id }, now);
	const tariff = await loadTariff(db, actor, trip.routeId, trip.travelDate);
	return {
		steps: stepsView(wholeWayFare(soldBy, trip).steps),
		routeFare: toRupees(
			withStep(
				baseFareOf(tariff, busClassOf(trip), trip.travelDate),
				stepReached({ ...trip, fareSetByHand: false }),
			),
		),
	};
});

export const explanationRoutes: Route[] = [calendar, explainTrip];

import { isDeepStrictEqual } from "node:util";

import { type Day, dayOf, toIso } from "@bus-console/domain/calendar";
import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { FarePreview } from "@bus-console/domain/contract/fare-schemas";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { fareOnSale } from "@bus-console/domain/fares/demand";
import { classesOf, fareShifts } from "@bus-console/domain/fares/outlook";
import type { Tariff } from "@bus-console/domain/fares/tariff";
import { type Paise, toRupees } from "@bus-console/domain/money";

import { eachInTurn, eachSlice } from "../../platform/slices";
import { type TripRow, trips } from "../../1-records/tables/trips";
import { pricingOf, tariffOf, type Tariffs } from "../../2-pricing/tariffs";
import { type Context, effectOf, isOpenOn, movedBy, type NamedRoute, type TariffChange } from "./change";

export const MOST_LISTED = 50;
const MOST_DAY_SHIFTS = 5000;
const ROUTES_PER_SLICE = 10;

export const NO_EFFECT: FarePreview = {
	tripCount: 0,
	seatsSold: 0,
	handSetTripCount: 0,
	trips: [],
	demandSteps: null,
	dayCount: 0,
	days: [],
	pairCount: 0,
	cheaperPairCount: 0,
	pairs: [],
};

export const reachOf = (reached: TripRow[]): Pick<FarePreview, "tripCount" | "seatsSold"> => ({
	tripCount: reached.length,
	seatsSold: reached.reduce((sum, trip) => sum + trip.seatsSold, 0),
});

const dayShiftsOf = (route: NamedRoute, before: Tariff, after: Tariff, today: Day): FarePreview["days"] => {
	const rest = classesOf(before, after).length > 1 ? "Other buses" : null;
	return fareShifts(before, after, today).map(({ bus, ...shift }) => ({
		...shift,
		routeId: route.id,
		route: routeLabel(route),
		buses: bus ? busClassLabel(bus) : rest,
		before: toRupees(shift.before),
		after: toRupees(shift.after),
	}));
};

/** Works through the routes a few at a time, so that a change to a thousand holds up nobody's sale. */
export const previewChange = async (
	context: Context,
	change: TariffChange<unknown>,
): Promise<FarePreview> => {
	const { db, actor, now } = context;
	const names = new Map(change.routes.map((route) => [route.id, routeLabel(route)]));
	const byName = change.routes.toSorted((one, other) => routeLabel(one).localeCompare(routeLabel(other)));
	const preview = { ...NO_EFFECT };
	const cheaperDays: FarePreview["days"] = [];
	const dearerDays: FarePreview["days"] = [];
	let soonest: { trip: TripRow; fare: Paise }[] = [];

	await eachSlice(byName, ROUTES_PER_SLICE, async (routes) => {
		const open = await db.select().from(trips).where(isOpenOn(actor, routes));
		const effect = await effectOf(context, change, open, routes);
		const { before, after, scheduled } = effect;
		const moved = movedBy(effect);
		const reach = reachOf(moved.map(({ trip }) => trip));
		preview.tripCount += reach.tripCount;
		preview.seatsSold += reach.seatsSold;
		soonest = [...soonest, ...moved]
			.sort((one, other) => one.trip.departAt - other.trip.departAt)
			.slice(0, MOST_LISTED);

		const saleUnder = (tariffs: Tariffs, trip: TripRow): Paise => {
			const followingRoute = { ...trip, fareSetByHand: false };
			return fareOnSale({ ...followingRoute, ...pricingOf(tariffs, followingRoute) });
		};
		preview.handSetTripCount += scheduled.filter(
			(trip) => trip.fareSetByHand && saleUnder(before, trip) !== saleUnder(after, trip),
		).length;

		await eachInTurn(
			routes.filter(({ id }) => after.has(id)),
			async (route) => {
				const [old, next] = [tariffOf(before, route.id), tariffOf(after, route.id)];
				if (!isDeepStrictEqual(old.demandSteps, next.demandSteps))
					preview.demandSteps = { before: old.demandSteps, after: next.demandSteps };
				for (const shift of dayShiftsOf(route, old, next, dayOf(now))) {
					const listed = shift.after < shift.before ? cheaperDays : dearerDays;
					if (listed.length < MOST_DAY_SHIFTS) listed.push(shift);
					preview.dayCount++;
				}
			},
		);
	});

	return {
		...preview,
		days: [...cheaperDays, ...dearerDays].slice(0, MOST_DAY_SHIFTS),
		trips: soonest.map(({ trip, fare }) => ({
			id: trip.id,
			route: names.get(trip.routeId) as string,
			departAt: toIso(trip.departAt),
			seats: trip.seats,
			seatsSold: trip.seatsSold,
			before: toRupees(fareOnSale(trip)),
			after: toRupees(fare),
		})),
	};
};

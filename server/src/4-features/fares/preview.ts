import { dayOf, toIso } from "@bus-console/domain/calendar";
import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { FarePreview } from "@bus-console/domain/contract/fare-schemas";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { fareOnSale } from "@bus-console/domain/fares/demand";
import { classesOf, fareShifts } from "@bus-console/domain/fares/outlook";
import { toRupees } from "@bus-console/domain/money";

import { type TripRow, trips } from "../../1-records/tables/trips";
import { routeFareOf, tariffOf } from "../../2-pricing/tariffs";
import { type Context, effectOf, isOpenOn, type TariffChange } from "./change";

export const MOST_LISTED = 50;

export const NO_EFFECT: FarePreview = {
	tripCount: 0,
	seatsSold: 0,
	handSetTripCount: 0,
	trips: [],
	days: [],
	pairCount: 0,
	cheaperPairCount: 0,
	pairs: [],
};

export const reachOf = (reached: TripRow[]): Pick<FarePreview, "tripCount" | "seatsSold"> => ({
	tripCount: reached.length,
	seatsSold: reached.reduce((sum, trip) => sum + trip.seatsSold, 0),
});

export const previewChange = async (
	context: Context,
	change: TariffChange<unknown>,
): Promise<FarePreview> => {
	const open = await context.db.select().from(trips).where(isOpenOn(context.actor, change.routes));
	const { before, after, scheduled, repricings } = await effectOf(context, change, open);
	const moved = repricings
		.map(({ trip, next }) => ({ trip, fare: fareOnSale({ ...trip, ...next }) }))
		.filter(({ trip, fare }) => fare !== fareOnSale(trip));
	const names = new Map(change.routes.map((route) => [route.id, routeLabel(route)]));

	const days = [...names]
		.sort(([, one], [, other]) => one.localeCompare(other))
		.flatMap(([routeId, route]) => {
			const tariffs = [tariffOf(before, routeId), tariffOf(after, routeId)] as const;
			const rest = classesOf(...tariffs).length > 1 ? "Other buses" : null;
			return fareShifts(...tariffs, dayOf(context.now)).map(({ bus, ...shift }) => ({
				...shift,
				routeId,
				route,
				buses: bus ? busClassLabel(bus) : rest,
				before: toRupees(shift.before),
				after: toRupees(shift.after),
			}));
		});

	return {
		...NO_EFFECT,
		...reachOf(moved.map(({ trip }) => trip)),
		handSetTripCount: scheduled.filter(
			(trip) => trip.fareSetByHand && routeFareOf(before, trip) !== routeFareOf(after, trip),
		).length,
		trips: moved
			.toSorted((one, other) => one.trip.departAt - other.trip.departAt)
			.slice(0, MOST_LISTED)
			.map(({ trip, fare }) => ({
				id: trip.id,
				route: names.get(trip.routeId) as string,
				departAt: toIso(trip.departAt),
				before: toRupees(fareOnSale(trip)),
				after: toRupees(fare),
			})),
		days,
	};
};

import { dayOf, type Instant } from "@bus-console/domain/calendar";
import type { BodyOf } from "@bus-console/domain/contract/endpoint";
import type { tripEndpoints } from "@bus-console/domain/contract/trips";
import { baseFareOf } from "@bus-console/domain/fares/tariff";
import { type Paise, toPaise } from "@bus-console/domain/money";
import { departureProblem, repeatDays, sameTimeOn } from "@bus-console/domain/trips/schedule";

import type { MemberActor } from "../../platform/access/actors";
import { newId } from "../../platform/database/columns";
import { type Db, only } from "../../platform/database/database";
import { lockOperator } from "../../platform/database/tenancy";
import { readPlan } from "../../1-records/queries/routes";
import { busOnTrip, planOnTrip } from "../../1-records/queries/trips";
import type { TripRow } from "../../1-records/tables/trips";
import { loadTariff } from "../../2-pricing/tariffs";
import { addTrips } from "../../3-trip-changes/change-trips";
import { recordTripFare } from "../fares/history";
import { fareIsTheAdmins, requireOwnDriver, requireSchedulable, usableBus, usableRoute } from "./checks";
import { refuseOverlaps } from "./clashes";

/** Staff may send the route's own fare, which sets nothing by hand. */
const handSetFare = (
	actor: MemberActor,
	rupees: number | null | undefined,
	ownFares: Paise[],
): Paise | undefined => {
	if (rupees == null) return undefined;
	if (actor.role === "admin") return toPaise(rupees);
	if (!ownFares.includes(toPaise(rupees))) throw fareIsTheAdmins();
	return undefined;
};

/** Makes one trip or a whole repeat, earliest first. */
export const scheduleTrips = async (
	db: Db,
	actor: MemberActor,
	input: BodyOf<typeof tripEndpoints.create>,
	now: Instant,
): Promise<TripRow[]> => {
	await lockOperator(db, actor);
	const bus = await usableBus(db, actor, input.busId);
	const route = await usableRoute(db, actor, input.routeId);
	await requireOwnDriver(db, actor, input.driverMemberId);

	const asked = Date.parse(input.departAt);
	const departures = repeatDays(dayOf(asked), input).map((day) => sameTimeOn(day, asked));
	const tariff = await loadTariff(db, actor, route.id, dayOf(asked));
	const routeFareAt = (departAt: Instant): Paise => baseFareOf(tariff, bus, dayOf(departAt));
	const handFare = handSetFare(actor, input.baseFare, [route.fare, routeFareAt(only(departures))]);
	await requireSchedulable(db, actor, departures, {
		problem: departureProblem(only(departures), now),
		laterField: "repeatUntil",
	});

	const plan = await readPlan(db, route.planId);
	const seriesId = departures.length > 1 ? newId() : null;
	const rows = departures.map((departAt) => ({
		id: newId(),
		operatorId: actor.operatorId,
		routeId: route.id,
		...planOnTrip(plan, departAt),
		...busOnTrip(bus),
		driverMemberId: input.driverMemberId ?? null,
		seriesId,
		departAt,
		baseFare: handFare ?? routeFareAt(departAt),
		fareSetByHand: handFare !== undefined,
	}));
	await refuseOverlaps(db, rows);
	const made = await addTrips(db, rows, now);
	if (handFare !== undefined) {
		for (const trip of made)
			await recordTripFare(
				db,
				actor,
				trip,
				{ before: routeFareAt(trip.departAt), after: handFare, isByHand: true },
				now,
			);
	}
	return made;
};

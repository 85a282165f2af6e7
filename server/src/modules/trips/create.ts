import { dayOf, type Instant, MINUTE } from "@bus-console/domain/calendar";
import type { BodyOf } from "@bus-console/domain/contract/endpoint";
import type { tripEndpoints } from "@bus-console/domain/contract/trips";
import { type Paise, toPaise } from "@bus-console/domain/money";
import { repeatDays, sameTimeOn } from "@bus-console/domain/trips/schedule";

import type { MemberActor } from "../../platform/access/actors";
import { lockOperator } from "../../platform/access/tenancy";
import { newId } from "../../platform/database/columns";
import { type Db, only } from "../../platform/database/database";
import { created } from "../../platform/database/records";
import { recordTripFare } from "../fares/history";
import { loadFareBook } from "../fares/trip-fares";
import { stepOfferSwitches } from "../offers/switches";
import { readPlan } from "../routes/queries";
import { fareIsTheAdmins, requireOwnDriver, requireSchedulable, usableBus, usableRoute } from "./checks";
import { refuseOverlaps } from "./clashes";
import { idsOf } from "./queries";
import { type TripRow, trips } from "./tables";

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
	const fareBook = await loadFareBook(db, actor, [route.id], dayOf(asked));
	const routeFareAt = (departAt: Instant): Paise =>
		fareBook.baseFare({ routeId: route.id, bus, travelDate: dayOf(departAt) });
	const handFare = handSetFare(actor, input.baseFare, [route.fare, routeFareAt(only(departures))]);
	await requireSchedulable(db, actor, departures, { now, laterField: "repeatUntil" });

	const plan = await readPlan(db, route.planId);
	const seriesId = departures.length > 1 ? newId() : null;
	const rows = departures.map((departAt) => ({
		id: newId(),
		operatorId: actor.operatorId,
		routeId: route.id,
		planId: plan.id,
		busId: bus.id,
		driverMemberId: input.driverMemberId ?? null,
		seriesId,
		departAt,
		arriveAt: departAt + plan.durationMin * MINUTE,
		travelDate: dayOf(departAt),
		seats: bus.seats,
		baseFare: handFare ?? routeFareAt(departAt),
		fareSetByHand: handFare !== undefined,
		...created(now),
	}));
	await refuseOverlaps(db, rows);
	const made = await db.insert(trips).values(rows).returning();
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
	await stepOfferSwitches(db, actor, idsOf(made), "trip_created", now);
	return made;
};

import { type Day, dayOf, formatClock, instantOn, toIso } from "@bus-console/domain/calendar";
import { day, id } from "@bus-console/domain/contract/fields";
import { repeatFields, type Trip, tripFields } from "@bus-console/domain/contract/trips";
import { repeatProblem } from "@bus-console/domain/trips/schedule";
import type { DefaultValues } from "react-hook-form";
import { z } from "zod";

/** The contract's fields, with the departure split in two. Its day keeps the name, so the server's errors land on it. */
export const tripForm = tripFields
	.extend({
		...repeatFields,
		routeId: z.guid("Choose a route"),
		busId: z.guid("Choose a bus"),
		departAt: day,
		departTime: z.iso.time({ precision: -1, error: "Choose a time" }),
	})
	.superRefine((trip, context) => {
		const problem = day.safeParse(trip.departAt).success && repeatProblem(trip.departAt, trip);
		if (problem) context.addIssue({ code: "custom", ...problem });
	});
export type TripFormValues = z.infer<typeof tripForm>;

export const newTripValues = (
	departAt: Day,
	given: { time?: string; routeId?: string; busId?: string; driverId?: string },
): DefaultValues<TripFormValues> => ({
	routeId: id.safeParse(given.routeId).data,
	busId: id.safeParse(given.busId).data,
	driverMemberId: id.safeParse(given.driverId).data ?? null,
	departAt,
	departTime: tripForm.shape.departTime.safeParse(given.time).data,
	baseFare: null,
	repeatUntil: null,
	repeatWeekdays: null,
	skipDays: null,
});

export const valuesOfTrip = (trip: Trip): TripFormValues => ({
	routeId: trip.routeId,
	busId: trip.busId,
	driverMemberId: trip.driverMemberId,
	departAt: dayOf(Date.parse(trip.departAt)),
	departTime: formatClock(trip.departAt),
	baseFare: trip.fareSetByHand ? trip.baseFare : null,
});

export const tripBody = ({ departTime, ...values }: TripFormValues): Omit<TripFormValues, "departTime"> => ({
	...values,
	departAt: toIso(instantOn(values.departAt, departTime)),
});

/** Only what was changed, so that "this and following" leaves the later trips' other differences alone. */
export const tripChanges = (trip: Trip, values: TripFormValues): Partial<z.infer<typeof tripFields>> => {
	const before: Record<string, unknown> = tripBody(valuesOfTrip(trip));
	return Object.fromEntries(
		Object.entries(tripBody(values)).filter(([name, value]) => value !== before[name]),
	);
};

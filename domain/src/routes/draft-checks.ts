import { z } from "zod";

import { fieldErrorsOf, type FieldErrors } from "../contract/errors";
import { MAX_DURATION_MIN, MAX_HALT_MIN, routeFields, stopInput, stopList } from "../contract/routes";
import { type CityFareEdit, cityFareProblems } from "../fares/cities";
import { type DraftStop, isPlaced } from "./draft";
import { placeWarnings, type PlaceWarning } from "./place-warnings";
import { stopOrderProblems } from "./stops";
import { MINUTES_A_DAY } from "./typed-time";

export interface StopNote {
	/** A gap or a fault prevents saving. A doubt is only pointed out. */
	kind: "no_place" | "no_time" | "fault" | "doubt";
	message: string;
}

const typedMinutes = (min: number, error: string): z.ZodNumber =>
	z.number({ error }).int().min(min, error).max(MAX_DURATION_MIN, "A route takes at most a week");

const HOW_TO_TYPE = "such as 90, 1:30 or 1h 30m";
const ENTER_DURATION = `Press Calculate, or enter a time ${HOW_TO_TYPE}`;

const stopForm = stopInput.pick({ name: true, landmark: true, city: true }).extend({
	// A clock time before the departure is pointed out as a slip, or moves the departure.
	offsetMin: typedMinutes(-MINUTES_A_DAY, `Enter a time ${HOW_TO_TYPE}`).nullable(),
	haltMin: typedMinutes(0, "Enter minutes, such as 20").max(MAX_HALT_MIN, "A halt is at most 12 hours"),
});

/** What is wrong with one stop's own fields. Its place and its time may be left to be worked out. */
export const stopFieldErrors = (stop: DraftStop): FieldErrors => {
	const { error } = stopForm.safeParse(stop);
	return error ? fieldErrorsOf(error) : {};
};

/** For each stop, what keeps the route from being saved. */
const blockingNotes = (stops: readonly DraftStop[]): StopNote[][] => {
	const notes = stops.map((stop) => {
		const { name, landmark } = stopFieldErrors(stop);
		const own: (StopNote | false)[] = [
			!!name && { kind: "fault", message: stop.name ? `The name: ${name.toLowerCase()}` : "Needs a name" },
			!!landmark && { kind: "fault", message: `The landmark: ${landmark.toLowerCase()}` },
			!isPlaced(stop) && { kind: "no_place", message: "Its place has not been looked up yet" },
			stop.offsetMin === null && { kind: "no_time", message: "Needs a time. Type one, or press Calculate" },
		];
		return own.filter((note) => note !== false);
	});
	const problems = stops.length < 2 ? [] : stopOrderProblems({ stops: [...stops], durationMin: Infinity });
	for (const { path, message } of problems) notes[path[1] as number]?.push({ kind: "fault", message });
	return notes;
};

/** Everything to say beside each stop. */
export const stopNotes = (stops: readonly DraftStop[]): StopNote[][] => {
	const notes = blockingNotes(stops);
	for (const { index, message } of placeWarnings(stops)) notes[index]?.push({ kind: "doubt", message });
	return notes;
};

export const describeStop = (
	stops: readonly DraftStop[],
	{ index, message }: Omit<PlaceWarning, "kind">,
): string => `Stop ${index + 1}${stops[index]?.name ? `, ${stops[index].name}` : ""}: ${message}`;

const draftStops = stopList(z.custom<DraftStop>()).superRefine((stops, context) => {
	const notes = blockingNotes(stops);
	const index = notes.findIndex((own) => own.length > 0);
	const first = notes[index]?.[0];
	if (first) context.addIssue({ code: "custom", message: describeStop(stops, { index, ...first }) });
});

/** The route editor's form: the contract's rules, over stops that may be unfinished. */
export const routeForm = routeFields
	.pick({ origin: true, destination: true, nickname: true, usualDeparture: true })
	.extend({
		fare: z.custom<number | null>().pipe(routeFields.shape.fare),
		stops: draftStops,
		cityFares: z.custom<CityFareEdit[]>(),
		distanceKm: z.custom<number | null>().pipe(routeFields.shape.distanceKm.nullable()),
		durationMin: z.custom<number | null>().pipe(typedMinutes(1, ENTER_DURATION).nullable()),
	})
	// Saving estimates these two, so their absence is the problem only once all else is right.
	.superRefine(({ stops, fare, cityFares, distanceKm, durationMin }, context) => {
		const report = (field: string, message: string): void =>
			context.addIssue({ code: "custom", path: [field], message });
		if (context.issues.length > 0) return;
		const [fareProblem] = cityFareProblems(stops, cityFares, fare);
		if (fareProblem) report("cityFares", fareProblem);
		if (distanceKm === null) report("distanceKm", "Enter the distance in km");
		if (durationMin === null) return report("durationMin", ENTER_DURATION);
		for (const { path, message } of stopOrderProblems({ stops, durationMin }))
			if (path[0] === "durationMin") report("durationMin", message);
	});
export type RouteFormInput = z.input<typeof routeForm>;
export type RouteFormOutput = z.output<typeof routeForm>;

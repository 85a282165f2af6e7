import {
	addDays,
	DAY,
	type Day,
	dayOf,
	daysBetween,
	eachDay,
	formatClock,
	formatDay,
	formatInstant,
	HOUR,
	type Instant,
	startOfDay,
	weekdayOf,
} from "../calendar";

export const MAX_REPEAT_DAYS = 90;

export interface Repeat {
	repeatUntil?: Day | null;
	/** Every day, unless given. */
	repeatWeekdays?: number[] | null;
	skipDays?: Day[] | null;
}

export const lastRepeatDay = (firstDay: Day): Day => addDays(firstDay, MAX_REPEAT_DAYS - 1);

/** The days that get a trip. The first day gets one only if the repeat's weekdays include it. */
export const repeatDays = (firstDay: Day, { repeatUntil, repeatWeekdays, skipDays }: Repeat): Day[] => {
	if (!repeatUntil) return [firstDay];
	const lastDay = lastRepeatDay(firstDay);
	return eachDay(firstDay, repeatUntil < lastDay ? repeatUntil : lastDay).filter(
		(day) => (repeatWeekdays?.includes(weekdayOf(day)) ?? true) && !skipDays?.includes(day),
	);
};

/** `departAt`'s time of day, on another day. */
export const sameTimeOn = (day: Day, departAt: Instant): Instant =>
	startOfDay(day) + departAt - startOfDay(dayOf(departAt));

export const repeatProblem = (
	firstDay: Day,
	repeat: Repeat,
): { path: [keyof Repeat]; message: string } | undefined => {
	const atEnd = (message: string): { path: ["repeatUntil"]; message: string } => ({
		path: ["repeatUntil"],
		message,
	});
	const lastDay = lastRepeatDay(firstDay);
	if (!repeat.repeatUntil) return repeat.repeatWeekdays?.length ? atEnd("Choose the last day") : undefined;
	if (repeat.repeatUntil < firstDay) return atEnd("The repeat cannot end before its first day");
	if (repeat.repeatUntil > lastDay)
		return atEnd(
			`A repeat covers at most ${MAX_REPEAT_DAYS} days, so it can run until ${formatDay(lastDay)}`,
		);
	if (repeatDays(firstDay, repeat).length === 0)
		return { path: ["repeatWeekdays"], message: "Choose at least one day for the trip to run" };
	return undefined;
};

/** A new trip may be earlier today, so that a bus that has already left can be entered. */
export const departureProblem = (departAt: Instant, now: Instant): string | undefined =>
	dayOf(departAt) < dayOf(now) ? "The departure must be today or later" : undefined;

/** The next time that the clock shows `departAt`'s time of day. */
const nextTimeAfter = (now: Instant, departAt: Instant): Instant => {
	const today = sameTimeOn(dayOf(now), departAt);
	return today >= now ? today : today + DAY;
};

/** What a departure that has passed may have meant: the next such time, or pm for am if that is still to come today. */
export const timesMeantBy = (departAt: Instant, now: Instant): Instant[] => {
	const afternoon = departAt + 12 * HOUR;
	const mayBePm = afternoon >= now && dayOf(afternoon) === dayOf(departAt);
	return [nextTimeAfter(now, departAt), ...(mayBePm ? [afternoon] : [])];
};

/** A trip that is moved never goes into the past, where it would close with its sales on it. */
export const moveProblem = (departAt: Instant, now: Instant): string | undefined =>
	departAt < now
		? `${formatInstant(departAt)} has passed. The next ${formatClock(departAt)} is on ${formatDay(dayOf(nextTimeAfter(now, departAt)))}`
		: undefined;

/** When one trip of a series moves, a later one takes the new time of day and moves by as many days. */
export const movedWith = (departAt: Instant, move: { from: Instant; to: Instant }): Instant =>
	sameTimeOn(dayOf(departAt + daysBetween(dayOf(move.from), dayOf(move.to)) * DAY), move.to);

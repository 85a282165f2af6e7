import { addDays, type Day, daysBetween, eachDay, formatDay, weekdayOf } from "../calendar";
import { type BusClass, busClassLabel } from "../contract/buses";
import { MAX_FARE } from "../contract/fields";
import { formatPaise, ONE_RUPEE, type Paise, toPaise } from "../money";
import { describeStep, withStep } from "./demand";
import { isSameClass, type Tariff, tariffOn, workOut } from "./tariff";

/** Days in which no rule or bulk change begins or ends, so that the first week stands for all of them. */
interface Stretch {
	from: Day;
	to: Day | null;
	firstWeek: Day[];
}

/** Cuts the whole future into stretches. The last one has no end. */
const stretchesOf = (tariffs: Tariff[], today: Day): Stretch[] => {
	const turns = tariffs
		.flatMap(({ rules, bulkChanges }) => [...rules, ...bulkChanges])
		.flatMap(({ from, to }) => (from && to ? [from, addDays(to, 1)] : []));
	const starts = [...new Set([today, ...turns.filter((day) => day > today)])].sort();
	return starts.map((from, index) => {
		const next = starts[index + 1];
		const length = next ? Math.min(7, daysBetween(from, next)) : 7;
		return { from, to: next ? addDays(next, -1) : null, firstWeek: eachDay(from, addDays(from, length - 1)) };
	});
};

/** Null, for buses without a class fare, then each class that has one in any of the tariffs. */
export const classesOf = (...tariffs: Tariff[]): (BusClass | null)[] => [
	null,
	...tariffs
		.flatMap(({ classFares }) => classFares.map(({ type, ac }) => ({ type, ac })))
		.filter((bus, index, all) => all.findIndex((other) => isSameClass(bus, other)) === index),
];

const HIGHEST = toPaise(MAX_FARE);

/** A sentence about the first fare on these days that would leave the allowed range at any step. */
export const fareProblemOn = (tariff: Tariff, days: Day[]): string | undefined => {
	const classes = classesOf(tariff);
	const [top] = [...tariff.demandSteps].sort((one, other) => other.addPercent - one.addPercent);
	for (const day of days) {
		const daily = tariffOn(tariff, day);
		for (const bus of classes) {
			const working = workOut(daily, bus);
			const exact = [...working.exact, ...(top ? [withStep(working.fare, top)] : [])];
			const index = exact.findIndex((fare) => fare < ONE_RUPEE || fare > HIGHEST);
			if (index < 0) continue;
			const fare = exact[index] as Paise;
			const causes = [...daily.rules, ...daily.bulkChanges]
				.map(({ name }) => `“${name}”`)
				.concat(top ? `the step of ${describeStep(top)}` : [])
				.slice(0, index + 1);
			const limit =
				fare < ONE_RUPEE ? `less than ${formatPaise(ONE_RUPEE)}` : `more than ${formatPaise(HIGHEST)}`;
			return `The ${bus ? `${busClassLabel(bus)} ` : ""}fare on ${formatDay(day)} would be ${formatPaise(fare)} after ${causes.join(" and ")}. A fare cannot be ${limit}.`;
		}
	}
	return undefined;
};

/** Looks at every day from `today` on and every class, whether or not a trip is scheduled yet. */
export const fareProblem = (tariff: Tariff, today: Day): string | undefined =>
	fareProblemOn(
		tariff,
		stretchesOf([tariff], today).flatMap(({ firstWeek }) => firstWeek),
	);

/** Days on which one class's fare moves from one amount to another. */
export interface FareShift {
	from: Day;
	to: Day | null;
	/** Empty when it is every day from `from` to `to`. */
	weekdays: number[];
	bus: BusClass | null;
	before: Paise;
	after: Paise;
}

const shiftsIn = (stretch: Stretch, before: Tariff, after: Tariff): FareShift[] => {
	const classes = classesOf(before, after);
	const groups = new Map<string, Pick<FareShift, "bus" | "before" | "after"> & { days: Day[] }>();
	for (const day of stretch.firstWeek) {
		const [old, next] = [tariffOn(before, day), tariffOn(after, day)];
		classes.forEach((bus, index) => {
			const fares = { before: workOut(old, bus).fare, after: workOut(next, bus).fare };
			const key = `${index} ${fares.before} ${fares.after}`;
			if (fares.before !== fares.after)
				groups.set(key, { bus, ...fares, days: [...(groups.get(key)?.days ?? []), day] });
		});
	}
	// Up to a week reads best as plain dates, and anything longer as weekdays.
	const isShort = stretch.firstWeek.at(-1) === stretch.to;
	return [...groups.values()]
		.flatMap(({ days, ...shift }): FareShift[] =>
			isShort
				? days.map((day) => ({ ...shift, from: day, to: day, weekdays: [] }))
				: [
						{
							...shift,
							from: stretch.from,
							to: stretch.to,
							weekdays: days.length === 7 ? [] : days.map(weekdayOf).sort(),
						},
					],
		)
		.sort((one, other) => daysBetween(other.from, one.from));
};

/** Every difference between two tariffs from `today` on, without end, by date. */
export const fareShifts = (before: Tariff, after: Tariff, today: Day): FareShift[] => {
	const shifts: FareShift[] = [];
	const latest = new Map<string, FareShift>();
	for (const stretch of stretchesOf([before, after], today)) {
		for (const shift of shiftsIn(stretch, before, after)) {
			const key = JSON.stringify([shift.bus, shift.before, shift.after, shift.weekdays]);
			const earlier = latest.get(key);
			if (earlier?.to === addDays(shift.from, -1)) earlier.to = shift.to;
			else {
				latest.set(key, shift);
				shifts.push(shift);
			}
		}
	}
	return shifts;
};

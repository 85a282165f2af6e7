import { MINUTES_A_DAY, parseClock, SLIP_MINUTES, type TypedClock } from "../typed-time";

const NOON = 12 * 60;
/** A "12:15 pm" this soon after the stop before midnight was meant as am. */
const NEAR_MINUTES = 3 * 60;
const AM_OR_PM = "could be am or pm. Add one, or use the 24-hour clock";

/** A spreadsheet turns 21.30 into 21.3, and 0355 into 355. The column as a whole shows which it was. */
export const respelt = (cells: readonly string[]): string[] => {
	const filled = cells.filter(Boolean);
	const areAll = (pattern: RegExp): boolean => filled.every((cell) => pattern.test(cell));
	const [first = ""] = cells;
	if (
		areAll(/^\d{1,2}(\.[0-5]\d?)?$/) &&
		!first.startsWith("0.") &&
		filled.some((cell) => /\.\d\d$/.test(cell))
	)
		return cells.map((cell) => cell && Number(cell).toFixed(2));
	if (areAll(/^[0-2]?\d?[0-5]?\d$/) && first.length >= 3 && filled.some((cell) => cell.length === 4))
		return cells.map((cell) => cell && cell.padStart(4, "0").replace(/^../, "$&:"));
	return [...cells];
};

const couldBeEither = ({ minutes, hasHalf }: TypedClock): boolean =>
	!hasHalf && minutes >= 60 && minutes < NOON + 60;

const wrapped = (minutes: number, span: number): number => ((minutes % span) + span) % span;

/**
 * Each cell as minutes from the first midnight, moving to the next day whenever the clock passes midnight.
 * A cell that cannot be read gives the reason, and an empty one null.
 */
export const readClocks = (cells: readonly string[]): (number | string | null)[] => {
	const clocks = cells.map(parseClock);
	const known = clocks.filter((clock) => clock !== undefined);
	const is24Hour = known.some((clock) => !clock.hasHalf && !couldBeEither(clock));
	const saysHalves = known.some((clock) => clock.hasHalf);

	const follow = (clock: TypedClock, previous: number | undefined): number | string => {
		const isOpen = !is24Hour && couldBeEither(clock);
		if (clock.minutes >= MINUTES_A_DAY) return clock.minutes;
		if (previous === undefined) return isOpen && saysHalves ? AM_OR_PM : clock.minutes;
		// Among times with am and pm, a bare one is the next that the clock shows.
		if (isOpen && saysHalves) return previous + wrapped(clock.minutes - previous, NOON);
		if (clock.days !== undefined) return clock.minutes + clock.days * MINUTES_A_DAY;

		const wait = wrapped(clock.minutes - previous, MINUTES_A_DAY);
		const isTwelve = clock.hasHalf && clock.minutes % NOON < 60;
		if (isTwelve && wait >= NOON && wait < NOON + NEAR_MINUTES)
			return "is over 12 hours after the stop before. Midnight is 12 am, and noon is 12 pm";
		if (wait > MINUTES_A_DAY - SLIP_MINUTES && previous + wait >= MINUTES_A_DAY)
			return "is earlier than the stop before. If it is on the next day, add +1";
		return isOpen && wait >= NOON ? AM_OR_PM : previous + wait;
	};

	let previous: number | undefined;
	return clocks.map((clock, index) => {
		if (!clock) return cells[index] ? "is not a clock time. Write 21:30 or 9:30 pm" : null;
		const at = follow(clock, previous);
		if (typeof at === "number") previous = Math.max(at, previous ?? at);
		return at;
	});
};

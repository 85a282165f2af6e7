import { foldName } from "../words";
import { dialled, phoneNumberOf } from "./phone";

const LONGEST_KEY = 12;
const FEWEST_DIGITS = 4;

const wordsOf = (name: string): string[] =>
	name
		.split(/[\s.,/-]+/)
		.map((word) => foldName(word).slice(0, LONGEST_KEY))
		.filter(Boolean);

/** What finds a passenger: the start of any word of their name, and their whole number or its last four to six digits. */
export const passengerKeys = (name: string | null, phone: string | null): string[] => [
	...new Set([
		...wordsOf(name ?? "").flatMap((word) =>
			[...word].map((_, last, letters) => letters.slice(0, last + 1).join("")),
		),
		...(phone ? [phone, ...[0, 1, 2].map((more) => phone.slice(-FEWEST_DIGITS - more))] : []),
	]),
];

/** The keys that a passenger must all have to match what was typed. */
export const keysWanted = (typed: string): string[] => {
	const digits = dialled(typed);
	return /^\+?\d+$/.test(digits) ? [phoneNumberOf(digits) ?? digits] : wordsOf(typed);
};

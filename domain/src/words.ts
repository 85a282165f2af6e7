import { formatCount } from "./money";

/** "1 seat", "3 seats" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
	`${formatCount(count)} ${count === 1 ? one : many}`;

/** A name without case, Latin accents, spaces or punctuation, for matching. */
export const foldName = (name: string): string =>
	name
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, "");

/** A number as people type it ("₹1,250.50", "Rs. 900", "40 %"), or NaN. */
export const parseTypedNumber = (typed: string): number => {
	const digits = typed.replace(/₹|\brs\.?|\binr|\/-|%|\s/gi, "").replace("−", "-");
	// A comma groups digits. "12,5" is neither grouped nor clearly a decimal, so it is refused.
	return /^[+-]?(\d+|\d{1,3}(,\d{2,3})*,\d{3})?(\.\d*)?$/.test(digits) && /\d/.test(digits)
		? Number(digits.replace(/,/g, ""))
		: NaN;
};

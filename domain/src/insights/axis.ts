const SECTIONS = 4;
const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Round whole marks from 0 that reach `highest`. */
export const axisTicks = (highest: number): number[] => {
	const least = Math.max(1, highest / SECTIONS);
	const magnitude = 10 ** Math.floor(Math.log10(least));
	const step =
		ROUND_STEPS.map((factor) => factor * magnitude).find((size) => size >= least && Number.isInteger(size)) ??
		10 * magnitude;
	return Array.from({ length: SECTIONS + 1 }, (_, index) => index * step);
};

const SCALES = [
	{ size: 1_00_00_000, suffix: "Cr" },
	{ size: 1_00_000, suffix: "L" },
	{ size: 1000, suffix: "k" },
];

/** "2.5L" for 2,50,000. */
export const formatCompact = (value: number): string => {
	const { size, suffix } = SCALES.find((scale) => value >= scale.size) ?? { size: 1, suffix: "" };
	return `${Number((value / size).toFixed(2))}${suffix}`;
};

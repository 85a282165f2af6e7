/** `values` must not be empty. Without weights, each counts the same. */
export const median = (values: number[], weights?: number[]): number => {
	const sorted = values
		.map((value, index) => ({ value, weight: weights?.[index] ?? 1 }))
		.sort((a, b) => a.value - b.value);
	const half = sorted.reduce((sum, { weight }) => sum + weight, 0) / 2;
	let below = 0;
	const middle = sorted.findIndex(({ weight }) => (below += weight) >= half);
	const { value } = sorted[middle]!;
	return below === half ? (value + (sorted[middle + 1]?.value ?? value)) / 2 : value;
};

export const mean = (values: number[], weights?: number[]): number => {
	let [sum, total] = [0, 0];
	values.forEach((value, index) => {
		sum += value * (weights?.[index] ?? 1);
		total += weights?.[index] ?? 1;
	});
	return sum / total;
};

export const clamp = (value: number, least: number, most: number): number =>
	Math.max(least, Math.min(most, value));

/** Pulls outliers in to three median deviations, so that one breakdown cannot drag an average. */
export const withoutExtremes = (values: number[], weights: number[]): number[] => {
	const middle = median(values, weights);
	const deviations = values.map((value) => Math.abs(value - middle));
	const limit = 3 * median(deviations, weights);
	return values.map((value) => clamp(value, middle - limit, middle + limit));
};

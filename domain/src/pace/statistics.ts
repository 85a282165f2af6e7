export const sumOf = <Item>(items: readonly Item[], valueOf: (item: Item) => number): number =>
	items.reduce((sum, item) => sum + valueOf(item), 0);

export const meanOf = <Item>(items: readonly Item[], valueOf: (item: Item) => number): number =>
	sumOf(items, valueOf) / items.length;

export const ascending = (values: number[]): number[] => values.sort((a, b) => a - b);

/** The value below which `share` of the sorted values lie, between two of them if need be. */
export const quantile = (sorted: readonly number[], share: number): number => {
	const place = share * (sorted.length - 1);
	const below = Math.floor(place);
	return sorted[below]! + (place - below) * (sorted[Math.ceil(place)]! - sorted[below]!);
};

/** Widens a normal quantile `z` to Student's, for a spread estimated with few degrees of freedom (Cornish–Fisher). */
export const widened = (z: number, freedom: number): number =>
	z + (z ** 3 + z) / (4 * freedom) + (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * freedom ** 2);

export const groupBy = <Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> => {
	const groups = new Map<Key, Item[]>();
	for (const item of items) {
		const key = keyOf(item);
		if (!groups.get(key)?.push(item)) groups.set(key, [item]);
	}
	return groups;
};

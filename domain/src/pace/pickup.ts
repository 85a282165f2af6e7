import { sumOf } from "./statistics";

/** One past trip at some moment: the seats that it had sold, and its pickup, the seats that it went on to sell. */
export interface Pickup {
	sold: number;
	pickup: number;
}

/** Trips summed up: `sold` and `pickup` are their means, and the rest are sums about those means. */
export interface PickupGroup extends Pickup {
	count: number;
	soldSquares: number;
	products: number;
	pickupSquares: number;
}

export const emptyGroup = (): PickupGroup => ({
	count: 0,
	sold: 0,
	pickup: 0,
	soldSquares: 0,
	products: 0,
	pickupSquares: 0,
});

/** Welford's method, which needs one pass and keeps no trip. */
export const addToGroup = (group: PickupGroup, sold: number, pickup: number): void => {
	const soldGap = sold - group.sold;
	const pickupGap = pickup - group.pickup;
	group.count++;
	group.sold += soldGap / group.count;
	group.pickup += pickupGap / group.count;
	group.soldSquares += soldGap * (sold - group.sold);
	group.products += soldGap * (pickup - group.pickup);
	group.pickupSquares += pickupGap * (pickup - group.pickup);
};

export const groupOf = (trips: readonly Pickup[]): PickupGroup => {
	const group = emptyGroup();
	for (const { sold, pickup } of trips) addToGroup(group, sold, pickup);
	return group;
};

/** The variance within the groups of `ofSold` × seats sold + `ofPickup` × pickup. */
export const varianceWithin = (
	groups: readonly PickupGroup[],
	ofSold: number,
	ofPickup: number,
	freedom: number,
): number =>
	Math.max(
		0,
		sumOf(
			groups,
			(group) =>
				ofSold ** 2 * group.soldSquares +
				2 * ofSold * ofPickup * group.products +
				ofPickup ** 2 * group.pickupSquares,
		),
	) / freedom;

/** Parallel lines of pickup against seats sold, one through each group, fitted by least squares. */
export interface PickupLines {
	slope: number;
	/** The variance of one trip about its line, and of the slope. */
	variance: number;
	slopeVariance: number;
	freedom: number;
}

export const fitLines = (groups: readonly PickupGroup[]): PickupLines => {
	const soldSquares = sumOf(groups, (group) => group.soldSquares);
	const slope = soldSquares === 0 ? 0 : sumOf(groups, (group) => group.products) / soldSquares;
	const freedom = Math.max(1, sumOf(groups, ({ count }) => count - 1) - 1);
	const variance = varianceWithin(groups, -slope, 1, freedom);
	return { slope, variance, slopeVariance: soldSquares === 0 ? 0 : variance / soldSquares, freedom };
};

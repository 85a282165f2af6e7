import { meanOf, sumOf } from "./statistics";

/** One past trip at some moment: the seats that it had sold, and its pickup, the seats that it went on to sell. */
export interface Pickup {
	sold: number;
	pickup: number;
}

/** Parallel lines of pickup against seats sold, one through each group, fitted by least squares. */
export interface PickupLines {
	slope: number;
	/** The variance of one trip about its line, and of the slope. */
	variance: number;
	slopeVariance: number;
	freedom: number;
}

export const centreOf = (group: readonly Pickup[]): Pickup => ({
	sold: meanOf(group, ({ sold }) => sold),
	pickup: meanOf(group, ({ pickup }) => pickup),
});

export const fitLines = (groups: readonly (readonly Pickup[])[]): PickupLines => {
	let [soldSquares, products, pickupSquares] = [0, 0, 0];
	for (const group of groups) {
		const centre = centreOf(group);
		for (const { sold, pickup } of group) {
			soldSquares += (sold - centre.sold) ** 2;
			products += (sold - centre.sold) * (pickup - centre.pickup);
			pickupSquares += (pickup - centre.pickup) ** 2;
		}
	}
	const slope = soldSquares === 0 ? 0 : products / soldSquares;
	const freedom = Math.max(1, sumOf(groups, (group) => group.length - 1) - 1);
	const variance = Math.max(0, pickupSquares - slope * products) / freedom;
	return { slope, variance, slopeVariance: soldSquares === 0 ? 0 : variance / soldSquares, freedom };
};

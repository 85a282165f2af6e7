import type { Instant } from "../calendar";

/** Milliseconds before departure. It is negative once the bus has left. */
export type Lead = number;

/** How a trip filled: from `leads[i]` on, `sold[i]` seats were sold. Leads fall. */
export interface Curve {
	leads: Lead[];
	sold: number[];
}

export type Sale = readonly [bookedAt: Instant, cancelledAt: Instant | null, seats: number];

/** A cancelled booking counts for as long as it stood, as it did on the screen at the time. */
export const curveOf = (departAt: Instant, sales: readonly Sale[]): Curve => {
	const changes: [at: Instant, seats: number][] = [];
	for (const [bookedAt, cancelledAt, seats] of sales) {
		changes.push([bookedAt, seats]);
		if (cancelledAt !== null) changes.push([cancelledAt, -seats]);
	}
	const curve: Curve = { leads: [], sold: [] };
	let sold = 0;
	for (const [at, seats] of changes.sort(([a], [b]) => a - b)) {
		if (curve.leads.at(-1) !== departAt - at) curve.leads.push(departAt - at);
		curve.sold[curve.leads.length - 1] = sold += seats;
	}
	return curve;
};

export const soldAt = ({ leads, sold }: Curve, lead: Lead): number => {
	let [low, high] = [0, leads.length];
	while (low < high) {
		const middle = (low + high) >> 1;
		if (leads[middle]! >= lead) low = middle + 1;
		else high = middle;
	}
	return low === 0 ? 0 : sold[low - 1]!;
};

export const finalSeats = ({ sold }: Curve): number => sold.at(-1) ?? 0;

/** When the bus first had every seat sold, if it ever did. */
export const fullFrom = ({ leads, sold }: Curve, seats: number): Lead | undefined =>
	leads[sold.findIndex((count) => count >= seats)];

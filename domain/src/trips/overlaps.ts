import type { Instant } from "../calendar";

export const RESOURCES = ["bus", "driver"] as const;
export type Resource = (typeof RESOURCES)[number];

/** A scheduled or running trip's hold on its bus and driver. */
export interface Duty {
	id: string;
	busId: string;
	driverMemberId: string | null;
	departAt: Instant;
	arriveAt: Instant;
}

export interface Overlap<D extends Duty> {
	resource: Resource;
	duty: D;
	other: D;
}

type Span = Pick<Duty, "departAt" | "arriveAt">;

/** A bus may leave on the minute that it arrives. */
export const overlapInTime = (a: Span, b: Span): boolean =>
	a.departAt < b.arriveAt && b.departAt < a.arriveAt;

const holderOf = (duty: Duty, resource: Resource): string | null =>
	resource === "bus" ? duty.busId : duty.driverMemberId;

/** Where the `proposed` duties overlap each other or an `existing` one, earliest first. `duty` is always a proposed one. */
export const findOverlaps = <D extends Duty>(proposed: D[], existing: D[]): Overlap<D>[] => {
	const proposedIds = new Set(proposed.map(({ id }) => id));
	const timeline = [...proposed, ...existing.filter(({ id }) => !proposedIds.has(id))].sort(
		(a, b) => a.departAt - b.departAt,
	);
	const underWay = new Map<string, D[]>();
	const overlaps: Overlap<D>[] = [];
	for (const next of timeline) {
		for (const resource of RESOURCES) {
			const holder = holderOf(next, resource);
			if (holder === null) continue;
			const earlier = (underWay.get(resource + holder) ?? []).filter((duty) => overlapInTime(duty, next));
			underWay.set(resource + holder, [...earlier, next]);
			for (const other of earlier) {
				if (proposedIds.has(next.id)) overlaps.push({ resource, duty: next, other });
				else if (proposedIds.has(other.id)) overlaps.push({ resource, duty: other, other: next });
			}
		}
	}
	return overlaps;
};

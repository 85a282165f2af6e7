import fc from "fast-check";
import { expect, test } from "vitest";

import { findOverlaps } from "./overlaps";

test("the sweep finds exactly the overlaps that comparing every pair finds", () => {
	const draft = fc.record({
		busId: fc.constantFrom("a", "b", "c"),
		driverMemberId: fc.constantFrom("a", "b", null),
		departAt: fc.nat(30),
		length: fc.integer({ min: 1, max: 12 }),
		isProposed: fc.boolean(),
	});
	const named = (resource: string, ...ids: string[]) => [resource, ...ids.sort()].join();
	fc.assert(
		fc.property(fc.array(draft, { maxLength: 14 }), (drafts) => {
			const duties = drafts.map((duty, index) => ({
				...duty,
				id: `${index}`,
				arriveAt: duty.departAt + duty.length,
			}));
			const expected = duties.flatMap((a, index) =>
				duties
					.slice(index + 1)
					.filter(
						(b) =>
							(a.isProposed || b.isProposed) &&
							Math.max(a.departAt, b.departAt) < Math.min(a.arriveAt, b.arriveAt),
					)
					.flatMap((b) => [
						...(a.busId === b.busId ? [named("bus", a.id, b.id)] : []),
						...(a.driverMemberId && a.driverMemberId === b.driverMemberId
							? [named("driver", a.id, b.id)]
							: []),
					]),
			);
			const found = findOverlaps(
				duties.filter((duty) => duty.isProposed),
				duties,
			);
			expect(found.map(({ resource, duty, other }) => named(resource, duty.id, other.id)).sort()).toEqual(
				expected.sort(),
			);
			expect(found.every(({ duty }) => duty.isProposed)).toBe(true);
		}),
		{ seed: 2, numRuns: 300 },
	);
});

import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { isSame, merge } from "./merge";

const stop = (id, fields = {}) => ({ id, name: id, landmark: "", ...fields });
const numbered = (stops) => stops.map((item, order) => ({ ...item, order }));
const [a, b, c, d] = ["a", "b", "c", "d"].map((id) => stop(id));
const joined = (base, mine, theirs, winner = "mine") => merge({ base, mine, theirs }, { winner });
const ids = ({ merged }) => merged.map(({ id }) => id).join("");

describe("edits that do not meet", () => {
	test("a landmark joins another person's new stop and fare", () => {
		const base = { fare: 900, stops: numbered([a, b, c]) };
		const mine = { fare: 900, stops: numbered([a, b, { ...c, landmark: "Gate 2" }]) };
		const theirs = { fare: 950, stops: numbered([a, d, b, c]) };
		expect(joined(base, mine, theirs)).toMatchObject({
			merged: { fare: 950, stops: [a, d, b, { ...c, landmark: "Gate 2" }] },
			clashes: [],
		});
	});

	test("two fields of one stop, including one that no stop had", () => {
		const { merged } = joined([a, b], [a, { ...b, haltMin: 10 }], [a, { ...b, city: "Hosur" }]);
		expect(merged[1]).toEqual({ ...b, haltMin: 10, city: "Hosur" });
	});

	test("a stop can be removed although the other's new stop renumbered it", () => {
		const result = joined(numbered([a, b, c]), numbered([a, c]), numbered([d, a, b, c]));
		expect([ids(result), result.clashes]).toEqual(["dac", []]);
	});

	test("a new order keeps the other's new stop after the one it followed", () => {
		expect(ids(joined([a, b, c], [a, c, b], [a, b, c, d]))).toBe("acdb");
	});

	test("cells of a table, and boxes of a row", () => {
		expect(joined({}, { a: { b: 1 } }, { a: { c: 2 } }).merged).toEqual({ a: { b: 1, c: 2 } });
		const cleared = joined({ a: { b: 1 } }, {}, { a: { b: 1, c: 2 } });
		expect(cleared).toStrictEqual({ merged: { a: { c: 2 } }, clashes: [] });
		const row = { base: [null, null], mine: [700, null], theirs: [null, 800] };
		expect(merge(row, { winner: "mine", isRowOfFields: () => true }).merged).toEqual([700, 800]);
	});

	test("the same change by both, and an empty field however it is held", () => {
		expect(joined({ x: 1, y: null }, { x: 2, y: "" }, { x: 2, y: "set" })).toEqual({
			merged: { x: 2, y: "set" },
			clashes: [],
		});
	});
});

describe("clashes", () => {
	test("give both values and the item, and only they go to the winner", () => {
		const mine = [{ ...a, landmark: "Mine" }, stop("b", { name: "B" })];
		const { merged, clashes } = joined([a, b], mine, [{ ...a, landmark: "Theirs" }, b], "theirs");
		expect(clashes).toEqual([{ path: ["a", "landmark"], item: mine[0], mine: "Mine", theirs: "Theirs" }]);
		expect(merged).toEqual([{ ...a, landmark: "Theirs" }, mine[1]]);
	});

	test("a stop that one removed and the other changed", () => {
		const theirs = [a, { ...b, landmark: "Depot" }, c];
		expect(joined([a, b, c], [a, c], theirs).clashes).toMatchObject([{ path: ["b"], mine: undefined }]);
		expect(ids(joined([a, b, c], [a, c], theirs))).toBe("ac");
		expect(ids(joined([a, b, c], [a, c], theirs, "theirs"))).toBe("abc");
	});

	test("two new orders, and a list that one replaced whole", () => {
		expect(joined([a, b, c], [b, a, c], [a, c, b]).clashes).toHaveLength(1);
		const replaced = joined([a, b], [c, d], [a, stop("e"), b]);
		expect([ids(replaced), replaced.clashes.length]).toEqual(["cd", 1]);
	});

	test("a list of choices is one value, since an empty one can mean all", () => {
		expect(joined(["x", "y"], ["x"], ["y"])).toMatchObject({ merged: ["x"], clashes: [{ theirs: ["y"] }] });
	});
});

test("without a clash, every stop that either added or changed is kept, once, and none that either removed", () => {
	const base = [..."abcdef"].map((id) => stop(id));
	const edits = (who) =>
		fc
			.array(fc.constantFrom("keep", "keep", "keep", "change", "remove", "add"), {
				minLength: 6,
				maxLength: 6,
			})
			.map((steps) =>
				base.flatMap(
					(item, index) =>
						({ keep: [item], change: [{ ...item, [who]: 1 }], remove: [], add: [item, stop(who + index)] })[
							steps[index]
						],
				),
			);
	const holds = (mine, theirs) => {
		const { merged, clashes } = joined(base, mine, theirs);
		fc.pre(clashes.length === 0);
		for (const [side, other] of [
			[mine, theirs],
			[theirs, mine],
		]) {
			const kept = side.filter(({ id }) => id.length > 1 || other.some((item) => item.id === id));
			expect(merged.filter(({ id }) => side.some((item) => item.id === id))).toMatchObject(kept);
		}
		expect(isSame(joined(base, merged, theirs).merged, merged)).toBe(true);
	};
	fc.assert(fc.property(edits("mine"), edits("theirs"), holds), { seed: 12, numRuns: 300 });
});

describe("tied fields", () => {
	const base = { name: "Diwali", type: "flat", value: 50 };
	const tied = (mine, theirs, winner = "mine") =>
		merge(
			{ base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } },
			{ winner, tiedFields: [["type", "value"]] },
		);

	test("one person's ₹80 never meets another's percent", () => {
		const [mine, theirs] = [{ value: 80 }, { name: "Deepavali", type: "percent", value: 10 }];
		expect(tied(mine, theirs)).toMatchObject({
			merged: { name: "Deepavali", type: "flat", value: 80 },
			clashes: [
				{ path: ["type"], mine: "flat", theirs: "percent" },
				{ path: ["value"], mine: 80, theirs: 10 },
			],
		});
		expect(tied(mine, theirs, "theirs").merged).toEqual(theirs);
		expect(tied(mine, { type: "percent" }).merged).toMatchObject({ type: "flat", value: 80 });
	});

	test("raise no question when only one person changed them, or both alike", () => {
		const percent = { type: "percent", value: 10 };
		for (const mine of [{}, percent])
			expect(tied({ ...mine, name: "Holi" }, percent)).toEqual({
				merged: { ...percent, name: "Holi" },
				clashes: [],
			});
	});
});

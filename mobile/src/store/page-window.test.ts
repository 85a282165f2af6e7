import { pagesAround, rowsOf, upToLastPage } from "./page-window";

const pages = (count, rows = 50) =>
	Array.from({ length: count }, (_, page) => ({ rows, nextCursor: `after ${page}` }));
const LAST = { rows: 7, nextCursor: null };

test.each([
	["nothing more at the top", 0, pages(1), []],
	["the next page before the end comes into view", 30, pages(1), [1]],
	["three pages, however far down", 9990, pages(200), [198, 199, 200]],
	["earlier pages on the way back up", 5000, pages(200), [98, 99, 100]],
	["nothing past the last page", 56, [...pages(1), LAST], [1]],
	["the page after one that came back empty", 49, [...pages(1), ...pages(1, 0)], [1, 2]],
])("a list reads %s", (_what, row, marks, expected) => {
	expect(
		pagesAround(row, marks)
			.filter(Boolean)
			.sort((a, b) => a - b),
	).toEqual(expected);
});

test("a page keeps its slot as the window slides", () => {
	expect(pagesAround(250, pages(9)).indexOf(5)).toBe(pagesAround(350, pages(9)).indexOf(5));
});

test("pages that are not held keep their places, up to the list's present end", () => {
	const marks = upToLastPage([...pages(2, 2), LAST, ...pages(3)]);
	const held = new Map([
		[0, ["a", "b"]],
		[2, ["e"]],
	]);
	expect(rowsOf(marks, held)).toEqual(["a", "b", undefined, undefined, "e"]);
});

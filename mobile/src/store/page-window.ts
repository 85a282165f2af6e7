import type { Page } from "@bus-console/domain/contract/paging";

/** All that is kept of a page that has scrolled far out of view. */
export interface PageMark {
	rows: number;
	nextCursor: string | null;
}

/** How many pages a list holds besides its first. */
const WINDOW_PAGES = 3;
const ROWS_AHEAD = 20;

export const markOf = ({ items, nextCursor }: Page<unknown>): PageMark => ({
	rows: items.length,
	nextCursor,
});

/** A list can have become shorter since its later pages were read. */
export const upToLastPage = (marks: PageMark[]): PageMark[] => {
	const last = marks.findIndex(({ nextCursor }) => nextCursor === null);
	return last < 0 ? marks : marks.slice(0, last + 1);
};

/**
 * The number of the page that each slot of the window holds while `row` is in view. The first page, number 0, is
 * in none. A page keeps its slot as the window slides.
 */
export const pagesAround = (row: number, marks: PageMark[]): (number | undefined)[] => {
	let end = 0;
	const reached = marks.findIndex(({ rows, nextCursor }) => (end += rows) > row + ROWS_AHEAD || !nextCursor);
	const furthest = reached < 0 ? marks.length : reached;
	const slots = Array<number | undefined>(WINDOW_PAGES).fill(undefined);
	for (let page = Math.max(1, furthest - WINDOW_PAGES + 1); page <= furthest; page++)
		slots[page % WINDOW_PAGES] = page;
	return slots;
};

/** Every row reached so far, with a blank for each one whose page is not held. */
export const rowsOf = <Item>(marks: PageMark[], held: Map<number, Item[]>): (Item | undefined)[] =>
	marks.flatMap(({ rows }, page) => held.get(page) ?? Array<undefined>(rows).fill(undefined));

import { admitNewConnections } from "./new-connections";

/** A request takes a turn of the event loop to arrive, and one more for each batch that it joins. */
const TURNS_FOR_A_REQUEST = 8;
/** Under a steady stream of positions every turn is busy, and the long work must still get its share. */
const LONGEST_PAUSE_MS = 50;

/** Lets waiting requests run to their end. The embedded database answers on this thread, so long work must call this. */
export const giveWay = async (): Promise<void> => {
	const until = performance.now() + LONGEST_PAUSE_MS;
	for (let turn = 0; turn < TURNS_FOR_A_REQUEST && performance.now() < until; turn++)
		await admitNewConnections();
};

/** Repeats `slice` while it says that work is left, letting requests in between. */
export const inSlices = async (slice: () => Promise<boolean>): Promise<void> => {
	while (await slice()) await giveWay();
};

/** Works through the items in order, letting requests in between. */
export const eachInTurn = async <Item>(
	items: Iterable<Item>,
	work: (item: Item) => Promise<unknown>,
): Promise<void> => {
	let isFirst = true;
	for (const item of items) {
		if (!isFirst) await giveWay();
		isFirst = false;
		await work(item);
	}
};

export const slicesOf = <Item>(items: readonly Item[], size: number): Item[][] =>
	Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
		items.slice(index * size, (index + 1) * size),
	);

export const eachSlice = <Item>(
	items: readonly Item[],
	size: number,
	work: (slice: Item[]) => Promise<unknown>,
): Promise<void> => eachInTurn(slicesOf(items, size), work);

/** Keys and indexes, from the top of the values down to one of them. */
export type Path = readonly (string | number)[];

type Fields = Record<string, unknown>;
type Item = Fields & { id: string };

/** One value as it was opened, as this person left it, and as the other person saved it. */
export interface Versions<Value = unknown> {
	base: Value;
	mine: Value;
	theirs: Value;
}

/** A value that both people changed, differently. A removed item is `undefined`. */
export interface Clash {
	path: Path;
	/** The item of a list that holds the value, or is it. */
	item?: Fields;
	mine: unknown;
	theirs: unknown;
	/** A field that is tied to this one differs too, so the two values may be in different units. */
	isPartOfMore?: boolean;
}

export interface MergeRules {
	/** Whose value is taken in a clash. */
	winner: "mine" | "theirs";
	/** True for a list that is a fixed row of separate fields. Any other list without ids is one value. */
	isRowOfFields?(path: Path): boolean;
	/** Fields that make sense only together, such as an amount and its unit. They are never taken from both people. */
	tiedFields?: readonly (readonly string[])[];
}

/** An item's `order` only repeats its place in the list, so a change of it is nobody's edit. */
const PLACE_FIELD = "order";

const isFields = (value: unknown): value is Fields =>
	typeof value === "object" && value !== null && !Array.isArray(value);
const isItemList = (value: unknown): value is Item[] =>
	Array.isArray(value) && value.every((item) => isFields(item) && typeof item.id === "string");
const keysOf = (...all: object[]): string[] => [...new Set(all.flatMap((fields) => Object.keys(fields)))];
const idsOf = (items: Item[]): string[] => items.map(({ id }) => id);

/** Equal in content. A form holds an empty field as null, undefined or "", so these are alike. */
export const isSame = (a: unknown, b: unknown): boolean => {
	if (Array.isArray(a) && Array.isArray(b))
		return a.length === b.length && a.every((value, index) => isSame(value, b[index]));
	if (isFields(a) && isFields(b))
		return keysOf(a, b).every((key) => (key === PLACE_FIELD && "id" in a) || isSame(a[key], b[key]));
	return Object.is(a ?? "", b ?? "");
};

const partOf = (whole: unknown, key: string | number): unknown => (whole as Fields | undefined)?.[key];

/** The tied fields in which two people differ, if each has changed one of them. */
const disputedAmong = (tied: readonly string[], { base, mine, theirs }: Versions): string[] => {
	const differing = (a: unknown, b: unknown): string[] =>
		tied.filter((key) => !isSame(partOf(a, key), partOf(b, key)));
	return [mine, theirs].every((side) => differing(side, base).length > 0) ? differing(mine, theirs) : [];
};

/** The ids of `items` in order, and each that only `other` has after the one that it follows there. */
const joinedIds = (items: Item[], other: Item[]): string[] => {
	const ids = idsOf(items);
	let next = 0;
	for (const { id } of other) {
		const place = ids.indexOf(id);
		if (place >= 0) next = place + 1;
		else ids.splice(next++, 0, id);
	}
	return ids;
};

/** Joins two people's edits of the same values: objects field by field, and lists of items with ids item by item. */
export const merge = <Values>(
	versions: Versions<Values>,
	{ winner, isRowOfFields, tiedFields = [] }: MergeRules,
): { merged: Values; clashes: Clash[] } => {
	const clashes: Clash[] = [];
	const clash = ({ mine, theirs }: Versions, path: Path, item?: Fields, isPartOfMore?: boolean): unknown => {
		clashes.push({ path, item, mine, theirs, isPartOfMore });
		return winner === "mine" ? mine : theirs;
	};

	const mergeItems = (lists: Versions<Item[]>, path: Path): unknown => {
		const byId = (items: Item[]): Map<string, Item> => new Map(items.map((item) => [item.id, item]));
		const [base, mine, theirs] = [byId(lists.base), byId(lists.mine), byId(lists.theirs)];
		// A list that was replaced whole, as by an import, has no items in common to join.
		const isReplaced = (side: Map<string, Item>): boolean =>
			base.size > 0 && side.size > 0 && !lists.base.some(({ id }) => side.has(id));
		if (isReplaced(mine) || isReplaced(theirs)) return clash(lists, path);

		const orderOf = (items: Item[]): string[] =>
			idsOf(items).filter((id) => base.has(id) && mine.has(id) && theirs.has(id));
		const hasMoved = (items: Item[]): boolean => !isSame(orderOf(items), orderOf(lists.base));
		let leader: MergeRules["winner"] = hasMoved(lists.mine) ? "mine" : "theirs";
		if (
			hasMoved(lists.mine) &&
			hasMoved(lists.theirs) &&
			!isSame(orderOf(lists.mine), orderOf(lists.theirs))
		) {
			clash(lists, path);
			leader = winner;
		}
		const follower = lists[leader === "mine" ? "theirs" : "mine"];
		return joinedIds(lists[leader], follower).flatMap((id) => {
			const item = { base: base.get(id), mine: mine.get(id), theirs: theirs.get(id) };
			return mergeValue(item, [...path, id], item.mine ?? item.theirs) ?? [];
		});
	};

	const mergeValue = (value: Versions, path: Path, item?: Fields): unknown => {
		const { base, mine, theirs } = value;
		if (isSame(mine, base) || isSame(mine, theirs)) return theirs;
		if (isSame(theirs, base)) return mine;
		const mergeAt = (key: string | number): unknown => {
			const part = { base: partOf(base, key), mine: partOf(mine, key), theirs: partOf(theirs, key) };
			if (item && key === PLACE_FIELD) return part.theirs;
			const disputed = disputedAmong(tiedFields.find((keys) => keys.includes(String(key))) ?? [], value);
			return disputed.includes(String(key))
				? clash(part, [...path, key], item, disputed.length > 1)
				: mergeValue(part, [...path, key], item);
		};
		// A table has no row for a pickup without fares, so a row that is gone is one whose cells are.
		const [myFields, theirFields] = item ? [mine, theirs] : [mine ?? {}, theirs ?? {}];
		if (isFields(myFields) && isFields(theirFields) && mine !== null && theirs !== null) {
			const fields = keysOf(myFields, theirFields).map((key) => [key, mergeAt(key)]);
			return Object.fromEntries(fields.filter(([, field]) => field !== undefined));
		}
		if (isItemList(base) && isItemList(mine) && isItemList(theirs))
			return mergeItems({ base, mine, theirs }, path);
		const isRow = [base, mine, theirs].every(
			(list) => Array.isArray(list) && list.length === (mine as unknown[] | undefined)?.length,
		);
		if (isRow && isRowOfFields?.(path)) return (mine as unknown[]).map((_, index) => mergeAt(index));
		return clash(value, path, item);
	};

	return { merged: mergeValue(versions, []) as Values, clashes };
};

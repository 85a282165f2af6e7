import type { Page } from "@bus-console/domain/contract/paging";

export const everyPage = async <Item>(read: (cursor: string | undefined) => Promise<Page<Item>>) => {
	const items: Item[] = [];
	for (let cursor: string | null | undefined; cursor !== null;) {
		const page = await read(cursor);
		items.push(...page.items);
		cursor = page.nextCursor;
	}
	return items;
};

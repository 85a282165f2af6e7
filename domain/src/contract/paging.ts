import { z } from "zod";

import { instant, queryNumber } from "./fields";

export const pageQuery = z.object({
	cursor: z.string().max(2000).optional(),
	limit: queryNumber(1, 500).default(50),
	updatedSince: instant.optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
	z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** A list that is short by nature and comes whole. */
export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

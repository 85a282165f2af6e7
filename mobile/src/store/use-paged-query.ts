import type { Endpoint, ReplyOf, RequestOf } from "@bus-console/domain/contract/endpoint";
import type { Page } from "@bus-console/domain/contract/paging";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useMemo, useState } from "react";

import { type ApiRequest, requestFor } from "@/services/api-client.service";
import type { Loadable, Paged } from "@/services/loadable";

import { api, type LaterPage } from "./api";
import { markOf, type PageMark, pagesAround, rowsOf, upToLastPage } from "./page-window";
import { USUAL_POLL_MS, useIsInView, useIsWatched, useKeptCurrent } from "./use-kept-current";

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** So that the screen is not drawn again for every row that passes. */
const ROW_STEP = 10;

/** Reads to the last page, for pickers that need every choice. */
export const useWholeList = <E extends Endpoint>(
	endpoint: E,
	request: RequestOf<E>,
): ItemOf<E>[] | undefined => {
	const result = api.useReadPagesInfiniteQuery(requestFor(endpoint, request));
	const { currentData, isFetching, isError, hasNextPage, fetchNextPage } = result;
	useKeptCurrent(useIsInView(), result);
	useEffect(() => {
		if (hasNextPage && !isFetching && !isError) void fetchNextPage();
	}, [hasNextPage, isFetching, isError, fetchNextPage]);
	return useMemo(() => currentData?.pages.flatMap((page) => page.items as ItemOf<E>[]), [currentData]);
};

const useLaterPage = (
	list: ApiRequest | null,
	number: number | undefined,
	marks: PageMark[],
	{ isInView, pollingInterval }: { isInView: boolean; pollingInterval: number },
): Loadable<LaterPage> => {
	const cursor = number && marks[number - 1]?.nextCursor;
	const result = api.useReadLaterPageQuery(list && number && cursor ? { list, number, cursor } : skipToken, {
		pollingInterval,
	});
	// A new row above gives the page a new cursor. What it held stays in view until it has been read again.
	const { data } = result;
	const isThisPage = data?.number === number && JSON.stringify(data?.list) === JSON.stringify(list);
	return { ...useKeptCurrent(isInView, result), data: isThisPage ? data : undefined };
};

/**
 * A list that holds its first page and the few around the row in view. The others are read again by their cursors,
 * so neither memory nor the cost of a refresh grows with the scrolling.
 */
export const usePagedQuery = <E extends Endpoint>(
	endpoint: E,
	request: RequestOf<E> | null,
	{ pollMs = USUAL_POLL_MS } = {},
): Paged<ItemOf<E>> => {
	const list = request && requestFor(endpoint, request);
	const isInView = useIsInView();
	const watch = { isInView, pollingInterval: useIsWatched(isInView) ? pollMs : 0 };
	const result = api.useReadPagesInfiniteQuery(list ?? skipToken, { pollingInterval: watch.pollingInterval });
	const first = { ...useKeptCurrent(isInView, result), data: result.currentData?.pages[0] };

	const top = { key: JSON.stringify(list), row: 0, marks: [] as PageMark[] };
	const [stored, setPlace] = useState(top);
	const place = stored.key === top.key ? stored : top;
	const marks = first.data ? upToLastPage([markOf(first.data), ...place.marks.slice(1)]) : [];
	const slots = pagesAround(place.row, marks);
	const later = [
		useLaterPage(list, slots[0], marks, watch),
		useLaterPage(list, slots[1], marks, watch),
		useLaterPage(list, slots[2], marks, watch),
	];

	const held = new Map([[0, first.data?.items ?? []]]);
	const latestMarks = [...marks];
	for (const { data } of later) {
		if (!data) continue;
		held.set(data.number, data.items);
		latestMarks[data.number] = markOf(data);
	}
	const hasNewMarks = latestMarks.some(
		({ rows, nextCursor }, page) => rows !== marks[page]?.rows || nextCursor !== marks[page].nextCursor,
	);
	if (place !== stored || hasNewMarks) setPlace({ ...place, marks: latestMarks });

	const reads = [first, ...later];
	const rows = rowsOf(marks, held as Map<number, ItemOf<E>[]>);
	return {
		data: first.data && rows.filter((row) => row !== undefined),
		rows,
		failure: reads.find(({ failure }) => failure)?.failure,
		isFetching: reads.some(({ isFetching }) => isFetching),
		refetch: () => reads.forEach(({ refetch }) => refetch()),
		hasMore: Boolean(marks.at(-1)?.nextCursor),
		onRowShown: (index) => {
			const row = index - (index % ROW_STEP);
			setPlace((before) => (before.row === row ? before : { ...before, row }));
		},
	};
};

import type { Endpoint, ReplyOf, RequestOf } from "@bus-console/domain/contract/endpoint";
import type { Page } from "@bus-console/domain/contract/paging";
import { NavigationContext } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useCallback, useContext, useEffect, useMemo, useRef, useState, useSyncExternalStore } from "react";

import { requestFor } from "@/services/api-client.service";
import type { ApiFailure } from "@/services/api-failure";
import type { Loadable, Paged } from "@/services/loadable";

import { api } from "./api";
import { useAppSelector } from "./store";

export interface QueryOptions {
	/** Reads again at this interval while the screen is in view. */
	pollMs?: number;
	/** For editors: holds back the cached copy until the server has answered or failed to. */
	fresh?: boolean;
	/** For quotes and previews: not kept for offline use. */
	isFleeting?: boolean;
	/** Keeps showing the last answer while a changed request loads. */
	keepPrevious?: boolean;
}

/** True outside any screen too. */
const useIsInView = (): boolean => {
	const navigation = useContext(NavigationContext);
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = [navigation?.addListener("focus", onChange), navigation?.addListener("blur", onChange)];
			return () => stops.forEach((stop) => stop?.());
		},
		[navigation],
	);
	return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

/** Reads again on coming back into view, after any save and on reconnecting, so no screen has to say what it outdates. */
const useKeptCurrent = (isInView: boolean, isIdle: boolean, refetch: () => unknown): void => {
	const revision = useAppSelector((state) => state.session.revision);
	const shown = useRef<number | null>(revision);
	useEffect(() => {
		if (!isInView) shown.current = null;
		else if (isIdle && shown.current !== revision) {
			shown.current = revision;
			refetch();
		}
	}, [isInView, isIdle, revision, refetch]);
};

/** Pass `null` as the request to read nothing yet. A POST that only computes, such as a preview, can be read too. */
export const useQuery = <E extends Endpoint>(
	endpoint: E,
	request: RequestOf<E> | null,
	options: QueryOptions = {},
): Loadable<ReplyOf<E>> => {
	const { pollMs = 0, fresh, isFleeting, keepPrevious } = options;
	const [mountedAt] = useState(Date.now);
	const isInView = useIsInView();
	const result = api.useReadQuery(request ? { ...requestFor(endpoint, request), isFleeting } : skipToken, {
		pollingInterval: isInView ? pollMs : 0,
	});
	const { refetch, isFetching, isUninitialized } = result;
	useKeptCurrent(isInView, !isFetching && !isUninitialized, refetch);

	const hasAnswered = useRef(false);
	hasAnswered.current ||= !isFetching && (result.startedTimeStamp ?? 0) >= mountedAt;
	// A read that another screen began just before this one opened is joined, and may already be out of date.
	const needsOwnRead = Boolean(fresh) && !hasAnswered.current && !isFetching && !isUninitialized;
	useEffect(() => {
		if (needsOwnRead) void refetch();
	}, [needsOwnRead, refetch]);
	const data = keepPrevious && request ? result.data : result.currentData;
	return {
		data: (fresh && !hasAnswered.current ? undefined : data) as ReplyOf<E> | undefined,
		failure: isFetching ? undefined : (result.error as ApiFailure | undefined),
		isFetching,
		refetch: () => void (isUninitialized || refetch()),
	};
};

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** `all` keeps reading until the last page, for pickers that need every choice. */
export const usePagedQuery = <E extends Endpoint>(
	endpoint: E,
	request: RequestOf<E> | null,
	{ pollMs = 0, all = false } = {},
): Paged<ItemOf<E>> => {
	const isInView = useIsInView();
	const result = api.useReadPagesInfiniteQuery(request ? requestFor(endpoint, request) : skipToken, {
		pollingInterval: isInView ? pollMs : 0,
	});
	const { currentData, refetch, isFetching, isUninitialized, isError, hasNextPage, fetchNextPage } = result;
	useKeptCurrent(isInView, !isFetching && !isUninitialized, refetch);

	// Remembered, because a list can reach its end while it is still being refreshed.
	const [wantsMore, setWantsMore] = useState(false);
	useEffect(() => {
		if (!(all || wantsMore) || isFetching) return;
		setWantsMore(false);
		if (hasNextPage && !isError) void fetchNextPage();
	}, [all, wantsMore, isFetching, isError, hasNextPage, fetchNextPage]);

	return {
		data: useMemo(() => currentData?.pages.flatMap((page) => page.items as ItemOf<E>[]), [currentData]),
		failure: isFetching ? undefined : (result.error as ApiFailure | undefined),
		isFetching,
		refetch: () => void (isUninitialized || refetch()),
		hasMore: hasNextPage,
		loadMore: () => setWantsMore(true),
	};
};

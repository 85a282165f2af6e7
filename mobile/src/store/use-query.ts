import type { Endpoint, ReplyOf, RequestOf } from "@bus-console/domain/contract/endpoint";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useRef, useState } from "react";

import { requestFor } from "@/services/api-client.service";
import type { Loadable } from "@/services/loadable";

import { api } from "./api";
import { useIsOffline } from "./store";
import { USUAL_POLL_MS, useIsInView, useIsWatched, useKeptCurrent } from "./use-kept-current";

/** How long an editor waits for the server before it opens the cached copy. */
const FRESH_WAIT_MS = 700;

export interface QueryOptions {
	/** Reads again at this interval while the screen is in view. 0 is never, as `fresh` and `isFleeting` reads are unless told. */
	pollMs?: number;
	/** For editors: holds back the cached copy for a moment, so that the form usually opens with the latest values. */
	fresh?: boolean;
	/** For quotes and previews: not kept for offline use. */
	isFleeting?: boolean;
	/** Keeps showing the last answer while a changed request loads. */
	keepPrevious?: boolean;
}

/** Pass `null` as the request to read nothing yet. A POST that only computes, such as a preview, can be read too. */
export const useQuery = <E extends Endpoint>(
	endpoint: E,
	request: RequestOf<E> | null,
	options: QueryOptions = {},
): Loadable<ReplyOf<E>> => {
	const { fresh, isFleeting, keepPrevious, pollMs = fresh || isFleeting ? 0 : USUAL_POLL_MS } = options;
	const [mountedAt] = useState(Date.now);
	const isInView = useIsInView();
	const result = api.useReadQuery(request ? { ...requestFor(endpoint, request), isFleeting } : skipToken, {
		pollingInterval: useIsWatched(isInView) ? pollMs : 0,
	});
	const { refetch, isFetching, isUninitialized } = result;
	const state = useKeptCurrent(isInView, result);

	const hasAnswered = useRef(false);
	hasAnswered.current ||= !isFetching && (result.startedTimeStamp ?? 0) >= mountedAt;
	// A read that another screen began just before this one opened is joined, and may already be out of date.
	const needsOwnRead = Boolean(fresh) && !hasAnswered.current && !isFetching && !isUninitialized;
	useEffect(() => {
		if (needsOwnRead) void refetch();
	}, [needsOwnRead, refetch]);
	const [hasWaited, setHasWaited] = useState(false);
	useEffect(() => {
		const timer = fresh ? setTimeout(() => setHasWaited(true), FRESH_WAIT_MS) : undefined;
		return () => clearTimeout(timer);
	}, [fresh]);
	const isHeldBack = !useIsOffline() && fresh && !hasAnswered.current && !hasWaited;
	const data = keepPrevious && request ? result.data : result.currentData;
	return { ...state, data: (isHeldBack ? undefined : data) as ReplyOf<E> | undefined };
};

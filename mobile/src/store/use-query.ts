import type { Endpoint, ReplyOf, RequestOf } from "@bus-console/domain/contract/endpoint";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useRef, useState } from "react";

import { requestFor } from "@/services/api-client.service";
import type { Loadable } from "@/services/loadable";

import { api } from "./api";
import { useIsInView, useKeptCurrent } from "./use-kept-current";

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
	const state = useKeptCurrent(isInView, result);

	const hasAnswered = useRef(false);
	hasAnswered.current ||= !isFetching && (result.startedTimeStamp ?? 0) >= mountedAt;
	// A read that another screen began just before this one opened is joined, and may already be out of date.
	const needsOwnRead = Boolean(fresh) && !hasAnswered.current && !isFetching && !isUninitialized;
	useEffect(() => {
		if (needsOwnRead) void refetch();
	}, [needsOwnRead, refetch]);
	const data = keepPrevious && request ? result.data : result.currentData;
	return { ...state, data: (fresh && !hasAnswered.current ? undefined : data) as ReplyOf<E> | undefined };
};

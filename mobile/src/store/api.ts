import type { Page } from "@bus-console/domain/contract/paging";
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";

import { type ApiRequest, send } from "@/services/api-client.service";
import { type ApiFailure, asFailure } from "@/services/api-failure";
import { connectionChecked, readOptions } from "@/services/connection.service";

export interface Read extends ApiRequest {
	/** Not worth keeping for offline use. */
	isFleeting?: boolean;
}

/** A page after a list's first, which is number 0. */
interface PagePlace {
	list: ApiRequest;
	number: number;
}
export type LaterPage = Page<unknown> & PagePlace;

const pageRequest = (list: ApiRequest, cursor: string | null): ApiRequest => ({
	...list,
	query: { ...list.query, cursor },
});

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = (request) =>
	send(request, readOptions()).then(
		(data) => ({ data }),
		async (error: unknown) => {
			// A screen then shows either the offline banner or this failure, and not one after the other.
			await connectionChecked();
			return { error: asFailure(error) };
		},
	);

/** The cache of everything read. The hooks beside this file give it the contract's types. */
export const api = createApi({
	baseQuery,
	keepUnusedDataFor: 24 * 60 * 60,
	refetchOnMountOrArgChange: true,
	endpoints: (build) => ({
		read: build.query<unknown, Read>({ query: (request) => request }),
		readPages: build.infiniteQuery<Page<unknown>, Read, string | null>({
			infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
			query: ({ queryArg, pageParam }) => pageRequest(queryArg, pageParam),
		}),
		readLaterPage: build.query<LaterPage, PagePlace & { cursor: string }>({
			query: ({ list, cursor }) => pageRequest(list, cursor),
			transformResponse: (page: Page<unknown>, _meta, { list, number }) => ({ ...page, list, number }),
			keepUnusedDataFor: 0,
		}),
	}),
});

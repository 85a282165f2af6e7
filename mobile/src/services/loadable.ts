import type { ApiFailure } from "./api-failure";

/** Something read from the server. `data` may be a cached copy, even beside a `failure`. */
export interface Loadable<Data> {
	data: Data | undefined;
	failure: ApiFailure | undefined;
	isFetching: boolean;
	refetch(): void;
}

export interface Paged<Item> extends Loadable<Item[]> {
	hasMore: boolean;
	loadMore(): void;
}

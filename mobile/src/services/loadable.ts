import type { ApiFailure } from "./api-failure";

/** Something read from the server. `data` may be a cached copy, even beside a `failure`. */
export interface Loadable<Data> {
	data: Data | undefined;
	failure: ApiFailure | undefined;
	isFetching: boolean;
	refetch(): void;
}

/** `data` is the rows that are held: the first page, and the pages around the row in view. */
export interface Paged<Item> extends Loadable<Item[]> {
	/** Every row reached so far, blank where it is no longer held. */
	rows: (Item | undefined)[];
	hasMore: boolean;
	onRowShown(index: number): void;
}

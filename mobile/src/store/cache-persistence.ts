import { authEndpoints } from "@bus-console/domain/contract/auth";
import type { InfiniteData } from "@reduxjs/toolkit/query";

import { loadCachedLists, saveCachedLists } from "@/services/list-cache.service";

import { api, type Read } from "./api";
import { store } from "./store";

const SAVE_DELAY_MS = 300;

interface CacheEntry {
	endpointName: string;
	originalArgs: Read;
	data?: unknown;
	fulfilledTimeStamp?: number;
}

const firstPage = (data: unknown): InfiniteData<unknown, unknown> => {
	const { pages, pageParams } = data as InfiniteData<unknown, unknown>;
	return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
};

/** Newest first, but the account before all: nothing opens without it. */
const entriesToKeep = (): unknown[] =>
	(Object.values(store.getState().api.queries) as CacheEntry[])
		.flatMap((entry) => {
			const arg = entry.originalArgs;
			if (entry.data === undefined || arg.isFleeting) return [];
			const rank = arg.path === authEndpoints.account.path ? Infinity : (entry.fulfilledTimeStamp ?? 0);
			return [
				{
					rank,
					endpointName: entry.endpointName,
					arg,
					value: entry.endpointName === "readPages" ? firstPage(entry.data) : entry.data,
				},
			];
		})
		.sort((a, b) => b.rank - a.rank)
		.map(({ rank, ...entry }) => entry);

export const restoreCache = async (): Promise<void> => {
	store.dispatch(api.util.upsertQueryEntries((await loadCachedLists()).reverse() as never));
};

export const keepCacheSaved = (): (() => void) => {
	let saved = store.getState().api.queries;
	let timer: ReturnType<typeof setTimeout> | undefined;
	return store.subscribe(() => {
		if (timer || store.getState().api.queries === saved) return;
		timer = setTimeout(() => {
			timer = undefined;
			saved = store.getState().api.queries;
			if (store.getState().session.status === "signedIn") void saveCachedLists(entriesToKeep());
		}, SAVE_DELAY_MS);
	});
};

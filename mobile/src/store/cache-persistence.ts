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

const saveCache = (): Promise<void> => {
	const entries = (Object.values(store.getState().api.queries) as CacheEntry[])
		.filter(
			({ data, endpointName, originalArgs }) =>
				data !== undefined && endpointName !== "readLaterPage" && !originalArgs.isFleeting,
		)
		.sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
		.map(({ endpointName, originalArgs, data }) => ({
			endpointName,
			arg: originalArgs,
			value: endpointName === "readPages" ? firstPage(data) : data,
		}));
	const account = entries.find(({ arg }) => arg.path === authEndpoints.account.path);
	return saveCachedLists(
		account,
		entries.filter((entry) => entry !== account),
	);
};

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
			if (store.getState().session.status === "signedIn") void saveCache();
		}, SAVE_DELAY_MS);
	});
};

import { authEndpoints } from "@bus-console/domain/contract/auth";
import type { InfiniteData } from "@reduxjs/toolkit/query";
import { z } from "zod";

import { requestFor } from "@/services/api-client.service";
import { loadCachedLists, saveCachedLists } from "@/services/list-cache.service";
import { hasFields } from "@/services/reply-shape";
import { tokenStorage } from "@/services/token-storage.service";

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

const savedEntry = z.object({
	endpointName: z.enum(["read", "readPages"]),
	arg: z.object({ replyFields: z.array(z.string()) }),
	value: z.looseObject({}),
});

/** A saved reply passes the same check as a new one. */
const isSound = (entry: unknown): boolean => {
	const { data } = savedEntry.safeParse(entry);
	if (!data) return false;
	const reply = data.endpointName === "read" ? data.value : (data.value.pages as unknown[] | undefined)?.[0];
	return hasFields(reply, data.arg.replyFields);
};

const saveCache = async (currentToken: () => string | null): Promise<void> => {
	const token = await tokenStorage.read();
	// Another tab may have signed out, or in as someone else, without this one having heard yet.
	if (!token || token !== currentToken() || store.getState().session.status !== "signedIn") return;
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
		token,
		account,
		entries.filter((entry) => entry !== account),
	);
};

export const restoreCache = async (token: string): Promise<void> => {
	const { account, lists } = await loadCachedLists(token);
	// Under this release's request, whichever release saved it.
	const entries = [{ ...(account as object), arg: requestFor(authEndpoints.account) }, ...lists].filter(
		isSound,
	);
	store.dispatch(api.util.upsertQueryEntries(entries.reverse() as never));
};

/** `currentToken` is that of the sign-in whose replies the store holds. */
export const keepCacheSaved = (currentToken: () => string | null): (() => void) => {
	let saved = store.getState().api.queries;
	let timer: ReturnType<typeof setTimeout> | undefined;
	return store.subscribe(() => {
		if (timer || store.getState().api.queries === saved) return;
		timer = setTimeout(() => {
			timer = undefined;
			saved = store.getState().api.queries;
			saveCache(currentToken).catch(() => {});
		}, SAVE_DELAY_MS);
	});
};

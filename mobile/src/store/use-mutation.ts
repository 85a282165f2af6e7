import type { Endpoint, ReplyOf, RequestOf } from "@bus-console/domain/contract/endpoint";
import { randomUUID } from "expo-crypto";
import { useCallback, useRef } from "react";

import { callApi } from "@/services/api-client.service";

import { dataChanged } from "./session.slice";
import { store } from "./store";

/** A call that changes something. It rejects with an `ApiFailure`, and its success refreshes what is on screen. */
export const useMutation = <E extends Endpoint>(
	endpoint: E,
): ((request: RequestOf<E>) => Promise<ReplyOf<E>>) => {
	// A request keeps its key until it succeeds, so a retry or a double tap takes effect once.
	const unfinished = useRef(new Map<string, string>());
	return useCallback(
		async (request) => {
			const content = JSON.stringify(request);
			const idempotencyKey = unfinished.current.get(content) ?? randomUUID();
			unfinished.current.set(content, idempotencyKey);
			const reply = await callApi(endpoint, request, { idempotencyKey });
			unfinished.current.delete(content);
			store.dispatch(dataChanged());
			return reply;
		},
		[endpoint],
	);
};

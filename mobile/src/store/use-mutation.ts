import type { Endpoint, ReplyOf, RequestOf } from "@bus-console/domain/contract/endpoint";
import { useCallback, useRef } from "react";

import { dataChanged } from "./session.slice";
import { store } from "./store";
import { write } from "./writes";

/**
 * A call that changes something. It rejects with an `ApiFailure`, and its success refreshes what is on screen. A lost
 * reply is neither: the call then stays pending until the server has said whether it took effect.
 */
export const useMutation = <E extends Endpoint>(
	endpoint: E,
): ((request: RequestOf<E>) => Promise<ReplyOf<E>>) => {
	// A double tap joins the call that is under way.
	const pending = useRef(new Map<string, Promise<ReplyOf<E>>>());
	return useCallback(
		async (request) => {
			const content = JSON.stringify(request);
			const call =
				pending.current.get(content) ??
				write(endpoint, request).finally(() => pending.current.delete(content));
			pending.current.set(content, call);
			const reply = await call;
			store.dispatch(dataChanged());
			return reply;
		},
		[endpoint],
	);
};

import type { ADMIN, Endpoint, ReplyOf } from "@bus-console/domain/contract/endpoint";

import { lockOperator } from "../../platform/database/tenancy";
import { type Call, type Route, route } from "../../platform/http/route";
import { applyChange, type Context, type TariffChange } from "./change";
import { previewChange } from "./preview";

/** A call that changes fares, and the call that previews it from the same path ids and body. */
export const previewed = <E extends Endpoint & { access: typeof ADMIN }>(
	save: E,
	preview: Endpoint,
	propose: (call: Call<E> & Context) => Promise<TariffChange<ReplyOf<E>>>,
): Route[] => [
	route(save, async (anyCall) => {
		const call = anyCall as Call<E> & Context;
		await lockOperator(call.db, call.actor);
		return applyChange(call, await propose(call));
	}),
	route(
		preview as E,
		async (anyCall) => {
			const call = anyCall as Call<E> & Context;
			return (await previewChange(call, await propose(call))) as ReplyOf<E>;
		},
		{ ownTransaction: true },
	),
];

import type { ADMIN, Endpoint, ReplyOf } from "@bus-console/domain/contract/endpoint";

import { lockOperator } from "../../platform/database/tenancy";
import { type Call, type Route, route } from "../../platform/http/route";
import { applyChange, type Context, type TariffChange } from "./change";
import { previewChange } from "./preview";
import { repriceTrips } from "./repricing";
import { checkWideChange, saveWideChange } from "./wide-change";

type AdminEndpoint = Endpoint & { access: typeof ADMIN };
type Propose<E extends Endpoint> = (call: Call<E> & Context) => Promise<TariffChange<ReplyOf<E>>>;

const previewRoute = <E extends AdminEndpoint>(preview: Endpoint, propose: Propose<E>): Route =>
	route(
		preview as E,
		async (anyCall) => {
			const call = anyCall as Call<E> & Context;
			return (await previewChange(call, await propose(call))) as ReplyOf<E>;
		},
		{ ownTransaction: true },
	);

/** A call that changes one route's fares, and the call that previews it from the same path ids and body. */
export const previewed = <E extends AdminEndpoint>(
	save: E,
	preview: Endpoint,
	propose: Propose<E>,
): Route[] => [
	route(save, async (anyCall) => {
		const call = anyCall as Call<E> & Context;
		await lockOperator(call.db, call.actor);
		return applyChange(call, await propose(call));
	}),
	previewRoute(preview, propose),
];

/** `previewed` for a call that may reach every route: it checks, saves, and then reprices the trips before it answers. */
export const previewedWide = <E extends AdminEndpoint>(
	save: E,
	preview: Endpoint,
	propose: Propose<E>,
): Route[] => [
	route(
		save,
		async (anyCall) => {
			const call = anyCall as Call<E> & Context;
			const { services, actor, transact } = call;
			const checking = propose(call).then((change) => checkWideChange(services, call, change));
			// A refusal waits for the transaction, since a repeat of a call that succeeded must get its first reply.
			await Promise.allSettled([checking]);
			const reply = await transact(async (db) => {
				const checked = await checking;
				await lockOperator(db, actor);
				return saveWideChange({ ...call, db }, await propose({ ...call, db }), checked);
			});
			await repriceTrips(services, actor).catch((err: unknown) =>
				services.log.error({ err }, "the fare change is saved, and its trips are left to the job"),
			);
			return reply;
		},
		{ ownTransaction: true },
	),
	previewRoute(preview, propose),
];

import type { Instant } from "@bus-console/domain/calendar";
import type { BodyOf, Endpoint, ParamsOf, QueryOf, ReplyOf } from "@bus-console/domain/contract/endpoint";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { ActorFor } from "../access/actors";
import type { Db } from "../database/database";
import type { Services } from "../runtime/services";

export interface Call<E extends Endpoint> {
	actor: ActorFor<E["access"]>;
	params: ParamsOf<E>;
	query: QueryOf<E>;
	body: BodyOf<E>;
	/** The call's transaction when it writes; otherwise the pool. */
	db: Db;
	now: Instant;
	services: Services;
	/** For links that leave the app: PUBLIC_URL, or else the address that the caller used. */
	address: string;
	/** With `ownTransaction`: runs the call's one write, once per Idempotency-Key. */
	transact(work: (db: Db) => Promise<ReplyOf<E>>): Promise<ReplyOf<E>>;
	request: FastifyRequest;
	reply: FastifyReply;
}

export interface RouteOptions {
	/** For a write that waits on the outside, writes nothing or must commit and then fail. `db` is then the pool. */
	ownTransaction?: boolean;
	/** The handler itself answers 404 for an `:id` that the actor may not reach. For hot paths only. */
	ownTenancyCheck?: boolean;
	/** The reply holds a secret, so a repeat of the call cannot be shown it. */
	secretReply?: boolean;
	/** Limited to SIGN_INS_PER_MINUTE for each address. */
	guessable?: boolean;
	/** How often a client may call one URL in a minute. Such calls use up none of its other requests. */
	perMinuteOnOneUrl?: number;
}

export interface Route extends RouteOptions {
	endpoint: Endpoint;
	handle(call: Call<Endpoint>): Promise<unknown>;
}

export const route = <E extends Endpoint>(
	endpoint: E,
	handle: (call: Call<E>) => Promise<ReplyOf<E>>,
	options: RouteOptions = {},
): Route => ({
	...options,
	endpoint,
	handle: handle as Route["handle"],
});

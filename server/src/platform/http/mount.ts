import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import { errorSchema } from "@bus-console/domain/contract/errors";
import { id } from "@bus-console/domain/contract/fields";
import type { FastifyInstance, FastifySchema } from "fastify";
import { z } from "zod";

import { type AccessRules, guardFor } from "../access/guard";
import { unsupportedType, validated } from "../errors";
import type { Services } from "../runtime/services";
import { oncePerKey } from "./idempotency";
import { limitOnOneUrl, ownAllowanceOf } from "./rate-limits";
import type { Call, Route } from "./route";

declare module "fastify" {
	interface FastifyRequest {
		actor: Call<Endpoint>["actor"];
	}
	interface FastifyContextConfig {
		endpoint?: Endpoint;
	}
}

const describeAccess = ({ access, alsoForSellers }: Endpoint): string =>
	typeof access === "string"
		? {
				public: "Open to anyone.",
				user: "For any signed-in person.",
				channel: "For a channel key.",
				tracker: "For a tracker key.",
			}[access]
		: `For these roles: ${access.join(", ")}${alsoForSellers ? ", and staff with canSell" : ""}.`;

/** Read only by the OpenAPI document. */
const documentationOf = (endpoint: Endpoint): FastifySchema => {
	const params = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
	return {
		summary: endpoint.summary,
		description: describeAccess(endpoint),
		tags: [endpoint.path.split("/")[1] ?? ""],
		security: endpoint.access === "public" ? [] : [{ bearer: [] }],
		...(endpoint.consumes && { consumes: [endpoint.consumes] }),
		...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
		...(endpoint.query && { querystring: endpoint.query }),
		...(endpoint.body && { body: endpoint.body }),
		response: {
			[endpoint.reply ? (endpoint.status ?? 200) : 204]: endpoint.reply ?? z.null(),
			"4xx": errorSchema,
		},
	};
};

export const mountRoute = (
	app: FastifyInstance,
	services: Services,
	rules: AccessRules,
	route: Route,
): void => {
	const { endpoint } = route;
	const guard = guardFor(route, services.database.db, rules);
	const isOneTransaction = endpoint.method !== "GET" && !route.ownTransaction;

	app.route({
		method: endpoint.method,
		url: `/api${endpoint.path}`,
		schema: documentationOf(endpoint),
		config: { endpoint, rateLimit: ownAllowanceOf(route, services.config) },
		onRequest: route.perMinuteOnOneUrl ? [limitOnOneUrl(app, route.perMinuteOnOneUrl)] : [],
		// Before the body is read, so that a stranger costs one look-up.
		preParsing: async (request) => {
			request.actor = await guard(request.headers.authorization, request.params as Record<string, string>);
		},
		handler: async (request, reply) => {
			if (endpoint.body && request.isMultipart()) throw unsupportedType();
			const { actor } = request;
			const now = services.clock();
			const attempt = { request, actor, now, secretReply: route.secretReply ?? false };
			const call = {
				actor,
				params: request.params,
				query: endpoint.query && validated(endpoint.query, request.query),
				body: endpoint.body && validated(endpoint.body, request.body ?? {}),
				db: services.database.db,
				now,
				services,
				address: services.config.PUBLIC_URL ?? `${request.protocol}://${request.host}`,
				transact: (work) => services.database.transaction((db) => oncePerKey(db, attempt, () => work(db))),
				request,
				reply,
			} as Call<Endpoint>;
			const result = await (isOneTransaction
				? call.transact((db) => route.handle({ ...call, db }) as Promise<void>)
				: route.handle(call));
			return reply.code(endpoint.reply ? (endpoint.status ?? 200) : 204).send(result);
		},
	});
};

import type { RateLimitOptions } from "@fastify/rate-limit";
import type { FastifyInstance, onRequestAsyncHookHandler } from "fastify";

import type { Config } from "../config";
import { tooManyRequests } from "../errors";
import { rateLimitKeys } from "./client-address";
import type { RouteOptions } from "./route";

/** For a route that counts a client's calls apart from the rest. */
export const ownAllowanceOf = (route: RouteOptions, config: Config): RateLimitOptions | undefined => {
	if (route.guessable) return { max: config.SIGN_INS_PER_MINUTE };
	return route.perMinuteOnOneUrl ? { max: config.REQUESTS_PER_MINUTE } : undefined;
};

/** A mobile network puts many people behind one address, so the count is for an address and a URL together. */
export const limitOnOneUrl = (app: FastifyInstance, max: number): onRequestAsyncHookHandler => {
	const clientOf = rateLimitKeys();
	const count = app.createRateLimit({
		max,
		keyGenerator: (request) => `${clientOf(request)} ${JSON.stringify(request.params).toLowerCase()}`,
	});
	return async (request, reply) => {
		const limit = await count(request);
		if (limit.isAllowed || !limit.isExceeded) return;
		reply.header("retry-after", limit.ttlInSeconds);
		throw tooManyRequests(`Too many requests. Try again in ${limit.ttlInSeconds} seconds.`);
	};
};

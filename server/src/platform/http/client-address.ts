import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";

/** The addresses of one IPv6 network count as one client, since a client can choose among them. */
export const clientAddressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** A count's minute would not end until a clock that was set back had caught up, so each such change starts new counts. */
export const rateLimitKeys = (): ((request: FastifyRequest) => string) => {
	let [lastSeen, timesSetBack] = [0, 0];
	return (request) => {
		const now = Date.now();
		if (now < lastSeen) timesSetBack++;
		lastSeen = now;
		return `${timesSetBack} ${clientAddressOf(request)}`;
	};
};

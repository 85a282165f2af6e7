import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";

/** The addresses of one IPv6 network count as one client, since a client can choose among them. */
export const clientAddressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

import { type Endpoint, fillPath, type ReplyOf, type RequestOf } from "@bus-console/domain/contract/endpoint";
import type { ErrorBody } from "@bus-console/domain/contract/errors";
import type { FastifyInstance } from "fastify";

export interface RawRequest {
	method: Endpoint["method"];
	url: string;
	headers: Record<string, string>;
	payload?: string | Buffer;
}
export type Transport = (request: RawRequest) => Promise<{ status: number; text: string }>;

export const overHttp =
	(origin: string): Transport =>
	async ({ method, url, headers, payload }) => {
		const response = await fetch(origin + url, { method, headers, body: payload });
		return { status: response.status, text: await response.text() };
	};

type Args<E extends Endpoint> = [request?: RequestOf<E>, headers?: Record<string, string>];

/** A typed caller of the API, for tests, benchmarks and the stand-in's simulators. */
export interface Client {
	token: string | undefined;
	/** The status and body, whatever they are. */
	attempt<E extends Endpoint>(
		endpoint: E,
		...args: Args<E>
	): Promise<{ status: number; body: ReplyOf<E> & ErrorBody }>;
	/** The reply. A refusal throws. */
	call<E extends Endpoint>(endpoint: E, ...args: Args<E>): Promise<ReplyOf<E>>;
}

export const createClient = (
	send: Transport,
	token?: string,
	onReply?: (endpoint: Endpoint, body: unknown) => void,
): Client => {
	const attempt: Client["attempt"] = async (endpoint, request, headers) => {
		const { query = {}, body } = (request ?? {}) as { query?: object; body?: unknown };
		const search = new URLSearchParams(
			Object.entries(query).flatMap(([name, value]): [string, string][] =>
				value == null ? [] : [[name, String(value)]],
			),
		);
		const { status, text } = await send({
			method: endpoint.method,
			url: `/api${fillPath(endpoint.path, request ?? {})}${search.size > 0 ? `?${search}` : ""}`,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(body !== undefined && { "content-type": endpoint.consumes ?? "application/json" }),
				...headers,
			},
			payload: endpoint.consumes ? (body as string | Buffer) : JSON.stringify(body),
		});
		const reply = text ? JSON.parse(text) : undefined;
		if (status < 300) onReply?.(endpoint, reply);
		return { status, body: reply };
	};
	return {
		token,
		attempt,
		call: async (endpoint, ...args) => {
			const { status, body } = await attempt(endpoint, ...args);
			if (status >= 300)
				throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
			return body;
		},
	};
};

/** Calls the app in this process, through every hook that a network call would pass. */
export const inProcess =
	(app: FastifyInstance): Transport =>
	async (request) => {
		const response = await app.inject(request);
		return { status: response.statusCode, text: response.body };
	};

import { type Endpoint, fillPath, type ReplyOf, type RequestOf } from "@bus-console/domain/contract/endpoint";
import { errorSchema } from "@bus-console/domain/contract/errors";
import { WRITE_KEY_HEADER } from "@bus-console/domain/contract/writes";
import axios, { type AxiosError } from "axios";

import { type ApiFailure, TIMED_OUT, UNREACHABLE } from "./api-failure";
import { hasFields, replyFieldsOf } from "./reply-shape";
import { addressProblem, loadServerAddress, serverAddress } from "./server-address.service";
import { tokenStorage } from "./token-storage.service";

export const TIMEOUT_MS = 15_000;

const http = axios.create({ transitional: { clarifyTimeoutError: true } });

export interface ApiRequest {
	method: Endpoint["method"];
	path: string;
	query?: object;
	body?: unknown;
	contentType?: string;
	/** What our own reply has, or null if it is a 204. */
	replyFields?: string[] | null;
}

export interface CallOptions {
	idempotencyKey?: string;
	/** For the writes that `idempotencyKey` does not cover. */
	writeKey?: string;
	/** In place of the stored token. */
	token?: string;
	timeoutMs?: number;
	signal?: AbortSignal;
	/** Hidden from `watchCalls`. */
	isUnwatched?: boolean;
}

/** Is told that a call has begun, and returns what is told how it ended. */
type Watcher = () => (failure: ApiFailure | null, token: string | null) => void;
const watchers = new Set<Watcher>();

/** Hears of every call, wherever in the app it was made. */
export const watchCalls = (watcher: Watcher): (() => void) => {
	watchers.add(watcher);
	return () => void watchers.delete(watcher);
};

// An answer that is not ours came from a proxy or a Wi-Fi sign-in page.
const failureOf = ({ code, response }: AxiosError): ApiFailure => {
	if (code === "ETIMEDOUT") return TIMED_OUT;
	const answer = errorSchema.safeParse(response?.data);
	return response && answer.success ? { ...answer.data, status: response.status } : UNREACHABLE;
};

/** Rejects with an `ApiFailure`. */
export const send = async (request: ApiRequest, options: CallOptions = {}): Promise<unknown> => {
	const { replyFields = [] } = request;
	const address = await loadServerAddress();
	const problem = addressProblem(address);
	if (problem) throw { status: 0, code: "bad_server_address", message: problem } satisfies ApiFailure;
	const token = options.token ?? (await tokenStorage.read());
	const listeners = options.isUnwatched ? [] : [...watchers].map((watcher) => watcher());
	const { data, failure } = await http
		.request({
			method: request.method,
			url: `${address}/api${request.path}`,
			params: request.query,
			data: request.body,
			timeout: options.timeoutMs ?? TIMEOUT_MS,
			signal: options.signal,
			headers: {
				Authorization: token ? `Bearer ${token}` : undefined,
				"Content-Type": request.contentType,
				"Idempotency-Key": options.idempotencyKey,
				[WRITE_KEY_HEADER]: options.writeKey,
			},
		})
		.then(
			({ data, status }) => {
				const isOurs = replyFields ? hasFields(data, replyFields) : status === 204;
				return { data: data as unknown, failure: isOurs ? null : UNREACHABLE };
			},
			(error: AxiosError) => ({ data: undefined, failure: failureOf(error) }),
		);
	listeners.forEach((listener) => listener(failure, token));
	if (failure) throw failure;
	return data;
};

export const requestFor = (endpoint: Endpoint, request: object = {}): ApiRequest => {
	const { query, body } = request as Pick<ApiRequest, "query" | "body">;
	return {
		method: endpoint.method,
		path: fillPath(endpoint.path, request),
		query,
		body: body ?? (endpoint.method === "POST" ? {} : undefined),
		contentType: endpoint.consumes,
		replyFields: replyFieldsOf(endpoint) ?? null,
	};
};

/** One uncached call. Screens use the hooks in `store/` instead. */
export const callApi = <E extends Endpoint>(
	endpoint: E,
	request?: RequestOf<E>,
	options?: CallOptions,
): Promise<ReplyOf<E>> => send(requestFor(endpoint, request), options) as Promise<ReplyOf<E>>;

export const photoUrl = (photoId: string): string => `${serverAddress()}/api/photos/${photoId}`;

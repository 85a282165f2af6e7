import { type Endpoint, fillPath, type ReplyOf, type RequestOf } from "@bus-console/domain/contract/endpoint";
import { errorSchema } from "@bus-console/domain/contract/errors";
import axios, { type AxiosError } from "axios";

import { type ApiFailure, TIMED_OUT, UNREACHABLE } from "./api-failure";
import { addressProblem, loadServerAddress, serverAddress } from "./server-address.service";
import { tokenStorage } from "./token-storage.service";

const http = axios.create({ timeout: 15_000, transitional: { clarifyTimeoutError: true } });

export interface ApiRequest {
	method: Endpoint["method"];
	path: string;
	query?: object;
	body?: unknown;
	contentType?: string;
	idempotencyKey?: string;
	/** In place of the stored token. */
	token?: string;
}

type Watcher = (failure: ApiFailure | null) => void;
const watchers = new Set<Watcher>();

/** Hears how every call ends, wherever in the app it was made. */
export const watchCalls = (watcher: Watcher): (() => void) => {
	watchers.add(watcher);
	return () => void watchers.delete(watcher);
};

const failureOf = ({ code, response }: AxiosError): ApiFailure => {
	if (code === "ETIMEDOUT") return TIMED_OUT;
	const answer = errorSchema.safeParse(response?.data);
	// An answer that is not ours came from a proxy or a Wi-Fi sign-in page.
	return response && answer.success ? { ...answer.data, status: response.status } : UNREACHABLE;
};

/** Rejects with an `ApiFailure`. */
export const send = async (request: ApiRequest): Promise<unknown> => {
	const address = await loadServerAddress();
	const problem = addressProblem(address);
	if (problem) throw { status: 0, code: "bad_server_address", message: problem } satisfies ApiFailure;
	const token = request.token ?? (await tokenStorage.read());
	try {
		const { data } = await http.request({
			method: request.method,
			url: `${address}/api${request.path}`,
			params: request.query,
			data: request.body,
			headers: {
				Authorization: token ? `Bearer ${token}` : undefined,
				"Content-Type": request.contentType,
				"Idempotency-Key": request.idempotencyKey,
			},
		});
		watchers.forEach((watcher) => watcher(null));
		return data;
	} catch (error) {
		const failure = failureOf(error as AxiosError);
		// A late 401 for an earlier sign-in must not end the present one.
		if (failure.status !== 401 || token === (await tokenStorage.read()))
			watchers.forEach((watcher) => watcher(failure));
		throw failure;
	}
};

export const requestFor = (endpoint: Endpoint, request: object = {}): ApiRequest => {
	const { query, body } = request as Pick<ApiRequest, "query" | "body">;
	return {
		method: endpoint.method,
		path: fillPath(endpoint.path, request),
		query,
		body: body ?? (endpoint.method === "POST" ? {} : undefined),
		contentType: endpoint.consumes,
	};
};

/** One uncached call. Screens use the hooks in `store/` instead. */
export const callApi = <E extends Endpoint>(
	endpoint: E,
	request?: RequestOf<E>,
	options?: Pick<ApiRequest, "idempotencyKey" | "token">,
): Promise<ReplyOf<E>> => send({ ...requestFor(endpoint, request), ...options }) as Promise<ReplyOf<E>>;

export const photoUrl = (photoId: string): string => `${serverAddress()}/api/photos/${photoId}`;

import { type Account, authEndpoints } from "@bus-console/domain/contract/auth";
import type { Endpoint, ReplyOf, RequestOf } from "@bus-console/domain/contract/endpoint";
import { writeEndpoints } from "@bus-console/domain/contract/writes";
import { randomUUID } from "expo-crypto";

import { callApi, requestFor } from "@/services/api-client.service";
import { type ApiFailure, asFailure, isTemporary, isUnanswered } from "@/services/api-failure";
import { backoffMs, checkConnection, readOptions } from "@/services/connection.service";
import { forgetSentWrite, keepSentWrite } from "@/services/sent-writes.service";
import { tokenStorage } from "@/services/token-storage.service";

import { api } from "./api";
import { dataChanged, writeSettled, writeUnanswered } from "./session.slice";
import { store } from "./store";

type Outcome = ReplyOf<typeof writeEndpoints.settle>;

const LONGEST_WAIT_MS = 10_000;

/** Said once the server answers again, when what went wrong is over. */
const NOT_RECEIVED = "Nothing was saved: the connection failed. Try again.";

const STILL_CHECKING: ApiFailure = {
	status: 0,
	code: "still_checking",
	message: "Not sent. The app is still finding out whether your last change was saved.",
};
const NEVER_LEARNED: ApiFailure = {
	status: 409,
	code: "outcome_unknown",
	message:
		"No answer came, so your last change may or may not have been saved. Look for it before you repeat it.",
};

const startListeners = new Set<() => void>();

/** Hears each write as it is sent. */
export const watchWrites = (listener: () => void): (() => void) => {
	startListeners.add(listener);
	return () => void startListeners.delete(listener);
};

/** Asks about unsettled writes now, without waiting for the next try. */
export const checkWritesNow = (): Promise<void> => {
	store.dispatch(dataChanged());
	return checkConnection();
};

/** Waits for `ms`, or less if the connection comes back or the user asks. */
const pause = (ms: number): Promise<void> =>
	new Promise((resolve) => {
		const { revision } = store.getState().session;
		const end = (): void => {
			clearTimeout(timer);
			unsubscribe();
			resolve();
		};
		const timer = setTimeout(end, ms);
		const unsubscribe = store.subscribe(() => store.getState().session.revision !== revision && end());
	});

const askOutcome = (key: string): Promise<Outcome> =>
	callApi(writeEndpoints.settle, { body: { key } }, readOptions());

/** Keeps asking, for as long as the person who wrote is signed in. */
export const awaitOutcome = async (key: string, token: string | null): Promise<Outcome> => {
	store.dispatch(writeUnanswered());
	try {
		for (let failures = 0; token === (await tokenStorage.read()); failures++) {
			try {
				if (!store.getState().session.isOffline) return await askOutcome(key);
			} catch (error) {
				const refusal = asFailure(error);
				if (!isTemporary(refusal)) throw { ...NEVER_LEARNED, status: refusal.status };
			}
			await pause(backoffMs(failures, LONGEST_WAIT_MS));
		}
		throw NEVER_LEARNED;
	} finally {
		store.dispatch(writeSettled());
	}
};

/** A fault can follow the commit. And a browser repeats a call whose connection broke, so a DELETE can meet its own work. */
const mayHideSuccess = ({ method }: Endpoint, { status }: ApiFailure): boolean =>
	status === 500 || (status === 404 && method === "DELETE");

const sendAndSettle = async <E extends Endpoint>(
	endpoint: E,
	request: RequestOf<E>,
	key: string,
): Promise<ReplyOf<E>> => {
	const token = await tokenStorage.read();
	try {
		return await callApi(endpoint, request, {
			[endpoint.method === "POST" ? "idempotencyKey" : "writeKey"]: key,
		});
	} catch (error) {
		const failure = asFailure(error);
		let outcome: Outcome | undefined;
		if (isUnanswered(failure)) outcome = await awaitOutcome(key, token);
		else if (mayHideSuccess(endpoint, failure)) outcome = await askOutcome(key).catch(() => undefined);

		if (!outcome?.isDone) throw isUnanswered(failure) ? { ...failure, message: NOT_RECEIVED } : failure;
		if (!outcome.withheld) return outcome.reply as ReplyOf<E>;
		store.dispatch(dataChanged());
		throw { status: 409, code: "already_done", message: "This was saved.", ...outcome.withheld };
	}
};

const accountOnScreen = (): Account | undefined =>
	api.endpoints.read.select(requestFor(authEndpoints.account))(store.getState()).data as Account | undefined;

/**
 * Makes a change once. If no answer comes, it stays pending until the server has said what became of it, and no
 * other write is sent meanwhile.
 */
export const write = async <E extends Endpoint>(endpoint: E, request: RequestOf<E>): Promise<ReplyOf<E>> => {
	if (store.getState().session.unsettledWrites > 0) throw STILL_CHECKING;
	startListeners.forEach((listener) => listener());
	const [key, userId] = [randomUUID(), accountOnScreen()?.member?.userId];
	// A new record would be entered twice by someone who reloads before its answer, so the next launch asks about it.
	if (endpoint.status === 201 && userId)
		await keepSentWrite({ key, userId, summary: endpoint.summary, at: Date.now() });
	try {
		const reply = await sendAndSettle(endpoint, request, key);
		await forgetSentWrite(key);
		return reply;
	} catch (error) {
		if (asFailure(error).code !== NEVER_LEARNED.code) await forgetSentWrite(key);
		throw error;
	}
};

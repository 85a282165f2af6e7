import { systemEndpoints } from "@bus-console/domain/contract/system";

import { type CallOptions, requestFor, send, TIMEOUT_MS, watchCalls } from "./api-client.service";
import { asFailure, isUnanswered } from "./api-failure";

/** A call that takes longer than this has the connection checked. */
const SLOW_MS = 3000;
/** How long a check waits, unless the link is known to be slower. */
const PATIENCE_MS = 4000;
const LONGEST_RECHECK_MS = 5000;

/** 1 s, 2 s, 4 s and so on, up to `longestMs`. */
export const backoffMs = (failures: number, longestMs: number): number =>
	Math.min(1000 * 2 ** failures, longestMs);

/** Only `/health` decides whether the app is offline, so one failing or one working call cannot flip the banner. */
let isOffline = false;
let onChange: ((isOffline: boolean) => void) | undefined;
let lastAnswer = { at: 0, tookMs: 0 };
let lastHealthyAt = 0;
let check: Promise<void> | undefined;
let recheck: ReturnType<typeof setTimeout> | undefined;
let reads = new AbortController();

const noteAnswer = (startedAt: number): void =>
	void (lastAnswer = { at: Date.now(), tookMs: Date.now() - startedAt });

const probe = async (): Promise<void> => {
	const startedAt = Date.now();
	// A browser holds a GET back while another for the same address is unanswered.
	const request = requestFor(systemEndpoints.health, { query: { at: startedAt } });
	const isUp = await send(request, { isUnwatched: true }).then(
		() => true,
		(error: unknown) => !isUnanswered(asFailure(error)),
	);
	if (isUp) {
		noteAnswer(startedAt);
		lastHealthyAt = Date.now();
		setOffline(false);
	} else if (startedAt >= lastHealthyAt) setOffline(true);
};

// A probe does not wait for the one before it, which a silent server holds until it times out.
const keepProbing = (failures: number): void => {
	recheck = setTimeout(
		() => {
			void probe();
			keepProbing(failures + 1);
		},
		backoffMs(failures, LONGEST_RECHECK_MS),
	);
};

const setOffline = (next: boolean): void => {
	if (next === isOffline || !onChange) return;
	isOffline = next;
	clearTimeout(recheck);
	onChange(next);
	if (!next) return;
	keepProbing(0);
	// A browser has six connections to a server, and reads that hang would leave none for the probes.
	reads.abort();
	reads = new AbortController();
};

/** Resolves once it is known whether the app is offline. */
export const checkConnection = (): Promise<void> =>
	(check ??= new Promise<void>((resolve) => {
		const startedAt = Date.now();
		const silence = setTimeout(
			() => {
				if (lastAnswer.at < startedAt) setOffline(true);
				resolve();
			},
			Math.max(PATIENCE_MS, Math.min(2 * lastAnswer.tookMs, TIMEOUT_MS)),
		);
		void probe().then(() => {
			clearTimeout(silence);
			resolve();
		});
	}).finally(() => (check = undefined)));

/** For a call that can simply be made again: it is given up on going offline, and soon while offline. */
export const readOptions = (): CallOptions => ({
	signal: reads.signal,
	timeoutMs: isOffline ? SLOW_MS : undefined,
});

/** Resolves when a failed call's check of the connection, if it started one, is over. */
export const connectionChecked = (): Promise<void> | undefined => (isOffline ? undefined : check);

/** Reports each change between online and offline. Returns how to stop. */
export const watchConnection = (listener: (isOffline: boolean) => void): (() => void) => {
	onChange = listener;
	const checkIfOnline = (): void => void (isOffline || checkConnection());
	const stopWatching = watchCalls(() => {
		const startedAt = Date.now();
		const slow = setTimeout(checkIfOnline, SLOW_MS);
		return (failure) => {
			clearTimeout(slow);
			if (failure && isUnanswered(failure)) return checkIfOnline();
			noteAnswer(startedAt);
			if (isOffline) void checkConnection();
		};
	});
	return () => {
		stopWatching();
		setOffline(false);
		onChange = undefined;
	};
};

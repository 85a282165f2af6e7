import { boardingEndpoints, MAX_TICKS_PER_CALL, type Tick } from "@bus-console/domain/contract/boarding";
import { Mutex } from "async-mutex";

import { callApi } from "./api-client.service";
import { asFailure, isTemporary } from "./api-failure";
import { durableStorage } from "./sharing/durable-storage.service";

/** One member's unsent ticks, by trip and then by ticket number. */
export type UnsentTicks = Record<string, Record<string, Tick>>;

const keyOf = (memberId: string): string => `boarding-ticks:${memberId}`;
const writing = new Mutex();
const sending = new Mutex();
const listeners = new Set<() => void>();

export const readUnsentTicks = async (memberId: string): Promise<UnsentTicks> =>
	(await durableStorage.read<UnsentTicks>(keyOf(memberId))) ?? {};

export const watchUnsentTicks = (listener: () => void): (() => void) => {
	listeners.add(listener);
	return () => void listeners.delete(listener);
};

const changeTicks = (memberId: string, tripId: string, change: (ticks: Tick[]) => Tick[]): Promise<void> =>
	writing.runExclusive(async () => {
		const { [tripId]: before = {}, ...others } = await readUnsentTicks(memberId);
		const ticks = change(Object.values(before));
		const own = ticks.length > 0 && {
			[tripId]: Object.fromEntries(ticks.map((tick) => [tick.ticketNo, tick])),
		};
		await durableStorage.write(keyOf(memberId), { ...others, ...own });
		listeners.forEach((listener) => listener());
	});

export const keepTick = (memberId: string, tripId: string, tick: Tick): Promise<void> =>
	changeTicks(memberId, tripId, (ticks) => [...ticks, tick]);

/** Sends what is waiting. `onSent` runs before the ticks are forgotten, so that a list can be read again first. */
export const sendTicks = (memberId: string, onSent: (tripId: string) => Promise<unknown>): Promise<void> =>
	sending.runExclusive(async () => {
		for (const [id, unsent] of Object.entries(await readUnsentTicks(memberId))) {
			const ticks = Object.values(unsent).slice(0, MAX_TICKS_PER_CALL);
			const failure = await callApi(boardingEndpoints.tick, { id, body: { ticks } }).then(
				() => undefined,
				asFailure,
			);
			// Any other refusal is for good: the trip is no longer this person's.
			if (failure && (isTemporary(failure) || failure.status === 401)) return;
			await onSent(id);
			await changeTicks(memberId, id, (now) => now.filter((tick) => unsent[tick.ticketNo]?.at !== tick.at));
		}
	});

import type { Instant } from "@bus-console/domain/calendar";
import { newShift, serverTime, type Shift } from "@bus-console/domain/sharing/shift";
import { Mutex } from "async-mutex";

import { durableStorage } from "./durable-storage.service";
import { forgetAbandonedItems, type Outbox, outboxOf } from "./outbox.service";
import { NOBODY_SHARING, publish, type SharingState } from "./sharing-state.service";

const KEY = "driver-shift";

// Never held while waiting for the network, so a slow send holds up no position, Start or End.
const lock = new Mutex();

/** Release 0.2.0 stored no clock, and progress of another shape. Its trips are kept, so that sharing goes on. */
const upgraded = ({ memberId, trips }: Shift): Shift => ({
	...newShift(memberId),
	trips:
		trips?.map((trip) => ({
			...trip,
			// Unlike any of the server's, so the stops are read again.
			updatedAt: "",
			stops: trip.stops.map((stop) => ({ ...stop, haltMin: 0, approximate: false })),
		})) ?? null,
});

const read = async (): Promise<Shift | undefined> => {
	const stored = await durableStorage.read<Shift>(KEY);
	return stored && !stored.clock ? upgraded(stored) : stored;
};

/** The time by the server's clock, as far as this device knows it. */
export const nowOf = (shift: Shift): Instant => serverTime(shift, Date.now());

const show = async (shift: Shift): Promise<void> => {
	const waiting: SharingState["waiting"] = { positions: 0, startsAndEnds: [] };
	for (const item of await outboxOf(shift.memberId).all()) {
		if (item.kind === "positions") waiting.positions += item.rows.length;
		else if (item.kind === "report") waiting.hasReport = true;
		else waiting.startsAndEnds.push(item.kind);
	}
	publish({ shift, waiting, isStorageFull: durableStorage.isFull() });
};

/** The shift of the driver who is signed in on this device. */
export const readShift = (): Promise<Shift | undefined> => lock.runExclusive(read);

/** Changes the shift and its outbox together. `change` gives undefined, and this false, when nothing changed. */
export const changeShift = (
	change: (shift: Shift, outbox: Outbox) => Promise<Shift | undefined>,
): Promise<boolean> =>
	lock.runExclusive(async () => {
		const before = await read();
		const after = before && (await change(before, outboxOf(before.memberId)));
		if (!after) return false;
		if (after !== before) await durableStorage.write(KEY, after);
		await show(after);
		return true;
	});

/** Carries on this driver's shift, or begins one in place of another driver's. */
export const openShift = (memberId: string): Promise<void> =>
	lock.runExclusive(async () => {
		const stored = await read();
		if (stored?.memberId === memberId) return show(stored);
		const shift = newShift(memberId);
		publish(NOBODY_SHARING);
		await forgetAbandonedItems(memberId, Date.now());
		await durableStorage.write(KEY, shift);
		await show(shift);
	});

/** Forgets the driver's trips. Their outbox stays, for when they sign in again. */
export const closeShift = (memberId: string): Promise<void> =>
	lock.runExclusive(async () => {
		if ((await read())?.memberId !== memberId) return;
		await durableStorage.remove(KEY);
		publish(NOBODY_SHARING);
	});

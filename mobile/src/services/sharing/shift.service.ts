import { newShift, type Shift } from "@bus-console/domain/sharing/shift";

import { durableStorage } from "./durable-storage.service";
import { forgetAbandonedParcels, type Outbox, outboxOf } from "./outbox.service";
import { NOBODY_SHARING, publish, type SharingState } from "./sharing-state.service";
import { takingTurns } from "./turns";

const KEY = "driver-shift";

// No turn waits for the network, so a slow send never holds up a position or a press.
const inTurn = takingTurns();

const read = (): Promise<Shift | undefined> => durableStorage.read<Shift>(KEY);

const show = async (shift: Shift): Promise<void> => {
	const waiting: SharingState["waiting"] = { positions: 0, presses: [] };
	for (const parcel of await outboxOf(shift.memberId).all()) {
		if (parcel.kind === "positions") waiting.positions += parcel.rows.length;
		else waiting.presses.push(parcel.kind);
	}
	publish({ shift, waiting, isStorageFull: durableStorage.isFull() });
};

/** The shift of the driver who is signed in on this device. */
export const readShift = (): Promise<Shift | undefined> => inTurn(read);

/** Changes the shift and its outbox in one turn. `change` gives undefined, and this false, when nothing changed. */
export const changeShift = (
	change: (shift: Shift, outbox: Outbox) => Promise<Shift | undefined>,
): Promise<boolean> =>
	inTurn(async () => {
		const before = await read();
		const after = before && (await change(before, outboxOf(before.memberId)));
		if (!after) return false;
		if (after !== before) await durableStorage.write(KEY, after);
		await show(after);
		return true;
	});

/** Carries on this driver's shift, or begins one in place of another driver's. */
export const openShift = (memberId: string): Promise<void> =>
	inTurn(async () => {
		const stored = await read();
		if (stored?.memberId === memberId) return show(stored);
		const shift = newShift(memberId);
		publish(NOBODY_SHARING);
		await forgetAbandonedParcels(memberId, Date.now());
		await durableStorage.write(KEY, shift);
		await show(shift);
	});

/** Forgets the driver's trips. Their outbox stays, for when they sign in again. */
export const closeShift = (memberId: string): Promise<void> =>
	inTurn(async () => {
		if ((await read())?.memberId !== memberId) return;
		await durableStorage.remove(KEY);
		publish(NOBODY_SHARING);
	});

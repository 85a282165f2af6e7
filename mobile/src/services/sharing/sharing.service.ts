import { MOVING_INTERVAL, type Reading } from "@bus-console/domain/sharing/readings";
import { afterPress, afterReadings, type Press, sharedTrip } from "@bus-console/domain/sharing/shift";
import type { LocationAccess } from "@bus-console/domain/sharing/status";

import { exchangeWithServer } from "./delivery.service";
import { steerLocation, stopLocationIfIdle } from "./location-control.service";
import { locationSource } from "./location-source.service";
import { changeShift, openShift, readShift } from "./shift.service";
import { oneAtATime } from "./turns";

let wantsTrips = false;
/** Even if it was not due. End sends it, so the trail stops where the bus did. */
let latestReading: Reading | undefined;

/** Sends what is waiting, and stops sharing if the answers or a sign-out call for it. */
export const deliver = oneAtATime(async () => {
	const wanted = wantsTrips;
	wantsTrips = false;
	await exchangeWithServer(wanted, stopLocationIfIdle);
	await stopLocationIfIdle();
});

const record = (readings: Reading[], options?: { evenIfEarly: boolean }): Promise<boolean> =>
	changeShift(async (shift, outbox) => {
		const taken = afterReadings(shift, readings, Date.now(), options);
		if (taken) await outbox.addFixes(taken.tripId, taken.fixes);
		return taken?.shift;
	});

let wokenAt = 0;

/** With no trip to share, a reading is only a chance to send. iOS gives an open app one every second. */
const onWoken = async (): Promise<void> => {
	if (Math.abs(Date.now() - wokenAt) < MOVING_INTERVAL) return;
	wokenAt = Date.now();
	await deliver();
};

const onReadings = async (readings: Reading[]): Promise<void> => {
	const hasNews = await record(readings);
	const shift = await readShift();
	const isShared = shift && sharedTrip(shift, Date.now());
	latestReading = isShared && readings.at(-1);
	await stopLocationIfIdle();
	if (hasNews) await deliver();
	else if (!isShared) await onWoken();
};

/** The entry file calls this, since the system may start the app only to hand it readings. */
export const listenForLocation = (): void =>
	locationSource.listen({ onReadings, onInterrupted: steerLocation });

/** Brings the phone in step with the server. Sharing resumes first, without waiting for an answer. */
export const refreshShift = async (memberId: string, options?: { isRestart: boolean }): Promise<void> => {
	await openShift(memberId);
	await steerLocation(options);
	wantsTrips = true;
	await deliver();
	await steerLocation();
};

/** Takes effect on the phone at once. The server hears of it when it can, in order with the positions. */
export const press = async (kind: Press["kind"], tripId: string): Promise<void> => {
	if (kind === "end" && latestReading) await record([latestReading], { evenIfEarly: true });
	latestReading = undefined;
	await changeShift(async (shift, outbox) => {
		const pressed = { kind, tripId, at: Date.now() };
		await outbox.addPress(pressed);
		return afterPress(shift, pressed);
	});
	wantsTrips = true;
	void deliver();
	await steerLocation({ isRestart: true });
};

export const askForLocation = async (): Promise<LocationAccess> => {
	const access = await locationSource.askForAccess();
	await steerLocation();
	return access;
};

export const dismissWithdrawal = (): Promise<boolean> =>
	changeShift(async (shift) => ({ ...shift, withdrawn: null }));

import { SECOND } from "@bus-console/domain/calendar";
import type { ReportKind } from "@bus-console/domain/contract/driver-reports";
import { onServerClock } from "@bus-console/domain/sharing/clock";
import { afterReadings } from "@bus-console/domain/sharing/following";
import { MOVING_INTERVAL, type Reading } from "@bus-console/domain/sharing/readings";
import { afterStartOrEnd, sharedTrip, type StartOrEnd, withDueTrip } from "@bus-console/domain/sharing/shift";
import type { LocationAccess } from "@bus-console/domain/sharing/status";
import { Mutex } from "async-mutex";

import { exchangeWithServer } from "./delivery.service";
import { retuneLocation, steerLocation, stopLocationIfIdle } from "./location-control.service";
import { locationSource } from "./location-source.service";
import { changeShift, nowOf, openShift, readShift } from "./shift.service";

let wantsTrips = false;
/** Even if it was not due. End sends it, so the trail stops where the bus did. */
let latestReading: Reading | undefined;

const deliveryLock = new Mutex();
let nextDelivery: Promise<void> | undefined;

/**
 * Sends what is waiting, and stops sharing if the answers or a sign-out call for it. The calls that come during
 * one delivery share the next.
 */
export const deliver = (): Promise<void> =>
	(nextDelivery ??= deliveryLock.runExclusive(async () => {
		const wanted = wantsTrips;
		[nextDelivery, wantsTrips] = [undefined, false];
		await exchangeWithServer(wanted, stopLocationIfIdle);
		await stopLocationIfIdle();
	}));

let isAppMounted = false;

export const setAppMounted = (isMounted: boolean): void => void (isAppMounted = isMounted);

const BRIEF_WAIT = SECOND;

/**
 * Android counts the time that the location task takes against a quota, so it waits only briefly, and the send
 * goes on after it. With no app mounted it waits to the end, since the system then ends the program with the task.
 */
const deliverFromTask = (): Promise<unknown> =>
	isAppMounted
		? Promise.race([deliver(), new Promise((resolve) => setTimeout(resolve, BRIEF_WAIT))])
		: deliver();

const record = (readings: Reading[], options?: { evenIfEarly: boolean }): Promise<boolean> =>
	changeShift(async (shift, outbox) => {
		const taken = afterReadings(
			shift,
			onServerClock(readings, shift.clock, Date.now()),
			nowOf(shift),
			options,
		);
		if (taken) await outbox.addFixes(taken.tripId, taken.fixes);
		return taken?.shift;
	});

let wokenAt = 0;

/** With no trip to share, a reading is only a chance to send. iOS gives an open app one every second. */
const onWoken = async (): Promise<void> => {
	if (Math.abs(Date.now() - wokenAt) < MOVING_INTERVAL) return;
	wokenAt = Date.now();
	await deliverFromTask();
};

const onReadings = async (readings: Reading[]): Promise<void> => {
	const hasNews = await record(readings);
	const shift = await readShift();
	const isShared = shift && sharedTrip(shift, nowOf(shift));
	latestReading = isShared && readings.at(-1);
	await stopLocationIfIdle();
	if (hasNews) await deliverFromTask();
	else if (!isShared) await onWoken();
};

/** The entry file calls this, since the system may start the app only to hand it readings. */
export const listenForLocation = (): void =>
	locationSource.listen({ onReadings, onInterrupted: steerLocation, onFlooded: retuneLocation });

/** Brings the phone in step with the server. Sharing resumes first, without waiting for an answer. */
export const refreshShift = async (memberId: string, options?: { isRestart: boolean }): Promise<void> => {
	await openShift(memberId);
	await steerLocation(options);
	wantsTrips = true;
	await deliver();
	await steerLocation();
};

/** Takes effect on the phone at once. The server hears of it when it can, in order with the positions. */
export const startOrEnd = async (kind: StartOrEnd["kind"], tripId: string): Promise<void> => {
	if (kind === "end" && latestReading) await record([latestReading], { evenIfEarly: true });
	latestReading = undefined;
	await changeShift(async (shift, outbox) => {
		const action = { kind, tripId, at: nowOf(shift) };
		await outbox.add(action);
		return afterStartOrEnd(shift, action);
	});
	wantsTrips = true;
	void deliver();
	await steerLocation({ isRestart: true });
};

export const reportProblem = async (problem: ReportKind, tripId: string): Promise<void> => {
	await changeShift(async (shift, outbox) => {
		const report = { kind: "report", problem, tripId, at: nowOf(shift) } as const;
		await outbox.add(report);
		return { ...shift, report: { ...report, fate: "waiting" } };
	});
	void deliver();
};

export const dismissReport = (): Promise<boolean> =>
	changeShift(async (shift) => ({ ...shift, report: undefined }));

/** For the Driver screen, while it is in view and may use the location. */
export const shareDueTrip = async (): Promise<void> => {
	const hasBegun = await changeShift(async (shift) => {
		const next = withDueTrip(shift, nowOf(shift));
		return next === shift ? undefined : next;
	});
	if (hasBegun) await steerLocation({ isRestart: true });
};

export const askForLocation = async (): Promise<LocationAccess> => {
	const access = await locationSource.askForAccess();
	await steerLocation();
	return access;
};

export const dismissWithdrawal = (): Promise<boolean> =>
	changeShift(async (shift) => ({ ...shift, withdrawal: null }));

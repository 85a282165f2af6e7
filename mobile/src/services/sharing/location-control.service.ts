import { locationUse, type LocationUse } from "@bus-console/domain/sharing/location-use";
import { isUsable } from "@bus-console/domain/sharing/status";
import { Mutex } from "async-mutex";

import { asFailure } from "../api-failure";
import { locationSource } from "./location-source.service";
import { outboxOf } from "./outbox.service";
import { publish } from "./sharing-state.service";
import { nowOf, readShift } from "./shift.service";

const lock = new Mutex();
/** What this process has started the source for. The system may have kept it running from an earlier one. */
let startedFor: LocationUse | undefined;

const wantedUse = async (): Promise<LocationUse | undefined> => {
	const shift = await readShift();
	const use = shift && locationUse(shift, await outboxOf(shift.memberId).startsAndEnds(), nowOf(shift));
	// A closed page cannot be woken, and an open one has timers.
	return use === "wake" && locationSource.isBrowser ? undefined : use;
};

const stop = async (): Promise<void> => {
	startedFor = undefined;
	await locationSource.stop();
};

const steer = async (isRestart: boolean): Promise<void> => {
	const access = await locationSource.readAccess();
	publish({ access });
	const use = await wantedUse();
	if (!isUsable(access) || !use) {
		publish({ locationProblem: null });
		// A task that stays registered goes on by itself when Location Services are switched back on.
		if (access !== "switched_off" || !use) return stop();
		startedFor = undefined;
		return;
	}
	const isOn = await locationSource.isSwitchedOn();
	if (isOn && (isRestart || startedFor !== use)) await locationSource.start(use);
	startedFor = isOn ? use : undefined;
	publish({ locationProblem: isOn ? null : { reason: "switched_off" } });
};

/** Expo puts the system's own reason after the name of the call that failed. */
const reportRefusal = (error: unknown): void => {
	const cause = asFailure(error).message.split("Caused by:").at(-1)?.trim();
	startedFor = undefined;
	publish({ locationProblem: { reason: "not_started", cause } });
};

/** Safe from the background, where Android refuses to start the service. */
export const stopLocationIfIdle = (): Promise<void> =>
	lock.runExclusive(async () => {
		if (!(await wantedUse())) await stop();
	});

/** For a source that the system has brought back by itself, with options other than ours. */
export const retuneLocation = (): Promise<void> =>
	lock.runExclusive(async () => {
		const use = await wantedUse();
		if (use && !startedFor) await locationSource.retune?.(use);
	});

/**
 * Runs the source exactly while it has a use. A restart revives a service that the system has ended unseen.
 * A refusal becomes the status, so that the trips still load and End still works.
 */
export const steerLocation = ({ isRestart = false } = {}): Promise<void> =>
	lock.runExclusive(() => steer(isRestart).catch(reportRefusal));

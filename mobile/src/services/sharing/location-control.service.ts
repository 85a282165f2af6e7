import { locationUse, type LocationUse } from "@bus-console/domain/sharing/location-use";
import { isUsable } from "@bus-console/domain/sharing/status";

import { asFailure } from "../api-failure";
import { locationSource } from "./location-source.service";
import { outboxOf } from "./outbox.service";
import { publish } from "./sharing-state.service";
import { readShift } from "./shift.service";
import { takingTurns } from "./turns";

const SWITCHED_OFF = "Location is switched off on this phone. Switch it on.";

const inTurn = takingTurns();
/** What this process has started the source for. The system may have kept it running from an earlier one. */
let startedFor: LocationUse | undefined;

const wantedUse = async (): Promise<LocationUse | undefined> => {
	const shift = await readShift();
	const use = shift && locationUse(shift, await outboxOf(shift.memberId).presses(), Date.now());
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
		return stop();
	}
	const isOn = await locationSource.isSwitchedOn();
	if (isOn && (isRestart || startedFor !== use)) await locationSource.start(use);
	startedFor = isOn ? use : undefined;
	publish({ locationProblem: isOn ? null : SWITCHED_OFF });
};

/** Expo puts the system's own reason after the name of the call that failed. */
const reportRefusal = (error: unknown): void => {
	const reason = asFailure(error).message.split("Caused by:").at(-1)?.trim();
	startedFor = undefined;
	publish({ locationProblem: `The phone would not start its location service. ${reason}` });
};

/** Safe from the background, where Android refuses to start the service. */
export const stopLocationIfIdle = (): Promise<void> =>
	inTurn(async () => {
		if (!(await wantedUse())) await stop();
	});

/**
 * Runs the source exactly while it has a use. A restart revives a service that the system has ended unseen.
 * A refusal becomes the status, so that the trips still load and End still works.
 */
export const steerLocation = ({ isRestart = false } = {}): Promise<void> =>
	inTurn(() => steer(isRestart).catch(reportRefusal));

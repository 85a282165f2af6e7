import { sharedTrip } from "@bus-console/domain/sharing/shift";
import { isUsable } from "@bus-console/domain/sharing/status";

import { asFailure } from "../api-failure";
import { locationSource } from "./location-source.service";
import { publish } from "./sharing-state.service";
import { readShift } from "./shift.service";
import { takingTurns } from "./turns";

const SWITCHED_OFF = "Location is switched off on this phone. Switch it on.";

const inTurn = takingTurns();
/** Whether this process has started the source. The system may have kept it running from an earlier one. */
let hasStarted = false;

const isWanted = async (): Promise<boolean> => {
	const shift = await readShift();
	return shift !== undefined && sharedTrip(shift, Date.now()) !== undefined;
};

const stop = async (): Promise<void> => {
	hasStarted = false;
	await locationSource.stop();
};

const steer = async (isRestart: boolean): Promise<void> => {
	const access = await locationSource.readAccess();
	publish({ access });
	if (!isUsable(access) || !(await isWanted())) {
		publish({ locationProblem: null });
		return stop();
	}
	const isOn = await locationSource.isSwitchedOn();
	if (isOn && (isRestart || !hasStarted)) await locationSource.start();
	hasStarted = isOn;
	publish({ locationProblem: isOn ? null : SWITCHED_OFF });
};

/** Expo puts the system's own reason after the name of the call that failed. */
const reportRefusal = (error: unknown): void => {
	const reason = asFailure(error).message.split("Caused by:").at(-1)?.trim();
	hasStarted = false;
	publish({ locationProblem: `The phone would not start its location service. ${reason}` });
};

/** Safe from the background, where Android refuses to start the service. */
export const stopLocationIfIdle = (): Promise<void> =>
	inTurn(async () => {
		if (!(await isWanted())) await stop();
	});

/**
 * Runs the source exactly while a trip is shared. A restart revives a service that the system has ended unseen.
 * A refusal becomes the status, so that the trips still load and End still works.
 */
export const steerLocation = ({ isRestart = false } = {}): Promise<void> =>
	inTurn(() => steer(isRestart).catch(reportRefusal));

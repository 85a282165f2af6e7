import { sharedTrip } from "@bus-console/domain/sharing/shift";
import { isUsable } from "@bus-console/domain/sharing/status";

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

/** Gives the reason if the source is not running afterwards. */
const start = async (isRestart: boolean): Promise<string | null> => {
	if (!(await locationSource.isSwitchedOn())) return SWITCHED_OFF;
	try {
		if (isRestart || !hasStarted) await locationSource.start();
		return null;
	} catch (error) {
		const detail = error instanceof Error ? error.message.split("Caused by:").at(-1)?.trim() : "";
		return `The phone would not start its location service. ${detail}`.trim();
	}
};

/** Safe from the background, where Android refuses to start the service. */
export const stopLocationIfIdle = (): Promise<void> =>
	inTurn(async () => {
		if (!(await isWanted())) await stop();
	});

/** Runs the source exactly while a trip is shared. A restart revives a service that the system has ended unseen. */
export const steerLocation = ({ isRestart = false } = {}): Promise<void> =>
	inTurn(async () => {
		const access = await locationSource.readAccess();
		if (!isUsable(access) || !(await isWanted())) {
			publish({ access, locationProblem: null });
			return stop();
		}
		const locationProblem = await start(isRestart);
		hasStarted = locationProblem === null;
		publish({ access, locationProblem });
	});

import type { Shift } from "@bus-console/domain/sharing/shift";
import type { Circumstances } from "@bus-console/domain/sharing/status";

import type { ApiFailure } from "../api-failure";

/** All that the Driver screen shows. It lives outside the store, since the location task runs without one. */
export interface SharingState extends Circumstances {
	shift: Shift | undefined;
	listFailure: ApiFailure | undefined;
	isStorageFull: boolean;
}

export const NOBODY_SHARING: SharingState = {
	shift: undefined,
	listFailure: undefined,
	isStorageFull: false,
	access: undefined,
	locationProblem: null,
	sendProblem: null,
	waiting: { positions: 0, startsAndEnds: [] },
};

let state = NOBODY_SHARING;
const listeners = new Set<() => void>();

export const sharingState = (): SharingState => state;

export const watchSharingState = (listener: () => void): (() => void) => {
	listeners.add(listener);
	return () => void listeners.delete(listener);
};

export const publish = (change: Partial<SharingState>): void => {
	state = { ...state, ...change };
	listeners.forEach((listener) => listener());
};

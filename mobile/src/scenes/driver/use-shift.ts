import { type Instant, SECOND } from "@bus-console/domain/calendar";
import { useEffect, useReducer, useSyncExternalStore } from "react";

import { type SharingState, sharingState, watchSharingState } from "@/services/sharing/sharing-state.service";

const TICK = 15 * SECOND;

/** The state of sharing, with a clock that keeps running so that silence shows too. */
export const useShift = (): SharingState & { now: Instant } => {
	const state = useSyncExternalStore(watchSharingState, sharingState);
	const [, tick] = useReducer((count: number) => count + 1, 0);
	useEffect(() => {
		const timer = setInterval(tick, TICK);
		return () => clearInterval(timer);
	}, []);
	return { ...state, now: Date.now() };
};

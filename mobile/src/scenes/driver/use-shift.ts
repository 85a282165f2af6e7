import { type Instant, SECOND } from "@bus-console/domain/calendar";
import { isUsable } from "@bus-console/domain/sharing/status";
import { useEffect, useReducer, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { locationSource } from "@/services/sharing/location-source.service";
import { shareDueTrip } from "@/services/sharing/sharing.service";
import { type SharingState, sharingState, watchSharingState } from "@/services/sharing/sharing-state.service";
import { nowOf } from "@/services/sharing/shift.service";

const TICK = 15 * SECOND;

/** The state of sharing, with a clock that keeps running, so that silence shows and a departure time comes. */
export const useShift = (): SharingState & { now: Instant; isBatteryLimited: boolean } => {
	const state = useSyncExternalStore(watchSharingState, sharingState);
	const [isBatteryLimited, setIsBatteryLimited] = useState(false);
	const [ticks, tick] = useReducer((count: number) => count + 1, 0);
	useEffect(() => {
		const timer = setInterval(tick, TICK);
		const foreground = AppState.addEventListener("change", tick);
		return () => {
			clearInterval(timer);
			foreground?.remove();
		};
	}, []);

	const { access, shift } = state;
	const listed = shift?.trips?.map(({ id, state, departAt }) => id + state + departAt).join();
	useEffect(() => {
		if (isUsable(access) && AppState.currentState !== "background") void shareDueTrip();
	}, [access, listed, ticks]);
	useEffect(() => void locationSource.isBatteryLimited().then(setIsBatteryLimited), [ticks]);

	return { ...state, isBatteryLimited, now: shift ? nowOf(shift) : Date.now() };
};

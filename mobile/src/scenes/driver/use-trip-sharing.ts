import { SECOND } from "@bus-console/domain/calendar";
import { useEffect } from "react";
import { AppState } from "react-native";

import { deliver, refreshShift, setAppMounted } from "@/services/sharing/sharing.service";
import { useAppSelector } from "@/store/store";
import { useAccount } from "@/store/use-account";

const REFRESH_EVERY = 30 * SECOND;

/** Keeps a driver's trips and location sharing in step with the server, whichever screen is open. */
export const useTripSharing = (): void => {
	const { member } = useAccount();
	const driverId = member?.role === "driver" ? member.id : undefined;
	const revision = useAppSelector((state) => state.session.revision);

	useEffect(() => {
		if (driverId) void refreshShift(driverId);
	}, [driverId, revision]);

	useEffect(() => {
		if (!driverId) return undefined;
		setAppMounted(true);
		const timer = setInterval(() => void refreshShift(driverId), REFRESH_EVERY);
		const foreground = AppState.addEventListener("change", (state) => {
			if (state === "active") void refreshShift(driverId, { isRestart: true });
		});
		return () => {
			setAppMounted(false);
			clearInterval(timer);
			foreground?.remove();
			// Android also unmounts an app that is swiped away, and that must go on sharing. Delivery tells it from a sign-out.
			void deliver();
		};
	}, [driverId]);
};

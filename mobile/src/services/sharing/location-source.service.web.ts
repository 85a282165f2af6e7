import { SECOND } from "@bus-console/domain/calendar";
import type { LocationAccess } from "@bus-console/domain/sharing/status";

import { type LocationListener, type LocationSource, readingOf } from "./location-source";

const ASK_EVERY = 5 * SECOND;
const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 25 * SECOND };

let listener: LocationListener | undefined;
let timer: ReturnType<typeof setInterval> | undefined;
let isAsking = false;
/** Safari goes on saying "prompt" after it has been answered. */
let lastAnswer: LocationAccess = "unasked";

const locate = (): Promise<GeolocationPosition | undefined> =>
	new Promise((resolve) =>
		navigator.geolocation.getCurrentPosition(
			(position) => {
				lastAnswer = "granted";
				resolve(position);
			},
			(error) => {
				lastAnswer = error.code === error.PERMISSION_DENIED ? "denied" : "granted";
				resolve(undefined);
			},
			FRESH,
		),
	);

// A watch says nothing while the bus stands, which could not be told from a lost signal. So the page asks.
const poll = async (): Promise<void> => {
	if (isAsking) return;
	isAsking = true;
	const position = await locate();
	isAsking = false;
	// The position is fresh, so it takes the page's time, which Start and End have too.
	await (position ? listener?.onReadings([readingOf(position, Date.now())]) : listener?.onInterrupted());
};

const readAccess = async (): Promise<LocationAccess> => {
	const { state } = await navigator.permissions.query({ name: "geolocation" });
	return state === "prompt" ? lastAnswer : state;
};

export const locationSource: LocationSource = {
	isBrowser: true,
	listen: (given) => void (listener = given),
	readAccess,
	askForAccess: () => locate().then(readAccess),
	isSwitchedOn: async () => true,
	isBatteryLimited: async () => false,
	start: async () => {
		timer ??= setInterval(poll, ASK_EVERY);
		void poll();
	},
	stop: async () => {
		clearInterval(timer);
		timer = undefined;
	},
};

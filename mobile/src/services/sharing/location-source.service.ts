import { MINUTE, SECOND } from "@bus-console/domain/calendar";
import type { LocationUse } from "@bus-console/domain/sharing/location-use";
import { MOVING_INTERVAL } from "@bus-console/domain/sharing/readings";
import type { LocationAccess } from "@bus-console/domain/sharing/status";
import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";

import { restoreLanguage, t } from "../language.service";
import { type LocationSource, readingOf } from "./location-source";

const LOCATION_TASK = "share-trip-location";

const SHARING: Location.LocationTaskOptions = {
	accuracy: Location.Accuracy.High,
	// Android only. Each reading is a job there, and jobs have a quota, so it asks for no more than is sent.
	timeInterval: MOVING_INTERVAL,
	// iOS reports about once a second, and in the background hands those over in groups.
	deferredUpdatesInterval: MOVING_INTERVAL / 2,
	// A standing bus must go on reporting.
	distanceInterval: 0,
	// Unless told, iOS pauses at a long stop and does not resume until the app is opened.
	pausesUpdatesAutomatically: false,
	activityType: Location.ActivityType.AutomotiveNavigation,
	showsBackgroundLocationIndicator: true,
};

const WAKING: Location.LocationTaskOptions = {
	...SHARING,
	// Masts and Wi-Fi in place of the satellite receiver, which spares the battery.
	accuracy: Location.Accuracy.Balanced,
	timeInterval: MINUTE,
	deferredUpdatesInterval: MINUTE / 2,
};

const UPDATES: Record<LocationUse, Location.LocationTaskOptions> = { share: SHARING, wake: WAKING };

const readAccess = async (): Promise<LocationAccess> => {
	const { status, ios, android } = await Location.getForegroundPermissionsAsync();
	if (status === "denied" && Platform.OS === "ios" && !(await Location.hasServicesEnabledAsync()))
		return "switched_off";
	if (status !== "granted") return status === "denied" ? "denied" : "unasked";
	if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
	// Updates that begin while the app is open go on behind it; "all the time" also survives a restart.
	return (await Location.getBackgroundPermissionsAsync()).granted ? "granted" : "while_open";
};

let lastReadingAt = 0;
let hasRetuned = false;

/** A task that Android restores after ending the app has lost its `timeInterval`, and reports every 2 or 3 seconds. */
const isFlooded = (at: number): boolean => {
	const gap = at - lastReadingAt;
	lastReadingAt = at;
	return Platform.OS === "android" && !hasRetuned && gap > 0 && gap < 5 * SECOND;
};

/** From Android 13 a service is hidden from the notification drawer without this. Sharing works either way. */
const askToShowService = async (): Promise<void> => {
	if (Platform.OS === "android" && Platform.Version >= 33)
		await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
};

export const locationSource: LocationSource = {
	isBrowser: false,

	listen: (listener) =>
		defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK, async ({ data, error }) => {
			if (error) return listener.onInterrupted();
			const readings = data.locations.map((location) => readingOf(location, location.timestamp));
			await listener.onReadings(readings);
			if (isFlooded(readings.at(-1)?.at ?? 0)) await listener.onFlooded();
		}),

	readAccess,

	// Both systems refuse to ask for the background before the foreground is granted.
	askForAccess: async () => {
		if ((await Location.requestForegroundPermissionsAsync()).granted) {
			await Location.requestBackgroundPermissionsAsync();
			await askToShowService();
		}
		return readAccess();
	},

	isSwitchedOn: () => Location.hasServicesEnabledAsync(),

	// A task that is running takes the new options in place.
	start: async (use) => {
		await restoreLanguage();
		await Location.startLocationUpdatesAsync(LOCATION_TASK, {
			...UPDATES[use],
			foregroundService: {
				notificationTitle: t(`service.${use}.title`),
				notificationBody: t(`service.${use}.body`),
				killServiceOnDestroy: false,
			},
		});
	},

	// From the background, options that name a service are refused. Leaving it out does not stop one that is running.
	retune: (use) => {
		hasRetuned = true;
		return Location.startLocationUpdatesAsync(LOCATION_TASK, {
			...UPDATES[use],
			foregroundService: undefined,
		});
	},

	isBatteryLimited: isBatteryOptimizationEnabledAsync,

	stop: async () => {
		if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
			await Location.stopLocationUpdatesAsync(LOCATION_TASK);
	},

	openSettings,
};

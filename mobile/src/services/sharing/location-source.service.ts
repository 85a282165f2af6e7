import { MINUTE, SECOND } from "@bus-console/domain/calendar";
import type { LocationUse } from "@bus-console/domain/sharing/location-use";
import type { LocationAccess } from "@bus-console/domain/sharing/status";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { type LocationSource, readingOf } from "./location-source";

const LOCATION_TASK = "share-trip-location";

const SHARING: Location.LocationTaskOptions = {
	accuracy: Location.Accuracy.High,
	// Android only. iOS reports about once a second, and in the background hands those over in groups.
	timeInterval: 10 * SECOND,
	deferredUpdatesInterval: 5 * SECOND,
	// A standing bus must go on reporting.
	distanceInterval: 0,
	// Unless told, iOS pauses at a long stop and does not resume until the app is opened.
	pausesUpdatesAutomatically: false,
	activityType: Location.ActivityType.AutomotiveNavigation,
	showsBackgroundLocationIndicator: true,
	foregroundService: {
		notificationTitle: "Sharing the bus's location",
		notificationBody: "Your office can see the bus until you end the trip.",
		killServiceOnDestroy: false,
	},
};

const WAKING: Location.LocationTaskOptions = {
	...SHARING,
	// Masts and Wi-Fi in place of the satellite receiver, which spares the battery.
	accuracy: Location.Accuracy.Balanced,
	timeInterval: MINUTE,
	deferredUpdatesInterval: MINUTE / 2,
	foregroundService: {
		notificationTitle: "Waiting for a signal to send your trip",
		notificationBody: "The trip has ended, and your location is no longer recorded.",
		killServiceOnDestroy: false,
	},
};

const UPDATES: Record<LocationUse, Location.LocationTaskOptions> = { share: SHARING, wake: WAKING };

const readAccess = async (): Promise<LocationAccess> => {
	const { status, ios, android } = await Location.getForegroundPermissionsAsync();
	if (status !== "granted") return status === "denied" ? "denied" : "unasked";
	if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
	// Updates that begin while the app is open go on behind it; "all the time" also survives a restart.
	return (await Location.getBackgroundPermissionsAsync()).granted ? "granted" : "while_open";
};

export const locationSource: LocationSource = {
	isBrowser: false,

	listen: (listener) =>
		defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK, ({ data, error }) =>
			error
				? listener.onInterrupted()
				: listener.onReadings(data.locations.map((location) => readingOf(location, location.timestamp))),
		),

	readAccess,

	// Both systems refuse to ask for the background before the foreground is granted.
	askForAccess: async () => {
		if ((await Location.requestForegroundPermissionsAsync()).granted)
			await Location.requestBackgroundPermissionsAsync();
		return readAccess();
	},

	isSwitchedOn: () => Location.hasServicesEnabledAsync(),

	// A task that is running takes the new options in place.
	start: (use) => Location.startLocationUpdatesAsync(LOCATION_TASK, UPDATES[use]),

	stop: async () => {
		if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
			await Location.stopLocationUpdatesAsync(LOCATION_TASK);
	},

	openSettings,
};

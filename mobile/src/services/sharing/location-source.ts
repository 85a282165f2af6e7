import type { LocationUse } from "@bus-console/domain/sharing/location-use";
import type { Reading } from "@bus-console/domain/sharing/readings";
import type { LocationAccess } from "@bus-console/domain/sharing/status";

export interface LocationListener {
	onReadings(readings: Reading[]): Promise<void>;
	/** The device has stopped giving readings, perhaps because access was taken away. */
	onInterrupted(): Promise<void>;
	/** Readings come far more often than was asked. */
	onFlooded(): Promise<void>;
}

/** Where readings come from: the phone's background task, or the browser while its page is open. */
export interface LocationSource {
	isBrowser: boolean;
	listen(listener: LocationListener): void;
	readAccess(): Promise<LocationAccess>;
	askForAccess(): Promise<LocationAccess>;
	/** With location switched off, Android accepts a start and then reports nothing. */
	isSwitchedOn(): Promise<boolean>;
	/** Starts afresh, even if it is running. */
	start(use: LocationUse): Promise<void>;
	/** Gives a running source our intervals again. It works from the background. */
	retune?(use: LocationUse): Promise<void>;
	stop(): Promise<void>;
	/** Whether the system may cut the app off in the background to save the battery. */
	isBatteryLimited(): Promise<boolean>;
	/** A page cannot open its browser's settings. */
	openSettings?(): Promise<void>;
}

interface DevicePosition {
	coords: { latitude: number; longitude: number; speed: number | null; accuracy: number | null };
}

export const readingOf = ({ coords }: DevicePosition, at: number): Reading => ({
	lat: coords.latitude,
	lng: coords.longitude,
	at,
	speed: coords.speed ?? null,
	accuracyM: coords.accuracy ?? null,
});

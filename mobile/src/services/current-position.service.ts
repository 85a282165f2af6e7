import { SECOND } from "@bus-console/domain/calendar";
import type { LatLng } from "@bus-console/domain/geo";
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

// expo-location hands the last two to a browser, and would otherwise accept a position of any age.
const OPTIONS = { accuracy: Accuracy.High, maximumAge: 0, timeout: 20 * SECOND };

/** Where the device is now. Asks for permission if it must, and rejects with a sentence for the user. */
export const currentPosition = async (): Promise<LatLng> => {
	if ((await requestForegroundPermissionsAsync()).status !== "granted") {
		throw new Error("Location is not allowed for Bus Console. Allow it in Settings, then try again.");
	}
	const { coords } = await getCurrentPositionAsync(OPTIONS).catch(() => {
		throw new Error("Your location could not be found. Check that location is switched on.");
	});
	return { lat: coords.latitude, lng: coords.longitude };
};

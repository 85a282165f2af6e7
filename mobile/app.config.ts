import type { ExpoConfig } from "expo/config";

const NAVY = "#1C2C7B";
const APP_ID = process.env.APP_ID ?? "org.busconsole.app";
const { API_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

const LANGUAGES = ["en", "hi", "kn", "ta", "te", "mr"];

/** What iOS says in its own question. */
const locationReasons = (language: string): Record<string, string> => {
	const { systemReason, systemReasonForStops } = require(`./src/assets/languages/${language}.json`).location;
	return {
		NSLocationWhenInUseUsageDescription: `${systemReason} ${systemReasonForStops}`,
		NSLocationAlwaysAndWhenInUseUsageDescription: systemReason,
		NSLocationAlwaysUsageDescription: systemReason,
	};
};

const config: ExpoConfig = {
	name: "Bus Console",
	slug: "bus-console",
	scheme: "busconsole",
	version: "0.3.0",
	icon: "./src/assets/icon.png",
	userInterfaceStyle: "automatic",
	ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: locationReasons("en") },
	locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: locationReasons(language) }])),
	android: {
		package: APP_ID,
		allowBackup: false,
		adaptiveIcon: { foregroundImage: "./src/assets/mark.png", backgroundColor: NAVY },
		permissions: [
			// expo-task-manager schedules a job that survives restarts, and crashes without this.
			"RECEIVE_BOOT_COMPLETED",
			// Shows the location service in the notification drawer.
			"POST_NOTIFICATIONS",
		],
	},
	web: { output: "single", favicon: "./src/assets/icon.png" },
	extra: {
		apiUrl: API_URL,
		hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
	},
	plugins: [
		// Built with Xcode 27, an app without the scene life cycle stops at launch.
		["expo-build-properties", { ios: { enableSceneSupport: true } }],
		"expo-font",
		"expo-secure-store",
		"@react-native-community/datetimepicker",
		["expo-splash-screen", { image: "./src/assets/mark.png", imageWidth: 200, backgroundColor: NAVY }],
		[
			"expo-image-picker",
			{
				photosPermission: "Bus Console uses the pictures that you choose for your buses and banners.",
				cameraPermission: false,
				microphonePermission: false,
			},
		],
		[
			"expo-location",
			{
				isIosBackgroundLocationEnabled: true,
				isAndroidBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
			},
		],
		[
			"react-native-maps",
			{ androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
		],
	],
};

export default config;

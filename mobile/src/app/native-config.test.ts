import { execFileSync } from "node:child_process";
import { join } from "node:path";

const SETTINGS = {
	API_URL: "https://console.example.com",
	APP_ID: "com.example.buses",
	GOOGLE_MAPS_ANDROID_KEY: "android-key",
	GOOGLE_MAPS_IOS_KEY: "ios-key",
};

const config = JSON.parse(
	execFileSync(
		process.execPath,
		[require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
		{
			cwd: join(__dirname, "../.."),
			env: {
				PATH: process.env.PATH,
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_NO_DOTENV: "1",
				...SETTINGS,
			} as never,
			encoding: "utf8",
		},
	),
);
const { android, ios } = config._internal.modResults;

test("the settings reach the app", () => {
	expect(config).toMatchObject({
		android: { package: SETTINGS.APP_ID },
		ios: { bundleIdentifier: SETTINGS.APP_ID },
		extra: { apiUrl: SETTINGS.API_URL, hasMapsKey: { android: true, ios: true } },
	});
});

test("Android may locate in the background, and gets no camera, microphone or backup of the queue", () => {
	const { "uses-permission": permissions, application } = android.manifest.manifest;
	const granted = permissions
		.filter(({ $ }) => $["tools:node"] !== "remove")
		.map(({ $ }) => $["android:name"].replace("android.permission.", ""));
	expect(granted).toEqual(
		expect.arrayContaining([
			"ACCESS_FINE_LOCATION",
			"ACCESS_BACKGROUND_LOCATION",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_LOCATION",
			"RECEIVE_BOOT_COMPLETED",
			"POST_NOTIFICATIONS",
		]),
	);
	expect(granted.filter((name) => /CAMERA|RECORD_AUDIO/.test(name))).toEqual([]);
	expect(application[0].$["android:allowBackup"]).toBe("false");
	expect(application[0]["meta-data"]).toContainEqual({
		$: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
	});
});

test("iOS has the scene life cycle that Xcode 27 requires", () => {
	expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
		UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
	});
});

test("iOS has the location background mode, and a reason of our own for each location question", () => {
	expect(ios.infoPlist).toMatchObject({
		UIBackgroundModes: expect.arrayContaining(["location"]),
		NSLocationWhenInUseUsageDescription: expect.stringContaining("your office"),
		NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining("your office"),
		GMSApiKey: "ios-key",
	});
});

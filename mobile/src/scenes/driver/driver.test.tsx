import { HOUR, MINUTE, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking, PermissionsAndroid, Platform } from "react-native";

import { startServer } from "@/testing/driver-world";
import { mockNativeModules, phone, resetPhone } from "@/testing/fake-phone";

const mockAwake = { holders: 0 };
mockNativeModules();
jest.doMock("expo-keep-awake", () => ({
	useKeepAwake: () =>
		require("react").useEffect(() => {
			mockAwake.holders++;
			return () => void mockAwake.holders--;
		}, []),
}));

const { App } = require("@/app/app.component");
const { deliver, listenForLocation } = require("@/services/sharing/sharing.service");
const { forgetCachedData } = require("@/store/session");
const { statusChanged } = require("@/store/session.slice");
const { store } = require("@/store/store");

const PATIENTLY = { timeout: 60_000 };
let server, duty;

const find = (text) => screen.findByText(text, {}, PATIENTLY);
const tap = async (name) => fireEvent.press(await screen.findByRole("button", { name }, PATIENTLY));
const eventually = (check) => waitFor(check, PATIENTLY);
const isLocating = () => eventually(() => expect(phone.updates).not.toBeNull());
const startFromOffice = () => duty.admin.call(tripEndpoints.start, { id: duty.trip.id, body: {} });
const comeForward = () =>
	act(async () =>
		jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active")),
	);
const handFix = () => {
	const coords = { latitude: 12.9767, longitude: 77.5713, accuracy: 5, speed: 0 };
	return phone.tasks.get("share-trip-location")({ data: { locations: [{ coords, timestamp: Date.now() }] } });
};

beforeAll(async () => {
	server = await startServer();
	// Answers from a real server arrive in their own time, outside act().
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterAll(() => server?.stop());

beforeEach(async () => {
	resetPhone();
	listenForLocation();
	duty = await server.newDuty();
	store.dispatch(statusChanged("loading"));
	jest.mocked(AppState.addEventListener).mockClear();
	jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});
// The testing library has unmounted the app by now.
afterEach(async () => {
	phone.token = null;
	await deliver();
	await forgetCachedData();
});

test("Start explains before the system asks, the screen stays awake, and End asks first", async () => {
	Object.assign(phone, { foreground: "undetermined", background: "undetermined" });
	jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
	const askToNotify = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
	await duty.sell(duty.trip, 7);
	render(<App />);
	await tap("Start trip");
	await find(/also when the app is closed/);
	expect([phone.questions, mockAwake.holders]).toEqual([[], 0]);

	await tap("Continue");
	await find("Finding the bus's position");
	await isLocating();
	expect(phone.questions).toEqual(["foreground", "background"]);
	expect(askToNotify.mock.calls).toEqual(
		Platform.OS === "android" ? [["android.permission.POST_NOTIFICATIONS"]] : [],
	);
	expect(screen.getByRole("header", { name: "Majestic" })).toBeOnTheScreen();
	expect(screen.getByLabelText("Seats boarding: 7")).toBeOnTheScreen();
	await handFix();
	await find("Sharing location");
	expect(mockAwake.holders).toBe(1);

	await tap("End trip");
	await tap("Keep driving");
	await eventually(() => expect(screen.getByRole("button", { name: "End trip" })).not.toBeBusy());
	expect(phone.updates).not.toBeNull();
	await tap("End trip");
	await tap("Yes, end trip");
	await find("Your location is shared only during a trip.");
	await eventually(async () => expect((await duty.readTrip()).state).toBe("completed"));
	await eventually(() => expect([phone.updates, mockAwake.holders]).toEqual([null, 0]));
});

test("the office is one tap away, and a new language reaches the screen and the running service", async () => {
	await duty.admin.call(operatorEndpoints.update, { body: { phone: "98450 12345" } });
	await startFromOffice();
	render(<App />);
	await isLocating();
	await tap("Call the office");
	await eventually(() => expect(Linking.openURL).toHaveBeenCalledWith("tel:+919845012345"));

	for (const name of ["Menu", /Language/, /हिन्दी/]) await tap(name);
	await find("ट्रिप खत्म करें");
	await eventually(() =>
		expect(phone.updates.foregroundService).toMatchObject({ notificationTitle: "बस की लोकेशन भेजी जा रही है" }),
	);
	for (const name of ["मेन्यू", /Language/, /English/]) await tap(name);
	await find("End trip");
});

test("Start asks first when it is over an hour early", async () => {
	await duty.admin.call(tripEndpoints.update, {
		id: duty.trip.id,
		body: { departAt: toIso(Date.now() + 3 * HOUR) },
	});
	render(<App />);
	await tap("Start trip");
	await find("Start this early?");
	expect(phone.updates).toBeNull();
	await tap("Start now");
	await find("Running");
});

test("with no Start and no signal, the open screen shares from the departure, shows the delay, and can End", async () => {
	render(<App />);
	await screen.findByRole("button", { name: "Start trip" }, PATIENTLY);
	expect(phone.updates).toBeNull();
	phone.isOnline = false;
	const clock = jest.spyOn(Date, "now");
	const setClock = (minutes) => clock.mockReturnValue(Date.parse(duty.trip.departAt) + minutes * MINUTE);
	setClock(18);
	await comeForward();
	await find(/so your location is shared for this trip/);
	await isLocating();
	await handFix();
	setClock(20);
	await handFix();
	await find("20 min late");

	await tap("End trip");
	await tap("Yes, end trip");
	await find("Offline: 2 positions and End waiting");
	clock.mockRestore();
});

test("a phone that limits the app to save its battery is guided to the setting", async () => {
	phone.isBatteryLimited = true;
	render(<App />);
	await find(/choose "Unrestricted"/);
	phone.isBatteryLimited = false;
	await comeForward();
	await eventually(() => expect(screen.queryByText(/Unrestricted/)).toBeNull());
});

test("with location denied, the explainer links to Settings and blocks Start, and End still works", async () => {
	phone.foreground = "denied";
	await duty.addTrip({ driverMemberId: duty.driver.member.id, departAt: toIso(Date.now() + 11 * HOUR) });
	await startFromOffice();
	render(<App />);
	await find("Location permission is needed");
	expect(await screen.findByRole("button", { name: "Start trip" }, PATIENTLY)).toBeDisabled();
	await tap("Open Settings");
	expect(Linking.openSettings).toHaveBeenCalled();

	await tap("End trip");
	await tap("Yes, end trip");
	await eventually(async () => expect((await duty.readTrip()).state).toBe("completed"));
});

test("an approximate location blocks sharing, and one allowed only while in use shares with a warning", async () => {
	Object.assign(phone, { isPrecise: false, background: "denied" });
	await startFromOffice();
	render(<App />);
	await find("Only an approximate location is allowed.");
	expect(phone.updates).toBeNull();

	phone.isPrecise = true;
	await comeForward();
	await find(/Positions are lost if the phone closes this app/);
	await isLocating();
});

test("a refused location service shows its reason, and is tried again on return to the foreground", async () => {
	phone.startRefusal = "Couldn't start the foreground service.";
	render(<App />);
	await tap("Start trip");
	await find("The phone would not start its location service. Couldn't start the foreground service.");
	expect(screen.getByText("Not sharing")).toBeOnTheScreen();

	phone.startRefusal = null;
	await comeForward();
	await find("Finding the bus's position");
	await isLocating();
});

test("swiping the app away leaves sharing on, and signing out stops it", async () => {
	await startFromOffice();
	render(<App />);
	await isLocating();
	screen.unmount();
	await deliver();
	expect(phone.updates).not.toBeNull();

	render(<App />);
	await tap("Menu");
	await tap("Sign out");
	await find(/the office will stop seeing the bus/);
	await tap("Sign out");
	await find("Send code");
	await eventually(() => expect(phone.updates).toBeNull());
});

test("a 401 with positions queued signs the driver out and keeps them", async () => {
	await startFromOffice();
	render(<App />);
	await isLocating();
	phone.isOnline = false;
	await handFix();
	await find("Offline: 1 position waiting");

	await duty.driver.call(authEndpoints.signOut);
	phone.isOnline = true;
	await find("Send code");
	expect(phone.token).toBeNull();
	expect([...phone.storage.keys()].filter((key) => key.startsWith("outbox:"))).toHaveLength(1);
});

import { standInEndpoints } from "@bus-console/domain/contract/stand-in";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { DRIVER_SCREENS } from "@/navigation/driver.navigator";
import { OFFICE_SCREENS } from "@/navigation/office-screens";
import { callApi, send } from "@/services/api-client.service";
import { saveServerAddress } from "@/services/server-address.service";
import { tokenStorage } from "@/services/token-storage.service";
import { forgetCachedData } from "@/store/session";
import { statusChanged } from "@/store/session.slice";
import { store } from "@/store/store";
import { startBuiltServer } from "@/testing/built-server";

import { sampleLink } from "../../../server/src/testing/sample-links";
import { App } from "./app.component";

const PATIENTLY = { timeout: 60_000 };
let demo;

beforeAll(async () => {
	demo = await startBuiltServer("demo");
	await saveServerAddress(demo.origin);
	// Answers from a real server arrive in their own time, outside act().
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterAll(() => demo?.stop());

beforeEach(async () => {
	store.dispatch(statusChanged("loading"));
	await Promise.all([forgetCachedData(), tokenStorage.clear()]);
});
afterEach(forgetCachedData);

const openAt = (path) => {
	jest.mocked(Linking.getInitialURL).mockResolvedValue(`busconsole://${path}`);
	render(<App />);
};

const isReading = () =>
	Object.values(store.getState().api.queries).some((entry) => entry.status === "pending");

const links = [...new Set([...DRIVER_SCREENS, ...OFFICE_SCREENS])].flatMap(({ name, path, roles }) =>
	[...new Set([path.replace(/\/:\w+\?/g, ""), path])].map((link) => ({ name, link, role: roles[0] })),
);

test.each(links)("$name draws the sample fleet at /$link", async ({ link, role }) => {
	await tokenStorage.write((await callApi(standInEndpoints.signIn, { body: { role } })).token);
	openAt(await sampleLink(link, (path) => send({ method: "GET", path })));

	await waitFor(() => {
		expect(screen.getAllByRole("header")[0]).not.toHaveTextContent("Bus Console");
		expect(isReading()).toBe(false);
		// A long list ends in a spinner for its next page.
		expect(screen.queryAllByLabelText("Loading").length).toBeLessThanOrEqual(
			Number(screen.queryAllByRole("button").length > 5),
		);
	}, PATIENTLY);
	expect(
		screen.queryByText(/^(Something went wrong|This could not be loaded|Not found|Not allowed)/),
	).toBeNull();
});

test("signing in keeps the token in the secure store, and a refused token signs out and clears the cache", async () => {
	openAt("");
	fireEvent.press(await screen.findByRole("button", { name: "Open as admin" }, PATIENTLY));
	await screen.findByText("Seats sold", {}, PATIENTLY);
	expect(await tokenStorage.read()).toMatch(/^bcs_/);
	await waitFor(
		async () => expect(await AsyncStorage.getItem("cached-lists")).toContain("revenueToday"),
		PATIENTLY,
	);

	await tokenStorage.write("bcs_revoked");
	await act(() => send({ method: "GET", path: "/dashboard" }).catch(() => {}));
	await screen.findByRole("button", { name: "Send code" }, PATIENTLY);
	expect(await AsyncStorage.getItem("cached-lists")).toBeNull();
});

test("a release build refuses plain HTTP to another machine before it sends anything", async () => {
	openAt("");
	await screen.findByRole("button", { name: "Open as admin" }, PATIENTLY);
	const development = jest.replaceProperty(globalThis, "__DEV__", false);
	fireEvent.press(screen.getByText("Server"));
	fireEvent.changeText(screen.getByLabelText("Address"), "http://console.example.com");
	fireEvent.press(screen.getByRole("button", { name: "Save address" }));
	expect(await screen.findByText(/Plain http:\/\/ is not encrypted/)).toBeOnTheScreen();
	development.restore();
});

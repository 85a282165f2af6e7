import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import NativeMap, { Polyline } from "react-native-maps";

import { ThemeProvider } from "@/app/theme-provider.component";

import { Text } from "../text.component";
import { MapView } from "./map.component";
import { MapWithList } from "./map-with-list.component";
import { wayLine } from "./way-line";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const bus = { id: "bus", kind: "bus", label: "KA01AB1234", lat: 13, lng: 77 };
const pin = { id: "pin", kind: "pin", label: "New stop", lat: 15, lng: 78 };
const withKey = (hasKey) =>
	(Constants.expoConfig.extra.hasMapsKey = { android: !hasKey, ios: !hasKey, [Platform.OS]: hasKey });

test("a build with no key for this platform says so, makes no map, and still shows the list", () => {
	withKey(false);
	const list = { data: ["Bengaluru – Hyderabad"], renderItem: ({ item }) => <Text>{item}</Text> };
	render(<MapWithList map={{ markers: [bus] }} list={list} />, { wrapper: ThemeProvider });
	expect(screen.getByText("No map in this build")).toBeOnTheScreen();
	expect(screen.getByText("Bengaluru – Hyderabad")).toBeOnTheScreen();
	expect(screen.UNSAFE_queryByType(NativeMap)).toBeNull();
});

test("Google's map fits once, stays put while buses move, and reports presses and drops", () => {
	withKey(true);
	const events = { onMarkerPress: jest.fn(), onMapPress: jest.fn(), onMarkerDrag: jest.fn() };
	render(<MapView markers={[bus, pin]} {...events} />, { wrapper: ThemeProvider });
	const map = screen.UNSAFE_getByType(NativeMap);
	expect(map.props.provider).toBe("google");

	fireEvent(map, "mapReady");
	screen.rerender(<MapView markers={[{ ...bus, lat: 13.1 }, pin]} {...events} />);
	expect(map.instance.animateToRegion.mock.calls).toMatchObject([[{ latitude: 14, longitude: 77.5 }]]);

	const coordinate = { latitude: 16, longitude: 79 };
	fireEvent.press(screen.getByLabelText("KA01AB1234"));
	fireEvent(map, "press", { nativeEvent: { coordinate, action: "marker-press" } });
	fireEvent(map, "press", { nativeEvent: { coordinate } });
	fireEvent(screen.getByLabelText("New stop"), "dragEnd", { nativeEvent: { coordinate } });
	expect(events.onMarkerPress.mock.calls).toEqual([["bus"]]);
	expect(events.onMapPress.mock.calls).toEqual([[{ lat: 16, lng: 79 }]]);
	expect(events.onMarkerDrag.mock.calls).toEqual([["pin", { lat: 16, lng: 79 }]]);
});

const readyMap = (props) => {
	withKey(true);
	render(<MapView {...props} />, { wrapper: ThemeProvider });
	const map = screen.UNSAFE_getByType(NativeMap);
	fireEvent(map, "mapReady");
	return map;
};

test("a bus is followed until the map is dragged, and again from the button", () => {
	const at = (lat) => ({ markers: [{ ...bus, lat }, pin], follow: { lat, lng: 77, radiusKm: 11.1 } });
	const map = readyMap(at(13));
	const { animateToRegion, animateCamera } = map.instance;
	expect(animateToRegion.mock.calls).toMatchObject([[{ latitude: 13, latitudeDelta: expect.closeTo(0.27) }]]);

	screen.rerender(<MapView {...at(13.1)} />);
	fireEvent(map, "panDrag");
	screen.rerender(<MapView {...at(13.2)} />);
	expect(animateCamera).toHaveBeenLastCalledWith({ center: { latitude: 13.1, longitude: 77 } });

	fireEvent.press(screen.getByRole("button", { name: "Follow the bus" }));
	screen.rerender(<MapView {...at(13.3)} />);
	expect(animateCamera).toHaveBeenLastCalledWith({ center: { latitude: 13.3, longitude: 77 } });
});

test("a 570 km line has 150 dashes where they are in metres, and a road that replaces it is a new line", () => {
	const stops = [bus, { lat: 18.126, lng: 77 }];
	readyMap({ markers: [], lines: [wayLine(stops)] });
	const line = () => screen.UNSAFE_getAllByType(Polyline).find(({ props }) => props.coordinates);
	const dashed = line();
	const [dash, gap] = dashed.props.lineDashPattern;
	expect(dash + gap).toBeCloseTo(Platform.OS === "ios" ? 3800 : 14, 0);

	screen.rerender(
		<MapView
			markers={[]}
			lines={[
				wayLine(
					stops,
					stops.map(({ lat, lng }) => [lng, lat]),
				),
			]}
		/>,
	);
	expect([line() === dashed, line().props.lineDashPattern]).toEqual([false, undefined]);
});

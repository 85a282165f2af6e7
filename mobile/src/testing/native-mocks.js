/* global jest */
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: require("react-native").View,
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
// An icon whose font is not loaded sets its state later, outside any test. The app loads fonts before it draws.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
// jest-expo passes for Expo Go, which the app never runs in.
jest.mock("expo/src/environment/ExpoGo", () => ({
	isRunningInExpoGo: () => false,
	getExpoGoProjectConfig: () => null,
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({
	...jest.requireActual("expo-linking"),
	createURL: () => "busconsole://",
}));

jest.mock("expo-secure-store", () => {
	const items = new Map();
	return {
		AFTER_FIRST_UNLOCK: 0,
		getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
		setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
		deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
	};
});

jest.mock("react-native-maps", () => {
	const { Component, createElement } = require("react");
	const { View } = require("react-native");
	class MapView extends Component {
		fitToCoordinates = jest.fn();
		animateToRegion = jest.fn();
		animateCamera = jest.fn();
		render() {
			return createElement(View, this.props);
		}
	}
	return { __esModule: true, default: MapView, Marker: View, Polyline: View, PROVIDER_GOOGLE: "google" };
});

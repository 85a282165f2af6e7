import { serverAddressProblem } from "@bus-console/domain/server-address";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";

const KEY = "server-address";

/** The web build belongs to the server that served it. A phone can be pointed at any. */
export const canChooseServer = Platform.OS !== "web";

let address: string = canChooseServer ? (Constants.expoConfig?.extra?.apiUrl ?? "") : window.location.origin;
let isLoaded = !canChooseServer;

/** Valid once `loadServerAddress` has finished, which it has before any screen shows. */
export const serverAddress = (): string => address;

export const loadServerAddress = async (): Promise<string> => {
	if (!isLoaded) address = (await AsyncStorage.getItem(KEY)) ?? address;
	isLoaded = true;
	return address;
};

/** A browser's address was the user's own choice, and the server decides whether it may be plain HTTP. */
export const addressProblem = (candidate: string): string | null =>
	canChooseServer ? serverAddressProblem(candidate, !__DEV__) : null;

export const saveServerAddress = async (next: string): Promise<void> => {
	address = next.replace(/\/+$/, "");
	await AsyncStorage.setItem(KEY, address);
};

import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { FlashHost } from "@/components/flash.component";
import { InputRoot } from "@/components/keyboard.component";
import { OfflineContext } from "@/components/offline.context";
import { RailContext } from "@/components/rail.context";
import { PromptHost } from "@/components/sheet/prompts.component";
import { FONTS } from "@/components/theme";
import { AppNavigator } from "@/navigation/app.navigator";
import { useRailWidth } from "@/navigation/use-rail-width";
import { startSession } from "@/store/session";
import { store, useAppSelector, useIsOffline } from "@/store/store";

import { keepAppForOffline } from "./offline-shell";
import { ThemeProvider } from "./theme-provider.component";

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
	...Ionicons.font,
	[FONTS.regular]: require("@expo-google-fonts/open-sans/400Regular/OpenSans_400Regular.ttf"),
	[FONTS.medium]: require("@expo-google-fonts/open-sans/600SemiBold/OpenSans_600SemiBold.ttf"),
	[FONTS.bold]: require("@expo-google-fonts/open-sans/700Bold/OpenSans_700Bold.ttf"),
};

const Content = (): ReactElement | null => {
	const [hasFonts, fontError] = useFonts(FONT_FILES);
	const isOffline = useIsOffline();
	const railWidth = useRailWidth();
	const isReady =
		useAppSelector((state) => state.session.status !== "loading") && (hasFonts || fontError !== null);
	useEffect(startSession, []);
	useEffect(() => {
		if (!isReady) return;
		SplashScreen.hide();
		keepAppForOffline();
	}, [isReady]);

	return isReady ? (
		<OfflineContext value={isOffline}>
			<RailContext value={railWidth}>
				<StatusBar style="auto" />
				<AppNavigator />
				<PromptHost />
				<FlashHost />
			</RailContext>
		</OfflineContext>
	) : null;
};

export const App = (): ReactElement => (
	<InputRoot>
		<SafeAreaProvider>
			<Provider store={store}>
				<ThemeProvider>
					<Content />
				</ThemeProvider>
			</Provider>
		</SafeAreaProvider>
	</InputRoot>
);

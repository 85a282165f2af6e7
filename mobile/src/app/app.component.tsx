import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { FlashHost } from "@/components/flash.component";
import { InputRoot } from "@/components/keyboard.component";
import { OfflineContext, UnsettledContext } from "@/components/offline.context";
import { RailContext } from "@/components/rail.context";
import { PromptHost } from "@/components/sheet/prompts.component";
import { FONTS } from "@/components/theme";
import { AppNavigator } from "@/navigation/app.navigator";
import { FaultBoundary } from "@/navigation/fault-boundary.component";
import { useClearOnSignOut } from "@/navigation/use-clear-on-sign-out";
import { useRailWidth } from "@/navigation/use-rail-width";
import { startSession } from "@/store/session";
import { store, useAppSelector, useIsOffline } from "@/store/store";
import { checkWritesNow } from "@/store/writes";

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
	const isUnsettled = useAppSelector((state) => state.session.unsettledWrites > 0);
	const railWidth = useRailWidth();
	const isReady =
		useAppSelector((state) => state.session.status !== "loading") && (hasFonts || fontError !== null);
	useEffect(startSession, []);
	useClearOnSignOut();
	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	return isReady ? (
		<OfflineContext value={isOffline}>
			<UnsettledContext value={isUnsettled ? checkWritesNow : undefined}>
				<RailContext value={railWidth}>
					<StatusBar style="auto" />
					<FaultBoundary>
						<AppNavigator />
						<PromptHost />
					</FaultBoundary>
					<FlashHost />
				</RailContext>
			</UnsettledContext>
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

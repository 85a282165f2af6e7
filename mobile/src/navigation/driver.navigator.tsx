import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { boardingScreens } from "@/scenes/bookings/boarding-screens";
import { demoScreens } from "@/scenes/demo/screens";
import { driverScreens } from "@/scenes/driver/screens";
import { deletionScreens } from "@/scenes/settings/deletion-screens";
import type { ParamList } from "@/scenes/shared/screens";
import { keepAppForOffline } from "@/services/offline-shell.service";

import { linkingTo, pathsOf } from "./linking";
import { MemberNavigation } from "./member-navigation.component";
import { screenLayout } from "./screen-layout.component";

export const DRIVER_SCREENS = [driverScreens, boardingScreens, deletionScreens, demoScreens].flat();
export const DRIVER_LINKING = linkingTo("Driver", pathsOf(DRIVER_SCREENS));

const Stack = createNativeStackNavigator<ParamList>();

export const DriverNavigator = (): ReactElement => {
	useEffect(() => keepAppForOffline("driver"), []);
	return (
		<MemberNavigation linking={DRIVER_LINKING}>
			<View role="main" style={styles.main}>
				<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
					{DRIVER_SCREENS.map(({ name, component }) => (
						<Stack.Screen key={name} name={name} component={component} />
					))}
				</Stack.Navigator>
			</View>
		</MemberNavigation>
	);
};

const styles = StyleSheet.create({ main: { flex: 1 } });

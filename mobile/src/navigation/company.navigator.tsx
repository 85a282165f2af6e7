import type { Role } from "@bus-console/domain/contract/endpoint";
import { NavigationContainer, StackActions, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useContext, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RailContext } from "@/components/rail.context";

import { Screen } from "@/components/screen.component";
import { EmptyState } from "@/components/states.component";
import { type ModuleName, openModule, TAB_NAMES } from "@/scenes/shared/modules";
import type { ParamList } from "@/scenes/shared/screens";
import { useAppSelector } from "@/store/store";

import { moduleOf, STACK_SCREENS } from "./all-screens";
import { BackgroundWork } from "./background-work.component";
import { linkingFor } from "./linking";
import { screenLayout } from "./screen-layout.component";
import { SideRail } from "./side-rail.component";
import { TabsNavigator } from "./tabs.navigator";
import { useNavigationTheme } from "./use-navigation-theme";

const Stack = createNativeStackNavigator<ParamList>();

const NotAllowed = (): ReactElement => (
	<Screen title="Not allowed">
		<EmptyState
			icon="lock-closed-outline"
			title="This is for admins"
			message="Ask an admin if you need it."
		/>
	</Screen>
);

export const CompanyNavigator = ({ role }: { role: Role }): ReactElement => {
	const navigation = useNavigationContainerRef<ParamList>();
	const [currentModule, setCurrentModule] = useState<string>();
	const isFirstSignIn = useAppSelector((state) => state.session.endedSignIns === 0);
	// The link that opened the app was meant for whoever was signed in first.
	const linking = useMemo(
		() => ({ ...linkingFor(role), ...(!isFirstSignIn && { getInitialURL: () => null }) }),
		[role, isFirstSignIn],
	);
	const isOffice = role !== "driver";
	const hasRail = useContext(RailContext) > 0;
	const onStateChange = (): void => setCurrentModule(moduleOf(navigation.getCurrentRoute()?.name));

	const onModulePress = (name: ModuleName): void => {
		const routes = navigation.getRootState()?.routes ?? [];
		const isInStack = TAB_NAMES.includes(name) || routes.some((route) => route.name === name);
		// Replacing an open editor, not covering it, lets it ask about unsaved changes.
		const isOverEditor = routes.length > 1 && navigation.getCurrentRoute()?.name !== currentModule;
		navigation.dispatch(isOverEditor && !isInStack ? StackActions.replace(name) : openModule(name));
	};

	return (
		<NavigationContainer
			ref={navigation}
			theme={useNavigationTheme()}
			linking={linking}
			documentTitle={{ formatter: (options) => [options?.title, "Bus Console"].filter(Boolean).join(" · ") }}
			onReady={onStateChange}
			onStateChange={onStateChange}
		>
			<View style={styles.row}>
				{hasRail && <SideRail role={role} current={currentModule} onModulePress={onModulePress} />}
				<View role="main" style={styles.main}>
					<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
						{isOffice && <Stack.Screen name="Home" component={TabsNavigator} />}
						{STACK_SCREENS.filter(({ roles }) => isOffice || roles.includes(role)).map(
							({ name, roles, component }) => (
								<Stack.Screen
									key={name}
									name={name}
									component={roles.includes(role) ? component : NotAllowed}
								/>
							),
						)}
					</Stack.Navigator>
				</View>
			</View>
			<BackgroundWork />
		</NavigationContainer>
	);
};

const styles = StyleSheet.create({
	row: { flex: 1, flexDirection: "row" },
	main: { flex: 1 },
});

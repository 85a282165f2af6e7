import type { Role } from "@bus-console/domain/contract/endpoint";
import { StackActions, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, startTransition, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { RailContext } from "@/components/rail.context";
import { Screen } from "@/components/screen.component";
import { EmptyState } from "@/components/states.component";
import { type ModuleName, openModule, TAB_NAMES } from "@/scenes/shared/modules";
import type { ParamList } from "@/scenes/shared/screens";
import { keepAppForOffline } from "@/services/offline-shell.service";

import { MemberNavigation } from "./member-navigation.component";
import { moduleOf, OFFICE_LINKING, STACK_SCREENS } from "./office-screens";
import { screenLayout } from "./screen-layout.component";
import { SideRail } from "./side-rail.component";
import { TabsNavigator } from "./tabs.navigator";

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

export const OfficeNavigator = ({ role }: { role: Role }): ReactElement => {
	const navigation = useNavigationContainerRef<ParamList>();
	const [currentModule, setCurrentModule] = useState<string>();
	const hasRail = useContext(RailContext) > 0;
	useEffect(() => keepAppForOffline("office"), []);
	// The rail can follow once the new screen has sent its requests.
	const onStateChange = (): void =>
		startTransition(() => setCurrentModule(moduleOf(navigation.getCurrentRoute()?.name)));

	const onModulePress = (name: ModuleName): void => {
		const routes = navigation.getRootState()?.routes ?? [];
		const isInStack = TAB_NAMES.includes(name) || routes.some((route) => route.name === name);
		const current = navigation.getCurrentRoute()?.name;
		// Replacing an open editor, not covering it, lets it ask about unsaved changes.
		const isOverEditor = routes.length > 1 && current !== moduleOf(current);
		navigation.dispatch(isOverEditor && !isInStack ? StackActions.replace(name) : openModule(name));
	};

	return (
		<MemberNavigation
			ref={navigation}
			linking={OFFICE_LINKING}
			onReady={onStateChange}
			onStateChange={onStateChange}
		>
			<View style={styles.row}>
				{hasRail && <SideRail role={role} current={currentModule} onModulePress={onModulePress} />}
				<View role="main" style={styles.main}>
					<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
						<Stack.Screen name="Home" component={TabsNavigator} />
						{STACK_SCREENS.map(({ name, roles, component }) => (
							<Stack.Screen
								key={name}
								name={name}
								component={roles.includes(role) ? component : NotAllowed}
							/>
						))}
					</Stack.Navigator>
				</View>
			</View>
		</MemberNavigation>
	);
};

const styles = StyleSheet.create({
	row: { flex: 1, flexDirection: "row" },
	main: { flex: 1 },
});

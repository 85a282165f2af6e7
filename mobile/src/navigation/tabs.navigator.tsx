import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/icon.component";
import { font } from "@/components/text.component";
import { useColors, useIsWide } from "@/components/theme";
import { MODULES } from "@/scenes/shared/modules";

import { TAB_SCREENS } from "./office-screens";
import { screenLayout } from "./screen-layout.component";

const Tabs = createBottomTabNavigator();

export const TabsNavigator = (): ReactElement => {
	const color = useColors();
	const { bottom } = useSafeAreaInsets();
	return (
		<Tabs.Navigator
			backBehavior="fullHistory"
			tabBar={useIsWide() ? () => null : undefined}
			screenLayout={screenLayout}
			screenOptions={({ route }) => ({
				headerShown: false,
				tabBarLabel: route.name,
				tabBarAccessibilityLabel: route.name,
				tabBarLabelPosition: "below-icon",
				tabBarHideOnKeyboard: true,
				tabBarStyle: { height: 60 + bottom },
				tabBarInactiveTintColor: color("text-hint-color"),
				// Over the tab's padding, so that "Dashboard" fits a small phone.
				tabBarLabelStyle: {
					...font("medium"),
					fontSize: 11,
					lineHeight: 18,
					maxWidth: 120,
					marginHorizontal: -5,
				},
				tabBarIcon: ({ focused }) => {
					const outline = MODULES.find(({ name }) => name === route.name)?.icon ?? "menu-outline";
					return (
						<Icon
							name={focused ? (outline.replace("-outline", "") as typeof outline) : outline}
							tone={focused ? "primary" : "hint"}
						/>
					);
				},
			})}
		>
			{TAB_SCREENS.map(({ name, component }) => (
				<Tabs.Screen key={name} name={name} component={component} />
			))}
		</Tabs.Navigator>
	);
};

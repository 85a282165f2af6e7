import { ADMIN, OFFICE, type Role } from "@bus-console/domain/contract/endpoint";
import { CommonActions } from "@react-navigation/native";

import type { IconName } from "@/components/icon.component";

import type { TabName } from "./screens";

export const TAB_NAMES: readonly string[] = [
	"Dashboard",
	"Trips",
	"Live",
	"Offers",
	"More",
] satisfies TabName[];

/** The parts of the console, as the tabs, the side rail and the More screen list them. */
export const MODULES = [
	{ name: "Dashboard", icon: "grid-outline", roles: OFFICE },
	{ name: "Trips", icon: "calendar-outline", roles: OFFICE },
	{ name: "Live", icon: "navigate-outline", roles: OFFICE },
	{ name: "Offers", icon: "pricetags-outline", roles: OFFICE },
	{ name: "Planner", icon: "trending-up-outline", roles: OFFICE },
	{ name: "Routes", icon: "git-branch-outline", roles: OFFICE },
	{ name: "Buses", icon: "bus-outline", roles: OFFICE },
	{ name: "Bookings", icon: "ticket-outline", roles: OFFICE },
	{ name: "Reviews", icon: "star-outline", roles: OFFICE },
	{ name: "Insights", icon: "bar-chart-outline", roles: ADMIN },
	{ name: "Reports", icon: "document-text-outline", roles: ADMIN },
	{ name: "Campaigns", icon: "megaphone-outline", roles: ADMIN },
	{ name: "Notices", icon: "notifications-outline", roles: OFFICE },
	{ name: "Settings", icon: "settings-outline", roles: OFFICE },
] as const satisfies { name: string; icon: IconName; roles: readonly Role[] }[];
export type ModuleName = (typeof MODULES)[number]["name"];

/** The action that opens a module or tab from anywhere: `navigation.dispatch(openModule("Trips"))`. */
export const openModule = (name: ModuleName | TabName, params?: object): CommonActions.Action =>
	TAB_NAMES.includes(name)
		? CommonActions.navigate("Home", { screen: name, params }, { pop: true })
		: CommonActions.navigate(name, params, { pop: true });

import type { Role } from "@bus-console/domain/contract/endpoint";
import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { ParamList, ScreenEntry } from "@/scenes/shared/screens";

import { STACK_SCREENS, TAB_SCREENS } from "./all-screens";

const pathsOf = (entries: ScreenEntry[]): Record<string, string> =>
	Object.fromEntries(entries.map(({ name, path }) => [name, path]));

/** A link always opens over the role's home, so Back has somewhere to go. */
export const linkingFor = (role: Role): LinkingOptions<ParamList> => ({
	prefixes: [createURL("/")],
	config:
		role === "driver"
			? {
					initialRouteName: "Driver",
					screens: pathsOf(STACK_SCREENS.filter(({ roles }) => roles.includes(role))),
				}
			: {
					initialRouteName: "Home",
					screens: {
						Home: { screens: pathsOf(TAB_SCREENS) },
						...pathsOf(STACK_SCREENS.filter(({ name }) => name !== "Driver")),
					},
				},
});

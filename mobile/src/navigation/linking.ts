import { getStateFromPath, type LinkingOptions, type PathConfigMap } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { ParamList, ScreenEntry } from "@/scenes/shared/screens";

/** Sections of links that have no module of their own, and the one that leads to each. */
export const SECTION_OWNERS: Record<string, string> = {
	fares: "routes",
	members: "settings",
	invoices: "settings",
	"channel-keys": "settings",
};

export const pathsOf = (entries: ScreenEntry[]): Record<string, string> =>
	Object.fromEntries(entries.map(({ name, path }) => [name, path]));

/** The links that may lead to this one, outermost first: `routes` and `routes/7` for `routes/edit/7`. */
const linksAbove = (link: string): string[] => {
	const parts = link
		.replace(/\?.*/, "")
		.split("/")
		.filter((part) => part !== "" && part !== "edit");
	const owner = SECTION_OWNERS[parts[0] ?? ""];
	return [...(owner ? [owner] : []), ...parts.map((_, index) => parts.slice(0, index + 1).join("/"))];
};

/** Opens a link over the screens that lead to it, so Back and Save go where they would have gone. */
const stackFromLink: typeof getStateFromPath = (link, config) => {
	const own = getStateFromPath(link, config);
	const [home, target] = own?.routes ?? [];
	if (!home || !target) return own;
	const above = linksAbove(link).flatMap((path) => getStateFromPath(`/${path}`, config)?.routes.at(-1) ?? []);
	const routes = [
		above.find(({ name }) => name === home.name) ?? home,
		...above.filter(({ name }) => name !== home.name && name !== target.name),
		target,
	];
	return { index: routes.length - 1, routes };
};

/** A link always opens over the role's home, so Back has somewhere to go. */
export const linkingTo = (
	home: "Home" | "Driver",
	screens: PathConfigMap<ParamList>,
): LinkingOptions<ParamList> => ({
	prefixes: [createURL("/")],
	getStateFromPath: stackFromLink,
	config: { initialRouteName: home, screens },
});

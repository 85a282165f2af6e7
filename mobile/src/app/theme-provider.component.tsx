import { mapping } from "@eva-design/eva";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { ApplicationProvider } from "@/components/kitten";
import { THEMES } from "@/components/theme";

// UI Kitten works out every variant of each mapped component at start, so it is given only those in use.
const { Button, Input, Layout, Text } = mapping.components;
const usedMapping = { ...mapping, components: { Button, Input, Layout, Text } };

export const ThemeProvider = ({ children }: { children: ReactNode }): ReactElement => (
	<ApplicationProvider
		mapping={usedMapping as never}
		theme={useColorScheme() === "dark" ? THEMES.dark : THEMES.light}
	>
		{children}
	</ApplicationProvider>
);

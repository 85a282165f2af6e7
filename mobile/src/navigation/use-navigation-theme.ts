import type { Theme } from "@react-navigation/native";
import { useColorScheme } from "react-native";

import { font } from "@/components/text.component";
import { useColors } from "@/components/theme";

export const useNavigationTheme = (): Theme => {
	const color = useColors();
	return {
		dark: useColorScheme() === "dark",
		colors: {
			primary: color("text-primary-color"),
			background: color("background-basic-color-2"),
			card: color("background-basic-color-1"),
			text: color("text-basic-color"),
			border: color("border-basic-color-3"),
			notification: color("color-danger-500"),
		},
		fonts: {
			regular: font("regular"),
			medium: font("medium"),
			bold: font("bold"),
			heavy: font("bold"),
		} as Theme["fonts"],
	};
};

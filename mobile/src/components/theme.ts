import * as eva from "@eva-design/eva";
import { type StyleSheet, useWindowDimensions } from "react-native";

import { StyleService, useStyleSheet, useTheme } from "./kitten";

export const FONTS = {
	regular: "OpenSans-Regular",
	medium: "OpenSans-Medium",
	bold: "OpenSans-Bold",
} as const;
export const RADIUS = 10;
export const TOUCH_SIZE = 44;
export const GUTTER = 16;
export const CONTENT_WIDTH = 760;
export const BAR_HEIGHT = 56;
export const RAIL_WIDTH = 208;

export type Tone = "basic" | "primary" | "success" | "warning" | "danger";

const NAVY = [
	"#D2DBF8",
	"#A7B7F1",
	"#7387D7",
	"#495CAF",
	"#1C2C7B",
	"#142169",
	"#0E1858",
	"#081047",
	"#050A3B",
];

/** Eva derives a button's resting, pressed and hovered colours from these three steps. */
const steps = (name: string, hover: string, rest: string, pressed: string): Record<string, string> => ({
	[`color-${name}-400`]: hover,
	[`color-${name}-500`]: rest,
	[`color-${name}-600`]: pressed,
});

const shared = {
	...Object.fromEntries(NAVY.map((colour, index) => [`color-primary-${index + 1}00`, colour])),
	...Object.fromEntries(
		[1, 2, 3, 4, 5, 6].map((step) => [
			`color-primary-transparent-${step}00`,
			`rgba(73, 92, 175, ${step * 0.08})`,
		]),
	),
	...steps("success", "#1F8A1F", "#197519", "#125C12"),
	...steps("warning", "#E5A623", "#D69200", "#B37A00"),
	...steps("danger", "#C93359", "#B12048", "#8F1639"),
	"color-danger-transparent-100": "rgba(177, 32, 72, 0.06)",
	backdrop: "rgba(5, 10, 59, 0.5)",
};

/** `text-<tone>-color` keeps a contrast of 4.5:1 on the cards, on the ground and on `tint-<tone>`. */
export const THEMES = {
	light: {
		...eva.light,
		...shared,
		"text-hint-color": "#566280",
		"text-warning-color": "#855A00",
		"border-control": "#838EAA",
		"tint-basic": "#EDF1F7",
		"tint-primary": "#E8EDFC",
		"tint-success": "#E6F4E6",
		"tint-warning": "#FDF3DC",
		"tint-danger": "#FBE8ED",
	},
	dark: {
		...eva.dark,
		...shared,
		...steps("primary", "#566ABF", "#495CAF", "#3A4B9A"),
		backdrop: "rgba(0, 0, 0, 0.6)",
		"text-hint-color": "#AEB8D0",
		"text-primary-color": "#B4C2F5",
		"text-success-color": "#86D986",
		"text-warning-color": "#F5C45E",
		"text-danger-color": "#FFA3B9",
		"border-basic-color-3": "#333E60",
		"border-control": "#76829F",
		"tint-basic": "#2E3A59",
		"tint-primary": "#2B3770",
		"tint-success": "#1C3F30",
		"tint-warning": "#453A22",
		"tint-danger": "#4D2440",
	},
};

export const textColor = (tone: Tone): string => `text-${tone}-color`;
export const tintColor = (tone: Tone): string => `tint-${tone}`;

/** Styles whose colours are theme tokens: `const styles = useStyles(themedStyles)`. */
export const createStyles = StyleService.create as typeof StyleSheet.create;
export const useStyles = useStyleSheet as <Styles>(styles: Styles) => Styles;

/** For colours that are passed as props. */
export const useColors = (): ((token: string) => string) => {
	const theme = useTheme();
	return (token) => theme[token] ?? token;
};

/** Room for the side rail, and for a list beside a map. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

/** Room beside the rail for every column of a list, and for its filters on one line. */
export const useIsRoomy = (): boolean => useWindowDimensions().width >= 1200;

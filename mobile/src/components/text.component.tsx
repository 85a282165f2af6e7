import type { ReactElement } from "react";
import {
	Platform,
	StyleSheet,
	Text as NativeText,
	type TextProps as NativeTextProps,
	type TextStyle,
} from "react-native";

import { FONTS, textColor, type Tone, useColors } from "./theme";

export interface TextProps extends NativeTextProps {
	variant?: keyof typeof variants;
	/** A token name's middle part: "hint" is the grey of secondary text, "control" is white on a fill. */
	tone?: Tone | "hint" | "control";
}

/** Open Sans has no ₹ and no Indian scripts. A phone falls back by itself; a browser must be told not to pick a serif. */
export const font = (weight: keyof typeof FONTS): Pick<TextStyle, "fontFamily" | "fontWeight"> => ({
	fontFamily: Platform.OS === "web" ? `${FONTS[weight]}, "Noto Sans", system-ui, sans-serif` : FONTS[weight],
	fontWeight: "normal",
});

/** Not UI Kitten's Text, which searches its mapping on every render for styles that are all set here. */
export const Text = ({ variant = "body", tone = "basic", style, ...props }: TextProps): ReactElement => {
	const color = useColors()(textColor(tone as Tone));
	return <NativeText {...props} style={[variants[variant], { color }, style]} />;
};

const variants = StyleSheet.create({
	figure: { ...font("bold"), fontSize: 26, lineHeight: 34 },
	title: { ...font("medium"), fontSize: 18, lineHeight: 25 },
	strong: { ...font("bold"), fontSize: 15, lineHeight: 22 },
	body: { ...font("regular"), fontSize: 15, lineHeight: 22 },
	label: { ...font("medium"), fontSize: 13, lineHeight: 19 },
	caption: { ...font("regular"), fontSize: 13, lineHeight: 19 },
});

import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { TextProps } from "./text.component";
import { textColor, type Tone, useColors } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the control around it carries the label. */
export const Icon = ({
	name,
	tone = "basic",
	size = 22,
}: {
	name: IconName;
	tone?: TextProps["tone"];
	size?: number;
}): ReactElement => (
	<Ionicons name={name} size={size} color={useColors()(textColor(tone as Tone))} aria-hidden />
);

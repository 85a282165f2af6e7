import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, textColor, type Tone, useColors, useStyles } from "./theme";

/** A bar for occupancy or progress. Put the figure beside it in words. */
export const Meter = ({ percent, tone = "primary" }: { percent: number; tone?: Tone }): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<View aria-hidden style={styles.track}>
			<View
				style={[
					styles.fill,
					{ width: `${Math.min(100, Math.max(0, percent))}%`, backgroundColor: useColors()(textColor(tone)) },
				]}
			/>
		</View>
	);
};

const themedStyles = createStyles({
	track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: "tint-basic" },
	fill: { height: "100%", borderRadius: 3 },
});

import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { Icon } from "../icon.component";
import { Stack } from "../stack.component";
import { Text } from "../text.component";
import { createStyles, GUTTER, useStyles } from "../theme";
import { GoogleMap } from "./google/google-map.component";
import type { MapViewProps } from "./map-props";

export type { MapLine, MapMarker, MapViewProps } from "./map-props";

/** Google's map view crashes the app when it is made without a key. */
const hasMapsKey = (): boolean => Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

export const MapView = ({ style, ...props }: MapViewProps): ReactElement => {
	const styles = useStyles(themedStyles);
	return (
		<View style={[styles.frame, style]}>
			{hasMapsKey() ? (
				<GoogleMap {...props} />
			) : (
				<Stack grow gap={4} style={[styles.missing, { marginBottom: props.coveredHeight }]}>
					<Icon name="map-outline" tone="hint" size={32} />
					<Text variant="strong">No map in this build</Text>
					<Text variant="caption" tone="hint" style={styles.words}>
						It was made without a Google Maps key. Everything else works, and the web console has a map.
					</Text>
				</Stack>
			)}
		</View>
	);
};

const themedStyles = createStyles({
	frame: { overflow: "hidden", backgroundColor: "tint-basic" },
	missing: { alignItems: "center", justifyContent: "center", padding: GUTTER },
	words: { textAlign: "center" },
});

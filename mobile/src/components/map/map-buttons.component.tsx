import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "../button.component";
import { createStyles, RADIUS, useStyles } from "../theme";
import type { ViewActions } from "./use-view";

interface MapButtonsProps extends Omit<ViewActions, "onDrag"> {
	/** Left out where people pinch. */
	onZoomPress?(steps: number): void;
}

export const MapButtons = ({ onFitPress, onFollowPress, onZoomPress }: MapButtonsProps): ReactElement => (
	<View style={useStyles(themedStyles).buttons}>
		<IconButton icon="scan-outline" label="Fit the map" onPress={onFitPress} />
		{onFollowPress && <IconButton icon="locate-outline" label="Follow the bus" onPress={onFollowPress} />}
		{onZoomPress && (
			<>
				<IconButton icon="add" label="Zoom in" onPress={() => onZoomPress(1)} />
				<IconButton icon="remove" label="Zoom out" onPress={() => onZoomPress(-1)} />
			</>
		)}
	</View>
);

const themedStyles = createStyles({
	buttons: {
		position: "absolute",
		top: 8,
		right: 8,
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: "border-basic-color-3",
		backgroundColor: "background-basic-color-1",
	},
});

import { lazy, type ReactElement, Suspense } from "react";
import { StyleSheet, View } from "react-native";

import { Loading } from "../states.component";
import { useMapPalette } from "./use-map-palette";
import type { MapViewProps } from "./map-props";

const LeafletMap = lazy(() => import("./leaflet/leaflet-map.component"));

export const MapView = ({ style, ...props }: MapViewProps): ReactElement => (
	<View style={[styles.frame, { backgroundColor: useMapPalette().land }, style]}>
		<Suspense fallback={<Loading />}>
			<LeafletMap {...props} />
		</Suspense>
	</View>
);

const styles = StyleSheet.create({ frame: { overflow: "hidden", justifyContent: "center" } });

import type { LatLng } from "@bus-console/domain/geo";
import { useEffect, useEffectEvent } from "react";

import { HOME_VIEW, pointsToFit } from "./map-look";
import type { MapViewProps } from "./map-props";

/** Fits the view when `fitKey` says so, never because a marker moved. Returns the same action for a button. */
export const useFit = (
	props: MapViewProps,
	isReady: boolean,
	fit: (points: readonly LatLng[]) => void,
): (() => void) => {
	const hasContent = props.markers.length > 0 || Boolean(props.lines?.some((line) => line.points.length > 0));
	const fitNow = (): void => {
		const points = pointsToFit(props);
		fit(points.length > 0 ? points : HOME_VIEW);
	};
	const onFitDue = useEffectEvent(fitNow);
	useEffect(() => {
		if (isReady) onFitDue();
	}, [isReady, hasContent, props.fitKey]);
	return fitNow;
};

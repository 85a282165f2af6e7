import type { LatLng } from "@bus-console/domain/geo";
import { useEffect, useEffectEvent, useState } from "react";

import { HOME_VIEW, pointsToFit } from "./map-look";
import type { MapViewProps } from "./map-props";

const KM_PER_DEGREE = 111;

/** How one kind of map moves its view. */
interface Camera {
	fit(points: readonly LatLng[]): void;
	/** Keeps the zoom. */
	centre(point: LatLng): void;
}

export interface ViewActions {
	onFitPress(): void;
	/** Given while there is something to follow, and the user has taken the view away from it. */
	onFollowPress?(): void;
	onDrag(): void;
}

/** Fits the view when `fitKey` says so. Only `follow` moves it in between, until the user drags or fits the map. */
export const useView = (props: MapViewProps, isReady: boolean, camera: Camera): ViewActions => {
	const [hasLetGo, setHasLetGo] = useState(false);
	const followed = hasLetGo ? undefined : props.follow;
	const hasContent = props.markers.length > 0 || Boolean(props.lines?.some((line) => line.points.length > 0));

	const fitAll = (): void => {
		const points = pointsToFit(props);
		camera.fit(points.length > 0 ? points : HOME_VIEW);
	};
	const closeIn = (): void => {
		if (!props.follow) return;
		const { lat, lng, radiusKm } = props.follow;
		const reach = radiusKm / KM_PER_DEGREE;
		camera.fit([-reach, reach].map((step) => ({ lat: lat + step, lng: lng + step })));
	};

	const onFitDue = useEffectEvent(() => (followed ? closeIn() : fitAll()));
	const onMoved = useEffectEvent(() => followed && camera.centre(followed));
	const canFollow = props.follow !== undefined;
	// Before the fit, which must have the last word when both are due.
	useEffect(() => {
		if (isReady) onMoved();
	}, [isReady, followed?.lat, followed?.lng]);
	useEffect(() => {
		if (isReady) onFitDue();
	}, [isReady, hasContent, canFollow, props.fitKey]);

	return {
		onDrag: () => setHasLetGo(canFollow),
		onFitPress: () => {
			setHasLetGo(canFollow);
			fitAll();
		},
		onFollowPress:
			canFollow && hasLetGo
				? () => {
						setHasLetGo(false);
						closeIn();
					}
				: undefined,
	};
};

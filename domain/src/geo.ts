export interface LatLng {
	lat: number;
	lng: number;
}

/** A road as [lng, lat] pairs, the order that GeoJSON uses. */
export type RoadLine = [number, number][];

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export const greatCircleKm = (from: LatLng, to: LatLng): number => {
	const haversine =
		Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
		Math.cos(from.lat * RADIANS) *
			Math.cos(to.lat * RADIANS) *
			Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
	return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

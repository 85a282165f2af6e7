import type { BodyOf } from "../contract/endpoint";
import type { trackerEndpoints } from "../contract/trackers";
import { type Fix, toFix } from "./fix";

/** A message from a GPS box. One with no usable position still shows that the box is alive. */
export interface BoxReport {
	trackerId: string;
	fix: Fix | null;
}

const KMH_PER_KNOT = 1.852;

const reportOf = (id: string | number, position: Parameters<typeof toFix>[0] | null): BoxReport => ({
	trackerId: String(id),
	fix: position && { ...toFix(position), fromBox: true },
});

export const plainReports = ({ positions }: BodyOf<typeof trackerEndpoints.positions>): BoxReport[] =>
	positions.flatMap((sent) => (sent ? reportOf(sent.trackerId, "lat" in sent ? sent : null) : []));

export const traccarReports = ({
	device,
	position,
}: BodyOf<typeof trackerEndpoints.traccar>): BoxReport[] => {
	if (!device) return [];
	if (!position || position.valid === false) return [reportOf(device.uniqueId, null)];
	const { latitude: lat, longitude: lng, speed, fixTime: recordedAt } = position;
	const speedKmh = speed == null ? null : Math.round(speed * KMH_PER_KNOT * 100) / 100;
	return [reportOf(device.uniqueId, { lat, lng, speedKmh, recordedAt })];
};

import { SECOND } from "@bus-console/domain/calendar";
import { latitude, longitude } from "@bus-console/domain/contract/fields";
import type { Estimate } from "@bus-console/domain/contract/stops";
import type { LatLng } from "@bus-console/domain/geo";
import { straightLegs, timeLegs } from "@bus-console/domain/routes/estimate";
import { thinRoadLine } from "@bus-console/domain/routes/road-line";
import { z } from "zod";

import { type ApiError, unavailable } from "../../platform/errors";

/** Shorter than the app's own timeout, so that the user reads our reason. */
const TIMEOUT = 10 * SECOND;
/** Without a radius, OSRM snaps a stop in the sea to the nearest road, however far that is. */
const SNAP_KM = 3;

const osrmRoute = z.object({
	legs: z.array(z.object({ distance: z.number().min(0), duration: z.number().min(0) })),
	geometry: z.object({ coordinates: z.array(z.tuple([longitude, latitude])).min(2) }),
});
const osrmReply = z.object({
	code: z.string(),
	message: z.string().default(""),
	routes: z.array(osrmRoute).default([]),
});

const failure = (message: string, cause: unknown): ApiError =>
	unavailable("routing_unavailable", message, cause);

const reasonFor = ({ code, message }: z.infer<typeof osrmReply>): string => {
	if (code === "NoRoute") return "The routing service found no road between these stops.";
	if (code === "TooBig") return "The routing service does not take this many stops.";
	if (code !== "NoSegment") return "The routing service could not work out this route.";
	const index = /coordinate (\d+)/.exec(message)?.[1];
	return `The routing service found no road within ${SNAP_KM} km of ${index ? `stop ${Number(index) + 1}` : "a stop"}.`;
};

const askOsrm = async (base: string, stops: LatLng[]): Promise<z.infer<typeof osrmReply>> => {
	const way = stops.map(({ lat, lng }) => `${lng.toFixed(6)},${lat.toFixed(6)}`).join(";");
	const radiuses = stops.map(() => SNAP_KM * 1000).join(";");
	// A bus turns round at a stop on a side road, which OSRM's car profile forbids by default.
	const options = `overview=full&geometries=geojson&continue_straight=false&radiuses=${radiuses}`;
	try {
		const response = await fetch(`${base.replace(/\/+$/, "")}/route/v1/driving/${way}?${options}`, {
			signal: AbortSignal.timeout(TIMEOUT),
			redirect: "error",
		});
		return osrmReply.parse(await response.json());
	} catch (error) {
		// Fetch says only "fetch failed", and keeps the reason in its cause.
		throw failure("The routing service cannot be reached.", (error as Error).cause ?? error);
	}
};

/** By road when a routing server is set. If that fails there is no fallback, so a guess never passes for a measurement. */
export const estimateRoute = async (routingUrl: string | undefined, stops: LatLng[]): Promise<Estimate> => {
	if (!routingUrl) return { ...timeLegs(straightLegs(stops)), source: "estimate", roadLine: null };
	const reply = await askOsrm(routingUrl, stops);
	const [road] = reply.routes;
	if (reply.code !== "Ok" || road?.legs.length !== stops.length - 1) throw failure(reasonFor(reply), reply);
	return {
		...timeLegs(road.legs.map((leg) => ({ km: leg.distance / 1000, carMinutes: leg.duration / 60 }))),
		source: "osrm",
		roadLine: thinRoadLine(road.geometry.coordinates),
	};
};

import type { Alert } from "./alerts";
import type { Halt } from "./visits";

/** Where a trip lost its signal, and for how long. */
export const silencesOf = (alerts: Alert[]): Halt[] =>
	alerts.flatMap(({ problem, lat, lng, since, until }) =>
		problem === "signal_lost" && lat !== null && lng !== null && until !== null
			? { lat, lng, from: since, to: until }
			: [],
	);

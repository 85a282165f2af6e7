import { setImmediate } from "node:timers/promises";

import { buildGazetteer, type CityStop, type Gazetteer } from "@bus-console/domain/places/gazetteer";

import { towns } from "../../1-records/queries/towns";

export const loadCityStops = async (): Promise<CityStop[]> =>
	(await import("@bus-console/domain/data/city-stops.json", { with: { type: "json" } })).default;

const build = async (): Promise<Gazetteer> => {
	const steps = buildGazetteer(towns(), await loadCityStops());
	for (let step = steps.next(); ; step = steps.next()) {
		if (step.done) return step.value;
		await setImmediate();
	}
};

let built: Promise<Gazetteer> | undefined;

/** Built on first use, with other requests let in between, which keeps start-up quick. */
export const gazetteer = (): Promise<Gazetteer> => (built ??= build());

import townList from "@bus-console/domain/data/india-towns.json" with { type: "json" };
import { indexTowns, type TownIndex } from "@bus-console/domain/towns";

let index: TownIndex | undefined;

/** Built on first use, which keeps start-up quick. */
export const towns = (): TownIndex => (index ??= indexTowns(townList));

import { formatInstant } from "@bus-console/domain/calendar";

/** Of a GPS box. */
export const heardWords = (heardAt: string | null): string =>
	heardAt ? `Last heard ${formatInstant(heardAt)}` : "Not heard yet";

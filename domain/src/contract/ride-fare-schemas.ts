import { z } from "zod";

import { editFields, fare, id, instant, text } from "./fields";

/** One for each ride of a 200-stop route whose stops are all in different cities. */
const MAX_CITY_FARES = 20_000;

/** By the pickup's id, then the drop's. Only the pairs sent change, and null takes a pair's fare away. */
export const pairFaresInput = z.object({ ...editFields, fares: z.record(id, z.record(id, fare.nullable())) });

export const pairFaresSchema = z.object({
	updatedAt: instant,
	standardFare: z.number(),
	fares: z.record(z.string(), z.record(z.string(), z.number())),
});
export type PairFares = z.infer<typeof pairFaresSchema>;

/** By the cities' names. Null takes a ride's fare away. */
export const cityFareList = z
	.array(z.object({ from: text(100), to: text(100), fare: fare.nullable() }))
	.max(MAX_CITY_FARES);

/** Only the rides sent change. */
export const cityFaresInput = z.object({ ...editFields, fares: cityFareList });

export const cityFaresSchema = z.object({
	updatedAt: instant,
	standardFare: z.number(),
	fares: z.array(z.object({ from: z.string(), to: z.string(), fare: z.number() })),
});
export type CityFares = z.infer<typeof cityFaresSchema>;

/** A ride between two stops or two cities, by their names, with its old and new fare. */
export const rideMoveSchema = z.object({
	from: z.string(),
	to: z.string(),
	before: z.number(),
	after: z.number().nullable().describe("Null when the ride no longer exists"),
});
export type RideMoveView = z.infer<typeof rideMoveSchema>;

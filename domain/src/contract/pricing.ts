import { z } from "zod";

import type { Paise } from "../money";

export const SEGMENTS = ["all", "senior", "student", "women", "returning"] as const;
export type Segment = (typeof SEGMENTS)[number];

export const PRICE_STEP_KINDS = [
	"standard",
	"class",
	"rule",
	"bulk",
	"hand_set",
	"city",
	"pair",
	"demand",
	"offer",
] as const;

/** One line of "Why this fare?": what applied, and the fare of one seat after it, in rupees. */
export const priceStepSchema = z.object({
	kind: z.enum(PRICE_STEP_KINDS),
	label: z.string(),
	fare: z.number(),
});
export type PriceStepView = z.infer<typeof priceStepSchema>;

/** A step inside the product, where the fare is in paise. */
export type PriceStep = Omit<PriceStepView, "fare"> & { fare: Paise };

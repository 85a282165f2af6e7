import { z } from "zod";

import { day, fare, hasTwoDecimalsAtMost, id, weekdays, wholeNumber } from "./fields";
import { SEGMENTS } from "./pricing";

export const OFFER_TYPES = ["flat", "percent", "last_minute", "advance_booking"] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

/** The part of an offer's status that a person chooses. */
export const OFFER_SETTINGS = ["active", "paused", "draft"] as const;
export type OfferSetting = (typeof OFFER_SETTINGS)[number];

export const VALUE_KINDS = ["percent", "flat"] as const;

export const MAX_WINDOW_HOURS = 365 * 24;
export const MAX_BLACKOUT_DATES = 366;

const sortedSet = (values: string[]): string[] => [...new Set(values)].sort();
const threshold = wholeNumber(0, 100).nullish();

export const termFields = z.object({
	type: z.enum(OFFER_TYPES),
	value: z
		.number({ error: "Enter the discount as a number" })
		.positive("The discount must be more than 0")
		.refine(hasTwoDecimalsAtMost, "Use at most two decimals"),
	valueKind: z.enum(VALUE_KINDS).nullish(),
	/** The most that a percentage takes off one seat. */
	maxDiscount: fare.nullish(),
	routeIds: z.array(id).max(2000).overwrite(sortedSet).optional(),
	segment: z.enum(SEGMENTS).optional(),
	validFrom: day,
	validTo: day,
	/** Empty means every day. */
	weekdays: weekdays.optional(),
	blackoutDates: z.array(day).max(MAX_BLACKOUT_DATES).overwrite(sortedSet).optional(),
	/** Leaves out the days that a dated fare rule makes dearer. */
	skipFestivalDays: z.boolean().optional(),
	windowHours: wholeNumber(1, MAX_WINDOW_HOURS).nullish(),
	startOccPct: threshold,
	stopOccPct: threshold,
});
export type TermsInput = z.infer<typeof termFields>;

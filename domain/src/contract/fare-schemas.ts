import { z } from "zod";

import { daysBetween, eachDay } from "../calendar";
import { type AdjustmentKind, BULK_ADJUSTMENTS, RULE_ADJUSTMENTS } from "../fares/adjustment";
import { covers } from "../fares/days";
import { MAX_DEMAND_STEPS } from "../fares/demand";
import { isSameClass } from "../fares/tariff";
import { BUS_TYPES } from "./buses";
import {
	day,
	editFields,
	fare,
	hasTwoDecimalsAtMost,
	id,
	instant,
	MAX_FARE,
	recordFields,
	text,
	weekdays,
	wholeNumber,
} from "./fields";
import { priceStepSchema } from "./pricing";
import { TRIP_STATES } from "./trips";

export const MAX_FARE_DAYS = 366;
export const MAX_RULES_AHEAD = 200;
export const MAX_BULK_CHANGES_AHEAD = 50;
export const MAX_BULK_ROUTES = 1000;
const MAX_RAISE_PCT = 500;

const busClass = z.object({ type: z.enum(BUS_TYPES), ac: z.boolean() });
const classFare = busClass.extend({ fare });

export const demandStepSchema = z.object({
	fromOccPct: wholeNumber(0, 99),
	addPercent: z
		.number({ error: "Enter a percentage" })
		.positive("Must be more than 0")
		.max(MAX_RAISE_PCT, `Add at most ${MAX_RAISE_PCT}%`)
		.refine(hasTwoDecimalsAtMost, "Use at most two decimals"),
});

export const demandStepList = z
	.array(demandStepSchema)
	.max(MAX_DEMAND_STEPS, `A route has at most ${MAX_DEMAND_STEPS} demand steps`)
	.superRefine((steps, context) =>
		steps.forEach(({ fromOccPct }, index) => {
			if (steps.findIndex((other) => other.fromOccPct === fromOccPct) < index)
				context.addIssue({
					code: "custom",
					path: [index, "fromOccPct"],
					message: `Another step starts at ${fromOccPct}%`,
				});
		}),
	);

export const routeFaresInput = z.object({
	...editFields,
	fare: fare.optional(),
	classFares: z
		.array(classFare)
		.max(BUS_TYPES.length * 2)
		.refine(
			(all) => all.every((one, index) => all.findIndex((other) => isSameClass(one, other)) === index),
			"Give each class one fare",
		)
		.optional(),
	demandSteps: demandStepList.optional().describe("Replaces all the steps"),
});

const value = z
	.number({ error: "Enter a number" })
	.positive("Must be more than 0")
	.max(MAX_FARE)
	.refine(hasTwoDecimalsAtMost, "Use at most two decimals");

interface Modifying {
	adjustment: AdjustmentKind;
	value: number;
	from?: string | null;
	to?: string | null;
}

const checkModifier = ({ adjustment, value: size, from, to }: Modifying, context: z.RefinementCtx): void => {
	const report = (field: string, message: string): void =>
		context.addIssue({ code: "custom", path: [field], message });
	if (adjustment === "less_percent" && size >= 100) report("value", "Take off less than 100%");
	if (adjustment === "add_percent" && size > MAX_RAISE_PCT) report("value", `Add at most ${MAX_RAISE_PCT}%`);
	if (!from || !to) return;
	if (to < from) report("to", "The last day cannot be before the first");
	if (daysBetween(from, to) >= MAX_FARE_DAYS) report("to", `Cover at most ${MAX_FARE_DAYS} days`);
};

const fareRuleFields = z.object({
	name: text(60),
	kind: z.enum(["weekday", "dated"]),
	weekdays: weekdays.optional(),
	from: day.nullish(),
	to: day.nullish(),
	adjustment: z.enum(RULE_ADJUSTMENTS),
	value,
});

/** A weekday rule reads only `weekdays`, and a dated rule only `from` and `to`. */
export const fareRuleTerms = fareRuleFields.superRefine((rule, context) => {
	checkModifier(rule.kind === "dated" ? rule : { ...rule, from: null }, context);
	const needs =
		rule.kind === "weekday"
			? { weekdays: !rule.weekdays?.length && "Choose at least one weekday" }
			: { from: !rule.from && "Choose the first day", to: !rule.to && "Choose the last day" };
	for (const [field, message] of Object.entries(needs))
		if (message) context.addIssue({ code: "custom", path: [field], message });
});
export type FareRuleTerms = z.infer<typeof fareRuleTerms>;

export const fareRuleEdit = fareRuleFields.partial().extend(editFields);

const routeIds = z.array(id).min(1, "Choose at least one route").max(MAX_BULK_ROUTES);

/** Each route gets a rule of its own. */
export const fareRuleInput = fareRuleTerms.safeExtend({ routeIds });

export const fareRuleSchema = fareRuleFields.required().extend({
	...recordFields,
	routeId: id,
	from: day.nullable(),
	to: day.nullable(),
});
export type FareRule = z.infer<typeof fareRuleSchema>;

const bulkChangeFields = z.object({
	name: text(60),
	routeIds,
	from: day,
	to: day,
	/** All seven when empty. */
	weekdays: weekdays.optional(),
	adjustment: z.enum(BULK_ADJUSTMENTS),
	value,
});

export const bulkChangeInput = bulkChangeFields.superRefine((change, context) => {
	checkModifier(change, context);
	const { from, to, weekdays: chosen = [] } = change;
	const length = daysBetween(from, to);
	if (
		length >= 0 &&
		length < 7 &&
		!eachDay(from, to).some((one) => covers({ from, to, weekdays: chosen }, one))
	)
		context.addIssue({ code: "custom", path: ["weekdays"], message: "None of these falls within the dates" });
});

export const bulkChangeSchema = bulkChangeFields.required().extend(recordFields);
export type BulkChange = z.infer<typeof bulkChangeSchema>;

export const routeFaresSchema = z.object({
	routeId: id,
	updatedAt: instant,
	fare: z.number(),
	classFares: z.array(classFare),
	demandSteps: z.array(demandStepSchema),
	cityCount: z.number(),
	pairCount: z.number(),
	wholeFareRideCount: z.number().describe("The part rides that have neither a city fare nor their own"),
	/** Those that have not ended. */
	rules: z.array(fareRuleSchema),
	bulkChanges: z.array(bulkChangeSchema),
});
export type RouteFares = z.infer<typeof routeFaresSchema>;

const movement = { before: z.number(), after: z.number() };

export const farePreviewSchema = z.object({
	/** Scheduled trips whose price changes, and the seats sold on them, which keep their price. */
	tripCount: z.number(),
	seatsSold: z.number(),
	/** Trips that it would reach but for a fare set by hand. */
	handSetTripCount: z.number(),
	/** The first few of them, by departure, with the whole way's fare on sale. */
	trips: z.array(
		z.object({
			id,
			route: z.string(),
			departAt: instant,
			seats: z.number(),
			seatsSold: z.number(),
			...movement,
		}),
	),
	/** Null unless the demand steps change. Trips that are not yet as full take them later. */
	demandSteps: z.object({ before: z.array(demandStepSchema), after: z.array(demandStepSchema) }).nullable(),
	dayCount: z.number(),
	/** Up to 5,000 runs of days whose fare changes, with or without a trip, cheaper ones first. No `to` is for good, and no weekdays is all. */
	days: z.array(
		z.object({
			routeId: id,
			route: z.string(),
			from: day,
			to: day.nullable(),
			weekdays: z.array(z.number()),
			/** Null when the route has no class fares. */
			buses: z.string().nullable(),
			...movement,
		}),
	),
	pairCount: z.number(),
	cheaperPairCount: z.number(),
	/** The first few rides between stops or cities, cheaper ones first. */
	pairs: z.array(z.object({ from: z.string(), to: z.string(), ...movement })),
});
export type FarePreview = z.infer<typeof farePreviewSchema>;

export const fareDaySchema = z.object({
	day,
	/** The lowest `fareOnSale` of the day's trips, or else of a bus without a class fare. Null for a past day without trips. */
	fare: z.number().nullable(),
	occupancyPct: z.number().nullable(),
	ruleId: id.nullable(),
	/** Empty for a past day, whose trips keep the fares that they ran with. */
	classes: z.array(z.object({ bus: busClass.nullable(), steps: z.array(priceStepSchema) })),
	trips: z.array(
		z.object({
			id,
			departAt: instant,
			busName: z.string(),
			bus: busClass,
			state: z.enum(TRIP_STATES),
			baseFare: z.number(),
			/** With the demand step that it has reached, until the trip is over. */
			fareOnSale: z.number(),
			demandStep: demandStepSchema.nullable(),
			fareSetByHand: z.boolean(),
			seats: z.number(),
			seatsSold: z.number(),
		}),
	),
});
export type FareDay = z.infer<typeof fareDaySchema>;

export const FARE_EVENT_KINDS = [
	"standard",
	"class",
	"city",
	"pair",
	"demand",
	"rule",
	"bulk",
	"hand_set",
] as const;

export const fareEventSchema = z.object({
	...recordFields,
	routeId: id,
	route: z.string(),
	tripId: id.nullable(),
	kind: z.enum(FARE_EVENT_KINDS),
	summary: z.string(),
	moveCount: z
		.number()
		.describe("The rides that are too many for the summary. `/fare-events/:id` lists them"),
	/** Null once that person's account is erased. */
	by: z.string().nullable(),
	tripCount: z.number(),
});
export type FareEvent = z.infer<typeof fareEventSchema>;

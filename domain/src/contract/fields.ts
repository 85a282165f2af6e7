import { z } from "zod";

import { formatCount, formatRupees } from "../money";
import { phoneNumberOf } from "../passengers/phone";

const EXPECTED: Record<string, string> = {
	string: "Enter text",
	number: "Enter a number",
	int: "Enter a whole number",
	boolean: "Choose yes or no",
	array: "Send a list",
	object: "Send an object",
};

// Sentences for users, in place of zod's wording for programmers.
z.config({
	customError: (issue) => {
		switch (issue.code) {
			case "invalid_type":
				return issue.input == null ? "This is required" : EXPECTED[issue.expected];
			case "invalid_value":
				return issue.input == null ? "Choose one" : `Choose one of: ${issue.values.join(", ")}`;
			case "too_small":
				if (issue.origin === "string") return "This is required";
				if (issue.origin === "array") return `Add at least ${issue.minimum}`;
				return `Must be ${issue.inclusive ? "at least" : "more than"} ${issue.minimum}`;
			case "too_big": {
				const most = formatCount(Number(issue.maximum));
				if (issue.origin === "string") return `Use at most ${most} characters`;
				return issue.origin === "array" ? `At most ${most} are allowed` : `Must be at most ${most}`;
			}
			default:
				return undefined;
		}
	},
});

export const MAX_RUPEES = 1_00_00_000;

export const id = z
	.guid({ error: (issue) => (issue.input ? "This is not a valid id" : "Choose one") })
	.toLowerCase();

// PostgreSQL cannot store NUL or half of a surrogate pair.
const isStorable = (value: string): boolean => !value.includes("\0") && !/\p{Surrogate}/u.test(value);

/** Text that may be empty and span lines. */
export const longText = (max: number): z.ZodString =>
	z.string().trim().max(max).refine(isStorable, "This has characters that cannot be stored");

/** One line that may be empty. */
export const optionalText = (max: number): z.ZodString =>
	longText(max).overwrite((value) => value.replace(/\s+/g, " "));

/** One line that must not be empty. */
export const text = (max: number): z.ZodString => optionalText(max).min(1);

export const email = z
	.string()
	.trim()
	.toLowerCase()
	.max(254)
	.regex(z.regexes.email, "Enter an email address, such as name@example.com");

/** Kept with its country code. It may be empty. */
export const phone = optionalText(40)
	.overwrite((typed) => phoneNumberOf(typed) ?? typed)
	.refine(
		(value) => value === "" || phoneNumberOf(value) !== undefined,
		"Enter 10 digits, or + and the country code first",
	);

export const wholeNumber = (min: number, max: number): z.ZodNumber => {
	const error = `Enter a whole number from ${formatCount(min)} to ${formatCount(max)}`;
	return z.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

export const hasTwoDecimalsAtMost = (value: number): boolean => Number(value.toFixed(2)) === value;

export const rupees = (min = 1, max = MAX_RUPEES): z.ZodNumber =>
	z
		.number({ error: "Enter an amount in rupees" })
		.min(min, `Must be at least ${formatRupees(min)}`)
		.max(max, `Must be at most ${formatRupees(max)}`)
		.refine(hasTwoDecimalsAtMost, "Use at most two decimals");

export const MAX_FARE = 1_00_000;
export const fare = rupees(1, MAX_FARE);

const isInRange = (value: string): boolean => Date.parse(value) >= 0 && Date.parse(value) < Date.UTC(2200, 0);
const OUT_OF_RANGE = "Enter a date between 1970 and 2199";

export const day = z.iso.date("Enter a date, such as 2027-03-21").refine(isInRange, OUT_OF_RANGE);

export const instant = z.iso
	.datetime({ offset: true, error: "Enter a date and time with its zone, such as 2027-03-21T21:30:00+05:30" })
	.refine(isInRange, OUT_OF_RANGE);

/** 0 is Sunday. */
export const weekdays = z
	.array(wholeNumber(0, 6))
	.max(7)
	.overwrite((days) => [...new Set(days)].sort());

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const queryNumber = (min: number, max: number): z.ZodType<number> =>
	z.coerce.number({ error: "Enter a number" }).pipe(wholeNumber(min, max));
export const queryFlag = z.stringbool({ error: "Use true or false" });

/** The fields that every stored record has. */
export const recordFields = { id, createdAt: instant, updatedAt: instant };

/** A PATCH that carries this is refused if a person has edited the record since. */
export const editFields = { updatedAt: instant.optional() };

import { z } from "zod";

import { compactCode, hasGstinCheckCharacter, hasGstinShape } from "../identifiers";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import { editFields, instant, phone, recordFields, text, wholeNumber } from "./fields";

const taxId = z
	.string()
	.max(40)
	.overwrite(compactCode)
	.refine((code) => code === "" || hasGstinShape(code), "A GSTIN has 15 characters, such as 27AAPFU0939F1ZV")
	.refine(
		(code) => !hasGstinShape(code) || hasGstinCheckCharacter(code),
		"This GSTIN has a typing mistake: its last character does not match the rest",
	);

export const operatorInput = z.object({
	name: text(100),
	baseCity: text(100),
	taxId: taxId.nullish(),
	phone: phone.nullish().describe("For passengers and drivers to call"),
});

export const alertLimitsInput = z.object({
	speedLimitKmh: wholeNumber(30, 130).describe("A bus that is faster for 2 minutes is speeding"),
	longHaltMin: wholeNumber(5, 240).describe(
		"A halt is long once it is this much over what is planned or usual",
	),
});

export const operatorSchema = z.object({
	...recordFields,
	...alertLimitsInput.shape,
	name: z.string(),
	baseCity: z.string(),
	taxId: z.string().nullable(),
	phone: z.string().nullable(),
	deletionRequestedAt: instant.nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorEndpoints = {
	create: endpoint({
		method: "POST",
		path: "/operator",
		summary: "Create a company and become its admin",
		access: "user",
		body: operatorInput,
		reply: operatorSchema,
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/operator",
		summary: "Read the company",
		access: OFFICE,
		reply: operatorSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/operator",
		summary: "Change the company's details",
		access: ADMIN,
		body: operatorInput.extend(alertLimitsInput.shape).partial().extend(editFields),
		reply: operatorSchema,
	}),
};

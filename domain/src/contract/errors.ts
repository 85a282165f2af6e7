import { z } from "zod";

export const errorSchema = z.looseObject({
	code: z.string(),
	message: z.string(),
	fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** A field's path ("stops.2.name") to a sentence for the user. */
export type FieldErrors = Record<string, string>;

export const fieldErrorsOf = (error: z.ZodError): FieldErrors =>
	Object.fromEntries(
		error.issues
			.slice(0, 200)
			.map((issue) => [issue.path.join("."), issue.message] as const)
			// The first problem of a field wins.
			.reverse(),
	);

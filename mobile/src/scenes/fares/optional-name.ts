import { z } from "zod";

/** A form's schema in which a name left empty becomes `usualName` of the other fields. */
export const withOptionalName = <Values extends { name: string }, Output>(
	schema: z.ZodType<Output, Values>,
	usualName: (values: Values) => string,
): z.ZodType<Output, Values> =>
	z.preprocess((values: Values) => ({ ...values, name: values.name.trim() || usualName(values) }), schema);

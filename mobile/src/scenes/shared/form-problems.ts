import type { FieldErrors } from "react-hook-form";

import { fieldsOf } from "@/components/form/field-labels";

const problemsIn = (
	errors: FieldErrors | undefined,
	path: string[] = [],
): { name: string; message: string }[] =>
	typeof errors?.message === "string"
		? [{ name: path.join("."), message: errors.message }]
		: Object.entries(errors ?? {})
				.filter(([key, inner]) => key !== "ref" && typeof inner === "object")
				.flatMap(([key, inner]) => problemsIn(inner as FieldErrors, [...path, key]));

/** Of the topmost field that is wrong, by its label. */
export const firstProblem = (errors: FieldErrors, control: object): string | undefined => {
	const problems = problemsIn(errors);
	for (const [name, { label }] of fieldsOf(control)) {
		const problem = problems.find((other) => other.name === name);
		if (problem) return `${label}: ${problem.message}`;
	}
	return problems[0]?.message;
};

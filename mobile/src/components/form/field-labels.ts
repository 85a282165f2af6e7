/** How a field shows itself and its value. */
export interface FieldWords {
	label: string;
	prefix?: string;
	suffix?: string;
	options?: readonly { value: unknown; label: string }[];
	format?(value: never): string;
}

/** The fields of each form, by its `control`, so that a message away from a field can name it. */
const forms = new WeakMap<object, Map<string, FieldWords>>();

export const noteField = (control: object, name: string, words: FieldWords): void =>
	void forms.set(control, (forms.get(control) ?? new Map<string, FieldWords>()).set(name, words));

/** By name, in the order in which the fields were first drawn. */
export const fieldsOf = (control: object): ReadonlyMap<string, FieldWords> => forms.get(control) ?? new Map();

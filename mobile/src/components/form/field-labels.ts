/** The labels of each form's fields, by its `control`, so that a message away from its field can name it. */
const labels = new WeakMap<object, Map<string, string>>();

export const noteLabel = (control: object, name: string, label: string): void =>
	void labels.set(control, (labels.get(control) ?? new Map<string, string>()).set(name, label));

/** In the order in which the fields were first drawn. */
export const labelsOf = (control: object): [name: string, label: string][] => [
	...(labels.get(control) ?? []),
];

import type { Clash } from "@bus-console/domain/edits/merge";
import { formatRupees } from "@bus-console/domain/money";

import type { FieldWords } from "@/components/form/field-labels";

export interface ClashWords {
	label: string;
	mine: string;
	theirs: string;
}

/** For values that no field draws under their own name, where the name alone would puzzle. */
const UNDRAWN: Record<string, FieldWords> = {
	offsetMin: { label: "Time from the start", suffix: "min" },
	haltMin: { label: "Halt", suffix: "min" },
	lat: { label: "Latitude" },
	lng: { label: "Longitude" },
	kind: { label: "Used for" },
	type: { label: "Type", format: (type: string) => spelledOut(type.replace("_", " ")) },
	valueKind: { label: "Discount in", format: (kind: string) => (kind === "flat" ? "Rupees" : "Percent") },
	imageId: { label: "Picture", format: () => "Another picture" },
};

/** "usualDeparture" as "Usual departure". */
const spelledOut = (name: string): string => {
	const words = name.replace(/([a-z])([A-Z])/g, "$1 $2").toLowerCase();
	return words.charAt(0).toUpperCase() + words.slice(1);
};

const valueText = (value: unknown, field: FieldWords): string => {
	const option = field.options?.find((other) => other.value === value);
	if (option) return option.label;
	if (value === undefined || value === null || value === "") return "Empty";
	if (field.format) return field.format(value as never);
	if (typeof value === "number" && field.prefix === "₹") return formatRupees(value);
	if (typeof value === "boolean") return value ? "Yes" : "No";
	if (Array.isArray(value)) return value.map((one) => valueText(one, field)).join(", ") || "None";
	if (typeof value !== "object") return [`${field.prefix ?? ""}${value}`, field.suffix].join(" ").trim();
	if ("name" in value) return String(value.name);
	const parts = Object.entries(value).map(([name, part]) => `${spelledOut(name)} ${valueText(part, field)}`);
	return `(${parts.join(", ")})`;
};

/** A clash in the words of the form that it is in. */
export const clashWords = (
	{ path, item, mine, theirs, isPartOfMore }: Clash,
	fields: ReadonlyMap<string, FieldWords>,
): ClashWords => {
	const itemName = typeof item?.name === "string" ? item.name : spelledOut(String(path[0]));
	if (item && path.at(-1) === item.id)
		return { label: itemName, mine: mine ? "Changed" : "Removed", theirs: theirs ? "Changed" : "Removed" };
	const name = String(path.at(-1));
	const drawn = fields.get(path.join(".")) ?? UNDRAWN[name] ?? { label: spelledOut(name) };
	// The form shows this person's unit, which may not be the other's.
	const field = isPartOfMore && (drawn.prefix ?? drawn.suffix) ? { label: "Amount" } : drawn;
	return {
		label: item ? `${itemName}: ${field.label}` : field.label,
		mine: valueText(mine, field),
		theirs: valueText(theirs, field),
	};
};

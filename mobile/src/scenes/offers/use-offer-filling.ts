import type { OfferInput, OfferType } from "@bus-console/domain/contract/offers";
import { fillFrom } from "@bus-console/domain/offers/starting-points";
import { switchesItself, valueKindOf } from "@bus-console/domain/offers/terms";
import { useRef } from "react";
import type { UseFormReturn } from "react-hook-form";

import { confirm } from "@/components/sheet/prompts.component";

export const NO_SWITCH = { windowHours: null, startOccPct: null, stopOccPct: null };

type Field = keyof OfferInput;

export interface OfferFilling {
	fill(changes: Partial<OfferInput>): void;
	onKindChange(kind: { type: OfferType; valueKind?: OfferInput["valueKind"] }): void;
	onStartingPointChoose(point: OfferInput): Promise<void>;
}

/** The changes that touch several fields at once. `scope` holds fields that the form was opened with, and keeps. */
export const useOfferFilling = (
	form: UseFormReturn<OfferInput>,
	scope: Partial<OfferInput>,
): OfferFilling => {
	// Whatever differs from this was typed.
	const given = useRef<Partial<OfferInput>>({ ...form.getValues() });

	const fill = (changes: Partial<OfferInput>): void => {
		for (const [name, value] of Object.entries(changes))
			form.setValue(name as Field, value, { shouldDirty: true });
		if (form.formState.isSubmitted) void form.trigger();
	};

	return {
		fill,
		onKindChange: ({ type, valueKind: chosen }) => {
			const before = valueKindOf(form.getValues());
			const valueKind = valueKindOf({ type, valueKind: chosen ?? before });
			fill({
				type,
				valueKind,
				// ₹100 must never turn into 100%.
				...(valueKind !== before && { value: null as never, maxDiscount: null }),
				// Fields that go out of view are emptied, so that a mistake in one cannot block the save.
				...(!switchesItself({ type }) && NO_SWITCH),
			});
		},
		onStartingPointChoose: async (point) => {
			const values = form.getValues();
			const typed = (Object.keys(values) as Field[]).filter(
				(field) =>
					field in scope || ![String(given.current[field]), ""].includes(String(values[field] ?? "")),
			);
			const { filled, lost } = fillFrom(point, values, typed);
			const losses = new Set(
				lost.map((field) => (field in NO_SWITCH ? "window and thresholds" : "discount")),
			);
			const isWanted =
				losses.size === 0 ||
				(await confirm({
					title: `Replace the ${[...losses].join(", ")} that you typed?`,
					message: `${point.name} is another type of offer. The rest of what you typed stays.`,
					confirmLabel: "Replace",
				}));
			if (!isWanted) return;
			Object.assign(given.current, filled);
			fill(filled);
		},
	};
};

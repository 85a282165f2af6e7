import { adjust, type AdjustmentKind, adjustmentOf, isPercent } from "@bus-console/domain/fares/adjustment";
import { MAX_FARE } from "@bus-console/domain/contract/fields";
import { formatPaise, formatRupees, ONE_RUPEE, toPaise } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Card } from "@/components/card.component";
import { ChoiceField } from "@/components/form/choice-field.component";
import { NumberField } from "@/components/form/number-field.component";

const LABELS: Record<AdjustmentKind, string> = {
	add_percent: "Add %",
	add_rupees: "Add ₹",
	less_percent: "Take off %",
	less_rupees: "Take off ₹",
	set: "Set standard fare",
};

interface Terms {
	adjustment: AdjustmentKind;
	value: number;
}

const exampleOf = (terms: Terms, standardFare: number): string | undefined => {
	if (!(terms.value > 0 && terms.value <= MAX_FARE)) return undefined;
	const standard = toPaise(standardFare);
	const fare = adjust(standard, adjustmentOf(terms), standard, ONE_RUPEE);
	const classes = terms.adjustment === "set" ? ", and class fares move in proportion" : "";
	return `The standard ${formatRupees(standardFare)} becomes ${formatPaise(fare)}${classes}`;
};

/** The amount and direction of a rule or bulk change. A phone's number pad has no minus, so the direction is a chip. */
export const AdjustmentFields = <Values extends Terms>({
	control: formControl,
	kinds,
	standardFare,
}: {
	control: Control<Values>;
	kinds: readonly AdjustmentKind[];
	standardFare?: number;
}): ReactElement => {
	const control = formControl as unknown as Control<Terms>;
	const [adjustment, value] = useWatch({ control, name: ["adjustment", "value"] });
	return (
		<Card title="By how much">
			<ChoiceField
				control={control}
				name="adjustment"
				label="Change"
				hideLabel
				options={kinds.map((kind) => ({ value: kind, label: LABELS[kind] }))}
			/>
			<NumberField
				control={control}
				name="value"
				{...(isPercent(adjustment) ? { label: "Percent", suffix: "%" } : { label: "Rupees", prefix: "₹" })}
				hint={standardFare === undefined ? undefined : exampleOf({ adjustment, value }, standardFare)}
			/>
		</Card>
	);
};

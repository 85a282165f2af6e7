import { wholeNumber } from "@bus-console/domain/contract/fields";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import { z } from "zod";

import { ChoiceField } from "@/components/form/choice-field.component";
import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { SwitchField } from "@/components/form/switch-field.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Text } from "@/components/text.component";
import { useEditor } from "@/scenes/shared/use-editor";

export interface FillTerms {
	lowest: number;
	roundTo: number;
	keepsEntered: boolean;
}

const ROUNDINGS = [1, 5, 10, 50].map((value) => ({ value, label: formatRupees(value) }));

interface FillSheetProps {
	standardFare: number;
	onFill(terms: FillTerms): void;
	onClose(): void;
}

export const FillByDistanceSheet = ({ standardFare, onFill, onClose }: FillSheetProps): ReactElement => {
	const roundTo = standardFare < 200 ? 1 : 10;
	const editor = useEditor({
		schema: z.object({
			lowest: wholeNumber(1, Math.floor(standardFare)),
			roundTo: z.number(),
			keepsEntered: z.boolean(),
		}),
		defaultValues: { lowest: Math.ceil(standardFare / 10 / roundTo) * roundTo, roundTo, keepsEntered: true },
		asksBeforeLeaving: false,
		save: async (terms) => onFill(terms),
		onSaved: onClose,
	});
	return (
		<Sheet
			title="Fill by distance"
			onClose={onClose}
			footer={<SaveBar editor={editor} label="Fill in the fares" />}
		>
			<Text tone="hint">
				{`Each ride between cities gets its share of the standard ${formatRupees(standardFare)}. You can change any of them before you save.`}
			</Text>
			<NumberField
				control={editor.control}
				name="lowest"
				label="Lowest fare"
				prefix="₹"
				inputMode="numeric"
			/>
			<ChoiceField control={editor.control} name="roundTo" label="Round to the nearest" options={ROUNDINGS} />
			<SwitchField control={editor.control} name="keepsEntered" label="Keep the fares already entered" />
		</Sheet>
	);
};

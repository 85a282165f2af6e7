import type { fareRuleInput } from "@bus-console/domain/contract/fare-schemas";
import { RULE_ADJUSTMENTS } from "@bus-console/domain/fares/adjustment";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import type { z } from "zod";

import { Card } from "@/components/card.component";
import { ChoiceField, type Option, optionsOf, WeekdaysField } from "@/components/form/choice-field.component";
import { MultiSelectField } from "@/components/form/select-field.component";
import { TextField } from "@/components/form/text-field.component";
import { Text } from "@/components/text.component";

import { AdjustmentFields } from "./adjustment-fields.component";
import { DateRangeFields } from "./date-range-fields.component";

const KINDS = optionsOf({ weekday: "Every week", dated: "On dates" });

interface RuleFormProps {
	control: Control<z.infer<typeof fareRuleInput>>;
	standardFare: number;
	/** For a new rule, which can be put on several routes at once. */
	routeOptions: Option<string>[] | undefined | false;
}

export const RuleForm = ({ control, standardFare, routeOptions }: RuleFormProps): ReactElement => {
	const isDated = useWatch({ control, name: "kind" }) === "dated";
	return (
		<>
			<Card title="When">
				<ChoiceField control={control} name="kind" label="When" hideLabel options={KINDS} />
				{isDated ? (
					<DateRangeFields control={control} />
				) : (
					<WeekdaysField control={control} name="weekdays" label="Weekdays" />
				)}
				<Text variant="caption" tone="hint">
					{isDated
						? "On these days it takes the place of a weekday rule, and of a longer dated rule."
						: "It goes by the day on which a trip leaves. A dated rule takes its place."}
				</Text>
				<TextField
					control={control}
					name="name"
					label="Name"
					placeholder="Optional"
					hint={`Shown in “Why this fare?”, such as ${isDated ? "Diwali" : "Weekend"}`}
				/>
			</Card>
			<AdjustmentFields control={control} kinds={RULE_ADJUSTMENTS} standardFare={standardFare} />
			{routeOptions !== false && (
				<Card>
					<MultiSelectField
						control={control}
						name="routeIds"
						label="Routes"
						options={routeOptions}
						hint="Add the return or other routes, and each gets its own copy"
					/>
				</Card>
			)}
		</>
	);
};

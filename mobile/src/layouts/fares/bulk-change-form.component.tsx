import type { bulkChangeInput } from "@bus-console/domain/contract/fare-schemas";
import { BULK_ADJUSTMENTS } from "@bus-console/domain/fares/adjustment";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { z } from "zod";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { type Option, WeekdaysField } from "@/components/form/choice-field.component";
import { MultiSelectField } from "@/components/form/select-field.component";
import { TextField } from "@/components/form/text-field.component";

import { AdjustmentFields } from "./adjustment-fields.component";
import { DateRangeFields } from "./date-range-fields.component";

interface BulkChangeFormProps {
	control: Control<z.infer<typeof bulkChangeInput>>;
	routeOptions: Option<string>[] | undefined;
	onAllRoutesPress(): void;
}

export const BulkChangeForm = ({
	control,
	routeOptions,
	onAllRoutesPress,
}: BulkChangeFormProps): ReactElement => (
	<>
		<Card
			title="Which trips"
			accessory={
				<Button
					label="All routes"
					appearance="ghost"
					size="small"
					disabled={!routeOptions}
					onPress={onAllRoutesPress}
				/>
			}
		>
			<MultiSelectField
				control={control}
				name="routeIds"
				label="Routes"
				options={routeOptions}
				emptyMessage="Add a route first."
			/>
			<DateRangeFields control={control} />
			<WeekdaysField control={control} name="weekdays" label="Only on" hint="Choose none for every day" />
		</Card>
		<AdjustmentFields control={control} kinds={BULK_ADJUSTMENTS} />
		<Card>
			<TextField
				control={control}
				name="name"
				label="Name"
				placeholder="Optional"
				hint="Shown in “Why this fare?”, such as Diesel surcharge. It comes on top of rules, and can be undone."
			/>
		</Card>
	</>
);

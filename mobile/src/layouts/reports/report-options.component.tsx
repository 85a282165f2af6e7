import type { Day } from "@bus-console/domain/calendar";
import type { FieldErrors } from "@bus-console/domain/contract/errors";
import {
	choosableColumns,
	GROUPINGS,
	REPORT_TYPES,
	REPORTS,
	type ReportShape,
} from "@bus-console/domain/reports/catalogue";
import { type ColumnKey, COLUMNS } from "@bus-console/domain/reports/columns";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { ChoiceChips } from "@/components/form/choice-field.component";
import { DateBox } from "@/components/form/date-field.component";
import { MultiSelectBox, SelectBox } from "@/components/form/select-field.component";
import { Columns } from "@/components/stack.component";

export interface ReportChoices extends ReportShape {
	from: Day | null;
	to: Day | null;
	columns: ColumnKey[];
}

interface ReportOptionsProps {
	choices: ReportChoices;
	errors: FieldErrors;
	onChange(change: Partial<ReportChoices>): void;
}

const TYPES = REPORT_TYPES.map((type) => ({ value: type, label: REPORTS[type].label }));

export const ReportOptions = ({ choices, errors, onChange }: ReportOptionsProps): ReactElement => (
	<Card>
		<ChoiceChips
			label="Report"
			hint={REPORTS[choices.type].note}
			options={TYPES}
			value={choices.type}
			onChange={(type) => onChange({ type })}
		/>
		<Columns minWidth={140}>
			<DateBox
				label="From"
				value={choices.from}
				error={errors.from}
				onChange={(from) => onChange({ from })}
			/>
			<DateBox label="To" value={choices.to} error={errors.to} onChange={(to) => onChange({ to })} />
			<SelectBox
				label="Group by"
				options={[
					{ value: undefined, label: "No groups" },
					...REPORTS[choices.type].groupings.map((value) => ({ value, label: GROUPINGS[value].label })),
				]}
				value={choices.groupBy}
				onChange={(groupBy) => onChange({ groupBy })}
			/>
			<MultiSelectBox
				label="Columns"
				options={choosableColumns(choices).map((value) => ({ value, label: COLUMNS[value].label }))}
				value={choices.columns}
				error={errors.columns}
				onChange={(columns) => onChange({ columns })}
			/>
		</Columns>
	</Card>
);

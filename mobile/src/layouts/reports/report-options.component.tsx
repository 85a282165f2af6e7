import { addDays, type Day } from "@bus-console/domain/calendar";
import type { FieldErrors } from "@bus-console/domain/contract/errors";
import { type DayRange, lastDays } from "@bus-console/domain/insights/periods";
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
import { ChoiceChips, FilterChips } from "@/components/form/choice-field.component";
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
	today: Day;
	onChange(change: Partial<ReportChoices>): void;
}

const TYPES = REPORT_TYPES.map((type) => ({ value: type, label: REPORTS[type].label }));

/** For counting the till, which is done every day. */
const TillDays = ({ choices, today, onChange }: Omit<ReportOptionsProps, "errors">): ReactElement => {
	const options = [
		{ label: "Today", value: lastDays(1, today) },
		{ label: "Yesterday", value: lastDays(1, addDays(today, -1)) },
		{ label: "Last 30 days", value: lastDays(30, today) },
	];
	const chosen = options.find(({ value }) => value.from === choices.from && value.to === choices.to);
	return <FilterChips<DayRange> label="Days" options={options} value={chosen?.value} onChange={onChange} />;
};

export const ReportOptions = ({ choices, errors, today, onChange }: ReportOptionsProps): ReactElement => (
	<Card>
		<ChoiceChips
			label="Report"
			hint={REPORTS[choices.type].note}
			options={TYPES}
			value={choices.type}
			onChange={(type) => onChange({ type })}
		/>
		{choices.type === "collections" && <TillDays choices={choices} today={today} onChange={onChange} />}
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

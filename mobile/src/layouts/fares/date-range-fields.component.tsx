import type { Day } from "@bus-console/domain/calendar";
import type { ReactElement } from "react";
import { type Control, type FieldValues, useWatch } from "react-hook-form";

import { DateField } from "@/components/form/date-field.component";
import { Columns } from "@/components/stack.component";

interface Dates extends FieldValues {
	from?: Day | null;
	to?: Day | null;
}

export const DateRangeFields = <Values extends Dates>(props: { control: Control<Values> }): ReactElement => {
	const control = props.control as unknown as Control<Dates>;
	const from = useWatch({ control, name: "from" });
	return (
		<Columns>
			<DateField control={control} name="from" label="First day" />
			<DateField control={control} name="to" label="Last day" from={from ?? undefined} />
		</Columns>
	);
};

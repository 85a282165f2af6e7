import { MAX_DURATION_MIN } from "@bus-console/domain/contract/routes";
import { clockAfter, offsetAtClock } from "@bus-console/domain/routes/typed-time";
import type { ReactElement } from "react";

import { TimeBox } from "@/components/form/date-field.component";
import { Columns, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { DurationBox } from "./duration-box.component";

interface StopTimeFieldsProps {
	offsetMin: number | null;
	departure: string;
	/** The time of the stop before, from which a clock time is counted on. */
	earliest: number;
	error: string | undefined;
	onChange(offsetMin: number | null): void;
	onSubmit(): void;
}

/** One time, in the two ways that operators think of it. */
export const StopTimeFields = (props: StopTimeFieldsProps): ReactElement => {
	const { offsetMin, departure, earliest, error, onChange, onSubmit } = props;
	const clock =
		offsetMin === null || !(offsetMin <= MAX_DURATION_MIN) ? null : clockAfter(departure, offsetMin);
	return (
		<Stack gap={4}>
			<Columns>
				<DurationBox
					label="Time from start"
					value={offsetMin}
					error={error}
					onChange={onChange}
					onSubmitEditing={onSubmit}
				/>
				<TimeBox
					label="Clock time"
					value={clock?.slice(0, 5)}
					onChange={(typed) => onChange(typed === null ? null : offsetAtClock(departure, typed, earliest))}
				/>
			</Columns>
			<Text variant="caption" tone="hint">
				{clock
					? `${clock} when the bus leaves at ${departure}.`
					: "Left empty, it is worked out from the distance."}
			</Text>
		</Stack>
	);
};

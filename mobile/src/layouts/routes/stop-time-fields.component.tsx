import { MAX_DURATION_MIN } from "@bus-console/domain/contract/routes";
import {
	clockAfter,
	clockAt,
	minutesBetweenClocks,
	offsetAtClock,
} from "@bus-console/domain/routes/typed-time";
import type { ReactElement } from "react";

import { TimeBox } from "@/components/form/date-field.component";
import { Columns, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { DurationBox } from "./duration-box.component";

interface StopTimeFieldsProps {
	offsetMin: number | null;
	departure: string;
	isFirst: boolean;
	/** When the bus leaves the stop before, from which a clock time is counted on. */
	earliest: number;
	/** The time that the stop had, which says its day on a route that runs for days. */
	openedOffsetMin: number | null;
	error: string | undefined;
	onChange(offsetMin: number | null): void;
	onSubmit(): void;
}

/** One time, in the two ways that operators think of it. The first stop has only a clock time, the departure. */
export const StopTimeFields = (props: StopTimeFieldsProps): ReactElement => {
	const { offsetMin, departure, earliest, openedOffsetMin, error, onChange, onSubmit } = props;
	const known = offsetMin !== null && offsetMin <= MAX_DURATION_MIN ? offsetMin : undefined;
	const clock = known === undefined ? null : clockAt(departure, known);
	if (props.isFirst) {
		return (
			<TimeBox
				label="Clock time"
				hint="The first stop's time is the route's usual departure."
				value={clock}
				onChange={(typed) => onChange(typed === null ? null : minutesBetweenClocks(departure, typed))}
			/>
		);
	}
	return (
		<Stack gap={4}>
			<Columns>
				<DurationBox
					label="Time from start"
					value={(offsetMin ?? 0) < 0 ? null : offsetMin}
					error={error}
					onChange={onChange}
					onSubmitEditing={onSubmit}
				/>
				<TimeBox
					label="Clock time"
					value={clock}
					onChange={(typed) =>
						onChange(
							typed === null ? null : offsetAtClock(departure, typed, earliest, openedOffsetMin ?? earliest),
						)
					}
				/>
			</Columns>
			{(known ?? 0) >= 0 && (
				<Text variant="caption" tone="hint">
					{known === undefined
						? "Left empty, it is worked out from the distance."
						: `Arrives ${clockAfter(departure, known)} when the bus leaves at ${departure}.`}
				</Text>
			)}
		</Stack>
	);
};

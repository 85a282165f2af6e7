import { addDays, type Day } from "@bus-console/domain/calendar";
import { TRIP_STATE_LABELS, type TripState } from "@bus-console/domain/contract/trips";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { DayChip } from "@/components/calendar/day-chip.component";
import { FilterChips, type Option, optionsOf } from "@/components/form/choice-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { ListFilters } from "@/components/list-filters.component";
import { Columns, Row, Stack } from "@/components/stack.component";
import { useIsWide } from "@/components/theme";

export interface TripChoice {
	date?: Day;
	/** Without a `date`: the first day to list. */
	from?: Day;
	state?: TripState;
	routeId?: string;
	busId?: string;
	driverMemberId?: string;
}

const SELECTS = [
	{ name: "routeId", label: "Route", all: "All routes" },
	{ name: "busId", label: "Bus", all: "All buses" },
	{ name: "driverMemberId", label: "Driver", all: "All drivers" },
] as const;

interface TripFiltersProps {
	choice: TripChoice;
	today: Day;
	options: Record<(typeof SELECTS)[number]["name"], Option<string>[] | undefined>;
	onChange(change: TripChoice): void;
}

const STATES = [{ value: undefined, label: "All" }, ...optionsOf(TRIP_STATE_LABELS)];

export const TripFilters = ({ choice, today, options, onChange }: TripFiltersProps): ReactElement => {
	const { date, from, state } = choice;
	const isWide = useIsWide();
	const days = [
		{ value: undefined, label: state ? "Any day" : "Upcoming" },
		{ value: today, label: "Today" },
		{ value: addDays(today, 1), label: "Tomorrow" },
	];
	const otherDay = from ?? (days.some(({ value }) => value === date) ? undefined : date);

	return (
		<Stack gap={0}>
			<ListFilters gap={0}>
				<Row gap={6}>
					<Stack grow>
						<FilterChips<Day | undefined>
							label="Day"
							options={days}
							value={from ? null : date}
							onChange={(value) => onChange({ date: value, from: undefined })}
						/>
					</Stack>
					<DayChip
						name="Show trips leaving on"
						prefix={from ? "From " : ""}
						value={otherDay}
						onChange={(day) => onChange({ date: day, from: undefined })}
					/>
				</Row>
				<FilterChips<TripState | undefined>
					label="State"
					options={STATES}
					value={state}
					onChange={(value) => onChange({ state: value })}
				/>
			</ListFilters>
			<Stack style={styles.selects}>
				<Columns minWidth={108} gap={6}>
					{SELECTS.map(
						({ name, label, all }) =>
							((options[name]?.length ?? 0) > 1 || choice[name] !== undefined) && (
								<SelectBox<string | undefined>
									key={name}
									label={label}
									hideLabel
									options={[{ value: undefined, label: all }, ...(options[name] ?? [])]}
									// "All drivers" does not fit a third of a phone.
									value={choice[name] ?? (isWide ? undefined : null)}
									placeholder={label}
									onChange={(value) => onChange({ [name]: value })}
								/>
							),
					)}
				</Columns>
			</Stack>
		</Stack>
	);
};

const styles = StyleSheet.create({ selects: { marginTop: 4 } });

import { WEEKDAY_NAMES } from "@bus-console/domain/calendar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "../chip.component";
import { asField, FieldFrame, type InputProps } from "./field.component";

export interface Option<Value> {
	value: Value;
	label: string;
	detail?: string;
	/** Why it may be a poor choice. */
	warning?: string;
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
	Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));

export const toggled = <Value,>(values: readonly Value[], value: Value): Value[] =>
	values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export interface ChoiceProps<Value> extends InputProps<Value> {
	options: readonly Option<Value>[];
}

const radios = <Value,>({ options, value, onChange }: ChoiceProps<Value>): ReactNode =>
	options.map((option) => (
		<Chip
			key={option.label}
			role="radio"
			label={option.label}
			isSelected={option.value === value}
			onPress={() => onChange(option.value)}
		/>
	));

/** One of a few. */
export const ChoiceChips = <Value,>(props: ChoiceProps<Value>): ReactElement => (
	<FieldFrame {...props}>
		<View accessibilityRole="radiogroup" accessibilityLabel={props.label} style={[styles.chips, styles.wrap]}>
			{radios(props)}
		</View>
	</FieldFrame>
);

/** One of a few, on a single line that scrolls: a list's filter, or tabs inside a screen. */
export const FilterChips = <Value,>(props: ChoiceProps<Value>): ReactElement => (
	<ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.line}>
		<View accessibilityRole="radiogroup" accessibilityLabel={props.label} style={styles.chips}>
			{radios(props)}
		</View>
	</ScrollView>
);

/** Any of a few. */
export const MultiChoiceChips = <Value,>({
	options,
	value,
	onChange,
	...frame
}: InputProps<Value[]> & { options: readonly Option<Value>[] }): ReactElement => (
	<FieldFrame {...frame}>
		<View style={[styles.chips, styles.wrap]}>
			{options.map((option) => (
				<Chip
					key={option.label}
					role="checkbox"
					label={option.label}
					accessibilityLabel={option.detail}
					isSelected={value?.includes(option.value)}
					onPress={() => onChange(toggled(value ?? [], option.value))}
				/>
			))}
		</View>
	</FieldFrame>
);

const WEEKDAYS = ([1, 2, 3, 4, 5, 6, 0] as const).map((value) => ({
	value: value as number,
	label: WEEKDAY_NAMES[value].slice(0, 3),
	detail: WEEKDAY_NAMES[value],
}));

export const WeekdayChips = (props: InputProps<number[]>): ReactElement => (
	<MultiChoiceChips {...props} options={WEEKDAYS} />
);

export const ChoiceField = asField(ChoiceChips<unknown>);
export const MultiChoiceField = asField(MultiChoiceChips<unknown>);
export const WeekdaysField = asField(WeekdayChips);

const styles = StyleSheet.create({
	chips: { flexDirection: "row", columnGap: 8 },
	wrap: { flexWrap: "wrap" },
	line: { flexGrow: 0, flexShrink: 0 },
});

import { foldName } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { Button } from "../button.component";
import { Icon } from "../icon.component";
import { ListRow } from "../list-row.component";
import { Sheet } from "../sheet/sheet.component";
import { Columns, Stack } from "../stack.component";
import { Loading } from "../states.component";
import { Text } from "../text.component";
import { Touchable } from "../touchable.component";
import { type Option, toggled } from "./choice-field.component";
import { asField, type InputProps } from "./field.component";
import { PickerBox } from "./picker-box.component";
import { SearchBox } from "./search-box.component";

const SEARCH_FROM = 8;
const MOST_SHOWN = 60;

interface SelectOptions<Value> {
	/** Undefined while loading. */
	options: readonly Option<Value>[] | undefined;
	placeholder?: string;
	/** What to do when there is nothing to choose. */
	emptyMessage?: string;
}

interface OptionListProps<Value> extends SelectOptions<Value> {
	role: "radio" | "checkbox";
	chosen: readonly (Value | null | undefined)[];
	onOptionPress(value: Value): void;
}

const OptionList = <Value,>({
	options,
	role,
	chosen,
	onOptionPress,
	emptyMessage = "There is nothing to choose yet.",
}: OptionListProps<Value>): ReactElement => {
	const [search, setSearch] = useState("");
	if (!options) return <Loading />;
	const matches = options.filter(({ label, detail = "" }) =>
		foldName(label + detail).includes(foldName(search)),
	);
	const icons =
		role === "radio"
			? (["radio-button-on", "radio-button-off"] as const)
			: (["checkbox", "square-outline"] as const);
	return (
		<Stack gap={6}>
			{options.length >= SEARCH_FROM && <SearchBox label="Search" value={search} onChange={setSearch} />}
			{matches.slice(0, MOST_SHOWN).map(({ value, label, detail, warning }) => (
				<Touchable
					key={String(value)}
					accessibilityRole={role}
					aria-checked={chosen.includes(value)}
					onPress={() => onOptionPress(value)}
				>
					<ListRow
						label={label}
						detail={detail}
						accessory={<Icon name={icons[chosen.includes(value) ? 0 : 1]} tone="primary" />}
					/>
					{warning ? (
						<Text variant="label" tone="warning">
							{warning}
						</Text>
					) : null}
				</Touchable>
			))}
			{matches.length === 0 && (
				<Text tone="hint">{options.length === 0 ? emptyMessage : "Nothing matches."}</Text>
			)}
			{matches.length > MOST_SHOWN && (
				<Text tone="hint">Search to see the other {matches.length - MOST_SHOWN}.</Text>
			)}
		</Stack>
	);
};

/** One of many, in a sheet with search. */
export const SelectBox = <Value,>({
	value,
	onChange,
	options,
	emptyMessage,
	...box
}: InputProps<Value> & SelectOptions<Value>): ReactElement => {
	const [isOpen, setIsOpen] = useState(false);
	const onOptionPress = (chosen: Value): void => {
		setIsOpen(false);
		onChange(chosen);
	};
	return (
		<>
			<PickerBox
				{...box}
				shown={options?.find((option) => option.value === value)?.label}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet title={box.label} onClose={() => setIsOpen(false)}>
					<OptionList
						role="radio"
						options={options}
						emptyMessage={emptyMessage}
						chosen={[value]}
						onOptionPress={onOptionPress}
					/>
				</Sheet>
			)}
		</>
	);
};

/** Any of many. */
export const MultiSelectBox = <Value,>({
	value,
	onChange,
	options,
	emptyMessage,
	...box
}: InputProps<Value[]> & SelectOptions<Value>): ReactElement => {
	const [isOpen, setIsOpen] = useState(false);
	const chosen = value ?? [];
	const labels = options?.filter((option) => chosen.includes(option.value)).map((option) => option.label);
	const close = (): void => setIsOpen(false);
	return (
		<>
			<PickerBox
				{...box}
				shown={chosen.length > 2 ? `${chosen.length} chosen` : labels?.join(", ") || undefined}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet
					title={box.label}
					onClose={close}
					footer={
						<Columns minWidth={120}>
							<Button
								label="Clear"
								appearance="outline"
								disabled={chosen.length === 0}
								onPress={() => onChange([])}
							/>
							<Button label="Done" onPress={close} />
						</Columns>
					}
				>
					<OptionList
						role="checkbox"
						options={options}
						emptyMessage={emptyMessage}
						chosen={chosen}
						onOptionPress={(option) => onChange(toggled(chosen, option))}
					/>
				</Sheet>
			)}
		</>
	);
};

export const SelectField = asField(SelectBox<unknown>);
export const MultiSelectField = asField(MultiSelectBox<unknown>);

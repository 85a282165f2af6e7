import { type ReactElement, useEffect, useState } from "react";

import { TextBox } from "./text-field.component";

/** The value once it has stopped changing, for searches and previews. */
export const useSettled = <Value,>(value: Value, delayMs = 250): Value => {
	const [settled, setSettled] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(value), delayMs);
		return () => clearTimeout(timer);
	}, [value, delayMs]);
	return settled;
};

export const SearchBox = (props: {
	label: string;
	value: string;
	onChange(value: string): void;
	autoFocus?: boolean;
}): ReactElement => (
	<TextBox
		{...props}
		hideLabel
		icon="search-outline"
		placeholder={props.label}
		inputMode="search"
		autoCorrect={false}
		autoCapitalize="none"
		maxLength={80}
	/>
);

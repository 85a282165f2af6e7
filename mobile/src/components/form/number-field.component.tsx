import { parseTypedNumber } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { asField, type InputProps } from "./field.component";
import { TextBox, type TextBoxProps } from "./text-field.component";

export interface NumberBoxProps
	extends InputProps<number, number | null>, Omit<TextBoxProps, "value" | "onChange"> {
	/** For other spellings, such as durations. `parse` gives NaN for what it cannot read. */
	parse?(typed: string): number;
	format?(value: number): string;
}

/** Empty is null and unreadable is NaN, so the form's schema gives the message. What was typed stays as typed. */
export const NumberBox = ({
	value,
	onChange,
	parse = parseTypedNumber,
	format = String,
	...props
}: NumberBoxProps): ReactElement => {
	const [typed, setTyped] = useState<{ text: string; value: number | null }>();
	const current = value ?? null;
	const formatted = current === null || Number.isNaN(current) ? "" : format(current);
	const onTextChange = (text: string): void => {
		const parsed = text.trim() === "" ? null : parse(text);
		setTyped({ text, value: parsed });
		onChange(parsed);
	};
	return (
		<TextBox
			inputMode="decimal"
			{...props}
			value={typed && Object.is(typed.value, current) ? typed.text : formatted}
			onChange={onTextChange}
		/>
	);
};

export const NumberField = asField(NumberBox);

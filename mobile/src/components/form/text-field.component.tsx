import { type ReactElement, type Ref, useState } from "react";
import { Platform, StyleSheet, type TextInputProps } from "react-native";

import { Icon, type IconName } from "../icon.component";
import { Input } from "../kitten";
import { font, Text } from "../text.component";
import { useStyles } from "../theme";
import { asField, boxStyles, FieldFrame, type InputProps } from "./field.component";

const IS_WEB = Platform.OS === "web";

export interface TextBoxProps
	extends InputProps<string>, Omit<TextInputProps, "value" | "onChange" | "style"> {
	icon?: IconName;
	prefix?: string;
	suffix?: string;
	ref?: Ref<Input>;
}

export const TextBox = ({
	label,
	hideLabel,
	hint,
	error,
	value,
	onChange,
	icon,
	prefix,
	suffix,
	onFocus,
	onBlur,
	selectTextOnFocus,
	...props
}: TextBoxProps): ReactElement => {
	const box = useStyles(boxStyles);
	const [isFocused, setIsFocused] = useState(false);
	const affix = (text: string | undefined): ReactElement => <Text tone="hint">{text}</Text>;
	return (
		<FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
			<Input
				accessibilityLabel={label}
				aria-invalid={Boolean(error)}
				{...props}
				value={value ?? ""}
				onChangeText={onChange}
				selectTextOnFocus={selectTextOnFocus && !IS_WEB}
				onFocus={(event) => {
					// react-native-web selects after a timer, by when a quick typist's first digit is in the box, and is lost.
					if (selectTextOnFocus && IS_WEB) (event.target as unknown as { select(): void }).select();
					setIsFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setIsFocused(false);
					onBlur?.(event);
				}}
				accessoryLeft={() => (icon ? <Icon name={icon} tone="hint" size={20} /> : affix(prefix))}
				accessoryRight={() => affix(suffix)}
				style={[box.box, isFocused && box.focused, Boolean(error) && box.invalid]}
				textStyle={[styles.text, props.multiline && styles.lines]}
			/>
		</FieldFrame>
	);
};

export const TextField = asField(TextBox);

const styles = StyleSheet.create({
	// The negative margin lets the text take touches over the padding that UI Kitten adds.
	text: {
		...font("regular"),
		fontSize: 16,
		flexBasis: 0,
		minWidth: 0,
		minHeight: 46,
		marginHorizontal: 4,
		marginVertical: -7,
		// A browser draws its "auto" ring even at no width; the box shows focus instead.
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	lines: { minHeight: 104, paddingTop: 12, textAlignVertical: "top" },
});

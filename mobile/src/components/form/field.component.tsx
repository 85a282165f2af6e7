import type { ComponentType, ReactElement, ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { Stack } from "../stack.component";
import { Text } from "../text.component";
import { createStyles, RADIUS } from "../theme";
import { type FieldWords, noteField } from "./field-labels";

export interface FieldFrameProps {
	label: string;
	/** For filters and table cells, where the place says what it is. Screen readers still hear the label. */
	hideLabel?: boolean;
	hint?: string;
	error?: string;
}

export interface InputProps<Value, Changed = Value> extends FieldFrameProps {
	value: Value | null | undefined;
	onChange(value: Changed): void;
}

/** The label above, and the error or hint below. */
export const FieldFrame = ({
	label,
	hideLabel,
	hint,
	error,
	children,
}: FieldFrameProps & { children: ReactNode }): ReactElement => (
	<Stack gap={4}>
		{!hideLabel && (
			<Text variant="label" tone="hint">
				{label}
			</Text>
		)}
		{children}
		{error ? (
			<Text accessibilityRole="alert" variant="caption" tone="danger">
				{error}
			</Text>
		) : null}
		{hint && !error ? (
			<Text variant="caption" tone="hint">
				{hint}
			</Text>
		) : null}
	</Stack>
);

interface Binding<Values extends FieldValues, Output> {
	control: Control<Values, unknown, Output>;
	name: FieldPath<Values>;
}

/** Turns an input (`value`, `onChange`) into a field of a form (`control`, `name`). */
export const asField =
	<Props extends InputProps<unknown, never>>(
		Input: ComponentType<Props>,
		words?: Pick<FieldWords, "format">,
	) =>
	<Values extends FieldValues, Output>({
		control,
		name,
		wordError = (error) => error,
		...props
	}: Binding<Values, Output> & { wordError?(error: string): string } & Omit<
			Props,
			"value" | "onChange" | "error"
		>): ReactElement => {
		const { field, fieldState } = useController({ control, name });
		noteField(control, name, { ...words, ...props });
		return (
			<Input
				// A text box takes the focus when it is the first that is wrong.
				ref={field.ref}
				{...(props as unknown as Props)}
				value={field.value}
				onChange={field.onChange}
				error={fieldState.error?.message && wordError(fieldState.error.message)}
			/>
		);
	};

/** The box that every kind of input shares. */
export const boxStyles = createStyles({
	box: {
		minHeight: 48,
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: "border-control",
		backgroundColor: "background-basic-color-1",
	},
	focused: { borderColor: "text-primary-color", backgroundColor: "tint-primary" },
	invalid: { borderColor: "text-danger-color" },
	pressable: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: 12,
		paddingVertical: 6,
	},
});

import { type ReactElement, useContext, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Badge } from "./chip.component";
import { Icon, type IconName } from "./icon.component";
import { Button as KittenButton } from "./kitten";
import { OfflineContext } from "./offline.context";
import { Row } from "./stack.component";
import { Text } from "./text.component";
import { textColor, type Tone, TOUCH_SIZE, useColors } from "./theme";
import { Touchable } from "./touchable.component";

export interface Action {
	label: string;
	icon?: IconName;
	/** While a promise that this returns is pending, the control is busy and ignores presses. */
	onPress(): unknown;
	/** It changes data, so it is switched off while offline. */
	edits?: boolean;
	disabled?: boolean;
	/** A count of things waiting, shown on an icon button. */
	badge?: number;
	tone?: "primary" | "danger" | "success";
}

export const useIsDisabled = ({ edits, disabled }: Pick<Action, "edits" | "disabled">): boolean =>
	Boolean((useContext(OfflineContext) && edits) || disabled);

interface ButtonProps extends Action {
	appearance?: "filled" | "outline" | "ghost";
	size?: "small" | "medium" | "giant";
	isBusy?: boolean;
	accessibilityLabel?: string;
}

type LabelProps = Pick<ButtonProps, "label" | "icon" | "size" | "isBusy"> & { tone: Tone };

/** Given as a function, UI Kitten would make this anew at each render, and a browser drops a click on what has gone. */
const Label = ({ label, icon, size, isBusy, tone }: LabelProps): ReactElement => {
	const color = useColors();
	return (
		<Row style={styles.content}>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={color(textColor(tone))} />
			) : (
				icon && <Icon name={icon} tone={tone} size={20} />
			)}
			<Text variant={size === "giant" ? "title" : "strong"} tone={tone} style={styles.label}>
				{label}
			</Text>
		</Row>
	);
};

export const Button = (props: ButtonProps): ReactElement => {
	const { label, icon, onPress, tone = "primary", appearance = "filled", size = "medium" } = props;
	const [isPending, setIsPending] = useState(false);
	const isDisabled = useIsDisabled(props);
	const isBusy = isPending || props.isBusy;
	const enabledTone = appearance === "filled" ? "control" : tone;
	const labelTone = isDisabled ? "hint" : enabledTone;

	const onButtonPress = (): void => {
		const result = isBusy ? undefined : onPress();
		if (!(result instanceof Promise)) return;
		setIsPending(true);
		void result.finally(() => setIsPending(false));
	};

	return (
		<KittenButton
			// UI Kitten keeps its pressed or focused colours on a button that is disabled in that state.
			key={String(isDisabled)}
			accessibilityRole="button"
			accessibilityLabel={props.accessibilityLabel ?? label}
			aria-busy={isBusy}
			status={tone}
			appearance={appearance}
			disabled={isDisabled}
			onPress={onButtonPress}
			style={[styles.pill, styles[size]]}
		>
			<Label label={label} icon={icon} size={size} isBusy={isBusy} tone={labelTone as Tone} />
		</KittenButton>
	);
};

export const IconButton = (action: Action & { icon: IconName }): ReactElement => (
	<Touchable
		accessibilityLabel={action.label}
		disabled={useIsDisabled(action)}
		onPress={() => action.onPress()}
		style={styles.iconButton}
	>
		<Icon name={action.icon} tone={action.tone ?? "primary"} size={24} />
		<View style={styles.badge}>
			<Badge count={action.badge} />
		</View>
	</Touchable>
);

const styles = StyleSheet.create({
	pill: { borderRadius: 999, paddingVertical: 6 },
	small: { minHeight: TOUCH_SIZE, paddingHorizontal: 14 },
	medium: { minHeight: 48, paddingHorizontal: 20 },
	giant: { minHeight: 64, paddingHorizontal: 24 },
	content: { flexShrink: 1 },
	label: { flexShrink: 1, textAlign: "center" },
	badge: { position: "absolute", top: 2, right: 0 },
	iconButton: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});

import type { ReactElement } from "react";

import { Icon, type IconName } from "../icon.component";
import { Stack } from "../stack.component";
import { Text } from "../text.component";
import { useStyles } from "../theme";
import { Touchable } from "../touchable.component";
import { boxStyles, FieldFrame, type FieldFrameProps } from "./field.component";

interface PickerBoxProps extends FieldFrameProps {
	shown: string | undefined;
	placeholder?: string;
	icon?: IconName;
	onPress(): void;
}

/** Looks like a text box, and opens a picker. */
export const PickerBox = ({
	shown,
	placeholder = "Choose",
	icon = "chevron-down",
	onPress,
	...frame
}: PickerBoxProps): ReactElement => {
	const box = useStyles(boxStyles);
	return (
		<FieldFrame {...frame}>
			<Touchable
				accessibilityLabel={`${frame.label}: ${shown ?? placeholder}`}
				onPress={onPress}
				style={[box.box, box.pressable, Boolean(frame.error) && box.invalid]}
			>
				<Stack grow>
					<Text tone={shown ? "basic" : "hint"} numberOfLines={2}>
						{shown ?? placeholder}
					</Text>
				</Stack>
				<Icon name={icon} tone="hint" size={18} />
			</Touchable>
		</FieldFrame>
	);
};

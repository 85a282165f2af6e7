import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsDisabled } from "../button.component";
import { ListRow } from "../list-row.component";
import { createStyles, useStyles } from "../theme";
import { Touchable } from "../touchable.component";
import { asField, FieldFrame, type InputProps } from "./field.component";

/** The whole row is the switch, so it is easy to hit and works from the keyboard. */
export const SwitchRow = ({
	label,
	hint,
	error,
	value,
	onChange,
	edits,
}: InputProps<boolean> & { edits?: boolean }): ReactElement => {
	const styles = useStyles(themedStyles);
	const track = (
		<View style={[styles.track, value && styles.on]}>
			<View style={styles.thumb} />
		</View>
	);
	return (
		<FieldFrame label={label} hideLabel error={error}>
			<Touchable
				accessibilityRole="switch"
				accessibilityLabel={label}
				aria-checked={Boolean(value)}
				disabled={useIsDisabled({ edits })}
				onPress={() => onChange(!value)}
			>
				<ListRow label={label} detail={hint} accessory={track} />
			</Touchable>
		</FieldFrame>
	);
};

export const SwitchField = asField(SwitchRow);

const themedStyles = createStyles({
	track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: "border-control" },
	on: { alignItems: "flex-end", backgroundColor: "color-primary-500" },
	thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: "text-control-color" },
});

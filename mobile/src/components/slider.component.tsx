import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TOUCH_SIZE, useColors } from "./theme";

export interface SliderProps {
	label: string;
	/** A whole number from 0 to `max`. */
	value: number;
	max: number;
	/** The value in words, for screen readers. */
	valueText: string;
	onChange(value: number): void;
}

export const Slider = ({ label, value, max, valueText, onChange }: SliderProps): ReactElement => {
	const color = useColors();
	return (
		<NativeSlider
			accessibilityLabel={label}
			accessibilityValue={{ text: valueText }}
			value={value}
			minimumValue={0}
			maximumValue={max}
			step={1}
			tapToSeek
			onValueChange={onChange}
			thumbTintColor={color("text-primary-color")}
			minimumTrackTintColor={color("text-primary-color")}
			maximumTrackTintColor={color("border-control")}
			style={styles.slider}
		/>
	);
};

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });

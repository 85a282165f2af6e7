import type { ReactElement } from "react";

import type { SliderProps } from "./slider.component";
import { TOUCH_SIZE, useColors } from "./theme";

/** The browser's own, since the library's web slider ignores the keyboard. */
export const Slider = ({ label, value, max, valueText, onChange }: SliderProps): ReactElement => (
	<input
		type="range"
		aria-label={label}
		aria-valuetext={valueText}
		min={0}
		max={max}
		value={value}
		onChange={(event) => onChange(event.target.valueAsNumber)}
		style={{ width: "100%", height: TOUCH_SIZE, margin: 0, accentColor: useColors()("text-primary-color") }}
	/>
);

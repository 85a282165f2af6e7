import type { CSSProperties, ReactElement } from "react";

import { font } from "../text.component";
import { useColors, useStyles } from "../theme";
import { boxStyles, FieldFrame } from "./field.component";
import type { MomentBoxProps } from "./moment-box.component";

export const MomentBox = ({ mode, from, value, onChange, ...frame }: MomentBoxProps): ReactElement => {
	const { box, invalid } = useStyles(boxStyles);
	const style = {
		...box,
		...(frame.error && invalid),
		...font("regular"),
		color: useColors()("text-basic-color"),
	} as CSSProperties;
	return (
		<FieldFrame {...frame}>
			<input
				type={mode}
				aria-label={frame.label}
				aria-invalid={Boolean(frame.error)}
				min={from}
				max={mode === "date" ? "2199-12-31" : undefined}
				value={value ?? ""}
				onChange={(event) => onChange(event.target.value || null)}
				style={{
					...style,
					borderStyle: "solid",
					boxSizing: "border-box",
					width: "100%",
					padding: "0 12px",
					fontSize: 16,
				}}
			/>
		</FieldFrame>
	);
};

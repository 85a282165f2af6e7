import { formatDay } from "@bus-console/domain/calendar";
import type { ReactElement } from "react";

import { asField } from "./field.component";
import { MomentBox, type MomentBoxProps } from "./moment-box.component";

export const DateBox = (props: Omit<MomentBoxProps, "mode">): ReactElement => (
	<MomentBox {...props} mode="date" />
);
export const TimeBox = (props: Omit<MomentBoxProps, "mode" | "from">): ReactElement => (
	<MomentBox {...props} mode="time" />
);

export const DateField = asField(DateBox, { format: formatDay });
export const TimeField = asField(TimeBox);

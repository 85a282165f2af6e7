import { formatDuration } from "@bus-console/domain/calendar";
import { parseDuration } from "@bus-console/domain/routes/typed-time";
import type { ReactElement } from "react";

import { asField } from "@/components/form/field.component";
import { NumberBox, type NumberBoxProps } from "@/components/form/number-field.component";

/** Minutes, typed as 90, 1:30 or 1h 30m. A number pad has no colon and no letters, so it has the full keyboard. */
export const DurationBox = (props: NumberBoxProps): ReactElement => (
	<NumberBox
		parse={parseDuration}
		format={formatDuration}
		inputMode="text"
		placeholder="h:mm"
		autoCorrect={false}
		autoCapitalize="none"
		maxLength={20}
		{...props}
	/>
);

export const DurationField = asField(DurationBox);

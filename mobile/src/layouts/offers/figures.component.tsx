import type { ReactElement } from "react";

import { Columns, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

/** A few numbers side by side, each over its name. */
export const Figures = ({ figures }: { figures: Record<string, string> }): ReactElement => (
	<Columns minWidth={92} gap={8}>
		{Object.entries(figures).map(([label, value]) => (
			<Stack key={label} gap={0} accessible role="group" accessibilityLabel={`${label}: ${value}`}>
				<Text variant="title">{value}</Text>
				<Text variant="caption" tone="hint">
					{label}
				</Text>
			</Stack>
		))}
	</Columns>
);

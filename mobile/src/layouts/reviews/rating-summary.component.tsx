import type { ReviewSummary } from "@bus-console/domain/contract/reviews";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { Stars } from "./stars.component";

export const RatingSummary = ({
	summary: { average, count },
	isOneRoute,
}: {
	summary: ReviewSummary;
	isOneRoute: boolean;
}): ReactElement | null =>
	average === null ? null : (
		<Card>
			<Row gap={16}>
				<Text variant="figure">{average.toFixed(1)}</Text>
				<Stack grow gap={2}>
					<Stars rating={average} />
					<Text variant="caption" tone="hint">
						Average of {countOf(count, "review")} on {isOneRoute ? "this route" : "all routes"}
					</Text>
				</Stack>
			</Row>
		</Card>
	);

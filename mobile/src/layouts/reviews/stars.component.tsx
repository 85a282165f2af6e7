import { TOP_RATING } from "@bus-console/domain/contract/reviews";
import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/icon.component";
import { Row } from "@/components/stack.component";

const iconFor = (filled: number): IconName => {
	if (filled >= 0.75) return "star";
	return filled >= 0.25 ? "star-half" : "star-outline";
};

export const Stars = ({ rating }: { rating: number }): ReactElement => (
	<Row
		gap={2}
		accessible
		accessibilityRole="image"
		accessibilityLabel={`${rating} out of ${TOP_RATING} stars`}
	>
		{Array.from({ length: TOP_RATING }, (_, index) => (
			<Icon key={index} name={iconFor(rating - index)} tone="warning" size={18} />
		))}
	</Row>
);

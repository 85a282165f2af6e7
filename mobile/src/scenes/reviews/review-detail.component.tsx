import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { type ReactElement, useEffect } from "react";

import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { ReviewCard } from "@/layouts/reviews/review-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useQuery } from "@/store/use-query";

import { useNewlyRead } from "./use-newly-read";
import { useReviewActions } from "./use-review-actions";

export const ReviewDetailScene = ({ navigation, route }: SceneProps<"ReviewDetail">): ReactElement => {
	const query = useQuery(reviewEndpoints.read, { id: route.params.id });
	const { isNew, onSeen } = useNewlyRead();
	const { actions, sheet } = useReviewActions();
	useEffect(() => query.data && onSeen([query.data]));
	return (
		<LoadedScreen title="Review" query={query}>
			{(review) => (
				<Screen title="Review">
					<ReviewCard review={review} isNew={isNew(review)} {...actions} />
					<Card>
						<ListRow
							label="Open the trip"
							icon="bus-outline"
							onPress={() => navigation.navigate("TripDetail", { id: review.tripId })}
						/>
					</Card>
					{sheet}
				</Screen>
			)}
		</LoadedScreen>
	);
};

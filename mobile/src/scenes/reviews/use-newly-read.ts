import { type Review, reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { callApi } from "@/services/api-client.service";

/** A cached list still calls a review unread after it was marked, so this outlives the screen. */
const markedVersions = new Set<string>();

const versionOf = ({ id, updatedAt }: Review): string => `${id} ${updatedAt}`;
const isUnread = (review: Review): boolean => !review.read && !markedVersions.has(versionOf(review));

interface NewlyRead {
	/** Unread when this visit began, so that it still stands out once it is marked. */
	isNew(review: Review): boolean;
	/** Marks these as read. */
	onSeen(reviews: Review[]): void;
}

export const useNewlyRead = (): NewlyRead => {
	const [seenOnThisVisit] = useState(() => new Set<string>());
	const isInView = useIsFocused();
	return {
		isNew: (review) => isUnread(review) || seenOnThisVisit.has(review.id),
		onSeen: (reviews) => {
			const unread = reviews.filter(isUnread);
			if (!isInView || unread.length === 0) return;
			for (const review of unread) {
				seenOnThisVisit.add(review.id);
				markedVersions.add(versionOf(review));
			}
			// Offline they stay unread, and are marked when they are next seen.
			callApi(reviewEndpoints.markRead, { body: { ids: unread.map(({ id }) => id) } }).catch(() =>
				unread.forEach((review) => markedVersions.delete(versionOf(review))),
			);
		},
	};
};

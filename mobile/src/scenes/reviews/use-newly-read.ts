import { MAX_READ_AT_ONCE, type Review, reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { callApi } from "@/services/api-client.service";

/** Marks the listed reviews as read, and tells which were unread on this visit so that they still stand out. */
export const useNewlyRead = (reviews: Review[] | undefined): ((review: Review) => boolean) => {
	const marked = useRef(new Set<string>()).current;
	const isInView = useIsFocused();
	useEffect(() => {
		const unread = (reviews ?? []).filter(({ id, read }) => !read && !marked.has(id));
		const ids = unread.slice(0, MAX_READ_AT_ONCE).map(({ id }) => id);
		if (!isInView || ids.length === 0) return;
		ids.forEach((id) => marked.add(id));
		// Offline they stay unread, and are marked when the list is next read.
		callApi(reviewEndpoints.markRead, { body: { ids } }).catch(() => ids.forEach((id) => marked.delete(id)));
	}, [reviews, isInView, marked]);
	return ({ id, read }) => !read || marked.has(id);
};

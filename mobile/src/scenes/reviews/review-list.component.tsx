import { toIso } from "@bus-console/domain/calendar";
import { reviewEndpoints, TOP_RATING } from "@bus-console/domain/contract/reviews";
import { routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { attempt } from "@/components/flash.component";
import { FilterChips, optionsOf } from "@/components/form/choice-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Columns } from "@/components/stack.component";
import { RatingSummary } from "@/layouts/reviews/rating-summary.component";
import { ReviewCard } from "@/layouts/reviews/review-card.component";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery, useWholeList } from "@/store/use-paged-query";
import { useQuery } from "@/store/use-query";

import { useNewlyRead } from "./use-newly-read";
import { useReviewActions } from "./use-review-actions";

type View = "all" | "unread" | "unreplied";

const VIEWS = optionsOf<View>({ all: "All", unread: "Unread", unreplied: "Unreplied" });
const RATINGS = [
	{ value: 0, label: "Any rating" },
	...Array.from({ length: TOP_RATING }, (_, index) => TOP_RATING - index).map((value) => ({
		value,
		label: countOf(value, "star"),
	})),
];
const ALL_ROUTES = { value: "", label: "All routes" };

export const ReviewListScene = (): ReactElement => {
	const [view, setView] = useState<View>("all");
	const [rating, setRating] = useState(0);
	const [routeId, setRouteId] = useState("");
	const [openedAt] = useState(Date.now);
	const routes = useRouteOptions() ?? [];
	const archivedRoutes = (
		useWholeList(routeEndpoints.list, { query: { archived: true, limit: 500 } }) ?? []
	).map((route) => ({ value: route.id, label: routeLabel(route), detail: "Archived" }));
	const ofRoute = { routeId: routeId || undefined };
	const reviews = usePagedQuery(reviewEndpoints.list, {
		query: {
			...ofRoute,
			rating: rating || undefined,
			...(view === "unreplied" && { unreplied: true }),
			// Seeing a review marks it, and it must not then vanish from under the reader.
			...(view === "unread" && { unread: true, readSince: toIso(openedAt) }),
		},
	});
	const summary = useQuery(reviewEndpoints.summary, { query: ofRoute }, { keepPrevious: true }).data;
	const markRead = useMutation(reviewEndpoints.markRead);
	const { isNew, onSeen } = useNewlyRead();
	const { actions, sheet } = useReviewActions();

	return (
		<Screen
			title="Reviews"
			body="fill"
			actions={[
				reviews.data?.length !== 0 && {
					label: "Mark all read",
					icon: "checkmark-done",
					edits: true,
					onPress: () => attempt(() => markRead({ body: {} }), "All reviews marked as read"),
				},
			]}
		>
			<PagedList
				query={reviews}
				header={
					<>
						{summary && <RatingSummary summary={summary} isOneRoute={routeId !== ""} />}
						<Columns minWidth={130}>
							<SelectBox
								label="Route"
								hideLabel
								options={[ALL_ROUTES, ...routes, ...archivedRoutes]}
								value={routeId}
								onChange={setRouteId}
							/>
							<SelectBox label="Rating" hideLabel options={RATINGS} value={rating} onChange={setRating} />
						</Columns>
						<FilterChips label="Show" options={VIEWS} value={view} onChange={setView} />
					</>
				}
				renderItem={(review) => <ReviewCard review={review} isNew={isNew(review)} {...actions} />}
				onItemsSeen={onSeen}
				empty={
					view !== "all" || rating || routeId
						? {
								icon: "search-outline",
								title: "No reviews match",
								message: "Change the filters to see others.",
							}
						: {
								icon: "star-outline",
								title: "No reviews yet",
								message: "Passengers' reviews arrive here from the booking marketplace.",
							}
				}
			/>
			{sheet}
		</Screen>
	);
};

import { type Review, reviewEndpoints, TOP_RATING } from "@bus-console/domain/contract/reviews";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { attempt } from "@/components/flash.component";
import { FilterChips } from "@/components/form/choice-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Columns } from "@/components/stack.component";
import { RatingSummary } from "@/layouts/reviews/rating-summary.component";
import { ReviewCard } from "@/layouts/reviews/review-card.component";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery } from "@/store/use-paged-query";
import { useQuery } from "@/store/use-query";

import { ReplySheet } from "./reply-sheet.component";
import { useNewlyRead } from "./use-newly-read";

const REPLY_STATES = [
	{ value: false, label: "All" },
	{ value: true, label: "Unreplied" },
];
const RATINGS = [
	{ value: 0, label: "Any rating" },
	...Array.from({ length: TOP_RATING }, (_, index) => TOP_RATING - index).map((value) => ({
		value,
		label: countOf(value, "star"),
	})),
];
const ALL_ROUTES = { value: "", label: "All routes" };

const FLAG_QUESTION = {
	title: "Flag as abusive?",
	message: "The marketplace is told. The review stays in view and still counts in your average.",
	confirmLabel: "Flag",
	tone: "danger",
} as const;

export const ReviewListScene = (): ReactElement => {
	const [unreplied, setUnreplied] = useState(false);
	const [rating, setRating] = useState(0);
	const [routeId, setRouteId] = useState("");
	const [replyingTo, setReplyingTo] = useState<Review>();
	const routes = useRouteOptions() ?? [];
	const ofRoute = { routeId: routeId || undefined };
	const reviews = usePagedQuery(reviewEndpoints.list, {
		query: { ...ofRoute, rating: rating || undefined, unreplied: unreplied || undefined },
	});
	const summary = useQuery(reviewEndpoints.summary, { query: ofRoute }, { keepPrevious: true }).data;
	const [update, markRead] = [useMutation(reviewEndpoints.update), useMutation(reviewEndpoints.markRead)];
	const isNew = useNewlyRead(reviews.data);

	const onFlagPress = async ({ id, flagged }: Review): Promise<void> => {
		if (flagged || (await confirm(FLAG_QUESTION)))
			await attempt(
				() => update({ id, body: { flagged: !flagged } }),
				flagged ? "Flag removed" : "Review flagged",
			);
	};

	return (
		<Screen
			title="Reviews"
			body="fill"
			actions={[
				reviews.hasMore && {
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
								options={[ALL_ROUTES, ...routes]}
								value={routeId}
								onChange={setRouteId}
							/>
							<SelectBox label="Rating" hideLabel options={RATINGS} value={rating} onChange={setRating} />
						</Columns>
						<FilterChips label="Show" options={REPLY_STATES} value={unreplied} onChange={setUnreplied} />
					</>
				}
				renderItem={(review) => (
					<ReviewCard
						review={review}
						isNew={isNew(review)}
						onReplyPress={() => setReplyingTo(review)}
						onFlagPress={() => onFlagPress(review)}
					/>
				)}
				empty={
					unreplied || rating || routeId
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
			{replyingTo && <ReplySheet review={replyingTo} onClose={() => setReplyingTo(undefined)} />}
		</Screen>
	);
};

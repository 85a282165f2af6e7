import { type Review, reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { type ReactNode, useState } from "react";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import type { ReviewActions } from "@/layouts/reviews/review-card.component";
import { useMutation } from "@/store/use-mutation";

import { ReplySheet } from "./reply-sheet.component";

const FLAG_QUESTION = {
	title: "Flag as abusive?",
	message: "The marketplace is told. The review stays in view and still counts in your average.",
	confirmLabel: "Flag",
	tone: "danger",
} as const;

/** What a review's buttons do, and the sheet that Reply opens. */
export const useReviewActions = (): { actions: ReviewActions; sheet: ReactNode } => {
	const [replyingTo, setReplyingTo] = useState<Review>();
	const update = useMutation(reviewEndpoints.update);

	const onFlagPress = async ({ id, flagged }: Review): Promise<void> => {
		if (flagged || (await confirm(FLAG_QUESTION)))
			await attempt(
				() => update({ id, body: { flagged: !flagged } }),
				flagged ? "Flag removed" : "Review flagged",
			);
	};

	const onWithdrawPress = async ({ id, reply, updatedAt }: Review): Promise<void> => {
		const isSure = await confirm({
			title: "Withdraw your reply?",
			message: `"${reply}" is deleted, and the marketplace is told.`,
			confirmLabel: "Withdraw",
			tone: "danger",
		});
		if (isSure) await attempt(() => update({ id, body: { reply: null, updatedAt } }), "Reply withdrawn");
	};

	return {
		actions: { onReplyPress: setReplyingTo, onWithdrawPress, onFlagPress },
		sheet: replyingTo && <ReplySheet review={replyingTo} onClose={() => setReplyingTo(undefined)} />,
	};
};

import { formatInstant } from "@bus-console/domain/calendar";
import type { Review } from "@bus-console/domain/contract/reviews";
import { tripLabel } from "@bus-console/domain/contract/trips";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { createStyles, RADIUS, useStyles } from "@/components/theme";

import { Stars } from "./stars.component";

export interface ReviewActions {
	onReplyPress(review: Review): void;
	onWithdrawPress(review: Review): unknown;
	onFlagPress(review: Review): unknown;
}

interface ReviewCardProps extends ReviewActions {
	review: Review;
	isNew: boolean;
}

export const ReviewCard = (props: ReviewCardProps): ReactElement => {
	const { review, isNew, onReplyPress, onWithdrawPress, onFlagPress } = props;
	const styles = useStyles(themedStyles);
	return (
		<Card>
			<Stack gap={4}>
				<Row spread wrap>
					<Row wrap>
						<Stars rating={review.rating} />
						{isNew && <Tag label="New" tone="primary" />}
						{review.flagged && <Tag label="Flagged" tone="danger" icon="flag" />}
					</Row>
					<Text variant="caption" tone="hint">
						{formatInstant(review.createdAt, "d MMM yyyy")}
					</Text>
				</Row>
				<Text variant="caption" tone="hint">
					{tripLabel(review)}
				</Text>
			</Stack>
			{review.comment ? <Text selectable>{review.comment}</Text> : null}
			{review.reply !== null && (
				<Stack gap={2} style={styles.reply}>
					<Text variant="label" tone="hint">
						Your reply
					</Text>
					<Text selectable>{review.reply}</Text>
				</Stack>
			)}
			<Row wrap>
				<Button
					size="small"
					appearance="outline"
					label={review.reply === null ? "Reply" : "Edit reply"}
					edits
					onPress={() => onReplyPress(review)}
				/>
				{review.reply !== null && (
					<Button
						size="small"
						appearance="ghost"
						label="Withdraw reply"
						edits
						onPress={() => onWithdrawPress(review)}
					/>
				)}
				<Button
					size="small"
					appearance="ghost"
					label={review.flagged ? "Remove flag" : "Flag as abusive"}
					edits
					onPress={() => onFlagPress(review)}
				/>
			</Row>
		</Card>
	);
};

const themedStyles = createStyles({
	reply: { padding: 12, borderRadius: RADIUS, backgroundColor: "tint-basic" },
});

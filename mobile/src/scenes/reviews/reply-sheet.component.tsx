import { MAX_REPLY, replyInput, type Review, reviewEndpoints } from "@bus-console/domain/contract/reviews";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Text } from "@/components/text.component";
import { Stars } from "@/layouts/reviews/stars.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

export const ReplySheet = ({
	review: listed,
	onClose,
}: {
	review: Review;
	onClose(): void;
}): ReactElement => {
	const review = useQuery(reviewEndpoints.read, { id: listed.id }, { fresh: true }).data ?? listed;
	const update = useMutation(reviewEndpoints.update);
	const editor = useEditor({
		schema: replyInput,
		defaultValues: { reply: review.reply ?? "" },
		updatedAt: review.updatedAt,
		save: (body, version) => update({ id: review.id, body: { ...body, ...version } }),
		savedMessage: "Reply posted",
		onSaved: onClose,
	});
	const { length } = useWatch({ control: editor.control, name: "reply" });
	return (
		<Sheet
			title="Reply to the passenger"
			onClose={editor.closeWith(onClose)}
			footer={<SaveBar editor={editor} label="Post reply" />}
		>
			<Stars rating={review.rating} />
			{review.comment ? <Text numberOfLines={6}>{review.comment}</Text> : null}
			<TextField
				control={editor.control}
				name="reply"
				label="Your reply"
				multiline
				hint={`${length} of ${MAX_REPLY} characters. The marketplace can show it to everyone.`}
			/>
		</Sheet>
	);
};

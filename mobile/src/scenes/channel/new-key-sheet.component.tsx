import { channelKeyEndpoints, channelKeyInput } from "@bus-console/domain/contract/channel-keys";
import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Text } from "@/components/text.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";

/** Asks for a name, and then shows the key for the only time. */
export const NewKeySheet = ({ onClose }: { onClose(): void }): ReactElement => {
	const create = useMutation(channelKeyEndpoints.create);
	const [made, setMade] = useState<{ name: string; key: string }>();
	const [isCopied, setIsCopied] = useState(false);
	const editor = useEditor({
		schema: channelKeyInput,
		defaultValues: { name: "" },
		save: (body) => create({ body }),
		onSaved: setMade,
	});

	if (!made) {
		return (
			<Sheet
				title="New key"
				onClose={editor.closeWith(onClose)}
				footer={<SaveBar editor={editor} label="Make key" />}
			>
				<TextField
					control={editor.control}
					name="name"
					label="Marketplace"
					hint="A name that tells you who holds this key."
					onSubmitEditing={editor.submit}
				/>
			</Sheet>
		);
	}
	return (
		<Sheet
			title={`Key for ${made.name}`}
			onClose={onClose}
			footer={
				<>
					<Button
						label={isCopied ? "Copied" : "Copy key"}
						icon={isCopied ? "checkmark" : "copy-outline"}
						onPress={() => setStringAsync(made.key).then(setIsCopied)}
					/>
					<Button label="Done" appearance="ghost" onPress={onClose} />
				</>
			}
		>
			<Notice
				tone="warning"
				message="Copy it now: it is shown only once. Whoever has it can sell your seats."
			/>
			<Card>
				<Text selectable variant="label">
					{made.key}
				</Text>
			</Card>
		</Sheet>
	);
};

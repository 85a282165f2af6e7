import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import type { z } from "zod";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Text } from "@/components/text.component";
import { type ApiFailure, asFailure } from "@/services/api-failure";

import { useEditor } from "./use-editor";
import { useIsMounted } from "./use-is-mounted";

interface Named {
	name: string;
}
interface Key {
	id: string;
	key: string;
}

interface NewKeySheetProps {
	schema: z.ZodType<Named, Named>;
	/** Of the name's field. */
	label: string;
	hint: string;
	/** What the key lets its holder do, as in "sell your seats". */
	power: string;
	create(request: { body: Named }): Promise<Key>;
	revoke(request: { id: string }): Promise<unknown>;
	onClose(): void;
}

const notHeld = (message: string): ApiFailure => ({ status: 0, code: "key_not_held", message });

/** Asks for a name, and then shows the key for the only time. A key that nobody has got is revoked. */
export const NewKeySheet = ({
	schema,
	label,
	hint,
	power,
	create,
	revoke,
	onClose,
}: NewKeySheetProps): ReactElement => {
	const isOpen = useIsMounted();
	const [made, setMade] = useState<Key & Named>();
	const [isCopied, setIsCopied] = useState(false);
	// Left by a revocation that failed, for the next try.
	const [lostIds] = useState(() => new Set<string>());

	const revokeLost = async (): Promise<void> => {
		for (const id of lostIds) {
			await revoke({ id });
			lostIds.delete(id);
		}
	};
	/** Undefined if the key was made and has reached nobody. */
	const tryMaking = async (body: Named): Promise<Key | undefined> => {
		try {
			const key = await create({ body });
			if (isOpen.current) return key;
			lostIds.add(key.id);
		} catch (error) {
			const { code, id } = asFailure(error);
			if (code !== "already_done" || typeof id !== "string") throw error;
			lostIds.add(id);
		}
		await revokeLost().catch(() => {
			throw notHeld(`A key for ${body.name} was made but never shown, and could not be revoked.`);
		});
		return undefined;
	};
	const editor = useEditor({
		schema,
		defaultValues: { name: "" },
		save: async (body) => {
			await revokeLost();
			const key = (await tryMaking(body)) ?? (isOpen.current ? await tryMaking(body) : undefined);
			if (!key) throw notHeld(`The key for ${body.name} was never shown, so it has been revoked.`);
			return { ...body, ...key };
		},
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
					label={label}
					hint={hint}
					onSubmitEditing={editor.submit}
				/>
			</Sheet>
		);
	}
	const onClosePress = async (): Promise<void> => {
		const question = {
			title: "Have you kept the key?",
			message: `The key for ${made.name} cannot be shown again. If it is lost, revoke it and make another.`,
			confirmLabel: "I have it",
			cancelLabel: "Show the key",
		};
		if (isCopied || (await confirm(question))) onClose();
	};
	return (
		<Sheet
			title={`Key for ${made.name}`}
			onClose={onClosePress}
			footer={
				<>
					<Button
						label={isCopied ? "Copied" : "Copy key"}
						icon={isCopied ? "checkmark" : "copy-outline"}
						onPress={() => setStringAsync(made.key).then(setIsCopied)}
					/>
					<Button label="Done" appearance="ghost" onPress={() => void onClosePress()} />
				</>
			}
		>
			<Notice tone="warning" message={`Copy it now: it is shown only once. Whoever has it can ${power}.`} />
			<Card>
				<Text selectable variant="label">
					{made.key}
				</Text>
			</Card>
		</Sheet>
	);
};

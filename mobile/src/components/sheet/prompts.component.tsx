import { type ReactElement, useEffect, useState } from "react";

import { type Action, Button } from "../button.component";
import { ListRow } from "../list-row.component";
import { Stack } from "../stack.component";
import { Text } from "../text.component";
import { SheetFrame, type SheetProps } from "./sheet-frame.component";

// iOS shows a second modal only from inside the first, so the newest open sheet hosts the prompt.
const hosts: ((prompt: SheetProps | null) => void)[] = [];

export const PromptHost = (): ReactElement | null => {
	const [prompt, setPrompt] = useState<SheetProps | null>(null);
	useEffect(() => {
		hosts.push(setPrompt);
		return () => void hosts.splice(hosts.indexOf(setPrompt), 1);
	}, []);
	return prompt && <SheetFrame {...prompt} />;
};

interface Question {
	title: string;
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	tone?: Action["tone"];
}

/** Asks in a sheet. Closing it is a no. */
export const confirm = ({
	title,
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	tone,
}: Question): Promise<boolean> =>
	new Promise((resolve) => {
		const show = hosts.at(-1);
		const answer = (isYes: boolean): void => {
			show?.(null);
			resolve(isYes);
		};
		show?.({
			title,
			onClose: () => answer(false),
			children: message ? <Text>{message}</Text> : null,
			footer: (
				<Stack gap={4}>
					<Button label={confirmLabel} tone={tone} onPress={() => answer(true)} />
					<Button label={cancelLabel} appearance="ghost" onPress={() => answer(false)} />
				</Stack>
			),
		});
	});

/** Offers actions in a sheet, and runs the one that is chosen. */
export const showActions = (
	title: string,
	actions: ((Action & { detail?: string }) | false | undefined)[],
): void => {
	const show = hosts.at(-1);
	const onActionPress = (action: Action): void => {
		show?.(null);
		action.onPress();
	};
	show?.({
		title,
		onClose: () => show(null),
		children: (
			<Stack gap={4}>
				{actions.map(
					(action) =>
						action && (
							<ListRow
								key={action.label}
								{...action}
								accessory={null}
								onPress={() => onActionPress(action)}
							/>
						),
				)}
			</Stack>
		),
	});
};

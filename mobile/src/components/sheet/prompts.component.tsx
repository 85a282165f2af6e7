import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useState } from "react";

import { t } from "@/services/language.service";

import { type Action, Button } from "../button.component";
import { ListRow } from "../list-row.component";
import { Stack } from "../stack.component";
import { Text } from "../text.component";
import { SheetFrame, type SheetProps } from "./sheet-frame.component";

// iOS shows a second modal only from inside the first, so the newest open sheet hosts the prompt.
const hosts: ((prompt: SheetProps | null) => void)[] = [];
const openPrompts = new Set<SheetProps>();

export const PromptHost = (): ReactElement | null => {
	const [prompt, setPrompt] = useState<SheetProps | null>(null);
	useEffect(() => {
		hosts.push(setPrompt);
		return () => void hosts.splice(hosts.indexOf(setPrompt), 1);
	}, []);
	useEffect(() => {
		if (!prompt) return undefined;
		openPrompts.add(prompt);
		return () => void openPrompts.delete(prompt);
	}, [prompt]);
	return prompt && <SheetFrame {...prompt} />;
};

/** Besides the app's own host, each `Sheet` has one. */
export const isAnySheetOpen = (): boolean => hosts.length > 1 || openPrompts.size > 0;

/** Closes every question and menu, as a no. */
export const closePrompts = (): void => openPrompts.forEach((prompt) => prompt.onClose());

interface Choice<Value> {
	title: string;
	content: ReactNode;
	answers: ({ value: Value } & Pick<ComponentProps<typeof Button>, "label" | "tone" | "appearance">)[];
	cancelLabel?: string;
}

/** Asks in a sheet. Closing it gives undefined. */
export const ask = <const Value,>({
	title,
	content,
	answers,
	cancelLabel,
}: Choice<Value>): Promise<Value | undefined> =>
	new Promise((resolve) => {
		const show = hosts.at(-1);
		const answer = (value?: Value): void => {
			show?.(null);
			resolve(value);
		};
		show?.({
			title,
			onClose: () => answer(),
			children: content,
			footer: (
				<Stack gap={answers.length > 1 ? 8 : 4}>
					{answers.map(({ value, ...button }) => (
						<Button key={button.label} {...button} onPress={() => answer(value)} />
					))}
					{cancelLabel && <Button label={cancelLabel} appearance="ghost" onPress={() => answer()} />}
				</Stack>
			),
		});
	});

interface Question {
	title: string;
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	tone?: Action["tone"];
}

/** Asks yes or no in a sheet. Closing it is a no. */
export const confirm = async ({
	title,
	message,
	confirmLabel,
	cancelLabel = t("common.cancel"),
	tone,
}: Question): Promise<boolean> => {
	const answers = [{ label: confirmLabel, tone, value: true }];
	return (
		(await ask({ title, content: message ? <Text>{message}</Text> : null, answers, cancelLabel })) ?? false
	);
};

/** For what must be read before going on. */
export const tell = (title: string, message: string): Promise<unknown> =>
	ask({ title, content: <Text>{message}</Text>, answers: [{ label: t("common.ok"), value: true }] });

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

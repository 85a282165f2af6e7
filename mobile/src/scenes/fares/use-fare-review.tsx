import type { Endpoint, RequestOf } from "@bus-console/domain/contract/endpoint";
import type { FarePreview, farePreviewSchema } from "@bus-console/domain/contract/fare-schemas";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/button.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Stack } from "@/components/stack.component";
import { FarePreviewFacts } from "@/layouts/fares/fare-preview.component";
import { NOT_SAVED } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";

interface Question {
	title: string;
	confirmLabel: string;
}

type Asking<Answer> = <E extends Endpoint & { reply: typeof farePreviewSchema }>(
	endpoint: E,
	request: RequestOf<E>,
	question: Question,
) => Promise<Answer>;

export interface FareReview {
	/** Previews a change and shows what it would do. True if the user goes ahead. A refusal rejects. */
	ask: Asking<boolean>;
	/** The same inside an editor's `save`, which it ends if the user backs out. */
	beforeSaving: Asking<void>;
	/** Render this anywhere in the screen. */
	sheet: ReactElement | undefined;
}

/** The step between Save and saving, which every fare change passes. */
export const useFareReview = (): FareReview => {
	const [asked, setAsked] = useState<Question & { preview: FarePreview; resolve(isYes: boolean): void }>();
	const answer = (isYes: boolean): void => {
		setAsked(undefined);
		asked?.resolve(isYes);
	};
	const ask: FareReview["ask"] = async (endpoint, request, question) => {
		const preview = (await callApi(endpoint, request)) as FarePreview;
		Keyboard.dismiss();
		return new Promise((resolve) => setAsked({ ...question, preview, resolve }));
	};
	return {
		ask,
		beforeSaving: async (endpoint, request, question) => {
			if (!(await ask(endpoint, request, question))) throw NOT_SAVED;
		},
		sheet: asked && (
			<Sheet
				title={asked.title}
				onClose={() => answer(false)}
				footer={
					<Stack gap={4}>
						<Button label={asked.confirmLabel} edits onPress={() => answer(true)} />
						<Button label="Cancel" appearance="ghost" onPress={() => answer(false)} />
					</Stack>
				}
			>
				<FarePreviewFacts preview={asked.preview} />
			</Sheet>
		),
	};
};

import type { ReactElement } from "react";

import { Button } from "../button.component";
import { Notice } from "../notice.component";

export interface Saving {
	submit(): Promise<void>;
	isSaving: boolean;
	/** Why the last try did not save. */
	problem: { message: string; canRetry: boolean } | undefined;
}

/** A form's main button, with the reason above it when saving fails. */
export const SaveBar = ({
	editor: { submit, isSaving, problem },
	label,
	edits = true,
}: {
	editor: Saving;
	label: string;
	edits?: boolean;
}): ReactElement => (
	<>
		{problem && (
			<Notice
				tone="danger"
				message={problem.message}
				action={problem.canRetry ? { label: "Retry", onPress: submit } : undefined}
			/>
		)}
		<Button label={label} edits={edits} isBusy={isSaving} onPress={submit} />
	</>
);

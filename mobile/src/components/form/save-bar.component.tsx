import { type ReactElement, useContext } from "react";

import { t } from "@/services/language.service";

import { Button } from "../button.component";
import { Notice } from "../notice.component";
import { UnsettledContext } from "../offline.context";

export interface Saving {
	submit(): Promise<void>;
	isSaving: boolean;
	/** Why the last try did not save. */
	problem: { message: string; canRetry: boolean; tone?: "warning" } | undefined;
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
}): ReactElement => {
	const checkNow = useContext(UnsettledContext);
	return (
		<>
			{isSaving && checkNow && (
				<Notice
					tone="warning"
					message="No answer came, so this may or may not be saved. The app keeps asking, and will not save it twice."
					action={{ label: t("common.retry"), onPress: checkNow }}
				/>
			)}
			{problem && (
				<Notice
					tone={problem.tone ?? "danger"}
					message={problem.message}
					action={problem.canRetry ? { label: t("common.retry"), onPress: submit } : undefined}
				/>
			)}
			<Button label={label} edits={edits} isBusy={isSaving} onPress={submit} />
		</>
	);
};

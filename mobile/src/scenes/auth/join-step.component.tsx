import { JOIN_CODE_LENGTH, joinAnswer, joinCodeEndpoints } from "@bus-console/domain/contract/join-codes";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { WelcomeFrame } from "@/layouts/auth/welcome-frame.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";
import { t } from "@/services/language.service";
import { explained } from "@/services/wording.service";
import { signIn } from "@/store/session";

export const JoinStep = ({ onBackPress }: { onBackPress(): void }): ReactElement => {
	// With it, the same code can be sent again after its answer was lost.
	const [writeKey] = useState(randomUUID);
	const editor = useEditor({
		schema: joinAnswer,
		defaultValues: { code: "" },
		asksBeforeLeaving: false,
		save: async (body) => signIn((await callApi(joinCodeEndpoints.join, { body }, { writeKey })).token),
		onSaved: () => {},
	});
	return (
		<WelcomeFrame title={t("signIn.enterCode")} message={t("signIn.joinHint", { digits: JOIN_CODE_LENGTH })}>
			<TextField
				control={editor.control}
				name="code"
				label={t("signIn.joinCode")}
				wordError={(error) => explained(error, "signIn.badCode")}
				inputMode="numeric"
				autoComplete="off"
				autoFocus
				onSubmitEditing={editor.submit}
			/>
			<SaveBar editor={editor} label={t("signIn.submit")} edits={false} />
			<Button appearance="ghost" size="small" label={t("common.back")} onPress={onBackPress} />
		</WelcomeFrame>
	);
};

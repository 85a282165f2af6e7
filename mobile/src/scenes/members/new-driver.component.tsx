import { driverInput, joinCodeEndpoints } from "@bus-console/domain/contract/join-codes";
import type { Member } from "@bus-console/domain/contract/members";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/card.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { Screen } from "@/components/screen.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";

import { JoinCodeSheet } from "./join-code-sheet.component";

export const NewDriverScene = ({ navigation }: SceneProps<"NewDriver">): ReactElement => {
	const addDriver = useMutation(joinCodeEndpoints.addDriver);
	const [added, setAdded] = useState<Member>();
	const editor = useEditor({
		schema: driverInput,
		defaultValues: { name: "", phone: "" },
		save: (body) => addDriver({ body }),
		onSaved: setAdded,
	});
	return (
		<Screen title="Driver with no email" footer={<SaveBar editor={editor} label="Add and show code" />}>
			<Notice message="They type a one-time code into the app. You can give them trips at once, and show a new code from Members at any time." />
			<Card>
				<TextField control={editor.control} name="name" label="Name" autoCapitalize="words" />
				<TextField
					control={editor.control}
					name="phone"
					label="Phone (optional)"
					hint="For calling them from a trip"
					inputMode="tel"
				/>
			</Card>
			{added && <JoinCodeSheet member={added} onClose={navigation.goBack} />}
		</Screen>
	);
};

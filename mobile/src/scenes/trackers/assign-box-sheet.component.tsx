import { busEndpoints } from "@bus-console/domain/contract/buses";
import { id } from "@bus-console/domain/contract/fields";
import type { ReactElement } from "react";
import { z } from "zod";

import { SaveBar } from "@/components/form/save-bar.component";
import { SelectField } from "@/components/form/select-field.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { NOT_SAVED, useEditor } from "@/scenes/shared/use-editor";
import { useBuses } from "@/scenes/shared/use-options";
import { callApi } from "@/services/api-client.service";
import { useMutation } from "@/store/use-mutation";

const formSchema = z.object({ busId: id });

export const AssignBoxSheet = ({
	trackerId,
	onClose,
}: {
	trackerId: string;
	onClose(): void;
}): ReactElement => {
	const update = useMutation(busEndpoints.update);
	const options = useBuses()
		?.map((bus) => ({
			value: bus.id,
			label: `${bus.name} · ${bus.regNo}`,
			warning: bus.trackerId ? `Has box ${bus.trackerId}` : undefined,
		}))
		.sort((a, b) => Number(Boolean(a.warning)) - Number(Boolean(b.warning)));
	const editor = useEditor({
		schema: formSchema,
		defaultValues: { busId: "" },
		savedMessage: "Box assigned",
		onSaved: onClose,
		save: async ({ busId }) => {
			// Read afresh, since another admin may be assigning boxes too.
			const bus = await callApi(busEndpoints.read, { id: busId });
			const question = {
				title: `Replace the box on ${bus.regNo}?`,
				message: `Box ${bus.trackerId} will no longer track ${bus.name}.`,
				confirmLabel: "Replace it",
			};
			if (bus.trackerId && bus.trackerId !== trackerId && !(await confirm(question))) throw NOT_SAVED;
			return update({ id: busId, body: { trackerId } });
		},
	});
	return (
		<Sheet
			title={`Box ${trackerId}`}
			onClose={editor.closeWith(onClose)}
			footer={<SaveBar editor={editor} label="Assign box" />}
		>
			<SelectField
				control={editor.control}
				name="busId"
				label="Bus"
				options={options}
				emptyMessage="Add a bus first."
			/>
		</Sheet>
	);
};

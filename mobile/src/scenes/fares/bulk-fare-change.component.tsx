import { dayOf } from "@bus-console/domain/calendar";
import { bulkChangeInput } from "@bus-console/domain/contract/fare-schemas";
import { bulkChangeEndpoints } from "@bus-console/domain/contract/fares";
import { usualBulkName } from "@bus-console/domain/fares/names";
import type { ReactElement } from "react";

import { SaveBar } from "@/components/form/save-bar.component";
import { Screen } from "@/components/screen.component";
import { BulkChangeForm } from "@/layouts/fares/bulk-change-form.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useMutation } from "@/store/use-mutation";

import { withOptionalName } from "./optional-name";
import { useFareReview } from "./use-fare-review";

const formSchema = withOptionalName(bulkChangeInput, usualBulkName);

export const BulkFareChangeScene = ({ navigation, route }: SceneProps<"BulkFareChange">): ReactElement => {
	const routeId = route.params?.routeId;
	const create = useMutation(bulkChangeEndpoints.create);
	const review = useFareReview();
	const routeOptions = useRouteOptions();
	const editor = useEditor({
		schema: formSchema,
		defaultValues: {
			name: "",
			routeIds: routeId ? [routeId] : [],
			from: dayOf(Date.now()),
			to: undefined,
			weekdays: [],
			adjustment: "add_percent",
			value: undefined,
		},
		savedMessage: "Fares changed",
		save: async (body) => {
			const question = { title: `Apply “${body.name}”?`, confirmLabel: "Change the fares" };
			await review.beforeSaving(bulkChangeEndpoints.previewCreate, { body }, question);
			return create({ body });
		},
		// Either way, the next screen shows the change with its Undo.
		onSaved: () =>
			routeId ? navigation.popTo("RouteFares", { routeId }) : navigation.popTo("BulkFareChanges"),
	});
	const onAllRoutesPress = (): void =>
		editor.form.setValue("routeIds", routeOptions?.map(({ value }) => value) ?? [], {
			shouldDirty: true,
			shouldValidate: true,
		});

	return (
		<Screen title="Bulk fare change" footer={<SaveBar editor={editor} label="Review and save" />}>
			<BulkChangeForm
				control={editor.control}
				routeOptions={routeOptions}
				onAllRoutesPress={onAllRoutesPress}
			/>
			{review.sheet}
		</Screen>
	);
};

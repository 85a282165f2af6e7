import { alertLimitsInput, type Operator, operatorEndpoints } from "@bus-console/domain/contract/operator";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

const TITLE = "Alert limits";

const AlertLimits = ({
	operator: { speedLimitKmh, longHaltMin, updatedAt },
}: {
	operator: Operator;
}): ReactElement => {
	const update = useMutation(operatorEndpoints.update);
	const editor = useEditor({
		schema: alertLimitsInput,
		defaultValues: { speedLimitKmh, longHaltMin },
		updatedAt,
		savedMessage: "Limits saved",
		save: (body, version) => update({ body: { ...body, ...version } }),
	});
	return (
		<Screen title={TITLE} footer={<SaveBar editor={editor} label="Save limits" />}>
			<Card>
				<NumberField
					control={editor.control}
					name="speedLimitKmh"
					label="Speed limit (km/h)"
					hint="A bus that stays over this for 2 minutes is speeding."
					inputMode="numeric"
				/>
				<NumberField
					control={editor.control}
					name="longHaltMin"
					label="Long halt (minutes)"
					hint="Counted beyond the halt that is planned or usual at that place, so a usual meal stop raises nothing."
					inputMode="numeric"
				/>
			</Card>
		</Screen>
	);
};

export const AlertLimitsScene = (): ReactElement => (
	<LoadedScreen title={TITLE} query={useQuery(operatorEndpoints.read, {}, { fresh: true })}>
		{(operator) => <AlertLimits operator={operator} />}
	</LoadedScreen>
);

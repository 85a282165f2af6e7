import { type Operator, operatorEndpoints, operatorInput } from "@bus-console/domain/contract/operator";
import { formatPhone } from "@bus-console/domain/passengers/phone";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { CompanyFields } from "@/layouts/auth/company-fields.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

const TITLE = "Company details";

const CompanyEditor = ({
	operator: { name, baseCity, taxId, phone, updatedAt },
}: {
	operator: Operator;
}): ReactElement => {
	const update = useMutation(operatorEndpoints.update);
	const editor = useEditor({
		schema: operatorInput,
		defaultValues: { name, baseCity, taxId: taxId ?? "", phone: formatPhone(phone ?? "") },
		updatedAt,
		savedMessage: "Company saved",
		save: (_, version, changes) => update({ body: { ...changes, ...version } }),
	});
	return (
		<Screen title={TITLE} footer={<SaveBar editor={editor} label="Save company" />}>
			<Card>
				<CompanyFields control={editor.control} />
			</Card>
		</Screen>
	);
};

export const CompanyEditorScene = (): ReactElement => (
	<LoadedScreen title={TITLE} query={useQuery(operatorEndpoints.read, {}, { fresh: true })}>
		{(operator) => <CompanyEditor operator={operator} />}
	</LoadedScreen>
);

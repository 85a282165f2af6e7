import { memberEndpoints, ROLE_LABELS } from "@bus-console/domain/contract/members";
import { operatorEndpoints, operatorInput } from "@bus-console/domain/contract/operator";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { ListRow } from "@/components/list-row.component";
import { Text } from "@/components/text.component";
import { CompanyFields } from "@/layouts/auth/company-fields.component";
import { WelcomeFrame } from "@/layouts/auth/welcome-frame.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useEraseAccount } from "@/scenes/shared/use-erase-account";
import { signOut } from "@/store/session";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";

export const CreateCompanyScene = (): ReactElement => {
	const { email, invitations } = useAccount();
	const [create, join] = [useMutation(operatorEndpoints.create), useMutation(memberEndpoints.join)];
	const editor = useEditor({
		schema: operatorInput,
		defaultValues: { name: "", baseCity: "", taxId: "" },
		asksBeforeLeaving: false,
		save: (body) => create({ body }),
		// The account is read again after any save, and then opens the Dashboard.
		onSaved: () => {},
	});
	return (
		<WelcomeFrame
			title={invitations.length > 0 ? "Choose your company" : "Create company"}
			message={
				invitations.length > 0
					? `Signed in as ${email}`
					: `Signed in as ${email}. To join a company instead, ask its admin to invite this address.`
			}
		>
			{invitations.length > 0 && (
				<Card title="You are invited to">
					{invitations.map(({ id, companyName, role }) => (
						<ListRow
							key={id}
							label={companyName}
							detail={ROLE_LABELS[role]}
							edits
							onPress={() => attempt(() => join({ body: { invitationId: id } }))}
						/>
					))}
				</Card>
			)}
			{invitations.length > 0 && <Text variant="strong">Or create your own</Text>}
			<CompanyFields control={editor.control} />
			<SaveBar editor={editor} label="Create company" />
			<Button appearance="ghost" size="small" label="Sign out" onPress={signOut} />
			<Button
				appearance="ghost"
				size="small"
				tone="danger"
				label="Erase my account"
				edits
				onPress={useEraseAccount()}
			/>
		</WelcomeFrame>
	);
};

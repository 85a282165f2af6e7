import { memberEndpoints, ROLE_LABELS } from "@bus-console/domain/contract/members";
import { operatorEndpoints, operatorInput } from "@bus-console/domain/contract/operator";
import { systemEndpoints } from "@bus-console/domain/contract/system";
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
import { useQuery } from "@/store/use-query";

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
	const isInvited = invitations.length > 0;
	const isSignUpOpen = useQuery(systemEndpoints.settings, {}).data?.isSignUpOpen ?? true;
	const [title, hint] = isSignUpOpen
		? ["Create company", "To join a company instead, ask its admin to invite this address."]
		: [
				"Ask for an invitation",
				"This server takes no new companies. Ask your company's admin to invite this address, then sign in again.",
			];
	return (
		<WelcomeFrame
			title={isInvited ? "Choose your company" : title}
			message={isInvited ? `Signed in as ${email}` : `Signed in as ${email}. ${hint}`}
		>
			{isInvited && (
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
			{isSignUpOpen && (
				<>
					{isInvited && <Text variant="strong">Or create your own</Text>}
					<CompanyFields control={editor.control} />
					<SaveBar editor={editor} label="Create company" />
				</>
			)}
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

import type { Account } from "@bus-console/domain/contract/auth";
import { memberEndpoints, ROLE_LABELS } from "@bus-console/domain/contract/members";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { forgetCachedData } from "@/store/session";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";

import { confirmLeaving } from "./confirm-leaving";

type Invitation = Account["invitations"][number];

/** Invitations to other companies, for someone who is in one. */
export const InvitationCards = (): ReactElement => {
	const { company, invitations } = useAccount();
	const [join, decline] = [useMutation(memberEndpoints.join), useMutation(memberEndpoints.decline)];

	const onSwitchPress = async ({ id, companyName }: Invitation): Promise<void> => {
		const isSure = await confirmLeaving({
			title: `Leave ${company?.name} for ${companyName}?`,
			message: "You can be in one company at a time, and will need a new invitation to come back.",
			messageIfAlone: `${company?.name} has no other members, buses or routes, so it will be deleted.`,
			confirmLabel: "Leave and join",
		});
		if (isSure)
			await attempt(() => join({ body: { invitationId: id, leaveCompany: true } }).then(forgetCachedData));
	};

	const onDeclinePress = async ({ id, companyName }: Invitation): Promise<void> => {
		const question = { title: `Decline the invitation from ${companyName}?`, confirmLabel: "Decline" };
		if (await confirm(question))
			await attempt(() => decline({ body: { invitationId: id } }), "Invitation declined");
	};

	return (
		<>
			{invitations.map((invitation) => (
				<Card key={invitation.id} title={`${invitation.companyName} has invited you`}>
					<Text tone="hint">Your role there: {ROLE_LABELS[invitation.role]}</Text>
					<Columns minWidth={140}>
						<Button label="Switch" appearance="outline" edits onPress={() => onSwitchPress(invitation)} />
						<Button label="No, thanks" appearance="ghost" edits onPress={() => onDeclinePress(invitation)} />
					</Columns>
				</Card>
			))}
		</>
	);
};

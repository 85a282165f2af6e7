import type { Account } from "@bus-console/domain/contract/auth";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { t } from "@/services/language.service";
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
			title: t("account.switchTitle", { company: company?.name, other: companyName }),
			message: t("account.switchMessage"),
			messageIfAlone: `${company?.name} has no other members, buses or routes, so it will be deleted.`,
			confirmLabel: t("account.leaveAndJoin"),
		});
		if (isSure)
			await attempt(() => join({ body: { invitationId: id, leaveCompany: true } }).then(forgetCachedData));
	};

	const onDeclinePress = async ({ id, companyName }: Invitation): Promise<void> => {
		const question = {
			title: t("account.declineTitle", { company: companyName }),
			confirmLabel: t("account.decline"),
		};
		if (await confirm(question))
			await attempt(() => decline({ body: { invitationId: id } }), t("account.declined"));
	};

	return (
		<>
			{invitations.map((invitation) => (
				<Card key={invitation.id} title={t("account.invited", { company: invitation.companyName })}>
					<Text tone="hint">{t("account.roleThere", { role: t(`role.${invitation.role}`) })}</Text>
					<Columns minWidth={140}>
						<Button
							label={t("account.switch")}
							appearance="outline"
							edits
							onPress={() => onSwitchPress(invitation)}
						/>
						<Button
							label={t("account.noThanks")}
							appearance="ghost"
							edits
							onPress={() => onDeclinePress(invitation)}
						/>
					</Columns>
				</Card>
			))}
		</>
	);
};

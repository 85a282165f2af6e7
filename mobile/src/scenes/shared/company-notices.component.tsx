import { MINUTE } from "@bus-console/domain/calendar";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { Notice } from "@/components/notice.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { t } from "@/services/language.service";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { InvitationCards } from "./invitation-cards.component";
import { useLeaveCompany } from "./use-leave-company";

/** The top of every role's home: the server's warnings, the demo's label, the company just joined, invitations, and a pending deletion. */
export const CompanyNotices = (): ReactElement => {
	const navigation = useNavigation();
	const { company, member, justJoined } = useAccount();
	const settings = useQuery(systemEndpoints.settings, {}).data;
	const warnings = useQuery(systemEndpoints.warnings, member?.role === "admin" ? {} : null, {
		isFleeting: true,
		pollMs: 5 * MINUTE,
	}).data?.warnings;
	const acknowledge = useMutation(memberEndpoints.acknowledge);
	const leave = useLeaveCompany();
	return (
		<>
			{warnings?.map((warning) => (
				<Notice key={warning} tone="danger" message={warning} />
			))}
			{settings?.isStandIn && (
				<Notice
					tone="warning"
					icon="flask-outline"
					message="Demo: sample data, gone when it stops."
					action={{ label: "Switches", onPress: () => navigation.navigate("DemoSwitches") }}
				/>
			)}
			{justJoined && member && (
				<Card title={t("account.joined", { company: company?.name })}>
					<Text tone="hint">{t("account.role", { role: t(`role.${member.role}`) })}</Text>
					<Columns minWidth={180}>
						<Button label={t("account.right")} edits onPress={() => attempt(() => acknowledge({}))} />
						<Button label={t("account.wrongCompany")} appearance="outline" edits onPress={leave} />
					</Columns>
				</Card>
			)}
			<InvitationCards />
			{company?.deletionRequestedAt && (
				<Notice
					tone="danger"
					message={t("account.companyClosing")}
					action={
						member?.role === "admin"
							? { label: "Review", onPress: () => navigation.navigate("DataDeletion") }
							: undefined
					}
				/>
			)}
		</>
	);
};

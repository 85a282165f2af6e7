import { deletionEndpoints } from "@bus-console/domain/contract/deletion";
import { DELETION_DAYS } from "@bus-console/domain/deletion";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Text } from "@/components/text.component";
import { CompanyDeletion } from "@/layouts/settings/company-deletion.component";
import { useEraseAccount } from "@/scenes/shared/use-erase-account";
import { t } from "@/services/language.service";
import { useAccount, useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

const TITLE = "Data deletion";

const CompanyDeletionScene = (): ReactElement => {
	const { company } = useAccount();
	const [request, withdraw] = [
		useMutation(deletionEndpoints.request),
		useMutation(deletionEndpoints.withdraw),
	];
	const onRequestPress = async (soldTripCount: number): Promise<void> => {
		const message = `Sales stop now, with seats sold on ${countOf(soldTripCount, "coming trip")}. You can withdraw for ${DELETION_DAYS} days.`;
		if (
			await confirm({
				title: `Delete all data of ${company?.name}?`,
				message,
				confirmLabel: "Request deletion",
				tone: "danger",
			})
		)
			await attempt(() => request({}), "Deletion requested");
	};
	return (
		<LoadedScreen title={TITLE} query={useQuery(deletionEndpoints.read, {})}>
			{(deletion) => (
				<Screen
					title={TITLE}
					footer={
						deletion.requestedAt ? (
							<Button
								label="Withdraw the request"
								edits
								onPress={() => attempt(() => withdraw({}), "Request withdrawn. Sales are open again.")}
							/>
						) : (
							<Button
								label="Request data deletion"
								tone="danger"
								edits
								onPress={() => onRequestPress(deletion.soldTripCount)}
							/>
						)
					}
				>
					<CompanyDeletion deletion={deletion} />
				</Screen>
			)}
		</LoadedScreen>
	);
};

const AccountDeletionScene = (): ReactElement => (
	<Screen
		title={t("account.deletion")}
		footer={<Button label={t("account.eraseMine")} tone="danger" edits onPress={useEraseAccount()} />}
	>
		<Card title={t("account.erasing")}>
			<Text>{t("account.erasingMessage")}</Text>
		</Card>
	</Screen>
);

export const DataDeletionScene = (): ReactElement =>
	useCan(deletionEndpoints.request) ? <CompanyDeletionScene /> : <AccountDeletionScene />;

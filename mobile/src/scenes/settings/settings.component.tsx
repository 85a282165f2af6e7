import { ROLE_LABELS } from "@bus-console/domain/contract/members";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { Screen } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useLeaveCompany } from "@/scenes/shared/use-leave-company";
import { signOut } from "@/store/session";
import { useAccount, useCan } from "@/store/use-account";

export const SettingsScene = ({ navigation }: SceneProps<"Settings">): ReactElement => {
	const { email, member, company } = useAccount();
	const leave = useLeaveCompany();
	return (
		<Screen title="Settings">
			{useCan(operatorEndpoints.update) && (
				<Card title={company?.name}>
					<ListRow
						icon="business-outline"
						label="Company details"
						detail="Name, base city, phone and GSTIN"
						onPress={() => navigation.navigate("CompanyEditor")}
					/>
					<ListRow
						icon="people-outline"
						label="Members"
						detail="Invite staff and drivers, and set roles"
						onPress={() => navigation.navigate("Members")}
					/>
					<ListRow
						icon="speedometer-outline"
						label="Alert limits"
						detail="What counts as speeding, and as a long halt"
						onPress={() => navigation.navigate("AlertLimits")}
					/>
					<ListRow
						icon="hardware-chip-outline"
						label="GPS boxes"
						detail="Track buses by the boxes that they carry"
						onPress={() => navigation.navigate("GpsBoxes")}
					/>
					<ListRow
						icon="key-outline"
						label="Marketplace keys"
						detail="Let a marketplace sell your seats"
						onPress={() => navigation.navigate("ChannelKeys")}
					/>
					<ListRow
						icon="receipt-outline"
						label="Invoices"
						detail="Each month's campaign spend and commission"
						onPress={() => navigation.navigate("Invoices")}
					/>
				</Card>
			)}
			<Card>
				<ListRow
					icon="person-circle-outline"
					label={email}
					detail={member ? ROLE_LABELS[member.role] : undefined}
				/>
				<ListRow
					icon="notifications-outline"
					label="Notifications"
					detail="Which notices to get, and alerts by email"
					onPress={() => navigation.navigate("NoticeSettings")}
				/>
				<ListRow icon="log-out-outline" label="Sign out" accessory={null} onPress={signOut} />
			</Card>
			<Card>
				<ListRow
					icon="exit-outline"
					tone="danger"
					label="Leave the company"
					accessory={null}
					edits
					onPress={leave}
				/>
				<ListRow
					icon="trash-outline"
					tone="danger"
					label="Request data deletion"
					onPress={() => navigation.navigate("DataDeletion")}
				/>
			</Card>
			<Text variant="caption" tone="hint">
				Town names are from GeoNames (CC BY 4.0), and the coastline is from Natural Earth.
			</Text>
		</Screen>
	);
};

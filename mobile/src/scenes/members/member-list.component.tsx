import { type Member, memberEndpoints, memberLabel, ROLE_LABELS } from "@bus-console/domain/contract/members";
import { formatPhone } from "@bus-console/domain/passengers/phone";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { ListRow } from "@/components/list-row.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Stack } from "@/components/stack.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { usePagedQuery } from "@/store/use-paged-query";

const MemberCard = ({ member, onPress }: { member: Member; onPress(): void }): ReactElement => {
	const hasExpired =
		member.invitationExpiresAt !== null && Date.parse(member.invitationExpiresAt) <= Date.now();
	return (
		<Card onPress={onPress} style={styles.card}>
			<ListRow
				label={memberLabel(member)}
				detail={[member.name && member.email, formatPhone(member.phone)].filter(Boolean).join(" · ")}
				accessory={
					<Stack gap={4} style={styles.tags}>
						<Tag label={ROLE_LABELS[member.role]} tone="primary" />
						{member.status === "invited" && member.email === "" && (
							<Tag label="Not joined yet" tone="warning" />
						)}
						{member.status === "invited" && member.email !== "" && (
							<Tag
								label={hasExpired ? "Invitation expired" : "Invited"}
								tone={hasExpired ? "danger" : "warning"}
							/>
						)}
					</Stack>
				}
			/>
		</Card>
	);
};

export const MemberListScene = ({ navigation }: SceneProps<"Members">): ReactElement => {
	const members = usePagedQuery(memberEndpoints.list, {});
	const invite = {
		label: "Invite",
		icon: "person-add-outline",
		edits: true,
		onPress: () => navigation.navigate("MemberEditor"),
	} as const;
	return (
		<Screen title="Members" body="fill" actions={[invite]}>
			<PagedList
				query={members}
				renderItem={(member) => (
					<MemberCard
						member={member}
						onPress={() => navigation.navigate("MemberEditor", { id: member.id })}
					/>
				)}
				empty={{ icon: "people-outline", title: "No members yet", action: invite }}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({ card: { paddingVertical: 10 }, tags: { alignItems: "flex-end" } });

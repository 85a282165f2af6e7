import { type Member, memberEndpoints, memberLabel, ROLE_LABELS } from "@bus-console/domain/contract/members";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Icon } from "@/components/icon.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { usePagedQuery } from "@/store/use-query";

const MemberCard = ({ member, onPress }: { member: Member; onPress(): void }): ReactElement => {
	const hasExpired =
		member.invitationExpiresAt !== null && Date.parse(member.invitationExpiresAt) <= Date.now();
	return (
		<Card
			title={memberLabel(member)}
			accessory={<Icon name="chevron-forward" tone="hint" size={18} />}
			onPress={onPress}
		>
			{member.name ? (
				<Text variant="caption" tone="hint">
					{member.email}
				</Text>
			) : null}
			<Row wrap gap={6}>
				<Tag label={ROLE_LABELS[member.role]} tone="primary" />
				{member.status === "invited" && (
					<Tag
						label={hasExpired ? "Invitation expired" : "Invited"}
						tone={hasExpired ? "danger" : "warning"}
					/>
				)}
			</Row>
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

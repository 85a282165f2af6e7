import type { Role } from "@bus-console/domain/contract/endpoint";
import {
	INVITATION_DAYS,
	type Member,
	memberEndpoints,
	memberInput,
	memberLabel,
	ROLE_LABELS,
} from "@bus-console/domain/contract/members";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { ChoiceField, optionsOf } from "@/components/form/choice-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { Fact } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { confirm } from "@/components/sheet/prompts.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

const ROLE_HINTS: Record<Role, string> = {
	admin: "Can do everything, including fares, offers and members.",
	staff: "Runs trips and answers reviews. Cannot change prices.",
	driver: "Sees only their own trips, and shares the bus's position.",
};

const MemberEditor = ({ member }: { member?: Member }): ReactElement => {
	const [invite, update, remove] = [
		useMutation(memberEndpoints.invite),
		useMutation(memberEndpoints.update),
		useMutation(memberEndpoints.remove),
	];
	const isActive = member?.status === "active";
	const editor = useEditor({
		schema: memberInput,
		defaultValues: { email: member?.email ?? "", name: member?.name ?? "", role: member?.role ?? "driver" },
		updatedAt: member?.updatedAt,
		savedMessage: isActive ? "Member saved" : "Invited. They can sign in now.",
		save: (body, version) =>
			isActive ? update({ id: member.id, body: { ...body, ...version } }) : invite({ body }),
	});
	const { control } = editor;
	const role = useWatch({ control, name: "role" });

	const onRemovePress = async (removed: Member): Promise<void> => {
		const question = {
			title: `Remove ${memberLabel(removed)}?`,
			message: "They are signed out at once, and taken off trips that have not started.",
			confirmLabel: "Remove",
			tone: "danger",
		} as const;
		if ((await confirm(question)) && (await attempt(() => remove({ id: removed.id }), "Member removed")))
			editor.leave();
	};

	return (
		<Screen
			title={member ? "Member" : "Invite a member"}
			actions={[
				member && {
					label: "Remove member",
					icon: "trash-outline",
					tone: "danger",
					edits: true,
					onPress: () => onRemovePress(member),
				},
			]}
			footer={
				<SaveBar
					editor={editor}
					label={isActive ? "Save member" : member ? "Send invitation again" : "Send invitation"}
				/>
			}
		>
			{!isActive && (
				<Notice message={`They join by signing in with this email within ${INVITATION_DAYS} days.`} />
			)}
			<Card>
				{member ? (
					<Fact label="Email" value={member.email} />
				) : (
					<TextField
						control={control}
						name="email"
						label="Email"
						inputMode="email"
						autoCapitalize="none"
						autoCorrect={false}
					/>
				)}
				<TextField control={control} name="name" label="Name (optional)" autoCapitalize="words" />
				<ChoiceField
					control={control}
					name="role"
					label="Role"
					options={optionsOf(ROLE_LABELS)}
					hint={ROLE_HINTS[role]}
				/>
			</Card>
		</Screen>
	);
};

export const MemberEditorScene = ({ route }: SceneProps<"MemberEditor">): ReactElement => {
	const id = route.params?.id;
	const query = useQuery(memberEndpoints.read, id ? { id } : null, { fresh: true });
	return id ? (
		<LoadedScreen title="Member" query={query}>
			{(member) => <MemberEditor member={member} />}
		</LoadedScreen>
	) : (
		<MemberEditor />
	);
};

import type { Role } from "@bus-console/domain/contract/endpoint";
import {
	INVITATION_DAYS,
	type Invited,
	type Member,
	memberEndpoints,
	memberInput,
	memberLabel,
	ROLE_LABELS,
} from "@bus-console/domain/contract/members";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { flash } from "@/components/flash.component";
import { ChoiceField, optionsOf } from "@/components/form/choice-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { SwitchField } from "@/components/form/switch-field.component";
import { TextField } from "@/components/form/text-field.component";
import { Fact } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { tell } from "@/components/sheet/prompts.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { NOT_SAVED, useEditor } from "@/scenes/shared/use-editor";
import { asFailure } from "@/services/api-failure";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { confirmRoleChange } from "./confirm-role-change";
import { JoinCodeSheet } from "./join-code-sheet.component";
import { RemoveMemberSheet } from "./remove-member-sheet.component";

const ROLE_HINTS: Record<Role, string> = {
	admin: "Can do everything, including fares, offers and members.",
	staff: "Runs trips and answers reviews. Cannot change prices.",
	driver: "Sees only their own trips, and shares the bus's position.",
};

/** A saved member's email cannot be edited, and may be empty. */
const savedMemberForm = memberInput.extend({ email: z.string() });

const invitedMessage = (invited: Member, chosenRole: Role): string =>
	invited.role === chosenRole
		? `${memberLabel(invited)} is invited as ${ROLE_LABELS[invited.role]}`
		: `${memberLabel(invited)} was already invited as ${ROLE_LABELS[invited.role]}, and stays so`;

const tellIfNotMailed = async (invited: Invited): Promise<Member> => {
	if (invited.mailProblem)
		await tell(
			"No email was sent",
			`${invited.mailProblem} The invitation works without it: ask them to sign in as ${invited.email}.`,
		);
	return invited;
};

const MemberEditor = ({ member }: { member?: Member }): ReactElement => {
	const [invite, update] = [useMutation(memberEndpoints.invite), useMutation(memberEndpoints.update)];
	const isSelf = useAccount().member?.id === member?.id;
	const navigation = useNavigation<SceneProps<"MemberEditor">["navigation"]>();
	const [isRemoving, setIsRemoving] = useState(false);
	const [isShowingCode, setIsShowingCode] = useState(false);
	const joinsByCode = member?.email === "";
	const editor = useEditor({
		schema: member ? savedMemberForm : memberInput,
		defaultValues: {
			email: member?.email ?? "",
			name: member?.name ?? "",
			phone: member?.phone ?? "",
			role: member?.role ?? "driver",
			canSell: member?.canSell ?? false,
		},
		updatedAt: member?.updatedAt,
		savedMessage: (saved: Member): string => (member ? "Member saved" : invitedMessage(saved, role)),
		// Members is closed to someone who has just given up being an admin.
		onSaved: (saved) => (isSelf && saved.role !== "admin" ? navigation.popToTop() : navigation.goBack()),
		save: async (body, version, changes) => {
			if (!member) return invite({ body: { ...body, keepIfInvited: true } }).then(tellIfNotMailed);
			if (body.role !== member.role && !(await confirmRoleChange(member, body.role, isSelf))) throw NOT_SAVED;
			return update({ id: member.id, body: { ...changes, ...version } });
		},
	});
	const { control } = editor;
	const role: Role = useWatch({ control, name: "role" });

	const onResendPress = async (invited: Member): Promise<void> => {
		try {
			await invite({ body: { email: invited.email, role: invited.role, keepIfInvited: true } }).then(
				tellIfNotMailed,
			);
			flash(`The invitation is good for another ${INVITATION_DAYS} days`);
		} catch (error) {
			const { fields, message } = asFailure(error);
			if (fields?.email) flash(`${memberLabel(invited)} has already joined`);
			else flash(message, "danger");
		}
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
					onPress: () => setIsRemoving(true),
				},
			]}
			footer={<SaveBar editor={editor} label={member ? "Save member" : "Send invitation"} />}
		>
			{member?.status !== "active" && !joinsByCode && (
				<Notice
					message={`They have ${INVITATION_DAYS} days to sign in with this email and join. Anyone who is in another company is asked whether to switch.`}
				/>
			)}
			<Card>
				{member ? (
					<Fact label="Email" value={member.email || "None: they sign in with a join code"} />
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
				<TextField
					control={control}
					name="name"
					label={joinsByCode ? "Name" : "Name (optional)"}
					autoCapitalize="words"
				/>
				<TextField control={control} name="phone" label="Phone (optional)" inputMode="tel" />
				{joinsByCode ? (
					<Fact label="Role" value={ROLE_LABELS.driver} />
				) : (
					<ChoiceField
						control={control}
						name="role"
						label="Role"
						options={optionsOf(ROLE_LABELS)}
						hint={ROLE_HINTS[role]}
					/>
				)}
				{role === "staff" && (
					<SwitchField
						control={control}
						name="canSell"
						label="Can sell at the counter"
						hint="At the quoted price only"
					/>
				)}
			</Card>
			{!member && (
				<Button
					label="Add a driver with no email"
					appearance="ghost"
					onPress={() => navigation.replace("NewDriver")}
				/>
			)}
			{joinsByCode && (
				<Button label="Show a join code" appearance="outline" edits onPress={() => setIsShowingCode(true)} />
			)}
			{member && isShowingCode && <JoinCodeSheet member={member} onClose={() => setIsShowingCode(false)} />}
			{member?.status === "invited" && !joinsByCode && (
				<Button
					label="Send invitation again"
					appearance="outline"
					edits
					onPress={() => onResendPress(member)}
				/>
			)}
			{member && isRemoving && (
				<RemoveMemberSheet member={member} onClose={() => setIsRemoving(false)} onRemoved={editor.leave} />
			)}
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

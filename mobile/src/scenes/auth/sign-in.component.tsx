import { authEndpoints, CODE_MINUTES, codeAnswer, codeRequest } from "@bus-console/domain/contract/auth";
import { type Role, ROLES } from "@bus-console/domain/contract/endpoint";
import { standInEndpoints } from "@bus-console/domain/contract/stand-in";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { randomUUID } from "expo-crypto";
import { openURL } from "expo-linking";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Text } from "@/components/text.component";
import { CodeBox } from "@/layouts/auth/code-box.component";
import { WelcomeFrame } from "@/layouts/auth/welcome-frame.component";
import { askLanguage } from "@/scenes/shared/ask-language";
import { useEditor } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import { LANGUAGES, shownLanguage, t, useLanguage } from "@/services/language.service";
import { canChooseServer, serverAddress } from "@/services/server-address.service";
import { explained } from "@/services/wording.service";
import { signIn } from "@/store/session";
import { useQuery } from "@/store/use-query";

import { JoinStep } from "./join-step.component";
import { ServerAddressRow } from "./server-address-row.component";

const requestCode = (email: string): Promise<void> => callApi(authEndpoints.requestCode, { body: { email } });

const SampleFleetCard = (): ReactElement => {
	const onRolePress = (role: Role): Promise<boolean> =>
		attempt(async () => signIn((await callApi(standInEndpoints.signIn, { body: { role } })).token));
	return (
		<Card title="Demo">
			<Text tone="hint">Look around a sample fleet. Nothing in it is real.</Text>
			{ROLES.map((role) => (
				<Button
					key={role}
					appearance="outline"
					size="small"
					label={`Open as ${role}`}
					onPress={() => onRolePress(role)}
				/>
			))}
			<Button
				appearance="outline"
				size="small"
				label="Open as passenger"
				onPress={() => attempt(() => openURL(`${serverAddress()}/t/sample`))}
			/>
		</Card>
	);
};

const EmailStep = ({
	email,
	isStandIn,
	isSignUpOpen,
	onSent,
	onJoinPress,
}: {
	email: string;
	isStandIn: boolean;
	isSignUpOpen: boolean;
	onSent(email: string): void;
	onJoinPress(): void;
}): ReactElement => {
	const editor = useEditor({
		schema: codeRequest,
		defaultValues: { email },
		asksBeforeLeaving: false,
		save: (values) => requestCode(values.email).then(() => values.email),
		onSaved: onSent,
	});
	return (
		<WelcomeFrame
			title="Bus Console"
			message={isSignUpOpen ? t("signIn.welcomeOrStart") : t("signIn.welcome")}
		>
			<TextField
				control={editor.control}
				name="email"
				label={t("signIn.email")}
				wordError={(error) => explained(error, "signIn.badEmail")}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				onSubmitEditing={editor.submit}
			/>
			<SaveBar editor={editor} label={t("signIn.sendCode")} edits={false} />
			<Button appearance="outline" label={t("signIn.haveJoinCode")} onPress={onJoinPress} />
			{isStandIn && <SampleFleetCard />}
			<ListRow
				icon="language-outline"
				label={t("common.language")}
				detail={LANGUAGES[shownLanguage()].name}
				onPress={askLanguage}
			/>
			{canChooseServer && <ServerAddressRow />}
		</WelcomeFrame>
	);
};

const CodeStep = ({
	email,
	codesGoToTerminal,
	onBackPress,
}: {
	email: string;
	codesGoToTerminal: boolean;
	onBackPress(): void;
}): ReactElement => {
	// With it, the same code can be sent again after its answer was lost.
	const [writeKey] = useState(randomUUID);
	const [refusals, setRefusals] = useState(0);
	const editor = useEditor({
		schema: codeAnswer,
		defaultValues: { email, code: "" },
		asksBeforeLeaving: false,
		save: (body) =>
			callApi(authEndpoints.verify, { body }, { writeKey }).then(
				({ token }) => signIn(token),
				(error: unknown) => {
					if (asFailure(error).fields) setRefusals(refusals + 1);
					throw error;
				},
			),
		onSaved: () => {},
	});
	const { setValue, formState } = editor.form;
	const error = formState.errors.code?.message;
	return (
		<WelcomeFrame
			title={t("signIn.enterCode")}
			message={t("signIn.codeLife", { email, minutes: CODE_MINUTES })}
		>
			{codesGoToTerminal && <Notice message={t("signIn.codeInTerminal")} />}
			<CodeBox
				// A refused code gives way to empty boxes.
				key={refusals}
				error={error && explained(error, "signIn.badCode")}
				onChange={(code) => setValue("code", code)}
				onFilled={editor.submit}
			/>
			<SaveBar editor={editor} label={t("signIn.submit")} edits={false} />
			<Button
				appearance="ghost"
				size="small"
				label={t("signIn.resend")}
				onPress={() => attempt(() => requestCode(email), t("signIn.resent"))}
			/>
			<Button appearance="ghost" size="small" label={t("signIn.otherEmail")} onPress={onBackPress} />
		</WelcomeFrame>
	);
};

export const SignInScene = (): ReactElement => {
	const [{ email, isSent }, setStep] = useState({ email: "", isSent: false });
	const settings = useQuery(systemEndpoints.settings, {}).data;
	const [isJoining, setIsJoining] = useState(false);
	useLanguage();
	if (isJoining) return <JoinStep onBackPress={() => setIsJoining(false)} />;
	return isSent ? (
		<CodeStep
			email={email}
			codesGoToTerminal={settings?.codesGoToTerminal ?? false}
			onBackPress={() => setStep({ email, isSent: false })}
		/>
	) : (
		<EmailStep
			email={email}
			isStandIn={settings?.isStandIn ?? false}
			isSignUpOpen={settings?.isSignUpOpen ?? true}
			onJoinPress={() => setIsJoining(true)}
			onSent={(sentTo) => setStep({ email: sentTo, isSent: true })}
		/>
	);
};

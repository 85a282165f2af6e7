import { authEndpoints, CODE_MINUTES, codeAnswer, codeRequest } from "@bus-console/domain/contract/auth";
import { type Role, ROLES } from "@bus-console/domain/contract/endpoint";
import { standInEndpoints } from "@bus-console/domain/contract/stand-in";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { TextField } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { Text } from "@/components/text.component";
import { CodeBox } from "@/layouts/auth/code-box.component";
import { WelcomeFrame } from "@/layouts/auth/welcome-frame.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import { canChooseServer } from "@/services/server-address.service";
import { signIn } from "@/store/session";
import { useQuery } from "@/store/use-query";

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
		</Card>
	);
};

const EmailStep = ({
	email,
	isStandIn,
	isSignUpOpen,
	onSent,
}: {
	email: string;
	isStandIn: boolean;
	isSignUpOpen: boolean;
	onSent(email: string): void;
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
			message={
				isSignUpOpen ? "Sign in, or start a new company, with your email." : "Sign in with your email."
			}
		>
			<TextField
				control={editor.control}
				name="email"
				label="Email"
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				onSubmitEditing={editor.submit}
			/>
			<SaveBar editor={editor} label="Send code" edits={false} />
			{isStandIn && <SampleFleetCard />}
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
	return (
		<WelcomeFrame
			title="Enter your code"
			message={`The code for ${email} works for ${CODE_MINUTES} minutes.`}
		>
			{codesGoToTerminal && (
				<Notice message="This server has no mail set up, so it prints the code in its terminal." />
			)}
			<CodeBox
				// A refused code gives way to empty boxes.
				key={refusals}
				error={formState.errors.code?.message}
				onChange={(code) => setValue("code", code)}
				onFilled={editor.submit}
			/>
			<SaveBar editor={editor} label="Sign in" edits={false} />
			<Button
				appearance="ghost"
				size="small"
				label="Send a new code"
				onPress={() => attempt(() => requestCode(email), "A new code is on its way")}
			/>
			<Button appearance="ghost" size="small" label="Use another email" onPress={onBackPress} />
		</WelcomeFrame>
	);
};

export const SignInScene = (): ReactElement => {
	const [{ email, isSent }, setStep] = useState({ email: "", isSent: false });
	const settings = useQuery(systemEndpoints.settings, {}).data;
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
			onSent={(sentTo) => setStep({ email: sentTo, isSent: true })}
		/>
	);
};

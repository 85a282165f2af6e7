import { noticeEmailEndpoints, URGENT_KINDS } from "@bus-console/domain/contract/notice-emails";
import { NOTICE_KINDS, noticeEndpoints, type NoticeKind } from "@bus-console/domain/contract/notices";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { SwitchRow } from "@/components/form/switch-field.component";
import { Notice } from "@/components/notice.component";
import { Screen } from "@/components/screen.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { NOTICE_LOOKS } from "@/layouts/notices/notice-card.component";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

type Switch = NoticeKind | "emails";

const URGENT_TITLES = URGENT_KINDS.map((kind) => NOTICE_LOOKS[kind].title).join(", ");

export const NoticeSettingsScene = (): ReactElement => {
	const choices = useQuery(noticeEndpoints.choices, {});
	const choose = useMutation(noticeEndpoints.choose);
	const emails = useQuery(noticeEmailEndpoints.read, {}).data;
	const chooseEmails = useMutation(noticeEmailEndpoints.choose);
	const hasNoMail = useQuery(systemEndpoints.settings, {}).data?.codesGoToTerminal;
	const { email } = useAccount();
	// A switch moves at once, and moves back if the server refuses.
	const [switched, setSwitched] = useState<Partial<Record<Switch, boolean>>>({});
	const onSwitch = async (name: Switch, isOn: boolean): Promise<void> => {
		setSwitched((before) => ({ ...before, [name]: isOn }));
		const save = () =>
			name === "emails" ? chooseEmails({ body: { isOn } }) : choose({ body: { [name]: isOn } });
		if (!(await attempt(save))) setSwitched((before) => ({ ...before, [name]: !isOn }));
	};
	return (
		<Screen title="Notifications">
			<Text tone="hint">
				Notices appear while Bus Console is open, and wait in Notices while it is closed. These choices are
				yours alone.
			</Text>
			{emails && (
				<Card>
					<SwitchRow
						edits
						label="Email me urgent alerts"
						hint={`To ${email}, once each: ${URGENT_TITLES}, unless switched off below`}
						value={switched.emails ?? emails.isOn}
						onChange={(isOn) => void onSwitch("emails", isOn)}
					/>
					{hasNoMail && (
						<Notice
							tone="warning"
							message="This server cannot send email yet. Ask whoever installed it to set SMTP_URL."
						/>
					)}
				</Card>
			)}
			<Loaded query={choices}>
				{(chosen) => (
					<Card>
						{NOTICE_KINDS.filter((kind) => kind in chosen).map((kind) => (
							<SwitchRow
								key={kind}
								edits
								label={NOTICE_LOOKS[kind].title}
								hint={NOTICE_LOOKS[kind].when}
								value={switched[kind] ?? chosen[kind] ?? true}
								onChange={(isOn) => void onSwitch(kind, isOn)}
							/>
						))}
					</Card>
				)}
			</Loaded>
		</Screen>
	);
};

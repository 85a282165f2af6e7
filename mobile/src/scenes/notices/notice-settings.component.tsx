import { NOTICE_KINDS, noticeEndpoints, type NoticeKind } from "@bus-console/domain/contract/notices";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { SwitchRow } from "@/components/form/switch-field.component";
import { Screen } from "@/components/screen.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { NOTICE_LOOKS } from "@/layouts/notices/notice-card.component";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

export const NoticeSettingsScene = (): ReactElement => {
	const choices = useQuery(noticeEndpoints.choices, {});
	const choose = useMutation(noticeEndpoints.choose);
	// A switch moves at once, and moves back if the server refuses.
	const [switched, setSwitched] = useState<Partial<Record<NoticeKind, boolean>>>({});
	const onSwitch = async (kind: NoticeKind, isOn: boolean): Promise<void> => {
		setSwitched((before) => ({ ...before, [kind]: isOn }));
		if (!(await attempt(() => choose({ body: { [kind]: isOn } }))))
			setSwitched((before) => ({ ...before, [kind]: !isOn }));
	};
	return (
		<Screen title="Notifications">
			<Text tone="hint">
				Notices appear while Bus Console is open, and wait in Notices while it is closed. These choices are
				yours alone.
			</Text>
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

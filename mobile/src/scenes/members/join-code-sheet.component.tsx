import { formatClock, SECOND } from "@bus-console/domain/calendar";
import type { ReplyOf } from "@bus-console/domain/contract/endpoint";
import { formatJoinCode, joinCodeEndpoints } from "@bus-console/domain/contract/join-codes";
import { type Member, memberEndpoints } from "@bus-console/domain/contract/members";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Loading } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { asFailure } from "@/services/api-failure";
import { t } from "@/services/language.service";
import { serverAddress } from "@/services/server-address.service";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

const REPLY_LOST = "The code was lost on its way here. Make a new one.";

/** Makes a code as it opens. The server keeps only its hash, so it cannot be shown again. */
export const JoinCodeSheet = ({ member, onClose }: { member: Member; onClose(): void }): ReactElement => {
	const { id, name } = member;
	const issue = useMutation(joinCodeEndpoints.issue);
	const [{ made, problem }, setOutcome] = useState<{
		made?: ReplyOf<typeof joinCodeEndpoints.issue>;
		problem?: string;
	}>({});
	const [hadJoined] = useState(member.status === "active");
	const watched = useQuery(memberEndpoints.read, hadJoined ? null : { id }, { pollMs: 3 * SECOND }).data;
	const hasJoined = watched?.status === "active";

	const makeCode = useCallback(async (): Promise<void> => {
		setOutcome({});
		try {
			setOutcome({ made: await issue({ id }) });
		} catch (error) {
			const { code, message } = asFailure(error);
			setOutcome({ problem: code === "already_done" ? REPLY_LOST : message });
		}
	}, [id, issue]);
	useEffect(() => void makeCode(), [makeCode]);

	const code = made && (
		<>
			<Card style={styles.code}>
				<Text selectable variant="figure">
					{formatJoinCode(made.code)}
				</Text>
				<Text tone="hint">{`It works once, until ${formatClock(made.expiresAt)}`}</Text>
			</Card>
			<Text>{`In the app, or at ${serverAddress()}, they press “${t("signIn.haveJoinCode")}” and type it.`}</Text>
			{hadJoined && <Notice message="Using it signs them out on any other phone." />}
		</>
	);
	return (
		<Sheet
			title={`Join code for ${name}`}
			onClose={onClose}
			footer={
				<>
					<Button label="Done" onPress={onClose} />
					{!hasJoined && <Button label="Make a new code" appearance="ghost" edits onPress={makeCode} />}
				</>
			}
		>
			{hasJoined ? <Notice tone="success" message={`${name} has joined.`} /> : code}
			{problem ? <Notice tone="danger" message={problem} /> : !made && <Loading />}
		</Sheet>
	);
};

const styles = StyleSheet.create({ code: { alignItems: "center", gap: 4 } });

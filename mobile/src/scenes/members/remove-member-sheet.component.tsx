import { formatInstant } from "@bus-console/domain/calendar";
import { type Duties, type Member, memberEndpoints, memberLabel } from "@bus-console/domain/contract/members";
import { describeLostTrips, LAST_ADMIN_MESSAGE } from "@bus-console/domain/members";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { attempt } from "@/components/flash.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Stack } from "@/components/stack.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

interface RemoveMemberSheetProps {
	member: Member;
	onClose(): void;
	onRemoved(): void;
}

const KEY_WORDS = {
	channel: {
		noun: "marketplace key",
		power: "sell your seats",
		ifRevoked: "A marketplace cannot sell with a revoked key. Give it a new one of the same name.",
	},
	tracker: {
		noun: "GPS box key",
		power: "send positions for your buses",
		ifRevoked: "Boxes on a revoked key are not heard until they are given a new one.",
	},
};

const describeKeys = (all: Duties["keys"]): string =>
	Object.entries(KEY_WORDS)
		.flatMap(([kind, { noun, power, ifRevoked }]) => {
			const lines = all
				.filter((key) => key.kind === kind)
				.map(
					({ name, lastUsedAt }) =>
						`• ${name}, ${lastUsedAt ? `last used ${formatInstant(lastUsedAt)}` : "never used"}`,
				);
			const heading = `${countOf(lines.length, noun)} that they made can still ${power}:`;
			return lines.length > 0 ? [heading, ...lines, ifRevoked].join("\n") : [];
		})
		.join("\n\n");

export const RemoveMemberSheet = ({ member, onClose, onRemoved }: RemoveMemberSheetProps): ReactElement => {
	const { id, status } = member;
	const isSelf = useAccount().member?.id === id;
	const query = useQuery(memberEndpoints.duties, { id }, { fresh: true, isFleeting: true });
	const remove = useMutation(memberEndpoints.remove);
	const keyCount = query.data?.keys.length ?? 0;
	const keys = keyCount === 1 ? "key" : "keys";

	const onRemovePress = async (revokeKeys: boolean): Promise<void> => {
		const isRemoved = await attempt(
			() => remove({ id, query: { revokeKeys } }),
			revokeKeys ? `Member removed, and ${countOf(keyCount, "key")} revoked` : "Member removed",
		);
		onClose();
		if (isRemoved) onRemoved();
	};

	const choices = query.data && !query.data.isLastAdmin && (
		<>
			<Button
				label={keyCount > 0 ? `Remove and revoke the ${keys}` : "Remove"}
				tone="danger"
				onPress={() => onRemovePress(keyCount > 0)}
			/>
			{keyCount > 0 && (
				<Button
					label={`Remove and keep the ${keys}`}
					appearance="outline"
					tone="danger"
					onPress={() => onRemovePress(false)}
				/>
			)}
		</>
	);

	return (
		<Sheet
			title={isSelf ? "Remove yourself?" : `Remove ${memberLabel(member)}?`}
			onClose={onClose}
			footer={
				<Stack gap={8}>
					{choices}
					<Button label="Cancel" appearance="ghost" onPress={onClose} />
				</Stack>
			}
		>
			<Loaded query={query}>
				{(duties) =>
					duties.isLastAdmin ? (
						<Notice tone="warning" message={LAST_ADMIN_MESSAGE} />
					) : (
						<>
							<Text>
								{status === "invited"
									? "Their invitation stops working."
									: `${isSelf ? "You" : "They"} are signed out at once.`}
							</Text>
							{duties.tripCount > 0 && <Text>{describeLostTrips(duties)}</Text>}
							{keyCount > 0 && <Text>{describeKeys(duties.keys)}</Text>}
						</>
					)
				}
			</Loaded>
		</Sheet>
	);
};
